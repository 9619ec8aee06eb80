import { listActivity } from '@gatepost/dev-server/realtime/gate-fixtures';
import { claimController } from '@gatepost/dev-stand-ins/phone/client/phone-flows';
import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';
import {
  countWifiProfiles,
  guest,
  pressButton,
  printRegistration,
  readDisplay,
  readParameter,
  restartService,
  startAccessPoint,
  takePulseDurationsMs,
} from '../src/board.ts';
import { pollUntil, retryOperation } from '../src/guest.ts';
import { setUpSite } from '../src/set-up-site.ts';
import { BOARD_ADDRESS, openWithRetries } from '../src/site.ts';

const WIFI = { ssid: "O'Brien's café ", password: 'a+b="c"; $(id)' };
const site = setUpSite();

test('the app claims with the displayed code and opens on both routes, and a long press resets', async () => {
  await startAccessPoint('wlan1', WIFI);
  await guest.forwardPort(site.server.port);
  const owner = await site.addPhone();
  const setupCode = await readDisplay();
  expect(await readParameter('display_memory')).toMatch(/[1-9]/);
  expect((await printRegistration()).setupCode).toBeUndefined();

  const gate = await retryOperation(() =>
    claimController(owner, {
      peripheralId: BOARD_ADDRESS,
      readSetupCode: () => setupCode,
      wifi: WIFI,
    })
  );
  await pollUntil(
    () => owner.getState().gates[0].wifi?.network?.state === 'connected'
  );
  expect(await readDisplay()).toBe('');

  await pressButton();
  owner.changeSettings({ isAirplaneMode: true });
  expect(await openWithRetries(owner, gate.id)).toBe('bluetooth');
  owner.changeSettings({ isAirplaneMode: false, isBluetoothOn: false });
  expect(await openWithRetries(owner, gate.id)).toBe('internet');
  expect(await takePulseDurationsMs()).toHaveLength(2);
  const events = await pollUntil(async () => {
    const opens = (await listActivity(owner.client, gate.id)).filter(
      ({ result }) => result === 'opened'
    );
    return opens.length >= 2 && opens;
  });
  expect(events).toMatchObject([{ method: 'internet' }, { method: 'ble' }]);
  expect(
    await guest.runScript(
      'cat /var/lib/gatepost/*; journalctl -u gatepost-controller'
    )
  ).not.toContain('$(id)');

  await pressButton(() => pollUntil(readDisplay));
  await pollUntil(async () => (await countWifiProfiles()) === 0);
  const link = await site.openLink();
  expect(await link.readChallenge()).toMatchObject({ isClaimed: false });
});

test('only the service user can read the state', async () => {
  expect(
    await guest.runScript(
      `find /var/lib/gatepost -printf '%y %m %u\\n' | sort -u`
    )
  ).toBe('d 700 gatepost\nf 600 gatepost');
});

describe('without a display', () => {
  const editConfiguration = (expression) =>
    restartService(`sed -i '${expression}' /etc/gatepost/controller.env`);

  beforeAll(() => editConfiguration('s/^DISPLAY/#DISPLAY/'));
  afterAll(() => editConfiguration('s/^#DISPLAY/DISPLAY/'));

  test('the printed code is accepted only after a button press', async () => {
    const { setupCode } = await printRegistration();
    const command = { type: 'check_setup_code', setupCode };
    expect(await site.sendCommand(command)).toMatchObject({
      reason: 'button_press_required',
    });

    await pressButton();

    expect(await site.sendCommand(command)).toEqual({ type: 'accepted' });
  });
});
