import type { MemberScope } from '../../infrastructure/context.ts';
import type { MemberRole } from '../../infrastructure/database/schema.generated.ts';
import { getBearerToken } from '../../infrastructure/http/request-identity.ts';
import {
  createAuthenticatedRoute,
  createScopedRoute,
  type PublicContext,
  type Route,
  type RouteDefinition,
  type ScopedRouteDefinition,
} from '../../infrastructure/http/route.ts';
import { assertHasRole } from '../members/members.policy.ts';
import { authenticateMember, authenticateSession } from './sessions.service.ts';

type AccountContext = PublicContext & { account: { userId: string; sessionId: string } };

/** Declares a route for signed-in members. The declaration drives authorization, validation, types and OpenAPI. */
export function defineRoute<TParams, TQuery, TBody, TResponse>({
  minimumRole,
  ...definition
}: ScopedRouteDefinition<MemberScope, TParams, TQuery, TBody, TResponse> & { minimumRole: MemberRole }): Route {
  return createScopedRoute(definition, minimumRole, async (context) => {
    const scope = await authenticateMember(context, getBearerToken(context.request));
    assertHasRole(scope.actor, minimumRole);
    return scope;
  });
}

/** Declares a route for a signed-in account that need not have selected a company. */
export function defineAccountRoute<TParams, TQuery, TBody, TResponse>(
  definition: RouteDefinition<AccountContext, TParams, TQuery, TBody, TResponse>,
): Route {
  return createAuthenticatedRoute(definition, 'account', async (context) => {
    const { id: sessionId, userId } = await authenticateSession(context, getBearerToken(context.request));
    return { ...context, account: { userId, sessionId } };
  });
}
