import type { ReactElement } from 'react';
import { isSameDay } from 'date-fns/isSameDay';
import { setHours } from 'date-fns/setHours';
import { type GestureResponderEvent, Pressable, View, type ViewStyle } from 'react-native';
import { convertToMinuteOfDay } from '@/components/date-time/minute-of-day';
import { AppText } from '@/components/display/app-text';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import type { ColumnBlock, DayLayout, TimeBlock } from '../day-layout';
import { useEntryDisplay } from '../hooks/use-entry-display.hook';
import { useStyles } from './day-column.styles';
import { EntryCard } from './entry-card';
import { getBlockPosition, getMinuteOffset, HOUR_HEIGHT, MAX_GRID_FONT_SCALE } from './grid-metrics';

const MINUTES_PER_TEXT_LINE = 20;

function getColumnPosition({ columnIndex, columnCount }: ColumnBlock): ViewStyle {
  return { left: `${(100 * columnIndex) / columnCount}%`, width: `${100 / columnCount}%` };
}

function ShiftBand({ block, day, isNarrow }: { block: TimeBlock; day: Date; isNarrow: boolean }): ReactElement {
  const styles = useStyles();
  const { title, details, accessibilityLabel } = useEntryDisplay(block.entry, day);
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={[styles.shift, getBlockPosition(block)]}>
      <View style={[styles.fill, styles.shiftTint]} />
      <AppText
        variant="caption"
        color="success"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={isNarrow ? styles.narrowShiftLabel : styles.shiftLabel}
      >
        {isNarrow ? title : `${title} · ${details}`}
      </AppText>
    </View>
  );
}

interface DayColumnProps {
  layout: DayLayout;
  now: Date;
  isNarrow: boolean;
  onCreateEvent: (start: Date) => void;
}

export function DayColumn({ layout, now, isNarrow, onCreateEvent }: DayColumnProps): ReactElement {
  const styles = useStyles();
  const { day, shiftBlocks, entryBlocks } = layout;

  function createEventAtPress({ nativeEvent }: GestureResponderEvent): void {
    playSelectionHaptic();
    onCreateEvent(setHours(day, Math.floor(nativeEvent.locationY / HOUR_HEIGHT)));
  }

  return (
    <View style={[styles.column, isNarrow && styles.narrowColumn]}>
      {/* A shortcut for the header's New event button, which screen readers use instead. */}
      <Pressable accessible={false} tabIndex={-1} onLongPress={createEventAtPress} style={styles.fill} />
      {shiftBlocks.map((block) => (
        <ShiftBand key={block.entry.id} block={block} day={day} isNarrow={isNarrow} />
      ))}
      <View style={[styles.entries, !isNarrow && styles.wideEntries]}>
        {entryBlocks.map((block) => (
          <View
            key={block.entry.id}
            style={[styles.block, !isNarrow && styles.wideBlock, getBlockPosition(block), getColumnPosition(block)]}
          >
            <EntryCard
              entry={block.entry}
              day={day}
              lineCount={Math.floor((block.endMinute - block.startMinute) / MINUTES_PER_TEXT_LINE)}
              isNarrow={isNarrow}
            />
          </View>
        ))}
      </View>
      {isSameDay(day, now) && (
        <View style={[styles.nowLine, { top: getMinuteOffset(convertToMinuteOfDay(now)) }]}>
          <View style={styles.nowDot} />
        </View>
      )}
    </View>
  );
}
