import { DAY_MS } from '@gatepost/protocol';

import { expect, test } from './support/fixtures.ts';
import {
  closeDialog,
  getButton,
  getCard,
  getVisibleText,
  openGateScreen,
  scrollUntilMounted,
  tapButton,
} from './support/screen-actions.ts';

const FACE_SWITCH = { name: 'Guests confirm with face recognition' };

test('the list shows an acceptance, an end and a member leaving, with no refresh', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const member = await stack.addPhone();
  const gate = await stack.addGate(owner);
  await openGateScreen(owner, gate, 'Share');
  await tapButton(owner.page, /^Revoking can take/);
  await expect(
    getVisibleText(owner.page, /An offline gate finds out.*7 days/)
  ).toBeVisible();
  const card = getCard(owner.page, 'Maya');

  const { token } = await gate.createShare({ label: 'Maya' });
  await expect(card).toContainText(/Invited.*Link expires Wed 23 Jan/);
  await member.sendRequest('acceptShare', { body: { token } });
  await expect(card).toContainText(/Active.*Not used yet/);
  await gate.shareWith(await stack.addPhone(), {
    endsAt: '2030-01-16T11:00:00Z',
  });
  await expect(getCard(owner.page, 'Tomas')).toContainText('Active');
  await member.sendRequest('leaveGate', { params: { id: gate.id } });
  await owner.page.getByRole('tab', { name: 'Ended 1' }).click();
  await expect(card).toHaveText(/^MayaLeft.*Left today, 10:0\d$/);
  await stack.setClock('2030-01-17T09:00:00Z');
  await expect(getCard(owner.page, 'Tomas')).toContainText(
    /Ended.*Expired yesterday, 11:00/
  );
  await expect(card).toContainText('Left yesterday');
});

test('a swipe leads to a confirm step that names the other share', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const member = await stack.addPhone();
  const gate = await stack.addGate(owner);
  const { page } = owner;
  for (const label of ['Second stay', 'First stay'])
    await gate.shareWith(member, { label });
  await openGateScreen(owner, gate, 'Share');
  const card = getCard(page, 'First stay');

  await card.hover({ position: { x: 280, y: 40 } });
  await page.mouse.down();
  await page.mouse.move(60, (await card.boundingBox()).y + 40, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toContainText(
    'another share, for Front gate'
  );
  await closeDialog(page, 'Cancel');
  expect(owner.countRequests('revokeShare')).toBe(0);
  await tapButton(page, 'Revoke First stay');
  await closeDialog(page, 'Revoke only this share');
  await expect(card).toContainText('Revoked');
  await expect(getCard(page, 'Second stay')).toContainText('Active');
});

test("a revocation stays undelivered until the owner's phone reaches the gate", async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner, { hasWifi: false });
  const { page } = owner;
  await gate.shareWith(await stack.addPhone(), {
    startsAt: '2030-02-10T12:00:00Z',
    endsAt: '2030-02-20T12:00:00Z',
  });
  await owner.setRssi(null);
  await openGateScreen(owner, gate, 'Share', 'Revoke Gabriel');
  await expect(page.getByRole('dialog')).toContainText(
    /Front gate is offline.*until Sun 17 Feb, 12:00/
  );

  await owner.setNetworkFault('server_unreachable');
  await closeDialog(page, 'Revoke access');
  await expect(getCard(page, 'Gabriel')).toContainText(
    "The server hasn't confirmed it"
  );
  await owner.setNetworkFault('none');
  await owner.synchronizeState();

  await expect(getCard(page, 'Gabriel')).toContainText(
    /Not yet received by the gate.*until Sun 17 Feb/
  );
  await owner.setRssi(-60);
  await expect(getCard(page, 'Gabriel')).toContainText('Received by the gate');
});

