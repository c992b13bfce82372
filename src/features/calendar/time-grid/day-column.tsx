import type { ReactElement } from 'react';
import { isSameDay } from 'date-fns/isSameDay';
import { setHours } from 'date-fns/setHours';
import { type GestureResponderEvent, Pressable, View } from 'react-native';
import { convertToMinuteOfDay } from '@/components/date-time/minute-of-day';
import { AppText } from '@/components/display/app-text';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import type { DayLayout, TimeBlock } from '../day-layout';
import { useEntryDisplay } from '../hooks/use-entry-display.hook';
import { useStyles } from './day-column.styles';
import { DayEntryBlocks, WeekEntryBlocks } from './entry-blocks';
import { getBlockPosition, getMinuteOffset, HOUR_HEIGHT, MAX_GRID_FONT_SCALE } from './grid-metrics';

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
  onOpenDay: (day: Date) => void;
  onCreateEvent: (start: Date) => void;
}

export function DayColumn({ layout, now, isNarrow, onOpenDay, onCreateEvent }: DayColumnProps): ReactElement {
  const styles = useStyles();
  const { day, shiftBlocks } = layout;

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
      {isNarrow ? <WeekEntryBlocks layout={layout} onOpenDay={onOpenDay} /> : <DayEntryBlocks layout={layout} />}
      {isSameDay(day, now) && (
        <View style={[styles.nowLine, { top: getMinuteOffset(convertToMinuteOfDay(now)) }]}>
          <View style={styles.nowDot} />
        </View>
      )}
    </View>
  );
}
