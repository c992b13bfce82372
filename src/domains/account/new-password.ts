import { t } from 'i18next';
import { z } from 'zod';
import { zNewPassword } from '@/infrastructure/api/generated/zod.gen';

export const MIN_PASSWORD_LENGTH = Number(zNewPassword.minLength);

export function createNewPasswordSchema(): z.ZodString {
  return z.string().min(MIN_PASSWORD_LENGTH, t('account.shortPassword', { minLength: MIN_PASSWORD_LENGTH }));
}
