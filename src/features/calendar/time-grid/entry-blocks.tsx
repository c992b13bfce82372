import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { spacing } from '@/styles/tokens';
import type { ColumnBlock, DayLayout } from '../day-layout';
import { stackBlocks } from '../week-layout';
import { useStyles } from './day-column.styles';
import { DayEntryCard } from './day-entry-card';
import { getBlockPosition } from './grid-metrics';
import { WeekEntryCard } from './week-entry-card';

const MINUTES_PER_TEXT_LINE = { day: 20, week: 13 };
const MAX_INDENT_DEPTH = 2;

function getColumnPosition({ columnIndex, columnCount }: ColumnBlock): ViewStyle {
  return { left: `${(100 * columnIndex) / columnCount}%`, width: `${100 / columnCount}%` };
}

export function DayEntryBlocks({ layout: { day, entryBlocks } }: { layout: DayLayout }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.entries, styles.wideEntries]}>
      {entryBlocks.map((block) => (
        <View
          key={block.entry.id}
          style={[styles.block, styles.wideBlock, getBlockPosition(block), getColumnPosition(block)]}
        >
          <DayEntryCard
            entry={block.entry}
            day={day}
            lineCount={Math.floor((block.endMinute - block.startMinute) / MINUTES_PER_TEXT_LINE.day)}
          />
        </View>
      ))}
    </View>
  );
}

interface WeekEntryBlocksProps {
  layout: DayLayout;
  onOpenDay: (day: Date) => void;
}

export function WeekEntryBlocks({ layout: { day, entryBlocks }, onOpenDay }: WeekEntryBlocksProps): ReactElement {
  const styles = useStyles();
  const blocks = stackBlocks(entryBlocks);

  return (
    <View style={styles.entries}>
      {blocks.map((block, index) => {
        const { entry, startMinute, endMinute, depth, mergedCount } = block;
        const uncoveredMinutes = Math.min(endMinute, blocks[index + 1]?.startMinute ?? endMinute) - startMinute;
        const lineCount = Math.floor(uncoveredMinutes / MINUTES_PER_TEXT_LINE.week);
        const indent = Math.min(depth, MAX_INDENT_DEPTH) * spacing.xs;
        return (
          <View key={entry.id} style={[styles.block, getBlockPosition(block), { left: indent, right: 0 }]}>
            <WeekEntryCard
              entry={entry}
              day={day}
              lineCount={lineCount}
              mergedCount={mergedCount}
              onOpenDay={onOpenDay}
            />
          </View>
        );
      })}
    </View>
  );
}
