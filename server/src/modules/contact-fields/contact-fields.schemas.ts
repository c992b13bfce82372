import { z } from 'zod';

const MAX_CHOICE_COUNT = 50;

const labelSchema = z.string().trim().min(1).max(60);

const choicesSchema = z.array(labelSchema).max(MAX_CHOICE_COUNT);

const contactFieldTypeSchema = z.enum(['text', 'number', 'date', 'choice']).meta({ id: 'ContactFieldType' });

export const contactFieldParamsSchema = z.object({ fieldId: z.uuid() });

export const contactFieldSchema = z
  .object({ id: z.uuid(), name: z.string(), type: contactFieldTypeSchema, choices: z.array(z.string()) })
  .meta({ id: 'ContactField' });

export const newContactFieldSchema = z
  .object({ id: z.uuid(), name: labelSchema, type: contactFieldTypeSchema, choices: choicesSchema.default([]) })
  .meta({ id: 'NewContactField' });

export const contactFieldChangesSchema = z
  .object({ name: labelSchema, choices: choicesSchema })
  .partial()
  .meta({ id: 'ContactFieldChanges' });

export type ContactField = z.infer<typeof contactFieldSchema>;
export type ContactFieldChanges = z.infer<typeof contactFieldChangesSchema>;
