import { minutesInHour } from 'date-fns/constants';
import type { TimeBlock } from '../day-layout';

export const HOUR_HEIGHT = 76;
export const HOUR_LABEL_WIDTH = 56;
/** A block's height is proportional to its duration, so its text cannot grow freely. The list view has no such limit. */
export const MAX_GRID_FONT_SCALE = 1.3;

export function getMinuteOffset(minuteOfDay: number): number {
  return (minuteOfDay / minutesInHour) * HOUR_HEIGHT;
}

export function getBlockPosition({ startMinute, endMinute }: TimeBlock): { top: number; height: number } {
  return { top: getMinuteOffset(startMinute), height: getMinuteOffset(endMinute - startMinute) };
}
