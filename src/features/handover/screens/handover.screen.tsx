import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { EmptyState } from '@/components/states/empty-state';
import { ListSkeleton } from '@/components/states/list-skeleton';
import { QueryView } from '@/components/states/query-view';
import { handoverOfferQuery } from '@/domains/handover/handover-query';
import type { ScreenProps } from '@/domains/routes/route-params';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { HandoverForm } from '../components/handover-form';

export function HandoverScreen({ navigation }: ScreenProps<'Handover'>): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(handoverOfferQuery);
  const header = (
    <>
      <DetailHeader title={t('handover.title')} />
      {query.data && <ConnectionBanner query={query} />}
    </>
  );

  if (query.data?.items.length) return <HandoverForm offer={query.data} header={header} />;
  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={4} />} errorTitle={t('handover.loadError')}>
        {() => (
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={t('handover.empty.title')}
            message={t('handover.empty.message')}
            action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
