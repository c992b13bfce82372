import { randomUUID } from 'node:crypto';
import type { Context, RequestContext } from '../../infrastructure/context.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import { findVisibleContactIdForShare } from '../contacts/surviving-contact.repository.ts';
import { emitConversationChanged } from '../conversations/conversations.events.ts';
import { getConversationRow } from '../conversations/conversations.service.ts';
import { attachFiles } from '../files/attachments.service.ts';
import { getStoredFile, openFileStream, type StoredFile } from '../files/downloads.service.ts';
import { storeFile } from '../files/uploads.service.ts';
import { hasRole } from '../members/members.policy.ts';
import { findMessage } from '../messages/messages.repository.ts';
import type { NewTicketLink } from './ticket-input.schemas.ts';
import { findLinkedTicketId, findTicketLink, insertTicketLink } from './ticket-links.repository.ts';
import type { TicketRow } from './tickets.repository.ts';
import type { TicketLink } from './tickets.schemas.ts';
import { canDownloadTicketFiles } from './tickets.service.ts';

type LinkTarget = { conversationId: string } | { contactId: string };

async function getLinkTarget(context: Context, { contactId, conversationId }: NewTicketLink): Promise<LinkTarget> {
  if (conversationId && !contactId) return { conversationId: (await getConversationRow(context, conversationId)).id };
  if (contactId && !conversationId) {
    return { contactId: requireRecord(await findVisibleContactIdForShare(context, contactId), 'Contact') };
  }
  throw new ApiError('invalid_input', 'link: expected exactly one of contactId and conversationId.');
}

async function getMessageFile(context: Context, link: NewTicketLink, storageKey: string): Promise<StoredFile> {
  const file = await getStoredFile(context, storageKey);
  const message = file.holderId === null ? undefined : await findMessage(context, file.holderId);
  return requireRecord(message && message.conversationId === link.conversationId ? file : undefined, 'File');
}

/** Returns the link with the keys of unattached copies, because a file has one holder. Call it outside a transaction. */
export async function copyLinkedFiles(context: Context, link: NewTicketLink): Promise<NewTicketLink> {
  const storageKeys: string[] = [];
  for (const storageKey of new Set(link.storageKeys)) {
    const { name, mime, durationSec, waveform } = await getMessageFile(context, link, storageKey);
    const description = { name, mime, durationSec: durationSec ?? undefined, waveform: waveform ?? undefined };
    const copy = await storeFile(context, description, await openFileStream(context, storageKey));
    storageKeys.push(copy.storageKey);
  }
  return { ...link, storageKeys };
}

/** `link.storageKeys` are the result of `copyLinkedFiles`. */
export async function createTicketLink(context: Context, ticketId: string, link: NewTicketLink): Promise<void> {
  const id = randomUUID();
  const target = await getLinkTarget(context, link);
  const attachments = await attachFiles(context, { holderType: 'ticket_link', holderId: id }, link.storageKeys, null);
  await insertTicketLink(context, {
    ...target,
    id,
    ticketId,
    excerpt: link.excerpt ?? '',
    attachments: JSON.stringify(attachments),
  });
  if ('conversationId' in target) emitConversationChanged(context, target.conversationId);
}

/** A member without inbox access gets only the excerpt and the files. */
export async function getTicketLink(context: RequestContext, ticket: TicketRow): Promise<TicketLink | null> {
  const link = ticket.isLinked ? await findTicketLink(context, ticket.id) : undefined;
  if (!link) return null;
  return hasRole(context.actor, 'agent') ? link : { ...link, customer: null };
}

export async function canDownloadLinkFiles(context: RequestContext, linkId: string): Promise<boolean> {
  const ticketId = await findLinkedTicketId(context, linkId);
  // The link of a deleted contact is hidden, and so are its files.
  if (ticketId === undefined || !(await findTicketLink(context, ticketId))) return false;
  return canDownloadTicketFiles(context, ticketId);
}
