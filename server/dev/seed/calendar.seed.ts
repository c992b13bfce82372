import { randomUUID } from 'node:crypto';
import { TZDate } from '@date-fns/tz';
import { addDays, addMinutes, format, set, subDays } from 'date-fns';
import { createEvent } from '../../src/modules/calendar/calendar-events.service.ts';
import type { NewCalendarEvent } from '../../src/modules/calendar/calendar.schemas.ts';
import { SAMPLE_EVENTS, type SampleEvent } from './calendar.data.ts';
import { runAsMemberAt, type Seed } from './seed-context.ts';

const REMINDER_MINUTES = 10;

type EventTimes = Pick<NewCalendarEvent, 'start' | 'end' | 'isAllDay' | 'reminderMinutes'>;

function getUtcMidnight(day: Date): Date {
  return new Date(format(day, 'yyyy-MM-dd'));
}

function getEventTimes({ schedule }: SampleEvent, today: TZDate): EventTimes {
  const day = addDays(today, schedule.dayOffset);
  if ('dayCount' in schedule) {
    const end = getUtcMidnight(addDays(day, schedule.dayCount));
    return { start: getUtcMidnight(day), end, isAllDay: true, reminderMinutes: null };
  }
  const { hours, minutes = 0, durationMinutes } = schedule;
  const start = new Date(set(day, { hours, minutes, seconds: 0, milliseconds: 0 }).getTime());
  return { start, end: addMinutes(start, durationMinutes), isAllDay: false, reminderMinutes: REMINDER_MINUTES };
}

export async function seedCalendar(seed: Seed): Promise<void> {
  const now = seed.runtime.clock.now();
  const today = new TZDate(now, seed.company.timeZone);
  for (const sample of SAMPLE_EVENTS) {
    const newEvent = {
      ...getEventTimes(sample, today),
      id: randomUUID(),
      title: sample.title,
      location: sample.location ?? null,
      attendeeIds: sample.attendees.map((key) => seed.members[key].id),
    };
    await runAsMemberAt(seed, seed.members[sample.owner], subDays(now, 3), (context) =>
      createEvent({ ...context, isHistoryOnly: !sample.isInvitationUnread }, newEvent),
    );
  }
}
