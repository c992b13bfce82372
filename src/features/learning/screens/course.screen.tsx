import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { QueryView } from '@/components/states/query-view';
import { RowCardSkeleton } from '@/components/states/row-card-skeleton';
import type { ScreenProps } from '@/domains/routes/route-params';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { CourseCardSkeleton } from '../components/course-card-skeleton';
import { CourseOverview } from '../components/course-overview';
import { LessonList } from '../components/lesson-list';
import { findUnfinishedLesson } from '../course-progress';
import { createCourseQuery } from '../learning.service';

export function CourseScreen({ route, navigation }: ScreenProps<'Course'>): ReactElement {
  const { t } = useTranslation();
  const { courseId } = route.params;
  const query = useQuery(createCourseQuery(courseId));
  const currentLesson = query.data && findUnfinishedLesson(query.data);
  const action = query.data?.enrollment?.status === 'assigned' ? 'start' : 'continue';

  return (
    <Screen
      header={<DetailHeader title={t('learning.course.title')} />}
      footer={
        currentLesson && (
          <Button
            label={t(`learning.course.${currentLesson.type === 'quiz' ? 'startQuiz' : action}`)}
            onPress={() => navigation.navigate('Lesson', { courseId, lessonId: currentLesson.id })}
          />
        )
      }
    >
      <QueryView
        query={query}
        errorTitle={t('learning.course.loadError')}
        skeleton={
          <ScrollContent>
            <CourseCardSkeleton cardCount={1} />
            <RowCardSkeleton rowCount={4} />
          </ScrollContent>
        }
      >
        {(course) => (
          <>
            <ConnectionBanner query={query} />
            <ScrollContent onRefresh={query.refetch}>
              <CourseOverview course={course} />
              <LessonList course={course} />
            </ScrollContent>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
