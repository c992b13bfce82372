import { z } from 'zod';
import type { Context } from '../../infrastructure/context.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import type { Condition, Rule, Step } from './automations.schemas.ts';
import { type ConditionDefinition, PRESENCE_OPERATORS } from './definitions/condition.ts';
import { createParamsSchema, type Fields } from './definitions/field.ts';
import { getDefinition, listConditionDefinitions, listVariables } from './definitions/registry.ts';
import { fitsSubject } from './definitions/subject.ts';
import { listVariableNames } from './definitions/variable.ts';
import { convertToTexts } from './engine/value-texts.ts';

function createInputError(path: string, message: string): ApiError {
  return new ApiError('invalid_input', `${path}: ${message}`, { issues: [{ path, message }] });
}

function assertValidValue(schema: z.ZodType, value: unknown, path: string): void {
  const [issue] = schema.safeParse(value).error?.issues ?? [];
  if (issue) throw createInputError([path, ...issue.path.map(String)].join('.'), issue.message);
}

function requireDefinition<TDefinition extends { type: string }>(
  definitions: TDefinition[],
  type: string,
  path: string,
): TDefinition {
  const definition = definitions.find((candidate) => candidate.type === type);
  if (!definition) throw createInputError(`${path}.type`, `"${type}" is not available in this rule.`);
  return definition;
}

function assertValidCondition({ valueType }: ConditionDefinition, { operator, value }: Condition, path: string): void {
  assertValidValue(z.enum(valueType.operators), operator, `${path}.operator`);
  const valueSchema = PRESENCE_OPERATORS.includes(operator) ? z.undefined() : valueType.field.schema;
  assertValidValue(valueSchema, value, `${path}.value`);
}

function assertValidParams(fields: Fields, { params }: Step, variableNames: string[], path: string): void {
  assertValidValue(createParamsSchema(fields), params, `${path}.params`);
  for (const [name, { descriptor }] of Object.entries(fields)) {
    const usedNames = descriptor.hasVariables ? convertToTexts(params[name]).flatMap(listVariableNames) : [];
    const unknownName = usedNames.find((usedName) => !variableNames.includes(usedName));
    if (unknownName !== undefined) {
      throw createInputError(`${path}.params.${name}`, `the variable "${unknownName}" is not available in this rule.`);
    }
  }
}

/** Checks the rule against the catalogue. A reference to a deleted record is valid, and is reported as a problem. */
export async function assertValidRule(context: Context, rule: Rule): Promise<void> {
  const registry = context.automationRegistry;
  const trigger = requireDefinition(registry.triggers, rule.trigger.type, 'trigger');
  const subject = getDefinition(registry.subjects, trigger.recordType);
  const variableNames = listVariables(context, subject.type).map(({ name }) => name);
  assertValidParams(trigger.fields, rule.trigger, variableNames, 'trigger');

  const conditions = (await listConditionDefinitions(context)).filter((condition) => fitsSubject(condition, subject));
  for (const [index, condition] of rule.conditions.entries()) {
    const path = `conditions.${index}`;
    assertValidCondition(requireDefinition(conditions, condition.type, path), condition, path);
  }

  const actions = registry.actions.filter((action) => fitsSubject(action, subject));
  for (const [index, action] of rule.actions.entries()) {
    const path = `actions.${index}`;
    const { fields, assertCanConfigure } = requireDefinition(actions, action.type, path);
    assertValidParams(fields, action, variableNames, path);
    await assertCanConfigure?.(context, action.params);
  }
}
