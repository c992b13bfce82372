import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { server } from '../support/test-server.ts';

export const PDF_CONTENT = '%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\n%%EOF';

export function createTestImage(width = 1600, height = 1200) {
  return sharp({ create: { width, height, channels: 3, background: 'tan' } }).jpeg();
}

/** A signed URL starts with PUBLIC_URL, which lacks the test server's port. */
export function fetchSignedUrl(url, options?) {
  return fetch(server.url + new URL(url).pathname, options);
}

/** `uploader` is a test member or a test visitor. */
export function requestTestUpload(uploader, overrides = {}) {
  const upload = { id: randomUUID(), name: 'Quote.pdf', mime: 'application/pdf', sizeBytes: 50, ...overrides };
  return uploader.client.post(uploader.role ? '/uploads' : '/webchat/uploads', upload);
}

/** Returns the storage key of a complete, unattached upload. */
export async function uploadTestFile(uploader, { content = PDF_CONTENT, ...overrides } = {}) {
  const { storageKey, target } = (await requestTestUpload(uploader, { sizeBytes: content.length, ...overrides })).body;
  await fetchSignedUrl(target.url, { method: 'PUT', body: content });
  return storageKey;
}

export async function downloadTestFile(member, storageKey, headers = {}) {
  const { url } = (await member.client.get(`/files/${storageKey}`)).body;
  return fetchSignedUrl(url, { headers });
}

/** Counts the company's originals and thumbnails on disk. */
export async function countStoredObjects(company) {
  const entries = await readdir(server.runtime.config.STORAGE_DIRECTORY, { recursive: true });
  return entries.filter((entry) => path.dirname(entry) === company.id).length;
}
