import { z } from 'zod';
import { newReplySchema } from '../messages/messages.schemas.ts';

export const newConversationSchema = z
  .object({
    contactId: z.uuid(),
    channelId: z.uuid(),
    address: z
      .string()
      .max(254)
      .meta({ description: "One of the contact's emails or phones, or the email that they typed in web chat." }),
    message: newReplySchema,
  })
  .meta({ id: 'NewConversation' });

export const visitorPresenceSchema = z.object({ isOnline: z.boolean() });

export type NewConversation = z.infer<typeof newConversationSchema>;
