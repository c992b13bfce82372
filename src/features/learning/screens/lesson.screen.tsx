import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Column } from '@/components/layout/stack';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { ErrorView } from '@/components/states/error-view';
import { Skeleton, SkeletonBlock } from '@/components/states/skeleton';
import type { ScreenProps } from '@/domains/routes/route-params';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { createCourseQuery, createLessonQuery } from '../learning.service';
import { ContentLesson } from '../lesson/content-lesson';
import { QuizLesson } from '../quiz/quiz-lesson';

const SKELETON_LINE_WIDTHS = ['30%', '100%', '94%', '98%', '60%'] as const;

function LessonSkeleton(): ReactElement {
  return (
    <ScrollContent>
      <Skeleton>
        <Column gap="lg">
          <SkeletonBlock width="70%" height={26} />
          {SKELETON_LINE_WIDTHS.map((width) => (
            <SkeletonBlock key={width} width={width} height={14} />
          ))}
        </Column>
      </Skeleton>
    </ScrollContent>
  );
}

export function LessonScreen({ route: { params } }: ScreenProps<'Lesson'>): ReactElement {
  const { t } = useTranslation();
  const courseQuery = useQuery(createCourseQuery(params.courseId));
  const lessonQuery = useQuery(createLessonQuery(params));
  const { data: course } = courseQuery;
  const { data: lesson } = lessonQuery;

  if (course && lesson) {
    const props = { course, lessonId: params.lessonId, banner: <ConnectionBanner query={lessonQuery} /> };
    return lesson.type === 'quiz' ? (
      <QuizLesson key={params.lessonId} {...props} lesson={lesson} />
    ) : (
      <ContentLesson key={params.lessonId} {...props} lesson={lesson} />
    );
  }

  async function refetchQueries(): Promise<void> {
    await Promise.all([courseQuery.refetch(), lessonQuery.refetch()]);
  }

  const error = lessonQuery.error ?? courseQuery.error;
  return (
    <Screen background="surface" header={<DetailHeader />}>
      {error ? (
        <ErrorView title={t('learning.lesson.loadError')} error={error} onRetry={refetchQueries} />
      ) : (
        <LessonSkeleton />
      )}
    </Screen>
  );
}
