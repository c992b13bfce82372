import { Button, Stack } from '@mantine/core';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import type { MutationState } from '../../components/confirmation-dialog.tsx';
import { ErrorAlert } from '../../components/error-alert.tsx';

interface CardFormProps {
  submitLabel: string;
  mutation: MutationState;
  onSubmit: ComponentProps<'form'>['onSubmit'];
  children: ReactNode;
}

export function CardForm({ submitLabel, mutation, onSubmit, children }: CardFormProps): ReactElement {
  return (
    <form noValidate onSubmit={onSubmit}>
      <Stack>
        {children}
        <ErrorAlert error={mutation.error} />
        <Button type="submit" h={48} mt={4} loading={mutation.isPending}>
          {submitLabel}
        </Button>
      </Stack>
    </form>
  );
}
