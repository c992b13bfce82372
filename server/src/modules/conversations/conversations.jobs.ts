import { defineSubscriber } from '../../infrastructure/events/subscriber.ts';
import { unassignFormerAgent } from './conversation-assignment.service.ts';

export const unassignFormerAgentSubscriber = defineSubscriber({
  name: 'conversations.unassign_former_agent',
  eventTypes: ['member.updated'],
  handler: (context, event) => unassignFormerAgent(context, event.entityId),
});
