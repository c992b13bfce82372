import { onTestFinished, vi } from 'vitest';
import { server } from './test-server.ts';

async function* failAfterFirstChunk(content) {
  for await (const chunk of content) {
    yield chunk;
    throw Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' });
  }
}

/** Makes each write to the file storage fail partway, until the test ends or calls the returned function. */
export function simulateFullDisk() {
  const { fileStorage } = server.runtime;
  const { writeObject } = fileStorage;
  const spy = vi
    .spyOn(fileStorage, 'writeObject')
    .mockImplementation((key, content) => writeObject(key, failAfterFirstChunk(content)));
  const freeDiskSpace = () => spy.mockRestore();
  onTestFinished(freeDiskSpace);
  return freeDiskSpace;
}
