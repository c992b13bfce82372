import { t } from 'i18next';
import { z } from 'zod';
import { zNewContact } from '@/infrastructure/api/generated/zod.gen';

export const MAX_NAME_LENGTH = Number(zNewContact.shape.name.maxLength);

export function createNameInputSchema(): z.ZodString {
  return z.string().trim().min(1, t('contacts.missingName'));
}

/** Accepts an empty field. */
export function createEmailInputSchema(): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => text === '' || z.email().safeParse(text).success, t('contacts.invalidEmail'));
}
