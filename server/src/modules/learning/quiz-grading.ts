import { ApiError } from '../../infrastructure/http/api-error.ts';
import { calculatePercentage } from './progress.ts';
import type { QuestionSource, QuizAnswer, QuizQuestion, QuizResult } from './quiz.schemas.ts';

export function removeCorrectAnswers({ id, prompt, isMultipleChoice, options }: QuestionSource): QuizQuestion {
  return { id, prompt, isMultipleChoice, options: options.map((option) => ({ id: option.id, text: option.text })) };
}

/** An answer is correct when it selects every correct option and no other. */
function isAnsweredCorrectly({ id, options }: QuestionSource, answers: QuizAnswer[]): boolean {
  const selectedIds = answers.find(({ questionId }) => questionId === id)?.optionIds;
  if (!selectedIds?.every((selectedId) => options.some((option) => option.id === selectedId))) {
    throw new ApiError('quiz_changed', `answers: expected an answer to question ${id} from its current options.`);
  }
  return options.every((option) => option.isCorrect === selectedIds.includes(option.id));
}

export function gradeQuiz(
  questions: QuestionSource[],
  passMark: number,
  answers: QuizAnswer[],
): Omit<QuizResult, 'enrollment'> {
  const wrongAnswers = questions
    .filter((question) => !isAnsweredCorrectly(question, answers))
    .map(({ id, explanation }) => ({ questionId: id, explanation }));
  const score = calculatePercentage(questions.length - wrongAnswers.length, questions.length);
  return { score, passMark, isPassed: score >= passMark, wrongAnswers };
}
