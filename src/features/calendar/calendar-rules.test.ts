import { buildCalendar, buildCalendarEvent, convertToInstant } from '@test/factories/calendar.factory';
import { listCalendarEntries } from './calendar-entries';
import { getLoadedRange, listVisibleDays } from './calendar-range';
import { createDayLayout } from './day-layout';
import { convertToEventInput, convertToFormValues, getMovedEnd } from './form/event-form-values';
import { stackBlocks } from './week-layout';

const TWO_WHOLE_DAYS = { isAllDay: true, start: '2030-01-15T00:00:00.000Z', end: '2030-01-17T00:00:00.000Z' };

function getDayLayout(calendar, day = '2030-01-15') {
  return createDayLayout(listCalendarEntries(buildCalendar(calendar), 'member'), new Date(`${day}T00:00`));
}

function buildEventAt(hours) {
  const [start, end] = hours.split('-').map((time) => convertToInstant(`2030-01-15T${time}`));
  return buildCalendarEvent({ start, end });
}

describe('the day layout', () => {
  it.each([
    ['09:00-10:00 10:00-11:00', '1/1 1/1'],
    ['09:00-10:00 09:30-10:30', '1/2 2/2'],
    ['09:00-12:00 09:00-10:00 10:00-11:00', '1/2 2/2 2/2'],
    ['09:00-11:00 09:30-11:00 10:00-11:00 11:00-12:00', '1/3 2/3 3/3 1/1'],
    ['09:00-09:05 09:10-09:15', '1/2 2/2'],
  ])('puts the events %s in the columns %s', (hours, expectedColumns) => {
    const { entryBlocks } = getDayLayout({ events: hours.split(' ').map(buildEventAt) });

    const columns = entryBlocks.map(({ columnIndex, columnCount }) => `${columnIndex + 1}/${columnCount}`);
    expect(columns.join(' ')).toBe(expectedColumns);
  });

  it.each([
    ['2030-01-15', 1320, 1440],
    ['2030-01-16', 0, 360],
  ])('draws a night shift on %s from minute %i to %i', (day, startMinute, endMinute) => {
    const shift = {
      id: 'shift',
      start: convertToInstant('2030-01-15T22:00'),
      end: convertToInstant('2030-01-16T06:00'),
    };

    expect(getDayLayout({ shifts: [shift] }, day).shiftBlocks).toMatchObject([{ startMinute, endMinute }]);
  });

  it.each([
    ['2030-01-14', 0],
    ['2030-01-15', 1],
    ['2030-01-16', 1],
    ['2030-01-17', 0],
  ])('on %s, shows an all-day event of the 15th and 16th %i times', (day, expectedCount) => {
    const events = [buildCalendarEvent(TWO_WHOLE_DAYS)];

    expect(getDayLayout({ events }, day).wholeDayEntries).toHaveLength(expectedCount);
  });

  it.each([
    ['00:00', 0, 30],
    ['23:55', 1410, 1440],
  ])('draws a follow-up at %s from minute %i to %i', (time, startMinute, endMinute) => {
    const followUp = { conversationId: 'id', contactName: 'Tom', followUpAt: convertToInstant(`2030-01-15T${time}`) };

    expect(getDayLayout({ followUps: [followUp] }).entryBlocks).toMatchObject([{ startMinute, endMinute }]);
  });
});

describe('the week layout', () => {
  function getWeekBlocks(hours) {
    return stackBlocks(getDayLayout({ events: hours.split(' ').map(buildEventAt) }).entryBlocks);
  }

  it.each([
    ['09:00-10:00 10:00-11:00', [0, 0]],
    ['09:00-12:00 09:30-10:00 11:00-11:30', [0, 1, 1]],
    ['09:00-11:00 09:30-11:00 10:00-11:00', [0, 1, 2]],
  ])('stacks the events %s at the depths %j', (hours, expectedDepths) => {
    expect(getWeekBlocks(hours).map(({ depth }) => depth)).toEqual(expectedDepths);
  });

  it('merges events that start less than 30 minutes after the first', () => {
    const blocks = getWeekBlocks('09:00-09:30 09:00-11:00 09:29-10:00');

    expect(blocks).toMatchObject([{ startMinute: 540, endMinute: 660, mergedCount: 2 }]);
  });
});

it("loads the last listed day of a month's last day", () => {
  // December 2030 starts on a Sunday, six days into a week that starts on Monday.
  const selectedDay = new Date('2030-12-31T12:00');

  const lastListedDay = listVisibleDays('list', selectedDay).at(-1);

  expect(lastListedDay.getTime()).toBeLessThan(Date.parse(getLoadedRange(selectedDay).to));
});

describe('the form values', () => {
  it('keep the days of an all-day event', () => {
    const values = convertToFormValues(buildCalendarEvent(TWO_WHOLE_DAYS));

    expect(convertToEventInput(values)).toMatchObject(TWO_WHOLE_DAYS);
  });

  it('keep the duration when the start moves', () => {
    const values = convertToFormValues(buildEventAt('09:00-10:30'));

    expect(getMovedEnd(values, new Date('2030-01-20T23:00'))).toEqual(new Date('2030-01-21T00:30'));
  });
});
