import { type Context, type Scope, SYSTEM_ACTOR } from '../../infrastructure/context.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import { getClientAddress } from '../../infrastructure/http/request-identity.ts';
import type { PublicContext } from '../../infrastructure/http/route.ts';
import type { Runtime } from '../../infrastructure/runtime.ts';
import { createSecretToken, hashSecretToken } from '../../infrastructure/secret-token.ts';
import { findChannelByWidgetKey } from '../channels/channels.repository.ts';
import { assertOriginAllowed } from './webchat.policy.ts';
import { findVisitorByToken, insertWebchatSession, type Visitor } from './webchat.repository.ts';
import type { NewWebchatSession } from './webchat.schemas.ts';

export interface VisitorScope extends Scope {
  visitor: Visitor;
}

export type VisitorContext = Context<VisitorScope>;

/** No contact exists until the visitor sends a message. */
export async function createWebchatSession(
  context: PublicContext,
  { widgetKey, name, email }: NewWebchatSession,
): Promise<{ token: string }> {
  await context.rateLimiter.consumeAttempt(
    { name: 'webchat_session', maxCount: context.config.WEBCHAT_SESSIONS_PER_ADDRESS, windowSeconds: 3600 },
    getClientAddress(context.request),
  );
  const {
    id: channelId,
    companyId,
    settings,
  } = requireRecord(await findChannelByWidgetKey(context, widgetKey), 'Channel');
  assertOriginAllowed(settings, context.request.headers.origin);

  const token = createSecretToken();
  await insertWebchatSession(context, { companyId, channelId, name, email, tokenHash: hashSecretToken(token) });
  return { token };
}

export async function authenticateVisitor(runtime: Runtime, token: string, origin?: string): Promise<VisitorScope> {
  const visitor = await findVisitorByToken(runtime, hashSecretToken(token));
  if (!visitor) throw new ApiError('unauthenticated', 'The web chat token is invalid.');
  assertOriginAllowed(visitor.channelSettings, origin);
  return { companyId: visitor.companyId, actor: SYSTEM_ACTOR, visitor };
}

export async function consumeVisitorQuota(runtime: Runtime, visitorId: string, address: string): Promise<void> {
  const { rateLimiter, config } = runtime;
  await Promise.all([
    rateLimiter.consumeAttempt(
      { name: 'webchat_visitor', maxCount: config.WEBCHAT_MESSAGES_PER_VISITOR, windowSeconds: 60 },
      visitorId,
    ),
    rateLimiter.consumeAttempt(
      { name: 'webchat_address', maxCount: config.WEBCHAT_MESSAGES_PER_ADDRESS, windowSeconds: 60 },
      address,
    ),
  ]);
}
