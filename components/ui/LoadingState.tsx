import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { palette } from '@/constants/palette';

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <View className="items-center py-8">
      <ActivityIndicator size="large" color={palette.olive} aria-label={t('common.loading')} />
    </View>
  );
}
