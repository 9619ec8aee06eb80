import { expect, test } from '@jest/globals';
import { openStrings } from '../i18n/strings/open.ts';
import {
  getOpenAttemptText,
  getOpenFailureMessage,
  getOpenFailureText,
} from './open-outcome-message.ts';

const TIME_MS = Date.parse('2030-01-07T19:00:00Z');
const PHONE_OFFSET_MINUTES = -new Date(TIME_MS).getTimezoneOffset();
const OFFICE_HOURS = { weekdays: 0b001_1111, dayStart: 480, dayEnd: 1080 };

function describeSchedules(schedules, utcOffsetMinutes = PHONE_OFFSET_MINUTES) {
  return getOpenFailureMessage(
    {
      reason: 'outside_window',
      schedules,
      timeZone: 'America/New_York',
      utcOffsetMinutes,
    },
    TIME_MS
  );
}

test.each([
  [OFFICE_HOURS, 'Mon–Fri 08:00–18:00'],
  [{ ...OFFICE_HOURS, weekdays: null }, '08:00–18:00'],
  [{ ...OFFICE_HOURS, weekdays: 0b111_1111 }, '08:00–18:00'],
  [
    { weekdays: 0b001_0000, dayStart: 1320, dayEnd: 360 },
    'Fri 22:00–06:00 the next day',
  ],
  [{ weekdays: 0b110_0101, dayStart: null, dayEnd: null }, 'Mon, Wed, Sat–Sun'],
  [{ weekdays: null, dayStart: 545, dayEnd: null }, '09:05–24:00'],
])('describes the schedule %j', (schedule, expectedText) => {
  expect(describeSchedules([schedule])).toBe(`Access allowed ${expectedText}`);
});

test('lists each distinct schedule of several shares', () => {
  const sundays = { weekdays: 0b100_0000, dayStart: null, dayEnd: null };
  expect(describeSchedules([OFFICE_HOURS, sundays, OFFICE_HOURS])).toBe(
    'Access allowed Mon–Fri 08:00–18:00 and Sun'
  );
});

test("names the gate's zone when the phone's offset differs", () => {
  expect(describeSchedules([OFFICE_HOURS], PHONE_OFFSET_MINUTES - 60)).toBe(
    'Access allowed Mon–Fri 08:00–18:00 (New York time)'
  );
});

test('warns only when the gate may have opened', () => {
  const failure = { status: 'failed', reason: 'controller_not_responding' };
  expect(
    getOpenFailureText({ ...failure, mayHaveOpened: false }, TIME_MS)
  ).toMatchObject({
    title: 'Controller not responding',
    warning: null,
  });
  expect(
    getOpenFailureText({ ...failure, mayHaveOpened: true }, TIME_MS).warning
  ).toMatch(/may have opened/);
});

test('every failure reason has its own title', () => {
  const titles = Object.values(openStrings.failures).map(({ title }) => title);
  expect([...new Set(titles)]).toEqual(titles);
});

test.each([
  [
    { reason: 'out_of_range_and_offline', restriction: 'no_wifi' },
    /only over Bluetooth\. Move closer\.$/,
  ],
  [
    { reason: 'bluetooth_denied', restriction: 'share' },
    /only when nearby.*Allow Gatepost/,
  ],
  [{ reason: 'storage_failure', retryAfterMs: 130_000 }, /^Try again in 3 min/],
])('the message for %j names its remedy', (cause, expectedMessage) => {
  expect(getOpenFailureMessage(cause, TIME_MS)).toMatch(expectedMessage);
});

test.each([
  [{}, 'Opened'],
  [{ ageMs: 1200 }, 'Opened a moment ago'],
  [{ ageMs: 6200 }, 'Opened 6 seconds ago'],
  [{ effect: 'toggled', ageMs: 300_000 }, 'Signal sent 5 minutes ago'],
])('the title of the success %j is "%s"', (details, expectedTitle) => {
  const outcome = { status: 'opened', transport: 'bluetooth', ...details };
  expect(getOpenAttemptText({ stage: 'opened', outcome }, TIME_MS).title).toBe(
    expectedTitle
  );
});
