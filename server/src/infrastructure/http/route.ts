import type { Request, Response } from 'express';
import type { z } from 'zod';
import { type Context, createReadContext, type Scope } from '../context.ts';
import type { MemberRole } from '../database/schema.generated.ts';
import { runInTransaction } from '../database/transaction.ts';
import type { Runtime } from '../runtime.ts';
import { parseInput } from './api-error.ts';
import type { SerializedJson } from './serialized-json.ts';

/** Who may call a route: anyone, any signed-in account, a web chat visitor, or a member with at least this role. */
export type RouteAccess = 'public' | 'account' | 'visitor' | MemberRole;

interface RouteContract<TParams = unknown, TQuery = unknown, TBody = unknown, TResponse = unknown> {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  params?: z.ZodType<TParams>;
  query?: z.ZodType<TQuery>;
  body?: z.ZodType<TBody>;
  /** A route without a response schema answers 204. */
  response?: z.ZodType<TResponse>;
}

export interface RouteDefinition<TContext, TParams, TQuery, TBody, TResponse> extends RouteContract<
  TParams,
  TQuery,
  TBody,
  TResponse
> {
  handler: (
    context: TContext,
    input: { params: TParams; query: TQuery; body: TBody },
  ) => Promise<NoInfer<TResponse | SerializedJson<TResponse>>>;
}

export interface ScopedRouteDefinition<TScope extends Scope, TParams, TQuery, TBody, TResponse> extends RouteDefinition<
  Context<TScope>,
  TParams,
  TQuery,
  TBody,
  TResponse
> {
  /** Defaults to true for every method but GET. Set it to false when the handler waits on another system. */
  isTransactional?: boolean;
}

export interface PublicContext extends Runtime {
  request: Request;
  response: Response;
}

export interface Route extends RouteContract {
  access: RouteAccess;
  execute: (context: PublicContext) => Promise<unknown>;
}

function parseRequest<TParams, TQuery, TBody>(
  contract: RouteContract<TParams, TQuery, TBody>,
  request: Request,
): { params: TParams; query: TQuery; body: TBody } {
  // A part without a schema has the type `unknown`, which `undefined` satisfies.
  return {
    params: (contract.params && parseInput(contract.params, request.params)) as TParams,
    query: (contract.query && parseInput(contract.query, request.query)) as TQuery,
    body: (contract.body && parseInput(contract.body, request.body ?? {})) as TBody,
  };
}

/** Declares a route that has no company: sign-in, sign-up and the like. */
export function definePublicRoute<TParams, TQuery, TBody, TResponse>(
  definition: RouteDefinition<PublicContext, TParams, TQuery, TBody, TResponse>,
): Route {
  return createAuthenticatedRoute(definition, 'public', (context) => Promise.resolve(context));
}

/** Authenticates before it validates, so that an anonymous caller learns nothing about the input. */
export function createAuthenticatedRoute<TContext, TParams, TQuery, TBody, TResponse>(
  { handler, ...contract }: RouteDefinition<TContext, TParams, TQuery, TBody, TResponse>,
  access: RouteAccess,
  authenticate: (context: PublicContext) => Promise<TContext>,
): Route {
  return {
    ...contract,
    access,
    execute: async (context) => handler(await authenticate(context), parseRequest(contract, context.request)),
  };
}

/** Builds a route whose handler runs within one company, in a transaction if it writes. */
export function createScopedRoute<TScope extends Scope, TParams, TQuery, TBody, TResponse>(
  definition: ScopedRouteDefinition<TScope, TParams, TQuery, TBody, TResponse>,
  access: RouteAccess,
  authenticate: (context: PublicContext) => Promise<TScope>,
): Route {
  const { handler, isTransactional = definition.method !== 'get', ...contract } = definition;

  async function executeRoute(publicContext: PublicContext): Promise<unknown> {
    const scope = await authenticate(publicContext);
    const input = parseRequest(contract, publicContext.request);
    return isTransactional
      ? runInTransaction(publicContext, scope, (context) => handler(context, input))
      : handler(createReadContext(publicContext, scope), input);
  }

  return { ...contract, access, execute: executeRoute };
}
