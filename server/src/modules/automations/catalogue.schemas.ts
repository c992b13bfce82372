import { z } from 'zod';
import { localizedTextSchema, operatorSchema, paramValueSchema, ruleSchema } from './automations.schemas.ts';

const toneSchema = z.enum(['primary', 'success', 'warning', 'danger', 'violet', 'teal']);

const optionSchema = z
  .object({
    value: z.string(),
    label: z.union([z.string(), localizedTextSchema]),
    isUnavailable: z.boolean().optional(),
  })
  .meta({ id: 'AutomationOption' });

const fieldSchema = z
  .object({
    name: z.string(),
    kind: z.enum(['choice', 'text', 'number', 'date', 'time', 'duration', 'delay', 'webhook_url', 'whatsapp_template']),
    label: localizedTextSchema,
    hint: localizedTextSchema.optional(),
    defaultValue: paramValueSchema.optional(),
    isOptional: z.boolean().optional(),
    isMultiple: z.boolean().optional(),
    options: z.array(optionSchema).optional(),
    source: z.string().optional().meta({ description: 'The option source whose options follow `options`.' }),
    maxLength: z.int32().optional(),
    minValue: z.number().optional(),
    maxValue: z.number().optional(),
    isMultiline: z.boolean().optional(),
    hasVariables: z.boolean().optional(),
  })
  .meta({ id: 'AutomationField' });

const entrySchema = z
  .object({
    type: z.string(),
    icon: z.string().meta({ description: 'An Ionicons name.' }),
    tone: toneSchema,
    label: localizedTextSchema,
    summary: localizedTextSchema,
    recordType: z.string().meta({ description: 'The subject type under whose heading a picker lists the entry.' }),
    subjectTypes: z.array(z.string()).meta({ description: 'The entry fits the triggers of these subject types.' }),
    fields: z.array(fieldSchema),
    operators: z.array(operatorSchema).meta({ description: 'Empty unless the entry is a condition.' }),
  })
  .meta({ id: 'AutomationCatalogueEntry' });

const subjectTypeSchema = z
  .object({
    type: z.string(),
    icon: z.string(),
    tone: toneSchema,
    label: localizedTextSchema,
    singularName: localizedTextSchema,
    pluralName: localizedTextSchema,
    searchPrompt: localizedTextSchema.optional(),
    variables: z.array(z.object({ name: z.string(), label: localizedTextSchema })),
  })
  .meta({ id: 'AutomationSubjectType' });

const templateSchema = z
  .object({ key: z.string(), icon: z.string(), tone: toneSchema, rule: z.object({ en: ruleSchema, es: ruleSchema }) })
  .meta({ id: 'AutomationTemplate' });

export const catalogueSchema = z
  .object({
    subjectTypes: z.array(subjectTypeSchema),
    triggers: z.array(entrySchema),
    conditions: z.array(entrySchema),
    actions: z.array(entrySchema),
    optionSources: z.array(z.object({ name: z.string(), options: z.array(optionSchema) })),
    templates: z.array(templateSchema),
    maxConditionCount: z.int32(),
    maxActionCount: z.int32(),
  })
  .meta({ id: 'AutomationCatalogue' });

export type Tone = z.infer<typeof toneSchema>;
export type FieldDescriptor = Omit<z.infer<typeof fieldSchema>, 'name'>;
export type CatalogueEntry = z.infer<typeof entrySchema>;
export type SubjectDescriptor = Omit<z.infer<typeof subjectTypeSchema>, 'variables'>;
export type Catalogue = z.infer<typeof catalogueSchema>;
