import type { Context } from '../../infrastructure/context.ts';
import { MAX_ACTION_COUNT, MAX_CONDITION_COUNT, type Operator } from './automations.schemas.ts';
import type { Catalogue, CatalogueEntry, Tone } from './catalogue.schemas.ts';
import type { EntryDefinition } from './definitions/entry.ts';
import type { Fields } from './definitions/field.ts';
import { listConditionDefinitions, listVariables } from './definitions/registry.ts';
import { fitsSubject } from './definitions/subject.ts';
import { buildTemplateRule } from './definitions/template.ts';

function describeEntry(
  context: Context,
  definition: EntryDefinition & { tone: Tone; fields: Fields; operators?: Operator[] },
): CatalogueEntry {
  const { type, icon, tone, label, summary, recordType, operators = [] } = definition;
  const subjects = context.automationRegistry.subjects.filter((subject) => fitsSubject(definition, subject));
  const subjectTypes = subjects.map((subject) => subject.type);
  const fields = Object.entries(definition.fields).map(([name, { descriptor }]) => ({ name, ...descriptor }));
  return { type, icon, tone, label, summary, recordType, subjectTypes, fields, operators };
}

function listOptionSources(context: Context): Promise<Catalogue['optionSources']> {
  return Promise.all(
    context.automationRegistry.optionSources.map(async ({ name, listOptions }) => ({
      name,
      options: (await listOptions(context)).map(({ value, label, problem, isRestricted = false }) => ({
        value,
        label,
        isUnavailable: isRestricted || problem !== undefined,
      })),
    })),
  );
}

/** Everything that a client needs to edit and describe the company's rules. */
export async function getCatalogue(context: Context): Promise<Catalogue> {
  const { subjects, triggers, actions, templates } = context.automationRegistry;
  const conditions = await listConditionDefinitions(context);
  return {
    subjectTypes: subjects.map(({ type, icon, tone, label, singularName, pluralName, searchPrompt }) => {
      const variables = listVariables(context, type).map((variable) => ({
        name: variable.name,
        label: variable.label,
      }));
      return { type, icon, tone, label, singularName, pluralName, searchPrompt, variables };
    }),
    triggers: triggers.map((trigger) => describeEntry(context, { ...trigger, isSubjectOnly: true })),
    conditions: conditions.map(({ valueType: { field, operators }, ...condition }) =>
      describeEntry(context, { ...condition, tone: 'teal', fields: { value: field }, operators }),
    ),
    actions: actions.map((action) => describeEntry(context, { ...action, tone: 'primary' })),
    optionSources: await listOptionSources(context),
    templates: templates.map((template) => ({
      key: template.key,
      icon: template.icon,
      tone: template.tone,
      rule: { en: buildTemplateRule(template, 'en'), es: buildTemplateRule(template, 'es') },
    })),
    maxConditionCount: MAX_CONDITION_COUNT,
    maxActionCount: MAX_ACTION_COUNT,
  };
}
