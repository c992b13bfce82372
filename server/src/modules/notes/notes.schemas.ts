import { z } from 'zod';
import { timestampSchema, typedTextSchema } from '../../infrastructure/http/common.schemas.ts';
import { pageQuerySchema } from '../../infrastructure/http/pagination.ts';
import { attachmentSchema, storageKeysSchema, textOrFileCheck } from '../files/files.schemas.ts';
import { mentionSchema } from '../mentions/mentions.schemas.ts';

export const noteParamsSchema = z.object({ noteId: z.uuid() });

export const noteParentSchema = z.object({
  contactId: z.uuid().optional().meta({ description: 'Exactly one of contactId and conversationId is required.' }),
  conversationId: z.uuid().optional(),
});

export const noteQuerySchema = pageQuerySchema.extend(noteParentSchema.shape);

export const noteSchema = z
  .object({
    id: z.uuid(),
    contactId: z.uuid().meta({ description: "For a conversation's note, the conversation's current contact." }),
    conversationId: z.uuid().nullable(),
    authorId: z.uuid().nullable().meta({ description: 'Null when an automation wrote the note.' }),
    authorName: z.string().nullable(),
    body: z.string(),
    mentions: z.array(mentionSchema),
    attachments: z.array(attachmentSchema),
    isPinned: z.boolean(),
    createdAt: timestampSchema,
    editedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Note' });

export const noteSummarySchema = z
  .object({
    noteCount: z.int32(),
    pinnedNotes: z.array(noteSchema).meta({ description: 'Of the contact and all its conversations, newest first.' }),
  })
  .meta({ id: 'NoteSummary' });

export const newNoteSchema = noteParentSchema
  .extend({ id: z.uuid(), body: typedTextSchema, storageKeys: storageKeysSchema.optional() })
  .check(textOrFileCheck)
  .meta({ id: 'NewNote' });

export const noteChangesSchema = z
  .object({ body: typedTextSchema.min(1), isPinned: z.boolean() })
  .partial()
  .meta({ id: 'NoteChanges' });

export type Note = z.infer<typeof noteSchema>;
export type NoteParentInput = z.infer<typeof noteParentSchema>;
export type NoteParent = Pick<Note, 'contactId' | 'conversationId'>;
export type NoteQuery = z.infer<typeof noteQuerySchema>;
export type NoteSummary = z.infer<typeof noteSummarySchema>;
export type NewNote = z.infer<typeof newNoteSchema>;
export type NoteChanges = z.infer<typeof noteChangesSchema>;
