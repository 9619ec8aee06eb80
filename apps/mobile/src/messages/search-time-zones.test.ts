import { timeZoneSchema } from '@gatepost/api-schema';
import { expect, test } from '@jest/globals';
import { searchTimeZones } from './search-time-zones.ts';

test.each([
  ['new york', 'America/New_York'],
  ['  NEW-YORK ', 'America/New_York'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['Ｔｏｋｙｏ', 'Asia/Tokyo'],
  ['Delhi', 'Asia/Kolkata'],
  ['India', 'Asia/Kolkata'],
  ['Calcutta', 'Asia/Kolkata'],
  ['Beijing', 'Asia/Shanghai'],
  ['Kiev', 'Europe/Kyiv'],
  ['munic', 'Europe/Berlin'],
  ['Europe/London', 'Europe/London'],
])('"%s" finds %s', (searchText, expectedZone) => {
  expect(searchTimeZones(searchText, [])).toEqual([expectedZone]);
});

test('pinned zones come first and appear once', () => {
  const timeZones = searchTimeZones('', ['US/Eastern', 'Asia/Tokyo']);
  expect(timeZones.slice(0, 3)).toEqual([
    'US/Eastern',
    'Asia/Tokyo',
    'Africa/Abidjan',
  ]);
  expect(timeZones.lastIndexOf('Asia/Tokyo')).toBe(1);
});

test('every listed zone is valid', () => {
  for (const timeZone of searchTimeZones('', [])) {
    expect(timeZoneSchema.parse(timeZone)).toBe(timeZone);
    expect(() => new Intl.DateTimeFormat('en', { timeZone })).not.toThrow();
  }
});
