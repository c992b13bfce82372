import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import type { Params } from '../automations/automations.schemas.ts';
import { defineAction, DONE } from '../automations/definitions/action.ts';
import { createChoiceField, createMessageField } from '../automations/definitions/field.ts';
import type { OptionSource, SourceOption } from '../automations/definitions/registry.ts';
import { updateChatMessageRow } from '../chat/chat-messages.repository.ts';
import { postChatMessage } from '../chat/chat-messages.service.ts';
import { findChatThreadRow } from '../chat/chat-threads.repository.ts';
import { canAccessThread } from '../chat/chat.policy.ts';
import { selectRuleGroups } from './chat-groups.repository.ts';

const PRIVATE_GROUP_LABEL = { en: 'a private group', es: 'un grupo privado' };

async function listGroupOptions(context: Context): Promise<SourceOption[]> {
  return (await selectRuleGroups(context)).map(({ id, name, isAccessible }) => ({
    value: id,
    label: isAccessible ? name : PRIVATE_GROUP_LABEL,
    isRestricted: !isAccessible,
  }));
}

/** A deleted group passes, since the rule reports it as a problem. */
async function assertGroupMembership(context: Context, params: Params): Promise<void> {
  const thread = await findChatThreadRow(context, z.uuid().parse(params.threadId));
  if (thread && !canAccessThread(context, thread)) {
    throw new ApiError('chat_membership_required', 'threadId: expected a group that the member is in.');
  }
}

export const groupSource: OptionSource = {
  name: 'chat_groups',
  deletionText: { en: 'Its chat group was deleted', es: 'Su grupo de chat se eliminó' },
  listOptions: listGroupOptions,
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
  assertCanConfigure: assertGroupMembership,
  execute: async (context, { subject: { id: subjectId, contactId = null }, params }) => {
    const message = await postChatMessage(context, params.threadId, { id: randomUUID(), body: params.body });
    await updateChatMessageRow(context, message.id, { subjectId, contactId });
    return DONE;
  },
});
