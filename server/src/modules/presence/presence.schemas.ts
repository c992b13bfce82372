import { z } from 'zod';

export const threadActivitySchema = z
  .object({
    threadType: z.enum(['conversation', 'chat']).meta({ id: 'ThreadType' }),
    threadId: z.uuid(),
    isActive: z.boolean().meta({ description: 'Repeated while it holds; receivers let it expire otherwise.' }),
  })
  .meta({ id: 'ThreadActivity' });

export const participantActivitySchema = threadActivitySchema
  .extend({
    participantId: z.uuid(),
    participantName: z.string(),
    connectionId: z.string().meta({ description: "Distinguishes a participant's devices." }),
  })
  .meta({ id: 'ParticipantActivity' });

export const participantPresenceSchema = participantActivitySchema
  .extend({
    hasJustJoined: z.boolean().meta({ description: 'Asks the other viewers to repeat their presence now.' }),
  })
  .meta({ id: 'ParticipantPresence' });

export const visitorTypingSchema = z.object({ isActive: z.boolean() });

export const agentTypingSchema = z.object({ isActive: z.boolean(), agentName: z.string() });

export type ThreadActivity = z.infer<typeof threadActivitySchema>;
export type ThreadReference = Pick<ThreadActivity, 'threadType' | 'threadId'>;
export type ParticipantActivity = z.infer<typeof participantActivitySchema>;
export type VisitorTyping = z.infer<typeof visitorTypingSchema>;
