import { addDays } from 'date-fns/addDays';
import { minutesInDay } from 'date-fns/constants';
import { convertToMinuteOfDay } from '@/components/date-time/minute-of-day';
import { type CalendarEntry, isWholeDayEntry, listDayEntries } from './calendar-entries';

/** A shorter entry is drawn this long, so that it can be read and tapped. */
export const MIN_BLOCK_MINUTES = 30;

/** The part of an entry that lies on one day, in wall-clock minutes. */
export interface TimeBlock {
  entry: CalendarEntry;
  startMinute: number;
  endMinute: number;
}

export interface ColumnBlock extends TimeBlock {
  columnIndex: number;
  columnCount: number;
}

export interface DayLayout {
  day: Date;
  wholeDayEntries: CalendarEntry[];
  shiftBlocks: TimeBlock[];
  entryBlocks: ColumnBlock[];
}

function createTimeBlock(entry: CalendarEntry, day: Date): TimeBlock {
  const actualStartMinute = entry.start < day ? 0 : convertToMinuteOfDay(entry.start);
  const actualEndMinute = entry.end >= addDays(day, 1) ? minutesInDay : convertToMinuteOfDay(entry.end);
  const startMinute = Math.min(actualStartMinute, minutesInDay - MIN_BLOCK_MINUTES);
  return { entry, startMinute, endMinute: Math.max(actualEndMinute, startMinute + MIN_BLOCK_MINUTES) };
}

/** `blocks` are in start order. Each group is a chain of blocks that overlap. */
function groupOverlappingBlocks(blocks: TimeBlock[]): TimeBlock[][] {
  const groups: TimeBlock[][] = [];
  for (const block of blocks) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.some(({ endMinute }) => endMinute > block.startMinute)) lastGroup.push(block);
    else groups.push([block]);
  }
  return groups;
}

/** Puts each block in the first column that is free at its start. */
function assignColumns(group: TimeBlock[]): ColumnBlock[] {
  const columnEndMinutes: number[] = [];
  const blocks = group.map((block) => {
    const freeIndex = columnEndMinutes.findIndex((endMinute) => endMinute <= block.startMinute);
    const columnIndex = freeIndex === -1 ? columnEndMinutes.length : freeIndex;
    columnEndMinutes[columnIndex] = block.endMinute;
    return { ...block, columnIndex };
  });
  return blocks.map((block) => ({ ...block, columnCount: columnEndMinutes.length }));
}

export function createDayLayout(entries: CalendarEntry[], day: Date): DayLayout {
  const dayEntries = listDayEntries(entries, day);
  const shifts = dayEntries.filter(({ kind }) => kind === 'shift');
  const otherEntries = dayEntries.filter(({ kind }) => kind !== 'shift');
  const timedEntries = otherEntries.filter((entry) => !isWholeDayEntry(entry, day));
  return {
    day,
    wholeDayEntries: otherEntries.filter((entry) => isWholeDayEntry(entry, day)),
    shiftBlocks: shifts.map((shift) => createTimeBlock(shift, day)),
    entryBlocks: groupOverlappingBlocks(timedEntries.map((entry) => createTimeBlock(entry, day))).flatMap(
      assignColumns,
    ),
  };
}
