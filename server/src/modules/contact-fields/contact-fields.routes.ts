import { createPageSchema } from '../../infrastructure/http/pagination.ts';
import { defineRoute } from '../auth/define-route.ts';
import { selectContactFields } from './contact-fields.repository.ts';
import {
  contactFieldChangesSchema,
  contactFieldParamsSchema,
  contactFieldSchema,
  newContactFieldSchema,
} from './contact-fields.schemas.ts';
import { createContactField, deleteContactField, updateContactField } from './contact-fields.service.ts';

export const listContactFieldsRoute = defineRoute({
  operationId: 'listContactFields',
  method: 'get',
  path: '/contact-fields',
  minimumRole: 'agent',
  response: createPageSchema(contactFieldSchema),
  handler: async (context) => ({ items: await selectContactFields(context), nextCursor: null }),
});

export const createContactFieldRoute = defineRoute({
  operationId: 'createContactField',
  method: 'post',
  path: '/contact-fields',
  minimumRole: 'manager',
  body: newContactFieldSchema,
  response: contactFieldSchema,
  handler: (context, { body }) => createContactField(context, body),
});

export const updateContactFieldRoute = defineRoute({
  operationId: 'updateContactField',
  method: 'patch',
  path: '/contact-fields/:fieldId',
  minimumRole: 'manager',
  params: contactFieldParamsSchema,
  body: contactFieldChangesSchema,
  response: contactFieldSchema,
  handler: (context, { params, body }) => updateContactField(context, params.fieldId, body),
});

export const deleteContactFieldRoute = defineRoute({
  operationId: 'deleteContactField',
  method: 'delete',
  path: '/contact-fields/:fieldId',
  minimumRole: 'manager',
  params: contactFieldParamsSchema,
  handler: (context, { params }) => deleteContactField(context, params.fieldId),
});
