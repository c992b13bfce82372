import type { ContactDetail } from '../contacts/contacts.schemas.ts';
import { buildContactChange, type ContactChange, getDisplayName } from './contact-changes.ts';
import { foldText } from './parsing/cell-text.ts';
import { RowRejectionError } from './parsing/row-rejection.ts';
import type { RowValues } from './parsing/row-values.ts';

// A column that is mapped to tags by mistake would otherwise create one tag per row.
const MAX_NEW_TAG_COUNT = 100;
// A total, or a line of punctuation, under the table.
const FOOTER_PATTERN = /^(grand |sub)?total(s|es)?(:.*| \d.*)?$|^[-=_`*#]+$/i;

/** The stored records that the rows of one batch can match. */
export interface ContactIndex {
  contactsByAddress: Map<string, ContactDetail>;
  contactsByNameKey: Map<string, ContactDetail[]>;
  /** By lowercase name. */
  tagIdsByName: Map<string, string>;
}

/** What the accepted rows before the current one have used. */
export interface MatchHistory {
  /** Maps an address, a name key or a contact id to a row that has it. */
  rowNumbersByKey: Map<string, number>;
  newTagNames: Set<string>;
}

export function createMatchHistory(): MatchHistory {
  return { rowNumbersByKey: new Map(), newTagNames: new Set() };
}

export function getNameKey(name: string, org: string | null | undefined): string {
  return foldText(JSON.stringify([name, org ?? '']));
}

function assertKeyUnused({ rowNumbersByKey }: MatchHistory, key: string): void {
  const earlierRowNumber = rowNumbersByKey.get(key);
  if (earlierRowNumber !== undefined) throw new RowRejectionError('duplicate_row', String(earlierRowNumber));
}

/** Colleagues can share a phone, so a match on it alone must not replace one of them with another. */
function isDifferentPerson(row: RowValues, contact: ContactDetail): boolean {
  const rowEmails = row.addresses.filter(({ type }) => type === 'email').map(({ value }) => value);
  if (rowEmails.length === 0 || contact.emails.length === 0) return false;
  if (contact.emails.some(({ value }) => rowEmails.includes(value))) return false;
  return foldText(row.name ?? contact.name) !== foldText(contact.name);
}

function matchByAddress(row: RowValues, index: ContactIndex, history: MatchHistory): ContactChange {
  for (const { type, value, isValid } of row.addresses) {
    // A channel may have stored an address that validation refuses.
    if (!isValid && !index.contactsByAddress.has(value)) throw new RowRejectionError(`invalid_${type}`, value);
    assertKeyUnused(history, value);
  }

  const [contact, otherContact] = new Set(
    row.addresses.flatMap(({ value }) => index.contactsByAddress.get(value) ?? []),
  );
  if (otherContact) throw new RowRejectionError('multiple_matches');
  if (contact?.deletedAt) throw new RowRejectionError('contact_deleted');
  if (contact && isDifferentPerson(row, contact)) throw new RowRejectionError('shared_phone');
  if (contact) assertKeyUnused(history, contact.id);
  return buildContactChange(row, contact, index.tagIdsByName);
}

function matchByName(row: RowValues, index: ContactIndex, history: MatchHistory): ContactChange {
  const name = getDisplayName(row);
  if (name === '') throw new RowRejectionError('missing_name');

  const nameKey = getNameKey(name, row.org);
  const contacts = index.contactsByNameKey.get(nameKey) ?? [];
  // The match ignores case and accents, so the stored spelling stays.
  const buildUpdate = (contact: ContactDetail): ContactChange =>
    buildContactChange({ ...row, name: undefined, org: undefined }, contact, index.tagIdsByName);

  const identicalContact = contacts.find((contact) => buildUpdate(contact).outcome === 'unchanged');
  if (identicalContact) return buildUpdate(identicalContact);

  if (FOOTER_PATTERN.test(name)) throw new RowRejectionError('footer_row', name);
  assertKeyUnused(history, nameKey);
  const [contact, otherContact] = contacts;
  if (otherContact) throw new RowRejectionError('multiple_matches');
  if (!contact) return buildContactChange(row, undefined, index.tagIdsByName);
  assertKeyUnused(history, contact.id);
  return buildUpdate(contact);
}

/** A contact keeps a choice that was removed, so its exported row may have one. */
function assertChoicesAllowed(row: RowValues, contact: ContactDetail | undefined): void {
  const fieldId = row.unlistedChoiceFieldIds.find((id) => row.customFields[id] !== contact?.customFields[id]);
  if (fieldId) throw new RowRejectionError('invalid_choice', String(row.customFields[fieldId]));
}

function reserveNewTags(tagNames: string[], { tagIdsByName }: ContactIndex, { newTagNames }: MatchHistory): void {
  const unseenNames = tagNames
    .map((name) => name.toLowerCase())
    .filter((name) => !tagIdsByName.has(name) && !newTagNames.has(name));
  if (newTagNames.size + unseenNames.length > MAX_NEW_TAG_COUNT) throw new RowRejectionError('too_many_new_tags');
  for (const name of unseenNames) newTagNames.add(name);
}

/**
 * Decides what a row does and records it in `history`, or throws `RowRejectionError`. Only the first row for a
 * contact can change it; otherwise two rows would overwrite each other on every import of the file.
 */
export function matchRow(rowNumber: number, row: RowValues, index: ContactIndex, history: MatchHistory): ContactChange {
  const hasAddresses = row.addresses.length > 0;
  const change = hasAddresses ? matchByAddress(row, index, history) : matchByName(row, index, history);
  assertChoicesAllowed(row, change.contact);
  reserveNewTags(change.addedTagNames, index, history);

  const keys = [getNameKey(change.values.name, change.values.org), ...row.addresses.map(({ value }) => value)];
  // An unchanged match by name may be another contact with that name, which keeps its own row.
  if (change.contact && (hasAddresses || change.outcome === 'updated')) keys.push(change.contact.id);
  for (const key of keys) history.rowNumbersByKey.set(key, rowNumber);
  return change;
}
