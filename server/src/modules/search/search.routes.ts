import { createPageSchema } from '../../infrastructure/http/pagination.ts';
import { defineRoute } from '../auth/define-route.ts';
import { messageMatchSchema, messageSearchQuerySchema, noteMatchSchema, searchQuerySchema } from './search.schemas.ts';
import { searchMessages, searchNotes } from './search.service.ts';

export const searchMessagesRoute = defineRoute({
  operationId: 'searchMessages',
  method: 'get',
  path: '/search/messages',
  minimumRole: 'agent',
  query: messageSearchQuerySchema,
  response: createPageSchema(messageMatchSchema),
  handler: (context, { query }) => searchMessages(context, query),
});

export const searchNotesRoute = defineRoute({
  operationId: 'searchNotes',
  method: 'get',
  path: '/search/notes',
  minimumRole: 'agent',
  query: searchQuerySchema,
  response: createPageSchema(noteMatchSchema),
  handler: (context, { query }) => searchNotes(context, query),
});
