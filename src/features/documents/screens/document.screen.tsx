import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { AppText } from '@/components/display/app-text';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { QueryView } from '@/components/states/query-view';
import { Skeleton, SkeletonBlock } from '@/components/states/skeleton';
import { useDocument } from '@/domains/documents/use-document.hook';
import type { ScreenProps } from '@/domains/routes/route-params';
import type { Document } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { radii } from '@/styles/tokens';
import { DocumentContent } from '../components/document-content';
import { formatLocation } from '../document-location';
import { useShareSheet } from '../hooks/use-share-sheet.hook';

function DocumentTitle({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  return (
    <>
      <AppText variant="heading" role="heading" numberOfLines={1} ellipsizeMode="middle">
        {document.name}
      </AppText>
      <AppText variant="caption" color="textMuted" numberOfLines={1}>
        {formatLocation(t, document)} · {formatFullDate(document.updatedAt)}
      </AppText>
    </>
  );
}

function PageSkeleton(): ReactElement {
  return (
    <ScrollContent>
      <Skeleton>
        <SkeletonBlock width="100%" height={480} borderRadius={radii.card} />
      </Skeleton>
    </ScrollContent>
  );
}

export function DocumentScreen({ route }: ScreenProps<'Document'>): ReactElement {
  const { t } = useTranslation();
  const documentQuery = useDocument(route.params.documentId);
  const { openShareSheet, shareSheet } = useShareSheet();
  const document = documentQuery.data;

  const shareButton = document && (
    <IconButton
      icon="share-outline"
      label={t('documents.share.label', { name: document.name })}
      onPress={() => openShareSheet(document)}
    />
  );
  const title = document ? <DocumentTitle document={document} /> : t('documents.document');

  return (
    <Screen header={<DetailHeader title={title} actions={shareButton} />}>
      <QueryView query={documentQuery} skeleton={<PageSkeleton />} errorTitle={t('documents.openError')}>
        {(loadedDocument) => <DocumentContent key={loadedDocument.storageKey} document={loadedDocument} />}
      </QueryView>
      {shareSheet}
    </Screen>
  );
}
