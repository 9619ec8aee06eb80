import { DAY_MS } from '@gatepost/protocol';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { DEFAULT_GATE } from '@gatepost/dev-stand-ins/phone/client/phone-flows';
import { createConnectionError } from '@gatepost/dev-stand-ins/phone/client/simulated-network';
import { injectFaults } from './link-faults.ts';
import { HOME_WIFI, startTestSystem } from './test-system.ts';

let system;
let owner;
let controller;
beforeEach(async () => {
  system = await startTestSystem();
  owner = await system.addPhone();
  controller = await system.addController();
});
afterEach(() => system.stopSystem());

function identifyController(phone = owner) {
  return system.clock.runUntilSettled(
    phone.client.identifyController(controller.controllerId)
  );
}

function verifySetupCode(target, setupCode) {
  return system.clock.runUntilSettled(
    owner.client.verifySetupCode(target, setupCode)
  );
}

function claimGate(target, wifi = null) {
  const setupCode = controller.getSnapshot().displayText;
  return system.clock.runUntilSettled(
    owner.client.claimGate({ target, setupCode, gate: DEFAULT_GATE, wifi })
  );
}

function updateWifi(gate, wifi) {
  return system.clock.runUntilSettled(owner.client.updateWifi(gate.id, wifi));
}

function failRoute(failingName, isForwarded) {
  owner.network.interceptRequest = async (name, forwardRequest) => {
    if (name !== failingName) return forwardRequest();
    if (isForwarded) await forwardRequest();
    throw createConnectionError(name);
  };
}

async function expectOneWorkingGate() {
  await system.clock.runUntilSettled(owner.client.synchronizeState());
  const { gates, places } = owner.getState();
  expect({ gates, places }).toMatchObject({
    gates: [{ name: 'Front gate' }],
    places: [{ name: 'Home' }],
  });
  owner.changeSettings({ isAirplaneMode: true });
  await system.clock.runUntilSettled(owner.client.openGate(gates[0].id));
  expect(controller.pulses).toHaveLength(1);
}

const INTERRUPTIONS = {
  'the ticket request': () => failRoute('createClaimTicket', false),
  'the ticket': () => failRoute('createClaimTicket', true),
  'the claim command': () =>
    injectFaults(owner, 'write_request', 'lose_request', 3),
  'the receipt': () => injectFaults(owner, 'read_response', 'lose_request', 3),
  'the completion request': () => failRoute('completeClaim', false),
  'the completion response': () => failRoute('completeClaim', true),
};

test.each(
  Object.keys(INTERRUPTIONS).flatMap((lostMessage) => [
    { lostMessage, isRestarted: false, wifi: HOME_WIFI },
    { lostMessage, isRestarted: true, wifi: null },
  ])
)(
  'a claim resumes after losing $lostMessage (isRestarted: $isRestarted)',
  async ({ lostMessage, isRestarted, wifi }) => {
    let result = await identifyController();
    INTERRUPTIONS[lostMessage]();
    expect(await claimGate(result.target, wifi)).toMatchObject({
      status: 'failed',
    });
    owner.network.interceptRequest = undefined;

    if (isRestarted) {
      await owner.restartApp();
      result = await identifyController();
    }
    if (result.status === 'identified') {
      result = await claimGate(result.target, wifi);
    }

    expect(result).toMatchObject({
      status: 'claimed',
      wifiStatus: wifi && 'connected',
    });
    await expectOneWorkingGate();
  }
);

test('a resumed claim needs no code, and delivers Wi-Fi that was left out before', async () => {
  const { target } = await identifyController();
  INTERRUPTIONS['the receipt']();
  await claimGate(target);

  const resumed = await identifyController();

  expect(resumed.target.needsSetupCode).toBe(false);
  expect(await claimGate(resumed.target, HOME_WIFI)).toMatchObject({
    wifiStatus: 'connected',
  });
});

test('a stored receipt completes the claim without the user', async () => {
  const { target } = await identifyController();
  INTERRUPTIONS['the completion request']();
  expect(await claimGate(target)).toMatchObject({
    reason: 'completion_pending',
  });
  expect(Object.values(owner.getState().pendingClaims)).toEqual([
    { gateName: 'Front gate', gateType: 'gate' },
  ]);
  await owner.stopApp();
  owner.network.interceptRequest = undefined;

  await owner.restartApp();

  await expectOneWorkingGate();
  expect(owner.getState().pendingClaims).toEqual({});
});

test("the code step does not report the user's own claim as another account's", async () => {
  const { target } = await identifyController();
  INTERRUPTIONS['the receipt']();
  expect(await claimGate(target)).toMatchObject({
    reason: 'claim_unconfirmed',
  });

  expect(await verifySetupCode(target, '000000')).toEqual({
    status: 'verified',
  });
});

test("an unused ticket does not make another account's claim look resumable", async () => {
  const { target } = await identifyController();
  INTERRUPTIONS['the claim command']();
  await claimGate(target);
  await system.installGate({ controller });

  const expectedFailure = { status: 'failed', reason: 'already_claimed' };
  expect(await identifyController()).toEqual(expectedFailure);
  expect(await verifySetupCode(target, '000000')).toEqual(expectedFailure);
});

test('concurrent setup calls for one controller all succeed', async () => {
  const { gate } = await system.installGate({
    owner,
    controller,
    hasWifi: true,
  });
  const { client } = owner;

  const results = await system.clock.runUntilSettled(
    Promise.all([
      client.readControllerId(controller.controllerId),
      client.scanWifiNetworks({ gateId: gate.id }),
      client.updateWifi(gate.id, { ...HOME_WIFI, ssid: 'Hone' }),
      client.readWifiReport(gate.id),
    ])
  );

  expect(results).toMatchObject([
    controller.controllerId,
    { networks: [{ ssid: HOME_WIFI.ssid, isSecured: true }] },
    { wifiStatus: 'network_not_found' },
    { report: { network: { ssid: HOME_WIFI.ssid }, update: { ssid: 'Hone' } } },
  ]);
});

