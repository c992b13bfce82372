import { toUSVString } from 'node:util';
import express, { type RequestHandler, type Response, Router } from 'express';
import { getCompiledSchema } from '../compiled-schema.ts';
import type { Runtime } from '../runtime.ts';
import type { Route } from './route.ts';
import { SerializedJson } from './serialized-json.ts';

// An input's length limit can cut an emoji in half, and PostgreSQL refuses the remaining surrogate in JSON.
function replaceUnpairedSurrogates(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? toUSVString(value) : value;
}

const parseJsonBody = express.json({ limit: '1mb', reviver: replaceUnpairedSurrogates });

// Express's response.json() copies the body once more, for an ETag that the API does not send.
function sendJson(response: Response, json: string | Buffer): void {
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.end(json);
}

function createRouteHandler(runtime: Runtime, route: Route): RequestHandler {
  return async (request, response) => {
    response.setHeader('Cache-Control', 'no-store');
    const result = await route.execute({ request, response, ...runtime });
    if (!route.response) response.status(204).end();
    else if (result instanceof SerializedJson) sendJson(response, result.bytes);
    // Parsing strips undeclared properties, so that a column added to a query cannot leak.
    else sendJson(response, JSON.stringify(getCompiledSchema(route.response).parse(result)));
  };
}

function countPathParams(route: Route): number {
  return route.path.split('/:').length - 1;
}

function getFirstSegment(path: string): string {
  return path.split('/', 2)[1] ?? '';
}

/** Express tries a router's routes one by one, so each first path segment gets a router of its own. */
export function createApiRouter(runtime: Runtime, routes: Route[]): RequestHandler {
  const routersBySegment = new Map<string, Router>();
  // Express takes the first match, so /conversations/counts must precede /conversations/:conversationId.
  for (const route of routes.toSorted((first, second) => countPathParams(first) - countPathParams(second))) {
    const segment = getFirstSegment(route.path);
    const router = routersBySegment.get(segment) ?? Router();
    router[route.method](route.path, route.body ? [parseJsonBody] : [], createRouteHandler(runtime, route));
    routersBySegment.set(segment, router);
  }

  return (request, response, next) => {
    const router = routersBySegment.get(getFirstSegment(request.path));
    if (router) router(request, response, next);
    else next();
  };
}
