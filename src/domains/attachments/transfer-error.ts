import { AxiosError, type AxiosResponse } from 'axios';

/**
 * Native transfers bypass axios. Giving their failures its shape lets the outbox and the error texts treat them
 * like any other request. Without `status`, there was no response.
 */
export function createTransferError(status?: number): AxiosError {
  const error = new AxiosError(`The file transfer failed with ${status ?? 'no response'}.`);
  if (status !== undefined) error.response = { status } as AxiosResponse;
  return error;
}
