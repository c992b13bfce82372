import type { Context, RequestContext } from '../../infrastructure/context.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import { createEvent } from '../calendar/calendar-events.service.ts';
import { postChatMessage } from '../chat/chat-messages.service.ts';
import { openDirectThread } from '../chat/chat-threads.service.ts';
import { updateConversation } from '../conversations/conversation-update.service.ts';
import { assertHasRole } from '../members/members.policy.ts';
import { createNote } from '../notes/notes.service.ts';
import { createTicket } from '../tickets/ticket-creation.service.ts';
import { emitHistoryChanged } from './assistant.events.ts';
import { findOwnProposalForUpdate, updateProposalStatus } from './proposals.repository.ts';
import type { Proposal } from './proposals.schemas.ts';

const EVENT_REMINDER_MINUTES = 10;

function requireFutureTime(context: Context, isoTime: string): Date {
  const time = new Date(isoTime);
  if (time <= context.clock.now()) throw new ApiError('proposal_expired', `The proposed time ${isoTime} has passed.`);
  return time;
}

/** Checks the role again, because it can have changed since the proposal. */
async function executeAction(context: RequestContext, { id, action }: Proposal): Promise<unknown> {
  switch (action.type) {
    case 'event':
      return createEvent(context, {
        id,
        title: action.title,
        start: requireFutureTime(context, action.start),
        end: new Date(action.end),
        isAllDay: false,
        location: action.location,
        attendeeIds: action.attendees.map((attendee) => attendee.id),
        reminderMinutes: EVENT_REMINDER_MINUTES,
      });
    case 'ticket': {
      const { title, description, priority, category } = action;
      return createTicket(context, { id, title, description, priority, categoryId: category.id });
    }
    case 'follow_up': {
      assertHasRole(context.actor, 'agent');
      const followUp = { dueAt: requireFutureTime(context, action.dueAt), isConditional: false };
      return updateConversation(context, action.conversationId, { followUp });
    }
    case 'note':
      assertHasRole(context.actor, 'agent');
      return createNote(context, { id, contactId: action.contact.id, body: action.text });
    case 'chat_message': {
      const thread = await openDirectThread(context, action.colleague.id);
      return postChatMessage(context, thread.id, { id, body: action.text });
    }
  }
}

export async function recordDecision(context: Context, proposalId: string, status: Proposal['status']): Promise<void> {
  const proposal = await updateProposalStatus(context, proposalId, status);
  if (proposal) emitHistoryChanged(context, proposal.memberId);
}

/** Repeating a decision changes nothing. */
export async function decideProposal(
  context: RequestContext,
  proposalId: string,
  status: 'confirmed' | 'dismissed',
): Promise<Proposal> {
  const proposal = requireRecord(await findOwnProposalForUpdate(context, proposalId), 'Proposal');
  if (proposal.status === status) return proposal;
  if (proposal.status !== 'pending') throw new ApiError('proposal_decided', `The proposal is ${proposal.status}.`);

  if (status === 'confirmed') await executeAction(context, proposal);
  await recordDecision(context, proposal.id, status);
  return { ...proposal, status };
}
