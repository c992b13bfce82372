import { createPageSchema, pageQuerySchema } from '../../infrastructure/http/pagination.ts';
import { defineRoute } from '../auth/define-route.ts';
import {
  contactImportDetailSchema,
  contactImportSchema,
  importMappingSchema,
  importParamsSchema,
  importRowQuerySchema,
  importRowSchema,
  newContactImportSchema,
} from './contact-imports.schemas.ts';
import {
  deleteImport,
  getImport,
  listImportRows,
  listImports,
  startImport,
  startPreview,
} from './contact-imports.service.ts';
import { createImport } from './import-creation.service.ts';

export const listContactImportsRoute = defineRoute({
  operationId: 'listContactImports',
  method: 'get',
  path: '/contact-imports',
  minimumRole: 'agent',
  query: pageQuerySchema,
  response: createPageSchema(contactImportSchema),
  handler: (context, { query }) => listImports(context, query),
});

export const createContactImportRoute = defineRoute({
  operationId: 'createContactImport',
  method: 'post',
  path: '/contact-imports',
  minimumRole: 'agent',
  isTransactional: false,
  body: newContactImportSchema,
  response: contactImportDetailSchema,
  handler: async (context, { body }) => {
    await createImport(context, body);
    return getImport(context, body.id);
  },
});

export const getContactImportRoute = defineRoute({
  operationId: 'getContactImport',
  method: 'get',
  path: '/contact-imports/:importId',
  minimumRole: 'agent',
  params: importParamsSchema,
  response: contactImportDetailSchema,
  handler: (context, { params }) => getImport(context, params.importId),
});

export const listContactImportRowsRoute = defineRoute({
  operationId: 'listContactImportRows',
  method: 'get',
  path: '/contact-imports/:importId/rows',
  minimumRole: 'agent',
  params: importParamsSchema,
  query: importRowQuerySchema,
  response: createPageSchema(importRowSchema),
  handler: (context, { params, query }) => listImportRows(context, params.importId, query),
});

export const previewContactImportRoute = defineRoute({
  operationId: 'previewContactImport',
  method: 'post',
  path: '/contact-imports/:importId/preview',
  minimumRole: 'agent',
  params: importParamsSchema,
  body: importMappingSchema,
  handler: (context, { params, body }) => startPreview(context, params.importId, body),
});

export const startContactImportRoute = defineRoute({
  operationId: 'startContactImport',
  method: 'post',
  path: '/contact-imports/:importId/start',
  minimumRole: 'agent',
  params: importParamsSchema,
  handler: (context, { params }) => startImport(context, params.importId),
});

export const deleteContactImportRoute = defineRoute({
  operationId: 'deleteContactImport',
  method: 'delete',
  path: '/contact-imports/:importId',
  minimumRole: 'agent',
  params: importParamsSchema,
  handler: (context, { params }) => deleteImport(context, params.importId),
});
