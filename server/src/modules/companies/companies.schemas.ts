import { getCountries } from 'libphonenumber-js';
import { z } from 'zod';
import { nameSchema, timestampSchema } from '../../infrastructure/http/common.schemas.ts';

export const companySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    plan: z.string(),
    country: z.string().meta({ description: 'ISO 3166-1 alpha-2 code.' }),
    timeZone: z.string().meta({ description: 'IANA time zone name.' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Company' });

export const companySettingsSchema = z
  .object({
    name: nameSchema,
    country: z.enum(getCountries()).meta({ id: 'Country' }),
    // Abbreviations and offsets are refused: Node and PostgreSQL interpret them differently.
    timeZone: z
      .string()
      .max(64)
      .regex(/^(UTC|[A-Za-z]+\/.+)$/, 'expected an IANA time zone name'),
  })
  .meta({ id: 'CompanySettings' });

export const companyOverviewSchema = z
  .object({
    activeMemberCount: z.int32(),
    pendingInvitationCount: z.int32(),
    teamCount: z.int32(),
    channelCount: z.int32().meta({ description: 'Includes broken channels, but not disconnected ones.' }),
    brokenChannelCount: z.int32(),
    hasConversation: z.boolean(),
    hasReply: z.boolean().meta({ description: "An automation's reply does not count." }),
  })
  .meta({ id: 'CompanyOverview' });

export type CompanySettings = z.infer<typeof companySettingsSchema>;
export type CompanyOverview = z.infer<typeof companyOverviewSchema>;
export type Company = z.infer<typeof companySchema>;
