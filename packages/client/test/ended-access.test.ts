import { DAY_MS } from '@gatepost/protocol';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { START_TIME_MS, startTestSystem } from './test-system.ts';

const ENDS_AT_MS = START_TIME_MS + DAY_MS;
const VOICE_SETTING = { isAllowedWhileLocked: false, ownName: null, names: [] };

let system;
beforeEach(async () => {
  system = await startTestSystem();
});
afterEach(() => system.stopSystem());

async function installSharedGate() {
  const { owner, gate, addMember } = await system.installGate();
  const { member, shareId } = await addMember({
    endsAt: new Date(ENDS_AT_MS).toISOString(),
  });
  await member.client.setVoiceSettings({ [gate.id]: VOICE_SETTING });
  return { owner, gate, member, shareId };
}

test.each([
  ['ended', () => system.clock.setTimeMs(ENDS_AT_MS)],
  [
    'revoked',
    ({ owner, shareId: id }) =>
      owner.client.sendRequest('revokeShare', { params: { id } }),
  ],
  [
    'gate_removed',
    ({ owner, gate: { id } }) =>
      owner.client.sendRequest('removeGate', { params: { id } }),
  ],
  [
    'gate_removed',
    async ({ owner }) => {
      await owner.restartApp({ isBluetoothOn: false });
      await owner.client.deleteAccount();
    },
  ],
])(
  'the reason %s is kept for 30 days, also once dismissed',
  async (reason, endAccess) => {
    const sharedGate = await installSharedGate();
    const { gate, member } = sharedGate;

    await endAccess(sharedGate);
    const endedAtMs = system.clock.getTimeMs();
    await member.client.synchronizeState();
    expect(member.getState().endedAccess).toMatchObject({
      [gate.id]: {
        gate: { name: gate.name },
        reason,
        endedAtMs,
        isDismissed: false,
      },
    });

    await member.client.dismissEndedAccess(gate.id);
    system.clock.setTimeMs(endedAtMs + 29 * DAY_MS);
    await member.restartApp();
    await member.client.synchronizeState();
    expect(member.getState()).toMatchObject({
      endedAccess: { [gate.id]: { reason, isDismissed: true } },
      voiceSettings: { [gate.id]: VOICE_SETTING },
    });

    system.clock.setTimeMs(endedAtMs + 30 * DAY_MS);
    await member.client.synchronizeState();
    const { endedAccess, voiceSettings } = member.getState();
    expect([endedAccess, voiceSettings]).toEqual([{}, {}]);
  }
);

test('Leave and a removal on this phone store no record', async () => {
  const { owner, gate, member } = await installSharedGate();
  const params = { id: gate.id };

  await member.client.sendRequest('leaveGate', { params });
  await owner.client.sendRequest('removeGate', { params });

  for (const phone of [member, owner]) {
    await phone.client.synchronizeState();
    const { gates, endedAccess, voiceSettings } = phone.getState();
    expect([gates, endedAccess, voiceSettings]).toEqual([[], {}, {}]);
  }
});

test('an extension replaces the grant, and restores an ended gate with its phrase', async () => {
  const { owner, gate, member, shareId } = await installSharedGate();
  async function extendShare(dayCount) {
    await owner.client.sendRequest('updateShare', {
      params: { id: shareId },
      body: { endsAt: new Date(ENDS_AT_MS + dayCount * DAY_MS).toISOString() },
    });
    await member.client.synchronizeState();
  }
  const { grants } = member.getState().credentials[gate.id];

  await extendShare(1);
  expect(member.getState().credentials[gate.id].grants).not.toEqual(grants);

  system.clock.setTimeMs(ENDS_AT_MS + 2 * DAY_MS);
  await member.client.synchronizeState();
  expect(member.getState().gates).toEqual([]);
  await extendShare(3);
  const { endedAccess, voiceSettings } = member.getState();
  expect([endedAccess, voiceSettings]).toEqual([
    {},
    { [gate.id]: VOICE_SETTING },
  ]);
});

test('an end that is first synchronised after 30 days gets no record', async () => {
  const { member } = await installSharedGate();
  system.clock.setTimeMs(ENDS_AT_MS + 31 * DAY_MS);

  await member.client.synchronizeState();

  const { gates, endedAccess } = member.getState();
  expect([gates, endedAccess]).toEqual([[], {}]);
});
