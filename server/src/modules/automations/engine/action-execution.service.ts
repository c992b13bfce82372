import { PostgresError } from 'postgres';
import { type Context, flushDeferredQueries } from '../../../infrastructure/context.ts';
import { runInSavepoint } from '../../../infrastructure/database/savepoint.repository.ts';
import { ApiError } from '../../../infrastructure/http/api-error.ts';
import type { NewAutomation, Params, ParamValue, Step } from '../automations.schemas.ts';
import { type ActionOutcome, skipAction } from '../definitions/action.ts';
import type { Fields } from '../definitions/field.ts';
import { getDefinition, getVariableValues } from '../definitions/registry.ts';
import type { SubjectReference } from '../definitions/subject.ts';
import { replaceVariables } from '../definitions/variable.ts';
import type { ActionResult } from '../runs.schemas.ts';
import type { Evaluator } from './evaluator.ts';
import { truncateText } from './value-texts.ts';

const DEADLOCK_DETECTED = '40P01';
const SUBJECT_DELETED = skipAction({ en: 'The record was deleted', es: 'El registro se eliminó' });
const TEXT_EMPTY = skipAction({
  en: 'A detail that the text needs is missing',
  es: 'Falta un dato que el texto necesita',
});

export interface Execution {
  evaluator: Evaluator;
  automation: NewAutomation;
  reference: SubjectReference;
  runId: string;
}

function renderParams(fields: Fields, params: Params, variableValues: Record<string, string>): Params {
  function renderValue(name: string, value: ParamValue): ParamValue {
    const { hasVariables, maxLength = Infinity } = fields[name]?.descriptor ?? {};
    if (!hasVariables || typeof value === 'number' || Array.isArray(value)) return value;
    const renderText = (text: string): string => truncateText(replaceVariables(text, variableValues).trim(), maxLength);
    return typeof value === 'string' ? renderText(value) : { ...value, values: value.values.map(renderText) };
  }

  return Object.fromEntries(Object.entries(params).map(([name, value]) => [name, renderValue(name, value)]));
}

function hasEmptyText(value: ParamValue): boolean {
  return typeof value === 'object' && !Array.isArray(value) ? value.values.includes('') : value === '';
}

function convertToFailure(context: Context, error: unknown): ActionOutcome {
  // The rule is not at fault, so the job starts over.
  if (error instanceof PostgresError && error.code === DEADLOCK_DETECTED) throw error;
  if (error instanceof ApiError) return { status: 'failed', explanation: { errorCode: error.code } };
  context.logger.error({ err: error }, 'Automation action failed');
  return { status: 'failed', explanation: { errorCode: 'internal_error' } };
}

/** Executes one action as the automation, on the subject's current state. */
export async function executeAction(
  context: Context,
  { evaluator, automation, reference, runId }: Execution,
  step: Step,
  actionIndex: number,
): Promise<ActionOutcome> {
  const { fields, execute, isExternal } = getDefinition(context.automationRegistry.actions, step.type);
  const subject = await evaluator.findSubject(context, reference);
  if (!subject) return SUBJECT_DELETED;
  const [problem] = await evaluator.listProblems(context, fields, step.params);
  if (problem) return { status: 'failed', explanation: problem.explanation };

  const params = renderParams(fields, step.params, getVariableValues(context, subject));
  const requiredParams = Object.entries(params).filter(([name]) => !fields[name]?.descriptor.isOptional);
  if (requiredParams.some(([, value]) => hasEmptyText(value))) return TEXT_EMPTY;

  const automationContext: Context = { ...context, actor: { type: 'automation', id: automation.id } };
  const idempotencyKey = `${runId}_${actionIndex}`;
  try {
    const outcome = await execute(automationContext, { params, subject, automation, idempotencyKey });
    // An external action runs outside a transaction.
    if (!isExternal) await flushDeferredQueries(context);
    return outcome;
  } catch (error) {
    return convertToFailure(context, error);
  } finally {
    evaluator.clearSubjects();
  }
}

function hasFailure(results: ActionResult[]): boolean {
  return results.some(({ status }) => status === 'failed');
}

async function executeInOrder(context: Context, execution: Execution): Promise<ActionResult[]> {
  const results: ActionResult[] = [];
  for (const [index, step] of execution.automation.actions.entries()) {
    const { isExternal } = getDefinition(context.automationRegistry.actions, step.type);
    if (hasFailure(results)) results.push({ ...step, status: 'skipped' });
    else if (isExternal) results.push({ ...step, status: 'pending' });
    else results.push({ ...step, ...(await executeAction(context, execution, step, index)) });
  }
  return results;
}

function markRolledBack(result: ActionResult): ActionResult {
  const { type, params, status } = result;
  if (status === 'pending') return { type, params, status: 'skipped' };
  return status === 'done' ? { type, params, status: 'rolled_back' } : result;
}

/**
 * Keeps the changes of all actions or of none; a dry run keeps none. External actions are left `pending`.
 * The subject must be locked.
 */
export async function executeActions(
  context: Context,
  execution: Execution,
  { isDryRun = false } = {},
): Promise<ActionResult[]> {
  const results = await runInSavepoint(
    context,
    (savepointContext) => executeInOrder(savepointContext, execution),
    (savepointResults) => !isDryRun && !hasFailure(savepointResults),
  );
  execution.evaluator.clearSubjects();
  return hasFailure(results) ? results.map(markRolledBack) : results;
}
