import { expect, it } from 'vitest';
import {
  buildEmailInput,
  buildEmailValues,
  listMissingPasswords,
} from '../../website/features/channels/email/email-values.ts';

const DEFAULTS = { name: 'Email', senderName: 'Alder & Oak' };
const MAIL_SERVER = { host: 'mail.example.com', port: 587, security: 'starttls', username: 'care' };
const SETTINGS = {
  address: 'care@example.com',
  senderName: 'Alder & Oak',
  signature: '',
  smtp: MAIL_SERVER,
  imap: null,
};

function buildChannelValues(status, settings = SETTINGS) {
  return buildEmailValues({ type: 'email', name: 'Care', status, settings }, DEFAULTS);
}

function buildGmailInput(imapPassword) {
  const values = buildEmailValues(undefined, DEFAULTS);
  values.settings.address = 'care@example.com';
  values.credentials.imapPassword = imapPassword;
  return buildEmailInput(values);
}

it("fills in Gmail's servers from the address", () => {
  expect(buildGmailInput('').settings).toMatchObject({
    imap: { host: 'imap.gmail.com', port: 993, security: 'tls', username: 'care@example.com' },
    smtp: { host: 'smtp.gmail.com', port: 465, security: 'tls', username: 'care@example.com' },
  });
});

it('uses an app password without its spaces for both servers', () => {
  expect(buildGmailInput('abcd efgh').credentials).toEqual({ imapPassword: 'abcdefgh', smtpPassword: 'abcdefgh' });
});

it.each([null, MAIL_SERVER])('keeps the stored connection of an unedited channel with imap %o', (imap) => {
  const settings = { ...SETTINGS, imap };

  expect(buildEmailInput(buildChannelValues('connected', settings))).toEqual({ type: 'email', name: 'Care', settings });
});

it('sends no inbound secret for a mailbox that is read by IMAP', () => {
  const input = buildEmailInput(buildChannelValues('disconnected', { ...SETTINGS, imap: MAIL_SERVER }));

  expect(input.credentials).not.toHaveProperty('inboundSecret');
});

it('requires the password again to reconnect', () => {
  expect(listMissingPasswords(buildEmailInput(buildChannelValues('disconnected')))).toEqual([
    'credentials.smtpPassword',
  ]);
});
