import { z } from 'zod';
import { contactSchema } from '../contacts/contacts.schemas.ts';

export const contactMergeParamsSchema = z.object({ mergeId: z.uuid() });

export const contactPairSchema = z
  .object({
    targetId: z.uuid().meta({ description: 'The contact that survives a merge.' }),
    sourceId: z.uuid(),
  })
  .refine(({ targetId, sourceId }) => targetId.toLowerCase() !== sourceId.toLowerCase(), {
    path: ['sourceId'],
    error: 'expected an id other than targetId',
  });

export const newContactMergeSchema = contactPairSchema
  .safeExtend({
    id: z.uuid(),
    targetVersion: z.int32(),
    sourceVersion: z.int32(),
    sourceFields: z.array(z.string().max(36)).max(100).meta({
      description:
        "The fields that take the source's value: name, org, stage, ownerId, isBlocked, phones and emails (for the primary one), or a custom field's id. An empty field of the target always does.",
    }),
  })
  .meta({ id: 'NewContactMerge' });

export const contactDuplicateSchema = z
  .object({
    id: z.string(),
    reason: z.enum(['unverified_email', 'same_name_and_org', 'same_name']),
    unverifiedEmail: z
      .string()
      .nullable()
      .meta({ description: 'What `source` typed in web chat, if that is the reason.' }),
    target: contactSchema,
    source: contactSchema,
  })
  .meta({ id: 'ContactDuplicate' });

export type ContactPair = z.infer<typeof contactPairSchema>;
export type NewContactMerge = z.infer<typeof newContactMergeSchema>;
export type ContactDuplicate = z.infer<typeof contactDuplicateSchema>;
