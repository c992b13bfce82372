import { defineSubscriber } from '../../infrastructure/events/subscriber.ts';
import { handleJob } from '../../infrastructure/jobs/job.ts';
import { unassignFormerAgent } from './conversation-assignment.service.ts';
import { runFollowUpTimer } from './follow-up-timer.service.ts';
import { followUpTimerJob } from './follow-up.service.ts';

export const followUpTimerHandler = handleJob(followUpTimerJob, (context, { conversationId }) =>
  runFollowUpTimer(context, conversationId),
);

export const unassignFormerAgentSubscriber = defineSubscriber({
  name: 'conversations.unassign_former_agent',
  eventTypes: ['member.updated'],
  handler: (context, event) => unassignFormerAgent(context, event.entityId),
});
