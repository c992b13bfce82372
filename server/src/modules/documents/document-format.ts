import type { Attachment } from '../files/files.schemas.ts';
import { getExtension } from './document-name.ts';
import type { DocumentFormat } from './documents.schemas.ts';

const FORMAT_PATTERNS: { format: DocumentFormat; extensionPattern: RegExp }[] = [
  { format: 'spreadsheet', extensionPattern: /^\.(xls[xm]?|ods|numbers|[ct]sv)$/ },
  { format: 'presentation', extensionPattern: /^\.(pp[st]x?|odp|key)$/ },
  { format: 'archive', extensionPattern: /^\.(zip|7z|rar|tar|gz)$/ },
];

/** Refines the kind `file` by its extension, for the clients' icons. */
export function getDocumentFormat({ kind, name }: Pick<Attachment, 'kind' | 'name'>): DocumentFormat {
  if (kind !== 'file') return kind;
  const extension = getExtension(name);
  return FORMAT_PATTERNS.find(({ extensionPattern }) => extensionPattern.test(extension))?.format ?? 'file';
}
