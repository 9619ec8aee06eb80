import { randomBytes } from 'node:crypto';
import { createAdjustableClock } from '@gatepost/dev-server/adjustable-clock';
import {
  createRandomSigner,
  obtainReceipt,
  registerRandomController,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import {
  createOfflineGate,
  createOnlineGate,
  listActivity,
  signOpenRequest,
  waitForGate,
} from '@gatepost/dev-server/realtime/gate-fixtures';
import { createScriptedController } from '@gatepost/dev-server/realtime/scripted-controller';
import { startTestServer } from '@gatepost/dev-server/start-test-server';
import {
  createRefusal,
  MAX_MESSAGE_BYTES,
  SERVER_PROOF_FORMAT,
  TIME_TOKEN_FORMAT,
} from '@gatepost/protocol';
import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';
import { CLOSE_CODES } from '../cluster/socket-monitor.ts';
import { registerController } from '../operator/register-controller.ts';

const clock = createAdjustableClock();
let server;

beforeAll(async () => {
  server = await startTestServer({ clock });
});
afterAll(() => server.stopServer());

describe('handshake', () => {
  test("the server signs the controller's nonce and its time", async () => {
    const { owner, controller } = await createOfflineGate(server);
    const { messages, controllerNonce } = await controller.connect(server.url);
    const [{ serverNonce }, { proof }] = messages;

    expect(controller.verifyServerDocument(SERVER_PROOF_FORMAT, proof)).toEqual(
      {
        controllerId: controller.id,
        serverNonce,
        controllerNonce,
        timeMs: clock.getTimeMs(),
      }
    );
    expect(await waitForGate(owner, { online: true })).toMatchObject({
      firmware: '1.0.0',
    });
  });

  test.each([
    ['another challenge', { serverNonce: randomBytes(16) }],
    ['another server', { serverPublicKey: createRandomSigner().publicKey }],
    ['an unregistered serial', { controllerId: 'GP-UNREGISTERED' }],
    ['a serial with a NUL character', { controllerId: 'GP-\0' }],
  ])('a proof for %s is refused', async (_name, fields) => {
    const { controller } = await createOfflineGate(server);
    const connection = await controller.openSocket(server.url);
    await connection.sendProof(fields);

    expect(await connection.closeCode).toBe(CLOSE_CODES.policyViolation);
    expect(connection.messages).toMatchObject([{ type: 'challenge' }]);
  });

  test('a signed message before authentication is refused and not stored', async () => {
    const { gateId, owner, controller } = await createOfflineGate(server);
    const connection = await controller.openSocket(server.url);
    const batch = controller.signEventBatch({ userId: owner.user.id });
    connection.sendMessage({ type: 'events', batch });

    expect(await connection.closeCode).toBe(CLOSE_CODES.policyViolation);
    expect(await listActivity(owner, gateId)).toEqual([]);
  });

  test('the receipt completes a claim that the phone did not report', async () => {
    const owner = await signInAccount(server);
    const identity = await registerRandomController(server);
    const controller = createScriptedController(
      identity,
      await obtainReceipt(owner, identity)
    );
    const connection = await controller.connect(server.url);

    expect(await connection.acceptPolicy()).toMatchObject({
      gateId: controller.gateId,
    });
    expect(await waitForGate(owner, { online: true })).toMatchObject({
      name: 'Front gate',
    });
  });
});

describe('an authenticated connection', () => {
  test('replaces an older one, which then changes nothing', async () => {
    const { gateId, owner, controller, connection } =
      await createOnlineGate(server);
    const newConnection = await controller.connect(server.url);
    expect(await connection.closeCode).toBe(CLOSE_CODES.replaced);

    const response = owner.sendRequest(
      'openGate',
      signOpenRequest(owner, gateId, clock.getTimeMs())
    );
    const { connectionNonce } = await newConnection.answerCommand();
    expect(connectionNonce).toEqual(newConnection.controllerNonce);
    expect(await response).toEqual({ result: 'opened' });
    expect((await owner.sendRequest('listGates')).gates).toMatchObject([
      { online: true },
    ]);
  });

  test('gets a time token for its nonce', async () => {
    const { controller, connection } = await createOnlineGate(server);
    const nonce = new Uint8Array(randomBytes(16));
    connection.sendMessage({ type: 'time_request', nonce });

    const { timeToken } = await connection.takeMessage('time');
    expect(
      controller.verifyServerDocument(TIME_TOKEN_FORMAT, timeToken)
    ).toEqual({
      controllerId: controller.id,
      nonce,
      timeMs: clock.getTimeMs(),
    });
  });

  test.each([
    ['an empty frame', Buffer.alloc(0), CLOSE_CODES.invalidFrame],
    ['a text frame', '{"type":"events"}', CLOSE_CODES.invalidFrame],
    ['an oversized frame', Buffer.alloc(MAX_MESSAGE_BYTES + 1), 1009],
  ])('is closed after %s', async (_name, frame, expectedCode) => {
    const { owner, connection } = await createOnlineGate(server);
    connection.socket.send(frame);

    expect(await connection.closeCode).toBe(expectedCode);
    await waitForGate(owner, { online: false });
  });
});

describe("one controller's leaked credentials", () => {
  function createGatePair() {
    return Promise.all([createOnlineGate(server), createOnlineGate(server)]);
  }

  test('cannot authenticate as another controller or displace it', async () => {
    const [leaked, victim] = await createGatePair();
    const connection = await leaked.controller.openSocket(server.url);
    await connection.sendProof({ controllerId: victim.controller.id });

    expect(await connection.closeCode).toBe(CLOSE_CODES.policyViolation);
    await victim.connection.flushFrames();
    expect(victim.connection.socket.readyState).toBe(
      victim.connection.socket.OPEN
    );
  });

  test('receive no policy or command of another gate, and cannot answer its commands', async () => {
    const [leaked, victim] = await createGatePair();
    const { gateId, owner } = victim;

    // Its hash differs from the victim's, which would cause a reissue if accepted.
    const acknowledgement = leaked.controller.signAcknowledgement({ gateId });
    leaked.connection.sendMessage({
      type: 'policy_acknowledged',
      acknowledgement,
    });
    await leaked.connection.flushFrames();
    for (const gate of [leaked, victim]) {
      await gate.owner.sendRequest('updateGate', {
        params: { id: gate.gateId },
        body: { relayMs: 2000 },
      });
    }
    expect(await victim.connection.acceptPolicy()).toMatchObject({ seq: 2 });

    const response = owner.sendRequest(
      'openGate',
      signOpenRequest(owner, gateId, clock.getTimeMs())
    );
    const { commandId } = await victim.connection.takeMessage('open');
    leaked.connection.sendMessage({
      type: 'open_result',
      commandId,
      response: { type: 'opened', occurredAtMs: 0 },
    });
    await leaked.connection.flushFrames();
    victim.connection.sendMessage({
      type: 'open_result',
      commandId,
      response: createRefusal('storage_failure'),
    });

    expect(await response).toMatchObject({ reason: 'storage_failure' });
    expect(await leaked.connection.countMessages('open')).toBe(0);
    const policyGateIds = leaked.connection.messages
      .filter(({ type }) => type === 'policy')
      .map(({ policy }) => leaked.controller.storePolicy(policy).gateId);
    expect(new Set(policyGateIds)).toEqual(new Set([leaked.gateId]));
  });

  test("cannot write another gate's events", async () => {
    const [{ controller, connection }, victim] = await createGatePair();
    const { gateId, owner } = victim;
    const entry = { userId: owner.user.id };

    connection.sendMessage({
      type: 'events',
      batch: controller.signEventBatch(entry, { gateId }),
    });
    await connection.takeMessage('events_acknowledged');
    const controllerId = victim.controller.id;
    connection.sendMessage({
      type: 'events',
      batch: controller.signEventBatch(entry, { gateId, controllerId }),
    });

    expect(await connection.closeCode).toBe(CLOSE_CODES.invalidFrame);
    expect(await listActivity(owner, gateId)).toEqual([]);
  });

  test('stop working when the operator replaces the keys', async () => {
    const { controller, connection } = await createOnlineGate(server);
    const { publicKey } = createRandomSigner();
    await registerController(
      server.context.database,
      { id: controller.id, publicKey, encryptionPublicKey: publicKey },
      { shouldReplace: true }
    );
    expect(await connection.closeCode).toBe(CLOSE_CODES.replaced);

    const newConnection = await controller.openSocket(server.url);
    await newConnection.sendProof();
    expect(await newConnection.closeCode).toBe(CLOSE_CODES.policyViolation);
  });
});
