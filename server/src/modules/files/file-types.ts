import type { AttachmentKind } from './files.schemas.ts';

export const BINARY_MIME = 'application/octet-stream';

// Formats without a signature of their own, for which the sender's claim is harmless.
const DECLARABLE_MIME_PATTERN = /^(text\/(plain|csv|calendar|(x-)?vcard)|application\/(json|msword|vnd\.ms-[a-z]+))$/;
const LEGACY_OFFICE_CONTAINER_MIME = 'application/x-cfb';

function removeMimeParameters(mime: string): string {
  return mime.replace(/;.*/s, '').trim().toLowerCase();
}

/** The content decides the type. `declaredMime` only settles what a signature cannot. */
export function resolveMime(detectedMime: string | undefined, declaredMime: string): string {
  const declaredType = removeMimeParameters(declaredMime);
  if (detectedMime === undefined || detectedMime === LEGACY_OFFICE_CONTAINER_MIME) {
    return DECLARABLE_MIME_PATTERN.test(declaredType) ? declaredType : BINARY_MIME;
  }

  const detectedType = removeMimeParameters(detectedMime);
  if (detectedType === 'audio/x-m4a') return 'audio/mp4';
  // MP4, WebM and 3GP containers have the same signature with or without a video track.
  return declaredType.startsWith('audio/') ? detectedType.replace('video/', 'audio/') : detectedType;
}

/** Only a picture that was decoded, and so has a thumbnail, counts as an image. */
export function getAttachmentKind({ mime, width }: { mime: string; width: number | null }): AttachmentKind {
  if (width !== null) return 'image';
  if (mime.startsWith('audio/')) return 'audio';
  if (mime.startsWith('video/')) return 'video';
  return mime === 'application/pdf' ? 'pdf' : 'file';
}
