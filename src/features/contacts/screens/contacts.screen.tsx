import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { EmptyState } from '@/components/states/empty-state';
import type { ContactListFilter } from '@/domains/contacts/contact-queries';
import type { ScreenProps } from '@/domains/routes/route-params';
import { useDebouncedValue } from '@/infrastructure/use-debounced-value.hook';
import { ContactFilterBar } from '../components/contact-filter-bar';
import { ContactList } from '../components/contact-list';
import { ContactListMenu } from '../components/contact-list-menu';
import { DuplicatesCard } from '../components/duplicates-card';

export function ContactsScreen({ navigation }: ScreenProps<'Contacts'>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ContactListFilter>({});
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const isNarrowed = [search, filter.stage, filter.ownerId, filter.tagId].some(Boolean);

  function openForm(): void {
    navigation.navigate('ContactForm');
  }

  function clearFilters(): void {
    setFilter({ sort: filter.sort });
    setSearchText('');
  }

  const emptyState = isNarrowed ? (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('contacts.noMatches')}
      message={t(search ? 'contactRecord.list.noSearchResults' : 'contactRecord.list.noFilterResults')}
      action={{ label: t('contactRecord.list.showAll'), onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon="people"
      title={t('contactRecord.list.emptyTitle')}
      message={t('contactRecord.list.emptyMessage')}
      action={{ label: t('contactRecord.list.addFirst'), icon: 'add', onPress: openForm }}
    />
  );
  const actions = (
    <>
      <ContactListMenu />
      <IconButton variant="filled" icon="add" label={t('contacts.newContact')} onPress={openForm} />
    </>
  );

  return (
    <Screen background="surface" header={<DetailHeader title={t('contacts.title')} actions={actions} />}>
      <ContactFilterBar
        filter={filter}
        onChangeFilter={setFilter}
        searchText={searchText}
        onChangeSearchText={setSearchText}
      />
      <ContactList
        filter={{ ...filter, search }}
        hasSections={!search && filter.sort !== 'activity'}
        header={isNarrowed ? null : <DuplicatesCard />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
