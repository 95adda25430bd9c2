import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface Props {
  icon: IconName;
  label: string;
  /** Plain text, or views of your own. */
  children: ReactNode;
  trailing?: ReactNode;
}

export function Fact({ icon, label, children, trailing }: Props) {
  return (
    <View className="flex-row items-start gap-3">
      <Icon name={icon} size={20} tone="umber" />
      <View className="flex-1">
        <Txt look="label" tone="muted">
          {label}
        </Txt>
        {typeof children === 'string' ? <Txt selectable>{children}</Txt> : children}
      </View>
      {trailing}
    </View>
  );
}
