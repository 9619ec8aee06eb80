import { createMemoryStorage } from '@gatepost/dev-stand-ins/controller/hardware/memory-storage';
import { SILENT_LOGGER } from '@gatepost/dev-stand-ins/controller/simulated-controller';
import {
  createClaimedFixture,
  START_TIME_MS,
} from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
import { createRandomId } from '@gatepost/dev-stand-ins/controller/testing/document-issuer';
import { createVirtualClock } from '@gatepost/dev-stand-ins/environment/virtual-clock';
import { createRefusal } from '@gatepost/protocol';
import { getNodeRandomBytes } from '@gatepost/protocol/node-primitives';
import { describe, expect, test } from '@jest/globals';
import { openJournal } from '../storage/journal.ts';
import { createStorageMonitor } from '../storage/storage-monitor.ts';
import {
  createEventLog,
  DENIAL_GROUPING_MS,
  EVENT_LOG_CAPACITY,
} from './event-log.ts';

/** Writes `openCount` opens to the journal directly, which skips their cryptography. */
function createFixtureWithOpens(openCount) {
  const storage = createMemoryStorage();
  const fixture = createClaimedFixture({ storage });
  const adapters = {
    storage,
    clock: createVirtualClock(0),
    logger: SILENT_LOGGER,
  };
  const journal = openJournal(adapters, createStorageMonitor(adapters), null);
  const eventLog = createEventLog(journal, getNodeRandomBytes);
  for (let index = 0; index < openCount; index++) {
    const { change } = eventLog.prepareInsertion({
      gateId: fixture.issuer.gateId,
      userId: fixture.owner.fields.userId,
      shareId: null,
      requestId: createRandomId(),
      method: 'ble',
      userVerified: false,
      occurredAtMs: START_TIME_MS - openCount + index,
      result: 'opened',
      reason: null,
    });
    journal.commitChange(change);
  }
  fixture.cyclePower();
  return fixture;
}

function issueFaceGrant({ issuer }) {
  return issuer.issueGrant('guest', { requireBiometric: true });
}

function acknowledgeBatches({ issuer, owner, sendCommand }, batches) {
  const acknowledgements = batches.map(issuer.signEventAcknowledgement);
  return sendCommand(
    { type: 'collect_events', acknowledgements, afterSequence: 0 },
    owner
  );
}

describe('collection', () => {
  test('only the acknowledged ranges are deleted', () => {
    const fixture = createFixtureWithOpens(450);
    const batches = fixture.collectBatches();
    expect(
      batches.map(({ afterSequence, lastSequence }) => [
        afterSequence,
        lastSequence,
      ])
    ).toEqual([
      [0, 200],
      [200, 400],
      [400, 450],
    ]);
    fixture.sendOpen(fixture.owner);

    acknowledgeBatches(fixture, [batches[2], batches[0]]);
    fixture.cyclePower('lost');

    expect(fixture.collectEntries()).toEqual([
      ...batches[1].entries,
      expect.objectContaining({ sequence: 451 }),
    ]);
  });

  test("a forged or another gate's acknowledgement deletes nothing", () => {
    const fixture = createFixtureWithOpens(1);
    const [batch] = fixture.collectBatches();
    const otherIssuer = createClaimedFixture().issuer;

    expect(
      acknowledgeBatches({ ...fixture, issuer: otherIssuer }, [batch])
    ).toEqual(createRefusal('invalid_document'));
    expect(
      acknowledgeBatches(fixture, [{ ...batch, gateId: createRandomId() }])
    ).toEqual(createRefusal('wrong_gate'));
    expect(fixture.collectEntries()).toEqual(batch.entries);
  });
});

describe('denials', () => {
  test('repeats within an hour share one counted entry', async () => {
    const fixture = createClaimedFixture();
    const guest = issueFaceGrant(fixture);
    const requestId = createRandomId();
    fixture.sendOpen(guest, { requestId });
    fixture.sendOpen(guest, { requestId });
    fixture.cyclePower('lost');
    for (let index = 0; index < 20; index++) fixture.sendOpen(guest);
    await fixture.clock.advanceTime(DENIAL_GROUPING_MS);
    fixture.sendOpen(guest);

    expect(fixture.collectEntries()).toMatchObject([
      { requestId, count: 21 },
      { count: 1 },
    ]);
  });

  test('an earlier acknowledgement does not delete an entry whose count increased', () => {
    const fixture = createClaimedFixture();
    const guest = issueFaceGrant(fixture);
    fixture.sendOpen(guest);
    const batches = fixture.collectBatches();
    fixture.sendOpen(guest);

    acknowledgeBatches(fixture, batches);

    expect(fixture.collectEntries()).toMatchObject([{ count: 2 }]);
  });

  test('none is counted under a requestId that later opened', () => {
    const fixture = createClaimedFixture();
    const guest = issueFaceGrant(fixture);
    const requestId = createRandomId();
    fixture.sendOpen(guest, { requestId });
    fixture.sendOpen(guest, { requestId, userVerified: true });
    fixture.sendOpen(guest);

    expect(fixture.collectEntries()).toMatchObject([
      { result: 'denied', count: 1, requestId },
      { result: 'opened', requestId },
      { result: 'denied', count: 1 },
    ]);
  });
});

describe('a full log', () => {
  test('holds 10,000 opens, and a denial overwrites none', () => {
    const fixture = createFixtureWithOpens(10_000);

    fixture.sendOpen(issueFaceGrant(fixture));

    const entries = fixture.collectEntries();
    expect(entries).toHaveLength(10_000);
    expect(entries.every(({ result }) => result === 'opened')).toBe(true);
  });

  test('evicts a denial before any open', () => {
    const fixture = createFixtureWithOpens(EVENT_LOG_CAPACITY - 1);
    fixture.sendOpen(issueFaceGrant(fixture));

    fixture.sendOpen(fixture.owner);

    const results = fixture.collectEntries().map(({ result }) => result);
    expect(results).toEqual(Array(EVENT_LOG_CAPACITY).fill('opened'));
  });

  test('still opens with small appends, and counts the overwritten opens in one gap', () => {
    const fixture = createFixtureWithOpens(EVENT_LOG_CAPACITY);
    const byteCounts = [];
    fixture.controller.injectStorageFault = ({ byteCount }) => {
      byteCounts.push(byteCount);
      return null;
    };

    for (let index = 0; index < 3; index++) {
      expect(fixture.sendOpen(fixture.issuer.issueGrant('family')).type).toBe(
        'opened'
      );
      fixture.cyclePower();
    }

    const { gap, attempt } = Object.groupBy(
      fixture.collectEntries(),
      ({ type }) => type
    );
    expect(gap).toMatchObject([
      { count: 3, occurredAtMs: START_TIME_MS - EVENT_LOG_CAPACITY },
    ]);
    expect(attempt).toHaveLength(EVENT_LOG_CAPACITY);
    expect(attempt[0].sequence).toBe(4);
    expect(Math.max(...byteCounts)).toBeLessThan(2048);
  });
});
