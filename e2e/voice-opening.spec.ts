import { DAY_MS } from '@gatepost/protocol';

import { expect, test } from './support/fixtures.ts';
import { openGateScreen, tapButton } from './support/screen-actions.ts';
import {
  addToAssistant,
  createMemberScenario,
  createOwnerScenario,
  matchFailure,
  OPENED_REPLY,
  PHRASE,
  openVoiceScreen,
} from './support/voice-flows.ts';

const VOICE_EVENT = { method: 'voice', result: 'opened' };

for (const role of ['owner', 'member']) {
  for (const transport of ['Bluetooth in airplane mode', 'the internet']) {
    test(
      `the ${role} opens by voice over ${transport} with the app closed`,
      { tag: ['@acceptance-11', '@voice'] },
      async ({ stack }) => {
        const owner = await stack.addPhone();
        const gate = await stack.addGate(owner);
        const phone =
          role === 'owner'
            ? owner
            : await stack.addPhone({ platform: 'android' });
        if (role === 'member') await gate.shareWith(phone);
        const { page } = phone;

        await phone.launchApp();
        await expect(page.getByText('Nearby')).toBeVisible();
        if (role === 'member') await openVoiceScreen(phone, gate);
        else await openGateScreen(phone, gate, 'Add to voice assistant');
        await expect(page.getByText('Once it is added, say')).toBeVisible();
        await tapButton(page, 'Add to voice assistant');
        await expect.poll(phone.getVoiceCatalog).toHaveLength(1);
        expect(await phone.isAppMounted()).toBe(true);
        await phone.closeApp();
        if (transport === 'the internet') await phone.setRssi(null);
        else await phone.updateSettings({ isAirplaneMode: true });

        expect(await phone.speakPhrase(PHRASE)).toEqual(OPENED_REPLY);

        expect(gate.getPulseCount()).toBe(1);
        expect(phone.countRequests('openGate')).toBe(
          transport === 'the internet' ? 1 : 0
        );
        await expect.poll(gate.listEvents).toMatchObject([VOICE_EVENT]);
        expect(await phone.isAppMounted()).toBe(false);
      }
    );
  }
}

test.describe('voice opening', { tag: '@voice' }, () => {
  test('scans for a gate that the phone has never seen', async ({ stack }) => {
    const { member, gate } = await createMemberScenario(stack);
    await member.updateSettings({ isAirplaneMode: true });

    expect(await member.speakPhrase(PHRASE)).toEqual(OPENED_REPLY);

    expect(member.central.counters.scanStartCount).toBe(1);
    expect(gate.getPulseCount()).toBe(1);
  });

  test('keeps offline access and uploads events with voice use alone', async ({
    stack,
  }) => {
    const { member, gate } = await createMemberScenario(stack, {
      gate: { hasWifi: false },
    });
    await member.updateSettings({ isAirplaneMode: true });
    expect(await member.speakPhrase(PHRASE)).toEqual(OPENED_REPLY);
    await member.closeApp();

    await stack.advanceClock(5 * DAY_MS);
    const startTimeMs = stack.getTimeMs();
    await member.updateSettings({ isAirplaneMode: false });
    expect(await member.speakPhrase(PHRASE)).toEqual(OPENED_REPLY);
    await expect
      .poll(gate.listEvents)
      .toMatchObject([VOICE_EVENT, VOICE_EVENT]);
    await expect
      .poll(
        async () =>
          (await member.getClientState()).credentials[gate.id].refreshedAtMs
      )
      .toBeGreaterThan(startTimeMs - DAY_MS);
    await member.updateSettings({ isAirplaneMode: true });

    await stack.advanceClock(5 * DAY_MS);
    expect(await member.speakPhrase(PHRASE)).toEqual(OPENED_REPLY);
    expect(await member.isAppMounted()).toBe(false);
  });

  test('renews an expired grant for a gate that has no Wi-Fi', async ({
    stack,
  }) => {
    const { member, gate } = await createMemberScenario(stack, {
      gate: { hasWifi: false },
    });
    await stack.advanceClock(30 * DAY_MS);

    expect(await member.speakPhrase(PHRASE)).toEqual(OPENED_REPLY);
    expect(gate.getPulseCount()).toBe(1);
  });

  test('gives one pulse for a phrase delivered twice at once', async ({
    stack,
  }) => {
    const { owner, gate } = await createOwnerScenario(stack);

    const replies = await Promise.all([
      owner.speakPhrase(PHRASE),
      owner.speakPhrase(PHRASE),
    ]);

    expect(replies[0]).toEqual(OPENED_REPLY);
    expect(gate.getPulseCount()).toBe(1);
    await expect.poll(gate.listEvents).toMatchObject([VOICE_EVENT]);
  });

  test('gives one pulse for a phrase together with a tap', async ({
    stack,
  }) => {
    const { member, gate } = await createMemberScenario(stack, {
      phone: { settings: { biometricResult: 'ask' } },
    });
    // The pending prompt keeps the tap's attempt in flight.
    await gate.updateSettings({ guestBiometric: true });
    await member.synchronizeState();
    await member.launchApp();

    await tapButton(member.page, 'Open Front gate');
    await expect
      .poll(() => member.listDeviceEvents('biometric_prompt'))
      .toHaveLength(1);
    const reply = member.speakPhrase(PHRASE);
    await member.answerBiometricPrompt('pass');

    expect(await reply).toEqual(OPENED_REPLY);
    expect(gate.getPulseCount()).toBe(1);
    await expect.poll(gate.listEvents).toMatchObject([{ result: 'opened' }]);
  });

  test('gives one pulse for a phrase repeated after an unknown outcome', async ({
    stack,
  }) => {
    const { owner, gate } = await createOwnerScenario(stack);
    await owner.updateSettings({ isAirplaneMode: true });
    const unsubscribe = gate.controller.board.subscribeToPulses(() =>
      owner.central.setRssi(null)
    );

    expect(await owner.speakPhrase(PHRASE)).toEqual(
      matchFailure('The gate may have opened')
    );
    unsubscribe();
    await owner.closeApp();
    await owner.setRssi(-60);
    await stack.advanceClock(5000);

    expect(await owner.speakPhrase(PHRASE)).toEqual({
      status: 'opened',
      message: expect.stringContaining('Your last request did reach'),
    });
    expect(gate.getPulseCount()).toBe(1);
    await expect.poll(gate.listEvents).toMatchObject([VOICE_EVENT]);
  });

  test('matches a name despite case, accents, punctuation and "the"', async ({
    stack,
  }) => {
    const owner = await stack.addPhone();
    const gate = await stack.addGate(owner, { name: 'Zoë’s Side-Gate' });
    await addToAssistant(owner, gate);

    expect(
      await owner.speakPhrase('open the zoes side gate with gatepost')
    ).toEqual({ status: 'opened', message: 'Zoë’s Side-Gate opened.' });
    expect(gate.getPulseCount()).toBe(1);
  });

  test('leaves no overlay for the next launch', async ({ stack }) => {
    const { owner } = await createOwnerScenario(stack);
    await owner.updateSettings({ isAirplaneMode: true, isBluetoothOn: false });
    expect(await owner.speakPhrase(PHRASE)).toMatchObject({ status: 'failed' });

    await owner.launchApp();

    await expect(owner.page.getByText('Unreachable')).toBeVisible();
    await expect(owner.page.getByText('Out of range and offline')).toBeHidden();
  });
});
