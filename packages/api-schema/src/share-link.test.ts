import { expect, test } from '@jest/globals';
import { createShareLink, extractShareToken } from './share-link.ts';

const TOKEN = `-${'aB3_'.repeat(10)}-w`;
const LINK = createShareLink('https://gates.example.com', TOKEN);

test.each([
  LINK,
  `Olive shared a gate: ${LINK}. Accept it by Friday.`,
  `See https://example.com/#top\n(${LINK})`,
  LINK.replace('#', '?utm_source=chat#'),
  LINK.replace('#', '%23'),
  `https://scan.example.net/?url=${encodeURIComponent(LINK)}&data=05`,
  `100% safe: https://a.example/?u=${encodeURIComponent(`https://b.example/?q=${encodeURIComponent(LINK)}`)}`,
  `https://scan.example.net/v3/__${LINK.replace('#', '*')}__;Iw!!x$`,
  LINK.replace('aB3_', 'aB3%5F'),
  LINK.replace('aB3', 'a\u200bB\u00ad3'),
  `gatepost://s#${TOKEN}`,
  ` ${TOKEN}\n`,
])('finds the token in %j', (text) => {
  expect(extractShareToken(text)).toBe(TOKEN);
});

test.each([
  '',
  LINK.slice(0, -1),
  `https://scan.example.net/?url=${encodeURIComponent(LINK.slice(0, -4))}&data=05`,
  `https://example.com/#${TOKEN}`,
])('finds no token in %j', (text) => {
  expect(extractShareToken(text)).toBeNull();
});
