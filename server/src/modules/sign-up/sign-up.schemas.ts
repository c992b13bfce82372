import { z } from 'zod';
import { nameSchema } from '../../infrastructure/http/common.schemas.ts';
import { companySettingsSchema } from '../companies/companies.schemas.ts';
import { linkTokenSchema, mailLanguageSchema } from '../email-tokens/email-tokens.schemas.ts';
import { newPasswordSchema } from '../passwords/passwords.schemas.ts';

export const newCompanySchema = z
  .object({ id: z.uuid().toLowerCase(), settings: companySettingsSchema, adminName: nameSchema })
  .meta({ id: 'NewCompany' });

export const signUpCompletionSchema = linkTokenSchema.extend({
  password: newPasswordSchema,
  language: mailLanguageSchema,
  company: newCompanySchema,
});

export type NewCompany = z.infer<typeof newCompanySchema>;
export type SignUpCompletion = z.infer<typeof signUpCompletionSchema>;
