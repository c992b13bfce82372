import { z } from 'zod';
import { emailSchema, nameSchema, typedTextSchema } from '../../infrastructure/http/common.schemas.ts';
import { storageKeysSchema, textOrFileCheck } from '../files/files.schemas.ts';
import { ERASED_MEMBER_NAME } from '../member-erasure/member-data-source.ts';
import { type CustomerMessage, customerMessageSchema } from '../messages/messages.schemas.ts';
import { webchatSettingsSchema } from './webchat-settings.schemas.ts';

export const widgetParamsSchema = z.object({ widgetKey: z.string().max(100) });

export const widgetConfigSchema = webchatSettingsSchema
  .pick({ greeting: true, color: true })
  .extend({
    companyName: z.string(),
    replyTargetMinutes: z.int32().nullable().meta({ description: 'Null outside business hours.' }),
  })
  .meta({ id: 'WidgetConfig' });

export const newWebchatSessionSchema = widgetParamsSchema.extend({
  name: nameSchema,
  email: emailSchema.optional(),
});

export const newVisitorMessageSchema = z
  .object({ id: z.uuid(), body: typedTextSchema, storageKeys: storageKeysSchema.optional() })
  .check(textOrFileCheck);

export const visitorMessageSchema = customerMessageSchema
  .pick({
    id: true,
    sequence: true,
    version: true,
    direction: true,
    authorName: true,
    body: true,
    attachments: true,
    quote: true,
    sentAt: true,
    readAt: true,
    deletedAt: true,
  })
  .meta({ id: 'VisitorMessage' });

export type WidgetConfig = z.infer<typeof widgetConfigSchema>;
export type NewWebchatSession = z.infer<typeof newWebchatSessionSchema>;
export type NewVisitorMessage = z.infer<typeof newVisitorMessageSchema>;
export type VisitorMessage = z.infer<typeof visitorMessageSchema>;

/** Visitors see only an agent's first name. */
export function getPublicName(memberName: string): string {
  return memberName.split(' ')[0] ?? memberName;
}

function getPublicAuthorName(authorName: string | null): string | null {
  return authorName === null || authorName === ERASED_MEMBER_NAME ? null : getPublicName(authorName);
}

export function convertToVisitorMessage(message: CustomerMessage): VisitorMessage {
  const { authorName, quote } = message;
  return {
    ...message,
    authorName: getPublicAuthorName(authorName),
    quote: quote && { ...quote, authorName: getPublicAuthorName(quote.authorName) },
  };
}
