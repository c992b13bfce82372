import { z } from 'zod';
import { timestampSchema } from '../../infrastructure/http/common.schemas.ts';
import { pageQuerySchema } from '../../infrastructure/http/pagination.ts';
import {
  conditionSchema,
  explanationSchema,
  localizedTextSchema,
  newAutomationSchema,
  ruleSchema,
  runStatusSchema,
  stepSchema,
} from './automations.schemas.ts';

const actualValueSchema = z.union([z.string(), z.number(), z.array(z.string()), z.null()]);

const conditionResultSchema = z
  .object({ ...conditionSchema.shape, actualValue: actualValueSchema, isMatch: z.boolean() })
  .meta({ id: 'AutomationConditionResult' });

const actionResultSchema = z
  .object({
    ...stepSchema.shape,
    status: z.enum(['done', 'skipped', 'pending', 'failed', 'rolled_back']),
    explanation: explanationSchema.optional(),
  })
  .meta({ id: 'AutomationActionResult' });

const reportSchema = z
  .object({
    trigger: stepSchema,
    isTriggered: z.boolean(),
    triggerDetail: explanationSchema.optional(),
    matchMode: ruleSchema.shape.matchMode,
    conditions: z.array(conditionResultSchema),
    actions: z.array(actionResultSchema).meta({ description: 'Empty when the rule does not match.' }),
  })
  .meta({ id: 'AutomationReport' });

const subjectSummarySchema = z
  .object({ type: z.string(), id: z.uuid(), title: z.string(), subtitle: localizedTextSchema })
  .meta({ id: 'AutomationSubject' });

export const runSchema = z
  .object({
    id: z.uuid(),
    automationId: z.uuid(),
    automationName: z.string(),
    subject: subjectSummarySchema.nullable(),
    status: runStatusSchema,
    report: reportSchema,
    ranAt: timestampSchema,
    retriedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'AutomationRun' });

export const runParamsSchema = z.object({ runId: z.uuid() });

export const runQuerySchema = pageQuerySchema.extend({
  automationId: z.uuid().optional(),
  status: runStatusSchema.optional(),
});

export const dryRunInputSchema = z.object({
  automation: newAutomationSchema,
  search: z.string().trim().max(100).optional().meta({ description: 'Tests the records with this name instead.' }),
});

const dryRunResultSchema = z
  .object({
    subject: subjectSummarySchema,
    triggeredAt: timestampSchema.nullable().meta({ description: 'In the future while a duration is still running.' }),
    isMatch: z.boolean(),
    report: reportSchema,
  })
  .meta({ id: 'AutomationDryRunResult' });

export const dryRunSchema = z.object({ results: z.array(dryRunResultSchema) });

export type ActualValue = z.infer<typeof actualValueSchema>;
export type ConditionResult = z.infer<typeof conditionResultSchema>;
export type ActionResult = z.infer<typeof actionResultSchema>;
export type Report = z.infer<typeof reportSchema>;
export type SubjectSummary = z.infer<typeof subjectSummarySchema>;
export type Run = z.infer<typeof runSchema>;
export type RunQuery = z.infer<typeof runQuerySchema>;
export type DryRunInput = z.infer<typeof dryRunInputSchema>;
export type DryRunResult = z.infer<typeof dryRunResultSchema>;
