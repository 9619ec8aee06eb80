import { createPhoneEvent } from '@gatepost/dev-server/fixtures';

import { test } from './support/fixtures.ts';
import {
  checkScreen,
  closeDialog,
  getCard,
  getVisibleText,
  openGateScreen,
  openMenuItem,
  tapButton,
} from './support/screen-actions.ts';

const LONG_NAME = 'North paddock gate by the old dairy barn';
const LONG_LABEL = 'Maximiliana Featherstonehaugh-Cholmonley';
const HOUR_MS = 3_600_000;
const OFFICE_HOURS = { weekdays: 0b001_1111, dayStart: 480, dayEnd: 1080 };

// Sheets then reach their final size at once, and the setting itself is tested.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.describe('accessibility', { tag: '@accessibility' }, () => {
  test('Share', async ({ stack }) => {
    const owner = await stack.addPhone();
    const member = await stack.addPhone();
    const gate = await stack.addGate(owner, {
      name: LONG_NAME,
      hasWifi: false,
    });
    const { page } = owner;
    await owner.setRssi(null);
    await openGateScreen(owner, gate, 'Share');
    await checkScreen(page, 'share-empty', 'Not shared with anyone');

    await gate.shareWith(member, {
      label: 'Gardener',
      role: 'staff',
      ...OFFICE_HOURS,
    });
    await gate.shareWith(member, {
      label: 'Summer stay',
      startsAt: '2030-07-01T14:00:00Z',
      endsAt: '2030-07-08T09:00:00Z',
    });
    await gate.createShare({ label: LONG_LABEL, role: 'family' });
    for (const label of ['Ben', 'Courier']) await gate.createShare({ label });
    await checkScreen(page, 'share-list', 'Invited 3');
    await page.getByRole('tab', { name: 'Invited' }).click();
    await getCard(page, LONG_LABEL).getByRole('link').click();
    await checkScreen(page, 'share-detail', /^Edit$/);
    await tapButton(page, /^New link/);
    await tapButton(page, 'Create new link');
    await checkScreen(page, 'share-new-link', 'Copy link');
    await closeDialog(page, 'Done');
    await tapButton(page, 'Back');
    await page.getByRole('tab', { name: 'Current' }).click();
    await tapButton(page, 'Revoke Gardener');
    await checkScreen(page, 'share-revoke', 'Revoke both shares');
    await closeDialog(page, 'Revoke only this share');
    await page.getByRole('switch').click();
    await checkScreen(page, 'share-undelivered', "hasn't received this change");
  });

  test('New share', async ({ stack }) => {
    const owner = await stack.addPhone();
    const { page } = owner;
    await stack.addGate(owner, { name: 'Barn', hasWifi: false });
    await openGateScreen(
      owner,
      await stack.addGate(owner),
      'Share',
      'New share'
    );
    await checkScreen(page, 'new-share', 'Create link');
    await tapButton(page, 'Create link');
    await checkScreen(page, 'new-share-invalid', 'Enter a name');

    await page.getByLabel('Label').fill(LONG_LABEL);
    await page.getByRole('checkbox', { name: 'Barn' }).click();
    for (const name of ['1 week', 'Custom'])
      await page.getByRole('radio', { name }).click();
    for (const toggle of await page.getByRole('switch').all())
      await toggle.click();
    await getVisibleText(page, 'time zone').scrollIntoViewIfNeeded();
    await checkScreen(page, 'new-share-limits', 'time zone');
    await tapButton(page, 'Back');
    await checkScreen(page, 'new-share-discard', /^Discard$/);
    await closeDialog(page, 'Keep editing');
    await tapButton(page, 'Create link');
    await checkScreen(page, 'new-share-link', 'Copy link');
  });

  test('Accept share and link entry', async ({ stack }) => {
    const owner = await stack.addPhone({ displayName: LONG_LABEL });
    const guest = await stack.addPhone({
      settings: {
        biometricResult: 'not_enrolled',
        bluetoothPermission: 'undetermined',
      },
    });
    const gate = await stack.addGate(owner, { name: LONG_NAME });
    const { page } = guest;
    await gate.updateSettings({ guestBiometric: true });
    const barn = await stack.addGate(owner, { name: 'Barn', hasWifi: false });
    const { link } = await gate.createShare({
      additionalGateIds: [barn.id],
      ...OFFICE_HOURS,
      endsAt: '2030-02-01T10:00:00Z',
    });

    await openMenuItem(guest, 'Add a shared gate');
    await checkScreen(page, 'link-entry', 'Use the camera');
    await tapButton(page, 'Use the camera');
    await tapButton(page, 'Continue');
    await checkScreen(page, 'link-entry-camera', 'Copy the link');
    await guest.openLink(link);
    await checkScreen(page, 'accept-share', 'Set up face recognition');
    await tapButton(page, 'Accept');
    await checkScreen(page, 'accept-share-done', 'Share accepted');
    await guest.closeApp();
    await guest.openLink(link);
    await checkScreen(page, 'accept-share-repeated', 'already accepted');
    await guest.openLink(link.replace(/#.*/, `#${'A'.repeat(43)}`));
    await checkScreen(page, 'accept-share-invalid', 'no longer valid');
  });

  test('Activity', async ({ stack }) => {
    const owner = await stack.addPhone();
    const guest = await stack.addPhone();
    const gate = await stack.addGate(owner);
    const { page } = owner;
    const { share } = await gate.shareWith(guest, { label: LONG_LABEL });
    await stack.advanceClock(24 * HOUR_MS);
    await openGateScreen(owner, gate, 'Activity');
    await checkScreen(page, 'activity-empty', 'Only you can see');

    for (const [phone, hoursAgo, fields] of [
      [owner, 1, {}],
      [guest, 2, { shareId: share.id, userVerified: true }],
      [owner, 3, { method: 'voice' }],
      [
        guest,
        15,
        { shareId: share.id, result: 'denied', reason: 'outside_window' },
      ],
      [
        owner,
        50,
        {
          method: 'internet',
          result: 'timeout',
          reason: 'controller_not_responding',
        },
      ],
    ]) {
      const event = createPhoneEvent(
        gate.id,
        stack.getTimeMs() - hoursAgo * HOUR_MS,
        fields
      );
      await phone.sendRequest('uploadEvents', { body: { events: [event] } });
    }
    await checkScreen(page, 'activity', 'Timed out');
    await tapButton(page, /^Person/);
    await checkScreen(page, 'activity-people', /^You$/);
    await closeDialog(page, 'Cancel');
    await owner.updateSettings({ isAirplaneMode: true });
    await checkScreen(page, 'activity-cached', 'out of date');
    await tapButton(page, /^Person/);
    await page.getByRole('radio', { name: LONG_LABEL }).click();
    await checkScreen(page, 'activity-offline', 'back online');
  });

  test('Gate settings', async ({ stack }) => {
    const owner = await stack.addPhone();
    const { page } = owner;
    await openGateScreen(
      owner,
      await stack.addGate(owner, { name: LONG_NAME }),
      'Settings',
      'Longer'
    );
    await checkScreen(page, 'gate-settings', 'Save');
    await tapButton(page, /^Time zone/);
    await checkScreen(page, 'gate-settings-zone', 'Abidjan');
    await closeDialog(page, 'Cancel');
    await tapButton(page, /^Remove gate/);
    await checkScreen(page, 'gate-settings-remove', 'resets now');
    await closeDialog(page, 'Cancel');
    await tapButton(page, /^Wi-Fi/);
    await page.getByLabel('Network name').fill('Barn');
    await tapButton(page, 'Update Wi-Fi');
    await checkScreen(page, 'gate-settings-wifi', "can't see that network");
  });

  test('Places manager and Account', async ({ stack }) => {
    const owner = await stack.addPhone({ displayName: LONG_LABEL });
    const { page } = owner;
    await stack.addPhone({ email: owner.email, platform: 'android' });
    await stack.addGate(owner);
    for (const name of ['Office', LONG_NAME.slice(0, 29)])
      await owner.sendRequest('createPlace', { body: { name } });

    await openMenuItem(owner, 'Manage places');
    await checkScreen(page, 'places-manager', 'Office');
    await tapButton(page, 'Edit Home');
    await checkScreen(page, 'places-manager-edit', 'Only an empty place');
    await closeDialog(page, 'Cancel');
    await openMenuItem(owner, 'Account');
    await checkScreen(page, 'account', 'This phone');
    await tapButton(page, 'Delete account');
    await checkScreen(page, 'account-delete', 'Your gate is removed too');
  });
});
