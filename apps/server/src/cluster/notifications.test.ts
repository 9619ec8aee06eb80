import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import { encodePayloads } from './notifications.ts';

test("payloads keep every message in order and stay below PostgreSQL's limit", async () => {
  const message = fc.record({
    type: fc.constant('policy_issued'),
    controllerId: fc.string({ unit: 'grapheme', maxLength: 40, size: 'max' }),
  });

  await fc.assert(
    fc.property(
      fc.array(message, { maxLength: 300, size: 'max' }),
      (messages) => {
        const payloads = encodePayloads(messages);
        expect(payloads.flatMap((payload) => JSON.parse(payload))).toEqual(
          messages
        );
        for (const payload of payloads) {
          expect(Buffer.byteLength(payload)).toBeLessThan(8000);
        }
      }
    ),
    { seed: 1, numRuns: 40 }
  );
});
