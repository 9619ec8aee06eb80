import { afterAll, beforeAll, expect, jest, test } from '@jest/globals';
import { formatGateDateTime, formatZoneName } from './gate-time.ts';
import { parsePhoneZone } from './time-zones.ts';
import { convertFromWallClock } from './wall-clock.ts';

const MISSING_ZONE_PATTERN = /Kolkata|Calcutta|Kyiv|Juarez|^[+-]/;

beforeAll(() => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (MISSING_ZONE_PATTERN.test(options.timeZone)) {
      throw new RangeError(`Invalid time zone: ${options.timeZone}`);
    }
    return new DateTimeFormat(locale, options);
  });
});
afterAll(() => jest.restoreAllMocks());

test.each([
  ['Asia/Kolkata', '2030-01-20T11:00', '2030-01-20T05:30'],
  ['+05:30', '2030-01-20T11:00', '2030-01-20T05:30'],
  ['-03:30', '2030-01-20T11:00', '2030-01-20T14:30'],
  ['Europe/Kyiv', '2030-07-20T11:00', '2030-07-20T08:00'],
  ['America/Ciudad_Juarez', '2030-01-20T11:00', '2030-01-20T18:00'],
  ['America/Ciudad_Juarez', '2030-07-20T11:00', '2030-07-20T17:00'],
])('without %s in Intl, %s is %sZ', (timeZone, localTime, expectedUtcTime) => {
  expect(convertFromWallClock(Date.parse(`${localTime}Z`), timeZone)).toBe(
    Date.parse(`${expectedUtcTime}Z`)
  );
});

test('a zone that the app does not know is named as the UTC that it reads as', () => {
  expect(convertFromWallClock(0, 'Mars/Olympus')).toBe(0);
  expect(formatZoneName('Mars/Olympus')).toBe('UTC');
});

test.each([
  ['Asia/Calcutta', 'Asia/Calcutta'],
  ['+05:30', '+05:30'],
  ['GMT+05:30', '+05:30'],
  ['GMT-3', '-03:00'],
  ['UTC', 'UTC'],
  ['Etc/GMT+5', 'Etc/GMT+5'],
  ['Etc/Unknown', null],
  ['', null],
  [undefined, null],
])('parsePhoneZone(%j) returns %j', (phoneZone, expectedZone) => {
  expect(parsePhoneZone(phoneZone)).toBe(expectedZone);
});

test('formatGateDateTime gives the year of a date in another year', () => {
  const timeMs = Date.parse('2031-02-03T08:35Z');
  expect(
    formatGateDateTime(timeMs, '+05:30', Date.parse('2030-12-01'))
  ).toMatch(/^3 Feb 2031, 14:05/);
});
