import { expect, test } from '@jest/globals';
import { createGateDetailsSchema } from './gate-details-schema.ts';

const FIELDS = {
  name: 'Front gate',
  timeZone: 'Europe/London',
  type: 'gate',
  motorInput: 'open_only',
  travelTimeMs: 20_000,
  relayMs: 1000,
  shouldKeepShares: true,
};
const schema = createGateDetailsSchema(
  {
    gates: [{ controllerId: 'GP-1', name: 'Garage', placeName: 'Home' }],
    places: [{ id: 'home-id', name: 'Home' }],
  },
  'GP-2'
);

test('ignores placeName when an existing place is selected', () => {
  const input = { ...FIELDS, placeId: 'home-id', placeName: 'x'.repeat(31) };
  expect(schema.parse(input)).toEqual({ ...FIELDS, place: { id: 'home-id' } });
});

test('selects a new or deleted place by its trimmed name', () => {
  const input = { ...FIELDS, placeId: 'deleted-id', placeName: ' Farm ' };
  expect(schema.parse(input).place).toEqual({ name: 'Farm' });
});

test.each([
  [{ name: ' ', placeId: 'new', placeName: '' }, ['name', 'placeName']],
  [{ name: 'garage', placeId: 'home-id', placeName: '' }, ['name']],
  [{ name: 'Garage', placeId: 'new', placeName: 'HOME' }, ['name']],
  [
    { timeZone: '', placeId: 'new', placeName: 'All gates' },
    ['timeZone', 'placeName'],
  ],
])('%j has errors in %j', (input, expectedFields) => {
  const { issues } = schema.safeParse({ ...FIELDS, ...input }).error;
  expect(issues.flatMap(({ path }) => path)).toEqual(expectedFields);
});
