import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export const SINK_HOST = '127.0.0.1';
export const SAMPLE_MAILBOX_ADDRESS = 'hello@alderandoak.example';

export interface SmtpSink {
  port: number;
  /** Oldest first. */
  emails: ParsedMail[];
}

let sinkPromise: Promise<SmtpSink> | undefined;

async function startSmtpSink(): Promise<SmtpSink> {
  const emails: ParsedMail[] = [];
  const listener = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, respond) => {
      simpleParser(stream).then((email) => {
        emails.push(email);
        respond();
      }, respond);
    },
  }).listen(0, SINK_HOST);
  await once(listener, 'listening');
  listener.unref();
  return { port: (listener.address() as AddressInfo).port, emails };
}

/** Returns the process's SMTP server, which keeps the sample channel's mail in memory and relays nothing. */
export function getSmtpSink(): Promise<SmtpSink> {
  sinkPromise ??= startSmtpSink();
  return sinkPromise;
}
