import { expect, test } from './support/fixtures.ts';
import { openGateScreen, openMenuItem } from './support/screen-actions.ts';
import {
  addToAssistant,
  createMemberScenario,
  createOwnerScenario,
  listSpokenNames,
  matchFailure,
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
  test('loses a gate that the member leaves, also if it is shared again', async ({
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

  test('loses a gate whose share is revoked', async ({ stack }) => {
    const { owner, member, share } = await createMemberScenario(stack);
    await member.launchApp();
    await expect(member.page.getByText('Nearby')).toBeVisible();

    await owner.sendRequest('revokeShare', { params: { id: share.id } });

    await expect.poll(member.getVoiceCatalog).toEqual([]);
  });

  test("follows a rename and a removal on the owner's and the member's phone", async ({
    stack,
  }) => {
    const { owner, member, gate } = await createMemberScenario(stack);
    await addToAssistant(owner, gate);
    await member.launchApp();
    await openGateScreen(owner, gate, 'Settings');

    await gate.updateSettings({ name: 'Drive gate' });

    for (const phone of [owner, member]) {
      await expect.poll(() => listSpokenNames(phone)).toEqual(['Drive gate']);
    }
    expect(await member.speakPhrase(PHRASE)).toEqual(
      matchFailure('I couldn’t find that gate')
    );
    expect(await member.speakPhrase('Open Drive gate with Gatepost')).toEqual({
      status: 'opened',
      message: 'Drive gate opened.',
    });

    await confirmAction(owner, 'Remove gate');

    for (const phone of [owner, member]) {
      await expect.poll(phone.getVoiceCatalog).toEqual([]);
    }
  });

  test('follows a Place rename that changes a phrase', async ({ stack }) => {
    const { owner } = await createOwnerScenario(stack);
    const { places } = await owner.sendRequest('listPlaces');
    await addToAssistant(
      owner,
      await stack.addGate(owner, { placeName: 'Farm' })
    );
    await owner.launchApp();

    await owner.sendRequest('renamePlace', {
      params: { id: places[0].id },
      body: { name: 'Town' },
    });

    await expect
      .poll(() => listSpokenNames(owner))
      .toEqual(['Front gate at Farm', 'Front gate at Town']);
  });

  for (const actionLabel of ['Sign out', 'Delete account']) {
    test(`is empty after ${actionLabel}, and the phrase gives no pulse`, async ({
      stack,
    }) => {
      const { owner, gate } = await createOwnerScenario(stack);
      await openMenuItem(owner, 'Account');

      await confirmAction(owner, actionLabel);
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
