import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ErrorView } from '@/components/states/error-view';
import { ListSkeleton } from '@/components/states/list-skeleton';
import type { ScreenProps } from '@/domains/routes/route-params';
import { useProfile } from '@/domains/session/session.store';
import { getDefaultReminder } from '../event-reminders';
import { EventForm } from '../form/event-form';
import { convertToFormValues, createFormValues, getDefaultStart } from '../form/event-form-values';
import { useCalendarEvent } from '../hooks/use-calendar-event.hook';
import { parseTimeParam } from '../time-param';

export function NewEventScreen({ route }: ScreenProps<'NewEvent'>): ReactElement {
  const [now] = useState(() => new Date());
  const start = parseTimeParam(route.params?.start) ?? getDefaultStart(now, now);
  return <EventForm initialValues={createFormValues(start)} />;
}

export function EventDraftScreen({ route }: ScreenProps<'EventDraft'>): ReactElement {
  const { id, ...draft } = route.params.draft;
  const initialValues = convertToFormValues({ ...draft, isAllDay: false, reminderMinutes: getDefaultReminder(false) });
  return <EventForm draftId={id} initialValues={initialValues} />;
}

export function EditEventScreen({ route }: ScreenProps<'EditEvent'>): ReactElement {
  const { t } = useTranslation();
  const { member } = useProfile();
  const { data: event, error: loadError, refetch } = useCalendarEvent(route.params.eventId);

  if (event?.ownerId === member.id) {
    return <EventForm key={event.id} eventId={event.id} initialValues={convertToFormValues(event)} />;
  }

  const error = event ? ({ code: 'forbidden' } as const) : loadError;
  return (
    <Screen background="surface" header={<DetailHeader title={t('calendar.form.editTitle')} />}>
      {error ? (
        <ErrorView title={t('calendar.event.loadError')} error={error} onRetry={refetch} />
      ) : (
        <ListSkeleton rowCount={3} />
      )}
    </Screen>
  );
}
