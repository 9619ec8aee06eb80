import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { isDeepStrictEqual } from 'node:util';
import { ROUTE_NAMES, ROUTES } from '@gatepost/api-schema';
import { fetchRoute } from '@gatepost/dev-server/api-caller';
import {
  createPendingShare,
  createPhoneEvent,
  createRandomEmail,
  createRandomSigner,
  DEFAULT_GATE_SETTINGS,
  obtainReceipt,
  registerRandomController,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import { dumpTables } from '@gatepost/dev-server/inspect-database';
import { listenOnLoopback } from '@gatepost/dev-server/listen-on-loopback';
import {
  signOpenRequest,
  waitForGate,
} from '@gatepost/dev-server/realtime/gate-fixtures';
import { createScriptedController } from '@gatepost/dev-server/realtime/scripted-controller';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import {
  createSharedGate,
  signLostPolicy,
} from '@gatepost/dev-server/shared-gate';
import { encodeBase64Url } from '@gatepost/protocol';
import { expect, test } from '@jest/globals';

const server = setUpTestServer();

/** Each response has new grants, and each request counts against the limits. */
const PER_REQUEST_TABLES = ['grants', 'rate_limits', 'server_instances'];

async function createPlace({ owner }) {
  const { place } = await owner.sendRequest('createPlace', {
    body: { name: 'Farm' },
  });
  return place.id;
}

/**
 * For each route that is not a GET: its input, and the caller if that is not the
 * owner. `repeatCode` is the refusal that tells a client its request succeeded.
 */
const REQUESTS = {
  requestSignInCode: () => ({ body: { email: createRandomEmail() } }),
  async verifySignInCode({
    owner: {
      user: { email },
    },
  }) {
    const code = await server.createSignInCode(email);
    const devicePublicKey = encodeBase64Url(createRandomSigner().publicKey);
    return { body: { email, code, devicePublicKey, deviceName: 'Phone' } };
  },
  endSession: () => ({ repeatCode: 'session_ended' }),
  updateAccount: () => ({ body: { displayName: 'Ada' } }),
  deleteAccount: () => ({ repeatCode: 'account_deleted' }),
  async revokeDevice({ owner }) {
    const phone = await signInAccount(server, { email: owner.user.email });
    await phone.sendRequest('refreshGrants');
    return { params: { id: phone.device.id } };
  },
  createPlace: () => ({ body: { name: 'Farm' } }),
  reorderPlaces: async (state) => ({
    body: { placeIds: [await createPlace(state)] },
  }),
  renamePlace: ({ gate }) => ({
    params: { id: gate.placeId },
    body: { name: 'Farm' },
  }),
  deletePlace: async (state) => ({ params: { id: await createPlace(state) } }),
  createClaimTicket: async () => ({
    params: { id: (await registerRandomController(server)).id },
    body: DEFAULT_GATE_SETTINGS,
  }),
  async completeClaim({ owner }) {
    const controller = await registerRandomController(server);
    return {
      params: { id: controller.id },
      body: { receipt: await obtainReceipt(owner, controller) },
    };
  },
  createTimeToken: ({ controller: { id } }) => ({
    params: { id },
    body: { nonce: 'A'.repeat(22) },
    isReadOnly: true,
  }),
  async uploadControllerReports({ owner, controller }) {
    const { signEventBatch } = createScriptedController(
      controller,
      await obtainReceipt(owner, controller)
    );
    const batch = signEventBatch({ userId: owner.user.id });
    return {
      params: { id: controller.id },
      body: { eventBatches: [encodeBase64Url(batch)] },
    };
  },
  updateGate: ({ params }) => ({ params, body: { guestBiometric: true } }),
  removeGate: ({ params }) => ({ params }),
  async openGate({ owner, gate, controller: identity }) {
    const controller = createScriptedController(
      identity,
      await obtainReceipt(owner, identity)
    );
    const connection = await controller.connect(server.url);
    await waitForGate(owner, { online: true });
    return {
      ...signOpenRequest(owner, gate.id, server.clock.getTimeMs()),
      // Only the first command is answered, so a second one would time out.
      async completeEffect() {
        const { userId, requestId } = await connection.answerCommand();
        connection.sendMessage({
          type: 'events',
          batch: controller.signEventBatch({ userId, requestId }),
        });
        await connection.takeMessage('events_acknowledged');
      },
    };
  },
  refreshGrants: () => ({ isReadOnly: true }),
  returnPolicy: async (state) => ({
    body: {
      policy: await signLostPolicy(server, state, { guestBiometric: true }),
    },
  }),
  createShare: ({ params }) => ({
    params,
    body: { label: 'Friend', role: 'family' },
  }),
  async previewShare(state) {
    return { ...(await REQUESTS.acceptShare(state)), isReadOnly: true };
  },
  async acceptShare({ owner, gate }) {
    const { token } = await createPendingShare(owner, gate.id);
    return { caller: await signInAccount(server), body: { token } };
  },
  async replaceShareLink({ owner, gate }) {
    const { share } = await createPendingShare(owner, gate.id);
    return { params: { id: share.id } };
  },
  updateShare: ({ shareId }) => ({
    params: { id: shareId },
    body: { weekdays: 1 },
  }),
  revokeShare: ({ shareId }) => ({ params: { id: shareId } }),
  leaveGate: ({ member, params }) => ({ caller: member, params }),
  uploadEvents: ({ gate }) => ({
    body: { events: [createPhoneEvent(gate.id, server.clock.getTimeMs())] },
  }),
};

/** Sends the request through a proxy that closes the connection in place of the response. */
async function loseResponse(...request) {
  const proxy = createServer((client) => {
    const upstream = connect(server.port, '127.0.0.1');
    client.pipe(upstream).once('data', () => {
      client.destroy();
      upstream.destroy();
    });
  });
  const url = `http://127.0.0.1:${await listenOnLoopback(proxy)}`;
  await expect(fetchRoute(url, ...request)).rejects.toThrow('fetch failed');
  await once(proxy.close(), 'close');
}

async function readEffects() {
  const text = await dumpTables(server.context.database, PER_REQUEST_TABLES);
  // The revision counts uploads, including those with no new event.
  return {
    rows: text
      .replace(/"event_revision":\d+/g, '')
      .split('\n')
      .sort(),
    mailCount: server.inbox.listMessages().length,
  };
}

test('the table covers every mutating route of the JSON API', () => {
  const names = ROUTE_NAMES.filter(
    (name) => ROUTES[name].method !== 'get' && !ROUTES[name].contentType
  );
  expect(Object.keys(REQUESTS).sort()).toEqual(names.sort());
});

test.each(Object.keys(REQUESTS))(
  '%s has one effect when it is repeated after a lost response',
  async (name) => {
    const state = await createSharedGate(server);
    const {
      caller = state.owner,
      isReadOnly = false,
      repeatCode,
      completeEffect,
      ...input
    } = await REQUESTS[name](state);
    const headers = { 'Idempotency-Key': randomUUID() };
    const request = [caller.sessionToken, name, { ...input, headers }];
    const initialEffects = await readEffects();

    await Promise.all([loseResponse(...request), completeEffect?.()]);
    const effects = await readEffects();
    const response = await fetchRoute(server.url, ...request);

    expect(isDeepStrictEqual(effects, initialEffects)).toBe(isReadOnly);
    const errorCode = response.ok
      ? undefined
      : (await response.json()).error.code;
    expect(errorCode).toBe(repeatCode);
    expect(await readEffects()).toEqual(effects);
  }
);
