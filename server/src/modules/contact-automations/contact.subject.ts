import type { Context } from '../../infrastructure/context.ts';
import type { SubjectDefinition } from '../automations/definitions/subject.ts';
import { defineVariable, getFirstName } from '../automations/definitions/variable.ts';
import { selectMatchingContacts } from '../contacts/contact-list.repository.ts';
import { findContactDetail, lockContactForEdit } from '../contacts/contacts.repository.ts';
import type { ContactDetail } from '../contacts/contacts.schemas.ts';
import { selectContactNames } from './contact-names.repository.ts';

declare module '../automations/definitions/subject.ts' {
  interface AutomationRecords {
    contact: ContactDetail;
  }
}

export const STAGE_LABELS = {
  lead: { en: 'Lead', es: 'Prospecto' },
  customer: { en: 'Customer', es: 'Cliente' },
};

export async function findVisibleContact(context: Context, contactId: string): Promise<ContactDetail | undefined> {
  const contact = await findContactDetail(context, contactId);
  return contact?.deletedAt ? undefined : contact;
}

export async function searchContactIds(context: Context, search: string, limit: number): Promise<string[]> {
  const items = await selectMatchingContacts(context, search, limit);
  return items.map(({ id }) => id);
}

export const contactSubject: SubjectDefinition = {
  type: 'contact',
  icon: 'person',
  tone: 'teal',
  label: { en: 'Contact', es: 'Contacto' },
  singularName: { en: 'contact', es: 'contacto' },
  pluralName: { en: 'contacts', es: 'contactos' },
  searchPrompt: { en: 'Check a contact by name', es: 'Comprobar por nombre' },
  relatedRecordTypes: [],
  lockRecords: lockContactForEdit,
  findState: async (context, { id }) => {
    const contact = await findVisibleContact(context, id);
    return contact && { records: { contact }, contactId: id };
  },
  listSummaries: async (context, ids) => {
    const contacts = await selectContactNames(context, ids);
    return contacts.map(({ id, name }) => ({ id, title: name, subtitle: { en: 'Contact', es: 'Contacto' } }));
  },
  searchIds: searchContactIds,
};

/** A contact who gave no name is named after their email address or phone number. */
function getPersonalName({ name }: ContactDetail): string | null {
  return /@|^\+?[\d\s]+$/.test(name) ? null : name;
}

export const contactVariables = [
  defineVariable({
    name: 'contact.firstName',
    recordType: 'contact',
    label: { en: 'Customer’s first name', es: 'Nombre del cliente' },
    getValue: (contact) => getFirstName(getPersonalName(contact)),
  }),
  defineVariable({
    name: 'contact.name',
    recordType: 'contact',
    label: { en: 'Customer’s full name', es: 'Nombre completo del cliente' },
    getValue: getPersonalName,
  }),
  defineVariable({
    name: 'contact.company',
    recordType: 'contact',
    label: { en: 'Customer’s company', es: 'Empresa del cliente' },
    getValue: ({ org }) => org,
  }),
  defineVariable({
    name: 'contact.email',
    recordType: 'contact',
    label: { en: 'Customer’s email', es: 'Correo del cliente' },
    getValue: ({ email }) => email,
  }),
];
