// base-protocol-documents.json was recorded from release 1.0.0, by the scenario below.
import { readFileSync } from 'node:fs';
import { createApiCaller } from '@gatepost/dev-server/api-caller';
import {
  DEFAULT_GATE_SETTINGS,
  obtainReceipt,
  shareGate,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import {
  createOnlineGate,
  signOpenRequest,
  waitForGate,
} from '@gatepost/dev-server/realtime/gate-fixtures';
import { createScriptedController } from '@gatepost/dev-server/realtime/scripted-controller';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import { encodeBase64Url } from '@gatepost/protocol';
import { nodePrimitives } from '@gatepost/protocol/node-primitives';
import { expect, test } from '@jest/globals';

const fillBytes = (value, length = 32) => new Uint8Array(length).fill(value);
const createId = (digit) =>
  '00000000-0000-0000-0000-000000000000'.replaceAll('0', digit);
const convertToHex = (text) => Buffer.from(text, 'base64url').toString('hex');

const GATE_ID = createId('a');
const SHARE_ID = createId('b');

const server = setUpTestServer({
  variables: {
    SIGNING_KEY: encodeBase64Url(fillBytes(1)),
    PUBLIC_URL: 'https://gates.example.com',
  },
});

function runQuery(text, values) {
  return server.context.database.$client.query(text, values);
}

async function insertAccount(digit) {
  const [userId, deviceId] = [createId(digit), createId(digit + 1)];
  const deviceSigner = nodePrimitives.createSigner(fillBytes(digit));
  const sessionToken = `session-${digit}`;
  await runQuery(
    `insert into users (id, email, display_name, created_at) values ($1, $2, 'Name', now())`,
    [userId, `${digit}@example.com`]
  );
  await runQuery(
    `insert into devices (id, user_id, public_key, name, session_token_hash, created_at)
    values ($1, $2, $3, 'Phone', sha256($4), now())`,
    [deviceId, userId, deviceSigner.publicKey, sessionToken]
  );
  return { ...createApiCaller(server.url, sessionToken), userId, deviceSigner };
}

/** Returns every document that a controller receives, in hexadecimal. */
async function runScenario() {
  const [owner, guest] = [await insertAccount(2), await insertAccount(4)];
  const signer = nodePrimitives.createSigner(fillBytes(6));
  const identity = {
    id: 'GP-0001',
    signer,
    publicKey: signer.publicKey,
    encryptionPublicKey: fillBytes(7),
  };
  const params = { id: GATE_ID };
  await server.registerController(identity);
  await runQuery(
    `insert into pending_claims (owner_id, controller_id, gate_id, place_name, name, type, relay_ms, time_zone)
    values ($1, $2, $3, 'Home', 'Gate', 'gate', 1000, 'UTC')`,
    [owner.userId, identity.id, GATE_ID]
  );
  const { ticket, policy } = await owner.sendRequest('createClaimTicket', {
    params: { id: identity.id },
    body: DEFAULT_GATE_SETTINGS,
  });

  const controller = createScriptedController(
    identity,
    await obtainReceipt(owner, identity)
  );
  const connection = await controller.openSocket(server.url);
  const frames = new Set();
  connection.socket.on('message', (frame) => frames.add(frame.toString('hex')));
  await connection.sendProof({ controllerNonce: fillBytes(8, 16) });
  await connection.acceptPolicy();
  await waitForGate(owner, { online: true });

  await runQuery(
    `insert into shares (id, gate_id, created_by, recipient_id, label, role, token_hash, status,
      link_expires_at, created_at, weekdays, day_start, day_end)
    values ($1, $2, $3, $4, 'Guest', 'guest', '', 'active', now(), now(), 31, 480, 1080)`,
    [SHARE_ID, GATE_ID, owner.userId, guest.userId]
  );
  await owner.sendRequest('updateGate', {
    params,
    body: { relayMs: 5000, guestBiometric: true },
  });
  await connection.acceptPolicy();
  const grants = [];
  for (const account of [owner, guest]) {
    const { gates } = await account.sendRequest('refreshGrants');
    grants.push(...gates[0].grants.map(convertToHex));
    const input = signOpenRequest(account, GATE_ID, server.clock.getTimeMs(), {
      requestId: account.userId,
      userVerified: true,
    });
    await Promise.all([
      account.sendRequest('openGate', input),
      connection.answerCommand(),
    ]);
  }

  connection.sendMessage({ type: 'time_request', nonce: fillBytes(9, 16) });
  await connection.takeMessage('time');
  connection.sendMessage({
    type: 'events',
    batch: controller.signEventBatch({ userId: owner.userId }),
  });
  await connection.takeMessage('events_acknowledged');
  await owner.sendRequest('revokeShare', { params: { id: SHARE_ID } });
  await connection.acceptPolicy();
  await guest.sendRequest('endSession');
  await connection.acceptPolicy();
  await owner.sendRequest('removeGate', { params });
  await connection.acceptPolicy();

  // The server's nonce is random, and so is the signature that covers it.
  const nonce = Buffer.from(connection.messages[0].serverNonce).toString('hex');
  const isHandshake = (frame) => frame.includes(nonce);
  return {
    claim: [ticket, policy].map(convertToHex),
    grants,
    serverProof: [...frames]
      .findLast(isHandshake)
      .replace(nonce, '<nonce>')
      .slice(0, -128),
    frames: [...frames].filter((frame) => !isHandshake(frame)),
  };
}

test('a controller without capabilities receives the bytes that release 1.0.0 sent', async () => {
  const fixtureUrl = new URL('base-protocol-documents.json', import.meta.url);
  expect(await runScenario()).toEqual(
    JSON.parse(readFileSync(fixtureUrl, 'utf8'))
  );
});

test('it receives no extension, also on a gate that uses the newer settings', async () => {
  const { gateId, owner, connection } = await createOnlineGate(server, {
    motorInput: 'toggle',
  });
  const member = await signInAccount(server);
  const id = await shareGate(owner, gateId, member);
  await owner.sendRequest('updateShare', {
    params: { id },
    body: { weekdays: 1 },
  });
  const policy = await connection.acceptPolicy();
  const input = signOpenRequest(owner, gateId, server.clock.getTimeMs(), {
    requestAgeMs: 0,
    allowsToggle: true,
  });
  const [command] = await Promise.all([
    connection.answerCommand(),
    owner.sendRequest('openGate', input),
  ]);

  expect(Object.keys(policy).at(-1)).toBe('revocations');
  expect(Object.keys(command).at(-1)).toBe('connectionNonce');
  expect(await waitForGate(owner, { isPolicyDelivered: true })).toMatchObject({
    capabilities: [],
    undeliveredChanges: [{ kind: 'narrowing', seq: null }],
  });
});
