import { expect, test } from '@jest/globals';
import {
  findGateNameError,
  unreservedPlaceNameSchema,
} from './name-conflicts.ts';

const GATES = [
  { controllerId: 'GP-1', name: 'Front gate', placeName: 'Home' },
  { controllerId: 'GP-2', name: 'Office', placeName: null },
];

test.each([
  'All gates',
  ' shared  WITH me',
  'Ａｃｃｏｕｎｔ',
  'New\u200b place',
])('the place name %j is reserved', (name) => {
  expect(unreservedPlaceNameSchema.safeParse(name).error.issues).toMatchObject([
    { message: 'The menu already uses this name. Choose another' },
  ]);
});

test('a place name may contain a reserved one', () => {
  expect(unreservedPlaceNameSchema.parse(' Accounts office ')).toBe(
    'Accounts office'
  );
});

test.each([
  [
    { controllerId: 'GP-3', name: 'FRONT  gate', placeName: 'home' },
    'Home already has a gate with this name',
  ],
  [{ controllerId: 'GP-3', name: 'Front gate', placeName: 'Farm' }, null],
  [{ controllerId: 'GP-1', name: 'Front gate', placeName: 'Home' }, null],
  [{ controllerId: 'GP-3', name: 'Office', placeName: '' }, null],
])('findGateNameError(%j) returns %j', (gate, expectedError) => {
  expect(findGateNameError(GATES, gate)).toBe(expectedError);
});
