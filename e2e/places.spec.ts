import { createGate, createPhoneEvent } from '@gatepost/dev-server/fixtures';

import { expect, test } from './support/fixtures.ts';
import { expectOverlayTitle, expectTapOpens } from './support/open-overlay.ts';
import {
  closeDialog,
  getButton,
  getCard,
  getVisibleText,
  openGateScreen,
  openMenuItem,
  scrollUntilMounted,
  tapButton,
} from './support/screen-actions.ts';
import { waitForPaint } from './support/screen-checks.ts';

test('the badge follows Bluetooth, the controller and the network', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner);
  const card = getCard(owner.page, 'Front gate');
  await owner.launchApp();
  await expect(card).toContainText('Nearby');

  await owner.setRssi(-90);
  await expect(card).toContainText('Online');
  await gate.controller.setPower(false);
  await expect(card).toContainText('Unreachable');
  await gate.controller.setPower(true);
  await expect(card).toContainText('Online');
  await owner.updateSettings({ isAirplaneMode: true });
  await expect(card).toContainText('Unreachable');
  await expect(owner.page.getByText("You're offline")).toBeVisible();
  await owner.setRssi(-89);
  await expect(card).toContainText('Nearby');
});

test('the drawer filters by place and by "Shared with me"', async ({
  stack,
}) => {
  const phone = await stack.addPhone();
  await stack.addGate(phone);
  await stack.addGate(phone, { name: 'Barn door', placeName: 'Farm' });
  await (
    await stack.addGate(await stack.addPhone(), { name: 'Office' })
  ).shareWith(phone);
  const cards = phone.page.getByRole('link');

  await openMenuItem(phone, 'Farm');
  await expect(cards).toHaveText([/Barn door/]);
  await openMenuItem(phone, 'Shared with me');
  await expect(cards).toHaveText([/Office.*Shared by Gabriel/]);
  await openMenuItem(phone, 'All gates');
  await expect(cards).toHaveText([/Front gate/, /Barn door/, /Office/]);
  await expect(phone.page.getByRole('heading')).toHaveText([
    'All gates',
    'Home',
    'Farm',
    'Shared with me',
  ]);
});

test('with Bluetooth off or denied, a banner explains it and the internet still opens', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner);
  const { page } = owner;
  await owner.updateSettings({ isBluetoothOn: false });
  await owner.launchApp();
  await expect(page.getByText('Bluetooth is off')).toBeVisible();

  await owner.updateSettings({
    isBluetoothOn: true,
    bluetoothPermission: 'denied',
  });
  await tapButton(page, 'Allow in Settings');
  await expect
    .poll(() => owner.listDeviceEvents('settings_opened'))
    .toHaveLength(1);

  await expectTapOpens(owner, 'Open Front gate');
  await expect
    .poll(gate.listEvents)
    .toMatchObject([{ method: 'internet', result: 'opened' }]);
});

test('a member is asked for Bluetooth, and then finds the gate Nearby', async ({
  stack,
}) => {
  const gate = await stack.addGate(await stack.addPhone());
  const member = await stack.addPhone({
    platform: 'android',
    settings: { bluetoothPermission: 'undetermined' },
  });
  await gate.shareWith(member);
  await member.launchApp();
  await expect(getCard(member.page, 'Front gate')).toContainText('Online');
  expect(member.getSettings().bluetoothPermission).toBe('undetermined');

  await tapButton(member.page, 'Allow Bluetooth');
  await expect(getCard(member.page, 'Front gate')).toContainText('Nearby');
});

test('Nearby persists across ten changes of screen on Android', async ({
  stack,
}) => {
  const owner = await stack.addPhone({ platform: 'android' });
  await stack.addGate(owner);
  await owner.launchApp();
  await expect(getCard(owner.page, 'Front gate')).toContainText('Nearby');
  const { scanStartCount } = owner.central.counters;

  for (let roundIndex = 0; roundIndex < 5; roundIndex++) {
    await tapButton(owner.page, 'Add gate');
    await tapButton(owner.page, 'Back');
  }

  await expect(getCard(owner.page, 'Front gate')).toContainText('Nearby');
  expect(owner.central.counters.scanStartCount).toBe(scanStartCount);
});

test("a member's card says when access starts, in the gate's zone", async ({
  stack,
}) => {
  const gate = await stack.addGate(await stack.addPhone());
  const member = await stack.addPhone({
    contextOptions: { timezoneId: 'America/New_York' },
  });
  const card = getCard(member.page, 'Front gate');
  await gate.shareWith(member, { startsAt: '2030-02-08T15:00:00Z' });
  await member.updateSettings({ isAirplaneMode: true });
  await member.launchApp();

  await expect(card).toContainText(
    'Access starts Fri 8 Feb, 15:00 (London time)'
  );
  await tapButton(member.page, 'Open Front gate');
  await expectOverlayTitle(member, 'Too early');
  expect(gate.getPulseCount()).toBe(0);

  await stack.setClock('2030-02-08T15:01:00Z');
  await expectTapOpens(member, 'Retry');
  await expect(card).not.toContainText('Access starts');
});

