import { z } from 'zod';
import { errorResponseSchema } from '../../infrastructure/http/api-error.ts';
import { nameSchema, timestampSchema } from '../../infrastructure/http/common.schemas.ts';

export const MAX_AUTOMATION_COUNT = 200;
export const MAX_CONDITION_COUNT = 20;
export const MAX_ACTION_COUNT = 10;

const identifierSchema = z.string().max(100);

export const localizedTextSchema = z.object({ en: z.string(), es: z.string() }).meta({ id: 'LocalizedText' });

/** `text` may contain {{member}} and {{time}}, which clients fill in, so a stored explanation holds no name. */
export const explanationSchema = z
  .union([
    z.object({ text: localizedTextSchema, memberId: z.uuid().optional(), time: z.string().optional() }),
    z.object({ errorCode: errorResponseSchema.shape.code }),
  ])
  .meta({ id: 'AutomationExplanation' });

export const paramValueSchema = z
  .union([
    z.string(),
    z.number(),
    z.array(z.string()),
    z.strictObject({ name: z.string(), language: z.string(), values: z.array(z.string()) }),
  ])
  .meta({ id: 'AutomationValue', description: 'The field in the catalogue determines the type and the limits.' });

/** A trigger or an action. */
export const stepSchema = z
  .strictObject({ type: identifierSchema, params: z.record(z.string(), paramValueSchema) })
  .meta({ id: 'AutomationStep' });

export const operatorSchema = z
  .enum([
    'is',
    'is_not',
    'has_any',
    'has_all',
    'has_none',
    'contains',
    'not_contains',
    'equals',
    'not_equals',
    'starts_with',
    'at_least',
    'at_most',
    'before',
    'after',
    'is_set',
    'is_not_set',
  ])
  .meta({ id: 'AutomationOperator' });

export const conditionSchema = z
  .strictObject({ type: identifierSchema, operator: operatorSchema, value: paramValueSchema.optional() })
  .meta({ id: 'AutomationCondition' });

export const ruleSchema = z
  .strictObject({
    name: nameSchema,
    templateKey: identifierSchema.nullable(),
    trigger: stepSchema,
    matchMode: z.enum(['all', 'any']),
    conditions: z.array(conditionSchema).max(MAX_CONDITION_COUNT),
    actions: z.array(stepSchema).min(1).max(MAX_ACTION_COUNT),
  })
  .meta({ id: 'AutomationRule' });

export const runStatusSchema = z.enum(['ok', 'skipped', 'pending', 'error']).meta({ id: 'AutomationRunStatus' });

const problemSchema = z
  .object({
    reference: z.string().meta({ description: 'The option value or the condition type that needs attention.' }),
    explanation: explanationSchema,
  })
  .meta({ id: 'AutomationProblem' });

export const automationSchema = z
  .object({
    id: z.uuid(),
    ...ruleSchema.shape,
    enabled: z.boolean(),
    enabledAt: timestampSchema.nullable(),
    lastRunAt: timestampSchema.nullable(),
    lastResult: runStatusSchema.nullable(),
    lastRunId: z.uuid().nullable(),
    lastFailure: explanationSchema.nullable(),
    weeklyRunCount: z.int32(),
    problems: z.array(problemSchema),
  })
  .meta({ id: 'Automation' });

export const automationParamsSchema = z.object({ automationId: z.uuid() });

export const newAutomationSchema = ruleSchema.extend({ id: z.uuid() }).meta({ id: 'NewAutomation' });

export const automationChangesSchema = z
  .object({ enabled: z.boolean(), sortIndex: z.int32().min(0) })
  .partial()
  .meta({ id: 'AutomationChanges' });

export type LocalizedText = z.infer<typeof localizedTextSchema>;
export type Explanation = z.infer<typeof explanationSchema>;
export type ParamValue = z.infer<typeof paramValueSchema>;
export type Step = z.infer<typeof stepSchema>;
export type Params = Step['params'];
export type Operator = z.infer<typeof operatorSchema>;
export type Condition = z.infer<typeof conditionSchema>;
export type Rule = z.infer<typeof ruleSchema>;
export type Problem = z.infer<typeof problemSchema>;
export type Automation = z.infer<typeof automationSchema>;
export type NewAutomation = z.infer<typeof newAutomationSchema>;
export type AutomationChanges = z.infer<typeof automationChangesSchema>;
