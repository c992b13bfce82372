import { sql } from 'kysely';
import { AGGREGATES, type MetricSource } from '../metric-source.repository.ts';
import { buildEventTable, conversationDetails } from './conversation-events.repository.ts';

export const customerRatingSource: MetricSource = {
  buildSamples: (context, { start, end }) => sql`
    select id, entity_id as target_id, (data ->> 'assigneeId')::uuid as member_id, occurred_at,
      (data -> 'score')::integer as value
    from ${buildEventTable(context, 'conversation.rated')}
    where occurred_at >= ${start} and occurred_at < ${end}`,
  aggregate: AGGREGATES.mean,
  dimensions: ['member', 'team'],
  recordDetails: conversationDetails,
};
