import { z } from 'zod';
import { sanitizeText } from '../../infrastructure/database/sanitize-text.ts';
import { MEDIA_TYPES, type WhatsappContent } from './whatsapp.schemas.ts';

/** `body` is the text that search, previews and notifications use. */
export interface ParsedContent {
  body: string;
  content: WhatsappContent;
}

type ContentParser = (source: unknown) => ParsedContent;

const optionalText = z.string().optional();
const textSchema = z.object({ body: z.string() });
const mediaSchema = z.object({ id: z.string(), caption: optionalText, filename: optionalText });
const choiceSchema = z.object({ title: z.string(), description: optionalText });

const locationSchema = z.object({
  latitude: z.coerce.number().min(-90).max(90),
  longitude: z.coerce.number().min(-180).max(180),
  name: optionalText,
  address: optionalText,
});

const contactsSchema = z.array(
  z.object({
    name: z.object({ formatted_name: z.string() }),
    phones: z.array(z.object({ phone: z.string() })).default([]),
  }),
);

const interactiveSchema = z
  .object({ button_reply: choiceSchema, list_reply: choiceSchema, nfm_reply: z.object({ response_json: z.string() }) })
  .partial()
  .default({});

const orderItemSchema = z.object({
  product_retailer_id: z.string(),
  quantity: z.coerce.number(),
  item_price: z.coerce.number(),
  currency: z.string().regex(/^[A-Z]{3}$/),
});

const orderSchema = z.object({ text: optionalText, product_items: z.array(orderItemSchema) });

const UNSUPPORTED_CONTENT: ParsedContent = { body: '', content: { type: 'unsupported' } };

function joinLines(lines: (string | undefined)[]): string {
  return lines.filter(Boolean).join('\n');
}

function parseMedia(mediaType: (typeof MEDIA_TYPES)[number], source: unknown): ParsedContent {
  const { id, caption = '', filename } = mediaSchema.parse(source);
  return { body: caption, content: { type: 'media', mediaType, mediaId: id, fileName: filename } };
}

function parseLocation(source: unknown): ParsedContent {
  const location = locationSchema.parse(source);
  const body = joinLines([location.name, location.address]) || `${location.latitude}, ${location.longitude}`;
  return { body, content: { type: 'location', ...location } };
}

function parseContacts(source: unknown): ParsedContent {
  const contacts = contactsSchema
    .parse(source)
    .map(({ name, phones }) => ({ name: name.formatted_name, phones: phones.map(({ phone }) => phone) }));
  const body = joinLines(contacts.flatMap(({ name, phones }) => [name, ...phones]));
  return { body, content: { type: 'contacts', contacts } };
}

function formatFormValue(value: unknown): string {
  if (Array.isArray(value)) return value.map(formatFormValue).join(', ');
  return typeof value === 'string' ? value : JSON.stringify(value);
}

function parseFormResponse(responseJson: string): ParsedContent {
  const fields = Object.entries(z.record(z.string(), z.unknown()).parse(parseWebhookJson(responseJson)))
    .filter(([name]) => name !== 'flow_token')
    .map(([name, value]) => ({
      name: sanitizeText(name),
      value: formatFormValue(value),
    }));
  return { body: joinLines(fields.map(({ value }) => value)), content: { type: 'form', fields } };
}

function parseInteractive(source: unknown): ParsedContent {
  const interactive = interactiveSchema.parse(source);
  const choice = interactive.button_reply ?? interactive.list_reply;
  if (choice) return { body: joinLines([choice.title, choice.description]), content: { type: 'choice' } };
  return interactive.nfm_reply ? parseFormResponse(interactive.nfm_reply.response_json) : UNSUPPORTED_CONTENT;
}

function parseOrder(source: unknown): ParsedContent {
  const order = orderSchema.parse(source);
  const items = order.product_items.map((item) => ({
    productId: item.product_retailer_id,
    quantity: item.quantity,
    price: item.item_price,
    currency: item.currency,
  }));
  return { body: order.text ?? '', content: { type: 'order', items } };
}

const PARSER_BY_TYPE = new Map<string, ContentParser>([
  ['text', (source) => ({ body: textSchema.parse(source).body, content: { type: 'text' } })],
  ['system', (source) => ({ body: textSchema.parse(source).body, content: { type: 'system' } })],
  ['button', (source) => ({ body: z.object({ text: z.string() }).parse(source).text, content: { type: 'choice' } })],
  ['request_welcome', () => ({ body: '', content: { type: 'welcome_request' } })],
  ['location', parseLocation],
  ['contacts', parseContacts],
  ['interactive', parseInteractive],
  ['order', parseOrder],
  ...MEDIA_TYPES.map((type): [string, ContentParser] => [type, (source) => parseMedia(type, source)]),
]);

export function parseWebhookJson(json: string): unknown {
  return JSON.parse(json, (_key, value: unknown) => (typeof value === 'string' ? sanitizeText(value) : value));
}

/** Never throws: a message whose shape is unexpected keeps its source. */
export function parseMessageContent(message: { type: string; [field: string]: unknown }): ParsedContent {
  try {
    return PARSER_BY_TYPE.get(message.type)?.(message[message.type]) ?? UNSUPPORTED_CONTENT;
  } catch {
    return { body: '', content: { type: 'unparsed', source: JSON.stringify(message[message.type] ?? message) } };
  }
}
