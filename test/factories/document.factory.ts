import { randomUUID } from 'node:crypto';

export function buildDocument(overrides = {}) {
  const id = randomUUID();
  return {
    type: 'document',
    id,
    name: 'Price list.pdf',
    directoryId: null,
    folderPath: '/',
    storageKey: randomUUID(),
    mime: 'application/pdf',
    kind: 'pdf',
    format: 'pdf',
    sizeBytes: 640 * 1024,
    width: null,
    height: null,
    durationSec: null,
    waveform: null,
    visibleToTeamIds: [],
    updatedAt: '2020-03-04T12:00:00.000Z',
    shareUrl: `https://kontor.test/web/shared/documents/${id}`,
    ...overrides,
  };
}

export function buildDirectory(overrides = {}) {
  const values = { name: 'Sales', parentId: null, ancestors: [], documentCount: 4 };
  return { type: 'directory', id: randomUUID(), ...values, ...overrides };
}
