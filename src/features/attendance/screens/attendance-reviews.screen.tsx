import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { CardListItem } from '@/components/lists/card-list-item';
import { PaginatedList } from '@/components/lists/paginated-list';
import { EmptyState } from '@/components/states/empty-state';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import { reviewItemsQuery } from '../attendance-queries';
import { useStyles } from '../components/attendance-layout.styles';
import { ReviewItemRow } from '../components/review-item-row';

export function AttendanceReviewsScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = usePaginatedQuery(reviewItemsQuery);

  return (
    <Screen header={<DetailHeader title={t('attendance.reviews.title')} />}>
      <PaginatedList
        query={query}
        errorTitle={t('attendance.loadError')}
        contentContainerStyle={styles.gutters}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={t('attendance.reviews.emptyTitle')}
            message={t('attendance.reviews.emptyMessage')}
          />
        }
        renderItem={({ item, index }) => (
          <CardListItem index={index} itemCount={query.data?.items.length ?? 0}>
            <ReviewItemRow item={item} />
          </CardListItem>
        )}
      />
    </Screen>
  );
}
