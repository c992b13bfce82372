/** The file system's codes for a full disk and an exceeded quota, and PostgreSQL's `disk_full`. */
const STORAGE_FULL_CODES = new Set<unknown>(['ENOSPC', 'EDQUOT', '53100']);

export function isStorageFullError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && STORAGE_FULL_CODES.has(error.code);
}
