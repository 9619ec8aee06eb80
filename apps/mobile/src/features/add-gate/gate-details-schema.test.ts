import { expect, test } from '@jest/globals';
import { gateDetailsSchema, NEW_PLACE_ID } from './gate-details-schema.ts';

const FIELDS = { name: 'Front gate', type: 'gate', relayMs: 1000 };

test('ignores placeName when an existing place is selected', () => {
  const input = { ...FIELDS, placeId: 'place-id', placeName: 'x'.repeat(31) };
  expect(gateDetailsSchema.parse(input)).toEqual({
    ...FIELDS,
    place: { id: 'place-id' },
  });
});

test('trims the name of a new place', () => {
  const input = { ...FIELDS, placeId: NEW_PLACE_ID, placeName: ' Home ' };
  expect(gateDetailsSchema.parse(input).place).toEqual({ name: 'Home' });
});

test('reports an empty name and an empty placeName together', () => {
  const input = { ...FIELDS, name: ' ', placeId: NEW_PLACE_ID, placeName: '' };
  const { issues } = gateDetailsSchema.safeParse(input).error;
  expect(issues.map(({ path }) => path)).toEqual([['name'], ['placeName']]);
});
