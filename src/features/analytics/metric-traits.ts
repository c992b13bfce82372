import type { MetricKey } from '@/infrastructure/api/generated';

/** The values of `duration` and `hours` are both minutes. */
export type MetricUnit = 'count' | 'duration' | 'hours' | 'percent' | 'rating';
export type RecordType = 'reply' | 'conversation' | 'rating' | 'ticket' | 'session' | 'enrollment';

interface MetricTraits {
  unit: MetricUnit;
  /** The direction in which a change is an improvement, if there is one. */
  betterDirection: 'up' | 'down' | null;
  recordType: RecordType;
}

export const METRIC_TRAITS: Record<MetricKey, MetricTraits> = {
  first_reply_time: { unit: 'duration', betterDirection: 'down', recordType: 'reply' },
  open_conversations: { unit: 'count', betterDirection: 'down', recordType: 'conversation' },
  tickets_resolved: { unit: 'count', betterDirection: 'up', recordType: 'ticket' },
  hours_worked: { unit: 'hours', betterDirection: null, recordType: 'session' },
  course_completion: { unit: 'percent', betterDirection: 'up', recordType: 'enrollment' },
  customer_rating: { unit: 'rating', betterDirection: 'up', recordType: 'rating' },
  deadlines_met: { unit: 'percent', betterDirection: 'up', recordType: 'ticket' },
};
