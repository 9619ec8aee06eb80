import { expect, test } from '@jest/globals';
import { parseIncomingLink } from './incoming-link.ts';

const TOKEN = 'a'.repeat(43);
const GATE_PATH = '/gates/0b0e7f0c-5d0a-4f0e-9a53-7d1d5f3c2e11';

test.each([
  [`https://gates.example/s#${TOKEN}`, { type: 'share' }],
  [`gatepost://s#${TOKEN}`, { type: 'share' }],
  ['https://gates.example/s', { type: 'incomplete_share' }],
  [`https://gates.example/s#${TOKEN.slice(1)}`, { type: 'incomplete_share' }],
  [`gatepost:/${GATE_PATH}`, { type: 'route', path: GATE_PATH }],
  [`gatepost://${GATE_PATH}`.toUpperCase(), { type: 'route', path: GATE_PATH }],
  [
    `gatepost:/${GATE_PATH}/open?method=voice`,
    { type: 'route', path: GATE_PATH },
  ],
  ['gatepost://voice-assistant', { type: 'route', path: '/voice-assistant' }],
  [`https://gates.example/s%23${TOKEN}`, { type: 'share' }],
  ['https://gates.example/s%23abc', { type: 'incomplete_share' }],
  ['gatepost://s#abc', { type: 'incomplete_share' }],
  ['gatepost://account', null],
  ['gatepost://', null],
  ['%', null],
])('parses %s', (url, expectedLink) => {
  expect(parseIncomingLink(url)).toEqual(expectedLink);
});
