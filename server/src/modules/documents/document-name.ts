import { sanitizeFileName } from '../files/file-name.ts';

const EXTENSION_PATTERN = /\.[a-z\d]{1,15}$/i;

export function getExtension(fileName: string): string {
  return EXTENSION_PATTERN.exec(fileName)?.[0].toLowerCase() ?? '';
}

export function removeExtension(fileName: string): string {
  return fileName.replace(EXTENSION_PATTERN, '');
}

/** A document's name ends with its file's extension, by which a phone chooses the viewer. */
export function createDocumentName(requestedName: string, fileName: string): string {
  const extension = getExtension(fileName);
  return sanitizeFileName(getExtension(requestedName) === extension ? requestedName : requestedName + extension);
}
