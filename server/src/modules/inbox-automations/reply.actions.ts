import { subHours } from 'date-fns';
import type { Context } from '../../infrastructure/context.ts';
import { createTimeOrderedId } from '../../infrastructure/database/time-ordered-id.ts';
import type { NewAutomation } from '../automations/automations.schemas.ts';
import { type ActionOutcome, defineAction, DONE, skipAction } from '../automations/definitions/action.ts';
import { createMessageField, type Field } from '../automations/definitions/field.ts';
import type { NewReply } from '../messages/messages.schemas.ts';
import { sendReply } from '../messages/replies.service.ts';
import { type TemplateSelection, templateSelectionSchema } from '../whatsapp/whatsapp.schemas.ts';
import { hasAutomaticReplySince } from './conversation-state.repository.ts';
import type { ConversationRecord } from './conversation.subject.ts';

const REPLY_INTERVAL_HOURS = 24;

const CONTACT_BLOCKED = skipAction({ en: 'The contact is blocked', es: 'El contacto está bloqueado' });
const AUTOMATIC_MAIL = skipAction({ en: 'The message was sent by a machine', es: 'El mensaje lo envió una máquina' });
const RECENTLY_REPLIED = skipAction({
  en: 'The contact already got this reply in the last 24 hours',
  es: 'El contacto ya recibió esta respuesta en las últimas 24 horas',
});
const WINDOW_CLOSED = skipAction({
  en: 'WhatsApp allows only a template after 24 hours',
  es: 'WhatsApp solo permite una plantilla pasadas 24 horas',
});
const NOT_WHATSAPP = skipAction({ en: 'The conversation isn’t on WhatsApp', es: 'La conversación no es de WhatsApp' });

const templateField: Field<TemplateSelection> = {
  descriptor: { kind: 'whatsapp_template', label: { en: 'Template', es: 'Plantilla' }, hasVariables: true },
  schema: templateSelectionSchema,
};

async function sendAutomaticReply(
  context: Context,
  { id, name }: NewAutomation,
  conversation: ConversationRecord,
  content: Pick<NewReply, 'body' | 'template'>,
): Promise<ActionOutcome> {
  if (conversation.contact.blockedAt !== null) return CONTACT_BLOCKED;
  if (conversation.isMessageAutomatic) return AUTOMATIC_MAIL;
  // The subject's lock covers the contact, so two of its conversations cannot both pass this check.
  const intervalStart = subHours(context.clock.now(), REPLY_INTERVAL_HOURS);
  if (await hasAutomaticReplySince(context, id, conversation.contactId, intervalStart)) return RECENTLY_REPLIED;

  await sendReply(context, conversation.id, {
    ...content,
    id: createTimeOrderedId(),
    details: { automation: { id, name } },
  });
  return DONE;
}

export const replyActions = [
  defineAction({
    type: 'conversation.send_reply',
    recordType: 'conversation',
    icon: 'send',
    label: { en: 'Send a reply', es: 'Enviar una respuesta' },
    summary: { en: 'send a reply', es: 'envía una respuesta' },
    fields: { body: createMessageField({ en: 'Reply', es: 'Respuesta' }) },
    execute: async (context, { record: conversation, automation, params: { body } }) => {
      const { channel, replyWindowEndsAt } = conversation;
      const isWindowOpen = replyWindowEndsAt !== null && replyWindowEndsAt > context.clock.now();
      if (channel === 'whatsapp' && !isWindowOpen) return WINDOW_CLOSED;
      return sendAutomaticReply(context, automation, conversation, { body });
    },
  }),
  defineAction({
    type: 'conversation.send_whatsapp_template',
    recordType: 'conversation',
    icon: 'logo-whatsapp',
    label: { en: 'Send a WhatsApp template', es: 'Enviar una plantilla de WhatsApp' },
    summary: { en: 'send a WhatsApp template', es: 'envía una plantilla de WhatsApp' },
    fields: { template: templateField },
    execute: async (context, { record: conversation, automation, params: { template } }) => {
      if (conversation.channel !== 'whatsapp') return NOT_WHATSAPP;
      return sendAutomaticReply(context, automation, conversation, { body: '', template });
    },
  }),
];
