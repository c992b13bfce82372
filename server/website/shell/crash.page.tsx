import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardPage } from '../components/card-page.tsx';

export function CrashPage(): ReactElement {
  const { t } = useTranslation();

  return (
    <CardPage title={t('shell.crash.title')} description={t('shell.crash.description')}>
      <Button onClick={() => window.location.reload()}>{t('shell.crash.reload')}</Button>
    </CardPage>
  );
}
