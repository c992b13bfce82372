import { z } from 'zod';
import { textRangeSchema } from '../../infrastructure/search/search.schemas.ts';

/** The range covers "@" and the member's name in the text that holds the mention. */
export const mentionSchema = z.object({ memberId: z.uuid(), ...textRangeSchema.shape }).meta({ id: 'Mention' });

export type Mention = z.infer<typeof mentionSchema>;
