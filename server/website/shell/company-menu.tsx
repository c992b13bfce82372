import { Box, Menu, Text, UnstyledButton } from '@mantine/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoCheckmark, IoChevronDown } from 'react-icons/io5';
import { Link, useNavigate } from 'react-router';
import { useProfile } from '../api/profile-context.ts';
import { accountQueryClient } from '../api/query-client.ts';
import { switchCompany } from '../api/session.ts';
import { signUpStatusQuery } from '../api/sign-up-status.query.ts';
import { Logo } from '../components/logo.tsx';
import { Person } from '../components/person.tsx';
import { showErrorToast } from '../components/toasts.ts';
import classes from './shell.module.css';

export function CompanyMenu(): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { company, companies } = useProfile();
  const { data: signUpStatus } = useQuery(signUpStatusQuery);
  const switchMutation = useMutation(
    { mutationFn: switchCompany, onSuccess: () => navigate('/'), onError: showErrorToast },
    accountQueryClient,
  );

  return (
    <Menu position="bottom-start" width={280}>
      <Menu.Target>
        <UnstyledButton className={classes.menuButton}>
          <Logo />
          <Box flex={1} miw={0}>
            <Text fw={600}>Kontor</Text>
            <Text size="sm" c="dimmed" truncate>
              {company.name}
            </Text>
          </Box>
          <IoChevronDown size={16} color="var(--kontor-text-muted)" />
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>{t('shell.companies')}</Menu.Label>
        {companies.map(({ id, name, role }) => (
          <Menu.Item
            key={id}
            rightSection={id === company.id && <IoCheckmark size={18} />}
            onClick={id === company.id ? undefined : () => switchMutation.mutate(id)}
          >
            <Person id={id} name={name} detail={t(`common.roles.${role}`)} size={32} />
          </Menu.Item>
        ))}
        {signUpStatus?.isOpen && (
          <>
            <Menu.Divider />
            <Menu.Item component={Link} to="/companies/new" leftSection={<IoAdd size={20} />}>
              {t('shell.createCompany')}
            </Menu.Item>
          </>
        )}
      </Menu.Dropdown>
    </Menu>
  );
}
