import { View } from 'react-native';
import { palette } from '@/constants/palette';
import { Txt } from './Txt';

/** A short filled chip. With a `color` its text is white. */
export function Tag({ label, color }: { label: string; color?: string }) {
  return (
    <View className="self-start rounded-md px-2 py-0.5" style={{ backgroundColor: color ?? palette.panel }}>
      <Txt look="fineLabel" tone={color ? 'paper' : 'bark'}>
        {label}
      </Txt>
    </View>
  );
}
