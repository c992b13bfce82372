import { pipeline } from 'node:stream/promises';
import type { Express } from 'express';
import type { Runtime } from '../../infrastructure/runtime.ts';
import { type ContentHandler, createSignedUrlHandler } from '../files/file-content.handlers.ts';
import { openContactArchive } from './contact-data-export.service.ts';

const sendArchive: ContentHandler = async (context, contactId, _request, response) => {
  const archive = await openContactArchive(context, contactId);
  response.attachment('contact.zip').set('Cache-Control', 'no-store');
  await pipeline(archive, response);
};

export function mountContactArchiveHandler(app: Express, runtime: Runtime): void {
  app.get('/file-content/contact-archive/:token', createSignedUrlHandler(runtime, 'contact-archive', sendArchive));
}
