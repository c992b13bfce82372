import { z } from 'zod';
import { timestampSchema } from '../../infrastructure/http/common.schemas.ts';
import { pageQuerySchema } from '../../infrastructure/http/pagination.ts';
import { channelTypeSchema } from '../channels/channels.schemas.ts';
import { companyDateSchema } from '../shifts/shifts.schemas.ts';

/** The id of the group of records that have no member or team. */
export const UNGROUPED_ID = 'none';

export const metricKeySchema = z
  .enum([
    'first_reply_time',
    'open_conversations',
    'tickets_resolved',
    'hours_worked',
    'course_completion',
    'customer_rating',
    'deadlines_met',
  ])
  .meta({ id: 'MetricKey' });

const rangeSchema = z.enum(['7d', '30d', '90d']).meta({ id: 'AnalyticsRange' });
const dimensionSchema = z.enum(['member', 'team', 'channel', 'category', 'course']).meta({ id: 'MetricDimension' });

const metricSchema = z
  .object({
    key: metricKeySchema,
    value: z.number().nullable().describe('Minutes for a time, 0 to 100 for a share, and null without data.'),
    previousValue: z.number().nullable(),
    points: z.array(z.object({ date: z.iso.date(), value: z.number().nullable() }).meta({ id: 'MetricPoint' })),
    dimensions: z.array(dimensionSchema),
  })
  .meta({ id: 'Metric' });

export const analyticsSchema = z.object({ metrics: z.array(metricSchema) }).meta({ id: 'Analytics' });

export const metricGroupSchema = z
  .object({
    id: z.string(),
    name: z.string().nullable().describe('Null for the records without a member or team.'),
    channel: channelTypeSchema.nullable(),
    value: z.number(),
    recordCount: z.int(),
  })
  .meta({ id: 'MetricGroup' });

export const metricRecordSchema = z
  .object({
    id: z.uuid(),
    targetId: z.uuid().describe('The conversation, ticket, attendance session or course.'),
    title: z.string(),
    contact: z.object({ id: z.uuid(), channel: channelTypeSchema }).nullable(),
    member: z.object({ id: z.uuid(), name: z.string() }).nullable(),
    occurredAt: timestampSchema,
    date: z.iso.date().describe('The company day of occurredAt.'),
    value: z.number(),
  })
  .meta({ id: 'MetricRecord' });

export const analyticsQuerySchema = z.object({ range: rangeSchema });

const drillDownQuerySchema = pageQuerySchema.extend({
  range: rangeSchema,
  date: companyDateSchema.optional().describe('One company day, in place of the range.'),
});

export const groupQuerySchema = drillDownQuerySchema.extend({ dimension: dimensionSchema });

export const recordQuerySchema = drillDownQuerySchema.extend({
  dimension: dimensionSchema.optional(),
  groupId: z.union([z.uuid(), z.literal(UNGROUPED_ID)]).optional(),
});

export type MetricKey = z.infer<typeof metricKeySchema>;
export type AnalyticsRange = z.infer<typeof rangeSchema>;
export type MetricDimension = z.infer<typeof dimensionSchema>;
export type Metric = z.infer<typeof metricSchema>;
export type Analytics = z.infer<typeof analyticsSchema>;
export type MetricGroup = z.infer<typeof metricGroupSchema>;
export type MetricRecord = z.infer<typeof metricRecordSchema>;
export type DrillDownQuery = z.infer<typeof drillDownQuerySchema>;
export type GroupQuery = z.infer<typeof groupQuerySchema>;
export type RecordQuery = z.infer<typeof recordQuerySchema>;