test("an owner's Gate detail shows the controller and the last five events", async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner);
  const events = [1, 2, 3, 4, 5, 6].map((minuteCount) =>
    createPhoneEvent(gate.id, stack.getTimeMs() + minuteCount * 60_000)
  );
  await gate.controller.setPower(false);
  await gate.waitForState({ online: false });
  await stack.setClock('2030-01-17T09:00:00Z');
  await owner.sendRequest('uploadEvents', { body: { events } });
  await openGateScreen(owner, gate);

  await expect(owner.page.getByText('Last seen').locator('..')).toContainText(
    /yesterday, 10:0\d/i
  );
  await expect(owner.page.getByText('Firmware').locator('..')).toContainText(
    '1.0.0'
  );
  await expect(owner.page.getByRole('article')).toHaveCount(5);
});

test("a member's Gate detail offers only Open and Leave", async ({ stack }) => {
  const gate = await stack.addGate(await stack.addPhone());
  const member = await stack.addPhone();
  const { page } = member;
  await gate.shareWith(member);
  await openGateScreen(member, gate);
  await expect(page.getByRole('button').filter({ hasText: /./ })).toHaveText([
    'Leave',
    'Open',
  ]);

  await member.updateSettings({ isAirplaneMode: true });
  await tapButton(page, 'Leave');
  await tapButton(page, 'Leave gate');
  await expect(page.getByRole('dialog')).toContainText(
    "Can't reach the server"
  );
  await member.updateSettings({ isAirplaneMode: false });
  await closeDialog(page, 'Leave gate');

  await expect(getVisibleText(page, 'Add your first gate')).toBeVisible();
  expect((await member.sendRequest('listGates')).gates).toEqual([]);
});

test('a list of 100 gates mounts only the cards near the viewport', async ({
  stack,
}) => {
  test.slow();
  const owner = await stack.addPhone();
  for (let gateIndex = 100; gateIndex < 200; gateIndex++) {
    await createGate(stack.server, owner, { name: `Gate ${gateIndex}` });
  }
  const cards = owner.page.getByRole('link');
  await owner.launchApp();

  await scrollUntilMounted(cards, getCard(owner.page, 'Gate 199'));
  await expect.poll(() => cards.count()).toBeLessThan(50);
});

test('an incomplete link and an unknown gate lead back to the gates', async ({
  stack,
}) => {
  const { page, openLink } = await stack.addPhone();

  await openLink(`${stack.server.url}/s#abc`);
  await expect(page.getByText("This link doesn't work")).toBeVisible();
  await tapButton(page, 'Close');
  await expect(getVisibleText(page, 'Add your first gate')).toBeVisible();

  await openLink(`gatepost://gates/${crypto.randomUUID()}`);
  await tapButton(page, 'Go to your gates');
  await expect(getVisibleText(page, 'Add your first gate')).toBeVisible();
});

test('a new banner does not move the Open button', async ({ stack }) => {
  const owner = await stack.addPhone();
  await stack.addGate(owner);
  const openButton = getButton(owner.page, 'Open Front gate');
  await owner.launchApp();
  await expect(getCard(owner.page, 'Front gate')).toContainText('Nearby');
  await waitForPaint(owner.page);
  const expectedBounds = await openButton.boundingBox();

  await owner.updateSettings({ isAirplaneMode: true });
  await expect(owner.page.getByText("You're offline")).toBeVisible();

  expect(await openButton.boundingBox()).toEqual(expectedBounds);
});

test('after a screen crashes, Retry leads back to a working Open button', async ({
  stack,
  pageProblems,
}) => {
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner, { hasWifi: false });
  await owner.setRssi(null);
  await owner.launchApp();
  // Gate detail calls this method to format the time of the last contact.
  await owner.page.evaluate(() => {
    Intl.DateTimeFormat.prototype.formatToParts = () => {
      throw new Error('injected render error');
    };
  });

  await openGateScreen(owner, gate);
  await expect(owner.page.getByText('Something went wrong')).toBeVisible();
  await tapButton(owner.page, 'Retry');
  await expect(getCard(owner.page, 'Front gate')).toBeVisible();
  await owner.setRssi(-60);
  await expect(getCard(owner.page, 'Front gate')).toContainText('Nearby');
  await expectTapOpens(owner, 'Open Front gate');

  expect(pageProblems.splice(0)).toEqual([
    expect.stringContaining('injected render error'),
  ]);
});
