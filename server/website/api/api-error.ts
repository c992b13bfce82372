import { t } from 'i18next';
import type { ErrorCode } from '../generated/index.ts';
import { zErrorResponse } from '../generated/zod.gen.ts';
import { en } from './translations/en.ts';

/** Returns undefined for a network failure or a timeout. */
export function getErrorCode(error: unknown): ErrorCode | undefined {
  return zErrorResponse.safeParse(error).data?.code;
}

function hasErrorText(code: string): code is keyof typeof en {
  return code in en;
}

export function getErrorText(error: unknown): string {
  const code = getErrorCode(error) ?? 'network_error';
  return t(`errors.${hasErrorText(code) ? code : 'internal_error'}`);
}
