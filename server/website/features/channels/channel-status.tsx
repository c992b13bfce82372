import { Badge, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Channel } from '../../generated/index.ts';

const STATUS_TONES = { connected: 'success', broken: 'danger', disconnected: 'neutral' };

export function ChannelStatus({ channel: { status, fault } }: { channel: Channel }): ReactElement {
  const { t } = useTranslation();

  return (
    <Stack gap={4}>
      <Badge color={STATUS_TONES[status]}>{t(`channels.statuses.${status}`)}</Badge>
      {fault && (
        <Text size="sm" c="dimmed">
          {t(`channels.faults.${fault}`)}
        </Text>
      )}
    </Stack>
  );
}
