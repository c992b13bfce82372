import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HighlightedText } from '@/components/display/highlighted-text';
import { Icon } from '@/components/display/icon';
import { Row } from '@/components/layout/stack';
import { PaginatedList } from '@/components/lists/paginated-list';
import { NoResults } from '@/domains/search/components/no-results';
import { SearchLayout } from '@/domains/search/components/search-layout';
import { createTicketSearchQuery } from '@/domains/tickets/tickets.service';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import { TicketCard } from '../list/ticket-card';
import { TicketListSkeleton } from '../list/ticket-list-skeleton';

function TicketMatchList({ term }: { term: string }): ReactElement {
  const { t } = useTranslation();
  const query = usePaginatedQuery(createTicketSearchQuery(term));
  return (
    <PaginatedList
      query={query}
      renderItem={({ item: { ticket, excerpt, visibility } }) => (
        <TicketCard ticket={ticket} searchTerm={term}>
          {excerpt.highlights.length > 0 && (
            <Row gap="xs">
              {visibility === 'internal' && <Icon name="lock-closed" size={14} color="warning" />}
              <HighlightedText {...excerpt} variant="bodySmall" color="textMuted" numberOfLines={2} isFlexible />
            </Row>
          )}
        </TicketCard>
      )}
      skeleton={<TicketListSkeleton />}
      emptyState={<NoResults term={term} />}
      errorTitle={t('tickets.loadError')}
    />
  );
}

export function TicketSearchScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SearchLayout
      placeholder={t('tickets.search')}
      // A ticket number can be a single digit.
      minTermLength={1}
      introduction={{ title: t('helpdesk.search.title'), message: t('helpdesk.search.message') }}
    >
      {(term) => <TicketMatchList term={term} />}
    </SearchLayout>
  );
}
