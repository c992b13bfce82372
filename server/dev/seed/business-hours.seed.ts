import { addDays, formatISO } from 'date-fns';
import { updateBusinessHours } from '../../src/modules/business-hours/business-hours.service.ts';
import { runAsMemberAt, type Seed } from './seed-context.ts';

/** The company is open around the clock and its holidays lie ahead, so that reply timers run whenever it is seeded. */
export async function seedBusinessHours(seed: Seed): Promise<void> {
  const now = seed.runtime.clock.now();
  const weekdayIntervals = [1, 2, 3, 4, 5].map((weekday) => ({ weekday, startMinute: 8 * 60, endMinute: 18 * 60 }));

  await runAsMemberAt(seed, seed.members.maya, now, (context) =>
    updateBusinessHours(context, {
      replyTargetMinutes: 15,
      isAlwaysOpen: true,
      intervals: [
        ...weekdayIntervals,
        { weekday: 6, startMinute: 10 * 60, endMinute: 13 * 60 },
        { weekday: 6, startMinute: 14 * 60, endMinute: 16 * 60 },
      ],
      holidays: [
        { name: 'Stocktaking', date: formatISO(addDays(now, 24), { representation: 'date' }) },
        { name: 'Team day', date: formatISO(addDays(now, 69), { representation: 'date' }) },
      ],
    }),
  );
}
