import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addBusinessTime, getBusinessDurationMs, isOpenAt } from '../../src/modules/business-hours/business-time.ts';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

function createInterval(weekday, startHour, endHour) {
  return { weekday, startMinute: startHour * 60, endMinute: endHour * 60 };
}

const office = {
  timeZone: 'Europe/London',
  isAlwaysOpen: false,
  intervals: [1, 2, 3, 4, 5].map((weekday) => createInterval(weekday, 9, 17)),
  holidays: [],
};
const alwaysOpen = { ...office, isAlwaysOpen: true };
const withBreak = { ...office, intervals: [createInterval(2, 14, 18), createInterval(2, 9, 12)] };
const overnight = { ...office, intervals: [createInterval(6, 22, 6)] };
const overlapping = { ...office, intervals: [createInterval(2, 9, 13), createInterval(2, 11, 15)] };
const withHoliday = { ...office, holidays: [{ date: '2027-01-13', name: 'Stocktaking' }] };

describe('addBusinessTime', () => {
  it.each([
    ['within a day', office, '2027-01-12T10:00Z', '2027-01-12T12:00Z'],
    ['from before opening', office, '2027-01-12T05:00Z', '2027-01-12T11:00Z'],
    ['up to closing time', office, '2027-01-12T15:00Z', '2027-01-12T17:00Z'],
    ['across a weekend', office, '2027-01-15T16:00Z', '2027-01-18T10:00Z'],
    ['across a break', withBreak, '2027-01-12T11:00Z', '2027-01-12T15:00Z'],
    ['across a holiday', withHoliday, '2027-01-12T16:00Z', '2027-01-14T10:00Z'],
    ['after midnight in an overnight interval', overnight, '2027-01-17T01:00Z', '2027-01-17T03:00Z'],
    ['across the start of daylight saving', office, '2027-03-26T16:00Z', '2027-03-29T09:00Z'],
    ['across the end of daylight saving', office, '2027-10-29T15:00Z', '2027-11-01T10:00Z'],
  ])('adds two hours %s', (_name, schedule, from, expected) => {
    expect(addBusinessTime(schedule, new Date(from), 2 * HOUR_MS)).toEqual(new Date(expected));
  });

  it('throws for a schedule that never opens', () => {
    expect(() => addBusinessTime({ ...office, intervals: [] }, new Date(0), 1)).toThrow(RangeError);
  });
});

describe('getBusinessDurationMs', () => {
  it.each([
    ['a working week', office, '2027-01-10', '2027-01-17', 40],
    ['overlapping intervals once', overlapping, '2027-01-10', '2027-01-17', 6],
    ['the night on which clocks go forward', overnight, '2027-03-27', '2027-03-29', 7],
    ['the night on which clocks go back', overnight, '2027-10-30', '2027-11-01', 9],
    ['no time on a holiday when always open', { ...withHoliday, isAlwaysOpen: true }, '2027-01-12', '2027-01-15', 48],
    ['a reversed range as zero', office, '2027-01-13', '2027-01-12', 0],
  ])('counts %s', (_name, schedule, from, to, expectedHours) => {
    expect(getBusinessDurationMs(schedule, new Date(from), new Date(to))).toBe(expectedHours * HOUR_MS);
  });
});

describe('isOpenAt', () => {
  it.each([
    ['2027-01-12T08:59:59.999Z', false],
    ['2027-01-12T09:00Z', true],
    ['2027-01-12T17:00Z', false],
    ['2027-07-13T08:00Z', true],
  ])('at %s is %s', (time, expected) => {
    expect(isOpenAt(office, new Date(time))).toBe(expected);
  });
});

