import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { QueryView } from '@/components/states/query-view';
import type { ScreenProps } from '@/domains/routes/route-params';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { TicketHeader } from '../detail/ticket-header';
import { TicketSkeleton } from '../detail/ticket-skeleton';
import { type TicketSheetName, TicketSheets } from '../sheets/ticket-sheets';
import { TicketThread } from '../thread/ticket-thread';
import { createTicketQuery } from '../ticket.service';

export function TicketScreen({ route }: ScreenProps<'Ticket'>): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(createTicketQuery(route.params.ticketId));
  const [sheetName, setSheetName] = useState<TicketSheetName | null>(null);

  return (
    <Screen
      background="surface"
      header={
        query.data ? <TicketHeader ticket={query.data} onOpenMenu={() => setSheetName('menu')} /> : <DetailHeader />
      }
    >
      <QueryView query={query} skeleton={<TicketSkeleton />} errorTitle={t('helpdesk.loadError')}>
        {(ticket) => (
          <>
            <TicketThread key={ticket.id} ticket={ticket} onOpenSheet={setSheetName} />
            <TicketSheets
              ticket={ticket}
              sheetName={sheetName}
              onOpenSheet={setSheetName}
              onClose={() => setSheetName(null)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
