import { POWER_CUT_OUTCOMES } from '@gatepost/dev-stand-ins/controller/hardware/simulated-storage';
import {
  createClaimedFixture,
  createUnclaimedFixture,
  HOME_WIFI,
} from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
import { createRandomId } from '@gatepost/dev-stand-ins/controller/testing/document-issuer';
import { createRefusal, EVENT_BATCH_FORMAT, HOUR_MS } from '@gatepost/protocol';
import { expect, test } from '@jest/globals';

/**
 * Runs a controller from its claim to its removal, with `fault` at one write.
 * The phones repeat each command until it has a definite result.
 */
async function runLifecycle(faultIndex, fault) {
  const fixture = createUnclaimedFixture();
  const {
    clock,
    controller,
    issuer,
    owner,
    sendCommand,
    sendOpen,
    sendPolicy,
  } = fixture;
  const guest = issuer.issueGrant('guest');
  const reportedEntries = new Map();
  const responses = new Map();
  let writeCount = 0;
  controller.network.setAvailable(false);
  controller.injectStorageFault = () =>
    writeCount++ === faultIndex ? fault : null;

  async function repeatUntilAnswered(sendRequest) {
    controller.restorePower();
    const response = sendRequest();
    // Past the coalescing interval, only the requestId prevents a second pulse.
    await clock.advanceTime(4000);
    const isAnswered =
      response !== null && response.reason !== 'storage_failure';
    return isAnswered ? response : repeatUntilAnswered(sendRequest);
  }

  async function openGate(credentials) {
    const requestId = createRandomId();
    responses.set(
      requestId,
      await repeatUntilAnswered(() => sendOpen(credentials, { requestId }))
    );
    return responses.get(requestId);
  }

  async function collectEvents(acknowledgements) {
    const response = await repeatUntilAnswered(() =>
      sendCommand(
        { type: 'collect_events', acknowledgements, afterSequence: 0 },
        owner
      )
    );
    const batch = fixture.verifyReport(EVENT_BATCH_FORMAT, response.batch);
    for (const entry of batch.entries) {
      expect(reportedEntries.get(entry.sequence) ?? entry).toEqual(entry);
      reportedEntries.set(entry.sequence, entry);
    }
    return issuer.signEventAcknowledgement(batch);
  }

  const claimResponse = await repeatUntilAnswered(() =>
    sendCommand({
      type: 'claim',
      setupCode: controller.getSnapshot().displayText,
      ticket: issuer.signTicket(),
      policy: issuer.signPolicy(),
      wifi: HOME_WIFI,
    })
  );
  expect(claimResponse.type).toBe('claimed');
  expect(controller.network.getStoredCredentials()).toEqual(HOME_WIFI);

  await openGate(owner);
  await openGate(guest);
  const revocation = {
    id: guest.fields.shareId,
    expiresAtMs: guest.fields.accessWindow.notAfterMs,
  };
  await repeatUntilAnswered(() =>
    sendPolicy({ seq: 2, revocations: [revocation] })
  );
  expect(await openGate(guest)).toEqual(createRefusal('revoked'));
  expect(await openGate(guest)).toEqual(createRefusal('revoked'));
  const acknowledgement = await collectEvents([]);
  await openGate(owner);
  await collectEvents([acknowledgement]);
  await clock.advanceTime(HOUR_MS);
  await openGate(owner);
  await collectEvents([acknowledgement]);
  await repeatUntilAnswered(() => sendPolicy({ seq: 3, isRemoved: true }));

  controller.injectStorageFault = null;
  fixture.cyclePower('lost');
  return {
    controller,
    writeCount,
    responses,
    entries: [...reportedEntries.values()],
  };
}

test.each([...POWER_CUT_OUTCOMES, 'io_error'])(
  'the fault "%s" at each write loses no state and repeats no pulse',
  async (fault) => {
    const { writeCount } = await runLifecycle(-1, fault);
    expect(writeCount).toBeGreaterThan(20);

    for (let faultIndex = 0; faultIndex < writeCount; faultIndex++) {
      const { controller, responses, entries } = await runLifecycle(
        faultIndex,
        fault
      );

      for (const [id, { type, reason }] of responses) {
        const hasId = ({ requestId }) => requestId === id;
        const outcome = reason ?? type;
        const observed = {
          faultIndex,
          outcome,
          pulseCount: controller.pulses.filter(hasId).length,
          entryCount: entries.filter(
            (entry) => hasId(entry) && entry.result !== 'denied'
          ).length,
        };
        expect([
          { faultIndex, outcome: 'opened', pulseCount: 1, entryCount: 1 },
          {
            faultIndex,
            outcome: 'outcome_unknown',
            pulseCount: 0,
            entryCount: 1,
          },
          {
            faultIndex,
            outcome: 'outcome_unknown',
            pulseCount: 1,
            entryCount: 1,
          },
          { faultIndex, outcome: 'revoked', pulseCount: 0, entryCount: 0 },
        ]).toContainEqual(observed);
      }
      expect(controller.pulses.length).toBeGreaterThanOrEqual(3);
      expect(controller.getSnapshot()).toMatchObject({
        claim: null,
        claimEpoch: 2,
        wifiState: 'unconfigured',
      });
    }
  }
);

test('a record without its completion mark never pulses again', async () => {
  const { clock, controller, owner, sendOpen, cyclePower, collectEntries } =
    createClaimedFixture();
  const requestId = createRandomId();
  sendOpen(owner, { requestId });
  cyclePower('lost');
  await clock.advanceTime(4000);

  expect(sendOpen(owner, { requestId })).toEqual(
    createRefusal('outcome_unknown')
  );
  expect(controller.pulses).toHaveLength(1);
  expect(collectEntries()).toMatchObject([
    { result: 'error', reason: 'outcome_unknown' },
  ]);
});
