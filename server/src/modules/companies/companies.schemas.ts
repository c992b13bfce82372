import { z } from 'zod';
import { timestampSchema } from '../../infrastructure/http/common.schemas.ts';

export const companySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    plan: z.string(),
    country: z.string().meta({ description: 'ISO 3166-1 alpha-2 code.' }),
    timeZone: z.string().meta({ description: 'IANA time zone name.' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Company' });

export type Company = z.infer<typeof companySchema>;
