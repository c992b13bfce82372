import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer as readBuffer, text as readText } from 'node:stream/consumers';
import { beforeEach, describe, expect, it } from 'vitest';

/** S3 takes this much in three parts. */
const LARGE_SIZE_BYTES = 11 * 1024 * 1024;

/** The behaviour that every `FileStorage` implementation must have. */
export function describeFileStorageContract(name, getFileStorage) {
  describe(`the FileStorage contract of ${name}`, () => {
    let storage;
    let key;

    function writeContent(content) {
      return storage.writeObject(key, Readable.from(Buffer.from(content)));
    }

    function writeFailingContent(sizeBytes, error) {
      async function* generateContent() {
        yield* Readable.from(Buffer.alloc(sizeBytes));
        throw error;
      }
      return storage.writeObject(key, generateContent());
    }

    beforeEach(() => {
      storage = getFileStorage();
      key = `${randomUUID()}/${randomUUID()}`;
    });

    it.each([0, 1, LARGE_SIZE_BYTES])('reads back an object of %i bytes', async (sizeBytes) => {
      const content = randomBytes(sizeBytes);

      await writeContent(content);

      expect(content.equals(await readBuffer(await storage.readObject(key)))).toBe(true);
    });

    it.each([
      { start: 0, end: 0, expected: '0' },
      { start: 2, end: 5, expected: '2345' },
      { start: 7, end: 9, expected: '789' },
    ])('reads the range from $start to $end', async ({ start, end, expected }) => {
      await writeContent('0123456789');

      expect(await readText(await storage.readObject(key, { start, end }))).toBe(expected);
    });

    it('rejects reading a missing object', async () => {
      await expect(storage.readObject(key)).rejects.toThrow();
    });

    it.each([1, LARGE_SIZE_BYTES])("rejects with the content's error after %i bytes", async (sizeBytes) => {
      const error = new Error('The content failed.');

      await expect(writeFailingContent(sizeBytes, error)).rejects.toBe(error);
    });

    it.each([1, LARGE_SIZE_BYTES])('leaves no object when the content fails after %i bytes', async (sizeBytes) => {
      await Promise.allSettled([writeFailingContent(sizeBytes, new Error('The content failed.'))]);

      await expect(storage.readObject(key)).rejects.toThrow();
    });

    it('deletes an object', async () => {
      await writeContent('content');

      await storage.deleteObject(key);

      await expect(storage.readObject(key)).rejects.toThrow();
    });

    it('accepts the deletion of a missing object', async () => {
      await expect(storage.deleteObject(key)).resolves.toBeUndefined();
    });
  });
}
