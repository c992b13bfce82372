import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/states/empty-state';
import type { CourseSummary } from '@/infrastructure/api/generated';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import { CardList } from '../components/card-list';
import { CourseSummaryCard } from './course-summary-card';
import { courseSummariesQuery } from './team-progress.service';

function renderCourseCard({ item }: { item: CourseSummary }): ReactElement {
  return <CourseSummaryCard course={item} routeName="CourseProgress" />;
}

export function TeamCourses(): ReactElement {
  const { t } = useTranslation();
  const query = usePaginatedQuery(courseSummariesQuery);
  return (
    <CardList
      query={query}
      renderItem={renderCourseCard}
      errorTitle={t('learning.loadError')}
      emptyState={
        <EmptyState icon="library" title={t('learning.empty.team.title')} message={t('learning.empty.team.message')} />
      }
    />
  );
}
