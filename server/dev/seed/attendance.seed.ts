import { createHash, randomUUID } from 'node:crypto';
import { addHours, addMinutes, subMinutes } from 'date-fns';
import { createCorrection, reviewCorrection } from '../../src/modules/attendance-corrections/corrections.service.ts';
import { flagOpenSession } from '../../src/modules/attendance/missing-check-out.service.ts';
import { buildCheckInValues } from '../../src/modules/attendance/session-times.service.ts';
import { addDaysToDate, convertToInstant, getLocalDate, getWeekday } from '../../src/modules/shifts/company-days.ts';
import { storeShifts } from '../../src/modules/shifts/shift-changes.service.ts';
import type { ShiftRow } from '../../src/modules/shifts/shift-plan.repository.ts';
import { DAY_OVERRIDES, SAMPLE_CORRECTIONS, WEEKLY_SHIFTS } from './attendance.data.ts';
import { type MemberKey, SAMPLE_MEMBERS } from './members.data.ts';
import { runAsMemberAt, runAsSystemAt, type Seed } from './seed-context.ts';

// With today, the longest range of analytics.
const PAST_DAY_COUNT = 89;
const FUTURE_DAY_COUNT = 14;
const OVERRIDE_LATE_MINUTES = 17;
const LUNCH_BREAK_MINUTES = 35;

interface SampleSession {
  id: string;
  checkInAt: Date;
  checkOutAt: Date | null;
}

interface Workday {
  memberKey: MemberKey;
  dayOffset: number;
  shift: ShiftRow;
  sessions: SampleSession[];
}

/** Returns an integer below `limit` that depends only on `key`, so that every seed has the same history. */
function pickInteger(key: string, limit: number): number {
  return createHash('sha256').update(key).digest().readUInt32BE() % limit;
}

function pickOutcome(key: string): 'on_time' | 'late' | 'absent' | 'off' {
  const percentile = pickInteger(`outcome:${key}`, 100);
  if (percentile < 1) return 'absent';
  if (percentile < 6) return 'off';
  return percentile < 12 ? 'late' : 'on_time';
}

function buildSessions(checkInAt: Date, checkOutAt: Date | null, breakStart: Date | undefined): SampleSession[] {
  if (!breakStart) return [{ id: randomUUID(), checkInAt, checkOutAt }];
  return [
    { id: randomUUID(), checkInAt, checkOutAt: breakStart },
    { id: randomUUID(), checkInAt: addMinutes(breakStart, LUNCH_BREAK_MINUTES), checkOutAt },
  ];
}

function buildWorkday({ runtime, company, members }: Seed, memberKey: MemberKey, dayOffset: number): Workday | null {
  const now = runtime.clock.now();
  const key = `${memberKey}:${dayOffset}`;
  const date = addDaysToDate(getLocalDate(company.timeZone, now), dayOffset);
  const override = DAY_OVERRIDES.find((day) => day.memberKey === memberKey && day.dayOffset === dayOffset);
  const outcome = override?.outcome ?? pickOutcome(key);
  const ownShifts = WEEKLY_SHIFTS.filter((shift) => shift.memberKey === memberKey);
  const pattern = ownShifts.find(({ weekdays }) => weekdays.includes(getWeekday(date))) ?? (override && ownShifts[0]);
  if (!pattern || outcome === 'off') return null;

  const start = convertToInstant(company.timeZone, date, pattern.startTime);
  const end = addHours(start, pattern.hourCount);
  const lateMinutes = override ? OVERRIDE_LATE_MINUTES : 7 + pickInteger(`late:${key}`, 25);
  const checkInAt = addMinutes(start, outcome === 'late' ? lateMinutes : pickInteger(`in:${key}`, 14) - 10);
  const checkOutAt = outcome === 'missing_check_out' ? null : addMinutes(end, pickInteger(`out:${key}`, 25) - 8);
  const breakStart = pattern.hasLunchBreak ? addMinutes(start, 220 + pickInteger(`break:${key}`, 40)) : undefined;
  const sessions = (outcome === 'absent' ? [] : buildSessions(checkInAt, checkOutAt, breakStart))
    .filter((session) => session.checkInAt <= now)
    .map((session) => (session.checkOutAt && session.checkOutAt > now ? { ...session, checkOutAt: null } : session));
  const shift = { id: randomUUID(), memberId: members[memberKey].id, seriesId: null, start, end };
  return { memberKey, dayOffset, shift, sessions };
}

async function seedCorrections(seed: Seed, workdays: Workday[]): Promise<void> {
  for (const { memberKey, dayOffset, reason, reviewerKey } of SAMPLE_CORRECTIONS) {
    const session = workdays.find((day) => day.memberKey === memberKey && day.dayOffset === dayOffset)?.sessions[0];
    if (!session?.checkOutAt) throw new Error(`DAY_OVERRIDES has no closed session for ${memberKey} at ${dayOffset}.`);

    const member = seed.members[memberKey];
    const times = { checkInAt: subMinutes(session.checkInAt, OVERRIDE_LATE_MINUTES), checkOutAt: session.checkOutAt };
    const input = { ...times, id: randomUUID(), memberId: member.id, sessionId: session.id, reason };
    await runAsMemberAt(seed, member, addMinutes(times.checkOutAt, 5), (context) => createCorrection(context, input));
    if (!reviewerKey) continue;
    await runAsMemberAt(seed, seed.members[reviewerKey], addHours(times.checkOutAt, 1), (context) =>
      reviewCorrection(context, input.id, { status: 'approved', note: '' }),
    );
  }
}

/** The history is inserted in bulk: a check-in and a check-out per session would take several seconds. */
export async function seedAttendance(seed: Seed): Promise<void> {
  const { id: companyId, timeZone } = seed.company;
  const dayOffsets = Array.from(
    { length: PAST_DAY_COUNT + FUTURE_DAY_COUNT },
    (_value, index) => index - PAST_DAY_COUNT,
  );
  const workdays = dayOffsets.flatMap((offset) =>
    SAMPLE_MEMBERS.flatMap(({ key }) => buildWorkday(seed, key, offset) ?? []),
  );
  const sessionRows = workdays.flatMap(({ shift: { memberId }, sessions }) =>
    sessions.map((session) => ({
      ...session,
      ...buildCheckInValues(timeZone, session.checkInAt),
      companyId,
      memberId,
    })),
  );
  const shifts = workdays.map(({ shift }) => shift);

  await runAsSystemAt(seed, companyId, seed.runtime.clock.now(), async (context) => {
    await context.database.insertInto('attendanceSessions').values(sessionRows).execute();
    await storeShifts(context, shifts);
    for (const { memberId, checkOutAt } of sessionRows) if (!checkOutAt) await flagOpenSession(context, memberId);
  });
  await seedCorrections(seed, workdays);
}
