import type { Context } from '../../infrastructure/context.ts';
import type { AutomationRow } from './automations.repository.ts';
import type { Problem } from './automations.schemas.ts';
import { getDefinition } from './definitions/registry.ts';
import type { Evaluator } from './engine/evaluator.ts';

const DELETED_FIELD_TEXT = { en: 'A field it checks was deleted', es: 'Se eliminó un campo que comprueba' };

/** Lists what keeps the automation from working as it is written. */
export async function listRuleProblems(
  context: Context,
  { listProblems, conditionDefinitions, company }: Evaluator,
  { trigger, conditions, actions, enabledAt }: AutomationRow,
): Promise<Problem[]> {
  const registry = context.automationRegistry;
  const problems = await listProblems(context, getDefinition(registry.triggers, trigger.type).fields, trigger.params);
  for (const { type, value } of conditions) {
    const definition = conditionDefinitions.find((candidate) => candidate.type === type);
    if (!definition) {
      problems.push({ reference: type, explanation: { text: DELETED_FIELD_TEXT } });
      continue;
    }
    problems.push(...(await listProblems(context, { value: definition.valueType.field }, { value })));
    const settingsText = enabledAt && definition.findProblem?.(company, value);
    if (settingsText) problems.push({ reference: type, explanation: { text: settingsText } });
  }
  for (const { type, params } of actions) {
    problems.push(...(await listProblems(context, getDefinition(registry.actions, type).fields, params)));
  }
  return problems;
}
