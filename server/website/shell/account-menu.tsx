import { ActionIcon, Group, Menu, UnstyledButton, useMantineColorScheme } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmark, IoLogOutOutline } from 'react-icons/io5';
import { useProfile } from '../api/profile-context.ts';
import { accountQueryClient } from '../api/query-client.ts';
import { signOut } from '../api/session.ts';
import { Person } from '../components/person.tsx';
import { showErrorToast } from '../components/toasts.ts';
import { LANGUAGES, setLanguage } from '../i18n/i18n.ts';
import classes from './shell.module.css';

const COLOR_SCHEMES = ['auto', 'light', 'dark'] as const;

interface OptionItemProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
}

function OptionItem({ label, isSelected, onSelect }: OptionItemProps): ReactElement {
  return (
    <Menu.Item aria-current={isSelected} rightSection={isSelected && <IoCheckmark size={18} />} onClick={onSelect}>
      {label}
    </Menu.Item>
  );
}

export function AccountMenu(): ReactElement {
  const { t, i18n } = useTranslation();
  const { member } = useProfile();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const signOutMutation = useMutation({ mutationFn: signOut, onError: showErrorToast }, accountQueryClient);

  return (
    <Group gap={0} wrap="nowrap">
      <Menu position="top-start" width={216}>
        <Menu.Target>
          <UnstyledButton flex={1} className={classes.menuButton} title={t('shell.preferences')}>
            <Person id={member.id} name={member.name} detail={t(`common.roles.${member.role}`)} size={36} />
          </UnstyledButton>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Label>{t('shell.theme')}</Menu.Label>
          {COLOR_SCHEMES.map((scheme) => (
            <OptionItem
              key={scheme}
              label={t(`shell.colorSchemes.${scheme}`)}
              isSelected={scheme === colorScheme}
              onSelect={() => setColorScheme(scheme)}
            />
          ))}
          <Menu.Divider />
          <Menu.Label>{t('common.language')}</Menu.Label>
          {LANGUAGES.map(({ code, name }) => (
            <OptionItem
              key={code}
              label={name}
              isSelected={code === i18n.language}
              onSelect={() => setLanguage(code)}
            />
          ))}
        </Menu.Dropdown>
      </Menu>
      <ActionIcon
        variant="subtle"
        color="neutral"
        size={44}
        aria-label={t('shell.signOut')}
        loading={signOutMutation.isPending}
        onClick={() => signOutMutation.mutate()}
      >
        <IoLogOutOutline size={20} />
      </ActionIcon>
    </Group>
  );
}
