import { type FormErrors, useForm, type UseFormReturnType } from '@mantine/form';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { createFieldValidator } from '../../../components/field-validator.ts';
import type { OptionSource, QuestionSource } from '../../../generated/index.ts';
import { zOptionSource, zPassMark, zQuestionSource } from '../../../generated/zod.gen.ts';
import type { LessonDraft } from '../lesson-panel.tsx';
import { createTitleValidator } from '../title-validator.ts';

const DEFAULT_PASS_MARK = 80;

interface QuizValues {
  title: string;
  passMark: number;
  questions: QuestionSource[];
}

export type QuizForm = UseFormReturnType<QuizValues>;

export function createOption(): OptionSource {
  return { id: createUuid(), text: '', isCorrect: false };
}

export function createQuestion(): QuestionSource {
  const options = [createOption(), createOption()];
  return { id: createUuid(), prompt: '', isMultipleChoice: false, explanation: '', options };
}

/** Returns the errors by field path, in the order of the fields on screen. */
function validateQuiz(t: TFunction, { title, passMark, questions }: QuizValues): FormErrors {
  const validatePrompt = createFieldValidator(zQuestionSource.shape.prompt, t('courses.quiz.errors.prompt'));
  const validateOption = createFieldValidator(zOptionSource.shape.text, t('courses.quiz.errors.answer'));
  const validateExplanation = createFieldValidator(
    zQuestionSource.shape.explanation,
    t('courses.quiz.errors.explanation'),
  );
  const errors: FormErrors = {
    title: createTitleValidator(t)(title),
    passMark: createFieldValidator(zPassMark, t('courses.quiz.errors.passMark'))(passMark),
  };

  for (const [questionIndex, { prompt, options, explanation }] of questions.entries()) {
    const path = `questions.${questionIndex}`;
    errors[`${path}.prompt`] = validatePrompt(prompt);
    for (const [index, { text }] of options.entries()) errors[`${path}.options.${index}.text`] = validateOption(text);
    if (!options.some(({ isCorrect }) => isCorrect)) errors[`${path}.options`] = t('courses.quiz.errors.correctAnswer');
    errors[`${path}.explanation`] = validateExplanation(explanation);
  }
  return errors;
}

export function useQuizForm({ title = '', passMark = DEFAULT_PASS_MARK, content }: LessonDraft<'quiz'>): QuizForm {
  const { t } = useTranslation();
  const [questions] = useState(() => content?.questions ?? [createQuestion()]);
  return useForm({ initialValues: { title, passMark, questions }, validate: (values) => validateQuiz(t, values) });
}
