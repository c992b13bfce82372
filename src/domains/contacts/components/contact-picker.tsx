import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Avatar } from '@/components/display/avatar';
import { IconTile } from '@/components/display/icon-tile';
import { SearchField } from '@/components/forms/search-field';
import { Card } from '@/components/layout/card';
import { Column } from '@/components/layout/stack';
import { ListRow } from '@/components/lists/list-row';
import { ListSkeleton } from '@/components/states/list-skeleton';
import { QueryView } from '@/components/states/query-view';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { useDebouncedValue } from '@/infrastructure/use-debounced-value.hook';
import { getContactSubtitle } from '../contact-format';
import { createContactListQuery } from '../contact-queries';
import { QuickContactForm, type SelectedContact } from './quick-contact-form';

interface ContactPickerProps {
  onSelect: (contact: SelectedContact) => void;
  canCreate?: boolean;
  excludedContactId?: string;
}

/** Finds a contact or creates one, inside a sheet or a scrolling screen. Recently active contacts come first. */
export function ContactPicker({ onSelect, canCreate = true, excludedContactId }: ContactPickerProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const search = useDebouncedValue(searchText.trim());
  const query = useQuery(createContactListQuery({ search, sort: 'activity' }));
  const contacts = query.data?.items.filter(({ id }) => id !== excludedContactId) ?? [];

  if (isCreating) {
    return (
      <QuickContactForm searchText={searchText.trim()} onSelect={onSelect} onCancel={() => setIsCreating(false)} />
    );
  }
  return (
    <Column gap="md">
      <SearchField placeholder={t('contacts.search')} value={searchText} onChangeText={setSearchText} />
      {canCreate && (
        <Card hasDividers>
          <ListRow
            title={t('contacts.newContact')}
            leading={<IconTile icon="person-add" />}
            hasChevron
            onPress={() => setIsCreating(true)}
          />
        </Card>
      )}
      <QueryView query={query} skeleton={<ListSkeleton rowCount={4} />} errorTitle={t('contacts.loadError')}>
        {({ nextCursor }) => (
          <>
            <Card hasDividers>
              {contacts.map((contact) => (
                <ListRow
                  key={contact.id}
                  title={contact.name}
                  subtitle={getContactSubtitle(contact)}
                  leading={<Avatar id={contact.id} name={contact.name} size={40} />}
                  onPress={() => onSelect(contact)}
                />
              ))}
              {contacts.length === 0 && <ListRow icon="search-outline" title={t('contacts.noMatches')} />}
            </Card>
            {nextCursor !== null && (
              <AppText variant="caption" color="textMuted" isCentered>
                {t('contacts.searchForMore')}
              </AppText>
            )}
          </>
        )}
      </QueryView>
    </Column>
  );
}
