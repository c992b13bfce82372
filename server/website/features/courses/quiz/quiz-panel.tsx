import { Button, NumberInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd } from 'react-icons/io5';
import { COURSE_LIMITS } from '../course-limits.ts';
import { LessonPanel, type LessonPanelProps } from '../lesson-panel.tsx';
import { QuestionFields } from './question-fields.tsx';
import { createQuestion, useQuizForm } from './quiz-form.ts';

export function QuizPanel(props: LessonPanelProps<'quiz'>): ReactElement {
  const { t } = useTranslation();
  const form = useQuizForm(props.draft);

  return (
    <LessonPanel
      {...props}
      form={form}
      buildInput={({ questions, ...values }) => ({ ...values, type: 'quiz', content: { questions } })}
    >
      <NumberInput
        label={t('courses.quiz.passMark')}
        description={t('courses.quiz.passMarkHint')}
        suffix="%"
        hideControls
        allowDecimal={false}
        {...form.getInputProps('passMark')}
      />
      {form.values.questions.map((question, index) => (
        <QuestionFields key={question.id} form={form} question={question} questionIndex={index} />
      ))}
      <Button
        variant="light"
        leftSection={<IoAdd size={20} />}
        disabled={form.values.questions.length >= COURSE_LIMITS.maxQuestionCount}
        onClick={() => form.insertListItem('questions', createQuestion())}
      >
        {t('courses.quiz.addQuestion')}
      </Button>
    </LessonPanel>
  );
}
