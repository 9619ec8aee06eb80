import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from '@jest/globals';
import { readConfiguration, VARIABLE_NAMES } from './configuration.ts';

const example = {
  ...parseEnv(
    readFileSync(new URL('../../../../.env.example', import.meta.url), 'utf8')
  ),
  SIGNING_KEY: 'A'.repeat(43),
};
const REQUIRED_NAMES = [
  'DATABASE_URL',
  'SMTP_URL',
  'MAIL_FROM',
  'PUBLIC_URL',
  'SIGNING_KEY',
];

test('names every missing variable', () => {
  expect(() => readConfiguration({ SIGNING_KEY: ' ' })).toThrow(
    new Error(REQUIRED_NAMES.map((name) => `${name} is missing`).join('\n'))
  );
});

test('.env.example lists every variable with its default', () => {
  const required = Object.fromEntries(
    REQUIRED_NAMES.map((name) => [name, example[name]])
  );
  expect(Object.keys(example).sort()).toEqual(VARIABLE_NAMES.toSorted());
  expect(readConfiguration(example)).toEqual(readConfiguration(required));
});

test.each([
  ['DATABASE_URL', 'mysql://user:secret@localhost/gatepost'],
  ['SMTP_URL', 'secret.example.com:25'],
  ['MAIL_FROM', 'Gatepost'],
  ['PUBLIC_URL', 'gates.example.com'],
  ['PUBLIC_URL', 'https://example.com/gatepost'],
  ['SIGNING_KEY', 'secret'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '1'],
  ['APP_STORE_URL', 'javascript:void(0)'],
  ['IOS_APP_IDS', 'app.gatepost'],
])('names %s when it is %j, without printing the value', (name, value) => {
  const readVariables = () => readConfiguration({ ...example, [name]: value });
  expect(readVariables).toThrow(`${name} is invalid: `);
  expect(readVariables).not.toThrow('secret');
});
