import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import { createAccessWindow, DAY_MS, isWithinAccessWindow } from '../index.ts';

const MONDAY_TO_FRIDAY = 0b0011111;
const FRIDAY = 0b0010000;
const SUNDAY = 0b1000000;

function createWeekWindow(timeZone, start, weekdays, dayStart, dayEnd) {
  const notBeforeMs = Date.parse(start);
  const notAfterMs = notBeforeMs + 7 * DAY_MS;
  return createAccessWindow({
    timeZone,
    weekdays,
    dayStart,
    dayEnd,
    notBeforeMs,
    notAfterMs,
  });
}

test.each([
  ['2027-03-26T07:59:59.999+01:00', false],
  ['2027-03-26T08:00:00+01:00', true],
  ['2027-03-26T17:59:59.999+01:00', true],
  ['2027-03-26T18:00:00+01:00', false],
  ['2027-03-27T12:00:00+01:00', false],
  ['2027-03-29T07:59:59.999+02:00', false],
  ['2027-03-29T08:00:00+02:00', true],
  ['2027-03-29T18:00:00+02:00', false],
  ['2027-03-24T12:00:00+01:00', false],
  ['2027-04-02T12:00:00+02:00', false],
])(
  'Mon–Fri 08:00–18:00 across a daylight saving start: %s is %s',
  (time, expected) => {
    const accessWindow = createWeekWindow(
      'Europe/Berlin',
      '2027-03-25T00:00Z',
      MONDAY_TO_FRIDAY,
      480,
      1080
    );
    expect(isWithinAccessWindow(accessWindow, Date.parse(time))).toBe(expected);
  }
);

test.each([
  [FRIDAY, '2027-01-08T02:00Z', false],
  [FRIDAY, '2027-01-08T22:00Z', true],
  [FRIDAY, '2027-01-09T02:00Z', true],
  [FRIDAY, '2027-01-09T06:00Z', false],
  [FRIDAY, '2027-01-09T23:00Z', false],
  [SUNDAY, '2027-01-11T02:00Z', true],
])('22:00–06:00 with weekdays %i: %s is %s', (weekdays, time, expected) => {
  const accessWindow = createWeekWindow(
    'UTC',
    '2027-01-06T00:00Z',
    weekdays,
    1320,
    360
  );
  expect(isWithinAccessWindow(accessWindow, Date.parse(time))).toBe(expected);
});

test('finds a transition to the millisecond', () => {
  const accessWindow = createWeekWindow(
    'Australia/Lord_Howe',
    '2027-04-01T00:00:00.123Z',
    null,
    null,
    null
  );
  expect(accessWindow).toMatchObject({
    utcOffsetMinutes: 660,
    transitions: [
      { timeMs: Date.parse('2027-04-03T15:00Z'), utcOffsetMinutes: 630 },
    ],
  });
});

test('names an unknown time zone', () => {
  expect(() =>
    createWeekWindow('Mars/Base', '2027-01-01', null, null, null)
  ).toThrow('received Mars/Base');
});

test('agrees with the wall-clock time from Intl.DateTimeFormat', async () => {
  const weekdayNames = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
  const minuteOfDay = fc.option(fc.integer({ min: 0, max: 1439 }));
  const transitionWeek = fc.constantFrom(
    ['America/New_York', '2027-03-11'],
    ['America/St_Johns', '2027-11-04'],
    ['America/Santiago', '2027-04-01'],
    ['Africa/Cairo', '2027-04-27'],
    ['Australia/Lord_Howe', '2027-09-30'],
    ['Pacific/Chatham', '2027-04-01'],
    ['Asia/Kathmandu', '2027-12-29']
  );
  const elapsedTime = fc.noBias(fc.integer({ min: 0, max: 7 * DAY_MS - 1 }));

  await fc.assert(
    fc.property(
      transitionWeek,
      fc.option(fc.integer({ min: 1, max: 127 })),
      minuteOfDay,
      minuteOfDay,
      elapsedTime,
      ([timeZone, start], weekdays, dayStart, dayEnd, elapsedMs) => {
        const timeMs = Date.parse(start) + elapsedMs;
        const [weekdayName, hour, minute] = new Date(timeMs)
          .toLocaleString('en-US', {
            timeZone,
            weekday: 'short',
            hour: '2-digit',
            minute: '2-digit',
            hourCycle: 'h23',
          })
          .split(/\W+/);
        const minutes = Number(hour) * 60 + Number(minute);
        const isDayAllowed = (dayOffset) =>
          ((weekdays ?? 127) &
            (1 <<
              ((weekdayNames.indexOf(weekdayName) + dayOffset + 7) % 7))) !==
          0;
        const isAfterStart = minutes >= (dayStart ?? 0);
        const isBeforeEnd = minutes < (dayEnd ?? 1440);
        const expected =
          (dayEnd ?? 1440) < (dayStart ?? 0)
            ? (isAfterStart && isDayAllowed(0)) ||
              (isBeforeEnd && isDayAllowed(-1))
            : isAfterStart && isBeforeEnd && isDayAllowed(0);

        const accessWindow = createWeekWindow(
          timeZone,
          start,
          weekdays,
          dayStart,
          dayEnd
        );
        expect(isWithinAccessWindow(accessWindow, timeMs)).toBe(expected);
      }
    ),
    { seed: 2027, numRuns: 2000 }
  );
});
