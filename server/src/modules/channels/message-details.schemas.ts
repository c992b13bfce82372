import { z } from 'zod';
import { emailDetailsSchema } from '../email/email.schemas.ts';
import { whatsappDetailsSchema } from '../whatsapp/whatsapp.schemas.ts';

/** Tells the agent that the customer sent something which the message does not show. */
const messageNoticeSchema = z
  .object({
    type: z.enum(['unparsed_content', 'attachment_too_large', 'attachment_unavailable']),
    fileName: z.string().optional(),
    sizeBytes: z.number().optional(),
  })
  .meta({ id: 'MessageNotice' });

/** What a channel knows about a message besides its text and attachments. Each channel has its own property. */
export const messageDetailsSchema = z
  .object({
    automation: z
      .object({ id: z.uuid(), name: z.string() })
      .optional()
      .meta({ description: 'The automation that sent the reply.' }),
    email: emailDetailsSchema.optional(),
    notices: z.array(messageNoticeSchema).optional(),
    whatsapp: whatsappDetailsSchema.optional(),
  })
  .meta({ id: 'MessageDetails' });

export type MessageNotice = z.infer<typeof messageNoticeSchema>;
export type MessageDetails = z.infer<typeof messageDetailsSchema>;
