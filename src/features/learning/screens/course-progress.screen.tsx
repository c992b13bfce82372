import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { Section } from '@/components/layout/section';
import { Column } from '@/components/layout/stack';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { EmptyState } from '@/components/states/empty-state';
import type { ScreenProps } from '@/domains/routes/route-params';
import type { Enrollment } from '@/infrastructure/api/generated';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { CardList } from '../components/card-list';
import { CourseSummaryCard } from '../team/course-summary-card';
import { EnrollmentMenu } from '../team/enrollment-menu';
import { MemberProgressCard } from '../team/member-progress-card';
import { createCourseEnrollmentsQuery, createCourseSummaryQuery } from '../team/team-progress.service';
import { useStyles } from './course-progress.styles';

export function CourseProgressScreen({ route, navigation }: ScreenProps<'CourseProgress'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { courseId } = route.params;
  const course = useQuery(createCourseSummaryQuery(courseId)).data;
  const query = usePaginatedQuery(createCourseEnrollmentsQuery(courseId));
  const menu = useSheet();
  const [selectedEnrollment, setSelectedEnrollment] = useState<Enrollment>();
  const isCourseEmpty = course?.lessonCount === 0;

  function openMenu(enrollment: Enrollment): void {
    setSelectedEnrollment(enrollment);
    menu.openSheet();
  }

  return (
    <Screen
      header={<DetailHeader title={t('learning.progress.title')} />}
      footer={
        course &&
        !isCourseEmpty && (
          <Button
            icon="person-add"
            label={t('learning.assignment.title')}
            onPress={() => navigation.navigate('CourseAssignment', { courseId })}
          />
        )
      }
    >
      <CardList
        query={query}
        renderItem={({ item }) => <MemberProgressCard enrollment={item} onPress={openMenu} />}
        errorTitle={t('learning.course.loadError')}
        ListHeaderComponent={
          <Column gap="lg" style={styles.listHeader}>
            {course && <CourseSummaryCard course={course} routeName="Course" />}
            {query.data?.items.length !== 0 && <Section title={t('learning.progress.people')} />}
          </Column>
        }
        emptyState={
          <EmptyState
            icon={isCourseEmpty ? 'reader' : 'people'}
            title={t(isCourseEmpty ? 'learning.course.noLessons' : 'learning.progress.empty.title')}
            message={t(isCourseEmpty ? 'errors.course_empty' : 'learning.progress.empty.message')}
          />
        }
      />
      {selectedEnrollment && <EnrollmentMenu {...menu.controlProps} enrollment={selectedEnrollment} />}
    </Screen>
  );
}
