import { z } from 'zod';

export const MEDIA_TYPES = ['image', 'video', 'audio', 'document', 'sticker'] as const;

const templateVariableSchema = z.object({
  component: z.enum(['header', 'body', 'button']),
  name: z.string().meta({ description: 'A number in a positional template.' }),
  buttonIndex: z.int32().optional(),
  example: z.string().optional(),
});

export const templateSchema = z
  .object({
    name: z.string(),
    language: z.string(),
    text: z.string().meta({ description: 'The whole message. {{n}} stands for the variable at index n.' }),
    variables: z.array(templateVariableSchema),
  })
  .meta({ id: 'WhatsappTemplate' });

// Meta refuses a value with a line break, a tab or a run of spaces.
const templateValueSchema = z
  .string()
  .overwrite((value) => value.replace(/\s+/g, ' ').trim())
  .min(1)
  .max(1024)
  .meta({ id: 'WhatsappTemplateValue' });

export const templateSelectionSchema = z
  .object({
    name: z.string().max(512),
    language: z.string().max(20),
    values: z.array(templateValueSchema).max(100).meta({ description: "In the order of the template's variables." }),
  })
  .meta({ id: 'WhatsappTemplateSelection' });

const contentSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.enum(['text', 'choice', 'reaction', 'system', 'welcome_request', 'unsupported']) }),
    z.object({ type: z.literal('unparsed'), source: z.string() }),
    z.object({
      type: z.literal('media'),
      mediaType: z.enum(MEDIA_TYPES),
      mediaId: z.string(),
      fileName: z.string().optional(),
    }),
    z.object({
      type: z.literal('location'),
      latitude: z.number(),
      longitude: z.number(),
      name: z.string().optional(),
      address: z.string().optional(),
    }),
    z.object({
      type: z.literal('contacts'),
      contacts: z.array(z.object({ name: z.string(), phones: z.array(z.string()) })),
    }),
    z.object({ type: z.literal('form'), fields: z.array(z.object({ name: z.string(), value: z.string() })) }),
    z.object({
      type: z.literal('order'),
      items: z.array(
        z.object({ productId: z.string(), quantity: z.number(), price: z.number(), currency: z.string() }),
      ),
    }),
    z.object({
      type: z.literal('template'),
      name: z.string(),
      language: z.string(),
      parameters: z.array(templateVariableSchema.extend({ value: z.string() })),
    }),
  ])
  .meta({ id: 'WhatsappContent' });

export const whatsappDetailsSchema = z
  .object({
    content: contentSchema,
    isForwarded: z.boolean(),
    referralHeadline: z.string().meta({ description: 'Set when the customer came from an ad.' }),
    editedAtSeconds: z.number(),
    reaction: z.object({ emoji: z.string().meta({ description: 'Empty once removed.' }), sentAtSeconds: z.number() }),
  })
  .partial()
  .meta({ id: 'WhatsappDetails' });

export type Template = z.infer<typeof templateSchema>;
export type TemplateVariable = z.infer<typeof templateVariableSchema>;
export type TemplateSelection = z.infer<typeof templateSelectionSchema>;
export type WhatsappContent = z.infer<typeof contentSchema>;
export type TemplateContent = Extract<WhatsappContent, { type: 'template' }>;
export type WhatsappDetails = z.infer<typeof whatsappDetailsSchema>;
