import type { SubjectDefinition } from '../automations/definitions/subject.ts';
import { defineVariable, getFirstName } from '../automations/definitions/variable.ts';
import { findVisibleContact, searchContactIds } from '../contact-automations/contact.subject.ts';
import { lockContactForEdit } from '../contacts/contacts.repository.ts';
import type { ContactDetail } from '../contacts/contacts.schemas.ts';
import {
  type ConversationRow,
  findConversationForUpdate,
  findConversationRow,
} from '../conversations/conversations.repository.ts';
import {
  type ConversationDetails,
  findConversationDetails,
  selectConversationNames,
} from './conversation-state.repository.ts';

export type ConversationRecord = ConversationRow & ConversationDetails & { contact: ContactDetail };

declare module '../automations/definitions/subject.ts' {
  interface AutomationRecords {
    conversation: ConversationRecord;
  }
}

const SUBTITLES_BY_CHANNEL = {
  webchat: { en: 'Web chat conversation', es: 'Conversación por chat web' },
  email: { en: 'Email conversation', es: 'Conversación por correo' },
  whatsapp: { en: 'WhatsApp conversation', es: 'Conversación por WhatsApp' },
};

export const STATUS_LABELS = {
  open: { en: 'Open', es: 'Abierta' },
  snoozed: { en: 'Snoozed', es: 'Pospuesta' },
  closed: { en: 'Closed', es: 'Cerrada' },
};

export const conversationSubject: SubjectDefinition = {
  type: 'conversation',
  icon: 'chatbubble',
  tone: 'primary',
  label: { en: 'Conversation', es: 'Conversación' },
  singularName: { en: 'conversation', es: 'conversación' },
  pluralName: { en: 'conversations', es: 'conversaciones' },
  searchPrompt: { en: 'Check by customer', es: 'Comprobar por cliente' },
  relatedRecordTypes: ['contact'],
  lockRecords: async (context, id) => {
    // The contact comes first, as in a merge, a block and an erasure.
    const conversation = await findConversationRow(context, id);
    if (conversation) await lockContactForEdit(context, conversation.contactId);
    await findConversationForUpdate(context, id);
  },
  findState: async (context, { id, event }) => {
    const row = await findConversationRow(context, id);
    const details = await findConversationDetails(context, id, event);
    const contact = row && (await findVisibleContact(context, row.contactId));
    if (!row || !details || !contact) return undefined;
    const conversation = { ...row, ...details, contact };
    return { records: { conversation, contact }, contactId: contact.id, conversationId: id };
  },
  listSummaries: async (context, ids) => {
    const conversations = await selectConversationNames(context, 'id', ids);
    return conversations.map(({ id, name, channel }) => ({ id, title: name, subtitle: SUBTITLES_BY_CHANNEL[channel] }));
  },
  searchIds: async (context, term, limit) => {
    const contactIds = await searchContactIds(context, term, limit);
    const conversations = await selectConversationNames(context, 'contactId', contactIds);
    return conversations.slice(0, limit).map(({ id }) => id);
  },
};

export const conversationVariables = [
  defineVariable({
    name: 'agent.firstName',
    recordType: 'conversation',
    label: { en: 'Assignee’s first name', es: 'Nombre del agente' },
    getValue: ({ assigneeName }) => getFirstName(assigneeName),
  }),
  defineVariable({
    name: 'agent.name',
    recordType: 'conversation',
    label: { en: 'Assignee’s full name', es: 'Nombre completo del agente' },
    getValue: ({ assigneeName }) => assigneeName,
  }),
];
