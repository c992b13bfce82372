import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer as readBuffer } from 'node:stream/consumers';
import type { Config } from '../config.ts';
import { StartupError } from '../startup-error.ts';
import type { FileStorage } from './file-storage.ts';
import { createLocalFileStorage } from './local-file-storage.ts';

async function createFileStorage(config: Config): Promise<FileStorage> {
  const { S3_BUCKET: bucket, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = config;
  const hasS3Setting = [bucket, accessKeyId, secretAccessKey, config.S3_ENDPOINT].some(Boolean);
  if (!hasS3Setting) return createLocalFileStorage(config.STORAGE_DIRECTORY);
  if (!bucket || !accessKeyId || !secretAccessKey) {
    throw new StartupError('S3 storage requires S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.');
  }

  // The SDK is slow to import, so a server without a bucket never loads it.
  const { createS3FileStorage } = await import('./s3-file-storage.ts');
  const credentials = { accessKeyId, secretAccessKey };
  return createS3FileStorage({ bucket, region: config.S3_REGION, endpoint: config.S3_ENDPOINT, credentials });
}

async function verifyAccess(fileStorage: FileStorage): Promise<void> {
  const key = `startup-check-${randomUUID()}`;
  // An empty object needs no disk space, so a server with a full disk still starts.
  await fileStorage.writeObject(key, Readable.from([]));
  await readBuffer(await fileStorage.readObject(key));
  await fileStorage.deleteObject(key);
}

/** Returns the configured storage, after checking that it can write, read and delete an object. */
export async function openFileStorage(config: Config): Promise<FileStorage> {
  const fileStorage = await createFileStorage(config);
  try {
    await verifyAccess(fileStorage);
  } catch (error) {
    const settingName = config.S3_BUCKET ? 'S3_BUCKET' : 'STORAGE_DIRECTORY';
    throw new StartupError(`Cannot store files in ${settingName} (${String(error)}).`);
  }
  return fileStorage;
}
