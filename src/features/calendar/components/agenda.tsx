import { type ReactElement, useRef } from 'react';
import { useScrollToTop } from '@react-navigation/native';
import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { type SectionList, View } from 'react-native';
import { AgendaList, CalendarProvider } from 'react-native-calendars';
import { Button } from '@/components/controls/button';
import { AppText } from '@/components/display/app-text';
import type { IconName } from '@/components/display/icon';
import { IconTile } from '@/components/display/icon-tile';
import { ScrollContent } from '@/components/layout/scroll-content';
import { ListRow } from '@/components/lists/list-row';
import { useRefreshControl } from '@/components/lists/use-refresh-control.hook';
import { EmptyState } from '@/components/states/empty-state';
import { formatIsoDate } from '@/infrastructure/i18n/iso-date';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { type CalendarEntry, listDayEntries } from '../calendar-entries';
import { useEntryDisplay } from '../hooks/use-entry-display.hook';
import { useStyles } from './agenda.styles';

const ENTRY_ICONS: Record<CalendarEntry['kind'], IconName> = { event: 'calendar', shift: 'time', follow_up: 'alarm' };

interface AgendaItem {
  entry: CalendarEntry;
  day: Date;
}

function AgendaRow({ entry, day }: AgendaItem): ReactElement {
  const { title, details, openEntry } = useEntryDisplay(entry, day);
  const styles = useStyles();
  const canOpen = entry.kind !== 'shift';
  return (
    <View style={styles.row}>
      <ListRow
        title={title}
        subtitle={details}
        leading={<IconTile icon={ENTRY_ICONS[entry.kind]} tone={entry.tone} />}
        hasChevron={canOpen}
        onPress={canOpen ? openEntry : undefined}
      />
    </View>
  );
}

function DayHeading({ day }: { day: Date }): ReactElement {
  const styles = useStyles();
  const { formatDay, formatWeekdayDate } = useFormatters();
  const date = formatWeekdayDate(day);
  return (
    <AppText
      role="heading"
      variant="bodySmall"
      weight="semibold"
      color={isToday(day) ? 'primary' : 'textMuted'}
      style={styles.heading}
    >
      {isToday(day) || isTomorrow(day) ? `${formatDay(day)} · ${date}` : date}
    </AppText>
  );
}

// AgendaList passes the section's title, although its type is that of SectionList's callback.
function renderDayHeading(title: unknown): ReactElement {
  return <DayHeading day={parseISO(String(title))} />;
}

function renderAgendaRow({ item }: { item: AgendaItem }): ReactElement {
  return <AgendaRow {...item} />;
}

interface AgendaProps {
  days: Date[];
  entries: CalendarEntry[];
  onShowLater: () => void;
  onCreateEvent: () => void;
  onRefresh: () => Promise<void>;
}

/** The list view: the days that have entries. */
export function Agenda({ days, entries, onShowLater, onCreateEvent, onRefresh }: AgendaProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<SectionList>(null);
  useScrollToTop(listRef);
  const sections = days
    .map((day) => ({
      title: formatIsoDate(day),
      data: listDayEntries(entries, day).map((entry) => ({ entry, day })),
    }))
    .filter(({ data }) => data.length > 0);
  const firstDate = sections[0]?.title;

  if (firstDate === undefined) {
    return (
      <ScrollContent onRefresh={onRefresh}>
        <EmptyState
          icon="calendar"
          title={t('calendar.empty.title')}
          message={t('calendar.empty.message', { dayCount: days.length })}
          action={{ label: t('calendar.empty.action'), icon: 'add', onPress: onCreateEvent }}
        />
      </ScrollContent>
    );
  }

  return (
    <CalendarProvider key={firstDate} date={firstDate}>
      <AgendaList
        ref={listRef}
        sections={sections}
        avoidDateUpdates
        renderItem={renderAgendaRow}
        renderSectionHeader={renderDayHeading}
        refreshControl={refreshControl}
        ListFooterComponent={
          <View style={styles.footer}>
            <Button variant="secondary" label={t('calendar.showLater')} onPress={onShowLater} />
          </View>
        }
      />
    </CalendarProvider>
  );
}
