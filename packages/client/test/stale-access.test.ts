import { DAY_MS, HOUR_MS } from '@gatepost/protocol';
import { afterEach, beforeEach, describe, expect, test } from '@jest/globals';
import { createRenewalTrackingOpener } from './renewal-tracking.ts';
import { START_TIME_MS, startTestSystem } from './test-system.ts';

const OPENED_OVER_BLUETOOTH = { status: 'opened', transport: 'bluetooth' };

let system;
beforeEach(async () => {
  system = await startTestSystem();
});
afterEach(() => system.stopSystem());

function formatDay(dayCount) {
  return new Date(START_TIME_MS + dayCount * DAY_MS).toISOString();
}

/** A guest whose app is closed, and an owner who is away from the gate. */
async function installWithClosedApp({
  hasWifi,
  isAirplaneMode = false,
  share,
}) {
  const installation = await system.installGate({
    hasWifi,
    controller: await system.addController({
      openServerSocket: createRenewalTrackingOpener(system.clock),
    }),
  });
  const { owner, gate, addMember, openGate } = installation;
  const { member: guest, shareId } = await addMember(share);
  const { user, deviceId } = guest.getState().session;
  owner.changeSettings({ isBluetoothOn: false });
  await guest.restartApp({ isAppInForeground: false, isAirplaneMode });
  const sendAsOwner = (name, id, body) =>
    owner.client.sendRequest(name, { params: { id }, body });

  return {
    ...installation,
    guest,
    sayPhrase: () => openGate(guest, { isVoice: true }),
    updateGate: (body) => sendAsOwner('updateGate', gate.id, body),
    updateShare: (body) => sendAsOwner('updateShare', shareId, body),
    revokeShare: () => sendAsOwner('revokeShare', shareId),
    removeGate: () => sendAsOwner('removeGate', gate.id),
    async revokeDevice() {
      // A second sign-in code for one address needs an interval.
      system.clock.setTimeMs(system.clock.getTimeMs() + HOUR_MS);
      const { client } = await system.addPhone({
        email: user.email,
        settings: { isBluetoothOn: false },
      });
      await client.sendRequest('revokeDevice', { params: { id: deviceId } });
    },
  };
}

describe('an online phone at a gate without Wi-Fi', () => {
  const installSharedGate = (share) =>
    installWithClosedApp({ hasWifi: false, share });

  test.each([
    ['updateGate', { status: 'requires_foreground' }],
    ['revokeShare', { reason: 'access_revoked' }],
    ['removeGate', { reason: 'gate_removed' }],
    ['revokeDevice', { reason: 'device_revoked' }],
  ])(
    'applies %s before it writes a request',
    async (change, expectedOutcome) => {
      const installation = await installSharedGate();
      const { guest, sayPhrase } = installation;
      await installation[change]({ guestBiometric: true });

      expect(await sayPhrase()).toMatchObject(expectedOutcome);
      expect(await sayPhrase()).toMatchObject(expectedOutcome);
      expect(guest.central.counters.writeCount).toBe(0);
    }
  );

  test('waits at most 500 ms for a refresh that hangs', async () => {
    const { guest, controller, sayPhrase } = await installSharedGate();
    guest.network.interceptRequest = () => new Promise(() => {});
    const phraseTimeMs = system.clock.getTimeMs();

    expect(await sayPhrase()).toEqual(OPENED_OVER_BLUETOOTH);
    expect(controller.pulses[0].startedAtMs - phraseTimeMs).toBeLessThan(1200);
  });

  test('refreshes an end date before it refuses', async () => {
    const { sayPhrase, updateShare } = await installSharedGate({
      endsAt: formatDay(1),
    });
    system.clock.setTimeMs(START_TIME_MS + 2 * DAY_MS);
    expect(await sayPhrase()).toMatchObject({ reason: 'share_ended' });

    await updateShare({ endsAt: formatDay(3) });
    expect(await sayPhrase()).toEqual(OPENED_OVER_BLUETOOTH);
  });

  test('fetches a gate list that its database has lost', async () => {
    const { guest, sayPhrase } = await installSharedGate();
    guest.database.exec("UPDATE documents SET json = '{' WHERE key = 'gates'");
    await guest.restartApp();

    expect(await sayPhrase()).toEqual(OPENED_OVER_BLUETOOTH);
  });

  test('makes no request outside its cached hours', async () => {
    const { guest, sayPhrase } = await installSharedGate({
      dayStart: 60,
      dayEnd: 120,
    });
    const requestCount = guest.network.sentRouteNames.length;

    expect(await sayPhrase()).toMatchObject({ reason: 'outside_window' });
    expect(guest.network.sentRouteNames).toHaveLength(requestCount);
  });

  test('delivers a new relay time before the open', async () => {
    const { controller, sayPhrase, updateGate } = await installSharedGate();
    await updateGate({ relayMs: 5000 });

    expect(await sayPhrase()).toEqual(OPENED_OVER_BLUETOOTH);
    expect(controller.pulses).toMatchObject([{ durationMs: 5000 }]);
  });
});

