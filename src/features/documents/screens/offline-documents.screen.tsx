import type { ReactElement } from 'react';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { requestConfirmation } from '@/components/overlays/confirmation.store';
import { EmptyState } from '@/components/states/empty-state';
import { formatFileSize } from '@/domains/attachments/attachment-format';
import { FORMAT_APPEARANCE } from '@/domains/documents/document-appearance';
import { deleteOfflineCopy, useOfflineCopiesStore } from '@/domains/documents/offline-copies.store';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { Document } from '@/infrastructure/api/generated';
import { EntryRow } from '../components/entry-row';
import { formatLocation } from '../document-location';

function OfflineDocumentRow({ document }: { document: Document }): ReactElement {
  const { id: documentId, name } = document;
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('documents.offline.removeTitle'),
      message: t('documents.offline.removeMessage', { name }),
      confirmLabel: t('documents.offline.confirmRemoval'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteOfflineCopy(documentId);
  }

  return (
    <EntryRow
      {...FORMAT_APPEARANCE[document.format]}
      name={name}
      details={`${formatLocation(t, document)} · ${formatFileSize(t, document.sizeBytes)}`}
      onPress={() => navigation.navigate('Document', { documentId })}
      button={{
        icon: 'close-circle-outline',
        label: t('documents.offline.remove', { name }),
        onPress: () => void confirmRemoval(),
      }}
    />
  );
}

export function OfflineDocumentsScreen(): ReactElement {
  const { t } = useTranslation();
  const documents = Object.values(useOfflineCopiesStore())
    .map(({ document }) => document)
    .sort((first, second) => first.name.localeCompare(second.name));

  return (
    <Screen background="surface" header={<DetailHeader title={t('documents.offline.title')} />}>
      {documents.length === 0 ? (
        <EmptyState
          icon="download"
          title={t('documents.offline.emptyTitle')}
          message={t('documents.offline.emptyMessage')}
        />
      ) : (
        <FlashList
          data={documents}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <OfflineDocumentRow document={item} />}
        />
      )}
    </Screen>
  );
}
