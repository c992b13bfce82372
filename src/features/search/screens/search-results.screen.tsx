import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { createContactListQuery } from '@/domains/contacts/contact-queries';
import type { ScreenProps } from '@/domains/routes/route-params';
import { MatchList } from '../components/match-list';
import { ContactMatchRow, MessageMatchRow, NoteMatchCard } from '../components/match-rows';
import { createMessageSearchQuery, createNoteSearchQuery } from '../search.service';

export function SearchResultsScreen({ route }: ScreenProps<'SearchResults'>): ReactElement {
  const { t } = useTranslation();
  const { section, term } = route.params;
  const title = t('search.sectionTitle', { section: t(`search.sections.${section}`), term });

  return (
    <Screen background="surface" header={<DetailHeader title={title} />}>
      {section === 'contacts' && (
        <MatchList
          term={term}
          createQuery={(search) => createContactListQuery({ search })}
          renderMatch={(contact) => <ContactMatchRow contact={contact} term={term} />}
        />
      )}
      {section === 'messages' && (
        <MatchList
          term={term}
          createQuery={createMessageSearchQuery}
          renderMatch={(match) => <MessageMatchRow match={match} />}
        />
      )}
      {section === 'notes' && (
        <MatchList
          term={term}
          createQuery={createNoteSearchQuery}
          renderMatch={(match) => <NoteMatchCard match={match} />}
        />
      )}
    </Screen>
  );
}
