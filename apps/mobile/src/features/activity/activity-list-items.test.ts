import { expect, test } from '@jest/globals';
import { createActivityQuery } from './activity-filter.ts';
import {
  createActivityListItems,
  getDayIndex,
  isContinuation,
  joinActivityPages,
} from './activity-list-items.ts';
import { formatDay } from './format-day.ts';

function describeItems(timestamps, timeZone, currentTimestamp) {
  const currentDayIndex = getDayIndex(Date.parse(currentTimestamp), timeZone);
  const events = timestamps.map((occurredAt) => ({ occurredAt }));
  return createActivityListItems(events, timeZone).map((item) => [
    formatDay(item.dayIndex, currentDayIndex),
    item.isFirstOfDay,
    item.isLastOfDay,
  ]);
}

test("days start at midnight in the gate's zone", () => {
  const timestamps = [
    '2027-01-07T14:59:59.999Z',
    '2027-01-06T15:00:00.000Z',
    '2027-01-06T14:59:59.999Z',
    '2026-12-31T15:00:00.000Z',
    '2026-12-31T14:59:00.000Z',
  ];
  expect(describeItems(timestamps, 'Asia/Tokyo', timestamps[0])).toEqual([
    ['Today', true, false],
    ['Today', false, true],
    ['Yesterday', true, true],
    ['Fri 1 Jan', true, true],
    ['31 Dec 2026', true, true],
  ]);
});

test('a 25-hour day is one group', () => {
  const timestamps = [
    '2027-10-31T23:59Z',
    '2027-10-30T23:00Z',
    '2027-10-30T22:59Z',
  ];
  expect(
    describeItems(timestamps, 'Europe/London', '2027-12-01T00:00Z')
  ).toEqual([
    ['Sun 31 Oct', true, false],
    ['Sun 31 Oct', false, true],
    ['Sat 30 Oct', true, true],
  ]);
});

test('a day whose midnight is skipped starts at the transition', () => {
  const timestamps = [
    '2025-09-07T12:00Z',
    '2025-09-07T04:00Z',
    '2025-09-07T03:59Z',
  ];
  expect(describeItems(timestamps, 'America/Santiago', timestamps[0])).toEqual([
    ['Today', true, false],
    ['Today', false, true],
    ['Yesterday', true, true],
  ]);
});

function createPage(seconds, nextCursor = 'cursor') {
  const events = seconds.map((id) => ({
    id,
    occurredAt: new Date(id * 1000).toISOString(),
  }));
  return { events, nextCursor };
}

test('a new first page replaces the top of the snapshot, and the rest follows once', () => {
  const pages = [createPage([6, 5, 4]), createPage([3, 2, 1])];
  const firstPage = createPage([8, 7, 5]);

  expect(isContinuation(firstPage, pages)).toBe(true);
  expect(joinActivityPages(firstPage, pages).map(({ id }) => id)).toEqual([
    8, 7, 5, 4, 3, 2, 1,
  ]);
  expect(isContinuation(createPage([10, 9, 8]), pages)).toBe(false);
});

test.each([
  ['week', '2029-12-29', '2030-01-04'],
  ['thisMonth', '2030-01-01', '2030-01-04'],
  ['lastMonth', '2029-12-01', '2029-12-31'],
])('the period %s is %s to %s', (period, firstDate, lastDate) => {
  const dayIndex = getDayIndex(Date.parse('2030-01-03T20:00Z'), 'Asia/Tokyo');
  expect(createActivityQuery({ period }, dayIndex)).toEqual({
    firstDate,
    lastDate,
  });
});
