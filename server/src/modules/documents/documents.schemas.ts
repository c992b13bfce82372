import { z } from 'zod';
import { timestampSchema } from '../../infrastructure/http/common.schemas.ts';
import { pageQuerySchema } from '../../infrastructure/http/pagination.ts';
import { searchTermSchema } from '../../infrastructure/search/search.schemas.ts';
import { attachmentSchema } from '../files/files.schemas.ts';

const MAX_NAME_LENGTH = 100;
const MAX_ID_COUNT = 100;

const idListSchema = z.array(z.uuid().toLowerCase()).max(MAX_ID_COUNT);

export const entryNameSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_NAME_LENGTH)
  .regex(/^[^/\\]*$/, 'expected no slash or backslash');

export const directoryIdSchema = z.uuid().toLowerCase().nullable().meta({ description: 'Null for the root.' });

const documentFormatSchema = z
  .enum(['pdf', 'image', 'audio', 'video', 'spreadsheet', 'presentation', 'archive', 'file'])
  .meta({ id: 'DocumentFormat' });

export const documentSchema = attachmentSchema
  .extend({
    type: z.literal('document'),
    id: z.uuid(),
    directoryId: directoryIdSchema,
    folderPath: z.string().meta({ description: '"/" for the root, otherwise like "/Sales/Contracts".' }),
    format: documentFormatSchema,
    visibleToTeamIds: z.array(z.uuid()).meta({ description: 'Empty means everyone. It can name a deleted team.' }),
    updatedAt: timestampSchema,
    shareUrl: z.string().meta({ description: 'Never changes, and grants no access.' }),
  })
  .meta({ id: 'Document' });

export const documentParamsSchema = z.object({ documentId: z.uuid().toLowerCase() });

export const documentSearchSchema = pageQuerySchema.extend({ term: searchTermSchema.optional() });

export const documentLookupSchema = z.object({ documentIds: idListSchema });

const documentInputSchema = z.object({
  name: entryNameSchema.optional().meta({ description: "The file's extension is appended when it is missing." }),
  directoryId: directoryIdSchema,
  storageKey: z.uuid().toLowerCase(),
  visibleToTeamIds: idListSchema,
});

export const newDocumentSchema = documentInputSchema.extend({ id: z.uuid().toLowerCase() }).meta({ id: 'NewDocument' });

export const documentChangesSchema = documentInputSchema.partial().meta({ id: 'DocumentChanges' });

export const documentShareSchema = z.object({
  id: z.uuid().meta({ description: "The chat message's id." }),
  threadId: z.uuid(),
});

export type Document = z.infer<typeof documentSchema>;
export type DocumentFormat = z.infer<typeof documentFormatSchema>;
export type DocumentSearch = z.infer<typeof documentSearchSchema>;
export type DocumentShare = z.infer<typeof documentShareSchema>;
export type NewDocument = z.infer<typeof newDocumentSchema>;
export type DocumentChanges = z.infer<typeof documentChangesSchema>;
