import { DAY_MS, INTERNET_OPEN_TIMEOUT_MS } from '@gatepost/protocol';

import { expect, test } from './support/fixtures.ts';
import {
  expectOverlayTitle,
  expectTapOpens,
  recordOverlayTitles,
} from './support/open-overlay.ts';
import {
  checkScreen,
  closeDialog,
  getButton,
  getCard,
  getVisibleText,
  openGateScreen,
  openMenuItem,
  tapButton,
  tapDialogButton,
} from './support/screen-actions.ts';

for (const platform of ['ios', 'android']) {
  test(
    `a cold start in airplane mode opens over Bluetooth on ${platform}`,
    { tag: '@acceptance-03' },
    async ({ stack }) => {
      const owner = await stack.addPhone({ platform });
      const gate = await stack.addGate(owner, { hasWifi: false });
      const { page } = owner;
      await owner.updateSettings({ isAirplaneMode: true });
      await owner.launchApp();

      await expect(getCard(page, 'Front gate')).toContainText('Nearby');
      await expectTapOpens(owner, 'Open Front gate');
      expect(gate.getPulseCount()).toBe(1);
      expect(owner.listHaptics()).toEqual(['success']);
      expect(await gate.listEvents()).toEqual([]);

      await owner.restartApp();
      await owner.updateSettings({ isAirplaneMode: false });
      await openGateScreen(owner, gate, 'Activity');
      await expect(page.getByRole('article')).toHaveText([
        /Olivia.*Opened.*Bluetooth/,
      ]);
      expect(await gate.listEvents()).toMatchObject([
        { method: 'ble', result: 'opened' },
      ]);
      expect(gate.getPulseCount()).toBe(1);
    }
  );
}

test(
  'a distant phone opens over the internet',
  { tag: '@acceptance-04' },
  async ({ stack }) => {
    const owner = await stack.addPhone();
    const gate = await stack.addGate(owner);
    await owner.setRssi(null);
    await owner.launchApp();
    await expect(getCard(owner.page, 'Front gate')).toContainText('Online');
    await openGateScreen(owner, gate);

    const listTitles = await recordOverlayTitles(owner.page);
    await expectTapOpens(owner, 'Open Front gate');

    expect((await listTitles()).slice(-2)).toEqual(['Request sent', 'Opened']);
    expect(gate.getPulseCount()).toBe(1);
    await expect(owner.page.getByRole('article')).toHaveText([
      /Opened.*Internet/,
    ]);
    expect(await gate.listEvents()).toMatchObject([
      { method: 'internet', result: 'opened' },
    ]);
  }
);

test(
  'an unplugged controller times out and never opens later',
  { tag: '@acceptance-05' },
  async ({ stack }) => {
    const owner = await stack.addPhone();
    const gate = await stack.addGate(owner);
    await owner.setRssi(null);
    await owner.launchApp();
    await gate.controller.setPower(false);

    const tapTimeMs = stack.getTimeMs();
    await tapButton(owner.page, 'Open Front gate');
    await expectOverlayTitle(owner, 'Controller not responding');
    // A lower bound, which load cannot break.
    expect(stack.getTimeMs() - tapTimeMs).toBeGreaterThan(
      INTERNET_OPEN_TIMEOUT_MS - 1000
    );
    await expect
      .poll(gate.listEvents)
      .toMatchObject([{ method: 'internet', result: 'timeout' }]);

    await gate.controller.setPower(true);
    await expect
      .poll(() => gate.controller.board.getSnapshot().isServerConnected)
      .toBe(true);
    await gate.waitForState({ online: true });
    expect(gate.getPulseCount()).toBe(0);
    await expectTapOpens(owner, 'Retry');
    expect(gate.getPulseCount()).toBe(1);
  }
);

