import { List } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/section.tsx';
import type { en } from './translations/en.ts';

export function SetupGuide({ topic, children }: { topic: keyof typeof en.guides; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t(`channels.guides.${topic}.title`)}>
      <List type="ordered" size="sm" spacing="sm">
        {t(`channels.guides.${topic}.steps`, { returnObjects: true }).map((step) => (
          <List.Item key={step}>{step}</List.Item>
        ))}
      </List>
      {children}
    </Section>
  );
}
