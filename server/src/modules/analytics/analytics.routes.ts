import { z } from 'zod';
import { createPageSchema } from '../../infrastructure/http/pagination.ts';
import { defineRoute } from '../auth/define-route.ts';
import {
  analyticsQuerySchema,
  analyticsSchema,
  groupQuerySchema,
  metricGroupSchema,
  metricKeySchema,
  metricRecordSchema,
  recordQuerySchema,
} from './analytics.schemas.ts';
import { getAnalytics, listMetricGroups, listMetricRecords } from './analytics.service.ts';

const metricParamsSchema = z.object({ metricKey: metricKeySchema });

export const getAnalyticsRoute = defineRoute({
  operationId: 'getAnalytics',
  method: 'get',
  path: '/analytics',
  minimumRole: 'manager',
  query: analyticsQuerySchema,
  response: analyticsSchema,
  handler: (context, { query }) => getAnalytics(context, query.range),
});

export const listMetricGroupsRoute = defineRoute({
  operationId: 'listMetricGroups',
  method: 'get',
  path: '/analytics/:metricKey/groups',
  minimumRole: 'manager',
  params: metricParamsSchema,
  query: groupQuerySchema,
  response: createPageSchema(metricGroupSchema),
  handler: (context, { params, query }) => listMetricGroups(context, params.metricKey, query),
});

export const listMetricRecordsRoute = defineRoute({
  operationId: 'listMetricRecords',
  method: 'get',
  path: '/analytics/:metricKey/records',
  minimumRole: 'manager',
  params: metricParamsSchema,
  query: recordQuerySchema,
  response: createPageSchema(metricRecordSchema),
  handler: (context, { params, query }) => listMetricRecords(context, params.metricKey, query),
});
