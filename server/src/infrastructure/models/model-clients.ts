import type { Config } from '../config.ts';
import { StartupError } from '../startup-error.ts';
import type { LanguageModel } from './language-model.ts';
import { createOpenAiLanguageModel } from './openai-language-model.ts';
import { createOpenAiSpeechRecognizer } from './openai-speech-recognizer.ts';
import type { SpeechRecognizer } from './speech-recognizer.ts';

/** A client is null when its address is not configured. */
export interface ModelClients {
  languageModel: LanguageModel | null;
  speechRecognizer: SpeechRecognizer | null;
}

function createLanguageModel(config: Config): LanguageModel | null {
  const { LANGUAGE_MODEL_URL: url, LANGUAGE_MODEL_NAME: modelName, LANGUAGE_MODEL_API_KEY: apiKey } = config;
  if (!url) return null;
  if (!modelName) throw new StartupError('LANGUAGE_MODEL_URL requires LANGUAGE_MODEL_NAME.');
  return createOpenAiLanguageModel({ url, modelName, apiKey });
}

function createSpeechRecognizer(config: Config): SpeechRecognizer | null {
  const { SPEECH_MODEL_URL: url, SPEECH_MODEL_NAME: modelName, SPEECH_MODEL_API_KEY: apiKey } = config;
  return url ? createOpenAiSpeechRecognizer({ url, modelName, apiKey }) : null;
}

export function createModelClients(config: Config): ModelClients {
  return { languageModel: createLanguageModel(config), speechRecognizer: createSpeechRecognizer(config) };
}
