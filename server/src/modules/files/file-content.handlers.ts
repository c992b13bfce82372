import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Express, Request, RequestHandler, Response } from 'express';
import { type Context, createReadContext, SYSTEM_ACTOR } from '../../infrastructure/context.ts';
import { requireRecord } from '../../infrastructure/http/api-error.ts';
import type { Runtime } from '../../infrastructure/runtime.ts';
import { getStoredFile } from './downloads.service.ts';
import { assertFileSizeAllowed, getThumbnailKey, saveFileContent } from './file-content.service.ts';
import { type FileOperation, verifyFileToken } from './file-token.ts';
import { BINARY_MIME, getAttachmentKind } from './file-types.ts';
import { findFile } from './files.repository.ts';
import { THUMBNAIL_MIME } from './thumbnail.ts';

const UNSATISFIABLE_RANGE = -1;
const DISCONNECTION_ERROR_CODES = new Set(['ECONNRESET', 'ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE']);

export type ContentHandler = (
  context: Context,
  resourceId: string,
  request: Request,
  response: Response,
) => Promise<void>;

function sendContent(response: Response, mime: string, content: Readable): Promise<void> {
  response.set({
    'Content-Type': mime,
    // Even a browser that rendered the content would give it no script and an origin of its own.
    'Content-Security-Policy': "default-src 'none'; sandbox",
    'Cache-Control': 'private, max-age=900, immutable',
  });
  return pipeline(content, response);
}

const receiveUpload: ContentHandler = async (context, storageKey, request, response) => {
  assertFileSizeAllowed(Number(request.headers['content-length'] ?? 0));
  const file = requireRecord(await findFile(context, storageKey), 'Upload');
  try {
    // The default iterator would destroy the socket on a refusal, before the client could read it.
    await saveFileContent(context, file, request.iterator({ destroyOnReturn: false }));
  } catch (error) {
    // Most clients read the response only after they have sent the whole body. One without a length may never end.
    if (request.headers['content-length']) request.resume();
    else response.set('Connection', 'close');
    throw error;
  }
  response.status(204).end();
};

const sendOriginal: ContentHandler = async (context, storageKey, request, response) => {
  const file = await getStoredFile(context, storageKey);
  const ranges = request.range(file.sizeBytes, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    response.status(416).set('Content-Range', `bytes */${file.sizeBytes}`).end();
    return;
  }

  // A malformed or multi-part Range header gets the whole file, as HTTP allows.
  const range = Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
  const content = await context.fileStorage.readObject(file.objectKey, range);
  if (range) response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
  response.set('Accept-Ranges', 'bytes');
  response.set('Content-Length', String(range ? range.end - range.start + 1 : file.sizeBytes));

  const kind = getAttachmentKind(file);
  if (kind !== 'image') response.attachment(file.name);
  await sendContent(response, kind === 'file' ? BINARY_MIME : file.mime, content);
};

const sendThumbnail: ContentHandler = async (context, storageKey, _request, response) => {
  const { objectKey } = await getStoredFile(context, storageKey);
  await sendContent(response, THUMBNAIL_MIME, await context.fileStorage.readObject(getThumbnailKey(objectKey)));
};

export function createSignedUrlHandler(
  runtime: Runtime,
  operation: FileOperation,
  handleContent: ContentHandler,
): RequestHandler<{ token: string }> {
  return async (request, response) => {
    const { companyId, resourceId } = await verifyFileToken(runtime, operation, request.params.token);
    const context = createReadContext(runtime, { companyId, actor: SYSTEM_ACTOR });
    try {
      await handleContent(context, resourceId, request, response);
    } catch (error) {
      // A cancelled upload, or a player that seeks, closes the connection in mid-transfer.
      const isDisconnection = DISCONNECTION_ERROR_CODES.has((error as NodeJS.ErrnoException).code ?? '');
      // A lost connection to S3 has the same codes, and then the client is still waiting for a response.
      if (!isDisconnection || !request.socket.destroyed) throw error;
    }
  };
}

export function mountFileContentHandlers(app: Express, runtime: Runtime): void {
  app.put('/file-content/upload/:token', createSignedUrlHandler(runtime, 'upload', receiveUpload));
  app.get('/file-content/original/:token', createSignedUrlHandler(runtime, 'original', sendOriginal));
  app.get('/file-content/thumbnail/:token', createSignedUrlHandler(runtime, 'thumbnail', sendThumbnail));
}
