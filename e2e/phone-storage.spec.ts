import { expect, test } from './support/fixtures.ts';
import {
  checkScreen,
  getButton,
  getVisibleText,
  openGateScreen,
  tapButton,
} from './support/screen-actions.ts';

test(
  'Share and Activity are readable offline without an earlier visit',
  { tag: '@offline' },
  async ({ stack }) => {
    const owner = await stack.addPhone();
    const gate = await stack.addGate(owner);
    const { page } = owner;
    await owner.sendRequest('createShare', {
      params: { id: gate.id },
      body: { label: 'Gardener', role: 'staff' },
    });
    await owner.runClient(async ({ client }) => {
      await client.openGate(gate.id);
      await client.synchronizeState();
    });
    await owner.launchApp();
    await expect
      .poll(() => owner.readStoredDocument('activityPages'))
      .toHaveProperty([gate.id]);
    await expect
      .poll(() => owner.readStoredDocument('shareLists'))
      .toHaveProperty([gate.id]);
    await owner.updateSettings({ isAirplaneMode: true });
    await owner.closeApp();

    await openGateScreen(owner, gate, 'Share');
    await expect(getVisibleText(page, 'Invited 1')).toBeVisible();
    await tapButton(page, 'Back');
    await tapButton(page, 'Activity');

    await expect(getVisibleText(page, 'Olivia').first()).toBeVisible();
    await expect(getVisibleText(page, 'This may be out of date')).toBeVisible();
  }
);

test('a Keystore that keeps failing offers a new sign-in after Retry', async ({
  stack,
}) => {
  const phone = await stack.addPhone({ platform: 'android' });
  const { page } = phone;
  await phone.updateSettings({ keystoreFailureCount: 1000 });
  await phone.launchApp();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(getButton(page, 'Sign in again')).toHaveCount(0);

  await tapButton(page, 'Retry');
  await checkScreen(page, 'storage-error', 'Sign in again');
  await tapButton(page, 'Sign in again');

  await expect(page.getByLabel('E-mail')).toBeVisible();
});
