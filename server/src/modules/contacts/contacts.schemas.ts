import { z } from 'zod';
import { emailSchema, nameSchema, timestampSchema } from '../../infrastructure/http/common.schemas.ts';
import { pageQuerySchema } from '../../infrastructure/http/pagination.ts';
import { tagIdsSchema } from '../tags/tags.schemas.ts';

export const MAX_ADDRESS_COUNT = 20;

export const contactParamsSchema = z.object({ contactId: z.uuid() });

export const contactStageSchema = z.enum(['lead', 'customer']).meta({ id: 'ContactStage' });

const addressLabelSchema = z.enum(['mobile', 'work', 'home']).meta({ id: 'ContactAddressLabel' });

const addressSchema = z
  .object({ value: z.string(), label: addressLabelSchema.nullable() })
  .meta({ id: 'ContactAddress' });

function createAddressListSchema(valueSchema: z.ZodType<string>): z.ZodType<ContactAddress[]> {
  return z
    .array(z.object({ value: valueSchema, label: addressLabelSchema.nullable().default(null) }))
    .max(MAX_ADDRESS_COUNT)
    .meta({ description: 'The first is the primary one.' });
}

export const customFieldValueSchema = z.union([z.string().trim().max(500), z.number()]);

export const contactSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    sortName: z.string().meta({ description: 'The name in lowercase and without accents.' }),
    org: z.string().nullable(),
    phone: z.string().nullable().meta({ description: 'The primary phone, in E.164.' }),
    email: z.string().nullable().meta({ description: 'The primary email.' }),
    stage: contactStageSchema,
    ownerId: z.uuid().nullable(),
    tagIds: z.array(z.uuid()),
    lastActivityAt: timestampSchema,
    blockedAt: timestampSchema.nullable(),
    deletedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Contact' });

export const contactDetailSchema = contactSchema
  .extend({
    phones: z.array(addressSchema),
    emails: z.array(addressSchema),
    customFields: z.record(z.string(), customFieldValueSchema),
    ownerName: z.string().nullable(),
    version: z.int32(),
    createdBy: z.uuid().nullable(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'ContactDetail' });

const contactChangesSchema = z
  .object({
    name: nameSchema,
    org: nameSchema.nullable(),
    phones: createAddressListSchema(z.string().max(40)),
    emails: createAddressListSchema(emailSchema),
    stage: contactStageSchema,
    ownerId: z.uuid().nullable(),
    customFields: z
      .record(z.uuid(), customFieldValueSchema.nullable())
      .meta({ description: 'By field id. Null clears a field; an absent field keeps its value.' }),
  })
  .partial();

export const newContactSchema = contactChangesSchema
  .extend({ id: z.uuid(), name: nameSchema })
  .meta({ id: 'NewContact' });

export const contactUpdateSchema = contactChangesSchema
  .extend({ version: z.int32().meta({ description: 'The version that the changes are based on.' }) })
  .meta({ id: 'ContactUpdate' });

export const contactTagChangesSchema = z.object({ addTagIds: tagIdsSchema, removeTagIds: tagIdsSchema }).partial();

export const contactQuerySchema = pageQuerySchema.extend({
  search: z.string().trim().max(200).optional().meta({ description: 'Part of a name, company, email or phone.' }),
  sort: z.enum(['name', 'activity']).meta({ id: 'ContactSort' }).default('name'),
  status: z.enum(['blocked', 'deleted']).optional().meta({ description: 'Defaults to all that are not deleted.' }),
  stage: contactStageSchema.optional(),
  ownerId: z.uuid().optional(),
  tagId: z.uuid().optional(),
  org: nameSchema.optional(),
});

export const contactCountsSchema = z
  .object({ all: z.int32(), lead: z.int32(), customer: z.int32(), mine: z.int32() })
  .meta({ id: 'ContactCounts' });

export type ContactAddress = z.infer<typeof addressSchema>;
export type Contact = z.infer<typeof contactSchema>;
export type ContactDetail = z.infer<typeof contactDetailSchema>;
export type ContactChanges = z.infer<typeof contactChangesSchema>;
export type ContactTagChanges = z.infer<typeof contactTagChangesSchema>;
export type NewContact = z.infer<typeof newContactSchema>;
export type ContactQuery = z.infer<typeof contactQuerySchema>;
export type ContactCounts = z.infer<typeof contactCountsSchema>;

/** The editable fields of a contact, validated and normalized. */
export type ContactValues = Pick<ContactDetail, keyof ContactChanges>;
