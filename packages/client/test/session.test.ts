import { MINUTE_MS } from '@gatepost/protocol';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { invalidateSecureItems } from '@gatepost/dev-stand-ins/phone/devices/fake-secure-store';
import { createTestPhone } from '@gatepost/dev-stand-ins/phone/client/create-test-phone';
import { wrapNodeDatabase } from '@gatepost/dev-stand-ins/phone/client/node-sqlite-database';
import { createConnectionError } from '@gatepost/dev-stand-ins/phone/client/simulated-network';
import { startTestSystem } from './test-system.ts';

const EMAIL = 'owner@example.com';

let system;
beforeEach(async () => {
  system = await startTestSystem();
});
afterEach(() => system.stopSystem());

async function installGate(phoneOptions = {}) {
  return system.installGate({
    owner: await system.addPhone({ email: EMAIL, ...phoneOptions }),
  });
}

test('a cold start opens a cached gate while every request is still pending', async () => {
  const { owner, gate, openGate } = await installGate();
  owner.network.interceptRequest = () => new Promise(() => {});

  await owner.restartApp();

  expect(owner.getState()).toMatchObject({
    gates: [{ id: gate.id }],
    places: [{ name: 'Home' }],
  });
  expect(await openGate(owner)).toEqual({
    status: 'opened',
    transport: 'bluetooth',
  });
});

test('a second phone gets every gate, and both open offline', async () => {
  const { owner, controller, openGate } = await installGate();
  const secondPhone = await system.addPhone({
    email: EMAIL,
    platform: 'android',
  });

  for (const phone of [owner, secondPhone]) {
    phone.changeSettings({ isAirplaneMode: true });
    expect(await openGate(phone)).toMatchObject({ status: 'opened' });
    await system.clock.advanceTime(3000);
  }
  expect(controller.pulses).toHaveLength(2);
});

test('a reinstalled app deletes the remaining keychain item, and signing in restores the gate', async () => {
  const { owner, openGate } = await installGate();
  await owner.stopApp();
  owner.database.exec(
    'DROP TABLE documents; DROP TABLE outbox; PRAGMA user_version = 0'
  );

  await owner.restartApp();
  expect(owner.getState().session).toEqual({
    status: 'signed_out',
    cause: null,
  });
  expect(owner.secureItems.size).toBe(0);

  await system.signIn(owner, EMAIL);
  expect(await openGate(owner)).toMatchObject({ status: 'opened' });
});

test.each(['ios', 'android'])(
  'unreadable secure storage on %s leads to a sign-in with a new key',
  async (platform) => {
    const { owner, openGate } = await installGate({ platform });
    const { deviceId } = owner.getState().session;
    invalidateSecureItems(owner.secureItems);

    await owner.restartApp();
    expect(owner.getState()).toMatchObject({
      session: { status: 'signed_out', cause: 'credentials_lost' },
      gates: [],
    });
    expect(await openGate(owner)).toMatchObject({ reason: 'signed_out' });

    await system.signIn(owner, EMAIL);
    expect(owner.getState().session.deviceId).not.toBe(deviceId);
    expect(await openGate(owner)).toMatchObject({ status: 'opened' });
  }
);

test('secure storage that is only locked causes no sign-out', async () => {
  const { owner, openGate } = await installGate();
  const { session } = owner.getState();

  await owner.restartApp({
    isLocked: true,
    isBeforeFirstUnlock: true,
    isAppInForeground: false,
  });
  expect(await openGate(owner)).toMatchObject({ reason: 'phone_locked' });

  owner.changeSettings({ isLocked: false, isBeforeFirstUnlock: false });
  expect(await openGate(owner)).toMatchObject({ status: 'opened' });
  expect(owner.getState().session).toEqual(session);
});

test("a later release's database is refused and left untouched", async () => {
  const { owner } = await installGate();
  await owner.stopApp();
  const selectDocuments = owner.database.prepare('SELECT * FROM documents');
  const documents = selectDocuments.all();
  owner.database.exec('PRAGMA user_version = 1000');

  await owner.restartApp();

  expect(owner.getState().session).toEqual({ status: 'update_required' });
  await expect(
    owner.client.signIn({ email: EMAIL, code: '000000' })
  ).rejects.toThrow('update_required');
  expect(selectDocuments.all()).toEqual(documents);
  expect(owner.secureItems.size).toBe(1);
});

