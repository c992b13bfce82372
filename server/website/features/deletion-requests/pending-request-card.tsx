import { Badge, Box, Button, Group, Paper, Text } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Person } from '../../components/person.tsx';
import type { DeletionRequest } from '../../generated/index.ts';
import { formatDate } from '../../i18n/formatters.ts';
import { CompletionDialog } from './completion-dialog.tsx';

export function PendingRequestCard({ request }: { request: DeletionRequest }): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { memberId, memberName, memberEmail, memberRole, requestedAt } = request;

  return (
    <Paper component="article" aria-label={memberName} withBorder p="md">
      <Group>
        <Box flex="1 1 280px" miw={0}>
          <Person id={memberId} name={memberName} detail={`${t(`common.roles.${memberRole}`)} · ${memberEmail}`} />
        </Box>
        <Group gap="xs">
          <Badge color="warning">{t('deletionRequests.pending')}</Badge>
          <Text size="sm" c="dimmed">
            {t('deletionRequests.since', { date: formatDate(requestedAt) })}
          </Text>
        </Group>
        <Button variant="light" color="danger" w={{ base: '100%', xs: 'auto' }} onClick={() => setIsDialogOpen(true)}>
          {t('deletionRequests.review')}
        </Button>
      </Group>
      {isDialogOpen && <CompletionDialog request={request} onClose={() => setIsDialogOpen(false)} />}
    </Paper>
  );
}
