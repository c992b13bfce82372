import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileTransfer } from '../file-transfer';

const DOWNLOAD_DIRECTORY_NAME = 'downloads';

function getDownloadFile(cachePath: string): File {
  return new File(Paths.cache, DOWNLOAD_DIRECTORY_NAME, cachePath);
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function deleteEntry(parentDirectory: Directory, relativePath: string): Promise<void> {
  const uri = Paths.join(parentDirectory, relativePath);
  const { exists, isDirectory } = Paths.info(uri);
  if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  return Promise.resolve();
}

export const nativeFileTransfer: FileTransfer = {
  copyToDocuments: async (sourceUri, documentPath) => {
    const destination = new File(Paths.document, documentPath);
    createParentDirectory(destination);
    await new File(sourceUri).copy(destination);
    return destination.size;
  },

  getDocumentUri: (documentPath) => Promise.resolve(new File(Paths.document, documentPath).uri),

  deleteDocument: (documentPath) => deleteEntry(Paths.document, documentPath),

  uploadDocument: (documentPath, url, { onProgress, signal }) =>
    new File(Paths.document, documentPath).upload(url, {
      httpMethod: 'PUT',
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),

  findDownload: (cachePath) => {
    const file = getDownloadFile(cachePath);
    return Promise.resolve(file.exists ? file.uri : null);
  },

  downloadFile: async (url, cachePath, { onProgress, signal }) => {
    const destination = getDownloadFile(cachePath);
    createParentDirectory(destination);
    // Android writes straight to the target, where an interrupted download would pass for a complete one.
    const temporaryFile = await File.downloadFileAsync(url, getDownloadFile(randomUUID()), {
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress?.(totalBytes > 0 ? bytesWritten / totalBytes : 0),
    });
    await temporaryFile.move(destination, { overwrite: true });
    return destination.uri;
  },

  saveTextDownload: (text, cachePath) => {
    const file = getDownloadFile(cachePath);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    return Promise.resolve(file.uri);
  },

  clearDownloads: () => deleteEntry(Paths.cache, DOWNLOAD_DIRECTORY_NAME),

  shareFile: (uri, { name, mime }) => shareAsync(uri, { mimeType: mime, dialogTitle: name }),
};
