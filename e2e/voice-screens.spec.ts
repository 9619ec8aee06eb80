import {
  expect,
  expectAccessible,
  saveScreenshots,
  test,
} from './support/fixtures.ts';
import { expectTapShowsToast } from './support/record-texts.ts';
import {
  closeDialog,
  openMenuItem,
  tapButton,
} from './support/screen-actions.ts';
import {
  addToAssistant,
  createMemberScenario,
  createOwnerScenario,
  listSpokenNames,
  matchFailure,
  OPENED_REPLY,
  openVoiceScreen,
} from './support/voice-flows.ts';

const LONG_NAME = 'North paddock deliveries and horsebox 12';

async function checkScreen(page, screenshotName) {
  await expectAccessible(page);
  await saveScreenshots(page, screenshotName);
}

test.describe('voice screens', { tag: ['@voice', '@accessibility'] }, () => {
  test('the list has an empty state', async ({ stack }) => {
    const phone = await stack.addPhone();

    await openMenuItem(phone, 'Voice assistant');

    await expect(phone.page.getByText('No gates to add yet')).toBeVisible();
    await checkScreen(phone.page, 'voice-list-empty');
    await tapButton(phone.page, 'Go to your gates');
    await expect(
      phone.page.getByRole('heading', { name: 'Add your first gate' })
    ).toBeVisible();
  });

  test('the list shows owned and shared gates, also offline', async ({
    stack,
  }) => {
    const { member } = await createMemberScenario(stack);
    const { page } = member;
    await addToAssistant(member, await stack.addGate(member));
    await stack.addGate(member, { name: LONG_NAME, type: 'garage' });
    await member.updateSettings({ isAirplaneMode: true });

    await member.openLink('gatepost://voice-assistant');

    await expect(page.getByText('open Front gate at Home with')).toBeVisible();
    await expect(
      page.getByText('open Front gate from Olivia with')
    ).toBeVisible();
    const card = page.getByRole('link', { name: LONG_NAME });
    await expect(card).toContainText('Not added');
    await checkScreen(page, 'voice-list');

    await card.click();
    await tapButton(page, 'Add to voice assistant');
    await expect(page.getByRole('switch')).toBeVisible();
    await checkScreen(page, 'voice-gate-offline');
    await tapButton(page, 'Done');
    await expect(card).toContainText(`open ${LONG_NAME} with Gatepost`);
  });

  for (const [platform, phrase, privacyNote, settingsLabel] of [
    [
      'ios',
      '“Siri, open Front gate with Gatepost”',
      "Siri receives the gate's name",
      /^Open Shortcuts/,
    ],
    [
      'android',
      '“Hey Google, open Front gate on Gatepost”',
      "Google receives the gate's name",
      /^Open assistant settings/,
    ],
  ]) {
    test(`a gate is added, shows its phrase and is removed on ${platform}`, async ({
      stack,
    }) => {
      const owner = await stack.addPhone({ platform });
      const gate = await stack.addGate(owner);
      const { page } = owner;

      await openVoiceScreen(owner, gate);
      await expect(page.getByText(phrase)).toBeVisible();
      await expect(page.getByText(privacyNote)).toBeVisible();
      await expect(page.getByText('Gemini may ignore')).toHaveCount(
        platform === 'android' ? 1 : 0
      );
      await checkScreen(page, `voice-gate-${platform}`);

      await tapButton(page, 'Add to voice assistant');
      await expect.poll(() => listSpokenNames(owner)).toEqual(['Front gate']);
      await checkScreen(page, `voice-gate-${platform}-added`);
      await tapButton(page, settingsLabel);
      await saveScreenshots(page, `voice-gate-${platform}-shortcuts`);
      await expect
        .poll(() => owner.listDeviceEvents('settings_opened'))
        .toHaveLength(1);
      expect(await owner.speakPhrase(phrase.slice(1, -1))).toEqual(
        OPENED_REPLY
      );

      await tapButton(page, 'Remove from voice assistant');
      await expect.poll(owner.getVoiceCatalog).toEqual([]);
      await expect(page.getByText('Once it is added, say')).toBeVisible();
    });
  }

  test('the tile opens its own gate and never another', async ({ stack }) => {
    const owner = await stack.addPhone({ platform: 'android' });
    const gate = await stack.addGate(owner);
    const garage = await stack.addGate(owner, { name: 'Garage' });
    await addToAssistant(owner, gate);
    await addToAssistant(owner, garage);
    await openVoiceScreen(owner, gate);
    await expectTapShowsToast(
      owner.page,
      /^Add Quick Settings tile/,
      'The tile now opens Front gate.'
    );
    await owner.closeApp();

    expect(await owner.tapTile()).toEqual(OPENED_REPLY);
    expect(await owner.isAppMounted()).toBe(false);

    await openVoiceScreen(owner, gate);
    await tapButton(owner.page, 'Remove from voice assistant');
    await expect.poll(() => listSpokenNames(owner)).toEqual(['Garage']);
    expect(await owner.tapTile()).toEqual(matchFailure('couldn’t find'));
    expect([gate.getPulseCount(), garage.getPulseCount()]).toEqual([1, 0]);
  });

  test('Open while locked needs a confirmation to turn on, but not off', async ({
    stack,
  }) => {
    const { owner, gate } = await createOwnerScenario(stack);
    const { page } = owner;
    const toggle = page.getByRole('switch', { name: 'Open while locked' });
    await openVoiceScreen(owner, gate);

    await toggle.click();
    await expect(page.getByRole('dialog')).toContainText(
      'Anyone near this phone could then open Front gate'
    );
    await checkScreen(page, 'voice-locked-confirmation');
    await tapButton(page, 'Cancel');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(toggle).not.toBeChecked();

    await toggle.click();
    await tapButton(page, 'Allow while locked');
    await expect
      .poll(owner.getVoiceCatalog)
      .toMatchObject([{ isAllowedWhileLocked: true }]);

    await toggle.click();
    await expect
      .poll(owner.getVoiceCatalog)
      .toMatchObject([{ isAllowedWhileLocked: false }]);
  });

  test('Accept share offers it to a guest, and the screen states its limits', async ({
    stack,
  }) => {
    const owner = await stack.addPhone();
    const guest = await stack.addPhone();
    const gate = await stack.addGate(owner);
    await gate.updateSettings({ guestBiometric: true });
    const { page } = guest;
    await guest.setRssi(null);
    await guest.openLink((await gate.createShare()).link);
    await tapButton(page, 'Accept');

    await tapButton(page, 'Add to voice assistant');
    await expect(page.getByText('Once it is added, say')).toBeVisible();
    await tapButton(page, 'Add to voice assistant');

    const proximityNotice = page.getByText(
      'Open Gatepost once beside this gate'
    );
    await expect(proximityNotice).toBeVisible();
    await expect(
      page.getByText("The owner asks you to confirm it's you")
    ).toBeVisible();
    await expect(
      page.getByRole('switch', { name: 'Open while locked' })
    ).toBeDisabled();
    await checkScreen(page, 'voice-gate-guest');

    await guest.setRssi(-60);
    await expect(proximityNotice).toBeHidden();
  });

  test('a member names the second of two gates with one name', async ({
    stack,
  }) => {
    const { owner, member, gate } = await createMemberScenario(stack);
    const farmGate = await stack.addGate(owner, {
      placeName: 'Farm',
      hasWifi: false,
    });
    const { page } = member;
    const nameField = page.getByRole('textbox', { name: 'Spoken name' });
    await farmGate.shareWith(member);
    await openMenuItem(member, 'Voice assistant');
    await page.getByRole('link', { name: 'Not added' }).click();
    await expect(page.getByText('Works nearby only')).toBeVisible();
    await checkScreen(page, 'voice-gate-ambiguous');

    await tapButton(page, 'Add to voice assistant');
    await nameField.fill('the front-gate');
    await tapButton(page, 'Save');
    await expect(nameField).toHaveAccessibleDescription(/^Another gate/);
    await checkScreen(page, 'voice-spoken-name');
    await nameField.fill('Paddock 3');
    await closeDialog(page, 'Save');
    await checkScreen(page, 'voice-gate-named');

    expect(listSpokenNames(member)).toEqual(['Front gate', 'Paddock 3']);
    expect(
      await member.speakPhrase('Open paddock three with Gatepost')
    ).toEqual({
      status: 'opened',
      message: 'Paddock 3 opened.',
    });
    expect([gate.getPulseCount(), farmGate.getPulseCount()]).toEqual([0, 1]);
  });
});
