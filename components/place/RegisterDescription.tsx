import { useTranslation } from 'react-i18next';
import { Panel, SectionTitle, Txt } from '@/components/ui';
import { splitDisclaimer } from '@/domain/remains/description';
import { useLanguage } from '@/hooks/useLanguage';
import { SwedishText } from './SwedishText';

export function RegisterDescription({ description = '' }: { description?: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { text, unchecked } = splitDisclaimer(description);
  return (
    <Panel>
      <SectionTitle>
        {t(text && language !== 'sv' ? 'place.description.inSwedish' : 'place.description.title')}
      </SectionTitle>
      {text ? <SwedishText>{text}</SwedishText> : <Txt tone="muted">{t('place.description.missing')}</Txt>}
      {unchecked ? (
        <Txt look="fine" tone="muted">
          {t('place.description.unchecked')}
        </Txt>
      ) : null}
    </Panel>
  );
}
