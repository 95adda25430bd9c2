import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { FilterBar } from '@/components/filter/FilterBar';
import { NearbyList } from '@/components/nearby/NearbyList';
import { OriginBanner } from '@/components/nearby/OriginBanner';
import { Screen } from '@/components/ui';
import { useOrigin } from '@/hooks/useLocation';

export default function NearbyScreen() {
  const { t } = useTranslation();
  const origin = useOrigin();
  return (
    <Screen title={t('common.tabs.nearby')} layout="list">
      <View className="py-1">
        <FilterBar />
      </View>
      {origin ? (
        <NearbyList origin={origin} town={origin.label} />
      ) : (
        <ScrollView>
          <View className="px-4 pb-4">
            <OriginBanner />
          </View>
        </ScrollView>
      )}
    </Screen>
  );
}
