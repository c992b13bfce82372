import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { loadDevConfig } from '../../dev/dev-config.ts';
import { getSmtpSink, SINK_HOST } from '../../dev/email/smtp-sink.ts';
import { RecipientRefusedError } from '../../src/infrastructure/mail/mailer.ts';
import { createSmtpMailer } from '../../src/infrastructure/mail/smtp-mailer.ts';

const mail = { to: 'rosa@example.com', subject: 'Únete a Alder', html: '<p>Hola</p>', text: 'Hola' };

function createTestMailer(port, query = '?requireTLS=false') {
  const environment = { SMTP_URL: `smtp://${SINK_HOST}:${port}${query}`, PUBLIC_URL: 'https://kontor.example' };
  return createSmtpMailer(loadDevConfig({ ...environment, MAIL_FROM: undefined }));
}

async function getRefusalError(responseCode) {
  const listener = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, respond) => respond(Object.assign(new Error(address), { responseCode })),
  }).listen(0, SINK_HOST);
  onTestFinished(() => void listener.close());
  await once(listener, 'listening');
  return createTestMailer(listener.address().port)
    .sendMail(mail)
    .catch((error) => error);
}

describe('createSmtpMailer', () => {
  it('delivers both parts from the default sender', async () => {
    const sink = await getSmtpSink();

    await createTestMailer(sink.port).sendMail(mail);

    expect(sink.emails.at(-1)).toMatchObject({
      from: { value: [{ name: 'Kontor', address: 'no-reply@kontor.example' }] },
      subject: 'Únete a Alder',
      html: '<p>Hola</p>',
      text: 'Hola',
    });
  });

  it('keeps a line break in the subject from starting a header', async () => {
    const sink = await getSmtpSink();

    await createTestMailer(sink.port).sendMail({ ...mail, subject: 'Alder\r\nCc: other@example.com' });

    expect(sink.emails.at(-1).cc).toBeUndefined();
  });

  it('refuses a server without TLS by default', async () => {
    const sink = await getSmtpSink();

    await expect(createTestMailer(sink.port, '').sendMail(mail)).rejects.toThrow('ETLS');
  });

  it.each([
    { responseCode: 550, isPermanent: true },
    { responseCode: 450, isPermanent: false },
  ])('treats response code $responseCode as permanent: $isPermanent', async ({ responseCode, isPermanent }) => {
    expect((await getRefusalError(responseCode)) instanceof RecipientRefusedError).toBe(isPermanent);
  });

  it("keeps the recipient's address out of the error", async () => {
    expect((await getRefusalError(550)).message).not.toContain('rosa@example.com');
  });

  it('names SMTP_URL when it is missing', async () => {
    const mailer = createSmtpMailer(loadDevConfig({ SMTP_URL: undefined }));

    await expect(mailer.sendMail(mail)).rejects.toThrow('SMTP_URL is not set.');
  });
});
