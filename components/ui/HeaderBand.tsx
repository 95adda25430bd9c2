import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '@/hooks/useGoBack';
import { usePageTitle } from '@/services/pageTitle';
import { Emblem } from './Emblem';
import { IconButton } from './IconButton';
import { Txt } from './Txt';

export interface HeaderBandProps {
  title: string;
  /** Shows the back arrow, which leads here when there is no screen to go back to. Tabs have none. */
  backTo?: Href;
  /** Icon buttons before the emblem. */
  actions?: ReactNode;
}

export function HeaderBand({ title, backTo, actions }: HeaderBandProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack(backTo);
  usePageTitle(title);
  return (
    <View role="banner" className="bg-sand" style={{ paddingTop: top }}>
      <View className={`min-h-14 flex-row items-center gap-1 pr-3 ${backTo ? 'pl-1' : 'pl-4'}`}>
        {backTo && <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />}
        <Txt role="heading" aria-level={1} look="title" numberOfLines={1} className="flex-1">
          {title}
        </Txt>
        {actions}
        <Emblem size={40} />
      </View>
    </View>
  );
}
