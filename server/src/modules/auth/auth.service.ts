import type { RequestContext } from '../../infrastructure/context.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import { getClientAddress } from '../../infrastructure/http/request-identity.ts';
import type { PublicContext } from '../../infrastructure/http/route.ts';
import type { Runtime } from '../../infrastructure/runtime.ts';
import { selectCurrentCompany } from '../companies/companies.repository.ts';
import { getMember } from '../members/members.service.ts';
import type { Credentials, LoginResult, Profile } from './auth.schemas.ts';
import { createVerifiedSession, type IdentityProof } from './sessions.service.ts';
import { type Membership, selectMemberships } from './users.repository.ts';
import { LOGIN_WINDOW_SECONDS, verifyCredentials } from './users.service.ts';

function isActiveMembership(membership: Membership): boolean {
  return membership.status === 'active';
}

export async function logIn(context: PublicContext, credentials: Credentials): Promise<LoginResult> {
  await context.rateLimiter.consumeAttempt(
    { name: 'login_address', maxCount: context.config.LOGIN_ATTEMPTS_PER_ADDRESS, windowSeconds: LOGIN_WINDOW_SECONDS },
    getClientAddress(context.request),
  );
  const user = await verifyCredentials(context, credentials);

  const memberships = await selectMemberships(context, user.id);
  const companies = memberships.filter(isActiveMembership);
  if (companies.length === 0 && memberships.some(({ status }) => status === 'disabled')) {
    throw new ApiError('member_disabled', 'The account is disabled in all of its companies.');
  }

  const onlyCompany = companies.length === 1 ? companies[0] : undefined;
  const proof = { userId: user.id, passwordHash: user.passwordHash };
  return { ...(await createVerifiedSession(context, proof, onlyCompany?.memberId ?? null)), companies };
}

/** A session never changes company: this starts another, so a lost response leaves the caller's session intact. */
export async function selectCompany(runtime: Runtime, proof: IdentityProof, companyId: string): Promise<LoginResult> {
  const companies = (await selectMemberships(runtime, proof.userId)).filter(isActiveMembership);
  const selectedCompany = companies.find(({ id }) => id === companyId);
  const { memberId } = requireRecord(selectedCompany, 'Company');
  return { ...(await createVerifiedSession(runtime, proof, memberId)), companies };
}

export async function getProfile(context: RequestContext): Promise<Profile> {
  const [member, company, memberships] = await Promise.all([
    getMember(context, context.actor.id),
    selectCurrentCompany(context),
    selectMemberships(context, context.userId),
  ]);
  return { member, company, companies: memberships.filter(isActiveMembership) };
}
