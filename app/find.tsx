import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { FilterBar } from '@/components/filter/FilterBar';
import { SearchResults } from '@/components/search/SearchResults';
import { IconButton, Screen, TextField } from '@/components/ui';
import type { Town } from '@/domain/replies';
import { useGoBack } from '@/hooks/useGoBack';
import { useMapRequest } from '@/stores/mapRequest';
import { useSettings } from '@/stores/settings';

const TOWN_ZOOM = 12;

/** Finds places and towns. With `?for=origin` it picks the town that distances are measured from. */
export default function FindScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const forOrigin = useLocalSearchParams<{ for?: string }>().for === 'origin';
  const scope = forOrigin ? 'towns' : 'all';
  const home = forOrigin ? '/nearby' : '/';
  const goBack = useGoBack(home);
  const [text, setText] = useState('');

  function takeTown({ name, lat, lon }: Town) {
    if (forOrigin) {
      useSettings.setState({ manualOrigin: { lat, lon, label: name } });
      goBack();
    } else {
      useMapRequest.setState({ center: [lon, lat], zoom: TOWN_ZOOM });
      router.dismissTo('/');
    }
  }

  return (
    <Screen layout="list" title={t(`search.${scope}.title`)} backTo={home}>
      <TextField
        hideLabel
        autoFocus
        className="px-4 pb-1 pt-4"
        icon="search"
        label={t('search.field')}
        placeholder={t(`search.${scope}.placeholder`)}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={80}
        value={text}
        onChangeText={setText}
        trailing={text ? <IconButton icon="close" label={t('common.clear')} onPress={() => setText('')} /> : null}
      />
      {!forOrigin && <FilterBar />}
      <ScrollView keyboardShouldPersistTaps="handled">
        <View className="gap-2 px-4 pb-8 pt-2">
          <SearchResults text={text} scope={scope} onTown={takeTown} />
        </View>
      </ScrollView>
    </Screen>
  );
}
