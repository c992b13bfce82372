import { type ReactElement, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { AppText } from '@/components/display/app-text';
import { useDiscardGuard } from '@/components/forms/use-discard-guard.hook';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Column, Row } from '@/components/layout/stack';
import { showErrorToast } from '@/components/overlays/toast.store';
import { Banner } from '@/components/states/banner';
import type { QuizAnswer, QuizQuestion } from '@/infrastructure/api/generated';
import { LessonHeader } from '../lesson/lesson-header';
import { QuizOption } from './quiz-option';
import { useQuizAttempt } from './use-quiz-attempt.hook';

interface QuizFormProps {
  title: string;
  questions: QuizQuestion[];
  banner: ReactElement;
  onSubmit: (answers: QuizAnswer[]) => Promise<void>;
}

/** Asks one question at a time. A failed submission keeps the answers. */
export function QuizForm({ title, questions, banner, onSubmit }: QuizFormProps): ReactElement | null {
  const { t } = useTranslation();
  const { questionIndex, selections, isRestarted, setQuestionIndex, selectOption } = useQuizAttempt(questions);
  const [isSubmitting, startSubmission] = useTransition();
  useDiscardGuard(Object.keys(selections).length > 0);

  const question = questions[questionIndex];
  if (!question) return null;
  const { id: questionId, isMultipleChoice } = question;
  const selectedIds = selections[questionId] ?? [];
  const isLastQuestion = questionIndex === questions.length - 1;

  function submitAnswers(): void {
    const answers = questions.map(({ id }) => ({ questionId: id, optionIds: selections[id] ?? [] }));
    startSubmission(() => onSubmit(answers).catch(showErrorToast));
  }

  return (
    <Screen
      header={<LessonHeader title={title} stepIndex={questionIndex} stepCount={questions.length} />}
      footer={
        <Row align="stretch">
          {questionIndex > 0 && (
            <Button
              isFlexible
              variant="secondary"
              label={t('learning.quiz.previous')}
              onPress={() => setQuestionIndex(questionIndex - 1)}
            />
          )}
          <Button
            isFlexible
            label={t(isLastQuestion ? 'learning.quiz.submit' : 'learning.quiz.next')}
            isDisabled={selectedIds.length === 0}
            isLoading={isSubmitting}
            onPress={isLastQuestion ? submitAnswers : () => setQuestionIndex(questionIndex + 1)}
          />
        </Row>
      }
    >
      {banner}
      <ScrollContent key={questionId}>
        {isRestarted && (
          <Banner isRounded icon="alert-circle-outline" tone="warning" message={t('errors.quiz_changed')} />
        )}
        <Column gap="sm">
          <AppText variant="title" role="heading">
            {question.prompt}
          </AppText>
          <AppText variant="bodySmall" color="textMuted">
            {t(isMultipleChoice ? 'learning.quiz.chooseAll' : 'learning.quiz.chooseOne')}
          </AppText>
        </Column>
        <Column gap="md">
          {question.options.map(({ id, text }) => (
            <QuizOption
              key={id}
              text={text}
              role={isMultipleChoice ? 'checkbox' : 'radio'}
              isSelected={selectedIds.includes(id)}
              onPress={() => selectOption(question, id)}
            />
          ))}
        </Column>
      </ScrollContent>
    </Screen>
  );
}
