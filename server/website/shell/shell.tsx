import { AppShell, Box, Burger, Group, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink, ScrollRestoration } from 'react-router';
import { useProfile } from '../api/profile-context.ts';
import { Logo } from '../components/logo.tsx';
import { AccountMenu } from './account-menu.tsx';
import { CompanyMenu } from './company-menu.tsx';
import type { PageDefinition } from './page-definition.ts';
import classes from './shell.module.css';

export function Shell({ pages, children }: { pages: PageDefinition[]; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { company } = useProfile();
  const [isMenuOpen, menu] = useDisclosure();

  return (
    <AppShell
      header={{ height: { base: 60, sm: 0 } }}
      navbar={{ width: 240, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
    >
      <AppShell.Header hiddenFrom="sm">
        <Group h="100%" pl="md" pr="xs" gap="sm" wrap="nowrap">
          <Logo size={32} />
          <Text fw={600} flex={1} truncate>
            {company.name}
          </Text>
          <Burger
            size="sm"
            w={44}
            h={44}
            p={13}
            opened={isMenuOpen}
            aria-label={t('shell.menu')}
            aria-expanded={isMenuOpen}
            onClick={menu.toggle}
          />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar p="sm" className={classes.navbar} data-open={isMenuOpen}>
        <CompanyMenu />
        <Stack gap={4} className={classes.links}>
          {pages.map(({ path, titleKey, icon: Icon }) => (
            <NavLink key={path} to={`/${path}`} className={classes.link} onClick={menu.close}>
              <Icon size={20} />
              {t(titleKey)}
            </NavLink>
          ))}
        </Stack>
        <AccountMenu />
      </AppShell.Navbar>
      <AppShell.Main>
        <Box className={classes.content}>{children}</Box>
        <ScrollRestoration />
      </AppShell.Main>
    </AppShell>
  );
}
