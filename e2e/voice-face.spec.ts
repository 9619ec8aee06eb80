import { HOUR_MS } from '@gatepost/protocol';

import { expect, test } from './support/fixtures.ts';
import { expectTapShowsToast } from './support/record-texts.ts';
import { tapButton } from './support/screen-actions.ts';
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

async function createFaceScenario(stack, platform, options = {}) {
  const { isGrantStale, hasWifi = true } = options;
  const { member, gate } = await createMemberScenario(stack, {
    gate: { hasWifi },
    phone: { platform, settings: { biometricResult: 'ask' } },
  });
  await gate.updateSettings({ guestBiometric: true });
  await gate.waitForState({ isGuestBiometricDelivered: hasWifi });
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
  await expect.poll(gate.listEvents).toMatchObject([CONFIRMED_EVENT]);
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

  for (const [description, hasWifi, isAirplaneMode] of [
    ['an offline guest at an online gate', true, true],
    ['an online guest at an online gate', true, false],
    ['an online guest at a gate without Wi-Fi', false, false],
  ]) {
    test(`${description} is prompted despite an older grant, and logged once`, async ({
      stack,
    }) => {
      const scenario = await createFaceScenario(stack, 'android', {
        isGrantStale: true,
        hasWifi,
      });
      await scenario.member.updateSettings({ isAirplaneMode });
      // An open waits for its refresh only 500 ms longer than for the connection.
      if (!hasWifi) scenario.member.central.conditions.connectionDelayMs = 1500;
      await stack.advanceClock(HOUR_MS);

      expect(await scenario.member.speakPhrase(PHRASE)).toEqual(HAND_OFF_REPLY);

      await expectOpenAfterPrompt(scenario);
    });
  }

  for (const [description, delayMs, answer, expectedText] of [
    ['a cancelled prompt', 0, 'cancel', 'Confirmation cancelled'],
    [
      'a prompt passed after an hour',
      HOUR_MS,
      'pass',
      /request (has )?expired/i,
    ],
  ]) {
    test(`${description} sends nothing, and Retry is logged as voice`, async ({
      stack,
    }) => {
      const { member, gate } = await createFaceScenario(stack, 'android');
      await member.speakPhrase(PHRASE);
      await waitForPrompt({ member, gate });

      await stack.advanceClock(delayMs);
      await member.answerBiometricPrompt(answer);

      await expect(member.page.getByText(expectedText)).toBeVisible();
      expect(member.countRequests('openGate')).toBe(0);
      expect(gate.getPulseCount()).toBe(0);
      await member.updateSettings({ biometricResult: 'pass' });
      await tapButton(member.page, 'Retry');
      await expect.poll(gate.listEvents).toMatchObject([CONFIRMED_EVENT]);
    });
  }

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
