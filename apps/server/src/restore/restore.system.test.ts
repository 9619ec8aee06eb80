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
  createGate,
  createPendingShare,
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
import { DAY_MS, decodeBase64Url, encodeBase64Url } from '@gatepost/protocol';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { sendQueuedMails } from '../mail/mail-queue.ts';

const runProgram = promisify(execFile);
const REVOKED = { type: 'refused', reason: 'revoked' };
let server, restoredDatabase, controller, gateId, endsAt;
let owner, lostPhone, member, revokedMember, narrowedMember;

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
  const shareId = await shareGate(owner, gateId, account, { role: 'family' });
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

async function relayAcknowledgement(command) {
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

// Leaves the server restored, and the controller offline with the lost policy.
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
  revokedMember = await addMember();
  narrowedMember = await addMember();
  lostPhone = await refreshGrant(
    await signInAccount(server, { email: owner.user.email })
  );
  await createGate(server, owner);
  await waitForGate(owner, { online: true, isPolicyDelivered: true });
  const { stdout: backup } = await runProgram(
    'pg_dump',
    ['--format=custom', server.databaseUrl],
    { encoding: 'buffer' }
  );

  endsAt = new Date(Date.now() + DAY_MS).toISOString();
  await revokeShare(revokedMember);
  await owner.sendRequest('revokeDevice', {
    params: { id: lostPhone.device.id },
  });
  await owner.sendRequest('updateShare', {
    params: { id: narrowedMember.shareId },
    body: { endsAt },
  });
  const { gate } = await owner.sendRequest('updateGate', {
    params: { id: gateId },
    body: { guestBiometric: true },
  });
  await waitForGate(owner, { seq: gate.seq, isPolicyDelivered: true });
  member = await refreshGrant(member);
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

async function connectController() {
  controller.network.setAvailable(true);
  await waitForGate(owner, { guestBiometric: true, isPolicyDelivered: true });
}

test.each([
  ['the controller', connectController],
  [
    'a controller whose seq the server has passed',
    async () => {
      for (let relayMs = 2000; relayMs < 9000; relayMs += 1000) {
        await lostPhone.sendRequest('updateGate', {
          params: { id: gateId },
          body: { relayMs },
        });
      }
      await connectController();
    },
  ],
  [
    "a member's phone",
    () =>
      member.sendRequest('returnPolicy', {
        body: { policy: encodeBase64Url(member.policy) },
      }),
  ],
])(
  'the policy that %s returns restores every restriction',
  async (_name, returnPolicy) => {
    const unauthorizedMember = await signInAccount(server);
    await shareGate(lostPhone, gateId, unauthorizedMember);
    const { share } = await createPendingShare(owner, gateId);

    await returnPolicy();

    expect(await lostPhone.tryRequest('listGates')).toMatchObject({
      code: 'session_ended',
    });
    for (const account of [revokedMember, unauthorizedMember]) {
      expect(await account.sendRequest('refreshGrants')).toMatchObject({
        gates: [],
        endedAccess: [{ reason: 'revoked' }],
      });
    }
    expect((await narrowedMember.sendRequest('listGates')).gates).toMatchObject(
      [
        {
          guestBiometric: true,
          shares: [{ endsAt }],
          restoredAt: expect.any(String),
        },
      ]
    );
    const { shares } = await owner.sendRequest('listShares', {
      params: { id: gateId },
    });
    expect(shares.find(({ id }) => id === share.id).status).toBe('pending');
  }
);

test('the controller refuses the grants issued between the restore and the return', async () => {
  const revokedCredentials = await refreshGrant(revokedMember);
  const wideCredentials = await refreshGrant(narrowedMember);

  await connectController();

  expect(openOverBluetooth(revokedCredentials)).toMatchObject(REVOKED);
  expect(openOverBluetooth(wideCredentials).type).toBe('refused');
  expect(openOverBluetooth(await refreshGrant(narrowedMember)).type).toBe(
    'opened'
  );
});

test('an owner of two gates gets one e-mail, and a member gets none', async () => {
  const secondInstance = await startDevServer({
    databaseUrl: restoredDatabase.url,
    signingKey: server.signingKey,
  });
  await secondInstance.stopServer();

  await sendQueuedMails(server.context);

  expect(server.inbox.listMessages()).toMatchObject([
    { to: owner.user.email, text: expect.stringContaining('Share screen') },
  ]);
});

test('existing phones open, and a later revocation reaches the controller', async () => {
  await connectController();
  await waitForGate(owner, { online: true });
  const input = signOpenRequest(member, gateId, Date.now());
  expect(await member.sendRequest('openGate', input)).toEqual({
    result: 'opened',
  });
  expect(
    await waitUntil(async () => (await listActivity(owner, gateId))[0])
  ).toMatchObject({ id: input.body.requestId });

  const { access } = await revokeShare(member);
  await waitForGate(owner, {
    seq: access.gates[0].seq,
    isPolicyDelivered: true,
  });

  expect(openOverBluetooth(member)).toMatchObject(REVOKED);
});

test("a later revocation reaches a controller without a network, through the owner's phone", async () => {
  await revokeShare(member);

  await relayAcknowledgement({ type: 'get_status' });
  const { policy } = await refreshGrant(owner);
  await relayAcknowledgement({ type: 'deliver_policy', policy });

  expect(openOverBluetooth(member)).toMatchObject(REVOKED);
  // The backup recorded the controller as online, on an instance that no longer exists.
  expect(await waitForGate(owner, { id: gateId, online: false })).toMatchObject(
    {
      isPolicyDelivered: true,
    }
  );
});
