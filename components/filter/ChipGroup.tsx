import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionTitle } from '@/components/ui';

export function ChipGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={title} className="gap-2">
      <SectionTitle aria-level={3}>{title}</SectionTitle>
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </View>
  );
}
