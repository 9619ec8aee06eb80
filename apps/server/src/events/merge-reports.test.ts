import { OPEN_RESULTS } from '@gatepost/protocol';
import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import { getReportKey } from './event-report.ts';
import { mergeReports } from './merge-reports.ts';

function createReport(source, id, timeMs, result = 'opened', fields = {}) {
  return {
    gateId: 'gate',
    userId: 'user',
    id,
    source,
    result,
    count: 1,
    occurredAt: new Date(timeMs),
    ...fields,
  };
}

function createDenial(source, id, timeMs, fields = {}) {
  return createReport(source, id, timeMs, 'denied', {
    reason: 'revoked',
    ...fields,
  });
}

/** Batch `index` is stored at revision `index + 1`. */
function storeBatches(batches) {
  const reportByKey = new Map();
  for (const [index, batch] of batches.entries()) {
    const { changedReports } = mergeReports(
      [...reportByKey.values()],
      batch,
      index + 1
    );
    for (const report of changedReports)
      reportByKey.set(getReportKey(report), report);
  }
  return [...reportByKey.values()];
}

function selectVisible(reports, revision) {
  return reports.filter(
    ({ visibleFrom, visibleUntil }) =>
      visibleFrom <= revision && revision < (visibleUntil ?? Infinity)
  );
}

test.each([
  [
    'one id merges at any distance in time',
    [createReport('phone', 'a', 0), createReport('controller', 'a', 3_600_000)],
    ['controller a opened'],
  ],
  [
    "the controller's opened takes precedence over its denial",
    [
      createReport('controller', 'a', 0, 'denied'),
      createReport('controller', 'a', 1),
      createReport('phone', 'a', 2, 'timeout'),
    ],
    ['controller a opened'],
  ],
  [
    "the controller's denial takes precedence over the phone's opened",
    [
      createReport('phone', 'a', 0),
      createReport('controller', 'a', 0, 'denied'),
    ],
    ['controller a denied'],
  ],
  [
    'a timeout stays beside the opening of a later retry',
    [
      createReport('phone', 'a', 0, 'timeout'),
      createReport('phone', 'a', 9000),
    ],
    ['phone a opened', 'phone a timeout'],
  ],
  [
    'a timeout is hidden if its request fired the relay',
    [
      createReport('phone', 'a', 0, 'timeout'),
      createReport('controller', 'a', 7900),
      createReport('phone', 'a', 20_000),
    ],
    ['controller a opened'],
  ],
  [
    "a controller's fast clock does not make one attempt a retry",
    [
      createReport('phone', 'a', 0, 'timeout'),
      createReport('phone', 'a', 2000),
      createReport('controller', 'a', 22_000),
    ],
    ['controller a opened'],
  ],
  [
    "the server's deadline decides whether a pulse belongs to a retry",
    [
      createReport('phone', 'a', 0, 'timeout', {
        serverDeadline: new Date(500),
      }),
      createReport('controller', 'a', 600),
    ],
    ['controller a opened', 'phone a timeout'],
  ],
  [
    'a repeated denial hides as many phone reports as it counts',
    [
      createDenial('phone', 'a', 0),
      createDenial('phone', 'b', 2000),
      createDenial('phone', 'c', 900_000),
      createDenial('controller', 'a', 0, { count: 2 }),
      createDenial('controller', 'a', 0, { count: 3 }),
    ],
    ['controller a denied'],
  ],
  [
    'two repeated denials within an hour each hide their own repetitions',
    [
      createDenial('phone', 'a', 0),
      createDenial('phone', 'b', 60_000),
      createDenial('controller', 'a', 0, { count: 2 }),
      createDenial('phone', 'c', 120_000),
      createDenial('phone', 'd', 180_000),
      createDenial('controller', 'c', 120_000, { count: 2 }),
    ],
    ['controller a denied', 'controller c denied'],
  ],
  [
    "a repeated denial hides neither the server's denial, another reason nor a later hour",
    [
      createDenial('controller', 'a', 0, { count: 9 }),
      createDenial('phone', 'b', 60_000, { serverDeadline: new Date(68_000) }),
      createDenial('phone', 'c', 120_000, { reason: 'expired' }),
      createDenial('phone', 'd', 3_700_000),
    ],
    [
      'controller a denied',
      'phone b denied',
      'phone c denied',
      'phone d denied',
    ],
  ],
  [
    'an unmatched phone report within 5 s is hidden',
    [createReport('phone', 'a', 0), createReport('controller', 'b', 5000)],
    ['controller b opened'],
  ],
  [
    'an unmatched phone report beyond 5 s stays',
    [createReport('phone', 'a', 0), createReport('controller', 'b', 5001)],
    ['controller b opened', 'phone a opened'],
  ],
  [
    'another result stays',
    [
      createReport('phone', 'a', 0, 'timeout'),
      createReport('controller', 'b', 1),
    ],
    ['controller b opened', 'phone a timeout'],
  ],
  [
    "another user's report stays, even with the same id",
    [
      createReport('phone', 'a', 0, 'opened', { userId: 'other' }),
      createReport('controller', 'a', 0),
    ],
    ['controller a opened', 'phone a opened'],
  ],
  [
    'two real opens 4 s apart stay two events',
    [
      createReport('phone', 'a', 0),
      createReport('controller', 'a', 100),
      createReport('phone', 'b', 4000),
      createReport('controller', 'b', 4100),
    ],
    ['controller a opened', 'controller b opened'],
  ],
  [
    'a matched controller report hides nothing',
    [
      createReport('phone', 'a', 0),
      createReport('controller', 'b', 4000),
      createReport('phone', 'b', 4000),
    ],
    ['controller b opened', 'phone a opened'],
  ],
])('%s, in any order of arrival', async (_name, reports, expectedEvents) => {
  const orders = fc.shuffledSubarray(reports, { minLength: reports.length });
  await fc.assert(
    fc.property(orders, fc.boolean(), (order, isOneBatch) => {
      const stored = storeBatches(
        isOneBatch ? [order] : order.map((report) => [report])
      );
      const events = selectVisible(stored, reports.length).map(
        ({ source, id, result }) => `${source} ${id} ${result}`
      );
      expect(events.sort()).toEqual(expectedEvents);
    }),
    { seed: 1 }
  );
});

