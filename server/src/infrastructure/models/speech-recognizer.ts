export interface AudioClip {
  content: Buffer;
  format: 'm4a' | 'webm';
}

export interface SpeechRecognizer {
  /** `language` is an ISO 639-1 code. Resolves to '' for silence, and rejects with a `ModelError`. */
  transcribeClip: (clip: AudioClip, language: string, signal: AbortSignal) => Promise<string>;
}
