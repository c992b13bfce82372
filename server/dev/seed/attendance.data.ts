import type { MemberKey } from './members.data.ts';

interface WeeklyShift {
  memberKey: MemberKey;
  /** Sunday is 0. */
  weekdays: number[];
  startTime: string;
  hourCount: number;
  hasLunchBreak?: boolean;
}

/** Each member's first entry is their usual shift. */
export const WEEKLY_SHIFTS: WeeklyShift[] = [
  { memberKey: 'elena', weekdays: [1, 2, 3, 4, 5], startTime: '08:00', hourCount: 8 },
  { memberKey: 'maya', weekdays: [1, 2, 3], startTime: '08:00', hourCount: 8 },
  { memberKey: 'maya', weekdays: [4], startTime: '12:00', hourCount: 8 },
  { memberKey: 'maya', weekdays: [6], startTime: '09:00', hourCount: 6 },
  { memberKey: 'priya', weekdays: [1, 2, 3, 4, 5], startTime: '08:30', hourCount: 8.5, hasLunchBreak: true },
  { memberKey: 'daniel', weekdays: [2, 3, 4, 5, 6], startTime: '08:00', hourCount: 8 },
  { memberKey: 'grace', weekdays: [3, 4, 5], startTime: '12:00', hourCount: 8 },
  { memberKey: 'grace', weekdays: [6, 0], startTime: '10:00', hourCount: 6 },
  { memberKey: 'owen', weekdays: [1, 2, 3, 4, 5], startTime: '07:30', hourCount: 8 },
  { memberKey: 'jonas', weekdays: [1, 2, 3, 4, 5], startTime: '08:00', hourCount: 8 },
  { memberKey: 'ines', weekdays: [2, 3, 4, 5, 6], startTime: '07:30', hourCount: 8 },
  { memberKey: 'marek', weekdays: [1, 2, 3, 6], startTime: '07:00', hourCount: 8 },
  { memberKey: 'marek', weekdays: [4], startTime: '22:00', hourCount: 8 },
  { memberKey: 'leila', weekdays: [1, 2, 4, 5], startTime: '09:00', hourCount: 6, hasLunchBreak: true },
  { memberKey: 'callum', weekdays: [2, 3, 4, 5, 6], startTime: '07:00', hourCount: 8 },
];

interface DayOverride {
  memberKey: MemberKey;
  /** Relative to today. */
  dayOffset: number;
  outcome: 'on_time' | 'late' | 'absent' | 'off' | 'missing_check_out';
}

/** These hold on every weekday, so that the Team tab shows each status whenever the seed runs. */
export const DAY_OVERRIDES: DayOverride[] = [
  { memberKey: 'maya', dayOffset: 0, outcome: 'on_time' },
  { memberKey: 'priya', dayOffset: 0, outcome: 'on_time' },
  { memberKey: 'owen', dayOffset: 0, outcome: 'on_time' },
  { memberKey: 'daniel', dayOffset: 0, outcome: 'late' },
  { memberKey: 'callum', dayOffset: 0, outcome: 'absent' },
  { memberKey: 'jonas', dayOffset: 0, outcome: 'off' },
  { memberKey: 'jonas', dayOffset: -1, outcome: 'missing_check_out' },
  { memberKey: 'ines', dayOffset: -2, outcome: 'late' },
  { memberKey: 'maya', dayOffset: -3, outcome: 'late' },
];

/** Each moves a late check-in of DAY_OVERRIDES to the start of its shift. */
export const SAMPLE_CORRECTIONS: {
  memberKey: MemberKey;
  dayOffset: number;
  reason: string;
  reviewerKey?: MemberKey;
}[] = [
  { memberKey: 'ines', dayOffset: -2, reason: 'I helped unload the walnut delivery before I got to my phone.' },
  { memberKey: 'maya', dayOffset: -3, reason: 'Opened up on time, but my phone was flat.', reviewerKey: 'elena' },
];
