import { min } from 'date-fns';
import { addBusinessTime, type BusinessSchedule, getBusinessDurationMs } from '../business-hours/business-time.ts';

/** In epoch milliseconds. `endMs` is null while the pause lasts. */
export interface Pause {
  startMs: number;
  endMs: number | null;
}

/** Counts business time from `createdAt`, except during `pauses`, which are ascending and disjoint. */
export interface SlaTimer {
  createdAt: Date;
  pauses: Pause[];
}

interface RunningPeriod {
  start: Date;
  end: Date | null;
}

function listRunningPeriods({ createdAt, pauses }: SlaTimer): RunningPeriod[] {
  const periods: RunningPeriod[] = [];
  let start = createdAt;
  for (const { startMs, endMs } of pauses) {
    periods.push({ start, end: new Date(startMs) });
    if (endMs === null) return periods;
    start = new Date(endMs);
  }
  return [...periods, { start, end: null }];
}

export function startPause(pauses: Pause[], time: Date): Pause[] {
  const isPaused = pauses.at(-1)?.endMs === null;
  return isPaused ? pauses : [...pauses, { startMs: time.getTime(), endMs: null }];
}

export function endPause(pauses: Pause[], time: Date): Pause[] {
  return pauses.map(({ startMs, endMs }) => ({ startMs, endMs: endMs ?? time.getTime() }));
}

/** Returns when the timer reaches `targetMs`, or null when it is paused before that. */
export function calculateDueAt(schedule: BusinessSchedule, timer: SlaTimer, targetMs: number): Date | null {
  let remainingMs = targetMs;
  for (const { start, end } of listRunningPeriods(timer)) {
    const dueAt = addBusinessTime(schedule, start, remainingMs);
    if (end === null || dueAt <= end) return dueAt;
    remainingMs -= getBusinessDurationMs(schedule, start, end);
  }
  return null;
}

export function calculateElapsedMs(schedule: BusinessSchedule, timer: SlaTimer, time: Date): number {
  return listRunningPeriods(timer)
    .map(({ start, end }) => getBusinessDurationMs(schedule, start, min([end ?? time, time])))
    .reduce((totalMs, durationMs) => totalMs + durationMs, 0);
}
