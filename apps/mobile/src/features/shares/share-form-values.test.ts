import { FIELD_MESSAGES } from '@gatepost/api-schema';
import { expect, test } from '@jest/globals';
import { formatInvitation } from './format-invitation.ts';
import {
  convertToNewShare,
  createFormSchema,
  getShareChanges,
  NEW_SHARE_VALUES,
} from './share-form-values.ts';

/** A Wednesday. */
const TIME_MS = Date.parse('2030-01-16T09:59:30Z');

function createNewShare(values) {
  return convertToNewShare(
    { ...NEW_SHARE_VALUES, label: 'Maya', ...values },
    TIME_MS
  );
}

test.each([
  [{}, '2030-01-17T10:00:00.000Z'],
  [{ role: 'family' }, null],
  [{ role: 'family', duration: 'hour' }, '2030-01-16T11:00:00.000Z'],
  [{ duration: 'unlimited', endsAt: '2030-02-01T00:00:00Z' }, null],
  [
    { duration: 'week', startsAt: '2030-02-01T15:00:00Z' },
    '2030-02-08T15:00:00.000Z',
  ],
])('the form values %j end at %s', (values, expectedEndsAt) => {
  expect(createNewShare(values).endsAt).toBe(expectedEndsAt);
});

test.each([
  ['Europe/London', [FIELD_MESSAGES.neverOpens]],
  ['Asia/Tokyo', undefined],
])(
  'a London weekend limited to Monday–Friday is checked in the zone %s',
  (timeZone, expectedMessages) => {
    const newShare = createNewShare({
      duration: 'custom',
      startsAt: '2030-01-19T10:00:00Z',
      endsAt: '2030-01-20T18:00:00Z',
      weekdays: 0b1_1111,
    });
    const { error } = createFormSchema(timeZone, TIME_MS).safeParse(newShare);
    expect(error?.issues.map(({ message }) => message)).toEqual(
      expectedMessages
    );
  }
);

test('an edit sends only what changed, and both ends of the hours', () => {
  const share = createNewShare({ dayStart: 480, dayEnd: 1080 });
  expect(getShareChanges(share, { ...share, dayEnd: 720 })).toEqual({
    dayStart: 480,
    dayEnd: 720,
    additionalGateIds: [],
  });
});

test('an invitation gives the gates, the year of a later stay and overnight hours', () => {
  const share = {
    ...createNewShare({
      startsAt: '2031-01-07T12:00:00Z',
      duration: 'week',
      weekdays: 0b10,
      dayStart: 1320,
      dayEnd: 360,
    }),
    linkExpiresAt: '2030-01-23T10:00:00Z',
  };
  const text = formatInvitation(
    share,
    { ownerName: 'Olive', timeZone: 'UTC' },
    ['Gate', 'Barn', 'Yard'],
    TIME_MS
  );
  expect(text.replaceAll(' (UTC time)', '')).toBe(
    'Olive has shared Gate, Barn and Yard with you on Gatepost. ' +
      'Your access runs from 7 Jan 2031, 12:00 until 14 Jan 2031, 12:00. ' +
      'It works Tue 22:00–06:00 the next day. ' +
      'This link is for one person. Accept it by Wed 23 Jan, 10:00:'
  );
});
