import { isDeepStrictEqual } from 'node:util';
import type { ContactAddress, ContactDetail, ContactValues } from '../contacts/contacts.schemas.ts';

export type MergeValues = ContactValues & { isBlocked: boolean };

export interface MergeSnapshot {
  source: MergeValues;
  targetBefore: MergeValues;
  targetAfter: MergeValues;
  addedTagIds: string[];
  identityIds: string[];
  /** By the name of their ContactDataSource. */
  recordIds: Partial<Record<string, string[]>>;
}

export function getMergeValues(contact: ContactDetail): MergeValues {
  const { name, org, stage, ownerId, phones, emails, customFields } = contact;
  return { name, org, stage, ownerId, phones, emails, customFields, isBlocked: contact.blockedAt !== null };
}

export function combineValues(target: MergeValues, source: MergeValues, sourceFields: string[]): MergeValues {
  function chooseValue<TKey extends keyof MergeValues>(key: TKey): MergeValues[TKey] {
    return sourceFields.includes(key) ? source[key] : (target[key] ?? source[key]);
  }

  function joinAddresses(key: 'phones' | 'emails'): ContactAddress[] {
    return sourceFields.includes(key) ? [...source[key], ...target[key]] : [...target[key], ...source[key]];
  }

  const chosenEntries = Object.entries(source.customFields).filter(([fieldId]) => sourceFields.includes(fieldId));
  return {
    name: chooseValue('name'),
    org: chooseValue('org'),
    stage: chooseValue('stage'),
    ownerId: chooseValue('ownerId'),
    isBlocked: chooseValue('isBlocked'),
    phones: joinAddresses('phones'),
    emails: joinAddresses('emails'),
    customFields: { ...source.customFields, ...target.customFields, ...Object.fromEntries(chosenEntries) },
  };
}

/** Returns the target's values without the merge. A field that was edited since the merge keeps its value. */
export function revertValues(current: MergeValues, { source, targetBefore, targetAfter }: MergeSnapshot): MergeValues {
  function revertValue<TKey extends keyof MergeValues>(key: TKey): MergeValues[TKey] {
    return isDeepStrictEqual(current[key], targetAfter[key]) ? targetBefore[key] : current[key];
  }

  function revertAddresses(key: 'phones' | 'emails'): ContactAddress[] {
    return revertValue(key).filter((address) => !source[key].some(({ value }) => value === address.value));
  }

  const customFields: MergeValues['customFields'] = {};
  for (const [fieldId, value] of Object.entries(current.customFields)) {
    const revertedValue = value === targetAfter.customFields[fieldId] ? targetBefore.customFields[fieldId] : value;
    if (revertedValue !== undefined) customFields[fieldId] = revertedValue;
  }
  return {
    name: revertValue('name'),
    org: revertValue('org'),
    stage: revertValue('stage'),
    ownerId: revertValue('ownerId'),
    isBlocked: revertValue('isBlocked'),
    phones: revertAddresses('phones'),
    emails: revertAddresses('emails'),
    customFields,
  };
}
