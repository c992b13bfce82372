import { z } from 'zod';

const MAX_TAG_NAME_LENGTH = 40;
const MAX_TAG_IDS_PER_REQUEST = 100;

const tagToneSchema = z
  .enum(['neutral', 'primary', 'teal', 'success', 'warning', 'danger', 'violet'])
  .meta({ id: 'TagTone' });

export const tagSchema = z.object({ id: z.uuid(), name: z.string(), tone: tagToneSchema }).meta({ id: 'Tag' });

export const newTagSchema = z
  .object({ id: z.uuid(), name: z.string().trim().min(1).max(MAX_TAG_NAME_LENGTH), tone: tagToneSchema })
  .meta({ id: 'NewTag' });

export const tagParamsSchema = z.object({ tagId: z.uuid() });

export const tagChangesSchema = newTagSchema.omit({ id: true }).meta({ id: 'TagChanges' });

export const tagIdsSchema = z.array(z.uuid()).max(MAX_TAG_IDS_PER_REQUEST);

export type Tag = z.infer<typeof tagSchema>;
