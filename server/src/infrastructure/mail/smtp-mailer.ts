import { createTransport, type NodemailerError } from 'nodemailer';
import type { Config } from '../config.ts';
import { type Mailer, RecipientRefusedError } from './mailer.ts';

/** Nodemailer options, which a query parameter of SMTP_URL overrides. */
const DEFAULT_OPTIONS = { requireTLS: 'true', connectionTimeout: '15000', socketTimeout: '60000' };

function applyDefaultOptions(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  url.search = new URLSearchParams({ ...DEFAULT_OPTIONS, ...Object.fromEntries(url.searchParams) }).toString();
  return url.href;
}

// The job queue stores the message of an error, and a server's response can quote the recipient's address.
function redactSmtpError({ code = 'no code', command, responseCode = 0 }: NodemailerError): Error {
  const message = `The server at SMTP_URL failed with ${code}, response code ${responseCode}.`;
  return command === 'RCPT TO' && responseCode >= 500 ? new RecipientRefusedError(message) : new Error(message);
}

export function createSmtpMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Config): Mailer {
  if (!SMTP_URL) return { sendMail: () => Promise.reject(new Error('SMTP_URL is not set.')) };

  const transport = createTransport(applyDefaultOptions(SMTP_URL));
  const from = MAIL_FROM ?? `Kontor <no-reply@${new URL(PUBLIC_URL).hostname}>`;
  return {
    sendMail: async (mail) => {
      try {
        await transport.sendMail({ ...mail, from, headers: { 'Auto-Submitted': 'auto-generated' } });
      } catch (error) {
        throw redactSmtpError(error as NodemailerError);
      }
    },
  };
}
