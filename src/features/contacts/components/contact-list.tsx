import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PaginatedList } from '@/components/lists/paginated-list';
import { type ContactListFilter, createContactListQuery } from '@/domains/contacts/contact-queries';
import { useTagsObserver } from '@/domains/tags/use-tags.hook';
import type { Contact } from '@/infrastructure/api/generated';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import { ContactRow } from './contact-row';

interface ContactListProps {
  filter: ContactListFilter;
  emptyState: ReactElement;
  hasSections?: boolean;
  header?: ReactElement | null;
}

function getSectionTitle({ sortName }: Contact): string {
  return /^\p{L}/u.exec(sortName)?.[0].toUpperCase() ?? '#';
}

export function ContactList({ filter, emptyState, hasSections, header }: ContactListProps): ReactElement {
  const { t } = useTranslation();
  const query = usePaginatedQuery(createContactListQuery(filter));
  useTagsObserver();

  function renderRow({ item, index }: { item: Contact; index: number }): ReactElement {
    const previousContact = query.data?.items[index - 1];
    const isSectionStart = !previousContact || getSectionTitle(previousContact) !== getSectionTitle(item);
    return (
      <ContactRow
        contact={item}
        sectionTitle={hasSections && isSectionStart ? getSectionTitle(item) : undefined}
        searchTerm={filter.search}
        hasActivityTime={filter.sort === 'activity'}
      />
    );
  }

  return (
    <PaginatedList
      query={query}
      renderItem={renderRow}
      ListHeaderComponent={header}
      emptyState={emptyState}
      errorTitle={t('contacts.loadError')}
    />
  );
}
