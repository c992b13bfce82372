import { type ReactElement, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { AppText } from '@/components/display/app-text';
import { Pill } from '@/components/display/pill';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Column, Row } from '@/components/layout/stack';
import { showErrorToast } from '@/components/overlays/toast.store';
import type { Enrollment, Lesson } from '@/infrastructure/api/generated';
import { playSuccessHaptic } from '@/infrastructure/haptics';
import { isLessonCompleted } from '../course-progress';
import { saveLessonCompletion } from '../learning.service';
import { formatLessonDetails } from '../lesson-format';
import { FormattedTextView } from './formatted-text-view';
import { LessonHeader } from './lesson-header';
import { LessonVideo } from './lesson-video';
import { type LessonProps, useLessonFlow } from './use-lesson-flow.hook';

interface ContentLessonProps extends LessonProps {
  lesson: Exclude<Lesson, { type: 'quiz' }>;
  banner: ReactElement;
}

/** A text or video lesson, which the member marks as done. A video that plays to its end is marked too. */
export function ContentLesson({ course, lessonId, lesson, banner }: ContentLessonProps): ReactElement {
  const { t } = useTranslation();
  const { openNextStep, nextStepLabelKey } = useLessonFlow({ course, lessonId });
  const [isSaving, startSaving] = useTransition();
  const reference = { courseId: course.id, lessonId };
  const lessonIndex = course.lessons.findIndex(({ id }) => id === lessonId);
  const summary = course.lessons[lessonIndex];
  const isCompleted = isLessonCompleted(course, lessonId);
  const canComplete = course.enrollment !== null && !isCompleted;

  async function completeLesson(): Promise<Enrollment | null> {
    if (!canComplete) return course.enrollment;
    const enrollment = await saveLessonCompletion(reference);
    playSuccessHaptic();
    return enrollment;
  }

  return (
    <Screen
      background="surface"
      header={<LessonHeader title={course.title} stepIndex={lessonIndex} stepCount={course.lessons.length} />}
      footer={
        <Button
          label={t(canComplete ? 'learning.lesson.complete' : nextStepLabelKey)}
          icon={canComplete ? 'checkmark' : undefined}
          isLoading={isSaving}
          onPress={() => startSaving(() => completeLesson().then(openNextStep, showErrorToast))}
        />
      }
    >
      {banner}
      <ScrollContent>
        <Column gap="sm">
          <AppText variant="screenTitle" role="heading">
            {lesson.title}
          </AppText>
          <Row>
            <AppText variant="bodySmall" color="textMuted">
              {summary && formatLessonDetails(t, summary)}
            </AppText>
            {isCompleted && <Pill tone="success" icon="checkmark" label={t('learning.lesson.completed')} />}
          </Row>
        </Column>
        {lesson.type === 'text' ? (
          <FormattedTextView blocks={lesson.content.blocks} />
        ) : (
          <LessonVideo
            key={lesson.content.storageKey}
            {...reference}
            onEnd={() => void completeLesson().catch(showErrorToast)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
