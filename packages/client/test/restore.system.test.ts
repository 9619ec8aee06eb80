// Needs pg_dump and pg_restore, at least as new as the PostgreSQL server.
import { execFileSync } from 'node:child_process';
import { createTemporaryDatabase } from '@gatepost/dev-server/database';
import { startDevServer } from '@gatepost/dev-server/start-dev-server';
import { MINUTE_MS } from '@gatepost/protocol';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { startTestSystem } from './test-system.ts';

const EMAIL = 'owner@example.com';
const OUT_OF_RANGE = { isBluetoothOn: false };

let system, restoredDatabase, restoredServer, backup;
let owner, gate, member, shareId, addMember;

beforeEach(async () => {
  system = await startTestSystem();
  restoredDatabase = await createTemporaryDatabase();
  owner = await system.addPhone({ email: EMAIL });
  ({ gate, addMember } = await system.installGate({ owner }));
  owner.changeSettings(OUT_OF_RANGE);
  ({ member, shareId } = await addMember());
});

afterEach(async () => {
  await system.clock.runUntilSettled(restoredServer.stopServer());
  await system.stopSystem();
  await restoredDatabase.dropDatabase();
});

function takeBackup() {
  backup = execFileSync('pg_dump', [
    '--format=custom',
    system.server.databaseUrl,
  ]);
}

async function restoreBackup(...otherPhones) {
  for (const phone of [owner, member, ...otherPhones]) await phone.stopApp();
  const { clock, server } = system;
  await clock.runUntilSettled(server.stopServer());
  execFileSync('pg_restore', ['--no-owner', '--dbname', restoredDatabase.url], {
    input: backup,
  });
  clock.setTimeMs(clock.getTimeMs() + MINUTE_MS);
  restoredServer = await startDevServer({
    databaseUrl: restoredDatabase.url,
    signingKey: server.signingKey,
    port: server.port,
    clock,
  });
}

function revokeShare({ client }) {
  return client.revokeShares([{ id: shareId, gateId: gate.id }]);
}

async function isMemberRevoked() {
  await member.restartApp({ isAppInForeground: false });
  return (await member.client.sendRequest('listGates', {})).gates.length === 0;
}

test("another member's phone returns a lost revocation", async () => {
  const { member: otherMember } = await addMember();
  takeBackup();
  await revokeShare(owner);
  await otherMember.client.synchronizeState();
  await restoreBackup(otherMember);
  expect(await isMemberRevoked()).toBe(false);

  await otherMember.restartApp({ isAppInForeground: false });
  await otherMember.client.synchronizeState();

  expect(await isMemberRevoked()).toBe(true);
});

test("the owner's phone returns a lost removal", async () => {
  takeBackup();
  await owner.client.sendRequest('removeGate', { params: { id: gate.id } });
  await restoreBackup();

  await owner.restartApp();
  await owner.client.synchronizeState();

  expect(await isMemberRevoked()).toBe(true);
  await owner.waitForState(
    ({ gates, removedGates }) => !gates.length && removedGates.length
  );
});

test('a phone whose session the restore has lost returns its policy after sign-in', async () => {
  takeBackup();
  const phone = await system.addPhone({ email: EMAIL, settings: OUT_OF_RANGE });
  await revokeShare(phone);
  await restoreBackup(phone);

  await phone.restartApp();
  await phone.waitForState(({ session }) => session.cause === 'session_ended');
  await phone.restartApp();
  const code = await restoredServer.createSignInCode(EMAIL);
  await phone.client.signIn({ email: EMAIL, code });
  await phone.client.synchronizeState();

  expect(await isMemberRevoked()).toBe(true);
});

test.each([0, 3])(
  'a controller without Wi-Fi returns its policy through a phone, after %i later changes',
  async (changeCount) => {
    takeBackup();
    await owner.stopApp();
    const phone = await system.addPhone({ email: EMAIL });
    await revokeShare(phone);
    await system.clock.advanceUntil(
      () => phone.getState().gates[0].isPolicyDelivered
    );
    await restoreBackup(phone);
    await owner.restartApp();
    for (let index = 0; index < changeCount; index += 1) {
      await owner.client.sendRequest('updateGate', {
        params: { id: gate.id },
        body: { relayMs: 2000 + 1000 * index },
      });
    }
    await owner.client.synchronizeState();
    expect(await isMemberRevoked()).toBe(false);

    owner.changeSettings({ isBluetoothOn: true });
    await system.clock.advanceTime(5000);

    expect(await isMemberRevoked()).toBe(true);
  }
);

test("a lost policy's higher seq does not mark a new change as received", async () => {
  takeBackup();
  await owner.stopApp();
  const phone = await system.addPhone({ email: EMAIL });
  for (const relayMs of [2000, 3000]) {
    await phone.client.sendRequest('updateGate', {
      params: { id: gate.id },
      body: { relayMs },
    });
  }
  await system.clock.advanceUntil(
    () => phone.getState().gates[0].isPolicyDelivered
  );
  await restoreBackup(phone);
  await owner.restartApp();
  await revokeShare(owner);

  await owner.restartApp({ isAirplaneMode: true, isBluetoothOn: true });
  await system.clock.advanceTime(3000);

  expect(owner.getState().gates[0]).toMatchObject({
    isPolicyDelivered: false,
    undeliveredChanges: [{ kind: 'revocation' }],
  });
});
