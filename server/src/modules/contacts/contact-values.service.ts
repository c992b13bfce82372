import type { Context } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import { selectCurrentCompany } from '../companies/companies.repository.ts';
import { applyCustomFieldChanges } from '../contact-fields/custom-field-values.service.ts';
import { hasInboxAccess } from '../members/members.policy.ts';
import { getMember } from '../members/members.service.ts';
import type { ContactAddress, ContactChanges, ContactValues } from './contacts.schemas.ts';
import { normalizePhone } from './phone-number.ts';

export function createDefaultValues(name: string): ContactValues {
  return { name, org: null, phones: [], emails: [], stage: 'lead', ownerId: null, customFields: {} };
}

export function removeRepeatedAddresses(addresses: ContactAddress[]): ContactAddress[] {
  return addresses.filter((address, index) => addresses.findIndex(({ value }) => value === address.value) === index);
}

async function normalizePhones(
  context: Context,
  phones: ContactAddress[],
  storedPhones: ContactAddress[],
): Promise<ContactAddress[]> {
  if (phones.length === 0) return [];
  const { country } = await selectCurrentCompany(context);
  return phones.map((phone, index) => {
    // A channel may have stored a number that the phone library does not recognize.
    if (storedPhones.some(({ value }) => value === phone.value)) return phone;
    const value = normalizePhone(phone.value, country);
    if (!value) throw new ApiError('invalid_phone', `phones.${index}: expected a phone number.`, { index });
    return { ...phone, value };
  });
}

async function assertOwnerAvailable(context: Context, ownerId: string): Promise<void> {
  if (hasInboxAccess(await getMember(context, ownerId))) return;
  throw new ApiError('assignee_unavailable', 'ownerId must be an active member with the role agent or above.');
}

/** Validates and normalizes `changes`, and returns `current` with them applied. */
export async function applyContactChanges(
  context: Context,
  current: ContactValues,
  changes: ContactChanges,
): Promise<ContactValues> {
  const { name = current.name, org = current.org, stage = current.stage, ownerId = current.ownerId } = changes;
  if (ownerId !== null && ownerId !== current.ownerId) await assertOwnerAvailable(context, ownerId);

  const phones = changes.phones ? await normalizePhones(context, changes.phones, current.phones) : current.phones;
  return {
    name,
    org,
    stage,
    ownerId,
    phones: removeRepeatedAddresses(phones),
    emails: removeRepeatedAddresses(changes.emails ?? current.emails),
    customFields: await applyCustomFieldChanges(context, current.customFields, changes.customFields ?? {}),
  };
}
