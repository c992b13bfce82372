import { Button, Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoLockClosed } from 'react-icons/io5';

export function StoredCredentials({ onReplace }: { onReplace: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Group gap="sm">
      <IoLockClosed size={18} color="var(--kontor-success)" />
      <Text size="sm" c="dimmed" flex="1 1 200px">
        {t('channels.credentials.stored')}
      </Text>
      <Button variant="default" onClick={onReplace}>
        {t('channels.credentials.replace')}
      </Button>
    </Group>
  );
}
