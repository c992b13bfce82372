import type { ReactElement } from 'react';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { ListRow } from '@/components/lists/list-row';
import { formatEventTimes, getEventTimes } from '@/domains/calendar/event-times';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { CalendarEvent } from '@/infrastructure/api/generated';
import type { Formatters } from '@/infrastructure/i18n/formatters';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';

/** "11:00–11:30 · Showroom" today, and with its days before that otherwise. */
function describeEvent(event: CalendarEvent, now: Date, formatters: Formatters): string {
  const times = getEventTimes(event);
  const { days, hours } = formatEventTimes(times, formatters);
  return [!isSameDay(times.start, now) && days, hours, event.location].filter(Boolean).join(' · ');
}

export function NextEventSection({ event, now }: { event: CalendarEvent | null; now: Date }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatters = useFormatters();

  return (
    <Section
      title={t('home.nextEvent.title')}
      action={{ label: t('calendar.title'), onPress: () => navigation.navigate('Calendar') }}
    >
      <Card hasDividers>
        {event ? (
          <ListRow
            title={event.title}
            subtitle={describeEvent(event, now, formatters)}
            leading={<IconTile icon="calendar" tone="danger" />}
            hasChevron
            isCompact
            onPress={() => navigation.navigate('Event', { eventId: event.id })}
          />
        ) : (
          <ListRow
            title={t('home.nextEvent.emptyTitle')}
            subtitle={t('calendar.empty.action')}
            leading={<IconTile icon="calendar" tone="neutral" />}
            hasChevron
            onPress={() => navigation.navigate('NewEvent')}
          />
        )}
      </Card>
    </Section>
  );
}
