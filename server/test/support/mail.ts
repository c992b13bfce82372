import { listSentMails } from '../../dev/mail/fake-mailer.ts';
import { runDueJobs } from './jobs.ts';

/** Runs the due jobs, then lists the mail to `address`, oldest first: `{ subject, text, html, links }`. */
export async function receiveMails(address) {
  await runDueJobs();
  return listSentMails(address);
}
