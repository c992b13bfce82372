import { type ReactElement, useState } from 'react';
import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '@/components/controls/segmented-control';
import { Screen } from '@/components/layout/screen';
import { Banner } from '@/components/states/banner';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { ListSkeleton } from '@/components/states/list-skeleton';
import { QueryView } from '@/components/states/query-view';
import type { ScreenProps } from '@/domains/routes/route-params';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useProfile } from '@/domains/session/session.store';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { useCurrentTime } from '@/infrastructure/use-current-time.hook';
import { createCalendarQuery } from '../calendar.service';
import { listCalendarEntries } from '../calendar-entries';
import { CALENDAR_VIEWS, type CalendarView, listVisibleDays, VIEW_DAY_COUNTS } from '../calendar-range';
import { Agenda } from '../components/agenda';
import { CalendarHeader } from '../components/calendar-header';
import { WeekStrip } from '../components/week-strip';
import { getDefaultStart } from '../form/event-form-values';
import { TimeGrid } from '../time-grid/time-grid';
import { TimeGridSkeleton } from '../time-grid/time-grid-skeleton';
import { parseTimeParam } from '../time-param';
import { useStyles } from './calendar.styles';

function CalendarViews({ initialDay, isTab }: { initialDay?: Date; isTab: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { member } = useProfile();
  const now = useCurrentTime();
  const [view, setView] = useState<CalendarView>('day');
  // Undefined follows the current day, since the tab stays mounted past midnight.
  const [fixedDay, setFixedDay] = useState(initialDay);
  const selectedDay = fixedDay ?? now;
  const query = useQuery(createCalendarQuery(selectedDay));
  const entries = query.data ? listCalendarEntries(query.data, member.id) : [];
  const viewProps = { entries, days: listVisibleDays(view, selectedDay), onRefresh: query.refetch };

  function selectDay(day: Date): void {
    setFixedDay(isSameDay(day, now) ? undefined : day);
  }

  function movePage(pageView: CalendarView, direction: 1 | -1): void {
    selectDay(addDays(selectedDay, direction * VIEW_DAY_COUNTS[pageView]));
  }

  function openDay(day: Date): void {
    selectDay(day);
    if (view === 'week') setView('day');
  }

  function openNewEvent(start = getDefaultStart(selectedDay, now)): void {
    navigation.navigate('NewEvent', { start: start.toISOString() });
  }

  return (
    <Screen
      background="surface"
      header={
        <CalendarHeader selectedDay={selectedDay} isTab={isTab} onSelectDay={selectDay} onCreateEvent={openNewEvent} />
      }
    >
      <View style={styles.viewSwitch}>
        <SegmentedControl
          options={CALENDAR_VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
          selectedValue={view}
          onSelect={setView}
        />
      </View>
      <WeekStrip
        selectedDay={selectedDay}
        now={now}
        entries={entries}
        isColumnHeader={view === 'week'}
        onSelect={openDay}
        onSwipe={(direction) => movePage('week', direction)}
      />
      {query.data && <ConnectionBanner query={query} />}
      {query.data?.isTruncated && (
        <Banner icon="alert-circle-outline" tone="warning" message={t('calendar.truncated')} />
      )}
      <QueryView
        query={query}
        skeleton={view === 'list' ? <ListSkeleton hasPills={false} /> : <TimeGridSkeleton />}
        errorTitle={t('calendar.loadError')}
      >
        {() =>
          view === 'list' ? (
            <Agenda {...viewProps} onShowLater={() => movePage(view, 1)} onCreateEvent={openNewEvent} />
          ) : (
            <TimeGrid
              {...viewProps}
              now={now}
              onSwipe={(direction) => movePage(view, direction)}
              onOpenDay={openDay}
              onCreateEvent={openNewEvent}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

export function CalendarScreen({ route }: ScreenProps<'Calendar'>): ReactElement {
  const day = route.params?.day;
  return <CalendarViews key={day} initialDay={parseTimeParam(day)} isTab={false} />;
}

export function CalendarTabScreen(): ReactElement {
  return <CalendarViews isTab />;
}
