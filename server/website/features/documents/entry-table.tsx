import { Badge, Group } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFileSize } from '../../../widget/file-size.ts';
import { teamsQuery } from '../../api/directory.queries.ts';
import { DataTable, type TableColumn } from '../../components/data-table.tsx';
import { showErrorToast } from '../../components/toasts.ts';
import type { DirectoryEntry } from '../../generated/index.ts';
import { formatDate } from '../../i18n/formatters.ts';
import { getLocale } from '../../i18n/i18n.ts';
import { EntryActions } from './entry-actions.tsx';
import { EntryButton } from './entry-button.tsx';
import { downloadDocument } from './entry-requests.ts';

// The server stops counting above this.
const MAX_EXACT_COUNT = 99;

function VisibilityBadges({ teamIds }: { teamIds: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const teams = useQuery(teamsQuery).data?.filter(({ id }) => teamIds.includes(id));
  if (teamIds.length === 0) return <Badge color="success">{t('documents.visibility.everyone')}</Badge>;
  // Every team that could see the document has been deleted.
  if (teams?.length === 0) return <Badge color="neutral">{t('documents.visibility.managersOnly')}</Badge>;

  return (
    <Group gap={4}>
      {teams?.map(({ id, name }) => (
        <Badge key={id} color="violet">
          {name}
        </Badge>
      ))}
    </Group>
  );
}

interface EntryTableProps {
  entries: DirectoryEntry[];
  /** For search results, which come from any directory. */
  hasPaths: boolean;
  emptyState: ReactNode;
  onOpenDirectory: (directoryId: string) => void;
}

export function EntryTable({ entries, hasPaths, emptyState, onOpenDirectory }: EntryTableProps): ReactElement {
  const { t } = useTranslation();

  function renderName(entry: DirectoryEntry): ReactElement {
    if (entry.type === 'directory') return <EntryButton entry={entry} onClick={() => onOpenDirectory(entry.id)} />;
    const path = [t('documents.title'), ...entry.folderPath.split('/').filter(Boolean)].join(' › ');
    const startDownload = (): void => void downloadDocument(entry).catch(showErrorToast);
    return <EntryButton entry={entry} detail={hasPaths ? path : undefined} onClick={startDownload} />;
  }

  function formatSize(entry: DirectoryEntry): string {
    if (entry.type === 'document') return formatFileSize(entry.sizeBytes, getLocale());
    const count = entry.documentCount;
    return count > MAX_EXACT_COUNT ? t('documents.manyDocuments') : t('documents.documentCount', { count });
  }

  const columns: TableColumn<DirectoryEntry>[] = [
    { header: t('documents.name'), renderCell: renderName },
    {
      header: t('documents.access'),
      width: '24%',
      renderCell: (entry) => entry.type === 'document' && <VisibilityBadges teamIds={entry.visibleToTeamIds} />,
    },
    { header: t('documents.size'), width: 140, isSecondary: true, renderCell: formatSize },
    {
      header: t('documents.updated'),
      width: 130,
      isSecondary: true,
      renderCell: (entry) => entry.type === 'document' && formatDate(entry.updatedAt),
    },
  ];

  return (
    <DataTable
      label={t('documents.title')}
      rows={entries}
      columns={columns}
      renderActions={(entry) => <EntryActions entry={entry} />}
      emptyState={emptyState}
    />
  );
}