test('a tap with no transport is not replayed when the network returns', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner);
  const card = getCard(owner.page, 'Front gate');
  await owner.setRssi(null);
  await owner.updateSettings({ isAirplaneMode: true });
  await owner.launchApp();
  await expect(card).toContainText('Unreachable');

  await tapButton(owner.page, 'Open Front gate');
  await expectOverlayTitle(owner, 'Out of range and offline');
  await owner.updateSettings({ isAirplaneMode: false });
  await closeDialog(owner.page, 'Close');
  await expect(card).toContainText('Online');
  await owner.synchronizeState();

  expect(owner.countRequests('openGate')).toBe(0);
  expect(gate.getPulseCount()).toBe(0);
});

test('a second tap within 3 s gives only a haptic tick, on either phone of the account', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner, { hasWifi: false });
  const otherPhone = await stack.addPhone({ email: owner.email });
  await owner.launchApp();
  await expect(getCard(owner.page, 'Front gate')).toContainText('Nearby');
  // With the phone's wall clock stopped, both taps fall within the interval.
  await owner.page.evaluate(() => {
    const timeMs = Date.now();
    Date.now = () => timeMs;
  });

  await expectTapOpens(owner, 'Open Front gate');
  await tapButton(owner.page, 'Open Front gate');

  await expect.poll(owner.listHaptics).toEqual(['success', 'tick']);
  await expect(owner.page.getByRole('dialog')).toHaveCount(0);

  // The controller's clock is set back to the pulse when the next request arrives.
  const { pulses, rtc } = gate.controller.board;
  otherPhone.central.conditions.injectFault = () =>
    void rtc.setSkew(pulses[0].startedAtMs - stack.getTimeMs());
  await otherPhone.launchApp();
  await expect(getCard(otherPhone.page, 'Front gate')).toContainText('Nearby');
  await tapButton(otherPhone.page, 'Open Front gate');
  await expect.poll(otherPhone.listHaptics).toEqual(['tick']);
  await expect(otherPhone.page.getByRole('dialog')).toHaveCount(0);
  expect(gate.getPulseCount()).toBe(1);
});

test('a lost result warns that the gate may have opened, and Retry adds no pulse', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner, { hasWifi: false });
  await owner.updateSettings({ isAirplaneMode: true });
  await owner.launchApp();
  await expect(getCard(owner.page, 'Front gate')).toContainText('Nearby');

  owner.central.conditions.injectFault = (operation) =>
    operation === 'read_response' ? 'lose_response' : null;
  await tapButton(owner.page, 'Open Front gate');
  await expect(owner.page.getByText('The gate may have opened')).toBeVisible();
  expect(gate.getPulseCount()).toBe(1);

  owner.central.conditions.injectFault = undefined;
  await tapButton(owner.page, 'Retry');
  await expectOverlayTitle(owner, /^Opened \d+ seconds ago$/);
  await checkScreen(owner.page, 'open-earlier', 'Open again');
  expect(gate.getPulseCount()).toBe(1);

  await expectTapOpens(owner, 'Open again');
  expect(gate.getPulseCount()).toBe(2);
});

test('a range failure becomes an Open button when the gate is Nearby, and waits for its tap', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner, { hasWifi: false });
  const { page } = owner;
  await owner.updateSettings({ isBluetoothOn: false });
  await owner.launchApp();

  await tapButton(page, 'Open Front gate');
  await checkScreen(
    page,
    'open-bluetooth-only',
    'opens only over Bluetooth. Turn Bluetooth on'
  );
  const closeButtonBox = await getButton(page, 'Close').boundingBox();

  await owner.updateSettings({ isBluetoothOn: true });
  await checkScreen(page, 'open-now-nearby', 'Now nearby');
  expect(await getButton(page, 'Close').boundingBox()).toEqual(closeButtonBox);
  expect(gate.getPulseCount()).toBe(0);

  await closeDialog(page, 'Open Front gate');
  expect(gate.getPulseCount()).toBe(1);
  expect(owner.countRequests('openGate')).toBe(0);
});

