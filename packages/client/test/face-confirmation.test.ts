import { HOUR_MS } from '@gatepost/protocol';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { createFakePushChannel } from '@gatepost/dev-stand-ins/phone/client/fake-push-channel';
import { injectFaults } from './link-faults.ts';
import { START_TIME_MS, startTestSystem } from './test-system.ts';

const REASON_BY_BIOMETRIC_RESULT = {
  cancel: 'biometric_cancelled',
  not_recognized: 'biometric_not_recognized',
  lockout: 'biometric_locked_out',
  not_enrolled: 'biometric_not_enrolled',
  no_hardware: 'biometric_no_hardware',
  permission_denied: 'biometric_permission_denied',
  interrupted: 'biometric_interrupted',
  unknown_error: 'biometric_unknown_error',
  pass: null,
};

let system;
beforeEach(async () => {
  system = await startTestSystem();
});
afterEach(() => system.stopSystem());

function listCombinations(dimensions) {
  return Object.entries(dimensions).reduce(
    (rows, [name, values]) =>
      rows.flatMap((row) => values.map((value) => ({ ...row, [name]: value }))),
    [{}]
  );
}

async function setGuestBiometric({ owner, gate }, guestBiometric) {
  await owner.client.sendRequest('updateGate', {
    params: { id: gate.id },
    body: { guestBiometric },
  });
  await owner.waitForState(
    ({ gates }) => gates.find(({ id }) => id === gate.id).isPolicyDelivered
  );
}

async function installGateWithGuest(share = {}) {
  const installation = await system.installGate({ hasWifi: true });
  await setGuestBiometric(installation, true);
  const { member } = await installation.addMember(share);
  return { ...installation, guest: member };
}

/** Returns a function that counts the attempts' entries into the prompt stage. */
function trackPrompts(phone, gate) {
  let promptCount = 0;
  const isPrompting = ({ openAttempts }) =>
    openAttempts[gate.id]?.stage === 'biometric';
  phone.client.store.subscribe((state, previousState) => {
    if (isPrompting(state) && !isPrompting(previousState)) promptCount += 1;
  });
  return () => promptCount;
}

/** Makes the server's later answers repeat the phone's current gates and grants. */
function freezeCachedState(phone) {
  const { gates } = phone.getState();
  phone.network.interceptRequest = async (name, forwardRequest) => {
    const response = await forwardRequest();
    return name === 'listGates' ? { ...response, gates } : response;
  };
}

