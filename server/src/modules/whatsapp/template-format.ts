import { z } from 'zod';
import type { Template, TemplateContent, TemplateVariable } from './whatsapp.schemas.ts';

const PLACEHOLDER_PATTERN = /\{\{\s*(\w+)\s*\}\}/g;

const namedExamplesSchema = z.array(z.object({ param_name: z.string(), example: z.string() }));

const examplesSchema = z
  .object({
    header_text: z.array(z.string()),
    body_text: z.array(z.array(z.string())),
    header_text_named_params: namedExamplesSchema,
    body_text_named_params: namedExamplesSchema,
  })
  .partial()
  .catch({});

const buttonSchema = z.object({
  type: z.enum(['QUICK_REPLY', 'URL', 'PHONE_NUMBER']),
  text: z.string(),
  url: z.string().optional(),
});

const componentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('HEADER'), format: z.literal('TEXT'), text: z.string(), example: examplesSchema }),
  z.object({ type: z.literal('BODY'), text: z.string(), example: examplesSchema }),
  z.object({ type: z.literal('FOOTER'), text: z.string() }),
  z.object({ type: z.literal('BUTTONS'), buttons: z.array(buttonSchema) }),
]);

const textTemplateSchema = z.object({
  name: z.string(),
  language: z.string(),
  status: z.literal('APPROVED'),
  category: z.enum(['UTILITY', 'MARKETING']),
  components: z.array(componentSchema),
});

type Examples = z.infer<typeof examplesSchema>;

/** A paragraph of the template, and where Meta expects the values of its placeholders. */
interface Paragraph extends Pick<TemplateVariable, 'component' | 'buttonIndex'> {
  text: string;
  examples?: Examples;
}

function listParagraphs(component: z.infer<typeof componentSchema>): Paragraph[] {
  switch (component.type) {
    case 'HEADER':
      return [{ component: 'header', text: `*${component.text}*`, examples: component.example }];
    case 'BODY':
      return [{ component: 'body', text: component.text, examples: component.example }];
    case 'FOOTER':
      return [{ component: 'body', text: `_${component.text}_` }];
    case 'BUTTONS':
      return component.buttons.map(({ text, url }, buttonIndex) => ({
        component: 'button',
        buttonIndex,
        text: url ? `[${text}] ${url}` : `[${text}]`,
      }));
  }
}

function findExample(name: string, examples: Examples = {}): string | undefined {
  const namedExamples = examples.header_text_named_params ?? examples.body_text_named_params;
  const positionalExamples = examples.header_text ?? examples.body_text?.[0];
  return namedExamples?.find((entry) => entry.param_name === name)?.example ?? positionalExamples?.[Number(name) - 1];
}

/** Returns undefined for a template that needs more than text values, such as a media header or a carousel. */
export function parseTemplate(source: unknown): Template | undefined {
  const template = textTemplateSchema.safeParse(source).data;
  if (!template) return undefined;

  const variables: TemplateVariable[] = [];
  const texts: string[] = [];
  for (const { text, examples, ...target } of template.components.flatMap(listParagraphs)) {
    const names = [...new Set(Array.from(text.matchAll(PLACEHOLDER_PATTERN), ([, name = '']) => name))];
    texts.push(
      text.replace(PLACEHOLDER_PATTERN, (_match, name: string) => `{{${variables.length + names.indexOf(name)}}}`),
    );
    variables.push(...names.map((name) => ({ ...target, name, example: findExample(name, examples) })));
  }
  return { name: template.name, language: template.language, text: texts.join('\n'), variables };
}

export function renderTemplate({ text }: Template, values: string[]): string {
  return text.replace(PLACEHOLDER_PATTERN, (_match, index: string) => values[Number(index)] ?? '');
}

function convertToParameter({ name, value }: TemplateContent['parameters'][number]): object {
  const isPositional = /^\d+$/.test(name);
  return { type: 'text', text: value, ...(!isPositional && { parameter_name: name }) };
}

/** Builds the `template` object of a Cloud API message. */
export function buildTemplatePayload({ name, language, parameters }: TemplateContent): object {
  // Positional values go in numeric order, whatever their order in the text.
  const sortedParameters = parameters.toSorted((first, second) =>
    first.name.localeCompare(second.name, 'en', { numeric: true }),
  );
  const textComponents = ['header', 'body'].map((type) => ({
    type,
    parameters: sortedParameters.filter(({ component }) => component === type).map(convertToParameter),
  }));
  const buttonComponents = parameters
    .filter(({ component }) => component === 'button')
    .map((parameter) => ({
      type: 'button',
      sub_type: 'url',
      index: String(parameter.buttonIndex),
      parameters: [convertToParameter(parameter)],
    }));
  const components = [...textComponents, ...buttonComponents].filter((component) => component.parameters.length > 0);
  return { name, language: { code: language }, components };
}