test('an expired link is replaced, and only the new one works', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const guest = await stack.addPhone();
  const gate = await stack.addGate(owner);
  const { page } = owner;
  const { token } = await gate.createShare({ label: 'Maya' });
  await gate.shareWith(guest, {
    label: 'Ended stay',
    endsAt: '2030-01-18T10:00:00Z',
  });
  await stack.advanceClock(8 * DAY_MS);
  await openGateScreen(owner, gate, 'Share');
  await expect(getCard(page, 'Maya')).toContainText(
    /Not accepted.*Link expired yesterday/
  );
  await expect(getCard(page, 'Ended stay')).toContainText('Expired');
  await expect(getCard(page, 'Ended stay').getByRole('button')).toHaveCount(0);

  // At this size the sheet overflows, so it must scroll to its last button.
  await page.setViewportSize({ width: 320, height: 480 });
  await getCard(page, 'Maya').getByRole('link').click();
  await tapButton(page, /^New link/);
  await tapButton(page, 'Create new link');
  const link = await getVisibleText(page, /^http.*\/s#/).innerText();
  await page.getByRole('img', { name: 'QR code of the link' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(getButton(page, 'Copy link')).toBeInViewport({
      ratio: 1,
      timeout: 500,
    });
  }).toPass();
  await closeDialog(page, 'Done');

  await expect(getVisibleText(page, /^Invited$/)).toBeVisible();
  expect(
    await guest.tryRequest('acceptShare', { body: { token } })
  ).toMatchObject({ code: 'link_invalid' });
  expect(
    await guest.tryRequest('acceptShare', {
      body: { token: link.split('#')[1] },
    })
  ).toEqual({ status: 200 });
});

test(
  'the face toggle reports a failed save, its delivery and the state after a lost response',
  { tag: '@face' },
  async ({ stack }) => {
    const owner = await stack.addPhone();
    const gate = await stack.addGate(owner, { hasWifi: false });
    const { page } = owner;
    const toggle = page.getByRole('switch', FACE_SWITCH);
    await owner.setRssi(null);
    await openGateScreen(owner, gate, 'Share');
    await expect(
      getVisibleText(page, /guests, not family or staff.*fingerprint/)
    ).toBeVisible();
    await expect(getVisibleText(page, 'Not shared with anyone')).toBeVisible();
    await expect(getVisibleText(page, 'Turned off at the gate')).toBeVisible();

    await owner.setNetworkFault('server_unreachable');
    await toggle.click();
    await expect(page.getByRole('alert')).toHaveText(/^Can't reach the server/);
    await expect(toggle).not.toBeChecked();

    await owner.setNetworkFault('none');
    await toggle.click();
    await expect(
      getVisibleText(page, "hasn't received this change")
    ).toBeVisible();
    await expect(toggle).toBeChecked();
    await owner.setRssi(-60);
    await expect(getVisibleText(page, 'Turned on at the gate')).toBeVisible();
    await gate.waitForState({
      guestBiometric: true,
      isGuestBiometricDelivered: true,
    });

    await page.route('**/gates/*', (route) =>
      route.request().method() === 'PATCH'
        ? route.fetch().then(() => route.abort())
        : route.continue()
    );
    await toggle.click();
    await expect(getVisibleText(page, 'Turned off at the gate')).toBeVisible();
    await expect(toggle).not.toBeChecked();
  }
);

test('without push, Share refreshes on foreground', async ({ stack }) => {
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner);
  await owner.setNetworkFault('push_unreachable');
  await openGateScreen(owner, gate, 'Share');
  await expect(
    getVisibleText(owner.page, 'Not shared with anyone')
  ).toBeVisible();

  await owner.updateSettings({ isAppInForeground: false });
  await gate.createShare({ label: 'Maya' });
  await owner.updateSettings({ isAppInForeground: true });

  await expect(getCard(owner.page, 'Maya')).toBeVisible();
});

test('500 shares are virtualised', async ({ stack }) => {
  test.slow();
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner);
  for (let index = 0; index < 500; index++)
    await gate.createShare({ label: `Guest ${index}` });
  await openGateScreen(owner, gate, 'Share');
  const cards = owner.page.locator('[role=group][aria-label^=Guest]');

  await expect(getButton(owner.page, 'Revoke Guest 0')).toBeVisible();
  await scrollUntilMounted(cards, owner.page.getByText('Guest 120'));

  await expect(owner.page.getByText('Guest 30', { exact: true })).toHaveCount(
    0
  );
  expect(await cards.count()).toBeLessThan(100);
});
