import { Alert } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoAlertCircle } from 'react-icons/io5';
import { getErrorText } from '../api/api-error.ts';

/** Shows a failed request's text, and nothing while `error` is null. */
export function ErrorAlert({ error }: { error: unknown }): ReactElement | null {
  if (!error) return null;
  return (
    <Alert color="danger" p="sm" icon={<IoAlertCircle size={20} />}>
      {getErrorText(error)}
    </Alert>
  );
}
