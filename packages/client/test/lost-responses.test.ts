import { extractShareToken } from '@gatepost/api-schema';
import { createFakePushChannel } from '@gatepost/dev-stand-ins/phone/client/fake-push-channel';
import { shareGate } from '@gatepost/dev-stand-ins/phone/client/phone-flows';
import { createConnectionError } from '@gatepost/dev-stand-ins/phone/client/simulated-network';
import { afterEach, beforeEach, describe, expect, test } from '@jest/globals';
import { startTestSystem } from './test-system.ts';

const EMAIL = 'owner@example.com';

let system;
beforeEach(async () => {
  system = await startTestSystem();
});
afterEach(() => system.stopSystem());

/** Without push, only the client's own requests can update its state. */
function addPhone(email) {
  return system.addPhone({
    email,
    overrides: { pushChannel: createFakePushChannel() },
  });
}

function disconnectAfterResponse({ network }, routeName) {
  let isConnected = true;
  network.interceptRequest = async (name, forwardRequest) => {
    const response = isConnected && (await forwardRequest());
    if (!isConnected) throw createConnectionError(name);
    isConnected = name !== routeName;
    return response;
  };
}

function loseResponses({ network }, routeName, lossCount) {
  network.interceptRequest = async (name, forwardRequest) => {
    if (name !== routeName || lossCount-- <= 0) return forwardRequest();
    await Promise.allSettled([forwardRequest()]);
    throw createConnectionError(name);
  };
}

describe('a network failure straight after a response', () => {
  test('leaves a claimed gate and an accepted share usable offline', async () => {
    const owner = await addPhone();
    const member = await addPhone();
    disconnectAfterResponse(owner, 'completeClaim');
    disconnectAfterResponse(member, 'acceptShare');

    const { gate, openGate } = await system.installGate({ owner });
    await owner.restartApp();
    expect(await openGate(owner)).toMatchObject({ status: 'opened' });

    owner.network.interceptRequest = undefined;
    await shareGate({ owner, member, gateId: gate.id });
    await member.restartApp();
    expect(await openGate(member)).toMatchObject({ status: 'opened' });
  });

  test.each(['revokeShare', 'revokeDevice'])(
    'does not stop the policy of %s from reaching a gate without Wi-Fi',
    async (routeName) => {
      const owner = await addPhone(EMAIL);
      const { controller, addMember, openGate } = await system.installGate({
        owner,
      });
      const { member, shareId } = await addMember();
      const phone =
        routeName === 'revokeShare' ? member : await addPhone(EMAIL);
      const id = phone === member ? shareId : phone.getState().session.deviceId;
      phone.changeSettings({ isAirplaneMode: true });
      disconnectAfterResponse(owner, routeName);

      await owner.client.sendRequest(routeName, { params: { id } });
      await owner.restartApp();
      await system.clock.advanceTime(3000);

      expect(await openGate(phone)).toMatchObject({ status: 'failed' });
      expect(controller.pulses).toEqual([]);
    }
  );
});

test('a failed write stores no part of a response', async () => {
  const { owner, gate } = await system.installGate();
  const member = await addPhone();
  member.database.exec(
    `CREATE TRIGGER fail_write BEFORE INSERT ON documents
     WHEN NEW.key = 'credentials' BEGIN SELECT RAISE(ABORT, 'disk is full'); END`
  );

  await shareGate({ owner, member, gateId: gate.id });
  await member.restartApp({ isAirplaneMode: true });

  expect(member.getState()).toMatchObject({
    gates: [],
    heldShareTokens: [expect.any(String)],
  });
  expect(member.reportedErrors.splice(0)).not.toEqual([]);
});

test('an unknown outcome is reported as such, and the state is read back', async () => {
  const { owner, gate } = await system.installGate({ owner: await addPhone() });
  const setFace = (guestBiometric) =>
    owner.client.sendRequest('updateGate', {
      params: { id: gate.id },
      body: { guestBiometric },
    });
  await setFace(true);
  loseResponses(owner, 'updateGate', Infinity);

  await expect(setFace(false)).rejects.toMatchObject({
    isOutcomeUnknown: true,
  });
  await owner.waitForState(({ gates }) => !gates[0].guestBiometric);

  owner.changeSettings({ isAirplaneMode: true });
  await owner.waitForState(({ isOnline }) => !isOnline);
  await expect(setFace(false)).rejects.toMatchObject({
    isOutcomeUnknown: true,
  });
  await expect(setFace(true)).rejects.toMatchObject({
    isOutcomeUnknown: false,
  });
});

describe.each([
  ['the automatic repeat', 1],
  ['Retry', 2],
])('after a lost response, %s has one effect', (_name, lossCount) => {
  async function runWithRetry(phone, routeName, runAction) {
    loseResponses(phone, routeName, lossCount);
    if (lossCount > 1) {
      await expect(runAction()).rejects.toMatchObject({
        isOutcomeUnknown: true,
      });
    }
    return runAction();
  }

  test('for New place, New share and New link', async () => {
    const { owner, gate } = await system.installGate({
      owner: await addPhone(),
    });
    const sendWithRetry = (name, input) =>
      runWithRetry(owner, name, () => owner.client.sendRequest(name, input));
    const params = { id: gate.id };

    await sendWithRetry('createPlace', { body: { name: 'Farm' } });
    const { share } = await sendWithRetry('createShare', {
      params,
      body: { label: 'Ann', role: 'family' },
    });
    const { link } = await sendWithRetry('replaceShareLink', {
      params: { id: share.id },
    });
    const { client } = await addPhone();
    await client.sendRequest('acceptShare', {
      body: { token: extractShareToken(link) },
    });

    expect(owner.getState().places).toMatchObject([
      { name: 'Home' },
      { name: 'Farm' },
    ]);
    expect(
      await owner.client.sendRequest('listShares', { params })
    ).toMatchObject({
      shares: [{ id: share.id, status: 'active' }],
    });
  });

  test('for a sign-in code, also across a restart', async () => {
    const phone = await addPhone(EMAIL);
    await phone.client.signOut();
    await phone.client.requestSignInCode(EMAIL);
    const code = await system.server.createSignInCode(EMAIL);

    await runWithRetry(phone, 'verifySignInCode', async () => {
      await phone.restartApp();
      return phone.client.signIn({ email: EMAIL, code });
    });

    expect(await phone.client.sendRequest('listDevices', {})).toMatchObject({
      devices: [{ id: phone.getState().session.deviceId }],
    });
  });
});

test('a lost response to Delete account is a success', async () => {
  const phone = await addPhone();
  loseResponses(phone, 'deleteAccount', 1);

  await phone.client.deleteAccount();

  expect(phone.getState().session).toEqual({
    status: 'signed_out',
    cause: null,
  });
});

test('a gate list that predates a change does not undo it', async () => {
  const { owner, gate } = await system.installGate({ owner: await addPhone() });
  await owner.client.synchronizeState();
  const names = [];
  owner.network.interceptRequest = async (name, forwardRequest) => {
    const response = await forwardRequest();
    if (name !== 'listGates') return response;
    owner.network.interceptRequest = undefined;
    await owner.client.sendRequest('updateGate', {
      params: { id: gate.id },
      body: { name: 'Barn' },
    });
    owner.client.store.subscribe(({ gates }) => names.push(gates[0].name));
    return response;
  };

  await owner.client.synchronizeState();

  expect(owner.getState().gates[0].name).toBe('Barn');
  expect(names).not.toContain(gate.name);
});
