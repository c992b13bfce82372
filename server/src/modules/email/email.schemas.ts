import { z } from 'zod';
import { emailSchema, nameSchema } from '../../infrastructure/http/common.schemas.ts';

export const MAX_RAW_EMAIL_SIZE_BYTES = 70 * 1024 * 1024;
export const MAX_SUBJECT_LENGTH = 250;
export const MAX_CC_COUNT = 20;

const mailServerSchema = z
  .object({
    host: z.string().trim().toLowerCase().min(1).max(253),
    port: z.int32().min(1).max(65_535),
    security: z
      .enum(['tls', 'starttls', 'none'])
      .meta({ description: '`none` works only for a loopback host, where the operator allows private addresses.' }),
    username: z.string().trim().max(254).meta({ description: 'Empty for an SMTP relay that needs no login.' }),
  })
  .meta({ id: 'MailServer' });

export const emailSettingsSchema = z
  .object({
    address: emailSchema,
    senderName: nameSchema,
    signature: z.string().trim().max(2000),
    smtp: mailServerSchema,
    imap: mailServerSchema.nullable().meta({ description: 'Null when a mail server pipes mail in.' }),
  })
  .meta({ id: 'EmailSettings' });

export const emailCredentialsSchema = z
  .object({
    smtpPassword: z.string().max(1000),
    imapPassword: z.string().max(1000),
    inboundSecret: z
      .string()
      .regex(/^[!-~]{32,200}$/, 'expected 32 to 200 ASCII characters without spaces')
      .meta({ description: 'The bearer token of POST /channels/{channelId}/inbound-email, which is off without it.' }),
  })
  .partial()
  .meta({ id: 'EmailCredentials' });

/** What an agent chooses for an email reply. Without it, a reply keeps the thread's subject and has no Cc. */
export const emailHeadersSchema = z
  .object({ subject: z.string().trim().max(MAX_SUBJECT_LENGTH), cc: z.array(emailSchema).max(MAX_CC_COUNT) })
  .meta({ id: 'EmailHeaders' });

export const emailReplyDefaultsSchema = z
  .object({ to: z.string(), subject: z.string(), cc: z.array(z.string()) })
  .meta({ id: 'EmailReplyDefaults' });

const textSectionSchema = z.object({ text: z.string(), isQuoted: z.boolean() }).meta({ id: 'TextSection' });

export const emailDetailsSchema = z
  .object({
    subject: z.string(),
    cc: z.array(z.string()),
    sender: z.object({ name: z.string().nullable(), address: z.string() }).optional(),
    viaAddress: z.string().optional().meta({ description: 'The From address, when `sender` comes from Reply-To.' }),
    sections: z.array(textSectionSchema).optional().meta({ description: 'The whole text, when part of it is quoted.' }),
    undeliveredCc: z.array(z.string()).optional(),
  })
  .meta({ id: 'EmailDetails' });

export type MailServer = z.infer<typeof mailServerSchema>;
export type EmailSettings = z.infer<typeof emailSettingsSchema>;
export type EmailReplyDefaults = z.infer<typeof emailReplyDefaultsSchema>;
export type EmailDetails = z.infer<typeof emailDetailsSchema>;
export type TextSection = z.infer<typeof textSectionSchema>;
