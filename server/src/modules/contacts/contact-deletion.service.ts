import { addHours } from 'date-fns';
import type { Context, RequestContext } from '../../infrastructure/context.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { defineJob, enqueueJob } from '../../infrastructure/jobs/job.ts';
import { scheduleFollowUpTimer } from '../conversations/follow-up.service.ts';
import { hasRole } from '../members/members.policy.ts';
import { deleteNotifications } from '../notifications/notifications.service.ts';
import {
  hideConversations,
  lockContactsExclusively,
  restoreConversations,
  selectContactWithMergedSources,
  selectConversationIds,
} from './contact-lifecycle.repository.ts';
import { emitContactChanged, emitContactConversationsChanged } from './contacts.events.ts';
import { lockContactForEdit, updateContactRow } from './contacts.repository.ts';
import { getContactIncludingDeleted } from './contacts.service.ts';

const RETENTION_HOURS = 30 * 24;

export const purgeContactJob = defineJob<{ contactId: string }>('contacts.purge');

export function getPurgeTime(deletedAt: Date): Date {
  return addHours(deletedAt, RETENTION_HOURS);
}

export function schedulePurge(context: Context, contactId: string, deletedAt: Date): void {
  const options = { runAt: getPurgeTime(deletedAt), jobKey: `purge_contact:${contactId}` };
  enqueueJob(context, purgeContactJob, { contactId }, options);
}

async function assertCanDelete(context: RequestContext, contactId: string): Promise<void> {
  if (hasRole(context.actor, 'manager')) return;
  // Merged contacts count too; otherwise a merge would let an agent delete any contact.
  const contacts = await selectContactWithMergedSources(context, contactId);
  if (contacts.every(({ createdBy }) => createdBy === context.actor.id)) return;
  throw new ApiError('forbidden', 'Deleting a contact requires the role manager, or being its creator.');
}

/** Hides the contact with its conversations and notes, until it is restored or purged. */
export async function deleteContact(context: RequestContext, contactId: string): Promise<void> {
  await lockContactsExclusively(context, [contactId]);
  const contact = await getContactIncludingDeleted(context, contactId);
  await assertCanDelete(context, contactId);
  if (contact.deletedAt !== null) return;

  const deletedAt = context.clock.now();
  await updateContactRow(context, contactId, { deletedAt });
  await hideConversations(context, contactId);
  for (const entityId of [contactId, ...(await selectConversationIds(context, contactId))]) {
    await deleteNotifications(context, { entityId });
  }
  schedulePurge(context, contactId, deletedAt);
  recordDomainEvent(context, { type: 'contact.deleted', entityId: contactId, data: {} });
  emitContactChanged(context, contactId);
  emitContactConversationsChanged(context);
}

export async function restoreContact(context: Context, contactId: string): Promise<void> {
  await lockContactForEdit(context, contactId);
  const contact = await getContactIncludingDeleted(context, contactId);
  if (contact.deletedAt === null) return;

  await updateContactRow(context, contactId, { deletedAt: null });
  // A timer that ran while the conversation was hidden did nothing.
  for (const { id, followUpAt } of await restoreConversations(context, contactId)) {
    if (followUpAt !== null) scheduleFollowUpTimer(context, id, followUpAt);
  }
  recordDomainEvent(context, { type: 'contact.restored', entityId: contactId, data: {} });
  emitContactChanged(context, contactId);
  emitContactConversationsChanged(context);
}
