import { randomUUID } from 'node:crypto';
import { text as readText } from 'node:stream/consumers';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { createContext, SYSTEM_ACTOR } from '../../src/infrastructure/context.ts';
import { bindDatabase, createPendingQuery } from '../../src/infrastructure/database/database.ts';
import { openFileStream } from '../../src/modules/files/downloads.service.ts';
import { sanitizeFileName } from '../../src/modules/files/file-name.ts';
import { resolveMime } from '../../src/modules/files/file-types.ts';
import { storeFile } from '../../src/modules/files/uploads.service.ts';
import { createTestCompany, runAsSystem } from '../factories/company.factory.ts';
import {
  countStoredObjects,
  createTestImage,
  downloadTestFile,
  fetchSignedUrl,
  PDF_CONTENT,
  requestTestUpload,
  uploadTestFile,
} from '../factories/file.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock, server } from '../support/test-server.ts';

const MEGABYTE = 1024 * 1024;

let company;
let member;

beforeEach(async () => {
  company = await createTestCompany();
  member = company.member;
});

async function* streamOversizedContent() {
  for (let index = 0; index < 50; index += 1) yield Buffer.alloc(MEGABYTE);
  yield Buffer.alloc(1);
}

function storeTestFile(content, description = { name: 'Photo.jpg', mime: 'image/jpeg' }) {
  return runAsSystem(company, (context) => storeFile(context, description, content));
}

async function executeWithLostUpdateResult(statement) {
  const result = await createPendingQuery(server.runtime.queryPool, statement);
  if (result.command === 'UPDATE') throw new Error('The connection closed.');
  return result;
}

describe('uploads', () => {
  it('keeps the bytes when the database connection closes after their commit', async () => {
    const database = bindDatabase(executeWithLostUpdateResult);
    const faultyContext = createContext(server.runtime, { companyId: company.id, actor: SYSTEM_ACTOR }, { database });
    const description = { id: randomUUID(), name: 'Quote.pdf', mime: 'application/pdf' };
    await expect(storeFile(faultyContext, description, Buffer.from(PDF_CONTENT))).rejects.toThrow('connection closed');

    await storeTestFile(Buffer.from(PDF_CONTENT), description);

    expect(await countStoredObjects(company)).toBe(1);
  });

  it('returns the uploaded bytes', async () => {
    const response = await downloadTestFile(member, await uploadTestFile(member));

    expect(await response.text()).toBe(PDF_CONTENT);
  });

  it.each([
    { sizeBytes: 50 * MEGABYTE, expectedStatus: 200 },
    { sizeBytes: 50 * MEGABYTE + 1, expectedStatus: 413 },
  ])('answers $expectedStatus to a declared size of $sizeBytes bytes', async ({ sizeBytes, expectedStatus }) => {
    const response = await requestTestUpload(member, { sizeBytes });

    expect(response.status).toBe(expectedStatus);
  });

  it('accepts a body of exactly 50 MB', async () => {
    const { target } = (await requestTestUpload(member)).body;

    const response = await fetchSignedUrl(target.url, { method: 'PUT', body: Buffer.alloc(50 * MEGABYTE) });

    expect(response.status).toBe(204);
  });

  it('refuses a chunked body that grows past the limit', async () => {
    const { target } = (await requestTestUpload(member)).body;

    const response = await fetchSignedUrl(target.url, {
      method: 'PUT',
      body: streamOversizedContent(),
      duplex: 'half',
    });

    expect(await response.json()).toMatchObject({ code: 'file_too_large', details: { maxSizeBytes: 52_428_800 } });
    expect(await countStoredObjects(company)).toBe(0);
  });

  it('deletes the partial content of an interrupted upload', async () => {
    const { target } = (await requestTestUpload(member)).body;
    const controller = new AbortController();
    const body = new ReadableStream({ start: (stream) => stream.enqueue(Buffer.alloc(1000)) });
    const upload = fetchSignedUrl(target.url, { method: 'PUT', body, duplex: 'half', signal: controller.signal });
    await expect.poll(() => countStoredObjects(company), { timeout: 10_000 }).toBe(1);

    controller.abort();

    await expect(upload).rejects.toThrow('aborted');
    await expect.poll(() => countStoredObjects(company), { timeout: 10_000 }).toBe(0);
  });

  it('gives no target when a complete upload is requested again', async () => {
    const storageKey = await uploadTestFile(member);

    const response = await requestTestUpload(member, { id: storageKey });

    expect(response.body).toEqual({ storageKey, target: null });
  });

  it("returns 409 for the id of a colleague's upload", async () => {
    const response = await requestTestUpload(company.agent, { id: await uploadTestFile(member) });

    expect(response.status).toBe(409);
  });

  it('keeps the first content when a target is used twice', async () => {
    const { storageKey, target } = (await requestTestUpload(member)).body;
    await fetchSignedUrl(target.url, { method: 'PUT', body: 'first' });

    await fetchSignedUrl(target.url, { method: 'PUT', body: 'second' });

    expect(await (await downloadTestFile(member, storageKey)).text()).toBe('first');
    expect(await countStoredObjects(company)).toBe(1);
  });

  it('deletes an upload that is still unattached after 24 hours', async () => {
    await uploadTestFile(member);
    clock.advanceTime({ hours: 24 });

    await runDueJobs();

    expect(await countStoredObjects(company)).toBe(0);
  });

  it('reads back content that the server stored', async () => {
    const { storageKey } = await storeTestFile(Buffer.from('name,email'), { name: 'People.csv', mime: 'text/csv' });

    const stream = await runAsSystem(company, (context) => openFileStream(context, storageKey));

    expect(await readText(stream)).toBe('name,email');
  });
});

