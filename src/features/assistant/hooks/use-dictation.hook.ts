import { useVoiceRecorder } from '@/domains/attachments/hooks/use-voice-recorder.hook';
import { useTranscription } from './use-transcription.hook';

export interface Dictation {
  isRecording: boolean;
  isTranscribing: boolean;
  remainingSec: number;
  levels: number[];
  startRecording: () => void;
  discardRecording: () => void;
  finishRecording: () => void;
  cancelTranscription: () => void;
}

export function useDictation(maxDurationSec: number, onTranscript: (text: string) => void): Dictation {
  const { isTranscribing, startTranscription, cancelTranscription } = useTranscription(onTranscript);
  const recorder = useVoiceRecorder({ maxDurationSec, onInterrupted: startTranscription });

  async function finishRecording(): Promise<void> {
    const recording = await recorder.stopRecording();
    if (recording) startTranscription(recording);
  }

  return {
    isRecording: recorder.isActive,
    isTranscribing,
    remainingSec: Math.max(Math.ceil(maxDurationSec - recorder.durationSec), 0),
    levels: recorder.levels,
    startRecording: recorder.startRecording,
    discardRecording: () => void recorder.stopRecording(),
    finishRecording: () => void finishRecording(),
    cancelTranscription,
  };
}
