import { randomUUID } from 'node:crypto';

export function buildAttachment(overrides = {}) {
  return {
    storageKey: randomUUID(),
    name: 'Lobby plan.pdf',
    mime: 'application/pdf',
    kind: 'pdf',
    sizeBytes: 1_200_000,
    width: null,
    height: null,
    durationSec: null,
    waveform: null,
    ...overrides,
  };
}

export function buildFileDownload() {
  return { url: 'https://kontor.test/original', thumbnailUrl: null, expiresAt: new Date().toISOString() };
}

/** A handler for "POST /uploads". */
export function buildUpload({ body }) {
  return { storageKey: body.id, target: { method: 'PUT', url: 'https://kontor.test/upload' } };
}
