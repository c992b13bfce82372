import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { PaginatedList } from '@/components/lists/paginated-list';
import { EmptyState } from '@/components/states/empty-state';
import { RowCardSkeleton } from '@/components/states/row-card-skeleton';
import type { ContactDuplicate } from '@/infrastructure/api/generated';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import { DuplicateCard } from '../components/duplicate-card';
import { duplicatesQuery } from '../contact-merge.service';

function renderDuplicateCard({ item }: { item: ContactDuplicate }): ReactElement {
  return <DuplicateCard duplicate={item} />;
}

export function ContactDuplicatesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePaginatedQuery(duplicatesQuery);
  return (
    <Screen header={<DetailHeader title={t('contacts.duplicates')} />}>
      <PaginatedList
        query={query}
        renderItem={renderDuplicateCard}
        skeleton={
          <ScrollContent>
            <RowCardSkeleton rowCount={4} />
          </ScrollContent>
        }
        emptyState={
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={t('contactMerge.emptyTitle')}
            message={t('contactMerge.emptyMessage')}
          />
        }
        errorTitle={t('contacts.loadError')}
      />
    </Screen>
  );
}
