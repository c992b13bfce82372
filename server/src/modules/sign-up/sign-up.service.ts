import { hash } from '@node-rs/argon2';
import { addHours } from 'date-fns';
import { secondsInDay } from 'date-fns/constants';
import { SYSTEM_ACTOR, type UnscopedContext } from '../../infrastructure/context.ts';
import { deferAdvisoryLock } from '../../infrastructure/database/advisory-lock.repository.ts';
import { runInTransaction } from '../../infrastructure/database/transaction.ts';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import type { PublicContext } from '../../infrastructure/http/route.ts';
import { defineJob } from '../../infrastructure/jobs/job.ts';
import type { Runtime } from '../../infrastructure/runtime.ts';
import { findUserByEmail, insertUserIfAbsent, selectMemberships, selectUser } from '../auth/users.repository.ts';
import { initializeCompany } from '../companies/companies.service.ts';
import type { LinkRequest } from '../email-tokens/email-tokens.schemas.ts';
import { consumeEmailToken, getEmailToken, issueEmailToken } from '../email-tokens/email-tokens.service.ts';
import {
  enqueueLinkRequest,
  handleLinkRequestJob,
  type QueuedLinkRequest,
} from '../email-tokens/link-requests.jobs.ts';
import { enqueueMail } from '../mail/mail.service.ts';
import { EXISTING_ACCOUNT_MAILS, SIGN_UP_MAILS } from './sign-up.mail.ts';
import type { NewCompany, SignUpCompletion } from './sign-up.schemas.ts';

const LINK_LIFETIME_HOURS = 24;

const sendSignUpLinkJob = defineJob<QueuedLinkRequest>('sign_up.send_link');

function assertSignUpOpen({ config }: Runtime): void {
  if (!config.ALLOW_SIGN_UP) throw new ApiError('sign_up_closed', 'ALLOW_SIGN_UP is false on this server.');
}

export async function requestSignUp(context: PublicContext, request: LinkRequest): Promise<void> {
  assertSignUpOpen(context);
  await enqueueLinkRequest(context, sendSignUpLinkJob, request);
}

async function sendSignUpLink(runtime: Runtime, recipient: LinkRequest): Promise<void> {
  const { email, language } = recipient;
  const websiteUrl = `${runtime.config.PUBLIC_URL}/web`;
  if (await findUserByEmail(runtime, email)) {
    return enqueueMail(runtime, recipient, EXISTING_ACCOUNT_MAILS[language](`${websiteUrl}/sign-in`));
  }
  const expiresAt = addHours(runtime.clock.now(), LINK_LIFETIME_HOURS);
  const token = await issueEmailToken(runtime, { purpose: 'sign_up', email, userId: null, expiresAt });
  await enqueueMail(runtime, recipient, SIGN_UP_MAILS[language](`${websiteUrl}/sign-up/${token}`, LINK_LIFETIME_HOURS));
}

export const sendSignUpLinkHandler = handleLinkRequestJob(sendSignUpLinkJob, sendSignUpLink);

/** The password is chosen after the email is verified, so nobody can register an address that is not theirs. */
export async function completeSignUp(
  runtime: Runtime,
  { token, password, language, company }: SignUpCompletion,
): Promise<void> {
  assertSignUpOpen(runtime);
  const emailToken = await getEmailToken(runtime, 'sign_up', token);
  const { email } = emailToken;
  const passwordHash = await hash(password);

  await runInTransaction(runtime, { companyId: company.id, actor: SYSTEM_ACTOR }, async (context) => {
    await consumeEmailToken(context, emailToken);
    const user = await insertUserIfAbsent(context, { email, passwordHash, language });
    if (!user) throw new ApiError('account_exists', 'An account was created for this email after the link was sent.');
    await initializeCompany(context, company.settings, { authUserId: user.id, email, name: company.adminName });
  });
}

async function isCompanyAdmin(context: UnscopedContext, userId: string, companyId: string): Promise<boolean> {
  return (await selectMemberships(context, userId)).some(({ id, role }) => id === companyId && role === 'admin');
}

export async function createAdditionalCompany(runtime: Runtime, userId: string, company: NewCompany): Promise<void> {
  if (await isCompanyAdmin(runtime, userId, company.id)) return;

  assertSignUpOpen(runtime);
  await runtime.rateLimiter.consumeAttempt(
    { name: 'company_creation', maxCount: runtime.config.COMPANIES_PER_ACCOUNT, windowSeconds: secondsInDay },
    userId,
  );
  const { email } = await selectUser(runtime, userId);
  await runInTransaction(runtime, { companyId: company.id, actor: SYSTEM_ACTOR }, async (context) => {
    // A concurrent retry waits here, and then finds the first attempt's company.
    deferAdvisoryLock(context, 'company_creation');
    if (await isCompanyAdmin(context, userId, company.id)) return;
    await initializeCompany(context, company.settings, { authUserId: userId, email, name: company.adminName });
  });
}
