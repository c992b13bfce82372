import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Column } from '@/components/layout/stack';
import { ErrorView } from '@/components/states/error-view';
import { Skeleton, SkeletonBlock } from '@/components/states/skeleton';
import type { ScreenProps } from '@/domains/routes/route-params';
import { ticketCategoriesQuery } from '@/domains/tickets/tickets.service';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { radii } from '@/styles/tokens';
import { TicketForm } from '../form/ticket-form';
import { createTicketSourceQuery, getSourceKey } from '../form/ticket-source.service';

const FIELD_HEIGHTS = [48, 66, 44, 104];

function FormSkeleton(): ReactElement {
  return (
    <ScrollContent>
      <Skeleton>
        <Column gap="xl">
          {FIELD_HEIGHTS.map((height) => (
            <Column key={height} gap="sm">
              <SkeletonBlock width={80} height={14} />
              <SkeletonBlock width="100%" height={height} borderRadius={radii.card} />
            </Column>
          ))}
        </Column>
      </Skeleton>
    </ScrollContent>
  );
}

export function NewTicketScreen({ route: { key: routeKey, params = {} } }: ScreenProps<'NewTicket'>): ReactElement {
  const { t } = useTranslation();
  const sourceKey = getSourceKey(params);
  const categoriesQuery = useQuery(ticketCategoriesQuery);
  const sourceQuery = useQuery(createTicketSourceQuery(params, routeKey), { isEnabled: sourceKey !== '' });
  const source = sourceKey === '' ? {} : sourceQuery.data;

  if (source && categoriesQuery.data) {
    return (
      <TicketForm key={sourceKey} draftKey={`ticket:${sourceKey}`} source={source} categories={categoriesQuery.data} />
    );
  }

  const { error, refetch } = source ? categoriesQuery : sourceQuery;
  return (
    <Screen background="surface" header={<DetailHeader title={t('helpdesk.newTicket')} />}>
      {error ? <ErrorView title={t('helpdesk.form.loadError')} error={error} onRetry={refetch} /> : <FormSkeleton />}
    </Screen>
  );
}
