import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Names the browser tab after the screen in view, and tells screen readers its language. */
export function usePageTitle(title: string): void {
  const { t, i18n } = useTranslation();
  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · ${t('common.appName')}`;
      document.documentElement.lang = i18n.language;
    }, [title, t, i18n.language]),
  );
}
