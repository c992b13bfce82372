import { t } from 'i18next';
import { getErrorText, parseRequestError } from '@/infrastructure/api/request-error';

/** Returns the text for a failed request of a form that takes a password but no email. */
export function getPasswordErrorText(error: unknown): string {
  return parseRequestError(error).code === 'invalid_credentials' ? t('account.incorrectPassword') : getErrorText(error);
}
