import type { SpeechRecognizer } from '../../src/infrastructure/models/speech-recognizer.ts';

/** Rules cannot recognize speech, so every clip gives the same sample sentence. */
export const fakeSpeechRecognizer: SpeechRecognizer = {
  transcribeClip: (_clip, language) =>
    Promise.resolve(
      language === 'es'
        ? 'Pon una reunión de equipo en mi calendario mañana a las 2'
        : 'Put a team meeting in my calendar for tomorrow at 2',
    ),
};
