import { createPageSchema } from '../../infrastructure/http/pagination.ts';
import { defineRoute } from '../auth/define-route.ts';
import { selectContactCounts, selectContactPage } from './contact-list.repository.ts';
import { updateContactTags } from './contact-tags.service.ts';
import {
  contactCountsSchema,
  contactDetailSchema,
  contactParamsSchema,
  contactQuerySchema,
  contactSchema,
  contactTagChangesSchema,
  contactUpdateSchema,
  newContactSchema,
} from './contacts.schemas.ts';
import { createContact, getSurvivingContact, updateContact } from './contacts.service.ts';

export const listContactsRoute = defineRoute({
  operationId: 'listContacts',
  method: 'get',
  path: '/contacts',
  minimumRole: 'agent',
  query: contactQuerySchema,
  response: createPageSchema(contactSchema),
  handler: (context, { query }) => selectContactPage(context, query),
});

export const getContactCountsRoute = defineRoute({
  operationId: 'getContactCounts',
  method: 'get',
  path: '/contacts/counts',
  minimumRole: 'agent',
  response: contactCountsSchema,
  handler: (context) => selectContactCounts(context),
});

export const createContactRoute = defineRoute({
  operationId: 'createContact',
  method: 'post',
  path: '/contacts',
  minimumRole: 'agent',
  body: newContactSchema,
  response: contactDetailSchema,
  handler: (context, { body }) => createContact(context, body),
});

export const getContactRoute = defineRoute({
  operationId: 'getContact',
  method: 'get',
  path: '/contacts/:contactId',
  minimumRole: 'agent',
  params: contactParamsSchema,
  response: contactDetailSchema,
  handler: (context, { params }) => getSurvivingContact(context, params.contactId),
});

export const updateContactRoute = defineRoute({
  operationId: 'updateContact',
  method: 'patch',
  path: '/contacts/:contactId',
  minimumRole: 'agent',
  params: contactParamsSchema,
  body: contactUpdateSchema,
  response: contactDetailSchema,
  handler: (context, { params, body }) => updateContact(context, params.contactId, body),
});

export const updateContactTagsRoute = defineRoute({
  operationId: 'updateContactTags',
  method: 'patch',
  path: '/contacts/:contactId/tags',
  minimumRole: 'agent',
  params: contactParamsSchema,
  body: contactTagChangesSchema,
  handler: (context, { params, body }) => updateContactTags(context, params.contactId, body),
});
