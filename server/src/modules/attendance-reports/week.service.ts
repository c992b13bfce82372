import { differenceInMinutes } from 'date-fns';
import type { RequestContext } from '../../infrastructure/context.ts';
import { assertCanViewAttendance } from '../attendance/attendance.policy.ts';
import { selectCurrentCompany } from '../companies/companies.repository.ts';
import { getMember } from '../members/members.service.ts';
import { convertToTimeRange, getLocalDate, getWeekRange, listDates } from '../shifts/company-days.ts';
import type { AttendanceWeek, WeekQuery } from './reports.schemas.ts';
import { selectRequestedSessions, selectSessions, selectStartingShifts } from './week.repository.ts';

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export async function getAttendanceWeek(context: RequestContext, query: WeekQuery): Promise<AttendanceWeek> {
  const { memberId = context.actor.id, date } = query;
  if (memberId !== context.actor.id) assertCanViewAttendance(context.actor, (await getMember(context, memberId)).id);

  const { timeZone } = await selectCurrentCompany(context);
  const week = getWeekRange(date ?? getLocalDate(timeZone, context.clock.now()));
  const timeRange = convertToTimeRange(timeZone, week);
  const [weekSessions, weekShifts, weekRequests] = await Promise.all([
    selectSessions(context, memberId, week),
    selectStartingShifts(context, memberId, timeRange),
    selectRequestedSessions(context, memberId, timeRange),
  ]);

  const shiftDates = weekShifts.map(({ start }) => getLocalDate(timeZone, start));
  const days = listDates(week).map((dayDate) => {
    const sessions = weekSessions.filter((session) => session.date === dayDate);
    const shifts = weekShifts.filter((_shift, index) => shiftDates[index] === dayDate);
    return {
      date: dayDate,
      sessions,
      workedMinutes: sumValues(sessions.filter(({ flag }) => flag === null).map(({ minutes }) => minutes ?? 0)),
      scheduledMinutes: sumValues(shifts.map(({ start, end }) => differenceInMinutes(end, start))),
      missedShifts: shifts
        .filter(({ isMissed }) => isMissed)
        .map(({ id, start, end }) => ({ id, memberId, start, end })),
      requestedSessions: weekRequests.filter(({ checkInAt }) => getLocalDate(timeZone, checkInAt) === dayDate),
    };
  });
  return {
    ...week,
    days,
    workedMinutes: sumValues(days.map(({ workedMinutes }) => workedMinutes)),
    scheduledMinutes: sumValues(days.map(({ scheduledMinutes }) => scheduledMinutes)),
  };
}
