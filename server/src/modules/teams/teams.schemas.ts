import { z } from 'zod';

export const teamSchema = z.object({ id: z.uuid(), name: z.string() }).meta({ id: 'Team' });

export type Team = z.infer<typeof teamSchema>;
