import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { text as readText } from 'node:stream/consumers';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { loadDevConfig } from '../../dev/dev-config.ts';
import { openFileStorage } from '../../src/infrastructure/storage/open-file-storage.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestConversation, sendTestReply } from '../factories/conversation.factory.ts';
import {
  createTestImage,
  downloadTestFile,
  fetchSignedUrl,
  PDF_CONTENT,
  requestTestUpload,
  uploadTestFile,
} from '../factories/file.factory.ts';
import { describeFileStorageContract } from '../files/file-storage-contract.ts';
import { runDueJobs } from '../support/jobs.ts';
import { server } from '../support/test-server.ts';
import { startSeaweedFs } from './seaweedfs.ts';

const MEGABYTE = 1024 * 1024;

let seaweedFs;
let fileStorage;

function openS3Storage(overrides = {}) {
  return openFileStorage(loadDevConfig({ ...seaweedFs.environment, ...overrides }));
}

beforeAll(async () => {
  seaweedFs = await startSeaweedFs();
  fileStorage = await openS3Storage();
});

afterAll(() => seaweedFs?.stopServer());

describeFileStorageContract('S3', () => fileStorage);

describe('S3 storage', () => {
  it('stops the start when the secret key is wrong', async () => {
    await expect(openS3Storage({ S3_SECRET_ACCESS_KEY: randomUUID() })).rejects.toThrow(
      'Cannot store files in S3_BUCKET (SignatureDoesNotMatch',
    );
  });

  it('serves a read while 60 downloads are stalled', async () => {
    const key = randomUUID();
    await fileStorage.writeObject(key, Readable.from(Buffer.alloc(MEGABYTE, 'a')));

    const stalledStreams = await Promise.all(Array.from({ length: 60 }, () => fileStorage.readObject(key)));
    onTestFinished(() => stalledStreams.forEach((stream) => stream.destroy()));

    expect(await readText(await fileStorage.readObject(key, { start: 0, end: 2 }))).toBe('aaa');
  });
});

describe('a server on S3 storage', () => {
  let company;

  async function createConversationWithFile(file = {}) {
    const conversation = await createTestConversation(company);
    await sendTestReply(company.agent, conversation, { storageKeys: [await uploadTestFile(company.agent, file)] });
    return conversation;
  }

  async function createPhoto() {
    return { name: 'Photo.jpg', mime: 'image/jpeg', content: await createTestImage().toBuffer() };
  }

  beforeAll(() => {
    Object.assign(server.runtime.fileStorage, fileStorage);
  });

  beforeEach(async () => {
    company = await createTestCompany();
  });

  it('serves a range of a 50 MB upload', async () => {
    const content = Buffer.alloc(50 * MEGABYTE, '0123456789');
    const storageKey = await uploadTestFile(company.agent, { content });

    const response = await downloadTestFile(company.agent, storageKey, { Range: 'bytes=52428795-' });

    expect([response.status, await response.text()]).toEqual([206, '56789']);
  });

  it('detects the type of an upload', async () => {
    const storageKey = await uploadTestFile(company.agent, { mime: 'image/png' });

    const response = await downloadTestFile(company.agent, storageKey);

    expect(response.headers.get('Content-Type')).toBe('application/pdf');
  });

  it("serves a photo's thumbnail", async () => {
    const storageKey = await uploadTestFile(company.agent, await createPhoto());

    const response = await fetchSignedUrl((await company.agent.client.get(`/files/${storageKey}`)).body.thumbnailUrl);

    expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({ width: 720, height: 540 });
  });

  it('keeps no part of a streamed upload that exceeds the limit', async () => {
    const { target } = (await requestTestUpload(company.agent)).body;
    const body = Readable.from(Buffer.alloc(50 * MEGABYTE + 1));

    const response = await fetchSignedUrl(target.url, { method: 'PUT', body, duplex: 'half' });

    expect(response.status).toBe(413);
    expect([await seaweedFs.countObjects(company), await seaweedFs.countMultipartUploads()]).toEqual([0, 0]);
  });

  it("puts a contact's files into its data export", async () => {
    const { contactId } = await createConversationWithFile();

    const response = await fetchSignedUrl((await company.manager.client.get(`/contacts/${contactId}/export`)).body.url);

    expect(await response.text()).toContain(PDF_CONTENT);
  });

  it("deletes an erased contact's photo with its thumbnail", async () => {
    const { contactId } = await createConversationWithFile(await createPhoto());
    const initialObjectCount = await seaweedFs.countObjects(company);

    await company.admin.client.post(`/contacts/${contactId}/erase`);
    await runDueJobs();

    expect([initialObjectCount, await seaweedFs.countObjects(company)]).toEqual([2, 0]);
  });
});
