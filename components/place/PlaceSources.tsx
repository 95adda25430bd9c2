import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Panel, SectionTitle, Tappable, Txt } from '@/components/ui';
import type { Source } from '@/domain/place';
import { openInBrowser } from '@/services/browser';
import { notify } from '@/stores/notices';

const WEB_ADDRESS = /^https?:\/\//i;

function SourceRow({ source: { title, author, year, url } }: { source: Source }) {
  const credit = [author, year].filter(Boolean).join(', ');
  const linked = url !== undefined && WEB_ADDRESS.test(url);
  const citation = (
    <View className="shrink grow">
      <Txt look="strong" tone={linked ? 'umber' : 'ink'} className={linked ? 'underline' : ''}>
        {title}
      </Txt>
      {credit ? (
        <Txt look="note" tone="muted">
          {credit}
        </Txt>
      ) : null}
    </View>
  );
  if (!linked) return citation;
  const open = () => openInBrowser(url).catch(() => notify('place.linkFailed', { tone: 'problem' }));
  return (
    <Tappable role="link" aria-label={title} className="flex-row items-center gap-3" onPress={() => void open()}>
      {citation}
      <Icon name="open-outline" size={20} tone="umber" />
    </Tappable>
  );
}

export function PlaceSources({ sources }: { sources: Source[] }) {
  const { t } = useTranslation();
  if (sources.length === 0) return null;
  return (
    <Panel>
      <SectionTitle>{t('place.sources')}</SectionTitle>
      {sources.map((source, index) => (
        <SourceRow key={index} source={source} />
      ))}
    </Panel>
  );
}
