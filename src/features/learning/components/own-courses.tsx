import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '@/components/controls/filter-chips';
import { EmptyState } from '@/components/states/empty-state';
import { EnrollmentCard } from '@/domains/learning/components/enrollment-card';
import type { Enrollment, EnrollmentFilter } from '@/infrastructure/api/generated';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { createOwnEnrollmentsQuery, ownEnrollmentCountsQuery } from '../learning.service';
import { CardList } from './card-list';

function renderEnrollmentCard({ item }: { item: Enrollment }): ReactElement {
  return <EnrollmentCard enrollment={item} />;
}

export function OwnCourses(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<EnrollmentFilter>('to_do');
  const counts = useQuery(ownEnrollmentCountsQuery).data;
  const query = usePaginatedQuery(createOwnEnrollmentsQuery(filter));

  return (
    <>
      <FilterChips
        isOutlined
        selectedValue={filter}
        onSelect={setFilter}
        options={[
          { value: 'to_do', label: t('learning.filters.to_do'), count: counts?.toDo },
          { value: 'overdue', label: t('learning.filters.overdue'), count: counts?.overdue },
          { value: 'completed', label: t('learning.filters.completed'), count: counts?.completed },
        ]}
      />
      <CardList
        query={query}
        renderItem={renderEnrollmentCard}
        errorTitle={t('learning.loadError')}
        emptyState={
          <EmptyState
            icon="school"
            tone="success"
            title={t(`learning.empty.${filter}.title`)}
            message={t(`learning.empty.${filter}.message`)}
          />
        }
      />
    </>
  );
}
