import { useState } from 'react';
import { t } from 'i18next';
import { showToast } from '@/components/overlays/toast.store';
import { useCancellation } from '@/domains/assistant/hooks/use-cancellation.hook';
import type { PickedFile } from '@/domains/attachments/attachment-file';
import { getErrorText } from '@/infrastructure/api/request-error';
import { transcribeRecording } from '../transcription.service';

interface Transcription {
  isTranscribing: boolean;
  startTranscription: (recording: PickedFile) => void;
  cancelTranscription: () => void;
}

export function useTranscription(onTranscript: (text: string) => void): Transcription {
  const [isTranscribing, setIsTranscribing] = useState(false);
  const { createSignal, cancelRequest } = useCancellation();

  async function runTranscription(recording: PickedFile): Promise<void> {
    const signal = createSignal();
    setIsTranscribing(true);
    try {
      const text = await transcribeRecording(recording, signal);
      if (text === '') showToast({ message: t('assistant.voice.noSpeech'), isError: true });
      else onTranscript(text);
    } catch (error) {
      const action = { label: t('common.retry'), onPress: () => void runTranscription(recording) };
      if (!signal.aborted) showToast({ message: getErrorText(error), isError: true, action });
    }
    setIsTranscribing(false);
  }

  return {
    isTranscribing,
    startTranscription: (recording) => void runTranscription(recording),
    cancelTranscription: cancelRequest,
  };
}
