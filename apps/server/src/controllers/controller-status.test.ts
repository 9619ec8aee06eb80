import {
  shareGate,
  signInAccount,
  claimController,
} from '@gatepost/dev-server/fixtures';
import {
  createOfflineGate,
  createOnlineGate,
  waitForGate,
} from '@gatepost/dev-server/realtime/gate-fixtures';
import { subscribeToPush } from '@gatepost/dev-server/realtime/test-socket';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import { DAY_MS, encodeBase64Url, HOUR_MS } from '@gatepost/protocol';
import { expect, test } from '@jest/globals';

const server = setUpTestServer();

function sendStatus({ controller, connection }, fields) {
  const acknowledgement = controller.signAcknowledgement(fields);
  connection.sendMessage({ type: 'policy_acknowledged', acknowledgement });
}

async function relayStatus({ controller, owner }, fields) {
  const acknowledgement = encodeBase64Url(
    controller.signAcknowledgement(fields)
  );
  await owner.sendRequest('uploadControllerReports', {
    params: { id: controller.id },
    body: { acknowledgement },
  });
  return waitForGate(owner, {});
}

test('a firmware update adds the settings that it supports to the policy, and a downgrade removes them', async () => {
  const gate = await createOnlineGate(server, {
    motorInput: 'toggle',
    travelTimeMs: 12_000,
  });
  const { owner, gateId, connection, controller } = gate;
  const shareId = await shareGate(owner, gateId, await signInAccount(server));
  await owner.sendRequest('updateShare', {
    params: { id: shareId },
    body: { weekdays: 3 },
  });
  await connection.acceptPolicy();
  const takePolicy = async () =>
    controller.storePolicy((await connection.takeMessage('policy')).policy);

  sendStatus(gate, { capabilities: ['narrowing', 'toggle_motor'] });
  expect(await takePolicy()).toMatchObject({
    seq: 3,
    toggleMotor: { travelTimeMs: 12_000 },
    narrowings: [{ shareId, minSeq: 2, weekdays: 3 }],
  });
  expect((await waitForGate(owner, { seq: 3 })).undeliveredChanges).toEqual([
    { kind: 'narrowing', seq: 3 },
    { kind: 'setting', seq: 3 },
  ]);

  sendStatus(gate, {});
  expect(Object.keys(await takePolicy()).at(-1)).toBe('revocations');
});

test('new capabilities cause no new policy for a gate that uses none of them', async () => {
  const gate = await createOfflineGate(server);
  expect(
    await relayStatus(gate, { capabilities: ['narrowing'] })
  ).toMatchObject({ seq: 1, capabilities: ['narrowing'] });
});

test('only the owner receives the faults and the Wi-Fi state', async () => {
  const gate = await createOnlineGate(server);
  const member = await signInAccount(server);
  await shareGate(gate.owner, gate.gateId, member);
  const push = await subscribeToPush(server.url, gate.owner);
  const status = {
    faults: ['storage', 'wifi_update'],
    wifi: {
      network: { ssid: 'Barn\0', state: 'connected' },
      update: { ssid: 'House', state: 'wrong_password' },
    },
  };

  sendStatus(gate, status);
  await push.takeMessage('gates_changed');
  expect(await waitForGate(gate.owner, {})).toMatchObject(status);
  expect(await waitForGate(member, {})).toMatchObject({
    faults: [],
    wifi: null,
  });

  sendStatus(gate, {});
  await push.takeMessage('gates_changed');
  expect((await waitForGate(gate.owner, {})).faults).toEqual([]);
});

test('a replayed acknowledgement removes no capability, also if its time is in the future', async () => {
  const gate = await createOfflineGate(server);
  const timeMs = server.clock.getTimeMs();
  const status = { capabilities: ['narrowing'], faults: ['storage'] };
  await relayStatus(gate, { ...status, issuedAtMs: timeMs });

  expect(
    await relayStatus(gate, { issuedAtMs: timeMs - HOUR_MS })
  ).toMatchObject(status);
  expect(
    (await relayStatus(gate, { issuedAtMs: timeMs + DAY_MS })).capabilities
  ).toEqual(['narrowing']);
});

test('hasConnected stays set while the controller is offline, until its next claim', async () => {
  const { owner, controller, identity } = await createOfflineGate(server);
  expect((await waitForGate(owner, {})).hasConnected).toBe(false);

  const connection = await controller.connect(server.url);
  await waitForGate(owner, { online: true });
  connection.socket.close();
  expect((await waitForGate(owner, { online: false })).hasConnected).toBe(true);

  expect(
    (await claimController(owner, identity, { claimEpoch: 1 })).hasConnected
  ).toBe(false);
});

test('an unknown message is answered as unsupported, and that answer is ignored', async () => {
  const { connection } = await createOnlineGate(server);

  connection.socket.send(Uint8Array.of(1, 200, 1, 2, 3));
  connection.sendMessage({ type: 'unsupported', messageTag: 9 });

  expect(await connection.takeMessage('unsupported')).toEqual({
    type: 'unsupported',
    messageTag: 200,
  });
  expect(await connection.countMessages('unsupported')).toBe(1);
});
