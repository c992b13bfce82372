import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PaginatedList } from '@/components/lists/paginated-list';
import { EmptyState } from '@/components/states/empty-state';
import type { DirectoryEntry, Document } from '@/infrastructure/api/generated';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { createDirectoryEntriesQuery, recentDocumentsQuery } from '../documents.service';
import { DirectoryRow } from './directory-row';
import { DocumentRow } from './document-row';
import { EntryListSkeleton } from './entry-list-skeleton';
import { RecentDocuments } from './recent-documents';
import { SectionLabel } from './section-label';

interface DirectoryContentsProps {
  directoryId: string | undefined;
  onShare: (document: Document) => void;
  /** Absent for a member who cannot upload. */
  onUpload: (() => void) | undefined;
}

export function DirectoryContents({ directoryId, onShare, onUpload }: DirectoryContentsProps): ReactElement {
  const { t } = useTranslation();
  const entriesQuery = usePaginatedQuery(createDirectoryEntriesQuery(directoryId));
  const { data: recentDocuments = [] } = useQuery(recentDocumentsQuery, { isEnabled: !directoryId });

  function renderEntry({ item, index }: { item: DirectoryEntry; index: number }): ReactElement {
    const isFirstOfType = entriesQuery.data?.items[index - 1]?.type !== item.type;
    return (
      <>
        {isFirstOfType && <SectionLabel title={t(`documents.sections.${item.type}`)} />}
        {item.type === 'directory' ? (
          <DirectoryRow directory={item} />
        ) : (
          <DocumentRow document={item} onShare={onShare} />
        )}
      </>
    );
  }

  return (
    <PaginatedList
      query={entriesQuery}
      renderItem={renderEntry}
      ListHeaderComponent={<RecentDocuments documents={recentDocuments} />}
      skeleton={<EntryListSkeleton />}
      errorTitle={t('documents.loadError')}
      emptyState={
        <EmptyState
          icon="folder-open"
          tone="warning"
          title={directoryId ? t('documents.empty.directoryTitle') : t('documents.empty.rootTitle')}
          message={onUpload ? t('documents.empty.managerMessage') : t('documents.empty.memberMessage')}
          action={onUpload && { label: t('documents.upload.title'), icon: 'cloud-upload-outline', onPress: onUpload }}
        />
      }
    />
  );
}
