import { tz } from '@date-fns/tz';
import { add } from 'date-fns';

/** A clock that moves only when a test moves it. */
export function createFakeClock(startTime) {
  let currentTime = new Date(startTime);
  return {
    now: () => new Date(currentTime.getTime()),
    setTime: (time) => {
      currentTime = new Date(time);
    },
    advanceTime: (duration) => {
      currentTime = add(currentTime, duration, { in: tz('UTC') });
    },
  };
}
