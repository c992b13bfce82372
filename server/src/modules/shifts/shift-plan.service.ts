import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { differenceInMinutes } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';
import type { Context } from '../../infrastructure/context.ts';
import { acquireAdvisoryLock } from '../../infrastructure/database/advisory-lock.repository.ts';
import { ApiError, requireRecord } from '../../infrastructure/http/api-error.ts';
import { selectCurrentCompany } from '../companies/companies.repository.ts';
import {
  addDaysToDate,
  convertToInstant,
  convertToTimeRange,
  getLocalClockTime,
  getLocalDate,
  getWeekday,
  getWeekRange,
  listDates,
} from './company-days.ts';
import { lockMember, lockMembers } from './member-lock.repository.ts';
import { listMemberIds, publishShiftChange, storeShifts } from './shift-changes.service.ts';
import {
  deleteShiftRows,
  findShiftRow,
  selectPlannedShifts,
  selectRemainingSeries,
  type ShiftRow,
} from './shift-plan.repository.ts';
import type { NewShift, PlannedShift, ShiftPlan, ShiftValues, WeekCopy } from './shifts.schemas.ts';

/** Serializes a company's planners, so that a shift cannot change between its read and its member's lock. */
function lockPlan(context: Context): Promise<void> {
  return acquireAdvisoryLock(context, 'shift_plan');
}

function convertToPlannedShift(timeZone: string, { id, memberId, seriesId, start, end }: ShiftRow): PlannedShift {
  return {
    id,
    memberId,
    date: getLocalDate(timeZone, start),
    startTime: getLocalClockTime(timeZone, start),
    endTime: getLocalClockTime(timeZone, end),
    minutes: differenceInMinutes(end, start),
    isRepeating: seriesId !== null,
  };
}

function buildShiftRow(timeZone: string, { memberId, date, startTime, endTime }: ShiftValues): ShiftRow {
  const start = convertToInstant(timeZone, date, startTime);
  const end = convertToInstant(timeZone, endTime > startTime ? date : addDaysToDate(date, 1), endTime);
  return { id: randomUUID(), memberId, seriesId: null, start, end };
}

/** A start in the hour that daylight saving skips moves an hour later, and can pass the end. */
function hasDuration({ start, end }: ShiftRow): boolean {
  return start < end;
}

async function storeAllShifts(context: Context, timeZone: string, shifts: ShiftRow[]): Promise<void> {
  if (!shifts.every(hasDuration))
    throw new ApiError('invalid_input', 'startTime: skipped by a daylight saving change.');
  const storedShifts = await storeShifts(context, shifts);
  const refusedShift = shifts.find((shift) => !storedShifts.includes(shift));
  if (!refusedShift) return;
  const date = getLocalDate(timeZone, refusedShift.start);
  throw new ApiError('shift_overlap', `The shift on ${date} overlaps another shift of the member.`, { date });
}

export async function getShiftPlan(context: Context, date: string | undefined): Promise<ShiftPlan> {
  const { timeZone } = await selectCurrentCompany(context);
  const today = getLocalDate(timeZone, context.clock.now());
  const week = getWeekRange(date ?? today);
  const shifts = await selectPlannedShifts(context, convertToTimeRange(timeZone, week));
  return {
    ...week,
    today,
    dates: listDates(week),
    shifts: shifts.map((shift) => convertToPlannedShift(timeZone, shift)),
  };
}

/** Creates the shift and its repetitions, or none of them when one overlaps another shift. */
export async function createShifts(context: Context, { id, repetition, ...values }: NewShift): Promise<number> {
  await lockPlan(context);
  const { timeZone } = await lockMember(context, values.memberId);
  const existingShift = await findShiftRow(context, id);
  if (existingShift?.memberId === values.memberId) return (await selectRemainingSeries(context, existingShift)).length;

  const laterDates = listDates({ fromDate: values.date, toDate: repetition?.untilDate ?? values.date })
    .slice(1)
    .filter((date) => repetition?.weekdays.includes(getWeekday(date)));
  const seriesId = laterDates.length > 0 ? id : null;
  const shifts = [
    { ...buildShiftRow(timeZone, values), id, seriesId },
    ...laterDates.map((date) => ({ ...buildShiftRow(timeZone, { ...values, date }), seriesId })),
  ];
  await storeAllShifts(context, timeZone, shifts);
  publishShiftChange(context, 'added', shifts);
  return shifts.length;
}

export async function updateShift(context: Context, shiftId: string, values: ShiftValues): Promise<void> {
  await lockPlan(context);
  const shift = requireRecord(await findShiftRow(context, shiftId), 'Shift');
  await lockMember(context, shift.memberId);
  const { timeZone } = await lockMember(context, values.memberId);
  const isReassigned = values.memberId !== shift.memberId;
  const updatedShift = {
    ...buildShiftRow(timeZone, values),
    id: shift.id,
    seriesId: isReassigned ? null : shift.seriesId,
  };
  if (isDeepStrictEqual(updatedShift, shift)) return;

  await deleteShiftRows(context, [shift]);
  await storeAllShifts(context, timeZone, [updatedShift]);
  if (isReassigned) publishShiftChange(context, 'removed', [shift]);
  publishShiftChange(context, isReassigned ? 'added' : 'changed', [updatedShift]);
}

export async function deleteShifts(context: Context, shiftId: string, scope: 'single' | 'series'): Promise<void> {
  await lockPlan(context);
  const shift = requireRecord(await findShiftRow(context, shiftId), 'Shift');
  await lockMember(context, shift.memberId);
  const shifts = scope === 'series' ? await selectRemainingSeries(context, shift) : [shift];
  await deleteShiftRows(context, shifts);
  publishShiftChange(context, 'removed', shifts);
}

/** Copies wall-clock times, so that they survive a daylight saving change. A copy that would overlap is skipped. */
export async function copyPreviousWeek(
  context: Context,
  { date, teamId }: WeekCopy,
): Promise<{ copiedCount: number; skippedCount: number }> {
  await lockPlan(context);
  const { timeZone } = await selectCurrentCompany(context);
  const previousWeek = convertToTimeRange(timeZone, getWeekRange(addDaysToDate(date, -daysInWeek)));
  const shifts = (await selectPlannedShifts(context, previousWeek, teamId))
    .map((shift) => convertToPlannedShift(timeZone, shift))
    .map((shift) => buildShiftRow(timeZone, { ...shift, date: addDaysToDate(shift.date, daysInWeek) }));

  await lockMembers(context, listMemberIds(shifts));
  const storedShifts = await storeShifts(context, shifts.filter(hasDuration));
  publishShiftChange(context, 'added', storedShifts);
  return { copiedCount: storedShifts.length, skippedCount: shifts.length - storedShifts.length };
}
