import { useRef, useState } from 'react';
import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo } from 'react-native';
import { useCancellation } from '@/domains/assistant/hooks/use-cancellation.hook';
import { getCurrentProfile } from '@/domains/session/session.store';
import type { AssistantMessage } from '@/infrastructure/api/generated';
import { parseRequestError, type RequestError } from '@/infrastructure/api/request-error';
import { playFailureHaptic } from '@/infrastructure/haptics';
import { appendToDraft, QUESTION_DRAFT_KEY } from '../composer-drafts';
import { askQuestion } from '../history.service';

interface QuestionSender {
  pendingQuestion: AssistantMessage | null;
  /** Why the last question failed. */
  error: RequestError | null;
  sendQuestion: (text: string, isDictated: boolean) => Promise<void>;
  cancelQuestion: () => void;
}

function createQuestion(id: string, text: string, isDictated: boolean): AssistantMessage {
  const memberId = getCurrentProfile().member.id;
  const createdAt = new Date().toISOString();
  return { id, memberId, role: 'user', text, isDictated, cards: [], proposals: [], createdAt };
}

/** Bypasses the outbox, because an answer is only useful now. A failed or cancelled question returns to the draft. */
export function useQuestionSender(): QuestionSender {
  const [pendingQuestion, setPendingQuestion] = useState<AssistantMessage | null>(null);
  const [error, setError] = useState<RequestError | null>(null);
  const unansweredQuestionRef = useRef<AssistantMessage>(null);
  const { createSignal, cancelRequest } = useCancellation();

  async function sendQuestion(text: string, isDictated: boolean): Promise<void> {
    // A repeat keeps its id, so an answer whose response was lost is not generated and counted twice.
    const id = unansweredQuestionRef.current?.text === text ? unansweredQuestionRef.current.id : randomUUID();
    const question = createQuestion(id, text, isDictated);
    const signal = createSignal();
    unansweredQuestionRef.current = question;
    setPendingQuestion(question);
    setError(null);
    try {
      const answer = await askQuestion(question, signal);
      unansweredQuestionRef.current = null;
      AccessibilityInfo.announceForAccessibility(answer.text);
    } catch (requestError) {
      appendToDraft(QUESTION_DRAFT_KEY, text);
      if (!signal.aborted) {
        setError(parseRequestError(requestError));
        playFailureHaptic();
      }
    }
    setPendingQuestion(null);
  }

  return { pendingQuestion, error, sendQuestion, cancelQuestion: cancelRequest };
}
