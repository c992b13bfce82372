import { hash } from '@node-rs/argon2';
import { addMinutes } from 'date-fns';
import { requireRecord } from '../../infrastructure/http/api-error.ts';
import type { PublicContext } from '../../infrastructure/http/route.ts';
import { getSessionRoom } from '../../infrastructure/realtime/rooms.ts';
import type { Runtime } from '../../infrastructure/runtime.ts';
import { findUserByEmail } from '../auth/users.repository.ts';
import { resetLoginAttempts } from '../auth/users.service.ts';
import type { LinkRequest } from '../email-tokens/email-tokens.schemas.ts';
import {
  consumeEmailToken,
  consumeLinkAttempt,
  getEmailToken,
  issueEmailToken,
} from '../email-tokens/email-tokens.service.ts';
import { enqueueMail } from '../mail/mail.service.ts';
import { PASSWORD_RESET_MAILS } from './password-reset.mail.ts';
import { updatePasswordHash } from './passwords.repository.ts';

const RESET_LINK_LIFETIME_MINUTES = 60;

/** Ends every session of the user except `keptSessionId`, and invalidates their reset links. */
export async function replacePassword(
  runtime: Runtime,
  userId: string,
  newPassword: string,
  keptSessionId: string | null = null,
): Promise<void> {
  const endedSessionIds = await updatePasswordHash(runtime, userId, await hash(newPassword), keptSessionId);
  for (const sessionId of endedSessionIds) runtime.socketServer.in(getSessionRoom(sessionId)).disconnectSockets();
}

/** Gives the same answer whether or not `email` has an account. */
export async function requestPasswordReset(context: PublicContext, { email, language }: LinkRequest): Promise<void> {
  await consumeLinkAttempt(context, email);
  const user = await findUserByEmail(context, email);
  if (!user) return;

  const expiresAt = addMinutes(context.clock.now(), RESET_LINK_LIFETIME_MINUTES);
  const token = await issueEmailToken(context, { purpose: 'password_reset', email, userId: user.id, expiresAt });
  const url = `${context.config.PUBLIC_URL}/web/reset-password/${token}`;
  await enqueueMail(context, { email, language }, PASSWORD_RESET_MAILS[language](url, RESET_LINK_LIFETIME_MINUTES));
}

export async function resetPassword(runtime: Runtime, token: string, newPassword: string): Promise<void> {
  const emailToken = await getEmailToken(runtime, 'password_reset', token);
  const user = requireRecord(await findUserByEmail(runtime, emailToken.email), 'Account');
  await consumeEmailToken(runtime, emailToken);
  await replacePassword(runtime, user.id, newPassword);
  // Someone who forgot their password has often exhausted their sign-in attempts.
  await resetLoginAttempts(runtime, user.email);
}
