import { createPhoneEvent } from '@gatepost/dev-server/fixtures';

import { expect, test } from './support/fixtures.ts';
import {
  getButton,
  getVisibleText,
  openGateScreen,
  pickDateTime,
  scrollUntilMounted,
  tapButton,
} from './support/screen-actions.ts';

async function uploadEvents(phone, gate, times, fields) {
  const events = times.map((time) =>
    createPhoneEvent(gate.id, new Date(time).getTime(), fields)
  );
  const { results } = await phone.sendRequest('uploadEvents', {
    body: { events },
  });
  expect(results.filter(({ status }) => status !== 'accepted')).toEqual([]);
}

test(
  'an opening appears with no refresh, marked as face confirmed',
  { tag: '@face' },
  async ({ stack }) => {
    const owner = await stack.addPhone();
    const guest = await stack.addPhone();
    const gate = await stack.addGate(owner);
    await gate.updateSettings({ guestBiometric: true });
    await gate.shareWith(guest, { label: 'Dog walker' });
    await openGateScreen(owner, gate, 'Activity');
    await expect(
      owner.page.getByRole('heading', { name: 'No openings yet' })
    ).toBeVisible();

    await guest.launchApp();
    await tapButton(guest.page, 'Open Front gate');

    await expect(owner.page.getByRole('article')).toHaveText([
      /^Dog walker10:0\dOpened · BluetoothFace confirmed$/,
    ]);
  }
);

test("days and filters use the gate's time zone", async ({ stack }) => {
  const owner = await stack.addPhone();
  const guest = await stack.addPhone();
  const gate = await stack.addGate(owner, { timeZone: 'Asia/Tokyo' });
  const { share } = await gate.shareWith(guest, { label: 'Cleaner' });
  await gate.shareWith(await stack.addPhone(), { label: 'Cleaner' });
  const { page } = owner;
  const rows = page.getByRole('article');
  await stack.setClock('2030-01-20T10:00:00Z');
  await uploadEvents(owner, gate, ['2030-01-19T15:00Z', '2030-01-17T03:00Z'], {
    method: 'voice',
  });
  await uploadEvents(guest, gate, ['2030-01-19T14:59Z', '2030-01-17T04:00Z'], {
    shareId: share.id,
    method: 'internet',
    result: 'timeout',
    reason: 'controller_not_responding',
  });
  await openGateScreen(owner, gate, 'Activity');

  await expect(page.getByRole('heading')).toHaveText([
    'Activity',
    'Today',
    'Yesterday',
    'Thu 17 Jan',
  ]);
  await expect(rows).toHaveText([
    'Olivia00:00Opened · VoiceReported only by the phone',
    /^Cleaner23:59Timed out · InternetController not responding/,
    /^Cleaner13:00/,
    /^Olivia12:00/,
  ]);
  await expect(getVisibleText(page, "gate's time zone, Tokyo")).toBeVisible();

  await tapButton(page, 'Date: Any date');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await tapButton(page, 'From: Today');
  await pickDateTime(page, 'ios', '2030-01-18');
  await expect(rows).toHaveCount(2);
  await tapButton(page, 'To: Today');
  await pickDateTime(page, 'ios', '2030-01-17');
  await expect(rows).toHaveText([/^Cleaner13:00/, /^Olivia12:00/]);
  await tapButton(page, 'Person: Everyone');
  await expect(
    page.getByRole('radio', { name: /Cleaner\s*Tomas/ })
  ).toBeVisible();
  await page.getByLabel('Search', { exact: true }).fill('GABRIEL');
  await page.getByRole('radio', { name: 'Cleaner' }).click();
  await expect(rows).toHaveText([/^Cleaner13:00/]);
  await tapButton(page, 'From: Thu 17 Jan');
  await pickDateTime(page, 'ios', '2030-01-20');
  await expect(getVisibleText(page, 'Nothing matches')).toBeVisible();
  await tapButton(page, 'Clear filters');
  await expect(rows).toHaveCount(4);
});

test('pages load while scrolling, resume after a failure and stay below new events', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner);
  const { page } = owner;
  const rows = page.locator('article').filter({ visible: true });
  const firstTimeMs = Date.parse('2030-01-17T00:00Z');
  await stack.setClock('2030-01-17T12:00:00Z');
  await uploadEvents(
    owner,
    gate,
    Array.from({ length: 200 }, (_, index) => firstTimeMs + index * 60_000)
  );
  // A push reconnection would refetch, which also clears the failure.
  await owner.setNetworkFault('push_unreachable');
  await openGateScreen(owner, gate);
  await expect(rows).toHaveCount(5);
  await page.route(/cursor=/, (route) => route.abort());
  await tapButton(page, 'Activity');
  await expect(getButton(page, 'Show earlier activity')).toBeEnabled();

  await scrollUntilMounted(rows, page.getByRole('alert'));
  await expect(rows.last()).toContainText('02:30');
  await page.unroute(/cursor=/);
  await tapButton(page, 'Show earlier activity');
  await scrollUntilMounted(rows, page.getByText('00:00'));

  await expect(getButton(page, 'Show earlier activity')).toHaveCount(0);
  await expect.poll(() => rows.count()).toBeLessThan(100);

  const laterPageUrls = [];
  page.on('request', (request) => {
    if (request.url().includes('cursor=')) laterPageUrls.push(request.url());
  });
  await uploadEvents(owner, gate, ['2030-01-17T11:30Z']);
  await owner.updateSettings({ isAppInForeground: false });
  await owner.updateSettings({ isAppInForeground: true });
  await page.mouse.wheel(0, -100_000);
  await expect(rows.first()).toContainText('11:30');
  expect(laterPageUrls, 'a long list refetches only its first page').toEqual(
    []
  );
});

test("an offline gate's log is collected when the owner is beside it", async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const guest = await stack.addPhone();
  const gate = await stack.addGate(owner, { hasWifi: false });
  await gate.shareWith(guest);
  await guest.updateSettings({ isAirplaneMode: true });
  await guest.launchApp();
  await tapButton(guest.page, 'Open Front gate');
  await expect.poll(gate.getPulseCount).toBe(1);
  await owner.setRssi(null);
  await stack.setClock('2030-01-16T15:00:00Z');
  await openGateScreen(owner, gate, 'Activity');
  await expect(
    getVisibleText(owner.page, 'recent openings may be missing')
  ).toBeVisible();
  await expect(owner.page.getByRole('article')).toHaveCount(0);

  await owner.setRssi(-60);

  await expect(owner.page.getByRole('article')).toHaveText([
    /^Gabriel10:0\dOpened/,
  ]);
  await expect(
    getVisibleText(owner.page, /Last collected from the gate today, 15:0\d/)
  ).toBeVisible();
});
