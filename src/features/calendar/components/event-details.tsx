import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Avatar } from '@/components/display/avatar';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { Row } from '@/components/layout/stack';
import { ListRow } from '@/components/lists/list-row';
import { QueryView } from '@/components/states/query-view';
import { RowCardSkeleton } from '@/components/states/row-card-skeleton';
import { formatEventTimes, getEventTimes } from '@/domains/calendar/event-times';
import { membersQuery } from '@/domains/members/members.service';
import { useProfile } from '@/domains/session/session.store';
import type { CalendarEvent } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { getEventTone } from '../calendar-entries';
import { formatReminder } from '../event-reminders';

function EventParticipants({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const currentMemberId = useProfile().member.id;
  const query = useQuery(membersQuery);
  const members = query.data ?? [];
  const participants = [
    ...members.filter(({ id }) => id === event.ownerId),
    ...members.filter(({ id }) => event.attendeeIds.includes(id)),
  ];

  return (
    <Section title={t('calendar.event.people', { count: event.attendeeIds.length + 1 })}>
      <QueryView query={query} skeleton={<RowCardSkeleton rowCount={2} />} errorTitle={t('members.loadError')}>
        {() => (
          <Card hasDividers>
            {participants.map(({ id, name }) => (
              <ListRow
                key={id}
                title={id === currentMemberId ? t('members.currentMember', { name }) : name}
                value={id === event.ownerId ? t('calendar.event.owner') : undefined}
                leading={<Avatar id={id} name={name} size={36} />}
              />
            ))}
          </Card>
        )}
      </QueryView>
      <AppText variant="caption" color="textMuted">
        {t(event.attendeeIds.length > 0 ? 'calendar.event.sharedHint' : 'calendar.event.privateHint')}
      </AppText>
    </Section>
  );
}

export function EventDetails({ event }: { event: CalendarEvent }): ReactElement {
  const { t } = useTranslation();
  const { member } = useProfile();
  const { days, hours } = formatEventTimes(getEventTimes(event), useFormatters());

  return (
    <>
      <Row gap="md">
        <IconTile icon="calendar" tone={getEventTone(event, member.id)} size={56} />
        <AppText variant="title" role="heading" isFlexible selectable>
          {event.title}
        </AppText>
      </Row>
      <Card hasDividers>
        <ListRow icon="time-outline" title={days} subtitle={hours} />
        {event.location !== null && (
          <ListRow icon="location-outline" title={t('calendar.form.location')} subtitle={event.location} />
        )}
        <ListRow
          icon="notifications-outline"
          title={t('calendar.form.reminder')}
          subtitle={formatReminder(event.reminderMinutes, event.isAllDay)}
        />
      </Card>
      <EventParticipants event={event} />
    </>
  );
}
