import axios from 'axios';
import type { FileTransfer } from '@/infrastructure/adapters/file-transfer';

const downloadUris = new Map<string, string>();

// Cache Storage survives a reload, as a phone's document directory survives a restart.
function openDocumentStore(): Promise<Cache> {
  return caches.open('documents');
}

async function readDocument(documentPath: string): Promise<Blob> {
  const response = await (await openDocumentStore()).match(`/${documentPath}`);
  if (!response) throw new Error(`No document exists at ${documentPath}.`);
  return response.blob();
}

/** Keeps files in the browser. Sharing a file saves it. */
export const browserFileTransfer: FileTransfer = {
  copyToDocuments: async (sourceUri, documentPath) => {
    const content = await (await fetch(sourceUri)).blob();
    await (await openDocumentStore()).put(`/${documentPath}`, new Response(content));
    return content.size;
  },

  getDocumentUri: async (documentPath) => URL.createObjectURL(await readDocument(documentPath)),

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

  findDownload: (cachePath) => Promise.resolve(downloadUris.get(cachePath) ?? null),

  downloadFile: async (url, cachePath, { onProgress, signal }) => {
    const { data: content } = await axios.get<Blob>(url, {
      signal,
      responseType: 'blob',
      onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
    const uri = URL.createObjectURL(content);
    downloadUris.set(cachePath, uri);
    return uri;
  },

  saveTextDownload: (text) => Promise.resolve(URL.createObjectURL(new Blob([text]))),

  clearDownloads: () => Promise.resolve(downloadUris.clear()),

  shareFile: (uri, { name }) =>
    Promise.resolve(Object.assign(document.createElement('a'), { href: uri, download: name }).click()),
};
