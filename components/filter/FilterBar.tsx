import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ChoiceChip, PushButton } from '@/components/ui';
import { CORE_THEMES } from '@/domain/themes';
import { useSettings } from '@/stores/settings';
import { countChoices, flipTheme } from './choices';
import { FilterSheet } from './FilterSheet';

/** The filter button and the five classes, in one row that brings its own side margins. */
export function FilterBar() {
  const { t } = useTranslation();
  const filter = useSettings((settings) => settings.filter);
  const [open, setOpen] = useState(false);
  const chosen = countChoices(filter);
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View className="flex-row gap-2 px-4 py-2">
          <PushButton
            kind={chosen > 0 ? 'main' : 'second'}
            icon="options-outline"
            label={chosen > 0 ? t('filter.active', { chosen }) : t('filter.title')}
            onPress={() => setOpen(true)}
          />
          {CORE_THEMES.map((theme) => (
            <ChoiceChip
              key={theme}
              label={t(`common.themes.${theme}`)}
              chosen={filter.themes.includes(theme)}
              onPress={() => flipTheme(theme)}
            />
          ))}
        </View>
      </ScrollView>
      {open && <FilterSheet onClose={() => setOpen(false)} />}
    </View>
  );
}
