import { getUnixTime } from 'date-fns';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context.ts';
import type { MessageDetails } from '../channels/message-details.schemas.ts';
import { emitConversationChanged } from '../conversations/conversations.events.ts';
import { getConversationForUpdate } from '../conversations/conversations.service.ts';
import { updateMessage } from '../delivery/delivery-state.service.ts';
import { emitUpdatedMessage } from '../messages/messages.events.ts';
import { findMessageByExternalId, incrementQuotingMessageVersions } from '../messages/messages.repository.ts';
import type { CustomerMessage } from '../messages/messages.schemas.ts';
import { deleteNotifications } from '../notifications/notifications.service.ts';
import { convertTimestamp, type InboundUpdate, storeInboundMessage } from './inbound.service.ts';
import { type ParsedContent, parseMessageContent } from './message-content.ts';
import type { WhatsappDetails } from './whatsapp.schemas.ts';

const reactionSchema = z.object({ message_id: z.string(), emoji: z.string().default('') });
const revokeSchema = z.object({ original_message_id: z.string().max(500) });
const editSchema = revokeSchema.extend({ message: z.looseObject({ type: z.string() }) });

/** The message types that change an earlier message instead of adding one. */
const messageChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('reaction'), reaction: reactionSchema }),
  z.object({ type: z.literal('edit'), edit: editSchema }),
  z.object({ type: z.literal('revoke'), revoke: revokeSchema }),
]);

function mergeDetails({ details }: CustomerMessage, changes: WhatsappDetails): MessageDetails {
  return { ...details, whatsapp: { ...details.whatsapp, ...changes } };
}

async function findTargetForUpdate(
  context: Context,
  channelId: string,
  externalId: string,
): Promise<CustomerMessage | undefined> {
  const target = await findMessageByExternalId(context, channelId, externalId);
  if (!target) return undefined;
  await getConversationForUpdate(context, target.conversationId);
  return findMessageByExternalId(context, channelId, externalId);
}

/** A change that overtakes its original is stored under the original's id, which makes the original a repeat. */
async function findOrStoreTarget(
  context: Context,
  update: InboundUpdate,
  externalId: string,
  content: ParsedContent,
): Promise<CustomerMessage> {
  const target = await findTargetForUpdate(context, update.channel.id, externalId);
  return target ?? storeInboundMessage(context, { ...update, source: { ...update.source, id: externalId } }, content);
}

/** Refreshes the inbox preview and the quotes that show the message's text. */
async function publishTextChange(context: Context, message: CustomerMessage): Promise<void> {
  for (const quotingMessage of await incrementQuotingMessageVersions(context, message)) {
    emitUpdatedMessage(context, quotingMessage);
  }
  emitConversationChanged(context, message.conversationId);
}

async function applyReaction(
  context: Context,
  update: InboundUpdate,
  reaction: z.infer<typeof reactionSchema>,
): Promise<void> {
  const { emoji } = reaction;
  const target = await findTargetForUpdate(context, update.channel.id, reaction.message_id);
  if (!target) {
    if (emoji) await storeInboundMessage(context, update, { body: emoji, content: { type: 'reaction' } });
    return;
  }

  const sentAtSeconds = getUnixTime(convertTimestamp(context, update.source.timestamp));
  if (sentAtSeconds < (target.details.whatsapp?.reaction?.sentAtSeconds ?? 0)) return;
  await updateMessage(context, target.id, { details: mergeDetails(target, { reaction: { emoji, sentAtSeconds } }) });
}

async function applyEdit(context: Context, update: InboundUpdate, edit: z.infer<typeof editSchema>): Promise<void> {
  const editedContent = parseMessageContent(edit.message);
  const target = await findOrStoreTarget(context, update, edit.original_message_id, editedContent);
  const editedAtSeconds = getUnixTime(convertTimestamp(context, update.source.timestamp));
  const isOutdated = editedAtSeconds < (target.details.whatsapp?.editedAtSeconds ?? 0);
  if (target.direction !== 'in' || target.deletedAt || isOutdated) return;

  const changes = { body: editedContent.body, details: mergeDetails(target, { editedAtSeconds }) };
  await publishTextChange(context, await updateMessage(context, target.id, changes));
}

async function applyRevocation(context: Context, update: InboundUpdate, externalId: string): Promise<void> {
  const target = await findOrStoreTarget(context, update, externalId, { body: '', content: { type: 'system' } });
  if (target.direction !== 'in' || target.deletedAt) return;

  const changes = { body: '', details: {}, attachments: '[]', quotedSequence: null, deletedAt: context.clock.now() };
  await publishTextChange(context, await updateMessage(context, target.id, changes));
  await deleteNotifications(context, { sourceId: target.id });
}

/** Handles one entry of a webhook's `messages`. */
export async function applyInboundUpdate(context: Context, update: InboundUpdate): Promise<void> {
  const change = messageChangeSchema.safeParse(update.source).data;
  switch (change?.type) {
    case 'reaction':
      return applyReaction(context, update, change.reaction);
    case 'edit':
      return applyEdit(context, update, change.edit);
    case 'revoke':
      return applyRevocation(context, update, change.revoke.original_message_id);
    default:
      await storeInboundMessage(context, update, parseMessageContent(update.source));
  }
}
