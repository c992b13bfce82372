import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStorage } from './file-storage.ts';

export function createLocalFileStorage(rootDirectory: string): FileStorage {
  function getFilePath(key: string): string {
    return path.join(rootDirectory, key);
  }

  return {
    writeObject: async (key, content) => {
      const filePath = getFilePath(key);
      await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
      try {
        await writeFile(filePath, content, { flush: true });
      } catch (error) {
        await rm(filePath, { force: true });
        throw error;
      }
    },
    readObject: async (key, range) => (await open(getFilePath(key))).createReadStream(range),
    deleteObject: (key) => rm(getFilePath(key), { force: true }),
  };
}
