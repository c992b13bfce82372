import { isAxiosError } from 'axios';
import { t } from 'i18next';
import type { ErrorCode } from './generated';
import { zErrorResponse } from './generated/zod.gen';

/** The server's codes, plus `network_error` for no response and `unexpected_error` for an unreadable one. */
export type RequestErrorCode = ErrorCode | 'network_error' | 'unexpected_error';

export interface RequestError {
  code: RequestErrorCode;
  status?: number;
  details?: Record<string, unknown>;
}

export function parseRequestError(error: unknown): RequestError {
  if (!isAxiosError(error)) return { code: 'unexpected_error' };
  if (!error.response) return { code: 'network_error' };

  const body = zErrorResponse.safeParse(error.response.data).data;
  return { code: body?.code ?? 'unexpected_error', status: error.response.status, details: body?.details };
}

/** Whether the same request may succeed later. */
export function isTransientError({ code, status = 0 }: RequestError): boolean {
  return code === 'network_error' || status === 429 || status >= 500;
}

/** Whether the record is deleted, or hidden from this member. */
export function isUnavailableError({ code }: RequestError): boolean {
  return code === 'not_found' || code === 'forbidden';
}

/** Returns the text that users read for anything thrown by an API call. */
export function getErrorText(error: unknown): string {
  return t(`errors.${parseRequestError(error).code}`);
}
