import { z } from 'zod';
import { timestampSchema, typedTextSchema } from '../../infrastructure/http/common.schemas.ts';
import { attachmentSchema, storageKeysSchema, textOrFileCheck } from '../files/files.schemas.ts';
import { mentionSchema } from '../mentions/mentions.schemas.ts';
import { chatMessageDetailsSchema } from './chat-message-details.schemas.ts';

export const reactionEmojiSchema = z.enum(['👍', '❤️', '😂', '😮', '🙏', '✅']).meta({ id: 'ReactionEmoji' });

const chatReactionSchema = z.object({ memberId: z.uuid(), emoji: reactionEmojiSchema }).meta({ id: 'ChatReaction' });

const sharedFields = {
  sequence: z.int32(),
  type: z.enum(['text', 'voice', 'image', 'file', 'call', 'activity']).meta({ id: 'ChatMessageType' }),
  authorId: z.uuid().nullable().meta({ description: 'Null for an automation and for the system.' }),
  authorName: z.string().nullable(),
  details: chatMessageDetailsSchema,
};

export const chatMessagePreviewSchema = z
  .object({
    ...sharedFields,
    text: z.string().meta({ description: 'The start of the body, or the name of a file without one.' }),
    durationSec: z.int32().nullable(),
    isDeleted: z.boolean(),
  })
  .meta({ id: 'ChatMessagePreview' });

export const chatMessageSchema = z
  .object({
    id: z.uuid(),
    threadId: z.uuid(),
    version: z.int32(),
    ...sharedFields,
    body: z.string(),
    attachments: z.array(attachmentSchema),
    mentions: z.array(mentionSchema),
    reactions: z.array(chatReactionSchema),
    quote: chatMessagePreviewSchema.nullable(),
    createdAt: timestampSchema,
    deletedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'ChatMessage' });

export const newChatMessageSchema = z
  .object({
    id: z.uuid(),
    body: typedTextSchema,
    storageKeys: storageKeysSchema.optional(),
    quotedSequence: z.int32().min(1).optional(),
  })
  .check(textOrFileCheck)
  .meta({ id: 'NewChatMessage' });

export type ChatMessage = z.infer<typeof chatMessageSchema>;
export type ChatMessagePreview = z.infer<typeof chatMessagePreviewSchema>;
export type NewChatMessage = z.infer<typeof newChatMessageSchema>;
export type ReactionEmoji = z.infer<typeof reactionEmojiSchema>;
