import type { ReactElement } from 'react';
import { daysInWeek } from 'date-fns/constants';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { setDay } from 'date-fns/setDay';
import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { formatIsoDate } from '@/infrastructure/i18n/iso-date';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { IconButton } from '../controls/icon-button';
import { Touchable } from '../controls/touchable';
import { AppText } from '../display/app-text';
import { Column, Row } from '../layout/stack';
import { useStyles } from './month-grid.styles';

const MONDAY_INDEX = 1;
// The library reads its theme only on mount, so the header and the days draw their own colours.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** Sunday is 0. expo-localization counts from 1. */
export function getFirstWeekdayIndex(): number {
  const { firstWeekday } = getCalendars()[0];
  return firstWeekday ? firstWeekday - 1 : MONDAY_INDEX;
}

interface MonthHeaderProps {
  month: Pick<Date, 'getFullYear' | 'getMonth'>;
  addMonth: (monthCount: number) => void;
}

function MonthHeader({ month, addMonth }: MonthHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMonth, formatShortWeekday } = useFormatters();
  const monthStart = new Date(month.getFullYear(), month.getMonth());
  const weekdayNames = Array.from({ length: daysInWeek }, (_, index) =>
    formatShortWeekday(setDay(monthStart, getFirstWeekdayIndex() + index)),
  );

  return (
    <Column gap="xs">
      <Row>
        <IconButton icon="chevron-back" label={t('dateTime.previousMonth')} onPress={() => addMonth(-1)} />
        <AppText variant="heading" isCentered isFlexible>
          {formatMonth(monthStart)}
        </AppText>
        <IconButton icon="chevron-forward" label={t('dateTime.nextMonth')} onPress={() => addMonth(1)} />
      </Row>
      <View style={styles.weekdays} aria-hidden>
        {weekdayNames.map((name) => (
          <AppText key={name} variant="caption" color="textMuted" isCentered isFlexible>
            {name}
          </AppText>
        ))}
      </View>
    </Column>
  );
}

interface DayCellProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}

function DayCell({ date, state, marking, onPress }: DayCellProps): ReactElement | null {
  const styles = useStyles();
  const { formatWeekdayDate } = useFormatters();
  if (!date) return null;

  const day = parseISO(date.dateString);
  const isSelected = marking?.selected === true;
  const isDisabled = state === 'disabled';
  const unselectedColor = isDisabled ? 'borderStrong' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={formatWeekdayDate(day)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress?.(date)}
      style={[styles.day, isToday(day) && styles.today, isSelected && styles.selected]}
    >
      <AppText weight="medium" color={isSelected ? 'onFill' : unselectedColor} maxFontSizeMultiplier={1.4}>
        {date.day}
      </AppText>
    </Touchable>
  );
}

export interface MonthGridProps {
  value: Date;
  onChange: (value: Date) => void;
  /** Days before this one are disabled. */
  minDate?: Date;
  /** Days after this one are disabled. */
  maxDate?: Date;
}

/** Changes the day of `value` in the phone's time zone, and keeps its time. */
export function MonthGrid({ value, onChange, minDate, maxDate }: MonthGridProps): ReactElement {
  const styles = useStyles();
  const selectedDay = formatIsoDate(value);

  function selectDay({ year, month, day }: DateData): void {
    playSelectionHaptic();
    onChange(set(value, { year, month: month - 1, date: day }));
  }

  return (
    <Calendar
      initialDate={selectedDay}
      minDate={minDate && formatIsoDate(minDate)}
      maxDate={maxDate && formatIsoDate(maxDate)}
      markedDates={{ [selectedDay]: { selected: true } }}
      firstDay={getFirstWeekdayIndex()}
      hideExtraDays
      customHeader={MonthHeader}
      dayComponent={DayCell}
      onDayPress={selectDay}
      theme={CALENDAR_THEME}
      style={styles.calendar}
    />
  );
}
