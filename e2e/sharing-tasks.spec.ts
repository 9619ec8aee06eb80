import {
  createGate,
  createPhoneEvent,
  shareGate,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import { DAY_MS } from '@gatepost/protocol';

import { expect, test } from './support/fixtures.ts';
import { expectTapOpens } from './support/open-overlay.ts';
import {
  closeDialog,
  getButton,
  getCard,
  getVisibleText,
  openGateScreen,
  pickDateTime,
  tapButton,
} from './support/screen-actions.ts';

/** Opens a screen of "Front gate" from Places, and counts every tap from there. */
async function startTask(owner, screenName = 'Share') {
  const { page } = owner;
  const task = {
    tapCount: 0,
    async tapControl(locator) {
      task.tapCount += 1;
      await locator.click();
    },
    tapButton: (name) => task.tapControl(getButton(page, name)),
    tapOption: (role, name) => task.tapControl(page.getByRole(role, { name })),
    tapCard: (name) => task.tapControl(getCard(page, name).getByRole('link')),
    async fillField(name, text) {
      await task.tapOption('textbox', name);
      await page.keyboard.insertText(text);
    },
    /** The field is one tap, and the date and the time are two. */
    async pickValue(fieldLabel, value) {
      await task.tapButton(new RegExp(`^${fieldLabel}:`));
      task.tapCount += 2;
      await pickDateTime(page, 'ios', value);
    },
  };
  await owner.launchApp();
  await task.tapCard('Front gate');
  await task.tapButton(screenName);
  return task;
}

async function waitForInvitations(owner, expectedCount) {
  await expect
    .poll(() => owner.listDeviceEvents('share_sheet'))
    .toHaveLength(expectedCount);
  return owner
    .listDeviceEvents('share_sheet')
    .map(({ message }) => message.split('\n'));
}

async function addGates(stack, owner, otherNames) {
  const gate = await stack.addGate(owner);
  const additionalGateIds = [];
  for (const name of otherNames)
    additionalGateIds.push(
      (await createGate(stack.server, owner, { name })).id
    );
  return { gate, additionalGateIds };
}

test.describe('sharing tasks', { tag: '@sharing' }, () => {
  test('two gates are shared with a partner in at most 10 taps, by one link', async ({
    stack,
  }) => {
    const owner = await stack.addPhone();
    const partner = await stack.addPhone({
      settings: { bluetoothPermission: 'undetermined' },
    });
    await addGates(stack, owner, ['Garage']);

    const task = await startTask(owner);
    await task.tapButton('New share');
    await task.fillField('Label', 'Sam');
    await task.tapOption('radio', 'Family');
    await task.tapOption('checkbox', 'Garage');
    await expect(
      getVisibleText(owner.page, 'Garage has no Wi-Fi')
    ).toBeVisible();
    await task.tapButton('Create link');
    await expect(
      getVisibleText(owner.page, 'Front gate and Garage')
    ).toBeVisible();
    await task.tapButton('Send link');

    expect(task.tapCount).toBeLessThanOrEqual(10);
    const [[text, link]] = await waitForInvitations(owner, 1);
    expect(text).toMatch(/shared Front gate and Garage .* no end date/);
    const { page } = partner;
    await partner.openLink(link);
    await expect(
      getVisibleText(page, /^(Front gate|Garage|Garage has no Wi-Fi)$/)
    ).toHaveCount(3);
    await tapButton(page, 'Accept');
    await tapButton(page, 'Allow Bluetooth');
    await expect(getButton(page, 'Add to voice assistant')).toBeVisible();
    await tapButton(page, 'Done');
    await expect(getCard(page, 'Garage')).toBeVisible();
    await expectTapOpens(partner, 'Open Front gate');
  });

  test("a couple's dated stay at two entrances takes at most 22 taps and two links", async ({
    stack,
  }) => {
    const owner = await stack.addPhone();
    await addGates(stack, owner, ['Cottage door']);

    const task = await startTask(owner);
    await task.tapButton('New share');
    await task.fillField('Label', 'Maya');
    await task.tapOption('checkbox', 'Cottage door');
    await task.tapOption('radio', 'Custom');
    await task.pickValue('Starts', '2030-03-16T15:00');
    await task.pickValue('Ends', '2030-03-19T10:00');
    await task.tapButton('Create link');
    await task.tapButton('Send link');
    await task.tapButton('Another link like this');
    await task.fillField('Label', 'Jon');
    await task.tapButton('Create link');
    await task.tapButton('Send link');
    await task.tapButton('Done');

    expect(task.tapCount).toBeLessThanOrEqual(22);
    const invitations = await waitForInvitations(owner, 2);
    for (const [text] of invitations)
      expect(text).toMatch(
        /Front gate and Cottage door .* from Sat 16 Mar, 15:00 until Tue 19 Mar, 10:00/
      );
    expect(invitations[0][1]).not.toBe(invitations[1][1]);
    await expect(owner.page.getByRole('tab', { selected: true })).toHaveText(
      'Invited 2'
    );
  });

  test('a stay is extended at both entrances in at most 8 taps, with no link', async ({
    stack,
  }) => {
    const owner = await stack.addPhone();
    const guest = await stack.addPhone();
    const { gate, additionalGateIds } = await addGates(stack, owner, [
      'Cottage door',
    ]);
    await gate.shareWith(guest, {
      additionalGateIds,
      startsAt: '2030-03-16T15:00:00Z',
      endsAt: '2030-03-19T10:00:00Z',
    });

    const task = await startTask(owner);
    await expect(getCard(owner.page, 'Gabriel')).toContainText(
      'Starts 16 March'
    );
    await task.tapCard('Gabriel');
    await task.tapButton('Edit');
    await task.pickValue('Ends', '2030-03-20T10:00');
    await task.tapButton('Save');

    expect(task.tapCount).toBeLessThanOrEqual(8);
    await expect(
      getVisibleText(owner.page, 'Until Wed 20 Mar, 10:00')
    ).toBeVisible();
    const expectedGate = { shares: [{ endsAt: '2030-03-20T10:00:00.000Z' }] };
    expect((await guest.sendRequest('listGates')).gates).toMatchObject([
      expectedGate,
      expectedGate,
    ]);

    await guest.synchronizeState();
    await guest.updateSettings({ isAirplaneMode: true });
    await gate.controller.setWifiAvailable(false);
    await stack.setClock('2030-03-19T20:00:00Z');
    await guest.launchApp();
    await expectTapOpens(guest, 'Open Front gate');
  });

  test('an employee is removed from four gates in at most 6 taps', async ({
    stack,
  }) => {
    const owner = await stack.addPhone();
    const employee = await signInAccount(stack.server);
    const { gate, additionalGateIds } = await addGates(stack, owner, [
      'Yard',
      'Store',
      'Office',
    ]);
    for (const gateId of [gate.id, ...additionalGateIds])
      await shareGate(owner, gateId, employee, { label: 'Raj', role: 'staff' });

    const task = await startTask(owner);
    await task.tapCard('Raj');
    await task.tapButton('Revoke');
    await expect(owner.page.getByRole('dialog')).toContainText(
      '3 other shares, for Yard, Store and Office'
    );
    await task.tapButton('Revoke all 4 shares');

    expect(task.tapCount).toBeLessThanOrEqual(6);
    await expect(getVisibleText(owner.page, '4 shares revoked')).toBeVisible();
    await expect(
      getVisibleText(owner.page, "Yard, Store and Office haven't yet received")
    ).toBeVisible();
    expect((await employee.sendRequest('listGates')).gates).toEqual([]);
  });

  test('one of 60 members is found by search in at most 4 taps', async ({
    stack,
  }) => {
    const owner = await stack.addPhone();
    const gate = await stack.addGate(owner);
    const member = await signInAccount(stack.server, { displayName: 'Worker' });
    for (let index = 0; index < 60; index += 1)
      await shareGate(owner, gate.id, member, {
        label: index === 30 ? 'Zoë O’Neil' : `Member ${index}`,
      });

    const task = await startTask(owner);
    await expect(owner.page.getByRole('tab')).toHaveText([
      'Current 60',
      'Invited 0',
      'Ended 0',
    ]);
    await task.tapControl(owner.page.getByLabel('Search', { exact: true }));
    await owner.page.keyboard.type("zoe o'n");
    await expect(owner.page.getByRole('link')).toHaveCount(1);
    await task.tapCard('Zoë O’Neil');

    expect(task.tapCount).toBeLessThanOrEqual(4);
    await expect(getButton(owner.page, 'Edit')).toBeVisible();
  });

  test("last month's Activity is shared as a CSV file in at most 5 taps", async ({
    stack,
  }) => {
    const owner = await stack.addPhone();
    const gate = await stack.addGate(owner, { timeZone: 'Asia/Tokyo' });
    const events = [
      '2029-11-30T14:59Z',
      '2029-11-30T15:00Z',
      '2029-12-31T14:59Z',
      '2029-12-31T15:00Z',
    ].map((time) => createPhoneEvent(gate.id, Date.parse(time)));
    await owner.sendRequest('uploadEvents', { body: { events } });

    const task = await startTask(owner, 'Activity');
    await task.tapButton('Date: Any date');
    await task.tapOption('radio', 'Last month');
    await task.tapButton('Export as CSV');

    expect(task.tapCount).toBeLessThanOrEqual(5);
    await expect
      .poll(() => owner.listDeviceEvents('shared_file'))
      .toMatchObject([
        {
          name: 'Front-gate-Activity-2029-12-01-2029-12-31.csv',
          mimeType: 'text/csv',
          text: expect.stringMatching(
            /^\ufeffTime,.*\r\n2029-12-31 23:59:00,UTC\+09:00,Olivia,.*\r\n2029-12-01 00:00:00,.*\r\n$/
          ),
        },
      ]);
  });

  test('a narrowed member in airplane mode is refused, and opens inside the new limits', async ({
    stack,
  }) => {
    const owner = await stack.addPhone();
    const member = await stack.addPhone();
    const gate = await stack.addGate(owner);
    await gate.shareWith(member, { role: 'staff' });
    await member.updateSettings({ isAirplaneMode: true });
    await owner.setRssi(null);
    await stack.setClock('2030-01-16T20:00:00Z');
    await openGateScreen(owner, gate, 'Share');
    await getCard(owner.page, 'Gabriel').getByRole('link').click();
    await tapButton(owner.page, 'Edit');
    for (const name of ['Only at certain hours', 'Only when nearby'])
      await owner.page.getByRole('switch', { name }).click();
    await tapButton(owner.page, 'Save');
    await expect(
      getVisibleText(owner.page, 'New limits received by the gate')
    ).toBeVisible({ timeout: 10_000 });

    await member.launchApp();
    await tapButton(member.page, 'Open Front gate');
    await expect(member.page.getByRole('dialog')).toContainText(
      'Access allowed 08:00–18:00'
    );
    expect(gate.getPulseCount()).toBe(0);

    await closeDialog(member.page, 'Close');
    await stack.advanceClock(0.6 * DAY_MS);
    await expectTapOpens(member, 'Open Front gate');
    await member.updateSettings({ isAirplaneMode: false });
    await expect(getCard(member.page, 'Front gate')).toContainText(
      /only when nearby/i
    );
  });
});
