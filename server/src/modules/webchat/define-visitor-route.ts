import { getBearerToken, getClientAddress } from '../../infrastructure/http/request-identity.ts';
import { createScopedRoute, type Route, type ScopedRouteDefinition } from '../../infrastructure/http/route.ts';
import { authenticateVisitor, consumeVisitorQuota, type VisitorScope } from './webchat-sessions.service.ts';

/** Declares a route that takes a web chat session's token. `isRateLimited` counts the call as a message. */
export function defineVisitorRoute<TParams, TQuery, TBody, TResponse>({
  isRateLimited = false,
  ...definition
}: ScopedRouteDefinition<VisitorScope, TParams, TQuery, TBody, TResponse> & { isRateLimited?: boolean }): Route {
  return createScopedRoute(definition, 'visitor', async (context) => {
    const scope = await authenticateVisitor(context, getBearerToken(context.request), context.request.headers.origin);
    if (isRateLimited) await consumeVisitorQuota(context, scope.visitor.id, getClientAddress(context.request));
    return scope;
  });
}
