import { addSeconds } from 'date-fns';
import { secondsInDay } from 'date-fns/constants';
import type { Context, MemberActor, RequestContext } from '../../infrastructure/context.ts';
import { acquireAdvisoryLock } from '../../infrastructure/database/advisory-lock.repository.ts';
import { runInNewTransaction } from '../../infrastructure/database/new-transaction.ts';
import type { Language } from '../../infrastructure/database/schema.generated.ts';
import { requireRecord } from '../../infrastructure/http/api-error.ts';
import { createSecretToken, hashSecretToken } from '../../infrastructure/secret-token.ts';
import { selectCurrentCompany } from '../companies/companies.repository.ts';
import { enqueueMail } from '../mail/mail.service.ts';
import { assertTeamsExist } from '../teams/teams.service.ts';
import { INVITATION_MAILS } from './invitation.mail.ts';
import {
  deleteInvitation,
  findPendingInvitation,
  selectMemberEmails,
  selectPendingInvitations,
  upsertInvitation,
} from './invitations.repository.ts';
import type { Invitation, InvitationResult, NewInvitations } from './invitations.schemas.ts';

const LIFETIME_DAYS = 7;

type InvitationValues = Pick<Invitation, 'email' | 'name' | 'role' | 'teamIds'>;

/** Serializes sending, revoking and accepting within the company. */
export function lockInvitations(context: Context): Promise<void> {
  return acquireAdvisoryLock(context, 'invitations');
}

// It runs before the transaction, because the rate limiter takes a connection of its own.
async function consumeInvitationAttempts(
  { config, rateLimiter, userId }: RequestContext,
  count: number,
): Promise<void> {
  const limit = { name: 'invitations', maxCount: config.INVITATIONS_PER_ACCOUNT, windowSeconds: secondsInDay };
  await rateLimiter.consumeAttempt(limit, userId, count);
}

/** Issues a new token, which replaces any earlier one and leaves the server only in the mail. */
async function sendInvitation(
  context: Context,
  inviter: MemberActor,
  { email, name, role, teamIds }: InvitationValues,
  language: Language,
): Promise<void> {
  const token = createSecretToken();
  const expiresAt = addSeconds(context.clock.now(), LIFETIME_DAYS * secondsInDay);
  const tokenHash = hashSecretToken(token);
  await upsertInvitation(context, { email, name, role, teamIds, inviterId: inviter.id, tokenHash, expiresAt });

  const company = await selectCurrentCompany(context);
  const content = INVITATION_MAILS[language]({
    companyName: company.name,
    inviterName: inviter.name,
    url: `${context.config.PUBLIC_URL}/web/invite/${token}`,
    lifetimeDays: LIFETIME_DAYS,
  });
  await enqueueMail(context, { email, language }, content);
}

async function findSkippedOutcomes(
  context: Context,
  emails: string[],
): Promise<Map<string, InvitationResult['outcome']>> {
  const outcomes = new Map<string, InvitationResult['outcome']>();
  for (const { email, isExpired } of await selectPendingInvitations(context, emails)) {
    if (!isExpired) outcomes.set(email, 'already_invited');
  }
  for (const email of await selectMemberEmails(context, emails)) outcomes.set(email, 'already_member');
  return outcomes;
}

/** Skips members and people with a valid invitation, so a retry sends nothing twice. */
export async function createInvitations(context: RequestContext, input: NewInvitations): Promise<InvitationResult[]> {
  const { role, teamIds, language } = input;
  const namesByEmail = new Map(input.invitees.map(({ email, name }) => [email, name ?? null]));
  await assertTeamsExist(context, teamIds);
  await consumeInvitationAttempts(context, namesByEmail.size);

  return runInNewTransaction(context, async (transaction) => {
    await lockInvitations(transaction);
    const skippedOutcomes = await findSkippedOutcomes(transaction, [...namesByEmail.keys()]);
    const results: InvitationResult[] = [];
    for (const [email, name] of namesByEmail) {
      const outcome = skippedOutcomes.get(email) ?? 'invited';
      if (outcome === 'invited')
        await sendInvitation(transaction, context.actor, { email, name, role, teamIds }, language);
      results.push({ email, outcome });
    }
    return results;
  });
}

async function getInvitationForUpdate(context: Context, invitationId: string): Promise<Invitation> {
  await lockInvitations(context);
  return requireRecord(await findPendingInvitation(context, invitationId), 'Invitation');
}

export async function resendInvitation(
  context: RequestContext,
  invitationId: string,
  language: Language,
): Promise<void> {
  await consumeInvitationAttempts(context, 1);
  await runInNewTransaction(context, async (transaction) => {
    const invitation = await getInvitationForUpdate(transaction, invitationId);
    await sendInvitation(transaction, context.actor, invitation, language);
  });
}

export async function revokeInvitation(context: Context, invitationId: string): Promise<void> {
  const { id } = await getInvitationForUpdate(context, invitationId);
  await deleteInvitation(context, id);
}
