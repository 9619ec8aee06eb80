import { DAY_MS } from '@gatepost/protocol';

import { submitWifi } from './support/add-gate-actions.ts';
import { expect, test, WIFI_NETWORK } from './support/fixtures.ts';
import { expectTapOpens } from './support/open-overlay.ts';
import {
  checkScreen,
  closeDialog,
  openGateScreen,
  openMenuItem,
  tapButton,
  tapDialogButton,
} from './support/screen-actions.ts';

const LONG_NAME = 'North paddock gate by the old dairy barn';

test.describe('accessibility', { tag: '@accessibility' }, () => {
  test('Sign in', async ({ stack }) => {
    const phone = await stack.addPhone({ isSignedIn: false });
    const { page, email } = phone;
    await phone.launchApp();
    await checkScreen(page, 'sign-in', 'Send code');

    await phone.openLink(`${stack.server.url}/s#${'a'.repeat(43)}`);
    await phone.setNetworkFault('server_unreachable');
    await page.getByLabel('E-mail').fill(email);
    await tapButton(page, 'Send code');
    await checkScreen(page, 'sign-in-unreachable', "Can't reach the server");

    await phone.setNetworkFault('none');
    await tapButton(page, 'Retry');
    await page.getByLabel('Code', { exact: true }).fill('123');
    await tapButton(page, 'Sign in');
    await checkScreen(page, 'sign-in-code', 'Enter the 6-digit code');
    await page
      .getByLabel('Code', { exact: true })
      .fill(await stack.server.inbox.waitForCode(email));
    await checkScreen(page, 'sign-in-name', "What's your name?");
  });

  test('Places', async ({ stack }) => {
    const phone = await stack.addPhone();
    const { page } = phone;
    await stack.addGate(phone);
    const garage = await stack.addGate(phone, {
      name: 'Garage',
      type: 'garage',
    });
    const paddock = await stack.addGate(phone, {
      name: LONG_NAME,
      placeName: 'Farm',
      hasWifi: false,
    });
    const studio = await stack.addGate(await stack.addPhone(), {
      name: 'Studio',
      type: 'door',
    });
    await studio.updateSettings({ guestBiometric: true });
    await studio.shareWith(phone, { startsAt: '2030-02-08T15:00:00Z' });
    await phone.setRssi(null, garage.controller.id);
    await phone.setRssi(null, paddock.controller.id);
    await phone.launchApp();
    await checkScreen(page, 'places', 'Nearby');

    await tapButton(page, 'Menu');
    await checkScreen(page, 'places-drawer', 'Manage places');
    await tapButton(page, 'Shared with me');
    await expect(page.getByRole('navigation')).toBeHidden();
    await phone.updateSettings({ isBluetoothOn: false });
    await checkScreen(page, 'places-shared', 'Bluetooth is off');

    await phone.updateSettings({ isBluetoothOn: true, isAirplaneMode: true });
    await stack.advanceClock(6 * DAY_MS);
    await openMenuItem(phone, 'Farm');
    await checkScreen(page, 'places-offline', 'Offline access ends');
  });

  test('Add gate', async ({ stack }) => {
    await stack.addGate(await stack.addPhone());
    const controller = await stack.addController();
    const owner = await stack.addPhone({
      settings: { bluetoothPermission: 'undetermined' },
    });
    const { page } = owner;
    await owner.setRssi(-85);
    await owner.setRssi(-50, controller.id);
    await owner.launchApp();
    await checkScreen(page, 'places-empty', 'Add your first gate');

    await tapButton(page, 'Add gate');
    await checkScreen(page, 'add-gate-permission', 'Allow Bluetooth');
    await tapButton(page, 'Allow Bluetooth');
    await tapButton(page, /^Already set up/);
    await checkScreen(
      page,
      'add-gate-controllers',
      'belongs to another account'
    );
    await tapButton(page, /^New controller/);
    await checkScreen(page, 'add-gate-code', 'Enter the code');
    await page
      .getByLabel('Setup code')
      .fill(await controller.waitForSetupCode());
    await page.getByLabel('Gate name').fill(LONG_NAME);
    await tapButton(page, 'Continue');
    await checkScreen(page, 'add-gate-details', 'Enter a name');
    await page.getByLabel('Place', { exact: true }).fill('Farm');
    await tapButton(page, 'Continue');
    await submitWifi(page, { ...WIFI_NETWORK, password: 'incorrect' });
    await checkScreen(page, 'add-gate-wifi', "password isn't right");
  });

  test('Gate detail', async ({ stack }) => {
    const owner = await stack.addPhone();
    const member = await stack.addPhone();
    const gate = await stack.addGate(owner, { name: LONG_NAME });
    await gate.updateSettings({ guestBiometric: true });
    await gate.shareWith(member, {
      weekdays: 0b001_1111,
      dayStart: 480,
      dayEnd: 1080,
      endsAt: '2030-03-01T10:00:00Z',
    });

    await openGateScreen(member, gate);
    await checkScreen(member.page, 'gate-member', 'In Bluetooth range');
    await expectTapOpens(member, `Open ${LONG_NAME}`);
    await tapButton(member.page, 'Leave');
    await checkScreen(member.page, 'gate-leave', 'Leave gate');

    await openGateScreen(owner, gate);
    await checkScreen(owner.page, 'gate-owner', 'Gabriel');
    await owner.openLink(`gatepost://gates/${crypto.randomUUID()}`);
    await checkScreen(
      owner.page,
      'gate-unavailable',
      "This gate isn't available"
    );
    await owner.openLink(`${stack.server.url}/s`);
    await checkScreen(owner.page, 'not-found', "This link doesn't work");
  });

  test('unreadable storage', async ({ stack }) => {
    const phone = await stack.addPhone();
    await phone.updateSettings({ isBeforeFirstUnlock: true });
    await phone.launchApp();
    await checkScreen(phone.page, 'storage-locked', "Can't read your gates");

    await phone.updateSettings({ isBeforeFirstUnlock: false });
    await tapButton(phone.page, 'Retry');
    await expect(phone.page.getByText('Add your first gate')).toBeVisible();
  });

  test('Open overlay', async ({ stack }) => {
    const gate = await stack.addGate(await stack.addPhone(), {
      name: LONG_NAME,
    });
    const guest = await stack.addPhone({
      settings: { biometricResult: 'ask' },
    });
    const { page, central } = guest;
    await gate.updateSettings({ guestBiometric: true });
    await gate.shareWith(guest);
    await guest.updateSettings({ isAirplaneMode: true });
    await guest.launchApp();

    await tapButton(page, `Open ${LONG_NAME}`);
    await checkScreen(page, 'open-pending', "Confirm it's you");
    await guest.answerBiometricPrompt('not_enrolled');
    await checkScreen(page, 'open-not-enrolled', 'Set up face recognition');

    await guest.updateSettings({ biometricResult: 'pass' });
    central.conditions.injectFault = (operation) =>
      operation === 'read_response' ? 'lose_response' : null;
    await tapDialogButton(page, 'Retry');
    await checkScreen(page, 'open-unknown-outcome', 'may have opened');
    await closeDialog(page, 'Close');
  });
});
