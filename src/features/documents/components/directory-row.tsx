import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { DocumentDirectory } from '@/infrastructure/api/generated';
import { EntryRow } from './entry-row';

// The server stops counting above this.
const MAX_EXACT_COUNT = 99;

export const DirectoryRow = memo(function DirectoryRow({ directory }: { directory: DocumentDirectory }): ReactElement {
  const { id, name, documentCount: count } = directory;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EntryRow
      icon="folder"
      tone="warning"
      name={name}
      details={count > MAX_EXACT_COUNT ? t('documents.manyDocuments') : t('documents.documentCount', { count })}
      onPress={() => navigation.push('Documents', { directoryId: id, directoryName: name })}
    />
  );
});
