import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { openFileStorage } from '../../src/infrastructure/storage/open-file-storage.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { countStoredObjects, fetchSignedUrl, PDF_CONTENT, requestTestUpload } from '../factories/file.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock, server } from '../support/test-server.ts';
import { describeFileStorageContract } from './file-storage-contract.ts';

describeFileStorageContract('the local disk', () => server.runtime.fileStorage);

describe('openFileStorage', () => {
  it('leaves nothing behind from its access check', async () => {
    const directory = path.join(server.runtime.config.STORAGE_DIRECTORY, 'new');

    await openFileStorage({ STORAGE_DIRECTORY: directory });

    expect(await readdir(directory)).toEqual([]);
  });

  it('names a STORAGE_DIRECTORY that is not a directory', async () => {
    await expect(openFileStorage({ STORAGE_DIRECTORY: import.meta.filename })).rejects.toThrow(
      'Cannot store files in STORAGE_DIRECTORY',
    );
  });

  it.each(['S3_BUCKET', 'S3_ACCESS_KEY_ID'])('refuses %s without the other S3 settings', async (settingName) => {
    await expect(openFileStorage({ [settingName]: 'kontor' })).rejects.toThrow(
      'S3 storage requires S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.',
    );
  });
});

describe('an upload to a failing storage', () => {
  const connectionError = Object.assign(new Error('socket hang up'), { code: 'ECONNRESET' });
  let company;

  async function sendUpload() {
    const { target } = (await requestTestUpload(company.member)).body;
    return fetchSignedUrl(target.url, { method: 'PUT', body: PDF_CONTENT });
  }

  beforeEach(async () => {
    company = await createTestCompany();
    vi.spyOn(console, 'error').mockReturnValue();
  });

  afterEach(() => void vi.restoreAllMocks());

  it('returns 500 when the connection to the storage is reset', async () => {
    vi.spyOn(server.runtime.fileStorage, 'writeObject').mockRejectedValueOnce(connectionError);

    expect((await sendUpload()).status).toBe(500);
  });

  it('returns 500 when the content cannot be read back to detect its type', async () => {
    const failingStream = new Readable({ read: () => void failingStream.destroy(connectionError) });
    vi.spyOn(server.runtime.fileStorage, 'readObject').mockResolvedValueOnce(failingStream);

    expect((await sendUpload()).status).toBe(500);
  });

  it('deletes an object that no file refers to after 24 hours', async () => {
    vi.spyOn(server.runtime.fileStorage, 'readObject').mockRejectedValueOnce(connectionError);
    vi.spyOn(server.runtime.fileStorage, 'deleteObject').mockRejectedValueOnce(connectionError);
    await sendUpload();
    const initialObjectCount = await countStoredObjects(company);

    clock.advanceTime({ hours: 24 });
    await runDueJobs();

    expect([initialObjectCount, await countStoredObjects(company)]).toEqual([1, 0]);
  });
});
