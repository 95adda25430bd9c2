import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { EMBLEM_SVG } from '@/constants/emblem';

export function Emblem({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <SvgXml xml={EMBLEM_SVG} width={size} height={size} />
    </View>
  );
}
