import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton, PushButton } from '@/components/ui';
import { useLanguage } from '@/hooks/useLanguage';
import { useLocation } from '@/hooks/useLocation';
import { notify } from '@/stores/notices';
import { useSettings } from '@/stores/settings';

/** The offer to use location, until it is answered, search, and the language switch. */
export function MapHeaderActions() {
  const { t } = useTranslation();
  const router = useRouter();
  const language = useLanguage();
  const { permission, request } = useLocation();
  async function askForLocation() {
    if ((await request()) !== 'granted') notify('map.locationRefused');
  }
  return (
    <>
      {permission === 'undetermined' && (
        <IconButton icon="navigate-outline" label={t('map.allowLocation')} onPress={askForLocation} />
      )}
      <IconButton icon="search" label={t('map.search')} onPress={() => router.push('/find')} />
      <PushButton
        aria-label={t('map.otherLanguage')}
        className="w-11 !px-0"
        kind="quiet"
        label={language === 'sv' ? 'EN' : 'SV'}
        onPress={() => useSettings.setState({ language: language === 'sv' ? 'en' : 'sv' })}
      />
    </>
  );
}
