/** Tracks paths instead of bytes. Every copied file is 2,048 bytes. */
export function createFakeFileTransfer() {
  const documentPaths = new Set();
  const downloadUris = new Map();

  return {
    documentPaths,
    copyToDocuments: jest.fn(async (_sourceUri, documentPath) => {
      documentPaths.add(documentPath);
      return 2048;
    }),
    getDocumentUri: async (documentPath) => `file:///documents/${documentPath}`,
    deleteDocument: async (pathPrefix) => {
      for (const path of documentPaths) if (path.startsWith(pathPrefix)) documentPaths.delete(path);
    },
    uploadDocument: jest.fn(async () => ({ status: 204 })),
    downloadDocument: jest.fn(async (_url, documentPath) => void documentPaths.add(documentPath)),
    findDownload: async (cachePath) => downloadUris.get(cachePath) ?? null,
    downloadFile: jest.fn(async (_url, cachePath) => {
      downloadUris.set(cachePath, `file:///cache/${cachePath}`);
      return downloadUris.get(cachePath);
    }),
    saveTextDownload: jest.fn(async (_text, cachePath) => `file:///cache/${cachePath}`),
    clearDownloads: async () => downloadUris.clear(),
    clearMediaFiles: jest.fn(async () => undefined),
    shareFile: jest.fn(async () => undefined),
    shareLink: jest.fn(async () => undefined),
    openFile: jest.fn(async () => undefined),
  };
}
