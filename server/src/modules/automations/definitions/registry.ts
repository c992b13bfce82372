import type { Context } from '../../../infrastructure/context.ts';
import type { ServerModule } from '../../../infrastructure/server-module.ts';
import type { Explanation, LocalizedText } from '../automations.schemas.ts';
import type { ActionDefinition } from './action.ts';
import type { ConditionDefinition } from './condition.ts';
import { fitsSubject, type Subject, type SubjectDefinition } from './subject.ts';
import type { TemplateDefinition } from './template.ts';
import type { TriggerDefinition } from './trigger.ts';
import type { VariableDefinition } from './variable.ts';

export interface SourceOption {
  value: string;
  label: string | LocalizedText;
  /** Set for a record that works in another member's rule, but that the actor cannot select. */
  isRestricted?: boolean;
  /** Why a rule cannot use the option now. */
  problem?: Explanation;
}

/** The company's records of one kind, as the options of choice fields. */
export interface OptionSource {
  name: string;
  /** What a rule says when it refers to a value that `listOptions` no longer returns. */
  deletionText: LocalizedText;
  listOptions: (context: Context) => Promise<SourceOption[]>;
}

interface AutomationRegistry {
  subjects: SubjectDefinition[];
  triggers: TriggerDefinition[];
  conditions: ConditionDefinition[];
  /** For conditions that differ by company, such as custom fields. */
  conditionSources: ((context: Context) => Promise<ConditionDefinition[]>)[];
  actions: ActionDefinition[];
  variables: VariableDefinition[];
  optionSources: OptionSource[];
  templates: TemplateDefinition[];
}

declare module '../../../infrastructure/server-module.ts' {
  interface ServerModule {
    automationDefinitions?: Partial<AutomationRegistry>;
  }
}

declare module '../../../infrastructure/runtime.ts' {
  interface Runtime {
    automationRegistry: AutomationRegistry;
  }
}

export function createAutomationRegistry(modules: ServerModule[]): AutomationRegistry {
  const parts = modules.map((module) => module.automationDefinitions ?? {});
  return {
    subjects: parts.flatMap((part) => part.subjects ?? []),
    triggers: parts.flatMap((part) => part.triggers ?? []),
    conditions: parts.flatMap((part) => part.conditions ?? []),
    conditionSources: parts.flatMap((part) => part.conditionSources ?? []),
    actions: parts.flatMap((part) => part.actions ?? []),
    variables: parts.flatMap((part) => part.variables ?? []),
    optionSources: parts.flatMap((part) => part.optionSources ?? []),
    templates: parts.flatMap((part) => part.templates ?? []),
  };
}

/** For the type of a validated rule or a stored run. */
export function getDefinition<TDefinition extends { type: string }>(
  definitions: TDefinition[],
  type: string,
): TDefinition {
  const definition = definitions.find((candidate) => candidate.type === type);
  if (!definition) throw new Error(`No automation definition has the type "${type}".`);
  return definition;
}

export async function listConditionDefinitions(context: Context): Promise<ConditionDefinition[]> {
  const { conditions, conditionSources } = context.automationRegistry;
  const definitions = [...conditions];
  for (const listConditions of conditionSources) definitions.push(...(await listConditions(context)));
  return definitions;
}

export function listVariables({ automationRegistry }: Context, subjectType: string): VariableDefinition[] {
  const subject = getDefinition(automationRegistry.subjects, subjectType);
  return automationRegistry.variables.filter((variable) => fitsSubject(variable, subject));
}

export function getVariableValues(context: Context, subject: Subject): Record<string, string> {
  return Object.fromEntries(
    listVariables(context, subject.type).map(({ name, getValue }) => [name, getValue(subject)]),
  );
}
