import { DAY_MS } from '@gatepost/protocol';

import { expect, test } from './support/fixtures.ts';
import { expectOverlayTitle, expectTapOpens } from './support/open-overlay.ts';
import {
  closeDialog,
  getCard,
  openGateScreen,
  tapButton,
} from './support/screen-actions.ts';

test(
  'a guest in airplane mode opens on each of 21 days, until revoked',
  { tag: '@offline' },
  async ({ stack }) => {
    test.slow();
    const owner = await stack.addPhone();
    const guest = await stack.addPhone({ platform: 'android' });
    const gate = await stack.addGate(owner);
    const { share } = await gate.shareWith(guest);
    await guest.updateSettings({ isAirplaneMode: true });
    await guest.launchApp();

    for (let dayCount = 1; dayCount <= 21; dayCount += 1) {
      await stack.advanceClock(DAY_MS);
      await expectTapOpens(guest, 'Open Front gate');
      expect(gate.getPulseCount()).toBe(dayCount);
    }
    await stack.advanceClock(8 * DAY_MS);
    await expectTapOpens(guest, 'Open Front gate');

    await owner.sendRequest('revokeShare', { params: { id: share.id } });
    await gate.waitForState({ isPolicyDelivered: true });
    await stack.advanceClock(DAY_MS);
    await tapButton(guest.page, 'Open Front gate');
    await expectOverlayTitle(guest, 'Your access was removed');
    expect(gate.getPulseCount()).toBe(22);
  }
);

test(
  'an owner with no signal revokes at the gate, and a later grant is refused too',
  { tag: '@offline' },
  async ({ stack }) => {
    const owner = await stack.addPhone();
    const member = await stack.addPhone();
    const gate = await stack.addGate(owner, { hasWifi: false });
    const { share } = await gate.shareWith(member);
    await owner.launchApp();
    await expect
      .poll(() => owner.readStoredDocument('shareLists'))
      .toMatchObject({ [gate.id]: { shares: [{ id: share.id }] } });
    await owner.updateSettings({ isAirplaneMode: true });

    await owner.closeApp();
    await openGateScreen(owner, gate, 'Share', 'Revoke Gabriel');
    await closeDialog(owner.page, 'Revoke access');
    await owner.closeApp();
    await openGateScreen(owner, gate, 'Share');
    await owner.page.getByRole('tab', { name: 'Ended 1' }).click();
    await expect(getCard(owner.page, 'Gabriel')).toContainText(
      'Received by the gate'
    );

    // The server has not heard of the revocation, so it still issues grants.
    const laterPhone = await stack.addPhone({ email: member.email });
    expect(
      (await laterPhone.getClientState()).credentials[gate.id].grants
    ).toHaveLength(1);
    for (const phone of [member, laterPhone]) {
      await phone.updateSettings({ isAirplaneMode: true });
      await phone.launchApp();
      await tapButton(phone.page, 'Open Front gate');
      await expectOverlayTitle(phone, 'Your access was removed');
      await closeDialog(phone.page, 'Close');
      await expect(getCard(phone.page, 'Front gate')).toContainText(
        'Your access was removed'
      );
      await expect(phone.page.getByText('gates still open')).toHaveCount(0);
    }
    expect(gate.getPulseCount()).toBe(0);
  }
);
