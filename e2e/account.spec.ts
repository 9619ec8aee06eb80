import { isolateText } from '@gatepost/api-schema';

import { expect, test } from './support/fixtures.ts';
import {
  checkScreen,
  closeDialog,
  getCard,
  getVisibleText,
  openGateScreen,
  openMenuItem,
  tapButton,
  tapDialogButton,
} from './support/screen-actions.ts';

function getSignInField(phone) {
  return phone.page.getByRole('textbox', { name: /e-mail/i });
}

test('a lost phone is signed out from another one, which names the gates to visit', async ({
  stack,
}) => {
  const phone = await stack.addPhone();
  await stack.addGate(phone);
  await stack.addGate(phone, { name: 'Barn', hasWifi: false });
  await phone.setRssi(null);
  const lostPhone = await stack.addPhone({
    email: phone.email,
    deviceName: 'Old Pixel',
  });
  await lostPhone.setRssi(null);
  await lostPhone.launchApp();
  await openMenuItem(phone, 'Account');
  for (const text of [phone.email, 'This phone', /^Gatepost \d+\.\d+\.\d+$/]) {
    await expect(getVisibleText(phone.page, text)).toBeVisible();
  }

  await tapButton(phone.page, 'Sign out Old Pixel');
  await checkScreen(phone.page, 'account-lost-phone', /^Barn is offline/);
  await closeDialog(phone.page, 'Sign out');

  await expect(phone.page.getByText('Old Pixel')).toHaveCount(0);
  await expect(getSignInField(lostPhone)).toBeVisible();
  expect((await phone.sendRequest('listDevices')).devices).toHaveLength(1);

  const warning = /^Barn hasn't been told/;
  await checkScreen(phone.page, 'account-undelivered', warning);
  await phone.setRssi(-60);
  await expect(phone.page.getByText(warning)).toBeHidden();
});

test('Account has both preferences, Privacy and Help', async ({ stack }) => {
  const phone = await stack.addPhone();
  const { page } = phone;
  const confirmSwitch = page.getByRole('switch', {
    name: /^Ask before opening/,
  });
  const reminderSwitch = page.getByRole('switch', { name: /^E-mail me/ });
  await openMenuItem(phone, 'Account');
  await expect(confirmSwitch).not.toBeChecked();
  await expect(reminderSwitch).toBeChecked();

  await confirmSwitch.click();
  await phone.setResponseFault({ routeName: 'updateAccount' });
  await reminderSwitch.click();
  await expect
    .poll(() => phone.readStoredDocument('session'))
    .toMatchObject({ user: { wantsExpiryReminder: false } });
  await phone.closeApp();
  await openMenuItem(phone, 'Account');
  await expect(confirmSwitch).toBeChecked();
  await expect(reminderSwitch).not.toBeChecked();

  await page.getByRole('link', { name: /^Privacy/ }).click();
  await expect.poll(() => phone.listDeviceEvents('url_opened')).toHaveLength(1);
  expect((await fetch(phone.listDeviceEvents('url_opened')[0].url)).ok).toBe(
    true
  );
  await tapButton(page, 'Help');
  await checkScreen(page, 'help', "The gate doesn't open");
});

test('sign-out asks first, warns when offline and erases the gates', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const { page } = owner;
  await stack.addGate(owner);
  await owner.updateSettings({ isAirplaneMode: true });
  await openMenuItem(owner, 'Account');

  await tapButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText(
    'signing in again needs the internet'
  );
  await closeDialog(page, 'Sign out');

  await expect(getSignInField(owner)).toBeVisible();
  expect(await owner.getClientState()).toMatchObject({ gates: [], places: [] });
});

