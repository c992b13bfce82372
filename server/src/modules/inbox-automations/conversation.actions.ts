import { randomUUID } from 'node:crypto';
import { defineAction, DONE, skipAction, UNCHANGED } from '../automations/definitions/action.ts';
import { defineAssignmentActions, reportAssignee } from '../company-automations/assignment.actions.ts';
import { defineNotifyAction } from '../company-automations/notify.action.ts';
import { noteActionEntry, OWNER_LABEL, tagField } from '../contact-automations/contact.actions.ts';
import { assignConversation } from '../conversations/conversation-assignment.service.ts';
import { addConversationTags, removeConversationTags } from '../conversations/conversation-tags.service.ts';
import { hasInboxAccess } from '../members/members.policy.ts';
import { getMember } from '../members/members.service.ts';
import { createNote } from '../notes/notes.service.ts';
import { openConversationCount } from './conversation-state.repository.ts';

const NO_OWNER = skipAction({
  en: 'The contact has no active owner',
  es: 'El contacto no tiene un responsable activo',
});

export const conversationActions = [
  ...defineAssignmentActions({
    recordType: 'conversation',
    minimumRole: 'agent',
    workload: openConversationCount,
    getAssigneeId: ({ assigneeId }) => assigneeId,
    assignRecord: assignConversation,
  }),
  defineAction({
    type: 'conversation.assign_to_owner',
    recordType: 'conversation',
    icon: 'person-circle',
    label: { en: 'Assign to the contact’s owner', es: 'Asignar al responsable del contacto' },
    summary: { en: 'assign it to the contact’s owner', es: 'asígnala al responsable del contacto' },
    fields: {},
    execute: async (context, { record: conversation }) => {
      const { ownerId } = conversation.contact;
      if (ownerId === null || !hasInboxAccess(await getMember(context, ownerId))) return NO_OWNER;
      if (ownerId === conversation.assigneeId) return UNCHANGED;
      await assignConversation(context, conversation, ownerId);
      return reportAssignee(ownerId);
    },
  }),
  defineAction({
    type: 'conversation.add_tag',
    recordType: 'conversation',
    icon: 'pricetag',
    label: { en: 'Add a tag', es: 'Añadir una etiqueta' },
    summary: { en: 'add the tag {{tagId}}', es: 'añade la etiqueta {{tagId}}' },
    fields: { tagId: tagField },
    execute: async (context, { record: conversation, params: { tagId } }) => {
      if (conversation.tagIds.includes(tagId)) return UNCHANGED;
      await addConversationTags(context, conversation, [tagId]);
      return DONE;
    },
  }),
  defineAction({
    type: 'conversation.remove_tag',
    recordType: 'conversation',
    icon: 'pricetag-outline',
    label: { en: 'Remove a tag', es: 'Quitar una etiqueta' },
    summary: { en: 'remove the tag {{tagId}}', es: 'quita la etiqueta {{tagId}}' },
    fields: { tagId: tagField },
    execute: async (context, { record: conversation, params: { tagId } }) => {
      if (!conversation.tagIds.includes(tagId)) return UNCHANGED;
      await removeConversationTags(context, conversation, [tagId]);
      return DONE;
    },
  }),
  defineAction({
    ...noteActionEntry,
    type: 'conversation.add_note',
    recordType: 'conversation',
    execute: async (context, { record: conversation, params: { body } }) => {
      await createNote(context, { id: randomUUID(), conversationId: conversation.id, body });
      return DONE;
    },
  }),
  defineNotifyAction({
    recordType: 'conversation',
    notificationType: 'automation_conversation',
    roles: {
      assignee: {
        label: { en: 'the assignee', es: 'la persona asignada' },
        getMemberId: ({ assigneeId }) => assigneeId,
      },
      owner: { label: OWNER_LABEL, getMemberId: ({ contact }) => contact.ownerId },
    },
  }),
];
