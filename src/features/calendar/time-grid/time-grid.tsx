import { type ReactElement, useRef } from 'react';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { convertToMinuteOfDay, convertToTime } from '@/components/date-time/minute-of-day';
import { AppText } from '@/components/display/app-text';
import { Column } from '@/components/layout/stack';
import { useRefreshControl } from '@/components/lists/use-refresh-control.hook';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { spacing } from '@/styles/tokens';
import type { CalendarEntry } from '../calendar-entries';
import { SwipeArea } from '../components/swipe-area';
import { createDayLayout, type DayLayout } from '../day-layout';
import { DayColumn } from './day-column';
import { DayEntryCard } from './day-entry-card';
import { getMinuteOffset } from './grid-metrics';
import { useStyles } from './time-grid.styles';
import { WeekEntryCard } from './week-entry-card';

const HOUR_START_MINUTES = Array.from({ length: minutesInDay / minutesInHour }, (_value, hour) => hour * minutesInHour);
const DEFAULT_START_MINUTE = 8 * minutesInHour;
const MAX_MINUTES_ABOVE_NOW_LINE = 4 * minutesInHour;

/** The grid opens at the hour of the first entry, unless that would put the now line off screen. */
function getInitialMinute(layouts: DayLayout[], now: Date): number {
  const startMinutes = layouts
    .flatMap(({ shiftBlocks, entryBlocks }) => [...shiftBlocks, ...entryBlocks])
    .map(({ startMinute }) => startMinute);
  let minute = startMinutes.length > 0 ? Math.min(...startMinutes) : DEFAULT_START_MINUTE;
  if (layouts.some(({ day }) => isSameDay(day, now))) {
    const nowMinute = convertToMinuteOfDay(now);
    minute = Math.min(Math.max(minute, nowMinute - MAX_MINUTES_ABOVE_NOW_LINE), nowMinute);
  }
  return minute - (minute % minutesInHour);
}

function GutterLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="textMuted" numberOfLines={2} adjustsFontSizeToFit style={useStyles().gutterLabel}>
      {text}
    </AppText>
  );
}

interface WholeDayRowProps {
  layouts: DayLayout[];
  onOpenDay: (day: Date) => void;
}

function WholeDayRow({ layouts, onOpenDay }: WholeDayRowProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (layouts.every(({ wholeDayEntries }) => wholeDayEntries.length === 0)) return null;

  return (
    <ScrollView style={styles.wholeDayRow} contentContainerStyle={styles.wholeDayContent}>
      <View style={styles.wholeDayLabel}>
        <GutterLabel text={t('calendar.allDay')} />
      </View>
      {layouts.map(({ day, wholeDayEntries }) => (
        <Column key={day.getTime()} isFlexible>
          {wholeDayEntries.map((entry) => (
            <View key={entry.id} style={styles.wholeDayBlock}>
              {layouts.length > 1 ? (
                <WeekEntryCard entry={entry} day={day} lineCount={2} onOpenDay={onOpenDay} />
              ) : (
                <DayEntryCard entry={entry} day={day} lineCount={1} />
              )}
            </View>
          ))}
        </Column>
      ))}
    </ScrollView>
  );
}

interface TimeGridProps {
  days: Date[];
  entries: CalendarEntry[];
  now: Date;
  onSwipe: (direction: 1 | -1) => void;
  onOpenDay: (day: Date) => void;
  onCreateEvent: (start: Date) => void;
  onRefresh: () => Promise<void>;
}

/** The day view and the week view. It keeps its scroll position when `days` changes. */
export function TimeGrid(props: TimeGridProps): ReactElement {
  const { days, entries, now, onSwipe, onOpenDay, onCreateEvent, onRefresh } = props;
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef<ScrollView>(null);
  const hasInitialPositionRef = useRef(false);
  const layouts = days.map((day) => createDayLayout(entries, day));

  function scrollToInitialPosition(): void {
    if (hasInitialPositionRef.current) return;
    hasInitialPositionRef.current = true;
    scrollViewRef.current?.scrollTo({ y: getMinuteOffset(getInitialMinute(layouts, now)), animated: false });
  }

  return (
    <>
      <WholeDayRow layouts={layouts} onOpenDay={onOpenDay} />
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        refreshControl={refreshControl}
        onContentSizeChange={scrollToInitialPosition}
      >
        <SwipeArea onSwipe={onSwipe} style={styles.grid}>
          {HOUR_START_MINUTES.map((minute) => (
            <View key={minute} aria-hidden style={[styles.hour, { top: getMinuteOffset(minute) - spacing.lg }]}>
              <View style={styles.gutter}>
                <GutterLabel text={formatTime(convertToTime(minute))} />
              </View>
              <View style={styles.hourLine} />
            </View>
          ))}
          {layouts.map((layout) => (
            <DayColumn
              key={layout.day.getTime()}
              layout={layout}
              now={now}
              isNarrow={layouts.length > 1}
              onOpenDay={onOpenDay}
              onCreateEvent={onCreateEvent}
            />
          ))}
        </SwipeArea>
      </ScrollView>
    </>
  );
}
