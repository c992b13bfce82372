import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Section } from '@/components/layout/section';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { ListSkeleton } from '@/components/states/list-skeleton';
import { QueryView } from '@/components/states/query-view';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { NoResults } from '@/domains/search/components/no-results';
import type { Page } from '@/infrastructure/cache/paginated-query';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { createSearchOverviewQuery, type SearchOverview } from '../search.service';
import { ContactMatchRow, MessageMatchRow, NoteMatchCard } from './match-rows';
import { useStyles } from './search-sections.styles';

/** The first contacts, messages and notes that match. Memoized, so that a keystroke renders no row. */
export const SearchSections = memo(function SearchSections({ term }: { term: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const query = useQuery(createSearchOverviewQuery(term));

  function renderSection<TMatch extends { id: string }>(
    section: keyof SearchOverview,
    { items, nextCursor }: Page<TMatch>,
    renderMatch: (match: TMatch) => ReactElement,
  ): ReactElement | null {
    if (items.length === 0) return null;
    const action = {
      label: t('common.seeAll'),
      onPress: (): void => navigation.navigate('SearchResults', { section, term }),
    };
    return (
      <Section key={section} title={t(`search.sections.${section}`)} action={nextCursor ? action : undefined}>
        <View style={styles.rows}>
          {items.map((match) => (
            <Fragment key={match.id}>{renderMatch(match)}</Fragment>
          ))}
        </View>
      </Section>
    );
  }

  function renderOverview({ contacts, messages, notes }: SearchOverview): ReactElement {
    const sections = [
      renderSection('contacts', contacts, (contact) => <ContactMatchRow contact={contact} term={term} />),
      renderSection('messages', messages, (match) => <MessageMatchRow match={match} />),
      renderSection('notes', notes, (match) => <NoteMatchCard match={match} />),
    ];
    if (sections.every((section) => section === null)) return <NoResults term={term} />;
    return (
      <>
        <ConnectionBanner query={query} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        >
          {sections}
        </ScrollView>
      </>
    );
  }

  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={4} />} errorTitle={t('search.loadError')}>
      {renderOverview}
    </QueryView>
  );
});
