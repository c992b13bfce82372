import { hash } from '@node-rs/argon2';
import { addMinutes } from 'date-fns';
import { ACCOUNT_SCOPE } from '../../infrastructure/account-scope.ts';
import { runInTransaction } from '../../infrastructure/database/transaction.ts';
import { requireRecord } from '../../infrastructure/http/api-error.ts';
import type { PublicContext } from '../../infrastructure/http/route.ts';
import { defineJob } from '../../infrastructure/jobs/job.ts';
import { getSessionRoom } from '../../infrastructure/realtime/rooms.ts';
import type { Runtime } from '../../infrastructure/runtime.ts';
import { findUserByEmail } from '../auth/users.repository.ts';
import { resetLoginAttempts } from '../auth/users.service.ts';
import type { LinkRequest } from '../email-tokens/email-tokens.schemas.ts';
import { consumeEmailToken, getEmailToken, issueEmailToken } from '../email-tokens/email-tokens.service.ts';
import {
  enqueueLinkRequest,
  handleLinkRequestJob,
  type QueuedLinkRequest,
} from '../email-tokens/link-requests.jobs.ts';
import { enqueueMail } from '../mail/mail.service.ts';
import { PASSWORD_RESET_MAILS } from './password-reset.mail.ts';
import { updatePasswordHash } from './passwords.repository.ts';

const RESET_LINK_LIFETIME_MINUTES = 60;

const sendResetLinkJob = defineJob<QueuedLinkRequest>('passwords.send_reset_link');

/** Ends every session of the user except `keptSessionId`, and invalidates their reset links. */
export async function replacePassword(
  runtime: Runtime,
  userId: string,
  newPassword: string,
  keptSessionId: string | null = null,
): Promise<void> {
  const passwordHash = await hash(newPassword);
  const endedSessionIds = await runInTransaction(runtime, ACCOUNT_SCOPE, (context) =>
    updatePasswordHash(context, userId, passwordHash, keptSessionId),
  );
  for (const sessionId of endedSessionIds) runtime.socketServer.in(getSessionRoom(sessionId)).disconnectSockets();
}

export function requestPasswordReset(context: PublicContext, request: LinkRequest): Promise<void> {
  return enqueueLinkRequest(context, sendResetLinkJob, request);
}

async function sendResetLink(runtime: Runtime, { email, language }: LinkRequest): Promise<void> {
  const user = await findUserByEmail(runtime, email);
  if (!user) return;

  const expiresAt = addMinutes(runtime.clock.now(), RESET_LINK_LIFETIME_MINUTES);
  const token = await issueEmailToken(runtime, { purpose: 'password_reset', email, userId: user.id, expiresAt });
  const url = `${runtime.config.PUBLIC_URL}/web/reset-password/${token}`;
  await enqueueMail(runtime, { email, language }, PASSWORD_RESET_MAILS[language](url, RESET_LINK_LIFETIME_MINUTES));
}

export const sendResetLinkHandler = handleLinkRequestJob(sendResetLinkJob, sendResetLink);

export async function resetPassword(runtime: Runtime, token: string, newPassword: string): Promise<void> {
  const emailToken = await getEmailToken(runtime, 'password_reset', token);
  const user = requireRecord(await findUserByEmail(runtime, emailToken.email), 'Account');
  await consumeEmailToken(runtime, emailToken);
  await replacePassword(runtime, user.id, newPassword);
  // Someone who forgot their password has often exhausted their sign-in attempts.
  await resetLoginAttempts(runtime, user.email);
}
