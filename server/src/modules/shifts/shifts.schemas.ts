import { z } from 'zod';
import { timestampSchema } from '../../infrastructure/http/common.schemas.ts';

export const shiftSchema = z
  .object({ id: z.uuid(), memberId: z.uuid(), start: timestampSchema, end: timestampSchema })
  .meta({ id: 'Shift' });

export type Shift = z.infer<typeof shiftSchema>;
