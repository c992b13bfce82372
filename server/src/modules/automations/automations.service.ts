import { randomUUID } from 'node:crypto';
import type { Context } from '../../infrastructure/context.ts';
import { getCountryLanguage } from '../../infrastructure/country-locale.ts';
import { acquireAdvisoryLock } from '../../infrastructure/database/advisory-lock.repository.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import { selectCurrentCompany } from '../companies/companies.repository.ts';
import { deleteNotifications } from '../notifications/notifications.service.ts';
import { emitAutomationChanged } from './automations.events.ts';
import {
  type AutomationRow,
  buildRuleColumns,
  deleteAutomationRow,
  findAutomationRow,
  insertAutomation,
  selectAutomationIds,
  selectAutomations,
  updateAutomationRow,
  updateSortIndexes,
} from './automations.repository.ts';
import {
  type Automation,
  type AutomationChanges,
  MAX_AUTOMATION_COUNT,
  type NewAutomation,
  type Rule,
} from './automations.schemas.ts';
import { getDefinition } from './definitions/registry.ts';
import { buildTemplateRule } from './definitions/template.ts';
import { createEvaluator } from './engine/evaluator.ts';
import { scheduleNextRun } from './engine/schedule.service.ts';
import { applyDurationChange } from './engine/timer.service.ts';
import { listRuleProblems } from './rule-problems.service.ts';
import { assertValidRule } from './rule-validation.service.ts';

/** Serializes the changes to a company's automations, which share one order and one limit. */
export function lockAutomations(context: Context): Promise<void> {
  return acquireAdvisoryLock(context, 'automations');
}

async function getAutomationForUpdate(context: Context, automationId: string): Promise<AutomationRow> {
  await lockAutomations(context);
  return requireRecord(await findAutomationRow(context, automationId), 'Automation');
}

function getEventTypes(context: Context, { trigger }: Rule): string[] {
  return getDefinition(context.automationRegistry.triggers, trigger.type).eventTypes;
}

/** In the order in which they run. */
export async function listAutomations(context: Context, automationId: string | null = null): Promise<Automation[]> {
  const evaluator = await createEvaluator(context);
  const automations: Automation[] = [];
  for (const row of await selectAutomations(context, automationId)) {
    automations.push({ ...row, problems: await listRuleProblems(context, evaluator, row) });
  }
  return automations;
}

export async function getAutomation(context: Context, automationId: string): Promise<Automation> {
  const [automation] = await listAutomations(context, automationId);
  return requireRecord(automation, 'Automation');
}

/** A new automation is off. */
export async function createAutomation(context: Context, { id, ...rule }: NewAutomation): Promise<Automation> {
  await lockAutomations(context);
  const automationIds = await selectAutomationIds(context);
  if (automationIds.includes(id)) return getAutomation(context, id);
  if (automationIds.length >= MAX_AUTOMATION_COUNT) {
    throw new ApiError('automation_limit_reached', `A company can have at most ${MAX_AUTOMATION_COUNT} automations.`);
  }

  await assertValidRule(context, rule);
  await insertAutomation(context, id, buildRuleColumns(rule, getEventTypes(context, rule)));
  emitAutomationChanged(context, id);
  return getAutomation(context, id);
}

export async function replaceRule(context: Context, id: string, rule: Rule): Promise<Automation> {
  const automation = await getAutomationForUpdate(context, id);
  await assertValidRule(context, rule);

  // A different trigger starts anew, as if the automation had just been turned on.
  const hasNewTrigger = rule.trigger.type !== automation.trigger.type;
  const enabledAt = automation.enabledAt && hasNewTrigger ? context.clock.now() : automation.enabledAt;
  await updateAutomationRow(context, id, { ...buildRuleColumns(rule, getEventTypes(context, rule)), enabledAt });
  await scheduleNextRun(context, { ...rule, id, enabledAt });
  if (enabledAt && !hasNewTrigger) await applyDurationChange(context, automation.trigger, rule.trigger);
  emitAutomationChanged(context, id);
  return getAutomation(context, id);
}

export async function updateAutomation(
  context: Context,
  id: string,
  { enabled, sortIndex }: AutomationChanges,
): Promise<Automation> {
  const automation = await getAutomationForUpdate(context, id);
  const wasEnabled = automation.enabledAt !== null;
  if (enabled !== undefined && enabled !== wasEnabled) {
    const enabledAt = enabled ? context.clock.now() : null;
    await updateAutomationRow(context, id, { enabledAt });
    await scheduleNextRun(context, { ...automation, enabledAt });
  }
  if (sortIndex !== undefined) {
    const otherIds = (await selectAutomationIds(context)).filter((otherId) => otherId !== id);
    await updateSortIndexes(context, otherIds.toSpliced(sortIndex, 0, id));
  }
  emitAutomationChanged(context, id);
  return getAutomation(context, id);
}

/** Deletes its runs too. */
export async function deleteAutomation(context: Context, automationId: string): Promise<void> {
  const { id } = await getAutomationForUpdate(context, automationId);
  await deleteAutomationRow(context, id);
  await deleteNotifications(context, { entityId: id });
  emitAutomationChanged(context, id);
}

/** Gives a company without automations the preinstalled templates, in the main language of its country. */
export async function installDefaultAutomations(context: Context): Promise<void> {
  await lockAutomations(context);
  if ((await selectAutomationIds(context)).length > 0) return;

  const { country } = await selectCurrentCompany(context);
  const language = getCountryLanguage(country) === 'es' ? 'es' : 'en';
  for (const template of context.automationRegistry.templates.filter(({ isPreinstalled }) => isPreinstalled)) {
    const rule = buildTemplateRule(template, language);
    const id = randomUUID();
    await insertAutomation(context, id, buildRuleColumns(rule, getEventTypes(context, rule)));
    emitAutomationChanged(context, id);
  }
}
