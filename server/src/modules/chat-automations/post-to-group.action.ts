import { randomUUID } from 'node:crypto';
import { defineAction, DONE, skipAction } from '../automations/definitions/action.ts';
import { createChoiceField, createMessageField } from '../automations/definitions/field.ts';
import type { OptionSource } from '../automations/definitions/registry.ts';
import { updateChatMessageRow } from '../chat/chat-messages.repository.ts';
import { postChatMessage } from '../chat/chat-messages.service.ts';
import { selectGroupOptions } from './chat-groups.repository.ts';

export const groupSource: OptionSource = {
  name: 'chat_groups',
  deletionText: { en: 'Its chat group was deleted', es: 'Su grupo de chat se eliminó' },
  listOptions: selectGroupOptions,
};

export const postToGroupAction = defineAction({
  type: 'chat.post',
  recordType: 'company',
  icon: 'chatbubbles',
  label: { en: 'Post to a group', es: 'Publicar en un grupo' },
  summary: { en: 'post to {{threadId}}', es: 'publica en {{threadId}}' },
  fields: {
    threadId: createChoiceField({ en: 'Group', es: 'Grupo' }, { source: groupSource.name }),
    body: createMessageField({ en: 'Message', es: 'Mensaje' }),
  },
  execute: async (context, { subject: { id: subjectId, contactId = null }, params }) => {
    const body = params.body.trim();
    if (body === '') return skipAction({ en: 'The message was empty', es: 'El mensaje estaba vacío' });

    const message = await postChatMessage(context, params.threadId, { id: randomUUID(), body });
    await updateChatMessageRow(context, message.id, { subjectId, contactId });
    return DONE;
  },
});
