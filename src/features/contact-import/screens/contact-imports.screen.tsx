import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { Section } from '@/components/layout/section';
import { Column } from '@/components/layout/stack';
import { PaginatedList } from '@/components/lists/paginated-list';
import { RowCardSkeleton } from '@/components/states/row-card-skeleton';
import type { ContactImport } from '@/infrastructure/api/generated';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import { useCardListStyles } from '../components/card-list.styles';
import { HintCard } from '../components/hint-card';
import { ImportCard } from '../components/import-card';
import { UploadCard } from '../components/upload-card';
import { importsQuery } from '../contact-import.service';

function renderImportCard({ item }: { item: ContactImport }): ReactElement {
  return <ImportCard contactImport={item} />;
}

export function ContactImportsScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useCardListStyles();
  const query = usePaginatedQuery(importsQuery);
  return (
    <Screen header={<DetailHeader title={t('contactImport.title')} />}>
      <PaginatedList
        query={query}
        renderItem={renderImportCard}
        ListHeaderComponent={
          <Column style={styles.header}>
            <UploadCard />
            {Boolean(query.data?.items.length) && <Section title={t('contactImport.recent')} />}
          </Column>
        }
        emptyState={
          <Column style={styles.card} isFlexible>
            <HintCard hints={['columns', 'preview', 'duplicates']} />
          </Column>
        }
        skeleton={
          <Column style={styles.header}>
            <RowCardSkeleton rowCount={4} />
          </Column>
        }
        errorTitle={t('contactImport.listError')}
      />
    </Screen>
  );
}
