import { View, type ViewProps } from 'react-native';
import { restingShadow } from './shadow';

/** The white rounded card. */
export function Panel({ className = '', style, ...rest }: ViewProps) {
  return (
    <View
      className={`gap-3 rounded-2xl border border-hairline bg-paper p-4 ${className}`}
      style={[restingShadow, style]}
      {...rest}
    />
  );
}
