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
  `gatepost://s#${TOKEN}`,
  ` ${TOKEN}\n`,
])('finds the token in %j', (text) => {
  expect(extractShareToken(text)).toBe(TOKEN);
});

test.each(['', LINK.slice(0, -1), `https://example.com/#${TOKEN}`])(
  'finds no token in %j',
  (text) => {
    expect(extractShareToken(text)).toBeNull();
  }
);
