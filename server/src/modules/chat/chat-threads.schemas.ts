import { z } from 'zod';
import { nameSchema, timestampSchema } from '../../infrastructure/http/common.schemas.ts';
import { excerptSchema } from '../../infrastructure/search/search.schemas.ts';
import { chatMessagePreviewSchema, chatMessageSchema } from './chat-messages.schemas.ts';

export const MAX_GROUP_MEMBER_COUNT = 500;

export const threadParamsSchema = z.object({ threadId: z.uuid() });
export const memberIdSchema = z.uuid().toLowerCase();
export const memberIdsSchema = z.array(memberIdSchema).max(MAX_GROUP_MEMBER_COUNT);

const chatPeerSchema = z.object({ id: z.uuid(), name: z.string(), isActive: z.boolean() });

const chatThreadMemberSchema = chatPeerSchema
  .extend({
    joinedSequence: z.int32().meta({ description: 'Messages up to this one were sent before the member joined.' }),
    lastReadSequence: z.int32(),
  })
  .meta({ id: 'ChatThreadMember' });

const chatThreadIdentitySchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(['direct', 'group']),
    name: z.string().nullable().meta({ description: 'Null for a direct thread.' }),
    peer: chatPeerSchema.nullable().meta({ description: 'The other member of a direct thread.' }),
  })
  .meta({ id: 'ChatThreadIdentity' });

export const chatThreadSchema = chatThreadIdentitySchema
  .extend({
    isMuted: z.boolean(),
    lastSequence: z.int32(),
    lastReadSequence: z.int32(),
    unreadCount: z.int32().meta({ description: 'At most 100.' }),
    lastMessage: chatMessagePreviewSchema.nullable(),
    lastMessageAt: timestampSchema,
  })
  .meta({ id: 'ChatThread' });

export const chatThreadDetailSchema = chatThreadSchema
  .extend({ createdBy: z.uuid().nullable(), members: z.array(chatThreadMemberSchema) })
  .meta({ id: 'ChatThreadDetail' });

export const newChatGroupSchema = z
  .object({
    id: z.uuid(),
    name: nameSchema,
    memberIds: memberIdsSchema.min(2).meta({ description: 'The members besides the caller.' }),
  })
  .meta({ id: 'NewChatGroup' });

export const chatCountsSchema = z
  .object({ unread: z.int32().meta({ description: 'Unread messages in threads that are not muted; at most 100.' }) })
  .meta({ id: 'ChatCounts' });

export const chatReadReceiptSchema = z
  .object({ threadId: z.uuid(), memberId: z.uuid(), lastReadSequence: z.int32() })
  .meta({ id: 'ChatReadReceipt' });

export const chatMessageMatchSchema = chatMessageSchema
  .pick({ id: true, sequence: true, authorId: true, authorName: true, createdAt: true })
  .extend({ thread: chatThreadIdentitySchema, excerpt: excerptSchema })
  .meta({ id: 'ChatMessageMatch' });

export type ChatMessageMatch = z.infer<typeof chatMessageMatchSchema>;
export type ChatThread = z.infer<typeof chatThreadSchema>;
export type ChatThreadDetail = z.infer<typeof chatThreadDetailSchema>;
export type NewChatGroup = z.infer<typeof newChatGroupSchema>;
export type ChatCounts = z.infer<typeof chatCountsSchema>;
