import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { ConfirmationDialog } from './confirmation-dialog.tsx';

type DialogProps = Omit<ComponentProps<typeof ConfirmationDialog>, 'mutation' | 'onConfirm'>;

interface MutationDialogProps<TResult> extends DialogProps {
  mutationFn: () => Promise<TResult>;
  onSuccess?: (result: TResult) => void;
}

/** Runs `mutationFn` on confirmation, and closes when it succeeds. */
export function MutationDialog<TResult>(props: MutationDialogProps<TResult>): ReactElement {
  const { mutationFn, onSuccess, ...dialogProps } = props;
  const mutation = useMutation({
    mutationFn,
    onSuccess: (result) => {
      dialogProps.onClose();
      onSuccess?.(result);
    },
  });
  return <ConfirmationDialog {...dialogProps} mutation={mutation} onConfirm={() => mutation.mutate()} />;
}
