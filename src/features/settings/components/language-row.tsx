import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/display/icon-tile';
import { updatePreferences, usePreferencesStore } from '@/infrastructure/preferences/preferences.store';
import { PreferenceRow } from './preference-row';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const selectedLanguage = usePreferencesStore((preferences) => preferences.language);
  return (
    <PreferenceRow
      title={t('settings.language')}
      leading={<IconTile icon="language" tone="teal" size={30} />}
      options={[
        { value: 'system', label: t('settings.system') },
        // Each language is named in itself, so that its speakers can find it.
        { value: 'en', label: 'English' },
        { value: 'es', label: 'Español' },
      ]}
      selectedValue={selectedLanguage}
      onSelect={(language) => updatePreferences({ language })}
    />
  );
}
