import { DAY_MS } from '@gatepost/protocol';

import { expect, test } from './support/fixtures.ts';
import { openGateScreen, openMenuItem } from './support/screen-actions.ts';
import {
  addToAssistant,
  createMemberScenario,
  createOwnerScenario,
  listSpokenNames,
  matchFailure,
  OPENED_REPLY,
  PHRASE,
} from './support/voice-flows.ts';

async function confirmAction({ page }, actionLabel) {
  await page.getByRole('button', { name: actionLabel }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: actionLabel })
    .click();
}

test.describe('the voice catalog', { tag: '@voice' }, () => {
  test('omits a gate that the member leaves, also if it is shared again', async ({
    stack,
  }) => {
    const { member, gate } = await createMemberScenario(stack);
    await openGateScreen(member, gate);

    await confirmAction(member, 'Leave');
    await expect.poll(member.getVoiceCatalog).toEqual([]);

    await gate.shareWith(member);
    await expect(
      member.page.getByRole('button', { name: 'Open Front gate' })
    ).toBeVisible();
    expect(await member.speakPhrase(PHRASE)).toEqual(
      matchFailure('add a gate')
    );
  });

  test('gives the reason for 30 days after access has ended', async ({
    stack,
  }) => {
    const { owner, member, share } = await createMemberScenario(stack);
    const barn = await stack.addGate(owner, { name: 'Barn' });
    const endsAt = new Date(stack.getTimeMs() + DAY_MS).toISOString();
    await barn.shareWith(member, { endsAt });
    await addToAssistant(member, barn);

    await owner.sendRequest('revokeShare', { params: { id: share.id } });
    await stack.advanceClock(29 * DAY_MS);
    await member.synchronizeState();

    expect(await member.speakPhrase(PHRASE)).toEqual(
      matchFailure('Your access was removed')
    );
    expect(await member.speakPhrase('Open Barn with Gatepost')).toEqual(
      matchFailure('Your access has ended')
    );
    await stack.advanceClock(3 * DAY_MS);
    await member.synchronizeState();
    await expect.poll(member.getVoiceCatalog).toEqual([]);
  });

  test("adds a new name and explains a removal, on the owner's and the member's phone", async ({
    stack,
  }) => {
    const { owner, member, gate } = await createMemberScenario(stack);
    await addToAssistant(owner, gate);
    await member.launchApp();
    await openGateScreen(owner, gate, 'Settings');

    await gate.updateSettings({ name: 'Gate 2' });

    for (const [phone, phrase] of [
      [owner, 'Open gate two with Gatepost'],
      [member, PHRASE],
    ]) {
      await expect.poll(() => listSpokenNames(phone)).toEqual(['Gate 2']);
      expect(await phone.speakPhrase(phrase)).toEqual({
        status: 'opened',
        message: 'Gate 2 opened.',
      });
    }

    await confirmAction(owner, 'Remove gate');

    await expect.poll(owner.getVoiceCatalog).toEqual([]);
    await expect
      .poll(member.getVoiceCatalog)
      .toMatchObject([{ hasAccess: false }]);
    expect(await member.speakPhrase(PHRASE)).toEqual(
      matchFailure('gate was removed')
    );
  });

  test('opens the same gate after two names are swapped while the app is closed', async ({
    stack,
  }) => {
    const { owner, member, gate } = await createMemberScenario(stack);
    const barn = await stack.addGate(owner, { name: 'Barn' });
    await barn.shareWith(member);
    await addToAssistant(member, barn);
    await gate.updateSettings({ name: 'Old gate' });
    await barn.updateSettings({ name: 'Front gate' });
    await gate.updateSettings({ name: 'Barn' });

    expect(await member.speakPhrase(PHRASE)).toEqual(OPENED_REPLY);
    await member.synchronizeState();
    await member.closeApp();
    await expect
      .poll(gate.controller.board.getSnapshot)
      .toMatchObject({ isRelayEnergized: false });
    await stack.advanceClock(4000);
    expect(await member.speakPhrase(PHRASE)).toEqual(OPENED_REPLY);

    expect([gate.getPulseCount(), barn.getPulseCount()]).toEqual([2, 0]);
  });

  for (const actionLabel of ['Sign out', 'Delete account']) {
    test(`is empty after ${actionLabel}, and the phrase gives no pulse`, async ({
      stack,
    }) => {
      const { owner, gate } = await createOwnerScenario(stack);
      await openMenuItem(owner, 'Account');
      if (actionLabel === 'Sign out') {
        await owner.setNetworkFault('connection_hangs');
      }

      await confirmAction(owner, actionLabel);
      await expect(owner.page.getByText('Sign in to Gatepost')).toBeVisible();
      await expect.poll(owner.getVoiceCatalog).toEqual([]);
      await owner.closeApp();

      const expectedReply = matchFailure('Sign in to Gatepost');
      expect(await owner.speakPhrase(PHRASE)).toEqual(expectedReply);
      expect(await owner.launchShortcut(gate.id)).toEqual(expectedReply);
      expect(gate.getPulseCount()).toBe(0);
    });
  }

  test('is emptied on a phone restored from a backup', async ({ stack }) => {
    const { owner, gate } = await createOwnerScenario(stack);
    await owner.restoreFromBackup();

    expect(await owner.speakPhrase(PHRASE)).toEqual(
      matchFailure("You're signed out")
    );

    await expect.poll(owner.getVoiceCatalog).toEqual([]);
    expect(gate.getPulseCount()).toBe(0);
  });
});
