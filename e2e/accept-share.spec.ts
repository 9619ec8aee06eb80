import { expect, test } from './support/fixtures.ts';
import {
  getButton,
  getCard,
  getVisibleText,
  closeDialog,
  openGateScreen,
  openMenuItem,
  tapButton,
} from './support/screen-actions.ts';

async function createInvitation(stack, shareSettings = {}, phoneOptions = {}) {
  const owner = await stack.addPhone();
  const guest = await stack.addPhone(phoneOptions);
  const gate = await stack.addGate(owner);
  return {
    owner,
    guest,
    gate,
    page: guest.page,
    ...(await gate.createShare(shareSettings)),
  };
}

function waitForRelease(phone) {
  return expect
    .poll(() => phone.readStoredDocument('heldShareTokens'))
    .toEqual([]);
}

test('the offer lists the limits, and ends with the voice assistant', async ({
  stack,
}) => {
  const { guest, page, link } = await createInvitation(stack, {
    label: 'Private label',
    role: 'staff',
    startsAt: '2030-02-04T09:00:00Z',
    endsAt: '2030-03-01T17:00:00Z',
    weekdays: 0b110_0000,
  });
  await guest.openLink(link);

  for (const text of [
    'Front gate',
    'Olivia wants to share',
    'Staff',
    'From Mon 4 Feb, 09:00',
    'Until Fri 1 Mar, 17:00',
    'Sat–Sun',
  ]) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
  await expect(page.getByText(/Private label|face recognition/)).toHaveCount(0);
  await tapButton(page, 'Accept');
  await expect(
    getVisibleText(page, 'Your access starts Mon 4 Feb, 09:00')
  ).toBeVisible();
  await tapButton(page, 'Add to voice assistant');
  await expect(page).toHaveURL(/\/voice$/);
  await tapButton(page, 'Back');
  await expect(getCard(page, 'Front gate')).toContainText('Access starts');
});

test(
  'a guest with nothing enrolled gets a warning at acceptance',
  { tag: '@face' },
  async ({ stack }) => {
    const { guest, gate, page, link } = await createInvitation(
      stack,
      {},
      { settings: { biometricResult: 'not_enrolled' } }
    );
    await gate.updateSettings({ guestBiometric: true });
    await guest.openLink(link);
    const warning = getVisibleText(
      page,
      'Set up face recognition to open this gate'
    );

    await expect(
      getVisibleText(page, 'You confirm with face recognition')
    ).toBeVisible();
    await expect(warning).toBeVisible();
    await tapButton(page, 'Settings');
    await expect
      .poll(() => guest.listDeviceEvents('settings_opened'))
      .toHaveLength(1);
    await guest.updateSettings({
      isAppInForeground: false,
      biometricResult: 'pass',
    });
    await guest.updateSettings({ isAppInForeground: true });
    await expect(warning).toBeHidden();
    expect(guest.listDeviceEvents('biometric_prompt')).toEqual([]);
  }
);

test('a link revoked after its preview adds no gate', async ({ stack }) => {
  const { owner, guest, page, link, share } = await createInvitation(stack);
  await guest.openLink(link);
  await expect(getButton(page, 'Accept')).toBeVisible();
  await page.route('**/shares/accept', async (route) => {
    await owner.sendRequest('revokeShare', { params: { id: share.id } });
    await route.continue();
  });

  await tapButton(page, 'Accept');

  await expect(
    getVisibleText(page, 'This link is no longer valid')
  ).toBeVisible();
  await expect(page.getByText('Front gate')).toHaveCount(0);
  await waitForRelease(guest);
  await guest.restartApp();
  await expect(getVisibleText(page, 'Add your first gate')).toBeVisible();
});

test('an acceptance whose response is lost can be repeated', async ({
  stack,
}) => {
  const { guest, page, link } = await createInvitation(stack);
  await guest.openLink(link);
  await page.route(
    '**/shares/accept',
    (route) => route.fetch().then(() => route.abort()),
    { times: 2 }
  );

  await tapButton(page, 'Accept');
  await expect(page.getByRole('alert')).toContainText('may have gone through');
  await tapButton(page, 'Accept');

  await expect(getVisibleText(page, 'Share accepted')).toBeVisible();
});

