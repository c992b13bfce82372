import { hash } from '@node-rs/argon2';
import { type Context, createReadContext, SYSTEM_ACTOR } from '../../infrastructure/context.ts';
import { runInTransaction } from '../../infrastructure/database/transaction.ts';
import { recordDomainEvent } from '../../infrastructure/events/domain-event.ts';
import { ApiError, parseInput } from '../../infrastructure/http/api-error.ts';
import type { Runtime } from '../../infrastructure/runtime.ts';
import { hashSecretToken } from '../../infrastructure/secret-token.ts';
import { selectCompany } from '../auth/auth.service.ts';
import { findUserByEmail, insertUserIfAbsent, type UserRow } from '../auth/users.repository.ts';
import { verifyCredentials } from '../auth/users.service.ts';
import { selectCurrentCompany } from '../companies/companies.repository.ts';
import { createMember, getMember } from '../members/members.service.ts';
import { newPasswordInputSchema } from '../passwords/passwords.schemas.ts';
import { replaceMemberTeams } from '../teams/teams.repository.ts';
import { findInvitationByToken, type InvitationRow, markInvitationAccepted } from './invitations.repository.ts';
import type { AcceptedInvitation, InvitationAcceptance, InvitationPreview } from './invitations.schemas.ts';
import { lockInvitations } from './invitations.service.ts';

async function getUsableInvitation(runtime: Runtime, token: string): Promise<InvitationRow> {
  const invitation = await findInvitationByToken(runtime, hashSecretToken(token));
  if (invitation?.acceptedAt) throw new ApiError('invitation_used', 'The invitation has already been accepted.');
  if (!invitation || invitation.isExpired)
    throw new ApiError('invitation_expired', 'token: unknown, revoked or expired.');
  return invitation;
}

export async function previewInvitation(runtime: Runtime, token: string): Promise<InvitationPreview> {
  const invitation = await getUsableInvitation(runtime, token);
  const context = createReadContext(runtime, { companyId: invitation.companyId, actor: SYSTEM_ACTOR });
  const [company, inviter, user] = await Promise.all([
    selectCurrentCompany(context),
    getMember(context, invitation.inviterId),
    findUserByEmail(context, invitation.email),
  ]);
  return { ...invitation, companyName: company.name, inviter, hasAccount: user !== undefined };
}

/** An existing account must present its password: an invitation never overwrites one. */
async function createOrVerifyAccount(
  runtime: Runtime,
  email: string,
  { password, language }: InvitationAcceptance,
): Promise<UserRow> {
  if (!(await findUserByEmail(runtime, email))) {
    parseInput(newPasswordInputSchema, { password });
    const newUser = await insertUserIfAbsent(runtime, { email, passwordHash: await hash(password), language });
    if (newUser) return newUser;
  }
  return verifyCredentials(runtime, { email, password });
}

function getLocalPart(email: string): string {
  return email.slice(0, email.lastIndexOf('@'));
}

/** Returns the id of the new member. */
async function joinCompany(context: Context, user: UserRow, { token, name }: InvitationAcceptance): Promise<string> {
  await lockInvitations(context);
  const { id: invitationId, email, role, teamIds, name: invitedName } = await getUsableInvitation(context, token);

  const member = await createMember(context, {
    authUserId: user.id,
    email,
    role,
    name: name ?? invitedName ?? getLocalPart(email),
  });
  await replaceMemberTeams(context, member.id, teamIds);
  await markInvitationAccepted(context, invitationId, member.id);
  recordDomainEvent(context, { type: 'member.joined', entityId: member.id, data: { role } });
  return member.id;
}

export async function acceptInvitation(
  runtime: Runtime,
  acceptance: InvitationAcceptance,
): Promise<AcceptedInvitation> {
  const { companyId, email } = await getUsableInvitation(runtime, acceptance.token);
  // Hashing is slow, so it precedes the transaction, which reads the invitation again.
  const user = await createOrVerifyAccount(runtime, email, acceptance);
  const memberId = await runInTransaction(runtime, { companyId, actor: SYSTEM_ACTOR }, (context) =>
    joinCompany(context, user, acceptance),
  );
  const proof = { userId: user.id, passwordHash: user.passwordHash };
  return { ...(await selectCompany(runtime, proof, companyId)), companyId, memberId };
}
