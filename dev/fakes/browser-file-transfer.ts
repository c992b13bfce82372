import axios from 'axios';
import { copyText } from '@/domains/messaging/clipboard.service';
import type { FileTransfer, TransferOptions } from '@/infrastructure/adapters/file-transfer';

const downloadUris = new Map<string, string>();
// An object URL has no file name of its own.
const fileNamesByUri = new Map<string, string | undefined>();

// Cache Storage survives a reload, as a phone's document directory survives a restart.
function openDocumentStore(): Promise<Cache> {
  return caches.open('documents');
}

async function readDocument(documentPath: string): Promise<Blob> {
  const response = await (await openDocumentStore()).match(`/${documentPath}`);
  if (!response) throw new Error(`No document exists at ${documentPath}.`);
  return response.blob();
}

async function writeDocument(documentPath: string, content: Blob): Promise<void> {
  await (await openDocumentStore()).put(`/${documentPath}`, new Response(content));
}

async function downloadContent(url: string, { onProgress, signal }: TransferOptions): Promise<Blob> {
  const response = await axios.get<Blob>(url, {
    signal,
    responseType: 'blob',
    onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  return response.data;
}

function saveFile(uri: string, name = ''): Promise<void> {
  return Promise.resolve(Object.assign(document.createElement('a'), { href: uri, download: name }).click());
}

/** Keeps files in the browser. Sharing or opening a file saves it, and sharing a link copies it. */
export const browserFileTransfer: FileTransfer = {
  copyToDocuments: async (sourceUri, documentPath) => {
    const content = await (await fetch(sourceUri)).blob();
    await writeDocument(documentPath, content);
    return content.size;
  },

  getDocumentUri: async (documentPath) => {
    const uri = URL.createObjectURL(await readDocument(documentPath));
    fileNamesByUri.set(uri, documentPath.split('/').at(-1));
    return uri;
  },

  deleteDocument: async (documentPath) => {
    const store = await openDocumentStore();
    for (const request of await store.keys()) {
      if (new URL(request.url).pathname.startsWith(`/${documentPath}`)) await store.delete(request);
    }
  },

  uploadDocument: async (documentPath, url, { onProgress, signal }) =>
    axios.put(url, await readDocument(documentPath), {
      signal,
      validateStatus: null,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    }),

  downloadDocument: async (url, documentPath, options) =>
    writeDocument(documentPath, await downloadContent(url, options)),

  findDownload: (cachePath) => Promise.resolve(downloadUris.get(cachePath) ?? null),

  downloadFile: async (url, cachePath, options) => {
    const uri = URL.createObjectURL(await downloadContent(url, options));
    downloadUris.set(cachePath, uri);
    return uri;
  },

  saveTextDownload: (text) => Promise.resolve(URL.createObjectURL(new Blob([text]))),

  clearDownloads: () => Promise.resolve(downloadUris.clear()),

  clearMediaFiles: () => Promise.resolve(),

  shareFile: (uri, { name }) => saveFile(uri, name),

  shareLink: copyText,

  openFile: (uri) => saveFile(uri, fileNamesByUri.get(uri)),
};
