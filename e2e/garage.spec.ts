import {
  chooseController,
  enterGateDetails,
} from './support/add-gate-actions.ts';
import { expect, saveScreenshots, test } from './support/fixtures.ts';
import {
  expectOverlayTitle,
  recordOverlayTitles,
} from './support/open-overlay.ts';
import {
  checkScreen,
  closeDialog,
  getButton,
  getCard,
  getVisibleText,
  openGateScreen,
  tapButton,
} from './support/screen-actions.ts';
import { addToAssistant } from './support/voice-flows.ts';

const PHRASE = 'Open Garage with Gatepost';
const MINUTE_MS = 60_000;

async function createHousehold(stack, setup) {
  const owner = await stack.addPhone();
  const member = await stack.addPhone();
  const gate = await stack.addGate(owner, {
    name: 'Garage',
    type: 'garage',
    motorInput: 'toggle',
    travelTimeMs: 5000,
    ...setup,
  });
  await gate.shareWith(member, { dayStart: 480, dayEnd: 1080 });
  return { owner, member, gate, motor: gate.controller.board.motor };
}

/** For a result that dismisses itself. */
async function expectTapResult({ page }, buttonName, expectedTitle) {
  const listTitles = await recordOverlayTitles(page);
  await tapButton(page, buttonName);
  await expect.poll(listTitles).toContain(expectedTitle);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

function expectBadge({ page }, text) {
  return expect(
    getCard(page, 'Garage').getByText(text, { exact: true })
  ).toBeVisible();
}

function waitForTravel(motor, openFraction) {
  return expect
    .poll(() => motor.getSnapshot())
    .toMatchObject({ openFraction, direction: null });
}

test.describe('garage doors', { tag: '@garage' }, () => {
  test('Add gate delivers the motor input to a controller without Wi-Fi', async ({
    stack,
  }) => {
    const owner = await stack.addPhone();
    const controller = await stack.addController({
      motor: { input: 'toggle', travelTimeMs: 60_000 },
    });
    const { page } = owner;
    await owner.launchApp();
    await tapButton(page, 'Add gate');
    await chooseController(page, controller);
    await expect(page.getByRole('radio', { name: 'Only opens' })).toBeChecked();

    await page.getByRole('radio', { name: 'Opens, stops or closes' }).click();
    await tapButton(page, 'Travel time: 20 seconds');
    await page.getByRole('radio', { name: '60 seconds' }).click();
    await saveScreenshots(page, 'add-gate-motor');
    await enterGateDetails(page);
    await tapButton(page, 'Finish without Wi-Fi');

    await expectTapResult(owner, 'Open / close Front gate', 'Signal sent');
    await expectTapResult(owner, 'Stop Front gate', 'Stopped');
    expect(controller.board.motor.getSnapshot().direction).toBeNull();
    expect(controller.getPulseCount()).toBe(2);
  });

  test('a second person 5 s later causes no pulse, and no result states a direction', async ({
    stack,
  }) => {
    const { owner, member, gate, motor } = await createHousehold(stack, {
      travelTimeMs: 60_000,
    });
    await member.launchApp();
    await expectBadge(member, 'Nearby');
    await openGateScreen(owner, gate);
    await expect(getVisibleText(owner.page, 'Nearby')).toBeVisible();

    await expectTapResult(owner, 'Open / close Garage', 'Signal sent');
    await expect
      .poll(() => motor.getSnapshot().openFraction)
      .toBeGreaterThan(5 / 60);
    await saveScreenshots(member.page, 'garage-toggle');
    await tapButton(member.page, 'Open / close Garage');

    await expectOverlayTitle(member, 'Already moving');
    await expect(getButton(member.page, /^Stop/)).toHaveCount(0);
    expect(gate.getPulseCount()).toBe(1);
    expect(motor.getSnapshot().direction).toBe('opening');
    await expect(getVisibleText(owner.page, 'Opened or closed')).toBeVisible();
    await saveScreenshots(owner.page, 'garage-moving');
  });

  test('without a sensor, a distant tap asks first and a phrase uses only Bluetooth', async ({
    stack,
  }) => {
    const { owner, member, gate, motor } = await createHousehold(stack);
    await addToAssistant(member, gate);
    await member.setRssi(null);
    expect((await member.speakPhrase(PHRASE)).message).toContain('only nearby');
    await owner.setRssi(null);
    await owner.launchApp();

    await tapButton(owner.page, 'Open / close Garage');
    await expectOverlayTitle(owner, 'Open or close from a distance?');
    expect(gate.getPulseCount()).toBe(0);
    await expectTapResult(owner, 'Open / close', 'Signal sent');
    await waitForTravel(motor, 1);

    await member.setRssi(-60);
    expect((await member.speakPhrase(PHRASE)).message).not.toMatch(/opened/i);
    expect(gate.getPulseCount()).toBe(2);
    expect(member.countRequests('openGate')).toBe(0);
  });

  test('after the wall button, no open closes the door, and Close needs a nearby tap and the face check', async ({
    stack,
  }) => {
    const { owner, member, gate, motor } = await createHousehold(stack, {
      hasSensor: true,
    });
    await addToAssistant(member, gate);
    await owner.setRssi(null);
    await owner.launchApp();
    await expectBadge(owner, 'Closed');

    await gate.controller.pressWallButton();
    await expectBadge(owner, 'Not closed');
    await waitForTravel(motor, 1);
    expect((await member.speakPhrase(PHRASE)).message).toMatch(/already open/i);
    await tapButton(owner.page, 'Open Garage');
    await expectOverlayTitle(owner, 'Already open');
    await expect(getButton(owner.page, 'Close it')).toHaveCount(0);
    await closeDialog(owner.page, 'Done');
    expect(gate.getPulseCount()).toBe(0);

    await owner.setRssi(-60);
    await expect(getButton(owner.page, 'Close Garage')).toBeVisible();
    await checkScreen(owner.page, 'garage-not-closed', 'Not closed');
    await gate.updateSettings({ guestBiometric: true });
    await member.updateSettings({ biometricResult: 'cancel' });
    await member.launchApp();
    await expect(getCard(member.page, 'Garage')).toContainText(
      'face recognition'
    );
    await tapButton(member.page, 'Close Garage');
    await expectOverlayTitle(member, 'Confirmation cancelled');
    expect(gate.getPulseCount()).toBe(0);
    await member.updateSettings({ biometricResult: 'pass' });
    await expectTapResult(member, 'Retry', 'Closing');
    await expectBadge(owner, 'Closed');
    await openGateScreen(owner, gate);
    await checkScreen(owner.page, 'garage-detail', 'Closed · Bluetooth');
    expect(gate.getPulseCount()).toBe(1);
  });

  test('a stuck sensor reports "It did not move" and locks nobody out', async ({
    stack,
  }) => {
    const { owner, gate, motor } = await createHousehold(stack, {
      hasSensor: true,
    });
    await gate.controller.setSensorStuck(true);
    await openGateScreen(owner, gate);

    await tapButton(owner.page, 'Open Garage');
    await expectOverlayTitle(owner, 'It did not move');
    await closeDialog(owner.page, 'Dismiss');
    await expect(owner.page.getByRole('article')).toContainText(
      'It did not move'
    );
    await expect(getVisibleText(owner.page, 'Position unknown')).toBeVisible();
    await waitForTravel(motor, 1);

    await expectTapResult(owner, 'Open / close Garage', 'Signal sent');
    expect(gate.getPulseCount()).toBe(2);
  });

  test('a position is read over Bluetooth, is dated when stale, and is hidden outside the hours', async ({
    stack,
  }) => {
    const { member, gate } = await createHousehold(stack, {
      hasSensor: true,
      hasWifi: false,
    });
    await member.launchApp();
    await expectBadge(member, 'Closed');
    await gate.controller.pressWallButton();
    await expectBadge(member, 'Not closed');

    await member.setRssi(null);
    await stack.setClock('2030-01-16T12:00:00Z');
    await expectBadge(member, /^Last known: not closed \(today, 10:0\d\)$/);
    await saveScreenshots(member.page, 'garage-stale');

    await stack.setClock('2030-01-16T19:00:00Z');
    await member.setRssi(-60);
    await expectBadge(member, 'Nearby');
    await expect(getCard(member.page, 'Garage')).not.toContainText(/closed/i);
  });

  test('Settings turns on each alert, and each episode sends one e-mail', async ({
    stack,
  }) => {
    const { owner, gate } = await createHousehold(stack, { hasSensor: true });
    const { page } = owner;
    const listSubjects = () =>
      stack.server.inbox
        .listMessages()
        .map(({ subject }) => subject)
        .sort();
    await openGateScreen(
      owner,
      gate,
      'Settings',
      'Increase travel time',
      /^Left open/
    );
    await page.getByRole('radio', { name: '10 minutes' }).click();
    await page.getByRole('switch', { name: 'Controller offline' }).click();
    await checkScreen(page, 'garage-settings', 'E-mail alerts');
    await tapButton(page, 'Save');
    await gate.waitForState({
      travelTimeMs: 6000,
      leftOpenAlertMs: 10 * MINUTE_MS,
      hasOfflineAlert: true,
    });

    await gate.controller.pressWallButton();
    await gate.waitForState({ position: { state: 'not_closed' } });
    await stack.advanceClock(11 * MINUTE_MS);
    await expect.poll(listSubjects).toEqual(['Garage at Home was left open']);

    await gate.controller.setPower(false);
    await gate.waitForState({ online: false });
    await stack.advanceClock(31 * MINUTE_MS);
    await expect
      .poll(listSubjects)
      .toEqual(['Garage at Home was left open', 'Garage at Home went offline']);
  });
});
