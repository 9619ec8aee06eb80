import { damageFile } from '@gatepost/dev-stand-ins/controller/hardware/file-damage';
import { createMemoryStorage } from '@gatepost/dev-stand-ins/controller/hardware/memory-storage';
import { MINUTE_MS } from '@gatepost/protocol';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { startTestSystem } from './test-system.ts';

let system, storage, controller;
beforeEach(async () => {
  system = await startTestSystem();
  storage = createMemoryStorage();
  controller = await system.addController({ storage });
});
afterEach(() => system.stopSystem());

function restartWithoutJournal() {
  controller.cutPower();
  damageFile(storage, 'journal', 'deleted');
  controller.restorePower();
}

function hasStorageFault(owner) {
  return owner.getState().gates[0].faults.includes('storage');
}

test.each(['valid', 'invalid'])(
  'with a deleted journal and an RTC that is %s, Activity lists 8 pulses and a gap',
  async (rtcState) => {
    const { clock } = system;
    const { owner, addMember, openGate, listEvents } = await system.installGate(
      { controller }
    );
    const { member } = await addMember();
    member.changeSettings({ isAirplaneMode: true });

    // The member's phone reports nothing, so each row comes from the controller.
    async function openAndCollect(openCount) {
      await owner.stopApp();
      for (let index = 0; index < openCount; index++) {
        await clock.advanceTime(MINUTE_MS);
        expect((await openGate(member)).status).toBe('opened');
      }
      await owner.restartApp();
      await clock.advanceTime(MINUTE_MS);
    }

    await openAndCollect(5);
    if (rtcState === 'invalid') controller.rtc.loseTime();
    restartWithoutJournal();
    await openAndCollect(0);
    await openAndCollect(3);

    expect(controller.pulses).toHaveLength(8);
    expect((await listEvents()).map(({ kind }) => kind)).toEqual([
      ...Array(3).fill('attempt'),
      'gap',
      ...Array(5).fill('attempt'),
    ]);
    expect(hasStorageFault(owner)).toBe(true);
  }
);

test('while every write fails, both routes open, a revocation applies unacknowledged, and the owner sees the fault', async () => {
  const { clock } = system;
  const { owner, addMember, openGate } = await system.installGate({
    controller,
    hasWifi: true,
  });
  const { member, shareId } = await addMember();
  member.changeSettings({ isAirplaneMode: true });
  owner.central.setRssi(null);
  controller.injectStorageFault = () => 'io_error';
  controller.cutPower();
  controller.restorePower();
  await clock.advanceUntil(() => hasStorageFault(owner));
  await clock.advanceTime(10_000);

  expect(await openGate(member)).toMatchObject({ transport: 'bluetooth' });
  await clock.advanceTime(4000);
  expect(await openGate(owner)).toMatchObject({ transport: 'internet' });
  const { policySeq } = controller.getSnapshot().claim;
  await owner.client.sendRequest('revokeShare', { params: { id: shareId } });
  await clock.waitUntil(
    () => controller.getSnapshot().claim.policySeq > policySeq
  );

  expect(await openGate(member)).toMatchObject({ reason: 'access_revoked' });
  expect(controller.pulses).toHaveLength(2);
  await owner.client.synchronizeState();
  expect(owner.getState().gates[0].isPolicyDelivered).toBe(false);
});
