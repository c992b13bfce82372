import { buffer } from 'node:stream/consumers';
import { parseBuffer } from 'music-metadata';
import { ApiError } from '../../infrastructure/http/api-error.ts';
import type { AudioClip } from '../../infrastructure/models/speech-recognizer.ts';
import { getStoredFile, openFileStream, type StoredFile } from '../files/downloads.service.ts';
import { deleteUnattachedFile } from '../files/files.repository.ts';
import { MAX_CLIP_DURATION_SEC, type TranscriptionInput } from './assistant.schemas.ts';
import type { ModelContext } from './define-model-route.ts';
import { requireModelClient, runWithinQuota } from './usage.service.ts';

// A recorder that is stopped at the limit still writes its buffered frames.
const DURATION_TOLERANCE_SEC = 0.9;
// 60 seconds at 256 kbit/s. It bounds the memory of a request, and a clip whose header understates its duration.
const MAX_CLIP_SIZE_BYTES = 2_000_000;

function createClipLengthError(): ApiError {
  const message = `The clip exceeds ${MAX_CLIP_DURATION_SEC} seconds or ${MAX_CLIP_SIZE_BYTES} bytes.`;
  return new ApiError('assistant_clip_too_long', message, { maxDurationSec: MAX_CLIP_DURATION_SEC });
}

function findClipFormat(container: string): AudioClip['format'] | undefined {
  if (container.includes('webm')) return 'webm';
  return /M4A|mp4|isom/.test(container) ? 'm4a' : undefined;
}

/** Takes the format and duration from the bytes, not from what the client declared. */
async function readClip(context: ModelContext, file: StoredFile): Promise<AudioClip> {
  if (file.sizeBytes > MAX_CLIP_SIZE_BYTES) throw createClipLengthError();
  const content = await buffer(await openFileStream(context, file.storageKey));

  // A browser's WebM can lack a duration in its header; `duration: true` then scans its blocks.
  const metadata = await parseBuffer(content, undefined, { duration: true }).catch(() => undefined);
  const { container = '', duration: durationSec } = metadata?.format ?? {};
  const format = findClipFormat(container);
  if (!format || !durationSec) throw new ApiError('assistant_clip_unreadable', 'Expected audio in m4a or WebM.');
  if (durationSec > MAX_CLIP_DURATION_SEC + DURATION_TOLERANCE_SEC) throw createClipLengthError();
  return { content, format };
}

/** Deletes the upload whatever the outcome: recordings are never kept. */
export async function transcribeUpload(
  context: ModelContext,
  { storageKey, language }: TranscriptionInput,
): Promise<string> {
  const file = await getStoredFile(context, storageKey);
  if (file.uploaderId !== context.actor.id || file.holderId !== null) {
    throw new ApiError('not_found', 'File not found.');
  }

  try {
    const recognizer = requireModelClient(context.speechRecognizer);
    const clip = await readClip(context, file);
    return await runWithinQuota(context, 'transcription', () =>
      recognizer.transcribeClip(clip, language, context.signal),
    );
  } finally {
    await deleteUnattachedFile(context, storageKey);
  }
}