test('a hidden attempt continues on its card, and blocks no other gate', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const frontGate = await stack.addGate(owner);
  const sideGate = await stack.addGate(owner, { name: 'Side gate' });
  const { page } = owner;
  const card = getCard(page, 'Front gate');
  await frontGate.controller.setPower(false);
  await owner.launchApp();

  await tapButton(page, 'Open Front gate');
  await closeDialog(page, 'Hide');
  await expect(card).toContainText('Request sent');
  await expectTapOpens(owner, 'Open Side gate');

  await expect(card).toContainText('Controller not responding');
  await checkScreen(page, 'open-minimized', 'Controller not responding');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(sideGate.getPulseCount()).toBe(1);
});

test('a distant tap asks first if the user chose that, and a tap dismisses success', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner);
  const { page } = owner;
  await owner.setRssi(null);
  await openMenuItem(owner, 'Account');
  await page.getByRole('switch', { name: /^Ask before opening/ }).click();
  await openMenuItem(owner, 'Home');

  await tapButton(page, 'Open Front gate');
  await checkScreen(page, 'open-confirmation', 'Open from a distance?');
  await closeDialog(page, 'Cancel');
  expect(owner.countRequests('openGate')).toBe(0);

  // Without its timers, only a tap can dismiss the result.
  await page.evaluate(() => {
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs) =>
      delayMs > 1000 ? 0 : startTimer(callback, delayMs);
  });
  await tapButton(page, 'Open Front gate');
  await tapDialogButton(page, 'Open');
  await checkScreen(page, 'open-success', 'Over the internet');
  await page.getByRole('dialog').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(gate.getPulseCount()).toBe(1);
});

test('offline access warns before it ends, explains its expiry and renews online', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner, { hasWifi: false });
  const card = getCard(owner.page, 'Front gate');
  await owner.updateSettings({ isAirplaneMode: true });
  await stack.advanceClock(6 * DAY_MS);
  await owner.launchApp();
  await expect(card).toContainText('Offline access ends tomorrow');

  await stack.advanceClock(2 * DAY_MS);
  await expect(card).toContainText('Offline access has expired');
  await tapButton(owner.page, 'Open Front gate');
  await expectOverlayTitle(owner, 'Offline access has expired');
  expect(gate.getPulseCount()).toBe(0);

  await owner.updateSettings({ isAirplaneMode: false });
  await expectTapOpens(owner, 'Retry');
  await expect(card).not.toContainText('Offline access');
  expect(gate.getPulseCount()).toBe(1);
});

test('a deep link shows the gate and waits for a tap', async ({ stack }) => {
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner);

  await owner.openLink(`gatepost://gates/${gate.id}/open`);
  await expect(getVisibleText(owner.page, 'In Bluetooth range')).toBeVisible();
  expect(gate.getPulseCount()).toBe(0);

  await expectTapOpens(owner, 'Open Front gate');
  expect(gate.getPulseCount()).toBe(1);
  await tapButton(owner.page, 'Back');
  await expect(getCard(owner.page, 'Front gate')).toBeVisible();
});

test('the failure overlay persists across a short background period, but not a long one or a link', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner);
  await owner.updateSettings({ isAirplaneMode: true, isBluetoothOn: false });
  await owner.launchApp();
  await tapButton(owner.page, 'Open Front gate');
  await expectOverlayTitle(owner, 'Bluetooth is off');

  for (const [durationMs, expectedDialogCount] of [
    [60_000, 1],
    [DAY_MS, 0],
  ]) {
    await owner.updateSettings({ isAppInForeground: false });
    await stack.advanceClock(durationMs);
    await owner.launchApp();
    await expect(owner.page.getByRole('dialog')).toHaveCount(
      expectedDialogCount
    );
  }

  await tapButton(owner.page, 'Open Front gate');
  await expectOverlayTitle(owner, 'Bluetooth is off');
  await owner.openLink(`gatepost://gates/${gate.id}`);
  await expect(owner.page.getByRole('dialog')).toHaveCount(0);
});
