import { TextInput, type TextInputProps } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/section.tsx';

interface SettingsSectionProps {
  nameInputProps: TextInputProps;
  children: ReactNode;
}

/** The channel's name, followed by the settings of its type. */
export function SettingsSection({ nameInputProps, children }: SettingsSectionProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t('channels.settings')}>
      <TextInput label={t('channels.name')} description={t('channels.nameHint')} {...nameInputProps} />
      {children}
    </Section>
  );
}
