import {
  encryptCommand,
  openDirectConnection,
} from '@gatepost/dev-stand-ins/controller/direct-connection';
import { WIFI_JOIN_DURATION_MS } from '@gatepost/dev-stand-ins/controller/hardware/simulated-network';
import {
  createClaimedFixture,
  createUnclaimedFixture,
  HOME_WIFI,
} from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
import {
  CAPABILITIES,
  EVENT_BATCH_FORMAT,
  POLICY_ACKNOWLEDGEMENT_FORMAT,
} from '@gatepost/protocol';
import { expect, test } from '@jest/globals';

function readReport(fixture, { acknowledgement }) {
  return fixture.verifyReport(POLICY_ACKNOWLEDGEMENT_FORMAT, acknowledgement);
}

function readStatus(fixture) {
  return readReport(
    fixture,
    fixture.sendCommand({ type: 'get_status' }, fixture.owner)
  );
}

async function updateWifi(fixture, wifi) {
  fixture.sendCommand({ type: 'update_wifi', wifi }, fixture.owner);
  await fixture.clock.advanceTime(WIFI_JOIN_DURATION_MS);
}

test.each([
  [{ motor: { hasSensor: true } }, ['setup_label']],
  [{ hasDisplay: false }, ['position_sensor']],
])(
  'an unclaimed board with %j reports every capability except %j',
  (options, expectedMissing) => {
    const { capabilities } = createUnclaimedFixture(options).sendCommand({
      type: 'get_capabilities',
    });

    expect(CAPABILITIES.filter((name) => !capabilities.includes(name))).toEqual(
      expectedMissing
    );
  }
);

test('a failed Wi-Fi update and a lost network are faults, and only the owner reads the names', async () => {
  const fixture = createClaimedFixture();
  await updateWifi(fixture, HOME_WIFI);
  expect(readStatus(fixture).faults).toBeUndefined();

  await updateWifi(fixture, { ...HOME_WIFI, password: 'incorrect' });

  expect(readStatus(fixture)).toMatchObject({
    faults: ['wifi_update'],
    wifi: {
      network: { ssid: 'Home', state: 'connected' },
      update: { ssid: 'Home', state: 'wrong_password' },
    },
  });
  expect(readReport(fixture, fixture.sendPolicy({})).wifi).toBeUndefined();
  fixture.controller.network.setAvailable(false);
  expect(readStatus(fixture).faults).toContain('wifi');
});

test('the handshake reports an unset clock, and the next message clears the fault', () => {
  const fixture = createClaimedFixture({ hasEthernet: true });
  fixture.controller.rtc.loseTime();
  fixture.cyclePower();

  const { messages } = fixture.server.acceptConnection();

  expect(
    messages.map((message) => readReport(fixture, message).faults)
  ).toEqual([['clock'], undefined]);
});

test('a failed write is reported to the server as a storage fault', async () => {
  const fixture = createClaimedFixture({ hasEthernet: true });
  const socket = fixture.server.acceptConnection();
  fixture.controller.injectStorageFault = () => 'io_error';

  fixture.sendOpen(fixture.owner, { requestAgeMs: 0 });
  await fixture.clock.advanceTime(0);

  const [message] = socket.listMessages('policy_acknowledged');
  expect(readReport(fixture, message).faults).toEqual(['storage']);
  expect(fixture.controller.pulses).toHaveLength(1);
});

test('the Wi-Fi scan needs the setup code before the claim, and the owner after it', () => {
  const unclaimed = createUnclaimedFixture();
  const claimed = createClaimedFixture();
  const scanWifi = (fixture, setupCode, sender) =>
    fixture.sendCommand({ type: 'scan_wifi', setupCode }, sender);
  const expectedResponse = { networks: [{ ssid: 'Home', isSecured: true }] };

  expect(
    scanWifi(unclaimed, unclaimed.controller.getSnapshot().displayText)
  ).toMatchObject(expectedResponse);
  expect(scanWifi(claimed, null, claimed.owner)).toMatchObject(
    expectedResponse
  );
  expect(scanWifi(unclaimed, '').reason).toBe('wrong_setup_code');
  expect(scanWifi(unclaimed, null).reason).toBe('not_claimed');
  expect(scanWifi(claimed, '').reason).toBe('already_claimed');
  expect(
    scanWifi(claimed, null, claimed.issuer.issueGrant('family')).reason
  ).toBe('role_not_allowed');
});

test.each([
  [23, 14],
  [185, 30],
])('at MTU %d a batch holds %d of 30 entries', (mtu, expectedCount) => {
  const { controller, issuer, owner, sendOpen, verifyReport } =
    createClaimedFixture();
  for (let index = 0; index < 30; index++) sendOpen(issuer.issueGrant('guest'));
  const connection = openDirectConnection(controller, mtu);

  const { batch, hasMore } = connection.sendRequest(
    encryptCommand(
      controller.registration.encryptionPublicKey,
      connection.readChallenge(),
      { type: 'collect_events', acknowledgements: [], afterSequence: 0 },
      owner
    )
  );

  expect(verifyReport(EVENT_BATCH_FORMAT, batch).entries).toHaveLength(
    expectedCount
  );
  expect(hasMore).toBe(expectedCount < 30);
});
