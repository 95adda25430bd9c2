import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { PIN_SVG } from '@/constants/pinArt';
import type { PinKind } from '@/domain/themes';

/** A place's map pin, as the tile that leads its row. */
export function PinTile({ pin }: { pin: PinKind }) {
  return (
    <View aria-hidden className="h-14 w-14 items-center justify-center rounded-xl bg-parchment">
      <SvgXml xml={PIN_SVG[pin]} width={44} height={44} />
    </View>
  );
}