describe('downloads', () => {
  it('hides an unattached upload from a colleague', async () => {
    const response = await company.admin.client.get(`/files/${await uploadTestFile(member)}`);

    expect(response.status).toBe(404);
  });

  it('returns 404 before the bytes have arrived', async () => {
    const id = randomUUID();
    await requestTestUpload(member, { id });

    expect((await member.client.get(`/files/${id}`)).status).toBe(404);
  });

  it('expires a URL after 15 minutes', async () => {
    const { url } = (await member.client.get(`/files/${await uploadTestFile(member)}`)).body;
    clock.advanceTime({ minutes: 15 });

    expect((await fetchSignedUrl(url)).status).toBe(404);
  });

  it('does not accept an upload token for a download', async () => {
    const { target } = (await requestTestUpload(member)).body;
    await fetchSignedUrl(target.url, { method: 'PUT', body: PDF_CONTENT });

    expect((await fetchSignedUrl(target.url.replace('/upload/', '/original/'))).status).toBe(404);
  });

  it.each([
    { range: 'bytes=2-4', expected: [206, 'bytes 2-4/10', '234'] },
    { range: 'bytes=-3', expected: [206, 'bytes 7-9/10', '789'] },
    { range: 'bytes=10-', expected: [416, 'bytes */10', ''] },
    { range: 'malformed', expected: [200, null, '0123456789'] },
  ])('serves the range $range', async ({ range, expected }) => {
    const storageKey = await uploadTestFile(member, { content: '0123456789' });

    const response = await downloadTestFile(member, storageKey, { range });

    expect([response.status, response.headers.get('content-range'), await response.text()]).toEqual(expected);
  });

  it.each([
    { name: 'page.html', mime: 'text/html', content: '<html><body>Hello</body></html>' },
    { name: 'logo.svg', mime: 'image/svg+xml', content: '<svg xmlns="http://www.w3.org/2000/svg"/>' },
    { name: 'photo.png', mime: 'image/png', content: '<?xml version="1.0"?><svg/>' },
  ])('serves the markup in $name only as an inert download', async (file) => {
    const response = await downloadTestFile(member, await uploadTestFile(member, file));

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(/^attachment;/),
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
    });
  });

  it('serves a reduced thumbnail of an image', async () => {
    const storageKey = await uploadTestFile(member, { content: await createTestImage().toBuffer() });
    const { thumbnailUrl } = (await member.client.get(`/files/${storageKey}`)).body;

    const thumbnail = await (await fetchSignedUrl(thumbnailUrl)).arrayBuffer();

    expect(await sharp(thumbnail).metadata()).toMatchObject({ format: 'webp', width: 720, height: 540 });
  });
});

describe('file descriptions', () => {
  it("applies a photo's EXIF rotation to its dimensions", async () => {
    const attachment = await storeTestFile(await createTestImage(40, 30).withMetadata({ orientation: 6 }).toBuffer());

    expect(attachment).toMatchObject({ kind: 'image', width: 30, height: 40 });
  });

  it('keeps a corrupt image as a plain file', async () => {
    const attachment = await storeTestFile((await createTestImage().toBuffer()).subarray(0, 30));

    expect(attachment).toMatchObject({ kind: 'file', width: null, sizeBytes: 30 });
  });

  it.each([
    ['application/pdf', 'image/png', 'application/pdf'],
    ['video/webm', 'audio/webm;codecs=opus', 'audio/webm'],
    ['audio/x-m4a', '', 'audio/mp4'],
    ['audio/ogg; codecs=opus', 'audio/ogg', 'audio/ogg'],
    ['application/x-cfb', 'application/msword', 'application/msword'],
    [undefined, 'Text/CSV; charset=utf-8', 'text/csv'],
    [undefined, 'application/pdf', 'application/octet-stream'],
  ])('resolves detected %s, declared %s, to %s', (detectedMime, declaredMime, expectedMime) => {
    expect(resolveMime(detectedMime, declaredMime)).toBe(expectedMime);
  });

  it.each([
    ['Presupuesto año 2.pdf', 'Presupuesto año 2.pdf'],
    ['../plans/lobby.pdf', '_plans_lobby.pdf'],
    ['two\r\nlines.txt', 'two__lines.txt'],
    ['..', 'file'],
    [`${'a'.repeat(300)}.pdf`, `${'a'.repeat(100)}.pdf`],
  ])('sanitizes file name %#', (fileName, expectedName) => {
    expect(sanitizeFileName(fileName)).toBe(expectedName);
  });
});
