import { ACCOUNT_SCOPE } from '../../infrastructure/account-scope.ts';
import { encryptSecret } from '../../infrastructure/encryption.ts';
import type { JobPayload } from '../../infrastructure/jobs/job.ts';
import { insertJobs } from '../../infrastructure/jobs/jobs.repository.ts';
import type { Mail } from '../../infrastructure/mail/mailer.ts';
import type { Runtime } from '../../infrastructure/runtime.ts';
import type { MailContent, MailRecipient } from './mail-content.ts';
import { renderMailHtml, renderMailText } from './mail-layout.ts';
import { type QueuedMail, sendMailJob } from './mail.jobs.ts';

/**
 * Enqueues the mail in the caller's transaction, if there is one. It is stored encrypted, because its links can
 * carry secret tokens.
 */
export async function enqueueMail(runtime: Runtime, recipient: MailRecipient, content: MailContent): Promise<void> {
  const mail: Mail = {
    to: recipient.email,
    subject: content.subject,
    html: renderMailHtml(content, recipient.language),
    text: renderMailText(content),
  };
  const now = runtime.clock.now();
  const data: QueuedMail = {
    encryptedMail: await encryptSecret(runtime.config, JSON.stringify(mail)),
    queuedAt: now.toISOString(),
  };
  const payload: JobPayload = { companyId: ACCOUNT_SCOPE.companyId, data };
  await insertJobs(runtime, [{ name: sendMailJob.name, payload, runAt: now }]);
}
