import { createMemoryStorage } from '@gatepost/dev-stand-ins/controller/hardware/memory-storage';
import {
  mountStorage,
  POWER_CUT_OUTCOMES,
} from '@gatepost/dev-stand-ins/controller/hardware/simulated-storage';
import { SILENT_LOGGER as logger } from '@gatepost/dev-stand-ins/controller/simulated-controller';
import { createVirtualClock } from '@gatepost/dev-stand-ins/environment/virtual-clock';
import { MINUTE_MS } from '@gatepost/protocol';
import { expect, test } from '@jest/globals';
import { COMPACTION_IDLE_MS, openJournal } from './journal.ts';
import { createStorageMonitor } from './storage-monitor.ts';

function openTestJournal(storage, clock) {
  const monitor = createStorageMonitor({ clock, logger });
  return openJournal({ storage, clock }, monitor, null);
}

function createRequest(index, occurredAtMs) {
  return {
    gateId: 'gate',
    userId: 'user',
    requestId: String(index),
    occurredAtMs,
    isComplete: true,
  };
}

function readState({ entryTable, requestTable, counters }) {
  return {
    entries: [...entryTable.listEntries()],
    requests: [...requestTable.listRequests()],
    counters,
  };
}

/** Logs 1,000 opens a minute apart, and deletes all but the first. */
function addObsoleteRecords(journal) {
  for (let sequence = 1; sequence <= 1000; sequence++) {
    const request = createRequest(sequence, sequence * MINUTE_MS);
    journal.commitChange({
      request,
      entries: [{ ...request, type: 'attempt', result: 'opened', sequence }],
      counters: { timeBoundMs: request.occurredAtMs },
    });
    if (sequence > 1) journal.commitChange({ deletedSequences: [sequence] });
  }
}

test('compaction waits for an idle period, shrinks the file and keeps the state', async () => {
  const storage = createMemoryStorage();
  const clock = createVirtualClock(0);
  const journal = openTestJournal(storage, clock);
  addObsoleteRecords(journal);
  const byteCount = storage.readFile('journal').length;

  await clock.advanceTime(COMPACTION_IDLE_MS - 1);
  expect(storage.readFile('journal')).toHaveLength(byteCount);
  await clock.advanceTime(1);

  expect(storage.readFile('journal').length).toBeLessThan(byteCount / 5);
  const state = readState(openTestJournal(storage, clock));
  expect(state).toEqual(readState(journal));
  expect(state.counters.lastSequence).toBe(1000);
});

test.each([...POWER_CUT_OUTCOMES, 'io_error'])(
  'the fault "%s" during compaction keeps the state',
  async (fault) => {
    const medium = createMemoryStorage();
    const clock = createVirtualClock(0);
    const faults = [];
    const storage = mountStorage(medium, {
      injectFault: () => faults.pop() ?? null,
      handlePowerCut() {},
    });
    const journal = openTestJournal(storage, clock);
    addObsoleteRecords(journal);
    faults.push(fault);

    await clock.advanceTime(COMPACTION_IDLE_MS);

    expect(faults).toEqual([]);
    expect(readState(openTestJournal(medium, clock))).toEqual(
      readState(journal)
    );
  }
);

test.each([
  [100, 1000],
  [MINUTE_MS, 256],
])(
  'of 1,000 requests %d ms apart, the latest %d are kept',
  (intervalMs, expectedCount) => {
    const journal = openTestJournal(
      createMemoryStorage(),
      createVirtualClock(0)
    );
    const requests = Array.from({ length: 1000 }, (_, index) =>
      createRequest(index, index * intervalMs)
    );

    for (const request of requests) journal.commitChange({ request });

    expect(readState(journal).requests).toEqual(requests.slice(-expectedCount));
  }
);
