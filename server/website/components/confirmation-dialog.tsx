import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorAlert } from './error-alert.tsx';

const BUTTON_FLEX = { base: 'auto', xs: 'none' };

export interface MutationState {
  isPending: boolean;
  error: unknown;
}

interface ConfirmationDialogProps {
  title: string;
  description: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  mutation?: MutationState;
  onConfirm: () => void;
  onClose: () => void;
}

/** Is open while it is mounted. */
export function ConfirmationDialog(props: ConfirmationDialogProps): ReactElement {
  const { title, description, confirmLabel, cancelLabel, isDestructive = true, mutation, onConfirm, onClose } = props;
  const { t } = useTranslation();

  return (
    <Modal opened title={title} withCloseButton={false} zIndex={250} onClose={onClose}>
      <Stack>
        <Text component="div" c="dimmed">
          {description}
        </Text>
        <ErrorAlert error={mutation?.error} />
        <Group justify="flex-end" gap="xs" mt="xs">
          <Button flex={BUTTON_FLEX} variant="default" data-autofocus onClick={onClose}>
            {cancelLabel ?? t('common.cancel')}
          </Button>
          <Button
            flex={BUTTON_FLEX}
            color={isDestructive ? 'danger' : 'primary'}
            loading={mutation?.isPending}
            onClick={onConfirm}
          >
            {confirmLabel}
          </Button>
        </Group>
      </Stack>
    </Modal>
  );
}