describe('an online phone away from an online gate', () => {
  const AFTERNOON_HOURS = { dayStart: 14 * 60, dayEnd: 18 * 60 };

  async function installNarrowedShare(limits = AFTERNOON_HOURS) {
    const installation = await installWithClosedApp({ hasWifi: true });
    installation.guest.central.setRssi(null);
    await installation.updateShare(limits);
    return installation;
  }

  test.each([
    [
      AFTERNOON_HOURS,
      { reason: 'outside_window', schedules: [AFTERNOON_HOURS] },
    ],
    [
      { startsAt: formatDay(1) },
      { reason: 'not_started', startsAtMs: START_TIME_MS + DAY_MS },
    ],
  ])(
    'reports the new limits %j when the server refuses',
    async (limits, expectedOutcome) => {
      const { controller, sayPhrase } = await installNarrowedShare(limits);

      expect(await sayPhrase()).toMatchObject(expectedOutcome);
      expect(controller.pulses).toEqual([]);
    }
  );

  test('reports the new hours if the gate list arrives during the refresh', async () => {
    const { guest, sayPhrase } = await installNarrowedShare();
    const refreshStart = Promise.withResolvers();
    // A time sample lets the open request overtake the gate list.
    await guest.client.sendRequest('listGates', {});
    guest.network.interceptRequest = async (name, forwardRequest) => {
      if (name === 'refreshGrants') refreshStart.resolve();
      const output = await forwardRequest();
      if (name === 'listGates') await refreshStart.promise;
      return output;
    };

    expect(await sayPhrase()).toMatchObject({ reason: 'outside_window' });
  });

  test('reports a changed share by its deadline if the refresh hangs', async () => {
    const { guest, openGate } = await installNarrowedShare();
    guest.network.interceptRequest = (name, forwardRequest) =>
      name === 'refreshGrants' ? new Promise(() => {}) : forwardRequest();
    const deadlineMs = system.clock.getTimeMs() + 3000;

    expect(await openGate(guest, { isVoice: true, deadlineMs })).toMatchObject({
      reason: 'grant_outdated',
    });
    expect(system.clock.getTimeMs()).toBeLessThan(deadlineMs + 200);
  });
});

