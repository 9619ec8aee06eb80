import { expect, test } from './support/fixtures.ts';
import { expectTapShowsToast } from './support/record-texts.ts';
import {
  createMemberScenario,
  PHRASE,
  openVoiceScreen,
} from './support/voice-flows.ts';

const HAND_OFF_REPLY = {
  status: 'requiresForeground',
  message: "Confirm it's you in Gatepost to open Front gate.",
};
const CONFIRMED_EVENT = {
  method: 'voice',
  result: 'opened',
  userVerified: true,
};

async function createFaceScenario(stack, platform, { isGrantStale } = {}) {
  const { member, gate } = await createMemberScenario(stack, {
    phone: { platform, settings: { biometricResult: 'ask' } },
  });
  await gate.updateSettings({ guestBiometric: true });
  await gate.waitForState({ isGuestBiometricDelivered: true });
  if (!isGrantStale) await member.synchronizeState();
  return { member, gate };
}

async function waitForPrompt({ member, gate }) {
  await expect
    .poll(() => member.listDeviceEvents('biometric_prompt'))
    .toMatchObject([{ message: expect.stringContaining('Front gate') }]);
  expect(await member.isAppMounted()).toBe(true);
  expect(gate.getPulseCount()).toBe(0);
}

async function expectOpenAfterPrompt({ member, gate }) {
  await waitForPrompt({ member, gate });
  await member.answerBiometricPrompt('pass');
  await expect
    .poll(gate.listEvents)
    .toContainEqual(expect.objectContaining(CONFIRMED_EVENT));
  expect(gate.getPulseCount()).toBe(1);
}

async function expectNoPromptAtLaunch({ member, gate }) {
  const promptCount = member.listDeviceEvents('biometric_prompt').length;
  await member.launchApp();
  await expect(member.page.getByText('Nearby')).toBeVisible();
  expect((await member.getClientState()).openAttempts).toEqual({});
  expect(member.listDeviceEvents('biometric_prompt')).toHaveLength(promptCount);
  expect(gate.getPulseCount()).toBe(0);
}

test.describe('voice hand-off', { tag: ['@face', '@voice'] }, () => {
  test('Siri asks first, then the app prompts and opens with no tap', async ({
    stack,
  }) => {
    const scenario = await createFaceScenario(stack, 'ios');
    const { member } = scenario;

    expect(await member.speakPhrase(PHRASE)).toMatchObject(HAND_OFF_REPLY);
    expect(await member.isAppMounted()).toBe(false);
    expect(member.countBluetoothConnections()).toBe(0);
    expect(member.countRequests('openGate')).toBe(0);

    await member.answerQuestion('Continue');
    await expectOpenAfterPrompt(scenario);
  });

  for (const [sourceName, sendRequest] of [
    ['phrase', ({ member }) => member.speakPhrase(PHRASE)],
    ['shortcut', ({ member, gate }) => member.launchShortcut(gate.id)],
    ['tile', ({ member }) => member.tapTile()],
  ]) {
    test(`the Android ${sourceName} prompts and opens with no tap`, async ({
      stack,
    }) => {
      const scenario = await createFaceScenario(stack, 'android');
      const { member, gate } = scenario;
      await openVoiceScreen(member, gate);
      await expectTapShowsToast(
        member.page,
        /^Add Quick Settings tile/,
        'The tile now opens'
      );
      await member.closeApp();

      expect(await sendRequest(scenario)).toEqual(HAND_OFF_REPLY);

      await expectOpenAfterPrompt(scenario);
    });
  }

  test('it also prompts in an app that is already on screen', async ({
    stack,
  }) => {
    const scenario = await createFaceScenario(stack, 'android');
    await expectNoPromptAtLaunch(scenario);

    expect(await scenario.member.speakPhrase(PHRASE)).toEqual(HAND_OFF_REPLY);

    await expectOpenAfterPrompt(scenario);
  });

  test('an offline guest with an older grant is prompted and gets in', async ({
    stack,
  }) => {
    const scenario = await createFaceScenario(stack, 'android', {
      isGrantStale: true,
    });
    await scenario.member.updateSettings({ isAirplaneMode: true });

    expect(await scenario.member.speakPhrase(PHRASE)).toEqual(HAND_OFF_REPLY);

    await expectOpenAfterPrompt(scenario);
  });

  test('a cancelled prompt sends nothing', async ({ stack }) => {
    const { member, gate } = await createFaceScenario(stack, 'android');
    await member.speakPhrase(PHRASE);
    await waitForPrompt({ member, gate });

    await member.answerBiometricPrompt('cancel');

    await expect(member.page.getByText('Confirmation cancelled')).toBeVisible();
    expect(member.countBluetoothConnections()).toBe(0);
    expect(member.countRequests('openGate')).toBe(0);
    expect(gate.getPulseCount()).toBe(0);
  });

  test('declining Siri leaves no request for the next launch', async ({
    stack,
  }) => {
    const scenario = await createFaceScenario(stack, 'ios');
    await scenario.member.speakPhrase(PHRASE);

    await scenario.member.answerQuestion('Cancel');

    await expectNoPromptAtLaunch(scenario);
  });

  test('a process killed at the prompt replays nothing', async ({ stack }) => {
    const scenario = await createFaceScenario(stack, 'android');
    await scenario.member.speakPhrase(PHRASE);
    await waitForPrompt(scenario);

    await scenario.member.closeApp();

    await expectNoPromptAtLaunch(scenario);
  });
});
