import type { RequestContext } from '../../src/infrastructure/context.ts';
import { storeFile } from '../../src/modules/files/uploads.service.ts';
import type { SampleChatMessage } from './chat.data.ts';
import { createHingePhoto, createPdf, drawPdfText } from './sample-files.ts';

const SAMPLE_RATE_HZ = 8000;
const TONE_FREQUENCY_HZ = 220;
const VOICE_NOTE_DURATION_SEC = 24;
const WAVEFORM = [20, 45, 70, 40, 85, 100, 60, 30, 55, 90, 65, 35, 75, 50, 25, 60, 80, 45, 30, 65, 50, 35, 25, 15];

/** An 8-bit mono WAV file of a tone whose loudness follows `WAVEFORM`, one value per second. */
function createVoiceNote(): Buffer {
  const samples = Uint8Array.from({ length: SAMPLE_RATE_HZ * VOICE_NOTE_DURATION_SEC }, (_value, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    return 128 + ((WAVEFORM[Math.floor(timeSec)] ?? 0) / 4) * Math.sin(2 * Math.PI * TONE_FREQUENCY_HZ * timeSec);
  });
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ, 28); // Bytes per second
  header.writeUInt16LE(1, 32); // Bytes per frame
  header.writeUInt16LE(8, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

function createCatalogue(): Buffer {
  const products = ['Hartley dining table, oak or walnut', 'Marlow armchair, six fabrics', 'Linden sideboard'];
  return createPdf([
    drawPdfText('Spring catalogue', 60, 520, 28),
    ...products.map((product, index) => drawPdfText(product, 60, 470 - index * 28, 14)),
  ]);
}

const SAMPLE_FILES = {
  catalogue: { name: 'Spring catalogue.pdf', mime: 'application/pdf', createContent: createCatalogue },
  photo: { name: 'Sideboard hinge.jpg', mime: 'image/jpeg', createContent: createHingePhoto },
  voiceNote: { name: 'Voice note.wav', mime: 'audio/wav', createContent: createVoiceNote },
};

/** Stores a file as the actor's upload, and returns its storage key. */
export async function uploadSampleFile(
  context: RequestContext,
  fileKey: NonNullable<SampleChatMessage['file']>,
): Promise<string> {
  const { createContent, ...file } = SAMPLE_FILES[fileKey];
  const { storageKey } = await storeFile(context, file, await createContent());
  const recording = fileKey === 'voiceNote' && { durationSec: VOICE_NOTE_DURATION_SEC, waveform: WAVEFORM };
  await context.database
    .updateTable('files')
    .set({ uploaderId: context.actor.id, ...recording })
    .where('storageKey', '=', storageKey)
    .execute();
  return storageKey;
}
