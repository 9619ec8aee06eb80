import { expect, test } from '@jest/globals';
import { matchesSearch } from './search-text.ts';

test.each([
  ['Zoë O’Neil', " o'neil  ZOE", true],
  ['Straße 12', 'strasse ١٢', true],
  ['Ilgın', 'ILGIN', true],
  ['שרה', '\u200fשר', true],
  ['Dog walker 🐕', '🐕', true],
  ['Dog walker', '🐕', false],
  ['Maya Green', 'maya brown', false],
])('matchesSearch(%j, %j) is %s', (text, searchText, expectedResult) => {
  expect(matchesSearch(text, searchText)).toBe(expectedResult);
});
