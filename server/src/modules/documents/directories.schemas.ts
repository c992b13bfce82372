import { z } from 'zod';
import { pageQuerySchema } from '../../infrastructure/http/pagination.ts';
import { directoryIdSchema, documentSchema, entryNameSchema } from './documents.schemas.ts';

export const MAX_COUNTED_DOCUMENTS = 100;

export const directorySchema = z
  .object({
    type: z.literal('directory'),
    id: z.uuid(),
    parentId: directoryIdSchema,
    name: z.string(),
    ancestors: z.array(z.object({ id: z.uuid(), name: z.string() })).meta({ description: 'Topmost first.' }),
    documentCount: z
      .int32()
      .meta({ description: `The documents at any depth that the caller can see, up to ${MAX_COUNTED_DOCUMENTS}.` }),
  })
  .meta({ id: 'DocumentDirectory' });

export const directoryEntrySchema = z
  .discriminatedUnion('type', [directorySchema, documentSchema])
  .meta({ id: 'DirectoryEntry' });

export const directoryEntryQuerySchema = pageQuerySchema.extend({
  directoryId: z.uuid().optional().meta({ description: 'Absent for the root.' }),
});

export const directoryParamsSchema = z.object({ directoryId: z.uuid().toLowerCase() });

const directoryInputSchema = z.object({ parentId: directoryIdSchema, name: entryNameSchema });

export const newDirectorySchema = directoryInputSchema
  .extend({ id: z.uuid().toLowerCase() })
  .meta({ id: 'NewDocumentDirectory' });

export const directoryChangesSchema = directoryInputSchema.partial().meta({ id: 'DocumentDirectoryChanges' });

export type Directory = z.infer<typeof directorySchema>;
export type DirectoryEntry = z.infer<typeof directoryEntrySchema>;
export type DirectoryEntryQuery = z.infer<typeof directoryEntryQuerySchema>;
export type NewDirectory = z.infer<typeof newDirectorySchema>;
export type DirectoryChanges = z.infer<typeof directoryChangesSchema>;
