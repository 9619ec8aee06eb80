import { tzOffset } from '@date-fns/tz';
import { expect, test } from '@jest/globals';
import { format } from 'date-fns/format';
import * as fc from 'fast-check';
import { getUtcOffsetMinutes } from './time-zones.ts';
import {
  convertFromWallClock,
  convertToWallClock,
  createWallClockDate,
} from './wall-clock.ts';

const timeZoneArbitrary = fc.constantFrom(
  'UTC',
  'Europe/London',
  'America/Santiago',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago'
);
const timeMsArbitrary = fc.integer({
  min: Date.UTC(2024, 0),
  max: Date.UTC(2032, 0),
});

test('getUtcOffsetMinutes agrees with @date-fns/tz', async () => {
  await fc.assert(
    fc.asyncProperty(
      timeZoneArbitrary,
      timeMsArbitrary,
      async (timeZone, timeMs) => {
        expect(getUtcOffsetMinutes(timeZone, timeMs)).toBe(
          tzOffset(timeZone, new Date(timeMs))
        );
      }
    ),
    { seed: 1, numRuns: 500 }
  );
});

test('a wall-clock value is unchanged by a round trip', async () => {
  await fc.assert(
    fc.asyncProperty(
      timeZoneArbitrary,
      timeMsArbitrary,
      async (timeZone, timeMs) => {
        const wallClockMs = convertToWallClock(timeMs, timeZone);
        expect(
          convertToWallClock(
            convertFromWallClock(wallClockMs, timeZone),
            timeZone
          )
        ).toBe(wallClockMs);
      }
    ),
    { seed: 2, numRuns: 500 }
  );
});

test.each([
  ['midnight', 'Asia/Tokyo', '2027-06-01T00:00', '2027-05-31T15:00'],
  ['a skipped time', 'Europe/London', '2027-03-28T01:30', '2027-03-28T01:30'],
  [
    'a time after the gap',
    'Europe/London',
    '2027-03-28T08:00',
    '2027-03-28T07:00',
  ],
  [
    'a repeated time',
    'America/New_York',
    '2027-11-07T01:30',
    '2027-11-07T05:30',
  ],
  [
    'a time after the overlap',
    'America/New_York',
    '2027-11-07T02:00',
    '2027-11-07T07:00',
  ],
])(
  'convertFromWallClock resolves %s in %s',
  (_name, timeZone, localTime, expectedUtcTime) => {
    expect(convertFromWallClock(Date.parse(`${localTime}Z`), timeZone)).toBe(
      Date.parse(`${expectedUtcTime}Z`)
    );
  }
);

test('createWallClockDate exposes the UTC fields to date-fns', () => {
  const date = createWallClockDate(Date.parse('2027-03-28T01:30Z'));
  expect(format(date, 'yyyy-MM-dd HH:mm')).toBe('2027-03-28 01:30');
});
