import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { fakeMailer } from '../../dev/mail/fake-mailer.ts';
import { RecipientRefusedError } from '../../src/infrastructure/mail/mailer.ts';
import { enqueueMail } from '../../src/modules/mail/mail.service.ts';
import { createTestCompany, runAsSystem } from '../factories/company.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { receiveMails } from '../support/mail.ts';
import { listTablesContaining } from '../support/table-search.ts';
import { clock, server } from '../support/test-server.ts';

async function enqueueTestMail(overrides = {}, runtime = server.runtime) {
  const email = `${randomUUID()}@example.com`;
  const content = {
    subject: 'Join Alder & Oak',
    heading: 'You are invited',
    paragraphs: ['Elena invited you.'],
    button: { label: 'Accept', url: 'https://kontor.example/web/invite/secret-token' },
    footnote: 'The link lasts 7 days.',
    ...overrides,
  };
  await enqueueMail(runtime, { email, language: 'en' }, content);
  return email;
}

afterEach(() => vi.restoreAllMocks());

describe('enqueueMail', () => {
  it.each(['html', 'text'])('puts the link in the %s part', async (part) => {
    const [mail] = await receiveMails(await enqueueTestMail());

    expect(mail[part]).toContain('https://kontor.example/web/invite/secret-token');
  });

  it('escapes markup in the content', async () => {
    const [mail] = await receiveMails(await enqueueTestMail({ heading: '<b>Alder</b>' }));

    expect(mail.html).toContain('&lt;b&gt;Alder&lt;/b&gt;');
  });

  it('stores neither the token nor the address in readable form', async () => {
    const email = await enqueueTestMail();

    expect(await listTablesContaining(['secret-token', email])).toEqual([]);
  });

  it('sends nothing when the transaction rolls back', async () => {
    let email;
    const transaction = runAsSystem(await createTestCompany(), async (context) => {
      email = await enqueueTestMail({}, context);
      throw new Error('Rollback');
    });

    await expect(transaction).rejects.toThrow('Rollback');
    expect(await receiveMails(email)).toEqual([]);
  });
});

describe('a failed delivery', () => {
  it('fails the job, which the queue retries', async () => {
    vi.spyOn(fakeMailer, 'sendMail').mockRejectedValue(new Error('Connection refused'));
    await enqueueTestMail();

    await expect(runDueJobs()).rejects.toThrow('Connection refused');
  });

  it('is discarded after 24 hours', async () => {
    vi.spyOn(fakeMailer, 'sendMail').mockRejectedValue(new Error('Connection refused'));
    await enqueueTestMail();
    clock.advanceTime({ hours: 24 });

    await expect(runDueJobs()).resolves.toBeUndefined();
  });

  it('is discarded when the server refuses the recipient', async () => {
    vi.spyOn(fakeMailer, 'sendMail').mockRejectedValue(new RecipientRefusedError());
    await enqueueTestMail();

    await expect(runDueJobs()).resolves.toBeUndefined();
  });
});