test('one controller report hides only one phone report', () => {
  const stored = storeBatches([
    [createReport('phone', 'a', 0), createReport('phone', 'b', 4000)],
    [createReport('controller', 'c', 3000)],
  ]);
  expect(
    selectVisible(stored, 2)
      .map(({ id }) => id)
      .sort()
  ).toEqual(['a', 'c']);
});

test('later reports never change what an earlier revision showed', async () => {
  const reports = fc
    .tuple(
      fc.constantFrom('phone', 'controller'),
      fc.constantFrom(...'abcde'),
      fc.integer({ min: 0, max: 15_000 }),
      fc.constantFrom(...OPEN_RESULTS)
    )
    .map((fields) => createReport(...fields));

  await fc.assert(
    fc.property(fc.array(fc.array(reports, { maxLength: 3 })), (batches) => {
      const finalReports = storeBatches(batches);
      for (let revision = 1; revision <= batches.length; revision += 1) {
        const earlierBatches = batches.slice(0, revision);
        const shownThen = selectVisible(
          storeBatches(earlierBatches),
          revision
        ).map(getReportKey);
        const shownNow = selectVisible(finalReports, revision);
        const pulses = earlierBatches
          .flat()
          .filter(
            ({ source, result }) =>
              source === 'controller' && result === 'opened'
          );

        expect(shownThen).toEqual(
          expect.arrayContaining(pulses.map(getReportKey))
        );
        expect(shownNow.map(getReportKey)).toEqual(
          expect.arrayContaining(shownThen)
        );
        expect(
          new Set(
            shownNow.map(({ id, result }) => `${id} ${result === 'timeout'}`)
          ).size
        ).toBe(shownNow.length);
      }
    }),
    { seed: 1, numRuns: 1000 }
  );
});
