import { z } from 'zod';
import { loginResultSchema } from '../auth/auth.schemas.ts';

export const browserSessionSchema = z
  .object({
    accessToken: z.string(),
    email: z.string(),
    memberId: z.uuid().nullable().meta({ description: 'Null until a company is selected.' }),
    companies: loginResultSchema.shape.companies,
  })
  .meta({ id: 'BrowserSession' });

export type BrowserSession = z.infer<typeof browserSessionSchema>;
