import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/controls/icon-button';
import { SearchField } from '@/components/forms/search-field';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { PaginatedList } from '@/components/lists/paginated-list';
import { EmptyState } from '@/components/states/empty-state';
import { cannedResponsesQuery, filterCannedResponses } from '@/domains/canned-responses/canned-responses.service';
import type { ScreenProps } from '@/domains/routes/route-params';
import type { CannedResponse } from '@/infrastructure/api/generated';
import { createSinglePageQuery } from '@/infrastructure/cache/single-page-query';
import type { PaginatedQueryResult } from '@/infrastructure/cache/use-paginated-query.hook';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { CannedResponseRow } from '../components/canned-response-row';
import { useStyles } from './canned-responses.styles';

/** Every response is cached, so the matches are a single page. */
function useMatchingResponses(searchText: string): PaginatedQueryResult<CannedResponse> {
  const query = useQuery(cannedResponsesQuery);
  return createSinglePageQuery(
    query,
    cannedResponsesQuery.key,
    query.data && filterCannedResponses(query.data, searchText),
  );
}

function renderResponseRow({ item }: { item: CannedResponse }): ReactElement {
  return <CannedResponseRow response={item} />;
}

export function CannedResponsesScreen({ navigation }: ScreenProps<'CannedResponses'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const query = useMatchingResponses(searchText);
  const emptyReason = searchText.trim() === '' ? 'empty' : 'noResults';
  const creationAction = {
    label: t('cannedResponses.create'),
    onPress: (): void => navigation.navigate('CannedResponseForm'),
  };

  return (
    <Screen
      background="surface"
      header={
        <DetailHeader
          title={t('cannedResponses.title')}
          actions={<IconButton variant="filled" icon="add" {...creationAction} />}
        />
      }
    >
      <View style={styles.searchBar}>
        <SearchField
          placeholder={t('cannedResponses.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <PaginatedList
        query={query}
        renderItem={renderResponseRow}
        errorTitle={t('cannedResponses.loadError')}
        emptyState={
          <EmptyState
            icon="flash"
            title={t(`cannedResponses.${emptyReason}.title`)}
            message={t(`cannedResponses.${emptyReason}.message`)}
            action={creationAction}
          />
        }
      />
    </Screen>
  );
}
