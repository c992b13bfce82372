import { ActionIcon, Menu } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconType } from 'react-icons';
import { IoEllipsisHorizontal } from 'react-icons/io5';

export interface RowAction {
  label: string;
  icon: IconType;
  isDestructive?: boolean;
  onSelect: () => void;
}

export function RowMenu({ name, actions }: { name: string; actions: RowAction[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <Menu position="bottom-end">
      <Menu.Target>
        <ActionIcon variant="subtle" color="neutral" size={44} aria-label={t('common.actionsFor', { name })}>
          <IoEllipsisHorizontal size={18} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown miw={200}>
        {actions.map(({ label, icon: Icon, isDestructive, onSelect }) => (
          <Menu.Item
            key={label}
            c={isDestructive ? 'var(--kontor-danger)' : undefined}
            leftSection={<Icon size={18} />}
            onClick={onSelect}
          >
            {label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
