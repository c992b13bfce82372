import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFileSize } from '@/domains/attachments/attachment-format';
import { FORMAT_APPEARANCE } from '@/domains/documents/document-appearance';
import { useOfflineCopiesStore } from '@/domains/documents/offline-copies.store';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { Document } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { formatLocation } from '../document-location';
import { EntryRow } from './entry-row';

interface DocumentRowProps {
  document: Document;
  /** Makes the row a search result, which also names its directory. */
  searchTerm?: string;
  onShare: (document: Document) => void;
}

export const DocumentRow = memo(function DocumentRow(props: DocumentRowProps): ReactElement {
  const { document, searchTerm, onShare } = props;
  const { id: documentId, name } = document;
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const navigation = useAppNavigation();
  const hasOfflineCopy = useOfflineCopiesStore(
    (copies) => copies[documentId]?.document.storageKey === document.storageKey,
  );

  const details = [formatFileSize(t, document.sizeBytes), formatDay(document.updatedAt)];
  if (searchTerm) details.unshift(formatLocation(t, document));
  if (hasOfflineCopy) details.push(t('documents.offline.title'));

  return (
    <EntryRow
      {...FORMAT_APPEARANCE[document.format]}
      name={name}
      details={details.join(' · ')}
      searchTerm={searchTerm}
      onPress={() => navigation.navigate('Document', { documentId })}
      button={{ icon: 'share-outline', label: t('documents.share.label', { name }), onPress: () => onShare(document) }}
    />
  );
});
