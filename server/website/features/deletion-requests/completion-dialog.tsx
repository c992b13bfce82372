import { Box, Group, Stack, Text, ThemeIcon } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBriefcase, IoTrash } from 'react-icons/io5';
import { MutationDialog } from '../../components/mutation-dialog.tsx';
import { showSuccessToast } from '../../components/toasts.ts';
import { completeDeletionRequest, type DeletionRequest } from '../../generated/index.ts';

const CONSEQUENCES = [
  { name: 'deleted', Icon: IoTrash, tone: 'danger' },
  { name: 'kept', Icon: IoBriefcase, tone: 'primary' },
] as const;

export function CompletionDialog({
  request,
  onClose,
}: {
  request: DeletionRequest;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <MutationDialog
      title={t('deletionRequests.dialog.title', { name: request.memberName })}
      description={
        <Stack>
          {CONSEQUENCES.map(({ name, Icon, tone }) => (
            <Group key={name} gap="sm" wrap="nowrap" align="flex-start">
              <ThemeIcon variant="light" color={tone} size={34} radius="md">
                <Icon size={18} />
              </ThemeIcon>
              <Box>
                <Text size="sm" fw={600} c="var(--mantine-color-text)">
                  {t(`deletionRequests.dialog.${name}.title`)}
                </Text>
                <Text size="sm">{t(`deletionRequests.dialog.${name}.description`)}</Text>
              </Box>
            </Group>
          ))}
          <Text size="sm">{t('deletionRequests.dialog.warning')}</Text>
        </Stack>
      }
      confirmLabel={t('deletionRequests.dialog.confirm')}
      mutationFn={() => completeDeletionRequest({ path: { requestId: request.id } })}
      onSuccess={() => showSuccessToast(t('deletionRequests.dialog.success'))}
      onClose={onClose}
    />
  );
}
