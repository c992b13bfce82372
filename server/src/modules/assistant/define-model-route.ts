import { millisecondsInSecond } from 'date-fns/constants';
import type { Context, MemberScope } from '../../infrastructure/context.ts';
import type { MemberRole } from '../../infrastructure/database/schema.generated.ts';
import { getBearerToken } from '../../infrastructure/http/request-identity.ts';
import {
  createScopedRoute,
  type PublicContext,
  type Route,
  type RouteDefinition,
} from '../../infrastructure/http/route.ts';
import { authenticateMember } from '../auth/sessions.service.ts';
import { assertHasRole } from '../members/members.policy.ts';

type ModelScope = MemberScope & { signal: AbortSignal };

/** `signal` aborts when the client disconnects, after MODEL_TIMEOUT_SECONDS, or at shutdown. */
export type ModelContext = Context<ModelScope>;

function createRequestSignal({ config, response, shutdownSignal }: PublicContext): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), config.MODEL_TIMEOUT_SECONDS * millisecondsInSecond);
  response.once('close', () => {
    clearTimeout(timer);
    controller.abort();
  });
  // A model can outlast the shutdown timeout, which would leave the client without a response.
  return AbortSignal.any([controller.signal, shutdownSignal]);
}

/** Declares a member route that waits on a model: it holds no transaction, and it can be cancelled. */
export function defineModelRoute<TParams, TQuery, TBody, TResponse>({
  minimumRole,
  ...definition
}: RouteDefinition<ModelContext, TParams, TQuery, TBody, TResponse> & { minimumRole: MemberRole }): Route {
  async function authenticateCaller(context: PublicContext): Promise<ModelScope> {
    const signal = createRequestSignal(context);
    const scope = await authenticateMember(context, getBearerToken(context.request));
    assertHasRole(scope.actor, minimumRole);
    return { ...scope, signal };
  }

  return createScopedRoute({ ...definition, isTransactional: false }, minimumRole, authenticateCaller);
}
