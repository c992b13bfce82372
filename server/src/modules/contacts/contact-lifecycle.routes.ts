import { z } from 'zod';
import { defineRoute } from '../auth/define-route.ts';
import { setContactBlocked } from './contact-blocking.service.ts';
import { createContactArchiveUrl } from './contact-data-export.service.ts';
import { deleteContact, restoreContact } from './contact-deletion.service.ts';
import { eraseContact } from './contact-erasure.service.ts';
import { contactParamsSchema } from './contacts.schemas.ts';

export const setContactBlockedRoute = defineRoute({
  operationId: 'setContactBlocked',
  method: 'put',
  path: '/contacts/:contactId/block',
  minimumRole: 'agent',
  params: contactParamsSchema,
  body: z.object({ isBlocked: z.boolean() }),
  handler: (context, { params, body }) => setContactBlocked(context, params.contactId, body.isBlocked),
});

export const deleteContactRoute = defineRoute({
  operationId: 'deleteContact',
  method: 'delete',
  path: '/contacts/:contactId',
  minimumRole: 'agent',
  params: contactParamsSchema,
  handler: (context, { params }) => deleteContact(context, params.contactId),
});

export const restoreContactRoute = defineRoute({
  operationId: 'restoreContact',
  method: 'post',
  path: '/contacts/:contactId/restore',
  minimumRole: 'agent',
  params: contactParamsSchema,
  handler: (context, { params }) => restoreContact(context, params.contactId),
});

export const exportContactDataRoute = defineRoute({
  operationId: 'exportContactData',
  method: 'get',
  path: '/contacts/:contactId/export',
  minimumRole: 'manager',
  params: contactParamsSchema,
  response: z.object({ url: z.string().meta({ description: 'Downloads a ZIP archive, for 5 minutes.' }) }),
  handler: (context, { params }) => createContactArchiveUrl(context, params.contactId),
});

export const eraseContactRoute = defineRoute({
  operationId: 'eraseContact',
  method: 'post',
  path: '/contacts/:contactId/erase',
  minimumRole: 'manager',
  params: contactParamsSchema,
  handler: (context, { params }) => eraseContact(context, params.contactId),
});