describe('an offline phone at an online gate', () => {
  const installSharedGate = (share) =>
    installWithClosedApp({ hasWifi: true, isAirplaneMode: true, share });

  test('renews an expired grant inside the open', async () => {
    const { sayPhrase, listEvents } = await installSharedGate();
    system.clock.setTimeMs(START_TIME_MS + 8 * DAY_MS);

    expect(await sayPhrase()).toEqual(OPENED_OVER_BLUETOOTH);
    await system.clock.advanceUntil(
      async () => (await listEvents()).length > 0
    );
    expect(await listEvents()).toMatchObject([{ result: 'opened' }]);
  });

  test('renews a grant older than a day after the open', async () => {
    const { controller, sayPhrase } = await installSharedGate();
    system.clock.setTimeMs(START_TIME_MS + 5 * DAY_MS);
    await sayPhrase();
    await system.clock.advanceTime(3000);
    controller.network.setAvailable(false);

    system.clock.setTimeMs(START_TIME_MS + 11 * DAY_MS);
    expect(await sayPhrase()).toEqual(OPENED_OVER_BLUETOOTH);
    system.clock.setTimeMs(START_TIME_MS + 13 * DAY_MS);
    expect(await sayPhrase()).toMatchObject({ reason: 'grant_expired' });
  });

  test("receives its share's extension, and later its end", async () => {
    const { sayPhrase, updateShare } = await installSharedGate({
      endsAt: formatDay(1),
    });
    await updateShare({ endsAt: formatDay(3) });

    system.clock.setTimeMs(START_TIME_MS + 2 * DAY_MS);
    expect(await sayPhrase()).toEqual(OPENED_OVER_BLUETOOTH);
    system.clock.setTimeMs(START_TIME_MS + 4 * DAY_MS);
    expect(await sayPhrase()).toMatchObject({ reason: 'share_ended' });
  });

  test('replaces a superseded grant, and follows its new hours', async () => {
    const { owner, sayPhrase, updateShare } = await installSharedGate();
    await updateShare({ dayStart: 14 * 60, dayEnd: 18 * 60 });
    await system.clock.advanceUntil(
      () => owner.getState().gates[0].isPolicyDelivered
    );

    expect(await sayPhrase()).toMatchObject({
      reason: 'outside_window',
      schedules: [{ dayStart: 14 * 60 }],
    });
    system.clock.setTimeMs(START_TIME_MS + 3 * HOUR_MS);
    expect(await sayPhrase()).toEqual(OPENED_OVER_BLUETOOTH);
  });

  test.each([
    ['revokeShare', 'access_revoked'],
    ['revokeDevice', 'device_revoked'],
  ])(
    'after %s fails with %s, with a valid or an expired grant',
    async (change, reason) => {
      const installation = await installSharedGate();
      const { owner, controller, sayPhrase } = installation;
      await installation[change]();
      await owner.client.synchronizeState();
      await system.clock.advanceUntil(
        () => owner.getState().gates[0].isPolicyDelivered
      );

      expect(await sayPhrase()).toMatchObject({ reason });
      system.clock.setTimeMs(START_TIME_MS + 8 * DAY_MS);
      expect(await sayPhrase()).toMatchObject({ reason });
      expect(controller.pulses).toEqual([]);
    }
  );
});

test.each([
  { hasWifi: false, isAirplaneMode: false, rssiDbm: -60 },
  { hasWifi: true, isAirplaneMode: true, rssiDbm: -60 },
  { hasWifi: true, isAirplaneMode: false, rssiDbm: null },
])(
  'a locked phone stops opening once its share becomes a guest share: %j',
  async ({ rssiDbm, ...options }) => {
    const { guest, controller, openGate, updateShare, owner } =
      await installWithClosedApp({ ...options, share: { role: 'family' } });
    const openLocked = () =>
      openGate(guest, { isVoice: true, isPhoneLocked: true });
    guest.central.setRssi(rssiDbm);
    expect(await openLocked()).toMatchObject({ status: 'opened' });
    await system.clock.advanceTime(3100);

    await updateShare({ role: 'guest' });
    await system.clock.advanceUntil(
      () => !options.hasWifi || owner.getState().gates[0].isPolicyDelivered
    );

    expect(await openLocked()).toMatchObject({ reason: 'phone_locked' });
    expect(controller.pulses).toHaveLength(1);
  }
);
