import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { SectionTitle } from './SectionTitle';
import { Txt } from './Txt';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props) {
  return (
    <View className="items-center gap-3 px-4 py-8">
      <View className="h-16 w-16 items-center justify-center rounded-2xl bg-panel">
        <Icon name={icon} size={32} />
      </View>
      <SectionTitle className="text-center">{title}</SectionTitle>
      <Txt tone="muted" className="max-w-sm text-center">
        {hint}
      </Txt>
      {children}
    </View>
  );
}
