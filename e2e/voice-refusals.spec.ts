import { VOICE_REQUEST_TIMEOUT_MS } from '@gatepost/mobile/ports/voice-module';
import { DAY_MS } from '@gatepost/protocol';

import { expect, test } from './support/fixtures.ts';
import { tapButton } from './support/screen-actions.ts';
import {
  addToAssistant,
  createMemberScenario,
  createOwnerScenario,
  matchFailure,
  OPENED_REPLY,
  PHRASE,
  openVoiceScreen,
} from './support/voice-flows.ts';

test.describe('no pulse', { tag: '@voice' }, () => {
  test('for a deep link, until a tap', async ({ stack }) => {
    const { owner, gate } = await createOwnerScenario(stack);

    await owner.openLink(`gatepost://gates/${gate.id}?open=true&method=voice`);

    await expect(
      owner.page.getByRole('heading', { name: 'Front gate' })
    ).toBeVisible();
    await expect
      .poll(owner.getClientState)
      .toMatchObject({ nearbyGateIds: [gate.id] });
    expect((await owner.getClientState()).openAttempts).toEqual({});
    expect(gate.getPulseCount()).toBe(0);

    await tapButton(owner.page, 'Open Front gate');
    await expect.poll(gate.getPulseCount).toBe(1);
  });

  test('on a locked phone, except for the gate with Open while locked', async ({
    stack,
  }) => {
    const { owner, gate } = await createOwnerScenario(stack);
    const garage = await stack.addGate(owner, { name: 'Garage' });
    await addToAssistant(owner, garage);
    const lockedReply = matchFailure('Unlock your phone');

    await owner.updateSettings({ isLocked: true });
    expect(await owner.speakPhrase(PHRASE)).toEqual(lockedReply);
    expect(gate.getPulseCount()).toBe(0);

    await owner.updateSettings({ isLocked: false });
    await openVoiceScreen(owner, gate);
    const toggle = owner.page.getByRole('switch', {
      name: 'Open while locked',
    });
    await toggle.click();
    await tapButton(owner.page, 'Allow while locked');
    await expect(toggle).toBeChecked();
    await owner.updateSettings({ isLocked: true });
    await owner.closeApp();

    expect(await owner.speakPhrase('Open Garage with Gatepost')).toEqual(
      lockedReply
    );
    expect(await owner.speakPhrase(PHRASE)).toEqual(OPENED_REPLY);
    expect([gate.getPulseCount(), garage.getPulseCount()]).toEqual([1, 0]);

    await owner.closeApp();
    await owner.updateSettings({ isBeforeFirstUnlock: true });
    expect(await owner.speakPhrase(PHRASE)).toEqual(
      matchFailure('Your phone is locked')
    );
    expect(owner.getVoiceCatalog()).toHaveLength(2);
  });

  test('for an expired request', async ({ stack }) => {
    const { owner, gate } = await createOwnerScenario(stack);

    const reply = await owner.speakPhrase(PHRASE, {
      ageMs: VOICE_REQUEST_TIMEOUT_MS,
    });

    expect(reply).toEqual(matchFailure('That took too long'));
    expect(owner.countBluetoothConnections()).toBe(0);
    expect(owner.countRequests('openGate')).toBe(0);
    expect(gate.getPulseCount()).toBe(0);
  });

  test('for an ambiguous name, until the user says which Place', async ({
    stack,
  }) => {
    const { owner, gate } = await createOwnerScenario(stack);
    const farmGate = await stack.addGate(owner, { placeName: 'Farm' });
    await addToAssistant(owner, farmGate);

    const { choices, ...reply } = await owner.speakPhrase(PHRASE);

    expect(reply).toEqual({ status: 'ambiguous', message: 'Which gate?' });
    expect(choices.sort()).toEqual([
      'Front gate at Farm',
      'Front gate at Home',
    ]);
    expect([gate.getPulseCount(), farmGate.getPulseCount()]).toEqual([0, 0]);

    expect(await owner.answerQuestion('Front gate at Farm')).toEqual(
      OPENED_REPLY
    );
    expect([gate.getPulseCount(), farmGate.getPulseCount()]).toEqual([0, 1]);
  });

  test('for a partial name or a gate that is not added', async ({ stack }) => {
    const { owner, gate } = await createOwnerScenario(stack);
    const garage = await stack.addGate(owner, { name: 'Garage' });

    for (const name of ['Front', 'Garage']) {
      expect(await owner.speakPhrase(`Open ${name} with Gatepost`)).toEqual(
        matchFailure('I couldn’t find that gate')
      );
    }
    expect([gate.getPulseCount(), garage.getPulseCount()]).toEqual([0, 0]);
  });

  for (const transport of ['Bluetooth', 'the internet']) {
    test(`for a revoked share, over ${transport}`, async ({ stack }) => {
      const { owner, member, gate, share } = await createMemberScenario(stack);
      await owner.sendRequest('revokeShare', { params: { id: share.id } });
      await gate.waitForState({ isPolicyDelivered: true });
      if (transport === 'the internet') await member.setRssi(null);
      else await member.updateSettings({ isAirplaneMode: true });

      expect(await member.speakPhrase(PHRASE)).toEqual(
        matchFailure('Your access was removed')
      );
      expect(gate.getPulseCount()).toBe(0);

      await member.updateSettings({ isAirplaneMode: false });
      await expect
        .poll(member.getVoiceCatalog)
        .toMatchObject([{ hasAccess: false }]);
    });
  }

  test('outside the window', async ({ stack }) => {
    const { member, gate } = await createMemberScenario(stack, {
      share: { weekdays: 0b0011111, dayStart: 8 * 60, dayEnd: 18 * 60 },
    });
    await stack.setClock('2030-01-16T19:00:00Z');

    expect(await member.speakPhrase(PHRASE)).toEqual(
      matchFailure('Access allowed Mon–Fri 08:00–18:00')
    );
    expect(member.countBluetoothConnections()).toBe(0);
    expect(member.countRequests('openGate')).toBe(0);
    expect(gate.getPulseCount()).toBe(0);
  });

  test('on a phone that was signed out from another phone', async ({
    stack,
  }) => {
    const { owner, gate } = await createOwnerScenario(stack);
    const { session } = await owner.getClientState();
    const expectedReply = matchFailure('This phone was signed out');
    await owner.closeApp();
    const otherPhone = await stack.addPhone({ email: owner.email });
    await otherPhone.sendRequest('revokeDevice', {
      params: { id: session.deviceId },
    });
    await expect
      .poll(() => otherPhone.sendRequest('listGates'))
      .toMatchObject({ gates: [{ isPolicyDelivered: true }] });

    await owner.updateSettings({ isAirplaneMode: true });
    expect(await owner.speakPhrase(PHRASE)).toEqual(expectedReply);
    await owner.closeApp();
    await owner.updateSettings({ isAirplaneMode: false });
    await owner.setRssi(null);
    expect(await owner.speakPhrase(PHRASE)).toEqual(expectedReply);
    await expect.poll(owner.getVoiceCatalog).toEqual([]);
    await owner.restartApp();
    await owner.getClientState();
    expect(await owner.speakPhrase(PHRASE)).toEqual(expectedReply);
    expect(gate.getPulseCount()).toBe(0);
  });

  test('for "a gate", until the user confirms or chooses one', async ({
    stack,
  }) => {
    const { owner, gate } = await createOwnerScenario(stack);
    const phrase = 'Open a gate with Gatepost';

    expect(await owner.speakPhrase(phrase)).toMatchObject({
      message: 'Open Front gate?',
    });
    await owner.answerQuestion('No');
    const barn = await stack.addGate(owner, { name: 'Barn' });
    await addToAssistant(owner, barn);
    expect(await owner.speakPhrase(phrase)).toMatchObject({
      message: 'Which gate?',
      choices: ['Front gate', 'Barn'],
    });
    await owner.answerQuestion('Barn');

    expect([gate.getPulseCount(), barn.getPulseCount()]).toEqual([0, 1]);
  });

  test('on a locked phone, only while a guest share is in use', async ({
    stack,
  }) => {
    const { member, gate } = await createMemberScenario(stack, {
      share: {
        role: 'family',
        endsAt: new Date(stack.getTimeMs() + DAY_MS).toISOString(),
      },
    });
    await addToAssistant(member, gate, { isAllowedWhileLocked: true });
    await gate.shareWith(member, {
      startsAt: new Date(stack.getTimeMs() + 2 * DAY_MS).toISOString(),
    });
    await member.updateSettings({ isLocked: true });
    await member.getClientState();
    expect(await member.speakPhrase(PHRASE)).toEqual(OPENED_REPLY);
    await member.closeApp();

    await stack.advanceClock(3 * DAY_MS);

    expect(await member.speakPhrase(PHRASE)).toEqual(
      matchFailure('unlock your phone')
    );
    expect(gate.getPulseCount()).toBe(1);
  });

  for (const [expectedText, settings] of [
    ['Out of range and offline', {}],
    ['Bluetooth is off', { isBluetoothOn: false }],
    ["Bluetooth isn't allowed", { bluetoothPermission: 'denied' }],
  ]) {
    test(`offline, with the reply "${expectedText}"`, async ({ stack }) => {
      const { owner, gate } = await createOwnerScenario(stack);
      await owner.updateSettings({ isAirplaneMode: true, ...settings });
      await owner.setRssi(null);

      expect(await owner.speakPhrase(PHRASE)).toEqual(
        matchFailure(expectedText)
      );
      expect(gate.getPulseCount()).toBe(0);
    });
  }

  test('from a controller without power', async ({ stack }) => {
    const { owner, gate } = await createOwnerScenario(stack);
    await gate.controller.setPower(false);

    expect(await owner.speakPhrase(PHRASE)).toEqual(
      matchFailure('Controller not responding')
    );

    await gate.controller.setPower(true);
    await gate.waitForState({ online: true });
    await expect
      .poll(gate.listEvents)
      .toMatchObject([{ method: 'voice', result: 'timeout' }]);
    expect(gate.getPulseCount()).toBe(0);
  });

  test('after offline access has expired', async ({ stack }) => {
    const { owner, gate } = await createOwnerScenario(stack, {
      hasWifi: false,
    });
    await owner.updateSettings({ isAirplaneMode: true });
    await stack.advanceClock(8 * DAY_MS);

    expect(await owner.speakPhrase(PHRASE)).toEqual(
      matchFailure('Offline access has expired')
    );
    expect(gate.getPulseCount()).toBe(0);
  });

  test("for an offline member while the gate's clock is unset", async ({
    stack,
  }) => {
    const { member, gate } = await createMemberScenario(stack, {
      gate: { hasWifi: false },
    });
    await member.updateSettings({ isAirplaneMode: true });
    await gate.controller.setPower(false);
    gate.controller.board.rtc.loseTime();
    await gate.controller.setPower(true);

    expect(await member.speakPhrase(PHRASE)).toEqual(
      matchFailure("The gate's clock isn't set")
    );
    expect(gate.getPulseCount()).toBe(0);
  });
});