test('a pasted link is held through a restart and sign-in, until it is accepted', async () => {
  const { owner, gate, openGate } = await installGate();
  const { link } = await owner.client.sendRequest('createShare', {
    params: { id: gate.id },
    body: { label: 'Ann', role: 'family' },
  });
  const phone = await system.addPhone();
  await phone.client.signOut();

  expect(
    await phone.client.holdShareLink(`Here is my gate (${link}). See you!`)
  ).toBe(true);
  expect(await phone.client.holdShareLink('See you!')).toBe(false);
  await phone.restartApp();
  await system.signIn(phone);
  await phone.client.sendRequest('acceptShare', {
    body: { token: phone.getState().heldShareTokens[0] },
  });

  await phone.restartApp({ isAirplaneMode: true });
  expect(phone.getState().heldShareTokens).toEqual([]);
  expect(await openGate(phone)).toMatchObject({ status: 'opened' });
});

test('each saved change is cached, even if the next request fails', async () => {
  const { owner, gate } = await installGate();
  const { sendRequest } = owner.client;
  owner.network.interceptRequest = (name, forwardRequest) =>
    name === 'listGates'
      ? Promise.reject(createConnectionError(name))
      : forwardRequest();

  const { place } = await sendRequest('createPlace', { body: { name: 'Frm' } });
  await sendRequest('renamePlace', {
    params: { id: place.id },
    body: { name: 'Farm' },
  });
  await sendRequest('reorderPlaces', { body: { placeIds: [place.id] } });
  expect(owner.getState().places).toMatchObject([
    { name: 'Farm' },
    { name: 'Home' },
  ]);
  await sendRequest('updateGate', {
    params: { id: gate.id },
    body: { name: 'Barn', placeId: place.id },
  });
  await sendRequest('deletePlace', { params: { id: gate.placeId } });
  await sendRequest('updateAccount', { body: { displayName: 'Olivia' } });

  await owner.restartApp();
  expect(owner.getState()).toMatchObject({
    gates: [{ name: 'Barn' }],
    places: [{ name: 'Farm' }],
    session: { user: { displayName: 'Olivia' } },
  });
});

test('a network change while the database opens is not lost', async () => {
  const opening = Promise.withResolvers();
  const phone = createTestPhone({
    serverUrl: system.server.url,
    central: system.radio.createCentral(),
    clock: system.clock,
    settings: { isAirplaneMode: true },
    overrides: { openDatabase: () => opening.promise },
  });

  phone.changeSettings({ isAirplaneMode: false });
  opening.resolve(wrapNodeDatabase(phone.database));
  await phone.client.waitUntilLoaded();

  expect(phone.getState().isOnline).toBe(true);
});

test('several links are held once each, in order, until each is released', async () => {
  const phone = await system.addPhone();
  const tokens = ['A'.repeat(43), 'E'.repeat(43)];
  await phone.client.signOut();

  for (const token of [...tokens, tokens[0]]) {
    await phone.client.holdShareLink(`${system.server.url}/s#${token}`);
  }
  await phone.restartApp();
  await system.signIn(phone);
  expect(phone.getState().heldShareTokens).toEqual(tokens);

  await phone.client.releaseShareLink(tokens[0]);
  expect(phone.getState().heldShareTokens).toEqual([tokens[1]]);
});

test('a sign-in resumes at the code step for as long as the code is valid', async () => {
  const phone = await system.addPhone();
  await phone.client.signOut();
  await phone.client.requestSignInCode(EMAIL);
  const code = await system.server.inbox.waitForCode(EMAIL);

  await phone.restartApp();
  await phone.client.signIn({ ...phone.getState().pendingSignIn, code });
  expect(phone.getState()).toMatchObject({
    session: { user: { email: EMAIL } },
    pendingSignIn: null,
  });

  await phone.client.signOut();
  await phone.client.requestSignInCode(EMAIL);
  system.clock.setTimeMs(system.clock.getTimeMs() + 10 * MINUTE_MS);
  await phone.restartApp();
  expect(phone.getState().pendingSignIn).toBeNull();
});
