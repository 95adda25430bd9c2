import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { floatingShadow, Icon, Txt } from '@/components/ui';
import { dismissNotice, useNotices } from '@/stores/notices';

const SHOWN_MS = { info: 3000, problem: 6000 };
const ABOVE_TAB_BAR_PX = 76;

/** Shows the messages of `notify`, one at a time. Touches pass through it. */
export function NoticeHost() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const notice = useNotices(({ queue }) => queue.at(0));
  const text = notice && (t as (key: string, values?: object) => string)(notice.key, notice.values);

  useEffect(() => {
    if (!notice || !text) return;
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(dismissNotice, SHOWN_MS[notice.tone]);
    return () => clearTimeout(timer);
  }, [notice, text]);

  if (!notice) return null;
  const problem = notice.tone === 'problem';
  return (
    <View
      className="absolute inset-x-4 items-center"
      style={{ bottom: bottom + ABOVE_TAB_BAR_PX, pointerEvents: 'none' }}
    >
      <View
        role="alert"
        style={floatingShadow}
        className={`max-w-full flex-row items-center gap-3 rounded-xl px-4 py-3 ${problem ? 'bg-alert' : 'bg-ink'}`}
      >
        <Icon name={problem ? 'alert-circle-outline' : 'checkmark-circle-outline'} tone="paper" />
        <Txt tone="paper" className="shrink">
          {text}
        </Txt>
      </View>
    </View>
  );
}
