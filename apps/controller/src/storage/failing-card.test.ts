import { claimController } from '@gatepost/dev-stand-ins/controller/direct-connection';
import {
  damageFile,
  FILE_DAMAGES,
  flipBit,
  STATE_FILE_NAMES,
} from '@gatepost/dev-stand-ins/controller/hardware/file-damage';
import {
  createClaimedFixture,
  createUnclaimedFixture,
} from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
import { createRandomId } from '@gatepost/dev-stand-ins/controller/testing/document-issuer';
import {
  POLICY_ACKNOWLEDGEMENT_FORMAT,
  REQUEST_ID_REUSE_MS,
} from '@gatepost/protocol';
import { describe, expect, jest, test } from '@jest/globals';
import * as fc from 'fast-check';
import { DEFAULT_REQUEST_AGE_MS } from '../opens/open-handler.ts';
import { UNKNOWN_GAP_COUNT } from './entry-table.ts';
import { WRITE_RETRY_INTERVAL_MS } from './storage-monitor.ts';
import { STORAGE_FAULT_RETENTION_MS } from './stored-state.ts';

/** Longer than the rate limit and the coalescing interval. */
const OPEN_INTERVAL_MS = 4000;
const LOSS_GAP = { type: 'gap', count: UNKNOWN_GAP_COUNT };
const OPENED_ENTRY = { type: 'attempt', result: 'opened' };

/** Opens as the owner. Resolves with the function that repeats the request. */
async function openGate({ clock, owner, sendOpen }) {
  const requestId = createRandomId();
  const sentAtMs = clock.getTimeMs();
  const sendRequest = () =>
    sendOpen(owner, { requestId, requestAgeMs: clock.getTimeMs() - sentAtMs });
  expect(sendRequest().type).toBe('opened');
  await clock.advanceTime(OPEN_INTERVAL_MS);
  return sendRequest;
}

function restartWithDamage({ controller, storage }, fileNames, damage) {
  controller.cutPower();
  for (const fileName of fileNames) {
    if (typeof damage === 'number') flipBit(storage, fileName, damage);
    else damageFile(storage, fileName, damage);
  }
  controller.restorePower();
}

function readAcknowledgement({ owner, sendCommand, verifyReport }) {
  const { acknowledgement } = sendCommand({ type: 'get_status' }, owner);
  return verifyReport(POLICY_ACKNOWLEDGEMENT_FORMAT, acknowledgement);
}

function revokeGuest({ issuer, sendPolicy }) {
  const guest = issuer.issueGrant('guest');
  const { shareId: id, accessWindow } = guest.fields;
  const revocations = [{ id, expiresAtMs: accessWindow.notAfterMs }];
  return { guest, response: sendPolicy({ seq: 2, revocations }) };
}

function acknowledgeBatches({ issuer, owner, sendCommand }, batches) {
  const acknowledgements = batches.map(issuer.signEventAcknowledgement);
  sendCommand(
    { type: 'collect_events', acknowledgements, afterSequence: 0 },
    owner
  );
}

test('after any series of damaged files and failing writes, the owner opens and no request pulses twice', async () => {
  const damages = fc.oneof(fc.constantFrom(...FILE_DAMAGES), fc.nat(50_000));
  const restarts = fc.array(
    fc.oneof(
      fc.tuple(fc.constantFrom(...STATE_FILE_NAMES), damages),
      fc.tuple(fc.constant('journal'), damages),
      fc.constant([])
    ),
    { minLength: 1, maxLength: 4 }
  );

  await fc.assert(
    fc.asyncProperty(restarts, fc.boolean(), async (restarts, endsReadOnly) => {
      const fixture = createClaimedFixture();
      const { clock, controller } = fixture;
      const { guest } = revokeGuest(fixture);
      const retries = [await openGate(fixture)];

      async function expectCorrectOpens() {
        for (const sendRetry of retries) {
          const { type, reason = type } = sendRetry();
          expect(['opened', 'outcome_unknown']).toContain(reason);
          await clock.advanceTime(OPEN_INTERVAL_MS);
        }
        retries.push(await openGate(fixture));
        expect(controller.pulses).toHaveLength(retries.length);
        const entries = fixture.collectEntries();
        const loggedIds = entries.map(({ requestId }) => requestId);
        if (
          controller.pulses.some(
            ({ requestId }) => !loggedIds.includes(requestId)
          )
        ) {
          expect(entries).toContainEqual(expect.objectContaining(LOSS_GAP));
        }
      }

      for (const [fileName, damage] of restarts) {
        restartWithDamage(fixture, fileName ? [fileName] : [], damage);
        await expectCorrectOpens();
      }
      for (let index = 0; endsReadOnly && index < 2; index++) {
        controller.injectStorageFault = () => 'io_error';
        fixture.cyclePower('lost');
        await expectCorrectOpens();
      }
      expect(fixture.sendOpen(guest).reason).toBe('revoked');
    }),
    {
      seed: 1,
      numRuns: 80,
      examples: STATE_FILE_NAMES.flatMap((fileName) =>
        FILE_DAMAGES.map((damage) => [[[fileName, damage]], true])
      ),
    }
  );
});

