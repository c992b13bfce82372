import { defineSubscriber } from '../../infrastructure/events/subscriber.ts';
import { recordDecision } from './proposals.service.ts';

/** The calendar's form saves an edited proposal under the proposal's id, which confirms it. */
export const editedProposalSubscriber = defineSubscriber({
  name: 'assistant.confirm_edited_proposal',
  eventTypes: ['calendar_event.created'],
  isBatchable: true,
  handler: (context, { entityId }) => recordDecision(context, entityId, 'confirmed'),
});
