export interface TransferOptions {
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/**
 * A `documentPath` is relative to the app's document directory, which the system never clears. A `cachePath`
 * is relative to the download cache, which it may. Their absolute locations can change with an app update.
 */
export interface FileTransfer {
  /** Copies a picked or recorded file, and returns its size in bytes. */
  copyToDocuments: (sourceUri: string, documentPath: string) => Promise<number>;
  getDocumentUri: (documentPath: string) => Promise<string>;
  /** Deletes a file or a directory, if it exists. */
  deleteDocument: (documentPath: string) => Promise<void>;
  /** Sends the file as the body of a PUT request. Rejects only when there is no response. */
  uploadDocument: (documentPath: string, url: string, options: TransferOptions) => Promise<{ status: number }>;
  downloadDocument: (url: string, documentPath: string, options: TransferOptions) => Promise<void>;
  /** Returns the URI of a complete download, or null. */
  findDownload: (cachePath: string) => Promise<string | null>;
  /** Returns the URI of the downloaded file. */
  downloadFile: (url: string, cachePath: string, options: TransferOptions) => Promise<string>;
  /** Writes `text` to the download cache in UTF-8, and returns the file's URI. */
  saveTextDownload: (text: string, cachePath: string) => Promise<string>;
  clearDownloads: () => Promise<void>;
  /** Deletes the files that the pickers, the camera and the recorder leave in the cache; by default, all of them. */
  clearMediaFiles: (modifiedBefore?: Date) => Promise<void>;
  /** Opens the system's share sheet. */
  shareFile: (uri: string, file: { name: string; mime: string }) => Promise<void>;
  shareLink: (url: string) => Promise<void>;
  /** Opens the system's viewer. */
  openFile: (uri: string, mime: string) => Promise<void>;
}
