import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateDueAt, calculateElapsedMs, endPause, startPause } from '../../src/modules/tickets/sla-timer.ts';

const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 60 };
// Every generated time, and every offset of these zones, is a multiple of the step.
const STEP_MINUTES = 15;
const STEP_MS = STEP_MINUTES * 60_000;
const TIME_ZONES = ['Europe/London', 'America/New_York', 'Australia/Lord_Howe', 'Asia/Kathmandu', 'Pacific/Kiritimati'];
// Each is two days before a change of daylight saving time in one of the zones.
const START_DAYS = ['2027-03-12', '2027-03-26', '2027-04-02', '2027-10-01', '2027-10-29', '2027-11-05'];
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

function createDurationArbitrary(minSteps, maxSteps) {
  return fc.integer({ min: minSteps, max: maxSteps }).map((stepCount) => stepCount * STEP_MS);
}

const scheduleArbitrary = fc
  .record({
    timeZone: fc.constantFrom(...TIME_ZONES),
    isAlwaysOpen: fc.boolean(),
    weekdays: fc.uniqueArray(fc.integer({ min: 0, max: 6 }), { minLength: 3 }),
    startHour: fc.integer({ min: 4, max: 10 }),
    endHour: fc.integer({ min: 16, max: 23 }),
  })
  .map(({ weekdays, startHour, endHour, ...schedule }) => ({
    ...schedule,
    intervals: weekdays.map((weekday) => ({ weekday, startMinute: startHour * 60, endMinute: endHour * 60 })),
    holidays: [],
  }));

const timerArbitrary = fc
  .tuple(
    fc.constantFrom(...START_DAYS),
    createDurationArbitrary(0, 192),
    fc.array(fc.tuple(createDurationArbitrary(0, 48), createDurationArbitrary(0, 96)), { maxLength: 3 }),
  )
  .map(([startDay, offsetMs, periods]) => {
    const createdAt = new Date(Date.parse(startDay) + offsetMs);
    const pauses = [];
    for (const [runningMs, pausedMs] of periods) {
      const startMs = (pauses.at(-1)?.endMs ?? createdAt.getTime()) + runningMs;
      pauses.push({ startMs, endMs: startMs + pausedMs });
    }
    return { createdAt, pauses };
  });

function assertProperty(predicate) {
  fc.assert(
    fc.property(scheduleArbitrary, timerArbitrary, createDurationArbitrary(1, 96), predicate),
    PROPERTY_OPTIONS,
  );
}

/** The reference implementation: it walks in steps, and reads the local time from Intl. */
function simulateDueAt({ timeZone, isAlwaysOpen, intervals }, { createdAt, pauses }, targetMs) {
  const format = new Intl.DateTimeFormat('en-US', { timeZone, weekday: 'short', hour: 'numeric', hourCycle: 'h23' });

  function isCounted(timeMs) {
    if (pauses.some(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs)) return false;
    const parts = Object.fromEntries(format.formatToParts(timeMs).map(({ type, value }) => [type, value]));
    const interval = intervals.find(({ weekday }) => WEEKDAY_NAMES[weekday] === parts.weekday);
    return isAlwaysOpen || (interval?.startMinute <= parts.hour * 60 && parts.hour * 60 < interval.endMinute);
  }

  let timeMs = createdAt.getTime();
  for (let elapsedMs = 0; elapsedMs < targetMs; timeMs += STEP_MS) {
    if (isCounted(timeMs)) elapsedMs += STEP_MS;
  }
  return new Date(timeMs);
}

describe('the SLA timer, over time zones and pauses', () => {
  it('agrees with a step-by-step simulation', () => {
    assertProperty((schedule, timer, targetMs) => {
      expect(calculateDueAt(schedule, timer, targetMs)).toEqual(simulateDueAt(schedule, timer, targetMs));
    });
  });

  it('has counted exactly the target at the due time', () => {
    assertProperty((schedule, timer, targetMs) => {
      expect(calculateElapsedMs(schedule, timer, calculateDueAt(schedule, timer, targetMs))).toBe(targetMs);
    });
  });

  it('is never due earlier because of a pause', () => {
    assertProperty((schedule, timer, targetMs) => {
      const dueAtWithoutPauses = calculateDueAt(schedule, { ...timer, pauses: [] }, targetMs);

      expect(calculateDueAt(schedule, timer, targetMs).getTime()).toBeGreaterThanOrEqual(dueAtWithoutPauses.getTime());
    });
  });

  it('has a due time during a pause only if the target was reached before it', () => {
    assertProperty((schedule, timer, targetMs) => {
      const dueAt = calculateDueAt(schedule, timer, targetMs);
      const pausedAt = new Date((timer.pauses.at(-1)?.endMs ?? timer.createdAt.getTime()) + 40 * STEP_MS);
      const pausedTimer = { ...timer, pauses: startPause(timer.pauses, pausedAt) };

      expect(calculateDueAt(schedule, pausedTimer, targetMs)).toEqual(dueAt <= pausedAt ? dueAt : null);
    });
  });

  it('is unchanged by a pause of zero length', () => {
    assertProperty((schedule, timer, targetMs) => {
      const time = new Date((timer.pauses.at(-1)?.endMs ?? timer.createdAt.getTime()) + STEP_MS);
      const resumedTimer = { ...timer, pauses: endPause(startPause(timer.pauses, time), time) };

      expect(calculateDueAt(schedule, resumedTimer, targetMs)).toEqual(calculateDueAt(schedule, timer, targetMs));
    });
  });
});
