import { createPageSchema } from '../../infrastructure/http/pagination.ts';
import { defineRoute } from '../auth/define-route.ts';
import {
  automationChangesSchema,
  automationParamsSchema,
  automationSchema,
  newAutomationSchema,
  ruleSchema,
} from './automations.schemas.ts';
import {
  createAutomation,
  deleteAutomation,
  listAutomations,
  replaceRule,
  updateAutomation,
} from './automations.service.ts';
import { catalogueSchema } from './catalogue.schemas.ts';
import { getCatalogue } from './catalogue.service.ts';
import { performDryRun } from './engine/dry-run.service.ts';
import { dryRunInputSchema, dryRunSchema, runParamsSchema, runQuerySchema, runSchema } from './runs.schemas.ts';
import { getRun, listRuns, retryRun } from './runs.service.ts';

export const getAutomationCatalogueRoute = defineRoute({
  operationId: 'getAutomationCatalogue',
  method: 'get',
  path: '/automations/catalogue',
  minimumRole: 'manager',
  response: catalogueSchema,
  handler: getCatalogue,
});

export const listAutomationsRoute = defineRoute({
  operationId: 'listAutomations',
  method: 'get',
  path: '/automations',
  minimumRole: 'manager',
  response: createPageSchema(automationSchema),
  handler: async (context) => ({ items: await listAutomations(context), nextCursor: null }),
});

export const createAutomationRoute = defineRoute({
  operationId: 'createAutomation',
  method: 'post',
  path: '/automations',
  minimumRole: 'manager',
  body: newAutomationSchema,
  response: automationSchema,
  handler: (context, { body }) => createAutomation(context, body),
});

export const replaceAutomationRuleRoute = defineRoute({
  operationId: 'replaceAutomationRule',
  method: 'put',
  path: '/automations/:automationId',
  minimumRole: 'manager',
  params: automationParamsSchema,
  body: ruleSchema,
  response: automationSchema,
  handler: (context, { params, body }) => replaceRule(context, params.automationId, body),
});

export const updateAutomationRoute = defineRoute({
  operationId: 'updateAutomation',
  method: 'patch',
  path: '/automations/:automationId',
  minimumRole: 'manager',
  params: automationParamsSchema,
  body: automationChangesSchema,
  response: automationSchema,
  handler: (context, { params, body }) => updateAutomation(context, params.automationId, body),
});

export const deleteAutomationRoute = defineRoute({
  operationId: 'deleteAutomation',
  method: 'delete',
  path: '/automations/:automationId',
  minimumRole: 'manager',
  params: automationParamsSchema,
  handler: (context, { params }) => deleteAutomation(context, params.automationId),
});

export const dryRunAutomationRoute = defineRoute({
  operationId: 'dryRunAutomation',
  method: 'post',
  path: '/automations/dry-run',
  minimumRole: 'manager',
  // Each matching record gets its own short transaction, so that no lock lasts for the whole request.
  isTransactional: false,
  body: dryRunInputSchema,
  response: dryRunSchema,
  handler: async (context, { body }) => ({ results: await performDryRun(context, body) }),
});

export const listAutomationRunsRoute = defineRoute({
  operationId: 'listAutomationRuns',
  method: 'get',
  path: '/automation-runs',
  minimumRole: 'manager',
  query: runQuerySchema,
  response: createPageSchema(runSchema),
  handler: (context, { query }) => listRuns(context, query),
});

export const getAutomationRunRoute = defineRoute({
  operationId: 'getAutomationRun',
  method: 'get',
  path: '/automation-runs/:runId',
  minimumRole: 'manager',
  params: runParamsSchema,
  response: runSchema,
  handler: (context, { params }) => getRun(context, params.runId),
});

export const retryAutomationRunRoute = defineRoute({
  operationId: 'retryAutomationRun',
  method: 'post',
  path: '/automation-runs/:runId/retry',
  minimumRole: 'manager',
  params: runParamsSchema,
  response: runSchema,
  handler: (context, { params }) => retryRun(context, params.runId),
});
