import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { Row } from '@/components/layout/stack';
import type { Lesson, QuizAnswer } from '@/infrastructure/api/generated';
import { playFailureHaptic, playSuccessHaptic } from '@/infrastructure/haptics';
import { saveQuizAttempt } from '../learning.service';
import { LessonHeaderTitle } from '../lesson/lesson-header';
import { type LessonProps, useLessonFlow } from '../lesson/use-lesson-flow.hook';
import { QuizForm } from './quiz-form';
import { type GradedAttempt, QuizReview } from './quiz-review';

interface QuizLessonProps extends LessonProps {
  lesson: Extract<Lesson, { type: 'quiz' }>;
  banner: ReactElement;
}

export function QuizLesson({ course, lessonId, lesson, banner }: QuizLessonProps): ReactElement {
  const { t } = useTranslation();
  const { openNextStep, nextStepLabelKey } = useLessonFlow({ course, lessonId });
  const [attempt, setAttempt] = useState<GradedAttempt | null>(null);
  const { questions } = lesson.content;

  async function submitAnswers(answers: QuizAnswer[]): Promise<void> {
    const result = await saveQuizAttempt({ courseId: course.id, lessonId }, answers);
    if (result.isPassed) playSuccessHaptic();
    else playFailureHaptic();
    setAttempt({ questions, answers, result });
  }

  if (!attempt) {
    return <QuizForm title={lesson.title} questions={questions} banner={banner} onSubmit={submitAnswers} />;
  }

  const { isPassed, wrongAnswers, enrollment } = attempt.result;
  return (
    <Screen
      header={<DetailHeader title={<LessonHeaderTitle title={lesson.title} />} />}
      footer={
        <Row align="stretch">
          {wrongAnswers.length > 0 && (
            <Button
              isFlexible
              variant={isPassed ? 'secondary' : 'primary'}
              label={t('learning.quiz.tryAgain')}
              onPress={() => setAttempt(null)}
            />
          )}
          {isPassed && <Button isFlexible label={t(nextStepLabelKey)} onPress={() => openNextStep(enrollment)} />}
        </Row>
      }
    >
      <QuizReview {...attempt} />
    </Screen>
  );
}
