import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { ConfirmationDialog } from './confirmation-dialog.tsx';

interface MutationDialogProps extends Omit<ComponentProps<typeof ConfirmationDialog>, 'mutation' | 'onConfirm'> {
  mutationFn: () => Promise<unknown>;
}

/** Runs `mutationFn` on confirmation, and closes when it succeeds. */
export function MutationDialog({ mutationFn, ...dialogProps }: MutationDialogProps): ReactElement {
  const mutation = useMutation({ mutationFn, onSuccess: dialogProps.onClose });
  return <ConfirmationDialog {...dialogProps} mutation={mutation} onConfirm={() => mutation.mutate()} />;
}
