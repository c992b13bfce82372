import { z } from 'zod';
import { nameSchema } from '../../infrastructure/http/common.schemas.ts';

export const teamSchema = z.object({ id: z.uuid(), name: z.string() }).meta({ id: 'Team' });

export const teamInputSchema = z
  .object({ name: nameSchema, memberIds: z.array(z.uuid()).max(2000) })
  .meta({ id: 'TeamInput' });

export type TeamInput = z.infer<typeof teamInputSchema>;
export type Team = z.infer<typeof teamSchema>;
