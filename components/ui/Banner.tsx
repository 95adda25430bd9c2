import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface Props {
  icon: IconName;
  text: string;
  title?: string;
  /** Buttons. */
  children?: ReactNode;
}

/** A lasting remark on the state of things, with what can be done about it. */
export function Banner({ icon, title, text, children }: Props) {
  return (
    <View role="status" className="gap-3 rounded-xl border border-gold bg-panel px-3 py-2.5">
      <View className="flex-row items-center gap-3">
        <Icon name={icon} />
        <View className="flex-1">
          {title ? (
            <Txt look="heading" tone="bark">
              {title}
            </Txt>
          ) : null}
          <Txt look="note">{text}</Txt>
        </View>
      </View>
      {children ? <View className="flex-row flex-wrap gap-2">{children}</View> : null}
    </View>
  );
}
