import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../infrastructure/http/pagination.ts';
import { defineRoute } from '../auth/define-route.ts';
import {
  contactDuplicateSchema,
  contactMergeParamsSchema,
  contactPairSchema,
  newContactMergeSchema,
} from './contact-merges.schemas.ts';
import { mergeContacts } from './contact-merges.service.ts';
import { countDuplicates, selectDuplicatePage } from './duplicates.repository.ts';
import { dismissDuplicate } from './duplicates.service.ts';
import { undoContactMerge } from './merge-undo.service.ts';

export const listContactDuplicatesRoute = defineRoute({
  operationId: 'listContactDuplicates',
  method: 'get',
  path: '/contact-duplicates',
  minimumRole: 'agent',
  query: pageQuerySchema,
  response: createPageSchema(contactDuplicateSchema),
  handler: (context, { query }) => selectDuplicatePage(context, query),
});

export const countContactDuplicatesRoute = defineRoute({
  operationId: 'countContactDuplicates',
  method: 'get',
  path: '/contact-duplicates/count',
  minimumRole: 'agent',
  response: z.object({ count: z.int32() }),
  handler: (context) => countDuplicates(context),
});

export const dismissContactDuplicateRoute = defineRoute({
  operationId: 'dismissContactDuplicate',
  method: 'post',
  path: '/contact-duplicates/dismissals',
  minimumRole: 'agent',
  body: contactPairSchema,
  handler: (context, { body }) => dismissDuplicate(context, body),
});

export const mergeContactsRoute = defineRoute({
  operationId: 'mergeContacts',
  method: 'post',
  path: '/contact-merges',
  minimumRole: 'agent',
  body: newContactMergeSchema,
  handler: (context, { body }) => mergeContacts(context, body),
});

export const undoContactMergeRoute = defineRoute({
  operationId: 'undoContactMerge',
  method: 'delete',
  path: '/contact-merges/:mergeId',
  minimumRole: 'agent',
  params: contactMergeParamsSchema,
  handler: (context, { params }) => undoContactMerge(context, params.mergeId),
});
