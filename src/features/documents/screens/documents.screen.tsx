import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/controls/icon-button';
import { SearchField } from '@/components/forms/search-field';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import type { ScreenProps } from '@/domains/routes/route-params';
import { MAX_TERM_LENGTH } from '@/domains/search/components/search-layout';
import { useHasRole } from '@/domains/session/session.store';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { useDebouncedValue } from '@/infrastructure/use-debounced-value.hook';
import { Breadcrumb } from '../components/breadcrumb';
import { DirectoryContents } from '../components/directory-contents';
import { SearchResults } from '../components/search-results';
import { createDirectoryQuery } from '../documents.service';
import { useShareSheet } from '../hooks/use-share-sheet.hook';
import { useStyles } from './documents.styles';

export function DocumentsScreen({ route, navigation }: ScreenProps<'Documents'>): ReactElement {
  const { directoryId, directoryName } = route.params ?? {};
  const { t } = useTranslation();
  const styles = useStyles();
  const canUpload = useHasRole('manager');
  const { data: directory } = useQuery(createDirectoryQuery(directoryId));
  const { openShareSheet, shareSheet } = useShareSheet();
  const [typedText, setTypedText] = useState('');
  const term = useDebouncedValue(typedText.trim().slice(0, MAX_TERM_LENGTH));

  const name = directory?.name ?? directoryName ?? '';
  const openUploadForm = (): void => navigation.navigate('DocumentUpload', { directoryId });

  const actions = (
    <>
      {!directoryId && (
        <IconButton
          variant="tinted"
          icon="download-outline"
          label={t('documents.offline.title')}
          onPress={() => navigation.navigate('OfflineDocuments')}
        />
      )}
      {canUpload && (
        <IconButton
          variant="tinted"
          icon="cloud-upload-outline"
          label={t('documents.upload.title')}
          onPress={openUploadForm}
        />
      )}
    </>
  );

  return (
    <Screen
      background="surface"
      header={<DetailHeader title={directoryId ? name : t('documents.title')} actions={actions} />}
    >
      <View style={styles.searchBar}>
        <SearchField placeholder={t('documents.search')} value={typedText} onChangeText={setTypedText} />
      </View>
      {directoryId !== undefined && term === '' && <Breadcrumb ancestors={directory?.ancestors ?? []} name={name} />}
      {term === '' ? (
        <DirectoryContents
          directoryId={directoryId}
          onShare={openShareSheet}
          onUpload={canUpload ? openUploadForm : undefined}
        />
      ) : (
        <SearchResults term={term} onShare={openShareSheet} />
      )}
      {shareSheet}
    </Screen>
  );
}