describe('a lost journal', () => {
  test.each(FILE_DAMAGES)(
    'that was %s is reported, and is renamed if present',
    async (damage) => {
      const fixture = createClaimedFixture();
      const { controller, storage } = fixture;
      await openGate(fixture);
      controller.cutPower();
      damageFile(storage, 'journal', damage);
      const damagedContent = storage.readFile('journal');

      controller.restorePower();

      expect(storage.readFile('journal.damaged')).toEqual(damagedContent);
      expect(readAcknowledgement(fixture).faults).toEqual(['storage']);
      expect(fixture.collectEntries()).toMatchObject(
        damage === 'header_bit_flipped' ? [OPENED_ENTRY, LOSS_GAP] : [LOSS_GAP]
      );
    }
  );

  test('includes one whose appended records have a zero-filled range', async () => {
    const fixture = createClaimedFixture();
    const { controller, storage } = fixture;
    const startOffset = storage.readFile('journal').length;
    const sendRetry = await openGate(fixture);
    const endOffset = storage.readFile('journal').length;
    await openGate(fixture);
    controller.cutPower();
    storage.replaceFile(
      'journal',
      storage.readFile('journal').fill(0, startOffset, endOffset)
    );

    controller.restorePower();

    expect(sendRetry().reason).toBe('outcome_unknown');
    expect(fixture.collectEntries()).toMatchObject([OPENED_ENTRY, LOSS_GAP]);
  });

  test.each(['valid', 'invalid'])(
    'lets no earlier acknowledgement delete new entries, with an RTC that is %s',
    async (rtcState) => {
      const fixture = createClaimedFixture();
      for (let index = 0; index < 5; index++) await openGate(fixture);
      const batches = fixture.collectBatches();
      if (rtcState === 'invalid') fixture.controller.rtc.loseTime();
      restartWithDamage(fixture, ['journal'], 'deleted');
      for (let index = 0; index < 3; index++) await openGate(fixture);
      fixture.cyclePower();

      acknowledgeBatches(fixture, batches);

      expect(fixture.collectEntries()).toMatchObject([
        LOSS_GAP,
        ...Array(3).fill(OPENED_ENTRY),
      ]);
    }
  );

  test('refuses a request of unknown age, also after a second restart, until the uptime rules out a retry', async () => {
    const fixture = createClaimedFixture();
    restartWithDamage(fixture, ['journal'], 'emptied');
    fixture.cyclePower('lost');

    const { reason } = fixture.sendOpen(fixture.owner);
    await fixture.clock.advanceTime(DEFAULT_REQUEST_AGE_MS);

    expect(reason).toBe('storage_failure');
    expect(fixture.sendOpen(fixture.owner).type).toBe('opened');
  });

  test('has no effect on a restart after the retry period', async () => {
    const fixture = createClaimedFixture();
    restartWithDamage(fixture, ['journal'], 'emptied');
    await fixture.clock.advanceTime(REQUEST_ID_REUSE_MS);

    fixture.cyclePower('lost');

    expect(fixture.sendOpen(fixture.owner).type).toBe('opened');
  });
});

describe('the second copy', () => {
  test.each(['identity', 'claim'])(
    'replaces an unreadable %s',
    async (name) => {
      const fixture = createClaimedFixture();
      const { readFile } = fixture.storage;
      jest.spyOn(fixture.storage, 'readFile').mockImplementation((fileName) => {
        if (fileName === name) throw new Error('EIO');
        return readFile(fileName);
      });

      fixture.cyclePower();

      await openGate(fixture);
      expect(readAcknowledgement(fixture).faults).toEqual(['storage']);
    }
  );

  test('is created without a fault for state that has none', () => {
    const fixture = createClaimedFixture();

    restartWithDamage(fixture, ['identity.copy', 'claim.copy'], 'deleted');
    expect(readAcknowledgement(fixture).faults).toBeUndefined();

    restartWithDamage(fixture, ['identity', 'claim'], 'deleted');
    expect(fixture.sendOpen(fixture.owner).type).toBe('opened');
  });

  test('is written before a policy is acknowledged', () => {
    const fixture = createClaimedFixture();
    fixture.controller.injectStorageFault = ({ fileName }) =>
      fileName === 'claim.copy' ? 'io_error' : null;

    expect(revokeGuest(fixture).response.reason).toBe('storage_failure');
  });

  test('is not needed for a reset, even when every file is damaged', () => {
    const fixture = createClaimedFixture();
    restartWithDamage(fixture, STATE_FILE_NAMES, 'zero_filled');
    const { claimEpoch } = fixture.controller.getSnapshot();

    fixture.controller.pressResetButton();

    expect(fixture.controller.getSnapshot()).toMatchObject({
      claimEpoch: claimEpoch + 1,
      displayText: expect.stringMatching(/^\d{6}$/),
    });
  });

  test.each(FILE_DAMAGES)(
    'of the claim, when also %s, allows a new claim with a higher claimEpoch',
    (damage) => {
      const fixture = createClaimedFixture();
      const { controller, issuer } = fixture;
      const { claimEpoch } = controller.getSnapshot();
      restartWithDamage(fixture, ['claim', 'claim.copy'], damage);

      claimController(controller, {
        ticket: issuer.signTicket(),
        policy: issuer.signPolicy(),
      });

      expect(controller.getSnapshot().claimEpoch).toBeGreaterThan(claimEpoch);
      expect(fixture.sendOpen(fixture.owner).type).toBe('opened');
    }
  );
});

