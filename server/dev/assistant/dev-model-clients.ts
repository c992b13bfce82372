import type { Config } from '../../src/infrastructure/config.ts';
import { createModelClients, type ModelClients } from '../../src/infrastructure/models/model-clients.ts';
import { fakeLanguageModel } from './fake-language-model.ts';
import { fakeSpeechRecognizer } from './fake-speech-recognizer.ts';

/** Uses a stand-in for each model whose address is not set. */
export function createDevModelClients(config: Config): ModelClients {
  const { languageModel, speechRecognizer } = createModelClients(config);
  return {
    languageModel: languageModel ?? fakeLanguageModel,
    speechRecognizer: speechRecognizer ?? fakeSpeechRecognizer,
  };
}
