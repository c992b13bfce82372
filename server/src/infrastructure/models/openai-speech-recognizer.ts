import { toFile } from 'openai';
import { z } from 'zod';
import { convertToModelError, createOpenAiClient, type ModelEndpoint } from './openai-client.ts';
import type { SpeechRecognizer } from './speech-recognizer.ts';

const MIME_TYPES = { m4a: 'audio/mp4', webm: 'audio/webm' };

const responseSchema = z.object({ text: z.string() });

/** Whisper puts each segment on its own line, and writes silence as "[BLANK_AUDIO]". */
function normalizeTranscript(text: string): string {
  return text.replaceAll('[BLANK_AUDIO]', '').replace(/\s+/g, ' ').trim();
}

/** `endpoint.url` is the whole address of the route, because its path differs between servers. */
export function createOpenAiSpeechRecognizer(endpoint: ModelEndpoint): SpeechRecognizer {
  const client = createOpenAiClient(endpoint);
  return {
    transcribeClip: async ({ content, format }, language, signal) => {
      const file = await toFile(content, `clip.${format}`, { type: MIME_TYPES[format] });
      try {
        const response = await client.audio.transcriptions.create(
          { file, language, model: endpoint.modelName, response_format: 'json' },
          { path: endpoint.url, signal },
        );
        return normalizeTranscript(responseSchema.parse(response).text);
      } catch (error) {
        throw convertToModelError(error);
      }
    },
  };
}
