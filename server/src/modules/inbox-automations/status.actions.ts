import { addMinutes } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';
import type { Context } from '../../infrastructure/context.ts';
import { defineAction, DONE, skipAction, UNCHANGED } from '../automations/definitions/action.ts';
import { createChoiceField, createMinutesField } from '../automations/definitions/field.ts';
import { setConversationStatus } from '../conversations/conversation-status.service.ts';
import type { ConversationRow } from '../conversations/conversations.repository.ts';
import { hasPendingFollowUp, setFollowUp } from '../conversations/follow-up.service.ts';
import { STATUS_LABELS } from './conversation.subject.ts';

const HAS_FOLLOW_UP = skipAction({ en: 'It already has a follow-up', es: 'Ya tiene un seguimiento' });
const IS_CLOSED = skipAction({ en: 'The conversation is closed', es: 'La conversación está cerrada' });

function setFollowUpIn(context: Context, conversation: ConversationRow, minutes: number): Promise<ConversationRow> {
  return setFollowUp(context, conversation, { dueAt: addMinutes(context.clock.now(), minutes), isConditional: false });
}

export const statusActions = [
  defineAction({
    type: 'conversation.set_status',
    recordType: 'conversation',
    icon: 'checkmark-done',
    label: { en: 'Close or reopen', es: 'Cerrar o reabrir' },
    summary: { en: 'mark it {{status}}', es: 'márcala como {{status}}' },
    fields: {
      status: createChoiceField(
        { en: 'Status', es: 'Estado' },
        { labels: { closed: STATUS_LABELS.closed, open: STATUS_LABELS.open } },
      ),
    },
    execute: async (context, { record: conversation, automation, params: { status } }) => {
      if (conversation.status === status) return UNCHANGED;
      // Closing clears a due follow-up too, which only a rule about overdue follow-ups can intend.
      const canClearFollowUp =
        automation.trigger.type === 'conversation.follow_up_overdue' && !hasPendingFollowUp(context, conversation);
      if (status === 'closed' && conversation.followUpAt !== null && !canClearFollowUp) return HAS_FOLLOW_UP;
      await setConversationStatus(context, conversation, status);
      return DONE;
    },
  }),
  defineAction({
    type: 'conversation.snooze',
    recordType: 'conversation',
    icon: 'moon',
    label: { en: 'Snooze', es: 'Posponer' },
    summary: { en: 'snooze it {{minutes}}', es: 'posponla {{minutes}}' },
    fields: { minutes: createMinutesField('duration', minutesInDay) },
    execute: async (context, { record, params: { minutes } }) => {
      if (record.status !== 'open') return record.status === 'closed' ? IS_CLOSED : UNCHANGED;
      // A pending follow-up keeps its time, and the conversation is snoozed until then.
      const conversation = hasPendingFollowUp(context, record) ? record : await setFollowUpIn(context, record, minutes);
      await setConversationStatus(context, conversation, 'snoozed');
      return DONE;
    },
  }),
  defineAction({
    type: 'conversation.set_follow_up',
    recordType: 'conversation',
    icon: 'alarm',
    label: { en: 'Set a follow-up', es: 'Programar un seguimiento' },
    summary: { en: 'set a follow-up', es: 'programa un seguimiento' },
    fields: { minutes: createMinutesField('delay', minutesInDay) },
    execute: async (context, { record: conversation, params: { minutes } }) => {
      if (conversation.status === 'closed') return IS_CLOSED;
      if (hasPendingFollowUp(context, conversation)) return HAS_FOLLOW_UP;
      await setFollowUpIn(context, conversation, minutes);
      return DONE;
    },
  }),
];
