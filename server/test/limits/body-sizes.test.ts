import supertest from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import { postSignedWebhook } from '../../dev/whatsapp/fake-webhook.ts';
import { createRawEmail } from '../email/sample-emails.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { postImport } from '../factories/contact-import.factory.ts';
import { createTestEmailChannel } from '../factories/email.factory.ts';
import { createTestWhatsappChannel } from '../factories/whatsapp.factory.ts';
import { server } from '../support/test-server.ts';

const MEGABYTE = 1024 * 1024;

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

/** Returns `sizeBytes` bytes: `prefix`, and then repetitions of `filler`. */
function padContent(prefix, sizeBytes, filler = ' ') {
  const content = Buffer.alloc(sizeBytes, filler);
  Buffer.from(prefix).copy(content);
  return content;
}

describe('a JSON body', () => {
  function postJson(sizeBytes) {
    return supertest(server.url).post('/auth/logout').type('json').send('{"refreshToken":""}'.padEnd(sizeBytes));
  }

  it('is accepted at 1 MB', async () => {
    expect((await postJson(MEGABYTE)).status).toBe(204);
  });

  it('is refused one byte past 1 MB', async () => {
    expect((await postJson(MEGABYTE + 1)).body.message).toBe('The request body exceeds 1048576 bytes.');
  });
});

describe('a WhatsApp webhook', () => {
  async function postWebhook(sizeBytes) {
    const channel = await createTestWhatsappChannel(company);
    return postSignedWebhook(server.url, channel.id, '{"entry":[]}'.padEnd(sizeBytes));
  }

  it('is accepted at 4 MB', async () => {
    expect((await postWebhook(4 * MEGABYTE)).status).toBe(200);
  });

  it('is refused one byte past 4 MB', async () => {
    const response = await postWebhook(4 * MEGABYTE + 1);

    expect((await response.json()).message).toBe('The request body exceeds 4194304 bytes.');
  });
});

describe('a raw email', () => {
  // The padding follows the last boundary, where it is no part of the mail's content.
  async function pipeEmail(sizeBytes) {
    const headers = { 'Content-Type': 'multipart/mixed; boundary=part' };
    const mail = createRawEmail(headers, '--part\r\n\r\nIs the order ready?\r\n--part--\r\n');
    return (await createTestEmailChannel(company)).pipeEmail(padContent(mail, sizeBytes, '\r\n'.padStart(100_000)));
  }

  it('is accepted at 70 MB', async () => {
    expect((await pipeEmail(70 * MEGABYTE)).status).toBe(204);
  });

  it('is refused one byte past 70 MB', async () => {
    expect((await pipeEmail(70 * MEGABYTE + 1)).body.message).toBe('The request body exceeds 73400320 bytes.');
  });
});

describe('a contact import', () => {
  function importFile(sizeBytes) {
    return postImport(company.agent, padContent('Name\nTom Becker\n', sizeBytes, '\n'.padStart(100_000)));
  }

  it('is accepted at 20 MB', async () => {
    expect((await importFile(20 * MEGABYTE)).body.rowCount).toBe(1);
  });

  it('is refused one byte past 20 MB', async () => {
    expect((await importFile(20 * MEGABYTE + 1)).body.code).toBe('import_file_too_large');
  });
});
