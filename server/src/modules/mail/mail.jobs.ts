import { differenceInHours } from 'date-fns';
import type { Context } from '../../infrastructure/context.ts';
import { decryptSecret } from '../../infrastructure/encryption.ts';
import { defineJob, handleJob } from '../../infrastructure/jobs/job.ts';
import { type Mail, RecipientRefusedError } from '../../infrastructure/mail/mailer.ts';

// Shorter than the queue's own retries, which would end by keeping the failed job and its mail.
const RETRY_PERIOD_HOURS = 24;

export interface QueuedMail {
  encryptedMail: string;
  queuedAt: string;
}

export const sendMailJob = defineJob<QueuedMail>('mail.send');

async function sendQueuedMail(context: Context, { encryptedMail, queuedAt }: QueuedMail): Promise<void> {
  try {
    await context.mailer.sendMail(JSON.parse(await decryptSecret(context.config, encryptedMail)) as Mail);
  } catch (error) {
    const isExpired = differenceInHours(context.clock.now(), queuedAt) >= RETRY_PERIOD_HOURS;
    if (!isExpired && !(error instanceof RecipientRefusedError)) throw error;
    context.logger.error({ err: error, queuedAt }, 'Undeliverable mail discarded');
  }
}

export const sendMailHandler = handleJob(sendMailJob, sendQueuedMail, { isTransactional: false });
