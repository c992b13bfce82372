const BYTES_PER_KILOBYTE = 1024;

/** "640 KB" or "2.1 MB". Rounding up keeps a file just over a limit from reading as the limit. */
export function formatFileSize(sizeBytes: number, locale: string): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  const megabytes = Math.ceil((kilobytes / BYTES_PER_KILOBYTE) * 10) / 10;
  return kilobytes < 1000 ? `${kilobytes} KB` : `${megabytes.toLocaleString(locale)} MB`;
}
