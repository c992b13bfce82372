import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { QueryView } from '@/components/states/query-view';
import { RowCardSkeleton } from '@/components/states/row-card-skeleton';
import type { ScreenProps } from '@/domains/routes/route-params';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { ImportHeader } from '../components/import-header';
import { ImportProgress } from '../components/import-progress';
import { ImportReport } from '../components/import-report';
import { ImportReview } from '../components/import-review';
import { MappingForm } from '../components/mapping-form';
import { createImportQuery } from '../contact-import.service';

/** The server's status selects the step, so an import continues where it was left, on any phone. */
export function ContactImportScreen({ route }: ScreenProps<'ContactImport'>): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(createImportQuery(route.params.importId));

  if (query.data?.status === 'mapping') return <MappingForm contactImport={query.data} onSubmitted={query.refetch} />;
  if (query.data?.status === 'ready') return <ImportReview contactImport={query.data} onSubmitted={query.refetch} />;
  return (
    <Screen
      header={
        query.data ? (
          <ImportHeader title={t('contactImport.title')} contactImport={query.data} />
        ) : (
          <DetailHeader title={t('contactImport.title')} />
        )
      }
    >
      <QueryView
        query={query}
        skeleton={
          <ScrollContent>
            <RowCardSkeleton rowCount={5} />
          </ScrollContent>
        }
        errorTitle={t('contactImport.loadError')}
      >
        {(contactImport) =>
          contactImport.status === 'completed' ? (
            <ImportReport contactImport={contactImport} />
          ) : (
            <>
              <ConnectionBanner query={query} />
              <ImportProgress contactImport={contactImport} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
