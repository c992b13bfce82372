import { Button, Center, Group, Text } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import { useDebouncedValue } from '@mantine/hooks';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoCloudUpload, IoFolderOpen } from 'react-icons/io5';
import { useSearchParams } from 'react-router';
import { EmptyState, NoResults } from '../../components/empty-state.tsx';
import { Page } from '../../components/page.tsx';
import { QueryView } from '../../components/query-view.tsx';
import { SearchField } from '../../components/search-field.tsx';
import { DirectoryBreadcrumb } from './directory-breadcrumb.tsx';
import { MAX_SEARCH_RESULT_COUNT, useEntries } from './documents.queries.ts';
import { EntryTable } from './entry-table.tsx';
import { NewDirectoryPanel } from './name-panels.tsx';
import { UploadPanel } from './upload-panel.tsx';

const SEARCH_DELAY_MS = 250;
const MAX_TERM_LENGTH = 100;
// Below the side panels, so that a panel's own drop zone receives the file.
const DROP_OVERLAY_Z_INDEX = 150;

export function DocumentsPage(): ReactElement {
  const { t } = useTranslation();
  const [searchParams, setSearchParams] = useSearchParams();
  const [searchText, setSearchText] = useState('');
  const [term] = useDebouncedValue(searchText.trim().slice(0, MAX_TERM_LENGTH), SEARCH_DELAY_MS);
  const [isCreatingDirectory, setIsCreatingDirectory] = useState(false);
  // The upload panel is open while this is set.
  const [filesToUpload, setFilesToUpload] = useState<File[]>();
  const directoryId = searchParams.get('directoryId');
  const entriesQuery = useEntries(directoryId, term);

  function openDirectory(id: string | null): void {
    setSearchText('');
    setSearchParams(id ? { directoryId: id } : {});
  }

  const actions = (
    <>
      <Button variant="default" leftSection={<IoAdd size={20} />} onClick={() => setIsCreatingDirectory(true)}>
        {t('documents.newDirectory')}
      </Button>
      <Button leftSection={<IoCloudUpload size={18} />} onClick={() => setFilesToUpload([])}>
        {t('documents.upload.title')}
      </Button>
    </>
  );
  const emptyState = term ? (
    <NoResults searchText={term} />
  ) : (
    <EmptyState
      icon={IoFolderOpen}
      tone="warning"
      title={directoryId ? t('documents.empty.directoryTitle') : t('documents.empty.rootTitle')}
      description={t('documents.empty.description')}
    />
  );

  return (
    <Page title={t('documents.title')} description={t('documents.description')} actions={actions}>
      <Group gap="md">
        <SearchField label={t('documents.search')} value={searchText} onChange={setSearchText} />
        {directoryId && !term && <DirectoryBreadcrumb directoryId={directoryId} onOpen={openDirectory} />}
      </Group>
      <QueryView query={entriesQuery}>
        {(entries) => (
          <EntryTable
            entries={entries}
            hasPaths={term !== ''}
            emptyState={emptyState}
            onOpenDirectory={openDirectory}
          />
        )}
      </QueryView>
      {term && entriesQuery.data?.length === MAX_SEARCH_RESULT_COUNT && (
        <Text size="sm" c="dimmed">
          {t('documents.searchLimit', { maxCount: MAX_SEARCH_RESULT_COUNT })}
        </Text>
      )}
      {isCreatingDirectory && (
        <NewDirectoryPanel parentId={directoryId} onClose={() => setIsCreatingDirectory(false)} />
      )}
      {filesToUpload ? (
        <UploadPanel directoryId={directoryId} files={filesToUpload} onClose={() => setFilesToUpload(undefined)} />
      ) : (
        <Dropzone.FullScreen
          aria-hidden
          activateOnKeyboard={false}
          zIndex={DROP_OVERLAY_Z_INDEX}
          onDrop={setFilesToUpload}
        >
          <Center h="calc(100dvh - 64px)">
            <EmptyState
              icon={IoCloudUpload}
              title={t('documents.upload.dropHere')}
              description={t('documents.upload.dropHint')}
            />
          </Center>
        </Dropzone.FullScreen>
      )}
    </Page>
  );
}
