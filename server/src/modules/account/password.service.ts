import type { RequestContext } from '../../infrastructure/context.ts';
import { selectUser, type UserRow } from '../auth/users.repository.ts';
import { verifyCredentials } from '../auth/users.service.ts';
import { enqueueMail } from '../mail/mail.service.ts';
import { replacePassword } from '../passwords/passwords.service.ts';
import type { PasswordChange } from './account.schemas.ts';
import { PASSWORD_CHANGED_MAILS } from './password-changed.mail.ts';

/** Throws `invalid_credentials`, and counts against the sign-in limit. Call it outside a transaction: it is slow. */
export async function verifyOwnPassword(context: RequestContext, password: string): Promise<UserRow> {
  const { email } = await selectUser(context, context.userId);
  return verifyCredentials(context, { email, password });
}

export async function changeOwnPassword(context: RequestContext, change: PasswordChange): Promise<void> {
  const user = await verifyOwnPassword(context, change.currentPassword);
  await replacePassword(context, user.id, change.newPassword, context.sessionId);
  const resetUrl = `${context.config.PUBLIC_URL}/web/forgot-password`;
  await enqueueMail(context, user, PASSWORD_CHANGED_MAILS[user.language](resetUrl));
}
