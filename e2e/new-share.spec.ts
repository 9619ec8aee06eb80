import { expect, test } from './support/fixtures.ts';
import {
  closeDialog,
  getButton,
  getCard,
  getVisibleText,
  openGateScreen,
  pickDateTime,
  tapButton,
} from './support/screen-actions.ts';

async function openForm(stack, { platform = 'ios', ...gateSetup } = {}) {
  const owner = await stack.addPhone({ platform });
  const gate = await stack.addGate(owner, gateSetup);
  await openGateScreen(owner, gate, 'Share', 'New share');
  return {
    owner,
    page: owner.page,
    async pickValue(fieldLabel, value) {
      await tapButton(owner.page, new RegExp(`^${fieldLabel}:`));
      await pickDateTime(owner.page, platform, value);
    },
    listShares: async () =>
      (await owner.sendRequest('listShares', { params: { id: gate.id } }))
        .shares,
  };
}

for (const platform of ['ios', 'android']) {
  test(`the ${platform} pickers set limits in the gate's time zone`, async ({
    stack,
  }) => {
    const { page, pickValue, listShares } = await openForm(stack, {
      platform,
      timeZone: 'America/New_York',
    });

    await page.getByLabel('Label').fill('  Night porter ');
    await page.getByRole('radio', { name: 'Staff' }).click();
    await page.getByRole('radio', { name: 'Custom' }).click();
    // Daylight saving skips this local time in the phone's zone, but not in the gate's.
    await pickValue('Starts', '2030-03-31T01:30');
    await pickValue('Ends', '2031-01-02T23:45');
    await page.getByRole('switch', { name: 'Only on certain days' }).click();
    for (const name of ['Tue', 'Sun'])
      await page.getByRole('checkbox', { name }).click();
    await page.getByRole('switch', { name: 'Only at certain hours' }).click();
    await pickValue('From', '22:00');
    await pickValue('Until', '06:00');
    await expect(
      getVisibleText(page, 'until 06:00 the next day')
    ).toBeVisible();
    await tapButton(page, 'Create link');
    await tapButton(page, 'Done');

    expect(await listShares()).toMatchObject([
      {
        label: 'Night porter',
        role: 'staff',
        startsAt: '2030-03-31T05:30:00.000Z',
        endsAt: '2031-01-03T04:45:00.000Z',
        weekdays: 0b101_1101,
        dayStart: 1320,
        dayEnd: 360,
      },
    ]);
    await getCard(page, 'Night porter').getByRole('link').click();
    await expect(getVisibleText(page, /^(From|Until|Mon,) /)).toHaveText([
      'From Sun 31 Mar, 01:30 (New York time)',
      'Until 2 Jan 2031, 23:45 (New York time)',
      'Mon, Wed–Fri, Sun 22:00–06:00 the next day (New York time)',
    ]);
  });
}

test('the link is shown with a QR code, and can be copied and sent', async ({
  stack,
}) => {
  const { owner, page, listShares } = await openForm(stack);
  await page.getByLabel('Label').fill('Maya');
  await getButton(page, 'Create link').evaluate((button) => [
    button.click(),
    button.click(),
  ]);

  await expect(
    page.getByRole('img', { name: 'QR code of the link' })
  ).toBeVisible();
  const link = await getVisibleText(page, /^http.*\/s#[\w-]{43}$/).innerText();
  await tapButton(page, 'Copy link');
  await expect(getButton(page, 'Link copied')).toBeVisible();
  await expect.poll(() => owner.getSettings().clipboardText).toBe(link);
  await tapButton(page, 'Send link');
  await expect
    .poll(() => owner.listDeviceEvents('share_sheet'))
    .toHaveLength(1);
  const [text, sentLink] = owner
    .listDeviceEvents('share_sheet')[0]
    .message.split('\n');
  expect(text).toMatch(
    /^Olivia has shared Front gate .* from now until Thu 17 Jan, 10:0\d\. .* Accept it by Thu 17 Jan, 10:0\d:$/
  );
  expect(sentLink).toBe(link);
  expect(await listShares(), 'a double tap creates one share').toHaveLength(1);
});

test('each invalid field names its cause, and nothing is sent', async ({
  stack,
}) => {
  const { owner, page, pickValue } = await openForm(stack);
  await page.getByLabel('Label').fill('x'.repeat(41));
  await page.getByRole('radio', { name: 'Custom' }).click();
  await pickValue('Ends', '2030-01-16T09:00');
  await page.getByRole('switch', { name: 'Only on certain days' }).click();
  for (const name of ['Mon', 'Tue', 'Wed', 'Thu', 'Fri'])
    await page.getByRole('checkbox', { name }).click();
  await page.getByRole('switch', { name: 'Only at certain hours' }).click();
  await pickValue('From', '18:00');
  await tapButton(page, 'Create link');

  await expect(page.getByRole('alert')).toHaveText([
    'Use at most 40 characters',
    'Choose an end in the future',
    'Choose at least one day',
    'Choose different start and end times',
  ]);
  expect(owner.countRequests('createShare')).toBe(0);

  await page.getByLabel('Label').fill('x'.repeat(40));
  for (const toggle of await page
    .getByRole('switch', { name: /certain/ })
    .all())
    await toggle.click();
  await pickValue('Starts', '2030-02-02T09:00');
  await pickValue('Ends', '2030-02-01T09:00');
  await expect(page.getByRole('alert')).toHaveText([
    'Choose an end after the start',
  ]);
  await pickValue('Ends', '2030-02-03T18:00');
  await page.getByRole('switch', { name: 'Only on certain days' }).click();
  await expect(page.getByRole('alert')).toHaveText([
    /never fall between the start and the end/,
  ]);
  await tapButton(page, 'Clear start date');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('typed text persists after a failed save, and Back asks before discarding it', async ({
  stack,
}) => {
  const { owner, page, listShares } = await openForm(stack);
  await page.getByLabel('Label').fill('Maya');
  await owner.setNetworkFault('server_unreachable');
  await tapButton(page, 'Create link');
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await owner.setNetworkFault('none');

  await tapButton(page, 'Back');
  await closeDialog(page, 'Keep editing');
  await expect(page.getByLabel('Label')).toHaveValue('Maya');
  await tapButton(page, 'Back');
  await closeDialog(page, 'Discard');

  await expect(getVisibleText(page, 'Not shared with anyone')).toBeVisible();
  expect(await listShares()).toEqual([]);
  await tapButton(page, 'New share');
  await expect(page.getByLabel('Label')).toHaveValue('');
  await tapButton(page, 'Back');
  await expect(getButton(page, 'New share')).toBeVisible();
});

test('a share whose response is lost is created once', async ({ stack }) => {
  const { page, listShares } = await openForm(stack);
  const guest = await stack.addPhone();
  await page.getByLabel('Label').fill('Maya');
  await page.route('**/shares', (route) =>
    route.request().method() === 'POST'
      ? route.fetch().then(() => route.abort())
      : route.continue()
  );
  await tapButton(page, 'Create link');
  await expect(page.getByRole('alert')).toContainText('may have gone through');
  await page.unroute('**/shares');

  await tapButton(page, 'Create link');

  const link = await getVisibleText(page, /^http.*\/s#/).innerText();
  await guest.sendRequest('acceptShare', {
    body: { token: link.split('#')[1] },
  });
  expect(await listShares()).toMatchObject([{ status: 'active' }]);
});