test.each(
  listCombinations({
    role: ['owner', 'family', 'staff', 'guest'],
    guestBiometric: [true, false],
    isGrantStale: [false, true],
  })
)(
  'every transport, trigger and biometric outcome for %j',
  async ({ role, guestBiometric, isGrantStale }) => {
    const installation = await system.installGate({ hasWifi: true });
    const { owner, gate, controller, addMember, openGate, listEvents } =
      installation;
    owner.changeSettings({ isBluetoothOn: false });
    const cachedToggle = guestBiometric !== isGrantStale;
    await setGuestBiometric(installation, cachedToggle);
    const phoneOptions = {
      overrides: { pushChannel: createFakePushChannel() },
    };
    const phone =
      role === 'owner'
        ? await system.addPhone({
            ...phoneOptions,
            email: owner.getState().session.user.email,
          })
        : (await addMember({ role }, phoneOptions)).member;
    freezeCachedState(phone);
    await setGuestBiometric(installation, guestBiometric);
    const isPromptExpected =
      role === 'guest' && (guestBiometric || cachedToggle);
    const countPrompts = trackPrompts(phone, gate);
    const expectedEvents = [];
    // Without a prompt, one failing result shows that none is consulted.
    const biometricResults = isPromptExpected
      ? Object.keys(REASON_BY_BIOMETRIC_RESULT)
      : ['cancel'];

    for (const row of listCombinations({
      transport: ['bluetooth', 'internet'],
      isVoice: [false, true],
      biometricResult: biometricResults,
    })) {
      const { transport, isVoice, biometricResult } = row;
      phone.changeSettings({
        biometricResult,
        isBluetoothOn: transport === 'bluetooth',
        isAppInForeground: !isVoice,
      });
      await system.clock.advanceTime(3100);
      const previousPromptCount = countPrompts();

      let outcome = await openGate(phone, { isVoice });
      const isHandedOff = outcome.status === 'requires_foreground';
      if (isHandedOff) {
        phone.changeSettings({ isAppInForeground: true });
        outcome = await openGate(phone, { isVoice });
      }

      const reason =
        isPromptExpected && REASON_BY_BIOMETRIC_RESULT[biometricResult];
      if (!reason) {
        const buttonMethod = transport === 'bluetooth' ? 'ble' : 'internet';
        expectedEvents.unshift({
          method: isVoice ? 'voice' : buttonMethod,
          userVerified: isPromptExpected,
        });
      }
      expect({
        ...row,
        outcome,
        isHandedOff,
        promptCount: countPrompts() - previousPromptCount,
        pulseCount: controller.pulses.length,
      }).toEqual({
        ...row,
        outcome: reason
          ? { status: 'failed', reason, mayHaveOpened: false }
          : { status: 'opened', transport },
        isHandedOff: isVoice && isPromptExpected,
        promptCount: isPromptExpected ? 1 : 0,
        pulseCount: expectedEvents.length,
      });
    }

    await system.clock.runUntilSettled(phone.client.synchronizeState());
    expect(
      (await listEvents()).filter(({ result }) => result === 'opened')
    ).toMatchObject(expectedEvents);
  }
);

test('a cancelled prompt causes no request, pulse or event', async () => {
  const { guest, controller, openGate, listEvents } =
    await installGateWithGuest();
  guest.changeSettings({ biometricResult: 'cancel' });
  await system.clock.advanceTime(2000);

  expect(await openGate(guest)).toMatchObject({
    reason: 'biometric_cancelled',
  });

  await guest.client.synchronizeState();
  expect(guest.device.events).toEqual([
    {
      type: 'biometric_prompt',
      message: expect.stringContaining('Front gate'),
    },
  ]);
  expect(guest.central.counters.writeCount).toBe(0);
  expect(guest.network.sentRouteNames).not.toContain('openGate');
  expect(controller.pulses).toEqual([]);
  expect(await listEvents()).toEqual([]);
});

test('one pass covers the fallback, a rate-limited tap gets no prompt, and the next open does', async () => {
  const { guest, gate, openGate } = await installGateWithGuest();
  const countPrompts = trackPrompts(guest, gate);
  injectFaults(guest, 'read_challenge', 'lose_request');

  expect(await openGate(guest)).toEqual({
    status: 'opened',
    transport: 'internet',
  });
  expect(await openGate(guest)).toEqual({ status: 'rate_limited' });
  expect(countPrompts()).toBe(1);

  await system.clock.advanceTime(3000);
  await openGate(guest);
  expect(countPrompts()).toBe(2);
});

test.each([
  { promptDurationMs: 25_000, expectedOutcome: { status: 'opened' } },
  { promptDurationMs: 45_000, expectedOutcome: { reason: 'outside_window' } },
])(
  'access is checked again after a prompt of $promptDurationMs ms',
  async ({ promptDurationMs, expectedOutcome }) => {
    const { guest, gate, openGate } = await installGateWithGuest({
      dayStart: 0,
      dayEnd: 12 * 60 + 1,
    });
    guest.changeSettings({ biometricResult: 'ask' });
    const countPrompts = trackPrompts(guest, gate);

    system.clock.setTimeMs(START_TIME_MS + 20_000);
    const outcome = guest.client.openGate(gate.id);
    await system.clock.advanceTime(promptDurationMs);
    guest.device.sendInput({ type: 'biometric_answer', result: 'pass' });
    expect(await system.clock.runUntilSettled(outcome)).toMatchObject(
      expectedOutcome
    );

    await system.clock.advanceTime(30_000);
    expect(await openGate(guest)).toMatchObject({ reason: 'outside_window' });
    expect(countPrompts()).toBe(1);
  }
);

