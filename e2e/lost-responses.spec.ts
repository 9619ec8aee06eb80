import { expect, test } from './support/fixtures.ts';
import {
  checkScreen,
  closeDialog,
  getVisibleText,
  openGateScreen,
  openMenuItem,
  tapButton,
  tapDialogButton,
} from './support/screen-actions.ts';

const UNKNOWN_OUTCOME = "Can't reach the server. This may have gone through.";

test('a lost response is shown as unknown, then as the true state', async ({
  stack,
}) => {
  const owner = await stack.addPhone({ hasFakePush: true });
  const gate = await stack.addGate(owner);
  const { page } = owner;
  const faceSwitch = page.getByRole('switch', { name: /face recognition/ });
  const loseConnection = (routeName) =>
    owner.setResponseFault({ routeName, nextFault: 'server_unreachable' });
  await openGateScreen(owner, gate, 'Share');

  await owner.setResponseFault({ routeName: 'updateGate' });
  await faceSwitch.click();
  await expect.poll(() => owner.countRequests('updateGate')).toBe(2);
  await expect(faceSwitch).toBeEnabled();
  await expect(faceSwitch).toBeChecked();

  await loseConnection('updateGate');
  await faceSwitch.click();
  await expect(getVisibleText(page, UNKNOWN_OUTCOME)).toBeVisible();
  await owner.setNetworkFault('none');
  await expect(faceSwitch).not.toBeChecked();
  await expect(getVisibleText(page, UNKNOWN_OUTCOME)).toHaveCount(0);

  await owner.closeApp();
  await openMenuItem(owner, 'Manage places');
  await tapButton(page, 'New place');
  await page.getByLabel('Place name').fill('Farm');
  await loseConnection('createPlace');
  await tapDialogButton(page, 'Save');
  await checkScreen(page, 'unknown-outcome', UNKNOWN_OUTCOME);
  await owner.setNetworkFault('none');
  await closeDialog(page, 'Save');
  await expect(page.getByRole('group')).toHaveText([/^Home/, /^Farm/]);
});
