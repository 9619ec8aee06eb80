import { expect, saveScreenshots, test } from './support/fixtures.ts';
import { expectTapOpens } from './support/open-overlay.ts';
import {
  checkScreen,
  closeDialog,
  getButton,
  getCard,
  getVisibleText,
  openGateScreen,
  tapButton,
} from './support/screen-actions.ts';

test("a member's card gives each limit, and says why access ended until it is dismissed", async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const member = await stack.addPhone({
    settings: { biometricResult: 'not_enrolled' },
  });
  const { page } = member;
  const gate = await stack.addGate(owner);
  const office = await stack.addGate(owner, { name: 'Office', type: 'door' });
  await gate.shareWith(member, {
    endsAt: '2030-01-16T18:00:00Z',
    isBluetoothOnly: true,
  });
  const { share } = await office.shareWith(member, {
    dayStart: 720,
    dayEnd: 1080,
  });
  const card = getCard(page, 'Front gate');
  await member.setRssi(null);
  await member.launchApp();

  await expect(card).toContainText(
    /Unreachable.*Your access ends today, 18:00.*Only when nearby/
  );
  await expect(getButton(page, 'Open Office')).toHaveCSS('box-shadow', 'none');
  await expect(getButton(page, 'Open Office')).toBeEnabled();
  await expect(getButton(page, 'Open Front gate')).not.toHaveCSS(
    'box-shadow',
    'none'
  );
  await gate.updateSettings({ guestBiometric: true });
  await checkScreen(page, 'cards-limits', 'Set up face recognition');
  await tapButton(card, 'Settings');
  await expect
    .poll(() => member.listDeviceEvents('settings_opened'))
    .toHaveLength(1);

  await owner.sendRequest('revokeShare', { params: { id: share.id } });
  await stack.setClock('2030-01-17T09:00:00Z');
  await member.restartApp();
  await expect(page.getByRole('group')).toHaveText([
    /^Front gateYour access has endedIt ended yesterday, 18:00/,
    /^OfficeYour access was removed/,
  ]);
  await checkScreen(page, 'cards-ended', 'Your access has ended');
  await tapButton(page, 'Dismiss Front gate');
  await tapButton(page, 'Dismiss Office');
  await member.restartApp();
  await expect(getVisibleText(page, 'Add your first gate')).toBeVisible();
});

test('the owner sees what a gate has not received, until it acknowledges with no signal', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const { page } = owner;
  const gate = await stack.addGate(owner, { hasWifi: false });
  const { share } = await gate.shareWith(await stack.addPhone());
  const mark = getVisibleText(page, 'Not yet received by the gate');
  await owner.updateSettings({ isBluetoothOn: false });
  await owner.launchApp();
  await expect(getCard(page, 'Front gate')).toBeVisible();
  await expect(mark).toHaveCount(0);

  await owner.sendRequest('revokeShare', { params: { id: share.id } });
  await gate.updateSettings({ relayMs: 5000 });
  await expect(mark).toContainText(
    'a revoked share, a setting. Bluetooth is off'
  );
  await saveScreenshots(page, 'cards-undelivered');
  await openGateScreen(owner, gate);
  await owner.synchronizeState();
  await owner.updateSettings({ isAirplaneMode: true });
  await expect(getVisibleText(page, /offline/i)).toHaveCount(1);
  await expect(mark).toBeVisible();
  await saveScreenshots(page, 'detail-undelivered');

  await owner.updateSettings({ isBluetoothOn: true });
  await expect(mark).toHaveCount(0);
  await expect(getVisibleText(page, 'Nearby gates still open')).toBeVisible();

  await stack.setClock('2030-01-25T10:00:00Z');
  await expect(
    getVisibleText(page, 'Offline access has expired')
  ).toBeVisible();
  await expect(getVisibleText(page, 'Nearby gates still open')).toHaveCount(0);
  await expect(getButton(page, 'Open Front gate')).toHaveCSS(
    'box-shadow',
    'none'
  );
});

test('a hidden attempt shows on its card, and the card that it moves ignores touches', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const { page } = owner;
  const silentGate = await stack.addGate(owner);
  const barn = await stack.addGate(owner, { name: 'Barn' });
  await silentGate.controller.cutPowerSilently();
  await owner.launchApp();
  await tapButton(page, 'Open Front gate');

  await Promise.all([
    page.waitForFunction(
      (card) => getComputedStyle(card).pointerEvents === 'none',
      await page.locator('[aria-label="Barn"]').elementHandle()
    ),
    closeDialog(page, 'Hide'),
  ]);
  await expect(getCard(page, 'Front gate')).toContainText(
    /Connecting|Request sent|not responding/
  );
  await saveScreenshots(page, 'cards-pending');
  await expectTapOpens(owner, 'Open Barn');

  expect(barn.getPulseCount()).toBe(1);
});

test('the card and Gate detail tell the owner of a storage fault', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner);
  await owner.launchApp();

  await gate.controller.setStorageFailing(true);
  await gate.updateSettings({ relayMs: 2000 });

  await expect(getCard(owner.page, 'Front gate')).toContainText(
    'memory card is failing'
  );
  await openGateScreen(owner, gate);
  await checkScreen(owner.page, 'detail-fault', 'Replace the card');
});
