import { useTranslation } from 'react-i18next';
import { IconButton, PushButton } from '@/components/ui';
import { useLanguage } from '@/hooks/useLanguage';
import { useLocation } from '@/hooks/useLocation';
import { notify } from '@/stores/notices';
import { useSettings } from '@/stores/settings';

/** The offer to use location, until it is answered, and the language switch. */
export function MapHeaderActions() {
  const { t } = useTranslation();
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
      <PushButton
        kind="quiet"
        label={t('map.otherLanguage')}
        onPress={() => useSettings.setState({ language: language === 'sv' ? 'en' : 'sv' })}
      />
    </>
  );
}
