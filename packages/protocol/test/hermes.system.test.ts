import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  compileHermesProgram,
  runHermesProgram,
} from '@gatepost/dev-mobile/hermes/hermes-program';
import { afterAll, beforeAll, expect, test } from '@jest/globals';
import rfcVectors from './rfc-vectors.json' with { type: 'json' };

const [, workedExample] = readFileSync(
  new URL('../../../docs/protocol.md', import.meta.url),
  'utf8'
).split('## Worked example');
const [, challenge, plaintext, request, response] = Array.from(
  workedExample.matchAll(/```hex\r?\n([^`]+)```/g),
  ([, block]) => block.replace(/#.*|\s/g, '')
);

const outputDirectory = mkdtempSync(join(tmpdir(), 'gatepost-hermes-'));
let output;

beforeAll(async () => {
  const bytecodePath = join(outputDirectory, 'protocol.hbc');
  await compileHermesProgram({
    entryUrl: new URL('hermes-entry.js', import.meta.url),
    input: { ...rfcVectors, example: { challenge, plaintext, response } },
    bytecodePath,
  });
  output = runHermesProgram(bytecodePath);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test('Hermes matches the RFC 8032 vectors', () => {
  expect(output.ed25519).toEqual(
    rfcVectors.ed25519.map(({ publicKey, signature }) => ({
      publicKey,
      signature,
      isVerified: true,
    }))
  );
});

test('Hermes matches the RFC 9180 vector', () => {
  const { encapsulatedKey, sharedSecret, ciphertext, exportedValue } =
    rfcVectors.hpke;
  expect(output.hpke).toEqual({
    encapsulatedKey,
    sharedSecret,
    ciphertext,
    exportedValue,
  });
});

test('Hermes matches the worked example in docs/protocol.md', () => {
  expect(output.exchange).toMatchObject({
    grant: {
      controllerId: 'GP-0001',
      role: 'guest',
      issuedAtMs: Date.parse('2027-03-26T09:00:00Z'),
    },
    request,
    response: {
      type: 'opened',
      occurredAtMs: Date.parse('2027-03-26T10:00:00Z'),
    },
  });
});
