import { isDeepStrictEqual } from 'node:util';
import { type Context, getActorMemberId } from '../../infrastructure/context.ts';
import { deferAdvisoryLock } from '../../infrastructure/database/advisory-lock.repository.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import { deleteAddresses, findAddressOwner, insertAddresses } from './contact-addresses.repository.ts';
import { applyContactChanges, createDefaultValues } from './contact-values.service.ts';
import { emitContactChanged, emitContactConversationsChanged } from './contacts.events.ts';
import {
  buildContactColumns,
  findContactDetail,
  insertContact,
  lockContactForEdit,
  updateContactRow,
} from './contacts.repository.ts';
import type { ContactChanges, ContactDetail, ContactValues, NewContact } from './contacts.schemas.ts';
import { findSurvivingContact } from './surviving-contact.repository.ts';

/** Also returns a deleted contact that can still be restored. */
export async function getContactIncludingDeleted(context: Context, contactId: string): Promise<ContactDetail> {
  return requireRecord(await findContactDetail(context, contactId), 'Contact');
}

export async function getContact(context: Context, contactId: string): Promise<ContactDetail> {
  const contact = await findContactDetail(context, contactId);
  return requireRecord(contact?.deletedAt ? undefined : contact, 'Contact');
}

/** A link or notification may hold the id of a contact that has been merged since. */
export async function getSurvivingContact(context: Context, contactId: string): Promise<ContactDetail> {
  const contact = await findContactDetail(context, contactId);
  if (contact) return contact;
  const { id } = requireRecord(await findSurvivingContact(context, contactId), 'Contact');
  return getContactIncludingDeleted(context, id);
}

export function assertCurrentVersion(contact: ContactDetail, version: number): void {
  if (version === contact.version) return;
  throw new ApiError('contact_version_conflict', `version is ${version}, but the contact is at ${contact.version}.`);
}

async function insertUniqueAddresses(context: Context, contactId: string, values: ContactValues): Promise<void> {
  const conflictingValues = await insertAddresses(context, contactId, values);
  if (conflictingValues.length === 0) return;
  const owner = await findAddressOwner(context, conflictingValues);
  throw new ApiError('contact_address_conflict', 'A phone or email belongs to another contact.', { ...owner });
}

export async function createContact(context: Context, { id, ...changes }: NewContact): Promise<ContactDetail> {
  // A concurrent retry waits here, and then finds the first attempt's row.
  deferAdvisoryLock(context, `contact:${id}`);
  const existingContact = await findContactDetail(context, id);
  if (existingContact?.createdBy === getActorMemberId(context)) return existingContact;

  const values = await applyContactChanges(context, createDefaultValues(changes.name), changes);
  const [contact] = await Promise.all([insertContact(context, id, values), insertUniqueAddresses(context, id, values)]);
  recordDomainEvent(context, { type: 'contact.created', entityId: id, data: { channel: null } });
  emitContactChanged(context, id);
  return contact;
}

/** The contact must be locked. */
export async function saveContactValues(context: Context, contactId: string, values: ContactValues): Promise<void> {
  await updateContactRow(context, contactId, buildContactColumns(values));
  await deleteAddresses(context, contactId);
  await insertUniqueAddresses(context, contactId, values);
  emitContactChanged(context, contactId);
}

function listChangedFields(previous: ContactValues, next: ContactValues): string[] {
  const customFieldIds = Object.keys({ ...previous.customFields, ...next.customFields });
  return [
    ...(['name', 'org', 'phones', 'emails'] as const).filter((key) => !isDeepStrictEqual(previous[key], next[key])),
    ...customFieldIds.filter((fieldId) => previous.customFields[fieldId] !== next.customFields[fieldId]),
  ];
}

export function recordChangeEvents(context: Context, previous: ContactDetail, next: ContactValues): void {
  const entityId = previous.id;
  const changedFields = listChangedFields(previous, next);
  if (changedFields.length > 0) {
    recordDomainEvent(context, { type: 'contact.updated', entityId, data: { changedFields } });
  }
  if (next.stage !== previous.stage) {
    const data = { stage: next.stage, previousStage: previous.stage };
    recordDomainEvent(context, { type: 'contact.stage_changed', entityId, data });
  }
  if (next.ownerId !== previous.ownerId) {
    const data = { ownerId: next.ownerId, previousOwnerId: previous.ownerId };
    recordDomainEvent(context, { type: 'contact.owner_changed', entityId, data });
  }
}

/** Without `version`, the changes apply to whatever the current version is. */
export async function updateContact(
  context: Context,
  contactId: string,
  { version, ...changes }: ContactChanges & { version?: number },
): Promise<ContactDetail> {
  await lockContactForEdit(context, contactId);
  const contact = await getContact(context, contactId);
  const values = await applyContactChanges(context, contact, changes);
  // Checked before the version, so that the retry of a saved update succeeds.
  if (isDeepStrictEqual({ ...contact, ...values }, contact)) return contact;
  if (version !== undefined) assertCurrentVersion(contact, version);

  await saveContactValues(context, contactId, values);
  recordChangeEvents(context, contact, values);
  if (values.name !== contact.name || values.org !== contact.org) emitContactConversationsChanged(context);
  return getContact(context, contactId);
}
