import { createPageSchema } from '../../infrastructure/http/pagination.ts';
import { defineRoute } from '../auth/define-route.ts';
import {
  newNoteSchema,
  noteChangesSchema,
  noteParamsSchema,
  noteParentSchema,
  noteQuerySchema,
  noteSchema,
  noteSummarySchema,
} from './notes.schemas.ts';
import { createNote, deleteNote, getNoteSummary, listNotes, updateNote } from './notes.service.ts';

export const listNotesRoute = defineRoute({
  operationId: 'listNotes',
  method: 'get',
  path: '/notes',
  minimumRole: 'agent',
  query: noteQuerySchema,
  response: createPageSchema(noteSchema),
  handler: (context, { query }) => listNotes(context, query),
});

export const getNoteSummaryRoute = defineRoute({
  operationId: 'getNoteSummary',
  method: 'get',
  path: '/notes/summary',
  minimumRole: 'agent',
  query: noteParentSchema,
  response: noteSummarySchema,
  handler: (context, { query }) => getNoteSummary(context, query),
});

export const createNoteRoute = defineRoute({
  operationId: 'createNote',
  method: 'post',
  path: '/notes',
  minimumRole: 'agent',
  body: newNoteSchema,
  response: noteSchema,
  handler: (context, { body }) => createNote(context, body),
});

export const updateNoteRoute = defineRoute({
  operationId: 'updateNote',
  method: 'patch',
  path: '/notes/:noteId',
  minimumRole: 'agent',
  params: noteParamsSchema,
  body: noteChangesSchema,
  response: noteSchema,
  handler: (context, { params, body }) => updateNote(context, params.noteId, body),
});

export const deleteNoteRoute = defineRoute({
  operationId: 'deleteNote',
  method: 'delete',
  path: '/notes/:noteId',
  minimumRole: 'agent',
  params: noteParamsSchema,
  handler: (context, { params }) => deleteNote(context, params.noteId),
});