test('an offline guest with an older grant is prompted, and a refresh removes the prompt', async () => {
  const installation = await system.installGate({ hasWifi: true });
  const { member: guest } = await installation.addMember();
  const countPrompts = trackPrompts(guest, installation.gate);
  guest.changeSettings({ isAirplaneMode: true });
  await setGuestBiometric(installation, true);
  expect(await installation.openGate(guest)).toMatchObject({
    status: 'opened',
  });
  expect(countPrompts()).toBe(1);

  guest.changeSettings({ isAirplaneMode: false });
  await guest.waitForState(({ gates }) => gates[0].guestBiometric);
  await setGuestBiometric(installation, false);
  await guest.waitForState(({ gates }) => !gates[0].guestBiometric);
  await system.clock.advanceTime(3000);

  expect(await installation.openGate(guest)).toMatchObject({
    status: 'opened',
  });
  expect(countPrompts()).toBe(1);
});

test('a tap that joins a voice attempt shows the prompt that the voice attempt cannot', async () => {
  const { guest, gate, openGate } = await installGateWithGuest();
  const voiceOutcome = guest.client.openGate(gate.id, {
    isVoice: true,
    canPrompt: false,
  });

  expect(await openGate(guest)).toMatchObject({ status: 'opened' });
  expect(await voiceOutcome).toEqual({ status: 'requires_foreground' });
});

test('the link is ready when the prompt passes, and nothing is written before', async () => {
  const { guest, gate, controller } = await installGateWithGuest();
  guest.changeSettings({ biometricResult: 'ask' });
  await system.clock.advanceTime(10_000);

  const outcome = guest.client.openGate(gate.id);
  await system.clock.advanceTime(3000);
  expect(guest.central.counters.writeCount).toBe(0);
  const passTimeMs = system.clock.getTimeMs();
  guest.device.sendInput({ type: 'biometric_answer', result: 'pass' });
  await system.clock.runUntilSettled(outcome);

  expect(controller.pulses[0].startedAtMs - passTimeMs).toBeLessThan(100);
  expect(guest.network.sentRouteNames).not.toContain('openGate');
});

test.each([true, false])(
  'a prompt that passes after an hour of sleep opens nothing (isVoice: %s)',
  async (isVoice) => {
    const { guest, gate, controller } = await installGateWithGuest();
    guest.changeSettings({ biometricResult: 'ask' });
    const outcome = guest.client.openGate(gate.id, { isVoice });
    await system.clock.advanceTime(1000);

    system.clock.setTimeMs(system.clock.getTimeMs() + HOUR_MS);
    guest.device.sendInput({ type: 'biometric_answer', result: 'pass' });

    // No timer runs, as on a phone that has slept.
    expect(await outcome).toMatchObject({
      reason: 'request_expired',
    });
    expect(controller.pulses).toEqual([]);
  }
);

test('a hand-off after a refusal keeps its requestId across a restart, and gives one event', async () => {
  const installation = await system.installGate({ hasWifi: true });
  const { addMember, openGate, listEvents } = installation;
  const { member: guest } = await addMember();
  await guest.restartApp({ isAirplaneMode: true, isAppInForeground: false });
  await setGuestBiometric(installation, true);

  expect(await openGate(guest, { isVoice: true })).toEqual({
    status: 'requires_foreground',
  });
  await system.clock.advanceUntil(async () => (await listEvents()).length > 0);
  await guest.restartApp({ isAppInForeground: true });
  await openGate(guest, { isVoice: true });

  await system.clock.advanceUntil(
    async () => (await listEvents())[0].result === 'opened'
  );
  expect(await listEvents()).toMatchObject([
    { method: 'voice', userVerified: true },
  ]);
});
