import {
  chooseController,
  enterGateDetails,
} from './support/add-gate-actions.ts';
import { expect, saveScreenshots, test } from './support/fixtures.ts';
import { expectOverlayTitle, expectTapOpens } from './support/open-overlay.ts';
import {
  closeDialog,
  getCard,
  getVisibleText,
  openGateScreen,
  openMenuItem,
  tapButton,
} from './support/screen-actions.ts';

async function resetSharedGate(stack, setup) {
  const owner = await stack.addPhone();
  const member = await stack.addPhone();
  const gate = await stack.addGate(owner, setup);
  await gate.shareWith(member);
  await gate.controller.pressResetButton();
  return { owner, member, gate };
}

test('the app reports a reset to the owner, and adding the gate again keeps its shares', async ({
  stack,
}) => {
  const { owner, member, gate } = await resetSharedGate(stack);
  const { page } = owner;
  await owner.launchApp();
  await expect(getCard(page, 'Front gate')).toContainText('Nearby');
  await tapButton(page, 'Open Front gate');
  await expectOverlayTitle(owner, 'The controller was reset');
  await closeDialog(page, 'Close');

  await tapButton(page, 'Add gate');
  await chooseController(page, gate.controller);
  await page.getByLabel('Gate name').fill('Yard gate');
  await tapButton(page, 'Continue');
  await tapButton(page, 'Finish without Wi-Fi');

  await gate.waitForState({ name: 'Yard gate' });
  await member.launchApp();
  await expectTapOpens(member, 'Open Yard gate');
  expect(gate.getPulseCount()).toBe(1);
});

test('Wi-Fi leads to adding a reset gate again, with its settings and without its shares', async ({
  stack,
}) => {
  const settings = {
    type: 'garage',
    relayMs: 7000,
    timeZone: 'Asia/Tokyo',
    placeName: 'Farm',
  };
  const { owner, member, gate } = await resetSharedGate(stack, settings);
  const { page } = owner;
  await member.updateSettings({ isAirplaneMode: true });
  await openGateScreen(owner, gate, 'Settings', /^Wi-Fi/);
  await expect(getVisibleText(page, 'Add it again')).toBeVisible();
  await saveScreenshots(page, 'wifi-reset');

  await tapButton(page, 'Add gate');
  await chooseController(page, gate.controller);
  await expect(page.getByLabel('Gate name')).toHaveValue('Front gate');
  await page.getByRole('radio', { name: 'Revoke' }).click();
  await saveScreenshots(page, 'add-gate-again');
  await tapButton(page, 'Continue');
  await tapButton(page, 'Finish without Wi-Fi');

  await expect(getVisibleText(page, 'Firmware')).toBeVisible();
  await gate.waitForState(settings);
  await member.launchApp();
  await tapButton(member.page, 'Open Front gate');
  await expectOverlayTitle(member, 'Your access was removed');
  expect(gate.getPulseCount()).toBe(0);
});

test("another account's claim removes the gate from its previous owner", async ({
  stack,
}) => {
  const { owner, member, gate } = await resetSharedGate(stack);
  const { page } = member;
  await openGateScreen(owner, gate, 'Share');
  await openMenuItem(member, 'Shared with me');

  await tapButton(page, 'Add gate');
  await chooseController(page, gate.controller);
  await enterGateDetails(page);
  await tapButton(page, 'Finish without Wi-Fi');

  await expect(
    getVisibleText(owner.page, "This gate isn't available")
  ).toBeVisible();
  await tapButton(page, 'Share');
  await expect(getVisibleText(page, 'Not shared with anyone')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getVisibleText(page, 'Firmware')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(
    getCard(page, 'Front gate'),
    'the filter does not hide the new gate'
  ).not.toContainText('Shared by');
  await expectTapOpens(member, 'Open Front gate');
  expect(gate.getPulseCount()).toBe(1);
});
