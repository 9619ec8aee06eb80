import { ROUTE_NAMES } from '@gatepost/api-schema';
import { fetchRoute } from '@gatepost/dev-server/api-caller';
import {
  createPendingShare,
  createPhoneEvent,
  createRandomEmail,
  DEFAULT_GATE_SETTINGS,
  obtainReceipt,
  shareGate,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import { signOpenRequest } from '@gatepost/dev-server/realtime/gate-fixtures';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import { createSharedGate } from '@gatepost/dev-server/shared-gate';
import { expect, test } from '@jest/globals';

const server = setUpTestServer();

const OK = 'allowed';
const ANYONE = {
  owner: OK,
  member: OK,
  revokedMember: OK,
  otherAccount: OK,
  noAccount: OK,
};
const SIGNED_IN = { ...ANYONE, noAccount: 401 };
const OWNER_ONLY = {
  ...SIGNED_IN,
  member: 403,
  revokedMember: 403,
  otherAccount: 403,
};
const UNKNOWN_TO_OTHERS = {
  ...SIGNED_IN,
  member: 404,
  revokedMember: 404,
  otherAccount: 404,
};

const getGateInput = ({ params }) => ({ params });
const getControllerParams = ({ controller }) => ({ id: controller.id });

/** For each route: who may call it, and a request for the owner's resources. */
const EXPECTED_ACCESS = {
  checkHealth: [ANYONE],
  checkReadiness: [ANYONE],
  getOpenApiDocument: [ANYONE],
  getLandingPage: [ANYONE],
  getPrivacyPage: [ANYONE],
  getDeletionPage: [ANYONE],
  submitDeletionForm: [
    ANYONE,
    () => ({ body: { email: createRandomEmail() } }),
  ],
  getEncodedLinkPage: [ANYONE, () => ({ params: { token: 'A'.repeat(43) } })],
  getLandingScript: [ANYONE],
  getAppleAssociation: [ANYONE],
  getAndroidAssociation: [ANYONE],
  requestSignInCode: [ANYONE, () => ({ body: { email: createRandomEmail() } })],
  verifySignInCode: [
    ANYONE,
    async ({ member: { device } }) => {
      const email = createRandomEmail();
      const code = await server.createSignInCode(email);
      return {
        body: {
          email,
          code,
          devicePublicKey: device.publicKey,
          deviceName: 'Phone',
        },
      };
    },
  ],
  endSession: [SIGNED_IN],
  getAccount: [SIGNED_IN],
  updateAccount: [SIGNED_IN, () => ({ body: { displayName: 'New name' } })],
  deleteAccount: [SIGNED_IN],
  listDevices: [SIGNED_IN],
  revokeDevice: [
    UNKNOWN_TO_OTHERS,
    ({ owner }) => ({ params: { id: owner.device.id } }),
  ],
  listPlaces: [SIGNED_IN],
  createPlace: [SIGNED_IN, () => ({ body: { name: 'Farm' } })],
  reorderPlaces: [
    SIGNED_IN,
    ({ place }) => ({ body: { placeIds: [place.id] } }),
  ],
  renamePlace: [
    UNKNOWN_TO_OTHERS,
    ({ place }) => ({ params: { id: place.id }, body: { name: 'Farm' } }),
  ],
  deletePlace: [
    UNKNOWN_TO_OTHERS,
    ({ place }) => ({ params: { id: place.id } }),
  ],
  getController: [
    SIGNED_IN,
    (state) => ({ params: getControllerParams(state) }),
  ],
  createClaimTicket: [
    SIGNED_IN,
    (state) => ({
      params: getControllerParams(state),
      body: DEFAULT_GATE_SETTINGS,
    }),
  ],
  completeClaim: [
    OWNER_ONLY,
    async (state) => ({
      params: getControllerParams(state),
      body: { receipt: await obtainReceipt(state.owner, state.controller) },
    }),
  ],
  createTimeToken: [
    SIGNED_IN,
    (state) => ({
      params: getControllerParams(state),
      body: { nonce: 'A'.repeat(22) },
    }),
  ],
  uploadControllerReports: [
    SIGNED_IN,
    (state) => ({ params: getControllerParams(state), body: {} }),
  ],
  listGates: [SIGNED_IN],
  updateGate: [
    OWNER_ONLY,
    ({ params }) => ({ params, body: { name: 'New name' } }),
  ],
  removeGate: [OWNER_ONLY, getGateInput],
  openGate: [
    { ...OWNER_ONLY, member: OK },
    ({ gate, owner }, caller) =>
      signOpenRequest(caller ?? owner, gate.id, 0, {
        expiresAtMs: server.clock.getTimeMs() + 1,
      }),
  ],
  refreshGrants: [SIGNED_IN, ({ gate }) => ({ body: { gateIds: [gate.id] } })],
  returnPolicy: [
    SIGNED_IN,
    async ({ owner }) => {
      const { gates } = await owner.sendRequest('refreshGrants');
      return { body: { policy: gates[0].policy } };
    },
  ],
  listShares: [OWNER_ONLY, getGateInput],
  createShare: [
    OWNER_ONLY,
    ({ params }) => ({ params, body: { label: 'Friend', role: 'family' } }),
  ],
  previewShare: [
    { ...SIGNED_IN, owner: 409 },
    ({ pending }) => ({ body: { token: pending.token } }),
  ],
  acceptShare: [
    { ...SIGNED_IN, owner: 409 },
    ({ pending }) => ({ body: { token: pending.token } }),
  ],
  replaceShareLink: [
    OWNER_ONLY,
    ({ pending }) => ({ params: { id: pending.share.id } }),
  ],
  updateShare: [
    OWNER_ONLY,
    ({ shareId }) => ({ params: { id: shareId }, body: { role: 'family' } }),
  ],
  revokeShare: [OWNER_ONLY, ({ shareId }) => ({ params: { id: shareId } })],
  leaveGate: [{ ...SIGNED_IN, owner: 403, otherAccount: 403 }, getGateInput],
  listEvents: [OWNER_ONLY, getGateInput],
  exportEvents: [OWNER_ONLY, getGateInput],
  listPeople: [OWNER_ONLY, getGateInput],
  uploadEvents: [
    SIGNED_IN,
    ({ gate }) => ({
      body: { events: [createPhoneEvent(gate.id, 0, { result: 'timeout' })] },
    }),
  ],
};

/** The routes by which a member changes the member's own access. */
const MEMBERSHIP_ROUTES = [
  'acceptShare',
  'leaveGate',
  'endSession',
  'updateAccount',
  'deleteAccount',
];

const LINK_ROUTES = ['previewShare', 'acceptShare'];

async function createState() {
  const state = await createSharedGate(server);
  const { owner, gate } = state;
  const revokedMember = await signInAccount(server);
  const id = await shareGate(owner, gate.id, revokedMember);
  await owner.sendRequest('revokeShare', { params: { id } });
  const { place } = await owner.sendRequest('createPlace', {
    body: { name: 'Office' },
  });
  const event = createPhoneEvent(gate.id, server.clock.getTimeMs());
  await owner.sendRequest('uploadEvents', { body: { events: [event] } });
  return {
    ...state,
    revokedMember,
    otherAccount: await signInAccount(server),
    place,
    event,
  };
}

function readOwnerData({ owner, params }) {
  return Promise.all(
    ['listGates', 'listShares', 'listDevices', 'getAccount'].map((name) =>
      owner.sendRequest(name, { params })
    )
  );
}

test('the table covers every route', () => {
  expect(Object.keys(EXPECTED_ACCESS).sort()).toEqual(ROUTE_NAMES.toSorted());
});

test.each(ROUTE_NAMES)('%s serves only its permitted callers', async (name) => {
  const [expectedAccess, createInput] = EXPECTED_ACCESS[name];
  const state = await createState();
  const { owner, gate, place, event } = state;
  const access = {};

  async function callRoute(role) {
    const caller = state[role];
    const response = await fetchRoute(
      server.url,
      caller?.sessionToken,
      name,
      await createInput?.(state, caller)
    );
    access[role] = response.ok ? OK : response.status;
    return response.text();
  }

  for (const role of ['noAccount', 'otherAccount', 'revokedMember', 'member']) {
    state.pending = await createPendingShare(owner, gate.id);
    const ownerData = await readOwnerData(state);

    const text = await callRoute(role);

    const privateValues = [
      owner.user.email,
      owner.device.id,
      place.id,
      gate.placeId,
      event.id,
    ];
    if (role !== 'member' && name !== 'acceptShare')
      privateValues.push(`"id":"${gate.id}"`);
    if (role === 'otherAccount' && !LINK_ROUTES.includes(name))
      privateValues.push(gate.name);
    expect(privateValues.filter((value) => text.includes(value))).toEqual([]);
    if (access[role] !== OK || !MEMBERSHIP_ROUTES.includes(name)) {
      expect(await readOwnerData(state)).toEqual(ownerData);
    }
  }
  // The owner is last, because some routes delete what the others need.
  state.pending = await createPendingShare(owner, gate.id);
  await callRoute('owner');

  expect(access).toEqual(expectedAccess);
});

test('a signed-out session is refused by every route that requires a session', async () => {
  const state = await createState();
  state.pending = await createPendingShare(state.owner, state.gate.id);
  const phone = await signInAccount(server, { email: state.owner.user.email });
  await phone.sendRequest('endSession');

  for (const [name, [{ noAccount }, createInput]] of Object.entries(
    EXPECTED_ACCESS
  )) {
    if (noAccount === OK) continue;
    const { code } = await phone.tryRequest(
      name,
      await createInput?.(state, phone)
    );
    expect({ name, code }).toEqual({ name, code: 'session_ended' });
  }
});