test('the code is checked as people type it, and five wrong codes lock it', async () => {
  const { target } = await identifyController();
  const code = controller.getSnapshot().displayText;
  const arabicIndicCode = code.replace(
    /\d/g,
    (digit) => `${'٠١٢٣٤٥٦٧٨٩'[digit]} `
  );
  const wrongCode = code === '000000' ? '000001' : '000000';
  expect(await verifySetupCode(target, arabicIndicCode)).toEqual({
    status: 'verified',
  });

  for (let tryIndex = 0; tryIndex < 4; tryIndex += 1) {
    expect(await verifySetupCode(target, wrongCode)).toMatchObject({
      reason: 'wrong_code',
    });
  }
  expect(await verifySetupCode(target, wrongCode)).toEqual({
    status: 'failed',
    reason: 'code_locked',
    retryAfterMs: 30_000,
  });
});

test("another account's controller is refused until its button is pressed", async () => {
  const { owner: previousOwner } = await system.installGate({ controller });
  expect(await identifyController()).toEqual({
    status: 'failed',
    reason: 'already_claimed',
  });

  controller.pressResetButton();
  await claimGate((await identifyController()).target);

  await previousOwner.waitForState(({ gates }) => gates.length === 0);
  await expectOneWorkingGate();
});

test("a claim by the same owner after a reset keeps the gate and an offline member's access", async () => {
  const { gate, addMember, openGate } = await system.installGate({
    owner,
    controller,
  });
  const { member } = await addMember();
  member.changeSettings({ isAirplaneMode: true });
  controller.pressResetButton();
  expect(await openGate(owner)).toMatchObject({ reason: 'controller_reset' });

  expect(await claimGate((await identifyController()).target)).toMatchObject({
    gate: { id: gate.id },
  });
  expect(await openGate(member)).toMatchObject({ status: 'opened' });
});

test('a removed gate can be added again at once', async () => {
  const { gate } = await system.installGate({ owner, controller });
  await owner.client.sendRequest('removeGate', { params: { id: gate.id } });

  await claimGate((await identifyController()).target);

  await system.clock.advanceTime(5000);
  await expectOneWorkingGate();
});

test('an offline phone fails before it connects', async () => {
  owner.changeSettings({ isAirplaneMode: true });

  expect(await identifyController()).toEqual({
    status: 'failed',
    reason: 'offline',
  });
  expect(owner.central.counters.connectionCount).toBe(0);
});

test('Wi-Fi credentials reach the controller byte for byte, and no storage on the phone', async () => {
  const firstWifi = { ssid: "Bob's café ", password: `a+b=c"d' \\%20` };
  const secondWifi = { ssid: ' Bob’s 🏠', password: ' ＰＡＳＳ e\u0301 ' };
  controller.network.setVisibleNetworks([firstWifi, secondWifi]);

  const { gate, wifiStatus } = await claimGate(
    (await identifyController()).target,
    firstWifi
  );
  expect(wifiStatus).toBe('connected');
  expect(controller.network.getStoredCredentials()).toEqual(firstWifi);

  owner.changeSettings({ isAirplaneMode: true });
  expect(await updateWifi(gate, secondWifi)).toEqual({
    status: 'delivered',
    wifiStatus: 'connected',
  });
  expect(controller.network.getStoredCredentials()).toEqual(secondWifi);
  const rows = owner.database
    .prepare('SELECT json FROM documents UNION SELECT json FROM outbox')
    .all();
  expect(
    JSON.stringify([rows, [...owner.secureItems], owner.getState()])
  ).not.toMatch(/a\+b=c|ＰＡＳＳ/);
});

test('a wrong password and an absent network differ, and the gate works without Wi-Fi', async () => {
  // Without Wi-Fi, only the phone can correct a clock that left the factory wrong.
  controller.rtc.setSkew(30 * DAY_MS);
  const { target } = await identifyController();

  const { gate, wifiStatus } = await claimGate(target, {
    ...HOME_WIFI,
    password: 'incorrect',
  });

  expect(wifiStatus).toBe('wrong_password');
  expect(await updateWifi(gate, { ...HOME_WIFI, ssid: 'Hone' })).toMatchObject({
    wifiStatus: 'network_not_found',
  });
  await expectOneWorkingGate();
});

test('a Wi-Fi update reports why the controller did not receive it', async () => {
  const { gate } = await system.installGate({ owner, controller });
  controller.pressResetButton();
  expect(await updateWifi(gate, HOME_WIFI)).toEqual({
    status: 'failed',
    reason: 'controller_reset',
  });

  owner.central.setRssi(null);
  await system.clock.advanceTime(3100);
  expect(await updateWifi(gate, HOME_WIFI)).toEqual({
    status: 'failed',
    reason: 'out_of_range',
  });

  owner.changeSettings({ isBluetoothOn: false });
  expect(await updateWifi(gate, HOME_WIFI)).toEqual({
    status: 'failed',
    reason: 'bluetooth_off',
  });
});

test('a controller that gives no valid response to get_capabilities can be claimed', async () => {
  injectFaults(owner, 'read_response', 'lose_request', 3);

  const { target } = await identifyController();
  await claimGate(target);

  expect(target.capabilities).toEqual([]);
  await expectOneWorkingGate();
});