test("the owner's own tap and a guest's Not now leave the link usable", async ({
  stack,
}) => {
  const { owner, guest, page, link } = await createInvitation(stack);
  await owner.openLink(link);
  await expect(
    getVisibleText(owner.page, 'This is your own gate')
  ).toBeVisible();

  await guest.openLink(link);
  await tapButton(page, 'Not now');
  await expect(getVisibleText(page, 'Add your first gate')).toBeVisible();
  await waitForRelease(guest);
  await guest.openLink(link);
  await tapButton(page, 'Accept');

  await expect(getVisibleText(page, 'Share accepted')).toBeVisible();
});

test('a link opened offline loads on reconnection, and a newer link precedes it', async ({
  stack,
}) => {
  const { guest, gate, page, link } = await createInvitation(stack);
  await guest.updateSettings({ isAirplaneMode: true });
  await guest.openLink(link);
  await expect(
    page.getByRole('heading', { name: "You're offline" })
  ).toBeVisible();

  await guest.updateSettings({ isAirplaneMode: false });
  await expect(getVisibleText(page, /^Guest$/)).toBeVisible();
  await guest.openLink((await gate.createShare({ role: 'family' })).link);
  await expect(getVisibleText(page, /^Family$/)).toBeVisible();
  await tapButton(page, 'Not now');
  await expect(getVisibleText(page, /^Guest$/)).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getVisibleText(page, 'Add your first gate')).toBeVisible();
});

test('a link opened above an unsaved form does not discard it', async ({
  stack,
}) => {
  const { guest, page, link } = await createInvitation(stack);
  const ownGate = await stack.addGate(guest, { name: 'Back gate' });
  await openGateScreen(guest, ownGate, 'Share', 'New share');
  await page.getByLabel('Label').fill('Maya');

  await guest.openLink(link);
  await tapButton(page, 'Accept');
  await tapButton(page, 'Done');
  await closeDialog(page, 'Keep editing');

  await expect(page.getByRole('textbox', { name: 'Label' })).toHaveValue(
    'Maya'
  );
});

test('Android points to the system camera, and accepts a link inside pasted text', async ({
  stack,
}) => {
  const { guest, page, link } = await createInvitation(
    stack,
    {},
    { platform: 'android' }
  );
  await openMenuItem(guest, 'Add a shared gate');
  await expect(getVisibleText(page, "Open your phone's camera")).toBeVisible();

  await tapButton(page, 'Paste');
  await expect(page.getByRole('alert')).toContainText('Copy the link');
  await page.getByLabel('Or paste the link').fill(link.slice(0, -5));
  await tapButton(page, 'Continue');
  await expect(page.getByRole('alert')).toContainText(
    'Check that you copied all of it'
  );
  await guest.updateSettings({
    clipboardText: `Hi! Here's the gate:\n(${link}). See you 👋`,
  });
  await tapButton(page, 'Paste');
  await tapButton(page, 'Accept');
  await tapButton(page, 'Done');

  await expect(getCard(page, 'Front gate')).toBeVisible();
});

test('iOS scans a QR code once the camera is allowed', async ({ stack }) => {
  const { guest, page, link } = await createInvitation(
    stack,
    {},
    { settings: { cameraPermission: 'denied' } }
  );
  await openMenuItem(guest, 'Add a shared gate');
  await expect(
    getVisibleText(page, "isn't allowed to use the camera")
  ).toBeVisible();
  await guest.updateSettings({
    isAppInForeground: false,
    cameraPermission: 'granted',
  });
  await guest.updateSettings({ isAppInForeground: true });
  await expect(page.getByTestId('camera-view')).toBeVisible();

  await guest.showQrCode('https://example.com/menu');
  await expect(page.getByRole('alert')).toHaveText(
    "This isn't a Gatepost QR code."
  );
  await guest.showQrCode(link);

  await expect(getButton(page, 'Accept')).toBeVisible();
  await expect(page.getByTestId('camera-view')).toHaveCount(0);
  await tapButton(page, 'Back');
  await expect(page.getByTestId('camera-view')).toBeVisible();
});
