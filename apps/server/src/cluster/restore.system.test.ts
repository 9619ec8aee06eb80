// Needs pg_dump and pg_restore, at least as new as the PostgreSQL server.
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import {
  claimController,
  sendBluetoothCommand,
} from '@gatepost/dev-stand-ins/controller/direct-connection';
import { createSimulatedController } from '@gatepost/dev-stand-ins/controller/simulated-controller';
import { createTemporaryDatabase } from '@gatepost/dev-server/database';
import {
  DEFAULT_GATE_SETTINGS,
  shareGate,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import {
  listActivity,
  signOpenRequest,
  waitForGate,
} from '@gatepost/dev-server/realtime/gate-fixtures';
import { startDevServer } from '@gatepost/dev-server/start-dev-server';
import { startTestServer } from '@gatepost/dev-server/start-test-server';
import { waitUntil } from '@gatepost/dev-server/wait-until';
import { decodeBase64Url, encodeBase64Url } from '@gatepost/protocol';
import { afterEach, beforeEach, expect, test } from '@jest/globals';

const runProgram = promisify(execFile);
const REVOKED = { type: 'refused', reason: 'revoked' };
const SEQ_AFTER_BACKUP = 4;
let server,
  restoredDatabase,
  controller,
  gateId,
  owner,
  member,
  earlierRevokedMember;

async function claimGate() {
  const params = { id: controller.controllerId };
  await server.registerController(controller.registration);
  const { ticket, policy } = await owner.sendRequest('createClaimTicket', {
    params,
    body: DEFAULT_GATE_SETTINGS,
  });
  const receipt = claimController(controller, {
    ticket: decodeBase64Url(ticket),
    policy: decodeBase64Url(policy),
  });
  const body = { receipt: encodeBase64Url(receipt) };
  return (await owner.sendRequest('completeClaim', { params, body })).gate.id;
}

async function refreshGrant(account) {
  const [{ grants, policy }] = (
    await account.sendRequest('refreshGrants', { body: {} })
  ).gates;
  return {
    ...account,
    grant: decodeBase64Url(grants[0]),
    policy: decodeBase64Url(policy),
  };
}

async function addMember() {
  const account = await signInAccount(server);
  const shareId = await shareGate(owner, gateId, account);
  return refreshGrant({ ...account, shareId });
}

function revokeShare({ shareId }) {
  return owner.sendRequest('revokeShare', { params: { id: shareId } });
}

function openOverBluetooth(credentials) {
  const command = {
    type: 'open',
    requestId: crypto.randomUUID(),
    method: 'ble',
    userVerified: false,
    deadlineOffsetMs: 10_000,
  };
  return sendBluetoothCommand(controller, command, credentials);
}

async function carryAcknowledgement(command) {
  const { acknowledgement } = sendBluetoothCommand(
    controller,
    command,
    await refreshGrant(owner)
  );
  await owner.sendRequest('uploadControllerReports', {
    params: { id: controller.controllerId },
    body: { acknowledgement: encodeBase64Url(acknowledgement) },
  });
}

// Leaves the server restored at seq 1, and the controller offline at SEQ_AFTER_BACKUP.
beforeEach(async () => {
  server = await startTestServer();
  restoredDatabase = await createTemporaryDatabase();
  controller = createSimulatedController({
    controllerId: 'GP-RESTORE',
    hasEthernet: true,
  });
  owner = await signInAccount(server);
  gateId = await claimGate();
  member = await addMember();
  earlierRevokedMember = await addMember();
  await waitForGate(owner, { online: true, isPolicyDelivered: true });
  const { stdout: backup } = await runProgram(
    'pg_dump',
    ['--format=custom', server.databaseUrl],
    { encoding: 'buffer' }
  );

  await revokeShare(earlierRevokedMember);
  for (const relayMs of [2000, 1000]) {
    await owner.sendRequest('updateGate', {
      params: { id: gateId },
      body: { relayMs },
    });
  }
  await waitForGate(owner, { seq: SEQ_AFTER_BACKUP, isPolicyDelivered: true });
  controller.network.setAvailable(false);
  await server.stopServer();

  const restore = runProgram('pg_restore', [
    '--no-owner',
    '--single-transaction',
    '--dbname',
    restoredDatabase.url,
  ]);
  restore.child.stdin.end(backup);
  await restore;
  const { signingKey, port } = server;
  server = await startDevServer({
    databaseUrl: restoredDatabase.url,
    signingKey,
    port,
  });
});

afterEach(async () => {
  controller.cutPower();
  await server.stopServer();
  await restoredDatabase.dropDatabase();
});

test('existing phones and controllers work, and a revocation that the backup lacks stays in force', async () => {
  controller.network.setAvailable(true);
  await waitForGate(owner, {
    seq: SEQ_AFTER_BACKUP + 1,
    isPolicyDelivered: true,
  });

  const input = signOpenRequest(member, gateId, Date.now());
  expect(await member.sendRequest('openGate', input)).toEqual({
    result: 'opened',
  });
  expect(controller.pulses).toMatchObject([
    { requestId: input.body.requestId },
  ]);
  expect(
    await waitUntil(async () => (await listActivity(owner, gateId))[0])
  ).toMatchObject({ id: input.body.requestId });

  expect(openOverBluetooth(earlierRevokedMember)).toMatchObject(REVOKED);
  expect(
    await earlierRevokedMember.tryRequest(
      'openGate',
      signOpenRequest(earlierRevokedMember, gateId, Date.now())
    )
  ).toMatchObject({ status: 403, code: 'revoked' });
});

test('a later revocation reaches a controller whose seq is ahead of the backup', async () => {
  const { share } = await revokeShare(member);
  expect(share.revocation.isDelivered).toBe(false);
  expect(openOverBluetooth(member)).toMatchObject({ type: 'opened' });

  controller.network.setAvailable(true);
  await waitForGate(owner, {
    seq: SEQ_AFTER_BACKUP + 1,
    isPolicyDelivered: true,
  });
  expect(openOverBluetooth(member)).toMatchObject(REVOKED);
});

test("a later revocation reaches such a controller without a network, through the owner's phone", async () => {
  await revokeShare(member);

  await carryAcknowledgement({ type: 'get_status' });
  const { policy } = await refreshGrant(owner);
  await carryAcknowledgement({ type: 'deliver_policy', policy });

  expect(openOverBluetooth(member)).toMatchObject(REVOKED);
  // The backup recorded the controller as online, on an instance that is gone.
  expect(await waitForGate(owner, { online: false })).toMatchObject({
    isPolicyDelivered: true,
  });
});
