import { useState } from 'react';
import { toggleId } from '@/components/lists/toggle-id';
import type { QuizQuestion } from '@/infrastructure/api/generated';

interface AttemptState {
  structureKey: string;
  questionIndex: number;
  /** The selected option ids, by question id. */
  selections: Record<string, string[]>;
  /** True from an edit of the quiz that discarded answers until the next selection. */
  isRestarted: boolean;
}

interface QuizAttempt extends AttemptState {
  setQuestionIndex: (questionIndex: number) => void;
  selectOption: (question: QuizQuestion, optionId: string) => void;
}

function createAttempt(structureKey: string, isRestarted = false): AttemptState {
  return { structureKey, questionIndex: 0, selections: {}, isRestarted };
}

/** The attempt restarts when an author adds, removes or moves a question or an option. */
export function useQuizAttempt(questions: QuizQuestion[]): QuizAttempt {
  const structureKey = questions.flatMap(({ options }) => options.map(({ id }) => id)).join();
  const [attempt, setAttempt] = useState(() => createAttempt(structureKey));
  const { selections } = attempt;
  if (attempt.structureKey !== structureKey) {
    setAttempt(createAttempt(structureKey, Object.keys(selections).length > 0));
  }

  function selectOption({ id, isMultipleChoice }: QuizQuestion, optionId: string): void {
    const optionIds = isMultipleChoice ? toggleId(selections[id] ?? [], optionId) : [optionId];
    setAttempt({ ...attempt, selections: { ...selections, [id]: optionIds }, isRestarted: false });
  }

  return { ...attempt, selectOption, setQuestionIndex: (questionIndex) => setAttempt({ ...attempt, questionIndex }) };
}