test("deletion removes owned gates and leaves other owners' Activity", async ({
  stack,
}) => {
  const neighbour = await stack.addPhone();
  const user = await stack.addPhone();
  const neighbourGate = await stack.addGate(neighbour);
  const ownedGate = await stack.addGate(user, { name: 'Back gate' });
  const otherPhone = await stack.addPhone({ email: user.email });
  const { page } = user;
  await neighbourGate.shareWith(user, { label: 'Next door' });
  await ownedGate.shareWith(neighbour);
  await user.runClient(({ client }) => client.openGate(neighbourGate.id));
  await openMenuItem(user, 'Account');
  await tapButton(page, 'Delete account');
  await expect(page.getByRole('dialog')).toContainText(
    'Your gate is removed too, with all its shares: Back gate.'
  );

  await user.setNetworkFault('server_unreachable');
  await tapDialogButton(page, 'Delete account');
  await expect(page.getByRole('dialog')).toContainText(
    "Can't reach the server"
  );
  await user.setNetworkFault('none');
  await closeDialog(page, 'Delete account');

  await expect(getSignInField(user)).toBeVisible();
  await expect
    .poll(() => ownedGate.controller.board.getSnapshot().claim)
    .toBeNull();
  await otherPhone.launchApp();
  await expect(
    otherPhone.page.getByText('Your account was deleted')
  ).toBeVisible();
  await neighbour.launchApp();
  await expect(
    getCard(neighbour.page, 'Back gate: This gate was removed')
  ).toBeVisible();
  await openGateScreen(neighbour, neighbourGate);
  await expect(neighbour.page.getByRole('article')).toHaveText([
    /^Next door.*Opened/,
  ]);
});

test('deletion names a gate that it cannot reset, and resets one in range', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner, { hasWifi: false });
  const { page } = owner;
  const warning = /^Front gate can't be reset from here/;
  await owner.setRssi(null);
  await openMenuItem(owner, 'Account');

  await tapButton(page, 'Delete account');
  await checkScreen(page, 'account-delete-unreachable', warning);
  await owner.setRssi(-60);
  await expect(page.getByText(warning)).toBeHidden();
  await closeDialog(page, 'Delete account');

  await expect(getSignInField(owner)).toBeVisible();
  expect(gate.controller.board.getSnapshot().claim).toBeNull();
});

test('names in any script, with emoji or markup, are shown as typed', async ({
  stack,
}) => {
  const displayName = 'ليلى {{gateName}} $t(appName)';
  const gateName = '<b>正門</b> & "Tor" {{ownerName}} 🚜';
  const placeName = "Дача 🏡 <img src=x>'";
  const label = '👨‍👩‍👧 परिवार $& {{label}} \\';
  const owner = await stack.addPhone();
  const guest = await stack.addPhone();
  const gate = await stack.addGate(owner);
  const { page } = owner;

  await openMenuItem(owner, 'Account');
  await tapButton(page, /^Display name/);
  await page.getByRole('textbox').fill(displayName);
  await closeDialog(page, 'Save');
  await expect(getVisibleText(page, displayName)).toBeVisible();
  await openMenuItem(owner, 'Manage places');
  await tapButton(page, 'Edit Home');
  await page.getByRole('textbox').fill(placeName);
  await closeDialog(page, 'Save');
  await openMenuItem(owner, placeName);
  await openGateScreen(owner, gate, 'Settings');
  await page.getByLabel('Gate name').fill(gateName);
  await tapButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Save' })).toHaveCount(0);
  for (const name of ['Back', 'Share', 'New share'])
    await tapButton(page, name);
  await page.getByLabel('Label', { exact: true }).fill(label);
  await tapButton(page, 'Create link');
  await expect(page.getByRole('heading')).toHaveText(`Link for ${label}`);
  await tapButton(page, 'Send link');
  await expect
    .poll(() => owner.listDeviceEvents('share_sheet'))
    .toHaveLength(1);
  const [text, link] = owner
    .listDeviceEvents('share_sheet')[0]
    .message.split('\n');
  expect(text).toContain(
    `${isolateText(displayName)} has shared ${gateName} with you`
  );

  await guest.openLink(link);
  await expect(
    getVisibleText(guest.page, `${isolateText(displayName)} wants to share`)
  ).toHaveCSS('direction', 'ltr');
  for (const name of ['Accept', 'Done', `Open ${gateName}`])
    await tapButton(guest.page, name);
  await tapButton(page, 'Done');
  await expect(getCard(page, label)).toContainText('Last used');
  await tapButton(page, 'Back');
  await expect(page.getByRole('article')).toContainText(label);
  await gate.waitForState({
    name: gateName,
    placeName,
    ownerName: displayName,
  });
});
