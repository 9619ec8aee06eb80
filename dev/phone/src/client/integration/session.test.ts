import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { invalidateSecureItems } from '../../devices/fake-secure-store.ts';
import { createConnectionError } from '../simulated-network.ts';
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

function countRows({ database }) {
  return database
    .prepare(
      'SELECT (SELECT count(*) FROM documents) + (SELECT count(*) FROM outbox) AS rowCount'
    )
    .get().rowCount;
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

test('a reinstalled app deletes the surviving keychain item, and signing in restores the gate', async () => {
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
  const rowCount = countRows(owner);
  owner.database.exec('PRAGMA user_version = 2');

  await owner.restartApp();

  expect(owner.getState().session).toEqual({ status: 'update_required' });
  await expect(system.signIn(owner, EMAIL)).rejects.toThrow('update_required');
  expect(countRows(owner)).toBe(rowCount);
  expect(owner.secureItems.size).toBe(1);
});

test('sign-out uploads pending events and revokes the device', async () => {
  const { owner, addMember, openGate, listEvents } = await installGate();
  owner.central.setRssi(null);
  const email = 'member@example.com';
  const { member } = await addMember({}, { email });
  member.network.interceptRequest = (name) =>
    Promise.reject(createConnectionError(name));
  await openGate(member);
  member.network.interceptRequest = undefined;

  await member.client.signOut();

  expect(await listEvents()).toMatchObject([{ result: 'opened' }]);
  expect(member.getState().session).toEqual({
    status: 'signed_out',
    cause: null,
  });
  await system.signIn(member, email);
  expect(
    (await member.client.sendRequest('listDevices', {})).devices
  ).toHaveLength(1);
});

test('an offline sign-out leaves no trace in the database files', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'gatepost-phone-'));
  const readFiles = () =>
    readdirSync(directory)
      .map((name) => readFileSync(join(directory, name), 'latin1'))
      .join();
  const database = new DatabaseSync(join(directory, 'gatepost.db'));
  try {
    const { owner, gate, openGate } = await installGate({ database });
    const listTraces = () =>
      [EMAIL, gate.name, gate.id].filter((text) => readFiles().includes(text));
    owner.changeSettings({ isAirplaneMode: true });
    await openGate(owner);
    expect(listTraces()).toHaveLength(3);

    await owner.client.signOut();
    await system.clock.advanceTime(5000);

    expect(listTraces()).toEqual([]);
    expect(owner.secureItems.size).toBe(0);
    expect(owner.central.getOpenLinkCount()).toBe(0);
    expect(JSON.stringify(owner.getState())).not.toContain(gate.id);
  } finally {
    database.close();
    rmSync(directory, { recursive: true });
  }
});

test('a response that arrives after sign-out does not reach the next account', async () => {
  const { owner } = await installGate();
  const arrival = Promise.withResolvers();
  const delivery = Promise.withResolvers();
  owner.network.interceptRequest = async (name, forwardRequest) => {
    const response = await forwardRequest();
    if (name !== 'listGates') return response;
    owner.network.interceptRequest = undefined;
    arrival.resolve();
    return delivery.promise.then(() => response);
  };
  const synchronization = owner.client.synchronizeState();
  await arrival.promise;

  await system.clock.runUntilSettled(owner.client.signOut());
  await system.signIn(owner);
  delivery.resolve();
  await synchronization;

  expect(owner.getState().gates).toEqual([]);
  await owner.restartApp({ isAirplaneMode: true });
  expect(owner.getState().gates).toEqual([]);
});

test('a lost phone that is signed out from another erases itself', async () => {
  const { owner: lostPhone } = await installGate();
  const newPhone = await system.addPhone({ email: EMAIL });

  await newPhone.client.sendRequest('revokeDevice', {
    params: { id: lostPhone.getState().session.deviceId },
  });
  await lostPhone.waitForState(
    ({ session }) => session.status === 'signed_out'
  );

  expect(lostPhone.getState().session.cause).toBe('session_ended');
  expect([countRows(lostPhone), lostPhone.secureItems.size]).toEqual([0, 0]);
});

test('deleting the account erases the phone', async () => {
  const { owner } = await installGate();

  await owner.client.sendRequest('deleteAccount', {});

  expect(owner.getState().session).toEqual({
    status: 'signed_out',
    cause: null,
  });
  expect([countRows(owner), owner.secureItems.size]).toEqual([0, 0]);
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
    body: { token: phone.getState().heldShareToken },
  });

  await phone.restartApp({ isAirplaneMode: true });
  expect(phone.getState().heldShareToken).toBeNull();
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
