import type { ReactElement } from 'react';
import { isSameDay } from 'date-fns/isSameDay';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { type CalendarEntry, listDayEntries } from '../calendar-entries';
import { listVisibleDays } from '../calendar-range';
import { MAX_GRID_FONT_SCALE } from '../time-grid/grid-metrics';
import { SwipeArea } from './swipe-area';
import { useStyles } from './week-strip.styles';

interface WeekStripProps {
  selectedDay: Date;
  now: Date;
  entries: CalendarEntry[];
  /** Aligns the days with the columns of the week view. */
  isColumnHeader: boolean;
  onSelect: (day: Date) => void;
  onSwipe: (direction: 1 | -1) => void;
}

export function WeekStrip({
  selectedDay,
  now,
  entries,
  isColumnHeader,
  onSelect,
  onSwipe,
}: WeekStripProps): ReactElement {
  const styles = useStyles();
  const { formatShortWeekday, formatWeekdayDate } = useFormatters();

  function renderDay(day: Date): ReactElement {
    const isSelected = isSameDay(day, selectedDay);
    const hasEntries = listDayEntries(entries, day).some(({ kind }) => kind !== 'shift');
    return (
      <Touchable
        key={day.getDay()}
        role="radio"
        aria-label={formatWeekdayDate(day)}
        aria-checked={isSelected}
        style={styles.day}
        onPress={() => {
          playSelectionHaptic();
          onSelect(day);
        }}
      >
        <AppText variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
          {formatShortWeekday(day)}
        </AppText>
        <View style={[styles.circle, isSameDay(day, now) && styles.today, isSelected && styles.selected]}>
          <AppText weight="semibold" color={isSelected ? 'onFill' : 'text'} maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
            {day.getDate()}
          </AppText>
          {hasEntries && !isSelected && <View style={styles.dot} />}
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.strip}>
      <SwipeArea onSwipe={onSwipe} style={isColumnHeader ? styles.columnHeaders : styles.days}>
        {listVisibleDays('week', selectedDay).map(renderDay)}
      </SwipeArea>
    </View>
  );
}
