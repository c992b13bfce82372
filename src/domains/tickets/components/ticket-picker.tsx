import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/components/forms/search-field';
import { Card } from '@/components/layout/card';
import { Column } from '@/components/layout/stack';
import { ListRow } from '@/components/lists/list-row';
import { QueryView } from '@/components/states/query-view';
import { RowCardSkeleton } from '@/components/states/row-card-skeleton';
import { MAX_TERM_LENGTH } from '@/domains/search/components/search-layout';
import { listTickets, searchTickets, type Ticket } from '@/infrastructure/api/generated';
import type { Query } from '@/infrastructure/cache/query';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { useDebouncedValue } from '@/infrastructure/use-debounced-value.hook';

interface TicketPickerProps {
  onSelect: (ticket: Ticket) => void;
  canBeSelected?: (ticket: Ticket) => boolean;
}

async function fetchChoices(term: string): Promise<Ticket[]> {
  if (term === '') return (await listTickets()).data.items;
  return (await searchTickets({ query: { term } })).data.items.map(({ ticket }) => ticket);
}

function createChoicesQuery(term: string): Query<Ticket[]> {
  return {
    key: `ticket-choices:${term}`,
    dependsOn: [{ resource: 'ticket' }],
    fetchData: async () => ({ data: await fetchChoices(term) }),
  };
}

/** Finds a ticket, inside a sheet or a scrolling screen. Before a search it lists the open ones. */
export function TicketPicker({ onSelect, canBeSelected = () => true }: TicketPickerProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useQuery(createChoicesQuery(useDebouncedValue(searchText.trim().slice(0, MAX_TERM_LENGTH))));

  return (
    <Column gap="md">
      <SearchField placeholder={t('tickets.search')} value={searchText} onChangeText={setSearchText} />
      <QueryView query={query} skeleton={<RowCardSkeleton rowCount={4} />} errorTitle={t('tickets.loadError')}>
        {(tickets) => (
          <Card hasDividers>
            {tickets.filter(canBeSelected).map((ticket) => (
              <ListRow
                key={ticket.id}
                title={ticket.title}
                subtitle={`#${ticket.number} · ${ticket.category} · ${t(`tickets.statuses.${ticket.status}`)}`}
                onPress={() => onSelect(ticket)}
              />
            ))}
            {!tickets.some(canBeSelected) && <ListRow icon="search-outline" title={t('tickets.noMatches')} />}
          </Card>
        )}
      </QueryView>
    </Column>
  );
}
