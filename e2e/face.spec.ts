import { OPEN_RATE_LIMIT_MS } from '@gatepost/protocol';

import { expect, test } from './support/fixtures.ts';
import { expectOverlayTitle, expectTapOpens } from './support/open-overlay.ts';
import {
  closeDialog,
  getCard,
  openGateScreen,
  tapButton,
  tapDialogButton,
} from './support/screen-actions.ts';

const FACE_MARKER = 'Confirm with face recognition';

async function launchGuest(stack, { shareSettings, ...phoneOptions } = {}) {
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner);
  const guest = await stack.addPhone(phoneOptions);
  await gate.updateSettings({ guestBiometric: true });
  await gate.waitForState({ isPolicyDelivered: true });
  await gate.shareWith(guest, shareSettings);
  await guest.launchApp();
  await expect(getCard(guest.page, 'Front gate')).toContainText('Nearby');
  return { owner, gate, guest, page: guest.page };
}

function listPrompts(phone) {
  return phone
    .listDeviceEvents('biometric_prompt')
    .map(({ message }) => message);
}

test.describe('face confirmation', { tag: '@face' }, () => {
  test(
    'a cancelled prompt sends nothing',
    { tag: '@acceptance-08' },
    async ({ stack }) => {
      const { gate, guest, page } = await launchGuest(stack, {
        settings: { biometricResult: 'ask' },
      });

      await tapButton(page, 'Open Front gate');
      await expectOverlayTitle(guest, "Confirm it's you");
      await expect.poll(() => listPrompts(guest)).toHaveLength(1);
      await guest.answerBiometricPrompt('cancel');
      await expectOverlayTitle(guest, 'Confirmation cancelled');
      await guest.synchronizeState();

      expect(guest.central.counters.writeCount).toBe(0);
      expect(guest.countRequests('openGate')).toBe(0);
      expect(gate.getPulseCount()).toBe(0);
      expect(await gate.listEvents()).toEqual([]);
    }
  );

  test('a pass opens the gate, and Activity marks it', async ({ stack }) => {
    const { owner, gate, guest, page } = await launchGuest(stack);
    await expect(getCard(page, 'Front gate')).toContainText(FACE_MARKER);

    await expectTapOpens(guest, 'Open Front gate');

    expect(listPrompts(guest)).toEqual(["Confirm it's you to open Front gate"]);
    expect(gate.getPulseCount()).toBe(1);
    await expect
      .poll(gate.listEvents)
      .toMatchObject([{ method: 'ble', result: 'opened', userVerified: true }]);
    await openGateScreen(owner, gate);
    await expect(owner.page.getByRole('article')).toContainText(/face/i);
  });

  test('two opens need two prompts', async ({ stack }) => {
    const { gate, guest } = await launchGuest(stack);

    await expectTapOpens(guest, 'Open Front gate');
    await stack.advanceClock(OPEN_RATE_LIMIT_MS);
    await expectTapOpens(guest, 'Open Front gate');

    expect(listPrompts(guest)).toHaveLength(2);
    expect(gate.getPulseCount()).toBe(2);
  });

  test('one pass covers the fallback to the internet', async ({ stack }) => {
    const { gate, guest } = await launchGuest(stack);
    guest.central.conditions.injectFault = () => 'lose_request';

    await expectTapOpens(guest, 'Open Front gate');

    expect(listPrompts(guest)).toHaveLength(1);
    expect(gate.getPulseCount()).toBe(1);
    await expect
      .poll(gate.listEvents)
      .toMatchObject([{ method: 'internet', userVerified: true }]);
  });

  for (const [platform, settingsPage] of [
    ['ios', 'app'],
    ['android', 'android.settings.SECURITY_SETTINGS'],
  ]) {
    test(`nothing enrolled links to Settings on ${platform}`, async ({
      stack,
    }) => {
      const { gate, guest, page } = await launchGuest(stack, {
        platform,
        settings: { biometricResult: 'not_enrolled' },
      });

      await tapButton(page, 'Open Front gate');
      await expectOverlayTitle(
        guest,
        'Set up face recognition to open this gate'
      );
      await tapDialogButton(page, 'Settings');
      await expect
        .poll(() => guest.listDeviceEvents('settings_opened'))
        .toMatchObject([{ page: settingsPage }]);
      expect(gate.getPulseCount()).toBe(0);

      await guest.updateSettings({ biometricResult: 'pass' });
      await expectTapOpens(guest, 'Retry');
      expect(gate.getPulseCount()).toBe(1);
    });
  }

  test('lockout and each other failure has its own text, and Retry prompts again', async ({
    stack,
  }) => {
    const { gate, guest, page } = await launchGuest(stack, {
      settings: { biometricResult: 'lockout' },
    });
    await tapButton(page, 'Open Front gate');
    await expectOverlayTitle(guest, 'Face recognition is locked');
    await expect(page.getByRole('dialog')).toContainText(
      'unlock it with your passcode'
    );

    for (const [biometricResult, expectedTitle] of Object.entries({
      not_recognized: 'Not recognised',
      permission_denied: 'Face ID is off for Gatepost',
      interrupted: 'Confirmation interrupted',
      unknown_error: "Face recognition didn't work",
      no_hardware: "This phone can't confirm it's you",
    })) {
      await guest.updateSettings({ biometricResult });
      await tapDialogButton(page, 'Retry');
      await expectOverlayTitle(guest, expectedTitle);
    }

    expect(guest.central.counters.writeCount).toBe(0);
    expect(guest.countRequests('openGate')).toBe(0);
    expect(gate.getPulseCount()).toBe(0);
  });

  test('an offline guest whose grant predates the toggle is prompted, and the gate opens', async ({
    stack,
  }) => {
    const gate = await stack.addGate(await stack.addPhone());
    const guest = await stack.addPhone();
    const card = getCard(guest.page, 'Front gate');
    await gate.shareWith(guest);
    await guest.updateSettings({ isAirplaneMode: true });
    await gate.updateSettings({ guestBiometric: true });
    await gate.waitForState({ isPolicyDelivered: true });
    await guest.launchApp();
    await expect(card).toContainText('Nearby');
    await expect(card).not.toContainText(FACE_MARKER);

    await expectTapOpens(guest, 'Open Front gate');

    expect(listPrompts(guest)).toHaveLength(1);
    expect(gate.getPulseCount()).toBe(1);
    await expect
      .poll(gate.listEvents)
      .toMatchObject([{ result: 'opened', userVerified: true }]);
  });

  test("the owner's second gate is unaffected", async ({ stack }) => {
    const { owner, gate, guest, page } = await launchGuest(stack, {
      settings: { biometricResult: 'cancel' },
    });
    const garage = await stack.addGate(owner, { name: 'Garage' });
    await garage.shareWith(guest);

    await expectTapOpens(guest, 'Open Garage');

    await expect(getCard(page, 'Garage')).not.toContainText(FACE_MARKER);
    expect(listPrompts(guest)).toEqual([]);
    expect([gate.getPulseCount(), garage.getPulseCount()]).toEqual([0, 1]);
  });

  test('family is not prompted', async ({ stack }) => {
    const { guest, page } = await launchGuest(stack, {
      shareSettings: { role: 'family' },
    });
    await expect(getCard(page, 'Front gate')).not.toContainText(FACE_MARKER);

    await expectTapOpens(guest, 'Open Front gate');
    expect(listPrompts(guest)).toEqual([]);
  });

  test('turning the toggle off removes the marker and the prompt', async ({
    stack,
  }) => {
    const { gate, guest, page } = await launchGuest(stack);
    await expect(getCard(page, 'Front gate')).toContainText(FACE_MARKER);

    await gate.updateSettings({ guestBiometric: false });
    await gate.waitForState({ isPolicyDelivered: true });
    await expect(getCard(page, 'Front gate')).not.toContainText(FACE_MARKER);

    await expectTapOpens(guest, 'Open Front gate');
    expect(listPrompts(guest)).toEqual([]);
  });

  test('access is checked before the prompt, and again after a slow one', async ({
    stack,
  }) => {
    const { gate, guest, page } = await launchGuest(stack, {
      shareSettings: { dayStart: 8 * 60, dayEnd: 18 * 60 },
      settings: { biometricResult: 'ask' },
    });
    await stack.setClock('2030-01-16T17:59:20Z');
    await tapButton(page, 'Open Front gate');
    await expect.poll(() => listPrompts(guest)).toHaveLength(1);

    await stack.setClock('2030-01-16T18:00:00Z');
    await guest.answerBiometricPrompt('pass');
    await expect(page.getByRole('dialog')).toContainText(
      'Access allowed 08:00–18:00'
    );
    await closeDialog(page, 'Close');
    await tapButton(page, 'Open Front gate');
    await expect.poll(guest.listHaptics).toEqual(['error', 'error']);

    expect(listPrompts(guest)).toHaveLength(1);
    expect(gate.getPulseCount()).toBe(0);
  });
});
