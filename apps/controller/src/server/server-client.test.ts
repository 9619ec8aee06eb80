import { WIFI_JOIN_DURATION_MS } from '@gatepost/dev-stand-ins/controller/hardware/simulated-network';
import {
  createClaimedFixture,
  createUnclaimedFixture,
  HOME_WIFI,
} from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
import { createRandomSigner } from '@gatepost/dev-stand-ins/controller/testing/document-issuer';
import {
  CLAIM_RECEIPT_FORMAT,
  CONTROLLER_PROOF_FORMAT,
  HOUR_MS,
  NONCE_BYTES,
  POLICY_ACKNOWLEDGEMENT_FORMAT,
} from '@gatepost/protocol';
import { beforeEach, describe, expect, test } from '@jest/globals';
import { MAX_RECONNECT_DELAY_MS } from './server-client.ts';
import {
  HANDSHAKE_TIMEOUT_MS,
  HEARTBEAT_INTERVAL_MS,
} from './server-connection.ts';

let fixture, clock, controller, server;

beforeEach(() => {
  fixture = createClaimedFixture({ hasEthernet: true });
  ({ clock, controller, server } = fixture);
});

describe('handshake', () => {
  test('sends the proof, the receipt and the current acknowledgement', () => {
    const { issuer, sendPolicy, verifyReport } = fixture;
    sendPolicy({ seq: 2 });

    const [message] = server.acceptConnection().listMessages('authenticate');

    expect(
      verifyReport(CONTROLLER_PROOF_FORMAT, message.proof).serverPublicKey
    ).toEqual(issuer.serverSigner.publicKey);
    expect(verifyReport(CLAIM_RECEIPT_FORMAT, message.receipt).gateId).toBe(
      issuer.gateId
    );
    expect(
      verifyReport(POLICY_ACKNOWLEDGEMENT_FORMAT, message.acknowledgement).seq
    ).toBe(2);
    expect(controller.getSnapshot().isServerConnected).toBe(true);
  });

  test.each([
    ['key', {}, createRandomSigner()],
    [
      'controllerNonce',
      { controllerNonce: new Uint8Array(NONCE_BYTES) },
      undefined,
    ],
    ['serverNonce', { serverNonce: new Uint8Array(NONCE_BYTES) }, undefined],
    ['controllerId', { controllerId: 'GP-OTHER' }, undefined],
  ])(
    'a server proof with another %s closes the socket and sets no time',
    (_name, overrides, signer) => {
      const socket = server.getLatestSocket();
      socket.sendChallenge();

      socket.sendProof({ ...overrides, timeMs: 0 }, signer);

      expect(socket.isOpen).toBe(false);
      expect(controller.rtc.readTimeMs()).toBe(clock.getTimeMs());
    }
  );

  test('a command before the server proof closes the socket', () => {
    const socket = server.getLatestSocket();
    socket.sendChallenge();

    socket.sendOpen(socket.signOpen(fixture.owner.fields));

    expect(socket.isOpen).toBe(false);
    expect(controller.pulses).toHaveLength(0);
  });

  test('times out', async () => {
    await clock.advanceTime(HANDSHAKE_TIMEOUT_MS);

    expect(server.sockets[0].isOpen).toBe(false);
  });

  test('a truncated frame closes the socket', () => {
    const socket = server.acceptConnection();

    socket.handlers.handleMessage(Uint8Array.of(1, 4, 0));

    expect(socket.isOpen).toBe(false);
  });

  test.each([
    ['tag', [1, 99, 7, 7]],
    ['critical extension', [1, 9, 0xf0, 0, 0]],
  ])(
    'an unknown %s is answered with unsupported on the same socket',
    (_name, frame) => {
      const socket = server.acceptConnection();

      socket.handlers.handleMessage(Uint8Array.from(frame));
      socket.sendMessage({ type: 'unsupported', messageTag: 9 });

      expect(socket.messages.slice(1)).toEqual([
        { type: 'unsupported', messageTag: frame[1] },
      ]);
      expect(socket.isOpen).toBe(true);
    }
  );
});

test('a silent connection is pinged, and closed if no pong follows', async () => {
  const socket = server.acceptConnection();
  await clock.advanceTime(HEARTBEAT_INTERVAL_MS);
  expect(socket.pingCount).toBe(1);
  socket.handlers.handleHeartbeat();
  await clock.advanceTime(2 * HEARTBEAT_INTERVAL_MS);
  expect(socket).toMatchObject({ pingCount: 2, isOpen: true });

  await clock.advanceTime(HEARTBEAT_INTERVAL_MS);

  expect(socket.isOpen).toBe(false);
  expect(controller.getSnapshot().isServerConnected).toBe(false);
});

describe('reconnection', () => {
  async function measureReconnectDelayMs({ clock, server }) {
    const closedAtMs = clock.getMonotonicMs();
    server.getLatestSocket().closeSocket();
    while (!server.getLatestSocket().isOpen) await clock.advanceTime(500);
    return server.getLatestSocket().openedAtMs - closedAtMs;
  }

  test('the backoff grows to a limit, and resets after a session', async () => {
    const delaysMs = [];
    for (let index = 0; index < 20; index++)
      delaysMs.push(await measureReconnectDelayMs(fixture));
    server.acceptConnection();

    expect(delaysMs[0]).toBeLessThan(500);
    expect(Math.max(...delaysMs)).toBeGreaterThan(MAX_RECONNECT_DELAY_MS / 2);
    expect(Math.max(...delaysMs)).toBeLessThan(MAX_RECONNECT_DELAY_MS);
    expect(await measureReconnectDelayMs(fixture)).toBeLessThan(500);
  });

  test('controllers that disconnect together reconnect with different delays', async () => {
    const delaysMs = new Set();
    for (let index = 0; index < 10; index++) {
      const options = { controllerId: `GP-TEST-${index}`, hasEthernet: true };
      delaysMs.add(
        await measureReconnectDelayMs(createClaimedFixture(options))
      );
    }

    expect(delaysMs.size).toBe(10);
  });

  test('is immediate when Wi-Fi reconnects', async () => {
    const { clock, controller, owner, server, sendCommand } =
      createClaimedFixture();
    sendCommand({ type: 'update_wifi', wifi: HOME_WIFI }, owner);
    await clock.advanceTime(WIFI_JOIN_DURATION_MS);
    server.acceptConnection();
    controller.network.setAvailable(false);
    await clock.advanceTime(HOUR_MS);

    controller.network.setAvailable(true);

    expect(server.sockets).toMatchObject([{ isOpen: false }, { isOpen: true }]);
  });

  test.each([
    ['reset', () => controller.pressResetButton()],
    ['power cut', () => controller.cutPower()],
  ])('stops after a %s', async (_name, stopController) => {
    server.acceptConnection();

    stopController();
    await clock.advanceTime(HOUR_MS);

    expect(server.sockets).toMatchObject([{ isOpen: false }]);
  });

  test('an unclaimed controller opens no socket', async () => {
    const { clock, server } = createUnclaimedFixture({ hasEthernet: true });
    await clock.advanceTime(HOUR_MS);

    expect(server.sockets).toEqual([]);
  });
});