test.each(['identity', 'claim'])(
  'read errors on both copies of %s leave them for the next start',
  (name) => {
    const { storage, owner, sendOpen, cyclePower } = createClaimedFixture();
    const { readFile } = storage;
    const readSpy = jest
      .spyOn(storage, 'readFile')
      .mockImplementation((fileName) => {
        if (fileName.startsWith(name)) throw new Error('EIO');
        return readFile(fileName);
      });
    expect(cyclePower).toThrow(`file "${name}" has no readable copy`);

    readSpy.mockRestore();
    cyclePower();

    expect(sendOpen(owner).type).toBe('opened');
  }
);

test('repaired damage is reported after each restart within the retention period', async () => {
  const fixture = createClaimedFixture();
  restartWithDamage(fixture, ['claim'], 'emptied');
  fixture.cyclePower('lost');
  expect(readAcknowledgement(fixture).faults).toEqual(['storage']);

  fixture.controller.cutPower();
  await fixture.clock.advanceTime(STORAGE_FAULT_RETENTION_MS);
  fixture.controller.restorePower();

  const owner = fixture.issuer.issueGrant('owner');
  expect(readAcknowledgement({ ...fixture, owner }).faults).toBeUndefined();
});

describe('while every write fails', () => {
  async function createFailingFixture() {
    const fixture = createClaimedFixture();
    await fixture.clock.advanceTime(REQUEST_ID_REUSE_MS);
    fixture.controller.injectStorageFault = () => 'io_error';
    return fixture;
  }

  test('opens and policies apply in memory, and are stored once writes succeed', async () => {
    const fixture = await createFailingFixture();
    const sendRetry = await openGate(fixture);
    const { guest, response } = revokeGuest(fixture);
    expect(fixture.collectEntries()).toMatchObject([OPENED_ENTRY]);
    expect(response.reason).toBe('storage_failure');
    expect(fixture.sendOpen(guest).reason).toBe('revoked');
    expect(readAcknowledgement(fixture)).toMatchObject({
      seq: 1,
      faults: ['storage'],
    });

    fixture.controller.injectStorageFault = null;
    await fixture.clock.advanceTime(WRITE_RETRY_INTERVAL_MS);
    expect(readAcknowledgement(fixture).faults).toBeUndefined();
    fixture.cyclePower('lost');

    expect(readAcknowledgement(fixture).seq).toBe(2);
    expect(sendRetry().type).toBe('opened');
    expect(fixture.controller.pulses).toHaveLength(1);
  });

  test('the acknowledgement of entries in memory deletes no entry of a later run', async () => {
    const fixture = await createFailingFixture();
    await openGate(fixture);
    const batches = fixture.collectBatches();
    fixture.controller.cutPower('lost');
    fixture.controller.injectStorageFault = null;
    fixture.controller.restorePower();
    await openGate(fixture);

    acknowledgeBatches(fixture, batches);

    expect(fixture.collectEntries()).toMatchObject([
      { requestId: fixture.controller.pulses[1].requestId },
    ]);
  });

  test('the reset button erases the claim', async () => {
    const { controller, owner, sendOpen } = await createFailingFixture();

    controller.pressResetButton();

    expect(sendOpen(owner).reason).toBe('not_claimed');
  });

  test('a new claim is refused', () => {
    const { controller, issuer } = createUnclaimedFixture();
    const claim = { ticket: issuer.signTicket(), policy: issuer.signPolicy() };
    controller.injectStorageFault = () => 'io_error';

    expect(() => claimController(controller, claim)).toThrow('storage_failure');
    expect(controller.getSnapshot().claim).toBeNull();
  });
});
