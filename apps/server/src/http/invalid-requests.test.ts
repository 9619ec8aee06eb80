import {
  MAX_BODY_BYTES,
  MAX_EVENTS_PER_UPLOAD,
  ROUTE_NAMES,
  ROUTES,
} from '@gatepost/api-schema';
import { readOutcome } from '@gatepost/dev-server/api-caller';
import {
  createPhoneEvent,
  DEFAULT_GATE_SETTINGS,
} from '@gatepost/dev-server/fixtures';
import { signOpenRequest } from '@gatepost/dev-server/realtime/gate-fixtures';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import { createSharedGate } from '@gatepost/dev-server/shared-gate';
import { expect, test } from '@jest/globals';

const server = setUpTestServer();

const INVALID_VALUES = [
  null,
  true,
  -1,
  1.5,
  1e300,
  [],
  {},
  '',
  'a\u0000b',
  '\ud800',
  'A'.repeat(43),
  'B'.repeat(86),
  'x'.repeat(100_000),
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59Z',
  '00000000-0000-0000-0000-000000000000',
];

function postBody(body, headers = {}) {
  return fetch(`${server.url}/auth/code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body,
  }).then(readOutcome);
}

test.each([
  ['malformed JSON', '{"email":', {}, 400, /not valid JSON/],
  ['no body', undefined, {}, 400, /^email: /],
  ['a wrong type', '{"email":5}', {}, 400, /^email: .*expected string/],
  ['a body that is no object', '"text"', {}, 400, /^body: .*expected object/],
  [
    'deep nesting',
    '['.repeat(100_000) + ']'.repeat(100_000),
    {},
    400,
    /^body: /,
  ],
  [
    'an oversized body',
    `"${'a'.repeat(MAX_BODY_BYTES)}"`,
    {},
    413,
    /524288 bytes/,
  ],
  [
    'a form',
    'email=a',
    { 'Content-Type': 'application/x-www-form-urlencoded' },
    415,
    /application\/json/,
  ],
  [
    'another charset',
    '{}',
    { 'Content-Type': 'application/json; charset=latin1' },
    415,
    /UTF-8/,
  ],
  [
    'an oversized idempotency key',
    '{}',
    { 'Idempotency-Key': 'k'.repeat(65) },
    400,
    /^Idempotency-Key: .*64/,
  ],
  [
    'a compressed body',
    '{}',
    { 'Content-Encoding': 'gzip' },
    415,
    /uncompressed/,
  ],
])(
  '%s is refused with its cause',
  async (_name, body, headers, status, message) => {
    expect(await postBody(body, headers)).toMatchObject({
      status,
      message: expect.stringMatching(message),
    });
  }
);

test.each([
  ['/unknown', 404],
  ['/gates/%E0%A4%A/events', 400],
])('GET %s gets a JSON error', async (path, status) => {
  expect(await fetch(server.url + path).then(readOutcome)).toMatchObject({
    status,
    code: expect.any(String),
  });
});

test('an upload over the batch limit stores nothing, and one at the limit fits', async () => {
  const { member, gate } = await createSharedGate(server);
  const events = Array.from({ length: MAX_EVENTS_PER_UPLOAD + 1 }, (_, index) =>
    createPhoneEvent(gate.id, server.clock.getTimeMs() + index, {
      reason: 'r'.repeat(64),
    })
  );

  expect(
    await member.tryRequest('uploadEvents', { body: { events } })
  ).toMatchObject({
    status: 400,
    message: expect.stringMatching(/^events: .*500/),
  });
  const { results } = await member.sendRequest('uploadEvents', {
    body: { events: events.slice(1) },
  });
  expect(new Set(results.map(({ status }) => status))).toEqual(
    new Set(['accepted'])
  );
});

function createValidInputs({ owner, gate, params, controller, shareId }) {
  const controllerParams = { id: controller.id };
  return {
    verifySignInCode: {
      body: {
        email: 'a@example.com',
        code: '123456',
        devicePublicKey: owner.device.publicKey,
        deviceName: 'Phone',
      },
    },
    renamePlace: { params: { id: gate.placeId } },
    createClaimTicket: {
      params: controllerParams,
      body: DEFAULT_GATE_SETTINGS,
    },
    completeClaim: { params: controllerParams },
    createTimeToken: { params: controllerParams },
    uploadControllerReports: { params: controllerParams },
    updateGate: { params },
    updateShare: { params: { id: shareId } },
    openGate: signOpenRequest(owner, gate.id, 0),
    createShare: { params, body: { label: 'Guest', role: 'guest' } },
  };
}

test.each(ROUTE_NAMES.filter((name) => ROUTES[name].body))(
  'no field value makes %s fail with a 5xx',
  async (name) => {
    const sharedGate = await createSharedGate(server);
    const { params, body } = createValidInputs(sharedGate)[name] ?? {};
    const failures = [];
    for (const field of Object.keys(ROUTES[name].body.shape)) {
      for (const value of INVALID_VALUES) {
        const { status } = await sharedGate.owner.tryRequest(name, {
          params,
          body: { ...body, [field]: value },
        });
        if (status >= 500) failures.push({ field, value });
      }
    }
    expect(failures).toEqual([]);
  }
);

test('no field value of one event fails its upload', async () => {
  const { member, gate } = await createSharedGate(server);
  const events = Object.keys(createPhoneEvent(gate.id, 0)).flatMap((field) =>
    INVALID_VALUES.filter((value) => String(value).length < 100).map((value) =>
      createPhoneEvent(gate.id, 0, { [field]: value })
    )
  );
  const { results } = await member.sendRequest('uploadEvents', {
    body: { events },
  });
  expect(results).toHaveLength(events.length);
});
