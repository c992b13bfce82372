import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { WritingTask } from '@/infrastructure/api/generated';
import { getErrorText } from '@/infrastructure/api/request-error';
import { playFailureHaptic, playSuccessHaptic } from '@/infrastructure/haptics';
import { requestWriting } from '../assistant.service';
import { useCancellation } from './use-cancellation.hook';

type WritingState =
  { phase: 'idle'; errorText?: string } | { phase: 'running' } | { phase: 'done'; task: WritingTask; text: string };

interface WritingTaskRunner {
  state: WritingState;
  startTask: (task: WritingTask) => void;
  /** Cancels a running task, or discards its result. */
  resetTask: () => void;
}

export function useWritingTask(conversationId: string): WritingTaskRunner {
  const [state, setState] = useState<WritingState>({ phase: 'idle' });
  const { createSignal, cancelRequest } = useCancellation();

  async function runTask(task: WritingTask): Promise<void> {
    const signal = createSignal();
    setState({ phase: 'running' });
    try {
      const text = await requestWriting(conversationId, task, signal);
      setState({ phase: 'done', task, text });
      AccessibilityInfo.announceForAccessibility(text);
      playSuccessHaptic();
    } catch (error) {
      if (signal.aborted) return;
      setState({ phase: 'idle', errorText: getErrorText(error) });
      playFailureHaptic();
    }
  }

  function resetTask(): void {
    cancelRequest();
    setState({ phase: 'idle' });
  }

  return { state, startTask: (task) => void runTask(task), resetTask };
}
