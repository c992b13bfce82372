import { type ReactElement, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Row } from '@/components/layout/stack';
import { requestConfirmation } from '@/components/overlays/confirmation.store';
import { showErrorToast, showToast } from '@/components/overlays/toast.store';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { QueryView } from '@/components/states/query-view';
import { RowCardSkeleton } from '@/components/states/row-card-skeleton';
import type { ScreenProps } from '@/domains/routes/route-params';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useProfile } from '@/domains/session/session.store';
import type { CalendarEvent } from '@/infrastructure/api/generated';
import { deleteOwnEvent } from '../calendar.service';
import { EventDetails } from '../components/event-details';
import { useCalendarEvent } from '../hooks/use-calendar-event.hook';

function OwnerActions({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isDeleting, startDeletion] = useTransition();

  async function submitDeletion(): Promise<void> {
    try {
      await deleteOwnEvent(event.id);
      showToast({ message: t('calendar.deletion.done') });
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      showErrorToast(error);
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('calendar.deletion.title'),
      message: t(event.attendeeIds.length > 0 ? 'calendar.deletion.sharedMessage' : 'calendar.deletion.message'),
      confirmLabel: t('calendar.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) startDeletion(submitDeletion);
  }

  return (
    <Row>
      <Button
        variant="destructive"
        label={t('common.delete')}
        isLoading={isDeleting}
        isFlexible
        onPress={() => void confirmDeletion()}
      />
      <Button
        label={t('common.edit')}
        isDisabled={isDeleting}
        isFlexible
        onPress={() => navigation.navigate('EditEvent', { eventId: event.id })}
      />
    </Row>
  );
}

export function EventScreen({ route }: ScreenProps<'Event'>): ReactElement {
  const { t } = useTranslation();
  const { member } = useProfile();
  const query = useCalendarEvent(route.params.eventId);

  return (
    <Screen
      header={<DetailHeader title={t('calendar.event.title')} />}
      footer={query.data?.ownerId === member.id && <OwnerActions event={query.data} />}
    >
      {query.data && <ConnectionBanner query={query} />}
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<RowCardSkeleton rowCount={4} />} errorTitle={t('calendar.event.loadError')}>
          {(event) => <EventDetails event={event} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
