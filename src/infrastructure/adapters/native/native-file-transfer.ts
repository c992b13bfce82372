import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { FileTransfer, TransferOptions } from '../file-transfer';
import { openInSystemViewer } from './native-system-viewer';

const DOWNLOAD_DIRECTORY_NAME = 'downloads';
// Expo's modules write their results to these directories of the cache, and never delete them.
const MEDIA_DIRECTORY_NAMES = ['Audio', 'Camera', 'DocumentPicker', 'ExpoAudio', 'ImageManipulator', 'ImagePicker'];

function getDownloadFile(cachePath: string): File {
  return new File(Paths.cache, DOWNLOAD_DIRECTORY_NAME, cachePath);
}

function listMediaEntries(): (Directory | File)[] {
  return MEDIA_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
    .filter((directory) => directory.exists)
    .flatMap((directory) => directory.list());
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

/** iOS copies the document directory to iCloud by default. Android's backup is off for the whole app. */
async function excludeFromBackup(file: File): Promise<void> {
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(file.uri.replace(/^file:\/\//, ''));
}

function deleteEntry(parentDirectory: Directory, relativePath: string): Promise<void> {
  const uri = Paths.join(parentDirectory, relativePath);
  const { exists, isDirectory } = Paths.info(uri);
  if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  return Promise.resolve();
}

async function downloadToFile(
  url: string,
  destination: File,
  { onProgress, signal }: TransferOptions,
): Promise<string> {
  // Android writes straight to the target, where an interrupted download would pass for a complete one.
  const temporaryFile = getDownloadFile(randomUUID());
  createParentDirectory(temporaryFile);
  try {
    await File.downloadFileAsync(url, temporaryFile, {
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress?.(totalBytes > 0 ? bytesWritten / totalBytes : 0),
    });
  } catch (error) {
    if (temporaryFile.exists) temporaryFile.delete();
    throw error;
  }
  createParentDirectory(destination);
  await temporaryFile.move(destination, { overwrite: true });
  return destination.uri;
}

export const nativeFileTransfer: FileTransfer = {
  copyToDocuments: async (sourceUri, documentPath) => {
    const destination = new File(Paths.document, documentPath);
    createParentDirectory(destination);
    await new File(sourceUri).copy(destination);
    await excludeFromBackup(destination);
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

  downloadDocument: async (url, documentPath, options) => {
    const destination = new File(Paths.document, documentPath);
    await downloadToFile(url, destination, options);
    await excludeFromBackup(destination);
  },

  findDownload: (cachePath) => {
    const file = getDownloadFile(cachePath);
    return Promise.resolve(file.exists ? file.uri : null);
  },

  downloadFile: (url, cachePath, options) => downloadToFile(url, getDownloadFile(cachePath), options),

  saveTextDownload: (text, cachePath) => {
    const file = getDownloadFile(cachePath);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    return Promise.resolve(file.uri);
  },

  clearDownloads: () => deleteEntry(Paths.cache, DOWNLOAD_DIRECTORY_NAME),

  clearMediaFiles: (modifiedBefore) => {
    for (const entry of listMediaEntries()) {
      if (!modifiedBefore || (entry.info().modificationTime ?? 0) < modifiedBefore.getTime()) entry.delete();
    }
    return Promise.resolve();
  },

  shareFile: (uri, { name, mime }) => shareAsync(uri, { mimeType: mime, dialogTitle: name }),

  shareLink: async (url) => {
    // Android ignores `url`.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  },

  openFile: openInSystemViewer,
};
