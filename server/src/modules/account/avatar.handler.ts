import { buffer as readBuffer } from 'node:stream/consumers';
import type { Express } from 'express';
import { parseInput, requireRecord } from '../../infrastructure/http/api-error.ts';
import type { Runtime } from '../../infrastructure/runtime.ts';
import { getThumbnailKey } from '../files/file-content.service.ts';
import { fileParamsSchema } from '../files/files.schemas.ts';
import { THUMBNAIL_MIME } from '../files/thumbnail.ts';
import { findAvatarObjectKey } from './account.repository.ts';

/**
 * Serves `Member.avatarUrl`. The random key is the only credential, so that image components can load and cache it.
 * The response is the re-encoded thumbnail, which has no metadata.
 */
export function mountAvatarHandler(app: Express, runtime: Runtime): void {
  app.get('/avatars/:key', async (request, response) => {
    const { key } = parseInput(fileParamsSchema, request.params);
    const objectKey = requireRecord(await findAvatarObjectKey(runtime, key), 'Avatar');
    const content = await readBuffer(await runtime.fileStorage.readObject(getThumbnailKey(objectKey)));
    response.type(THUMBNAIL_MIME).set('Cache-Control', 'private, max-age=86400, immutable').send(content);
  });
}