describe('business time properties', () => {
  const parameters = { seed: 20270112, numRuns: 150 };
  // Each entry is a time zone and a day on which its offset changes; Kathmandu has a fixed offset of 5:45.
  const transitions = [
    ['Europe/London', '2027-03-28'],
    ['Europe/London', '2027-10-31'],
    ['America/New_York', '2027-03-14'],
    ['America/Santiago', '2027-04-04'],
    ['America/Santiago', '2027-09-05'],
    ['Australia/Lord_Howe', '2027-10-03'],
    ['Pacific/Auckland', '2027-04-04'],
    ['Asia/Kathmandu', '2027-01-12'],
  ];
  const interval = fc
    .record({ weekday: fc.nat(6), startMinute: fc.nat(1439), lengthMinutes: fc.integer({ min: 120, max: 1440 }) })
    .map(({ lengthMinutes, ...start }) => ({ ...start, endMinute: (start.startMinute + lengthMinutes) % 1440 }));
  const scenario = fc.constantFrom(...transitions).chain(([timeZone, day]) => {
    const time = fc.integer({ min: -72 * HOUR_MS, max: 48 * HOUR_MS }).map((ms) => new Date(Date.parse(day) + ms));
    const holiday = time.map((date) => ({ date: date.toISOString().slice(0, 10), name: 'Holiday' }));
    const schedule = fc.record({
      timeZone: fc.constant(timeZone),
      isAlwaysOpen: fc.constant(false),
      intervals: fc.array(interval, { minLength: 1, maxLength: 10 }),
      holidays: fc.array(holiday, { maxLength: 2 }),
    });
    return fc.record({ schedule, from: time });
  });
  const duration = fc.integer({ min: 1, max: 24 * HOUR_MS });

  function readWallClock(timeZone, time) {
    return new Date(`${time.toLocaleString('sv-SE', { timeZone }).replace(' ', 'T')}Z`);
  }

  function isOpenByWallClock({ timeZone, intervals, holidays }, time) {
    const wallClock = readWallClock(timeZone, time);
    if (holidays.some(({ date }) => wallClock.toISOString().startsWith(date))) return false;
    const minuteOfWeek = wallClock.getUTCDay() * 1440 + wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes();
    return intervals.some(({ weekday, startMinute, endMinute }) => {
      const minutesSinceStart = (minuteOfWeek - weekday * 1440 - startMinute + 10_080) % 10_080;
      return minutesSinceStart < ((endMinute - startMinute + 1440) % 1440 || 1440);
    });
  }

  it('measures the duration that was added', () => {
    const property = fc.property(scenario, duration, ({ schedule, from }, durationMs) => {
      expect(getBusinessDurationMs(schedule, from, addBusinessTime(schedule, from, durationMs))).toBe(durationMs);
    });
    fc.assert(property, parameters);
  });

  it('gives the same result in two steps as in one', () => {
    const property = fc.property(scenario, duration, duration, ({ schedule, from }, firstMs, secondMs) => {
      const stepwiseResult = addBusinessTime(schedule, addBusinessTime(schedule, from, firstMs), secondMs);
      expect(stepwiseResult).toEqual(addBusinessTime(schedule, from, firstMs + secondMs));
    });
    fc.assert(property, parameters);
  });

  it('equals elapsed time when always open', () => {
    const property = fc.property(scenario, duration, ({ schedule: { timeZone }, from }, durationMs) => {
      const dueAt = addBusinessTime({ ...alwaysOpen, timeZone }, from, durationMs);
      expect(dueAt.getTime() - from.getTime()).toBe(durationMs);
    });
    fc.assert(property, parameters);
  });

  it('agrees with the wall clock, except within two hours of an offset change', () => {
    const property = fc.property(scenario, ({ schedule, from }) => {
      const earlier = readWallClock(schedule.timeZone, new Date(from.getTime() - 2 * HOUR_MS));
      const later = readWallClock(schedule.timeZone, new Date(from.getTime() + 2 * HOUR_MS));
      fc.pre(later.getTime() - earlier.getTime() === 4 * HOUR_MS);
      expect(isOpenAt(schedule, from)).toBe(isOpenByWallClock(schedule, from));
    });
    fc.assert(property, parameters);
  });
});
