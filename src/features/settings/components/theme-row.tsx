import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/display/icon-tile';
import { updatePreferences, usePreferencesStore } from '@/infrastructure/preferences/preferences.store';
import { PreferenceRow } from './preference-row';

export function ThemeRow(): ReactElement {
  const { t } = useTranslation();
  const selectedTheme = usePreferencesStore((preferences) => preferences.theme);
  return (
    <PreferenceRow
      title={t('settings.theme')}
      leading={<IconTile icon="contrast" tone="violet" size={30} />}
      options={[
        { value: 'system', label: t('settings.system') },
        { value: 'light', label: t('settings.light') },
        { value: 'dark', label: t('settings.dark') },
      ]}
      selectedValue={selectedTheme}
      onSelect={(theme) => updatePreferences({ theme })}
    />
  );
}
