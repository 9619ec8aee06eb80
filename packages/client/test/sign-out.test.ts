import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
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

function countRows({ database }) {
  return database
    .prepare(
      'SELECT (SELECT count(*) FROM documents) + (SELECT count(*) FROM outbox) AS rowCount'
    )
    .get().rowCount;
}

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

test('an offline sign-out leaves no account data in the database files', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'gatepost-phone-'));
  const readFiles = () =>
    readdirSync(directory)
      .map((name) => readFileSync(join(directory, name), 'latin1'))
      .join();
  const database = new DatabaseSync(join(directory, 'gatepost.db'));
  try {
    const { owner, gate, openGate } = await installGate({ database });
    const listRetainedTexts = () =>
      [EMAIL, gate.name, gate.id].filter((text) => readFiles().includes(text));
    owner.changeSettings({ isAirplaneMode: true });
    await openGate(owner);
    expect(listRetainedTexts()).toHaveLength(3);

    await owner.client.signOut();
    await system.clock.advanceTime(5000);

    expect(listRetainedTexts()).toEqual([]);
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
  expect(lostPhone.secureItems.size).toBe(0);
  expect(
    lostPhone.database.prepare('SELECT key FROM documents ORDER BY key').all()
  ).toMatchObject([{ key: 'lastSignOut' }, { key: 'policiesToReturn' }]);
});

test('deleting the account erases the phone', async () => {
  const { owner } = await installGate();

  await system.clock.runUntilSettled(owner.client.deleteAccount());

  expect(owner.getState().session).toEqual({
    status: 'signed_out',
    cause: null,
  });
  expect([countRows(owner), owner.secureItems.size]).toEqual([0, 0]);
});

test('the phone is erased before any request, so a hung server delays nothing', async () => {
  const { owner, openGate } = await installGate();
  owner.network.interceptRequest = () => new Promise(() => {});
  await openGate(owner);

  void owner.client.signOut();
  await owner.waitForState(({ session }) => session.status === 'signed_out');

  expect([countRows(owner), owner.secureItems.size]).toEqual([0, 0]);
});
