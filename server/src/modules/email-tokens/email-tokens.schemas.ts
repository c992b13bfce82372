import { z } from 'zod';
import { emailSchema } from '../../infrastructure/http/common.schemas.ts';

export const linkTokenSchema = z.object({ token: z.string().max(200) });

export const mailLanguageSchema = z.enum(['en', 'es']).default('en');

export const linkRequestSchema = z.object({ email: emailSchema, language: mailLanguageSchema });

export type LinkRequest = z.infer<typeof linkRequestSchema>;
