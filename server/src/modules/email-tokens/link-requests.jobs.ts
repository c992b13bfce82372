import { ACCOUNT_SCOPE } from '../../infrastructure/account-scope.ts';
import type { Context } from '../../infrastructure/context.ts';
import { runInTransaction } from '../../infrastructure/database/transaction.ts';
import { decryptSecret, encryptSecret } from '../../infrastructure/encryption.ts';
import type { PublicContext } from '../../infrastructure/http/route.ts';
import { enqueueJob, handleJob, type JobDefinition, type JobHandler } from '../../infrastructure/jobs/job.ts';
import type { LinkRequest } from './email-tokens.schemas.ts';
import { consumeLinkAttempt } from './email-tokens.service.ts';

export interface QueuedLinkRequest {
  encryptedEmail: string;
  language: LinkRequest['language'];
}

/** The job looks the account up, so neither the response nor its duration reveals whether `email` has one. */
export async function enqueueLinkRequest(
  context: PublicContext,
  job: JobDefinition<QueuedLinkRequest>,
  { email, language }: LinkRequest,
): Promise<void> {
  await consumeLinkAttempt(context, email);
  await runInTransaction(context, ACCOUNT_SCOPE, async (transaction) => {
    enqueueJob(transaction, job, { encryptedEmail: await encryptSecret(context.config, email), language });
  });
}

export function handleLinkRequestJob(
  job: JobDefinition<QueuedLinkRequest>,
  sendLink: (context: Context, request: LinkRequest) => Promise<void>,
): JobHandler {
  return handleJob(job, async (context, { encryptedEmail, language }) => {
    await sendLink(context, { email: await decryptSecret(context.config, encryptedEmail), language });
  });
}
