import { AxiosError, type AxiosResponse } from 'axios';

const INSUFFICIENT_STORAGE_STATUS = 507;

/**
 * Native transfers bypass axios. Giving their failures its shape lets the outbox and the error texts treat them
 * like any other request. Without `status`, there was no response.
 */
export function createTransferError(status?: number): AxiosError {
  const error = new AxiosError(`The file transfer failed with ${status ?? 'no response'}.`);
  const data = status === INSUFFICIENT_STORAGE_STATUS ? { code: 'storage_full', message: error.message } : undefined;
  if (status !== undefined) error.response = { status, data } as AxiosResponse;
  return error;
}
