import { Button, Paper } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCompass, IoPhonePortrait } from 'react-icons/io5';
import { Link, Navigate, Route, Routes } from 'react-router';
import { useProfile } from '../api/profile-context.ts';
import { EmptyState } from '../components/empty-state.tsx';
import { Page } from '../components/page.tsx';
import type { PageDefinition } from './page-definition.ts';

function OpenAppPage(): ReactElement {
  const { t } = useTranslation();
  const { member, company } = useProfile();

  return (
    <Page title={company.name} description={t('shell.openApp.introduction')}>
      <Paper withBorder>
        <EmptyState
          icon={IoPhonePortrait}
          title={t('shell.openApp.title')}
          description={t('shell.openApp.description', { email: member.email })}
          action={
            <Button component="a" href="kontor://">
              {t('shell.openApp.action')}
            </Button>
          }
        />
      </Paper>
    </Page>
  );
}

function NotFoundPage(): ReactElement {
  const { t } = useTranslation();

  return (
    <Paper withBorder>
      <EmptyState
        icon={IoCompass}
        title={t('shell.notFound.title')}
        description={t('shell.notFound.description')}
        action={
          <Button component={Link} to="/">
            {t('shell.notFound.action')}
          </Button>
        }
      />
    </Paper>
  );
}

export function PageRoutes({ pages }: { pages: PageDefinition[] }): ReactElement {
  const [firstPage] = pages;
  if (!firstPage) return <OpenAppPage />;

  return (
    <Routes>
      <Route index element={<Navigate to={`/${firstPage.path}`} replace />} />
      {pages.map(({ path, Component }) => (
        <Route key={path} path={`${path}/*`} element={<Component />} />
      ))}
      <Route path="*" element={<NotFoundPage />} />
    </Routes>
  );
}
