import { randomUUID } from 'node:crypto';
import { defineAction, DONE, UNCHANGED } from '../automations/definitions/action.ts';
import { createChoiceField, createMessageField } from '../automations/definitions/field.ts';
import { defineNotifyAction } from '../company-automations/notify.action.ts';
import { updateContactTags } from '../contacts/contact-tags.service.ts';
import { updateContact } from '../contacts/contacts.service.ts';
import { createNote } from '../notes/notes.service.ts';
import { STAGE_LABELS } from './contact.subject.ts';

export const tagField = createChoiceField({ en: 'Tag', es: 'Etiqueta' }, { source: 'tags' });
export const OWNER_LABEL = { en: 'the contact’s owner', es: 'quien lleva el contacto' };

/** What the note actions of contacts and conversations have in common. */
export const noteActionEntry = {
  isSubjectOnly: true,
  icon: 'document-text',
  label: { en: 'Add a note', es: 'Añadir una nota' },
  summary: { en: 'add a note', es: 'añade una nota' },
  fields: { body: createMessageField({ en: 'Note', es: 'Nota' }) },
};

export const contactActions = [
  defineAction({
    type: 'contact.set_stage',
    recordType: 'contact',
    icon: 'trending-up',
    label: { en: 'Set the contact’s stage', es: 'Cambiar la etapa del contacto' },
    summary: { en: 'set the contact’s stage to {{stage}}', es: 'cambia la etapa del contacto a {{stage}}' },
    fields: { stage: createChoiceField({ en: 'Stage', es: 'Etapa' }, { labels: STAGE_LABELS }) },
    execute: async (context, { record: contact, params: { stage } }) => {
      if (contact.stage === stage) return UNCHANGED;
      await updateContact(context, contact.id, { stage });
      return DONE;
    },
  }),
  defineAction({
    type: 'contact.set_owner',
    recordType: 'contact',
    icon: 'person-circle',
    label: { en: 'Set the contact’s owner', es: 'Cambiar el responsable del contacto' },
    summary: { en: 'make {{ownerId}} the contact’s owner', es: 'haz a {{ownerId}} responsable del contacto' },
    fields: { ownerId: createChoiceField({ en: 'Owner', es: 'Responsable' }, { source: 'agents' }) },
    execute: async (context, { record: contact, params: { ownerId } }) => {
      if (contact.ownerId === ownerId) return UNCHANGED;
      await updateContact(context, contact.id, { ownerId });
      return DONE;
    },
  }),
  defineAction({
    type: 'contact.add_tag',
    recordType: 'contact',
    icon: 'pricetags',
    label: { en: 'Tag the contact', es: 'Etiquetar el contacto' },
    summary: { en: 'tag the contact {{tagId}}', es: 'etiqueta el contacto como {{tagId}}' },
    fields: { tagId: tagField },
    execute: async (context, { record: contact, params: { tagId } }) => {
      if (contact.tagIds.includes(tagId)) return UNCHANGED;
      await updateContactTags(context, contact.id, { addTagIds: [tagId] });
      return DONE;
    },
  }),
  defineAction({
    type: 'contact.remove_tag',
    recordType: 'contact',
    icon: 'pricetags-outline',
    label: { en: 'Remove a tag from the contact', es: 'Quitar una etiqueta del contacto' },
    summary: { en: 'remove the contact’s tag {{tagId}}', es: 'quita la etiqueta {{tagId}} del contacto' },
    fields: { tagId: tagField },
    execute: async (context, { record: contact, params: { tagId } }) => {
      if (!contact.tagIds.includes(tagId)) return UNCHANGED;
      await updateContactTags(context, contact.id, { removeTagIds: [tagId] });
      return DONE;
    },
  }),
  defineAction({
    ...noteActionEntry,
    type: 'contact.add_note',
    recordType: 'contact',
    execute: async (context, { record: contact, params: { body } }) => {
      await createNote(context, { id: randomUUID(), contactId: contact.id, body });
      return DONE;
    },
  }),
  defineNotifyAction({
    recordType: 'contact',
    notificationType: 'automation_contact',
    roles: { owner: { label: OWNER_LABEL, getMemberId: ({ ownerId }) => ownerId } },
  }),
];
