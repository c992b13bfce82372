import type { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponseObject,
} from 'zod-openapi';
import { resourceChangedEvent } from '../realtime/resource-changed.ts';
import { createEventMapSchema, type SocketEvent } from '../realtime/socket-event.ts';
import type { ServerModule } from '../server-module.ts';
import { errorResponseSchema } from './api-error.ts';
import type { Route } from './route.ts';

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const successResponse = route.response
    ? { 200: { description: 'Success', content: { 'application/json': { schema: route.response } } } }
    : { 204: { description: 'Success' } };

  return {
    operationId: route.operationId,
    description: `Access: ${route.access}.`,
    security: route.access === 'public' ? [] : [{ bearerToken: [] }],
    requestParams: {
      ...(route.params && { path: route.params as z.ZodObject }),
      ...(route.query && { query: route.query as z.ZodObject }),
    },
    requestBody: route.body && { required: true, content: { 'application/json': { schema: route.body } } },
    responses: {
      ...(successResponse as ZodOpenApiOperationObject['responses']),
      default: { description: 'Error', content: { 'application/json': { schema: errorResponseSchema } } },
    },
  };
}

function describeSocketEvents(id: string, events: SocketEvent<unknown>[], namespace: string): ZodOpenApiResponseObject {
  const schema = createEventMapSchema(events.filter((event) => event.namespace === namespace)).meta({ id });
  return {
    description: `The payloads of Socket.IO events in the namespace ${namespace}, by event name.`,
    content: { 'application/json': { schema } },
  };
}

export function createOpenApiDocument(modules: ServerModule[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of modules.flatMap((module) => module.routes ?? [])) {
    const templatePath = route.path.replace(/:(\w+)/g, '{$1}');
    paths[templatePath] = { ...paths[templatePath], [route.method]: describeOperation(route) };
  }

  const socketEvents = [resourceChangedEvent, ...modules.flatMap((module) => module.socketEvents ?? [])];
  const clientEvents = modules.flatMap((module) => module.clientEvents ?? []);

  return createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Kontor API', version: '1.0.0' },
      paths,
      components: {
        schemas: Object.fromEntries(modules.flatMap((module) => Object.entries(module.publishedSchemas ?? {}))),
        securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
        responses: {
          ServerEvents: describeSocketEvents('ServerSocketEvents', socketEvents, '/'),
          ClientEvents: describeSocketEvents('ClientSocketEvents', clientEvents, '/'),
          VisitorServerEvents: describeSocketEvents('VisitorServerSocketEvents', socketEvents, '/webchat'),
          VisitorClientEvents: describeSocketEvents('VisitorClientSocketEvents', clientEvents, '/webchat'),
        },
      },
    },
    {
      // `format` says the same as zod's long patterns, which the generated clients would repeat for every field.
      override: ({ jsonSchema }) => {
        if (jsonSchema.format) delete jsonSchema.pattern;
      },
    },
  );
}
