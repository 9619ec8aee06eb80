import {
  expect,
  saveScreenshots,
  test,
  WIFI_NETWORK,
} from './support/fixtures.ts';
import {
  closeDialog,
  getButton,
  getCard,
  getVisibleText,
  openGateScreen,
  tapButton,
} from './support/screen-actions.ts';

test('saved settings reach the server, the controller and a member', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const member = await stack.addPhone();
  const gate = await stack.addGate(owner);
  const { page } = owner;
  await gate.shareWith(member);
  await member.launchApp();
  await openGateScreen(owner, gate, 'Settings', 'Longer', 'Place: Home');

  await page.getByRole('radio', { name: 'New place' }).click();
  await page.getByLabel('Place name').fill('Farm');
  await closeDialog(page, 'Save');
  await page.getByLabel('Gate name').fill(' Yard gate ');
  await tapButton(page, 'Time zone: London');
  await page.getByLabel('Search').fill('atlantis');
  await expect(getVisibleText(page, 'No match')).toBeVisible();
  await page.getByLabel('Search').fill('são PAULO');
  await page.getByRole('radio', { name: 'Sao Paulo' }).click();
  await tapButton(page, 'Save');

  await expect(getButton(page, 'Save')).toHaveCount(0);
  await gate.waitForState({
    name: 'Yard gate',
    placeName: 'Farm',
    timeZone: 'America/Sao_Paulo',
    relayMs: 2000,
    isPolicyDelivered: true,
  });
  await tapButton(member.page, 'Open Yard gate');
  await expect
    .poll(() => gate.controller.board.pulses)
    .toMatchObject([{ durationMs: 2000 }]);
  await tapButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Yard gate' })).toBeVisible();
});

test("an edit persists after a failed save and does not revert another phone's change", async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner);
  const { page } = owner;
  await openGateScreen(owner, gate, 'Settings');
  await page.getByLabel('Gate name').fill('Side gate');

  await gate.updateSettings({ relayMs: 5000 });
  await expect(getVisibleText(page, '5 seconds')).toBeVisible();
  await owner.updateSettings({ isAirplaneMode: true });
  await tapButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await tapButton(page, 'Back');
  await closeDialog(page, 'Keep editing');
  await expect(page.getByLabel('Gate name')).toHaveValue('Side gate');
  await gate.updateSettings({ relayMs: 7000 });
  await owner.updateSettings({ isAirplaneMode: false });
  await tapButton(page, 'Save');

  await gate.waitForState({ name: 'Side gate', relayMs: 7000 });
});

test('a duplicate name is a field error, and a slow save locks the form', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner);
  await stack.addGate(owner, { name: 'Barn' });
  const { page } = owner;
  const nameField = page.getByLabel('Gate name');
  await openGateScreen(owner, gate, 'Settings', 'Relay duration: 1 second');
  await page.getByRole('radio', { name: '30 seconds' }).click();
  await page.getByRole('radio', { name: 'Door' }).click();

  await nameField.fill('barn ');
  await tapButton(page, 'Save');
  await expect(nameField).toHaveAccessibleDescription(
    'Home already has a gate with this name'
  );
  await nameField.fill('Barn door');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await owner.setConnectionDelay(2000);
  await tapButton(page, 'Save');

  await expect(nameField).not.toBeEditable();
  await expect(getButton(page, 'Shorter')).toBeDisabled();
  await gate.waitForState({ name: 'Barn door', type: 'door', relayMs: 30_000 });
  await expect(nameField).toBeEditable();
});

test('a wrong password is unconfirmed out of range, then reported, and the gate returns online', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner);
  const { page } = owner;
  const { network } = gate.controller.board;
  await openGateScreen(
    owner,
    gate,
    'Settings',
    /^Wi-Fi/,
    new RegExp(`^${WIFI_NETWORK.ssid}`)
  );
  await expect(getVisibleText(page, /^Connected$/)).toBeVisible();
  await saveScreenshots(page, 'wifi-current');
  await page.getByLabel('Wi-Fi password').fill('incorrect');
  network.setJoinDuration(15_000);

  await tapButton(page, 'Update Wi-Fi');
  await gate.waitForState({ online: false });
  network.setJoinDuration(200);
  await owner.updateSettings({ isBluetoothOn: false });
  await expect(getVisibleText(page, 'Change unconfirmed')).toBeVisible();
  await saveScreenshots(page, 'wifi-unconfirmed');

  await gate.waitForState({ online: true });
  await expect(page.getByRole('alert')).toContainText("password isn't right");
  await saveScreenshots(page, 'wifi-failed');
  await tapButton(page, 'Back');
  await closeDialog(page, 'Discard');
  await tapButton(page, 'Back');
  await expect(
    getVisibleText(page, "The Wi-Fi change didn't work")
  ).toBeVisible();
});

test('Wi-Fi failures are distinguished, and credentials arrive byte for byte', async ({
  stack,
}) => {
  const credentials = { ssid: "Olivia's café ", password: ' p+ss="w\\örd\' ' };
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner, { hasWifi: false });
  const { page } = owner;
  const { network } = gate.controller.board;
  network.setVisibleNetworks([credentials]);
  await openGateScreen(owner, gate, 'Settings', /^Wi-Fi/);

  async function submitCredentials({ ssid, password }) {
    await page.getByLabel('Network name').fill(ssid);
    await page.getByLabel('Wi-Fi password').fill(password);
    await tapButton(page, 'Update Wi-Fi');
  }

  await submitCredentials({ ...credentials, ssid: credentials.ssid.trim() });
  await expect(page.getByRole('alert')).toContainText("can't see that network");
  await submitCredentials({ ...credentials, password: 'incorrect' });
  await expect(page.getByRole('alert')).toContainText("password isn't right");
  await owner.setRssi(null);
  await expect(getVisibleText(page, "isn't in Bluetooth range")).toBeVisible();
  await owner.setRssi(-60);
  await owner.updateSettings({ isAirplaneMode: true });
  await submitCredentials(credentials);

  await expect(
    getVisibleText(page, 'The controller is connected to Wi-Fi')
  ).toBeVisible();
  expect(network.getStoredCredentials()).toEqual(credentials);
  await gate.waitForState({ online: true });
  await tapButton(page, 'Done');
  await expect(
    page.getByRole('heading', { name: 'Gate settings' })
  ).toBeVisible();
});

test('removal ends every share, and resets an offline controller over Bluetooth', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const member = await stack.addPhone();
  const gate = await stack.addGate(owner, { hasWifi: false });
  const { page } = owner;
  const getClaim = () => gate.controller.board.getSnapshot().claim;
  await gate.shareWith(member);
  await member.setRssi(null);
  await member.launchApp();
  await expect(getCard(member.page, 'Front gate')).toBeVisible();
  await owner.setRssi(null);
  // An unsaved edit must not block the navigation that follows the removal.
  await openGateScreen(owner, gate, 'Settings', 'Longer', /^Remove gate/);
  await expect(page.getByRole('dialog')).toContainText(
    /after 30 days.*can't be reached/
  );

  await closeDialog(page, 'Remove gate');

  await expect(getVisibleText(page, 'Add your first gate')).toBeVisible();
  await expect(getCard(member.page, 'Front gate')).toHaveCount(0);
  await expect(page.getByRole('group')).toContainText(
    'Not yet received by the gate'
  );
  await saveScreenshots(page, 'cards-removed');
  expect(getClaim()).not.toBeNull();
  await owner.setRssi(-60);
  await expect.poll(getClaim).toBeNull();
  await expect(page.getByRole('group')).toHaveCount(0);
});
