import { expect, test } from './support/fixtures.ts';
import { expectTapOpens } from './support/open-overlay.ts';
import {
  closeDialog,
  getButton,
  getCard,
  getVisibleText,
  openGateScreen,
  tapButton,
} from './support/screen-actions.ts';

async function createLink(owner, gate, label, switchNames = []) {
  await openGateScreen(owner, gate, 'Share', 'New share');
  await owner.page.getByLabel('Label').fill(label);
  for (const name of switchNames)
    await owner.page.getByRole('switch', { name }).click();
  await tapButton(owner.page, 'Create link');
  return getVisibleText(owner.page, /^http.*\/s#/).innerText();
}

async function acceptLink(member, link) {
  await member.openLink(link);
  await tapButton(member.page, 'Accept');
  await tapButton(member.page, 'Done');
}

test(
  'a guest accepts a link and opens the gate',
  { tag: '@acceptance-06' },
  async ({ stack }) => {
    const owner = await stack.addPhone();
    const guest = await stack.addPhone({ platform: 'android' });
    const gate = await stack.addGate(owner);

    await acceptLink(guest, await createLink(owner, gate, 'Weekend guest'));
    await expect(
      guest.page.getByRole('heading', { name: 'Shared with me' })
    ).toBeVisible();
    await expectTapOpens(guest, 'Open Front gate');

    await expect
      .poll(gate.listEvents)
      .toMatchObject([{ label: 'Weekend guest', result: 'opened' }]);
    expect(gate.getPulseCount()).toBe(1);

    await tapButton(owner.page, 'Done');
    const card = getCard(owner.page, 'Weekend guest');
    await expect(card).toContainText('Guest · accepted by Gabriel');
    await expect(card).toContainText('Last used today');
  }
);

test(
  'the controller denies a revoked guest who is offline',
  { tag: '@acceptance-07' },
  async ({ stack }) => {
    const owner = await stack.addPhone();
    const guest = await stack.addPhone();
    const gate = await stack.addGate(owner);
    await gate.shareWith(guest);
    // Out of range, the owner's phone cannot deliver the revocation itself.
    await owner.setRssi(null);
    await guest.updateSettings({ isAirplaneMode: true });
    await guest.launchApp();
    await tapButton(guest.page, 'Open Front gate');
    await expect.poll(gate.getPulseCount).toBe(1);

    await openGateScreen(owner, gate, 'Share', 'Revoke Gabriel');
    await closeDialog(owner.page, 'Revoke access');
    await expect(getCard(owner.page, 'Gabriel')).toContainText(
      'Received by the gate'
    );
    await stack.advanceClock(15_000);
    await tapButton(guest.page, 'Open Front gate');

    await expect(guest.page.getByRole('dialog')).toContainText(
      'Your access was removed'
    );
    await expect.poll(gate.listEvents).toMatchObject([
      {
        result: 'denied',
        reason: 'revoked',
        method: 'ble',
        source: 'controller',
      },
      { result: 'opened' },
    ]);
    expect(gate.getPulseCount()).toBe(1);
  }
);

test(
  'a tap outside the allowed hours sends no request',
  { tag: '@acceptance-09' },
  async ({ stack }) => {
    const owner = await stack.addPhone();
    const member = await stack.addPhone();
    const gate = await stack.addGate(owner);
    const link = await createLink(owner, gate, 'Gardener', [
      'Only on certain days',
      'Only at certain hours',
    ]);
    await stack.setClock('2030-01-16T19:00:00Z');
    await acceptLink(member, link);
    await expect(getCard(member.page, 'Front gate')).toContainText('Nearby');

    await tapButton(member.page, 'Open Front gate');

    await expect(member.page.getByRole('dialog')).toContainText(
      'Access allowed Mon–Fri 08:00–18:00'
    );
    expect(member.countRequests('openGate')).toBe(0);
    expect(member.countBluetoothConnections()).toBe(0);
    expect(gate.getPulseCount()).toBe(0);

    await stack.setClock('2030-01-17T08:00:30Z');
    await tapButton(member.page, 'Retry');
    await expect.poll(gate.getPulseCount).toBe(1);
  }
);

test(
  'a member cannot read Activity',
  { tag: '@acceptance-10' },
  async ({ stack }) => {
    const owner = await stack.addPhone();
    const member = await stack.addPhone();
    const gate = await stack.addGate(owner);
    await gate.shareWith(member, { role: 'family' });

    await openGateScreen(member, gate);

    await expect(getButton(member.page, 'Leave')).toBeVisible();
    await expect(member.page.getByRole('button')).toHaveText([
      '',
      'Leave',
      'Open',
    ]);
    await expect(member.page.getByText('Activity')).toHaveCount(0);
    expect(member.countRequests('listEvents')).toBe(0);
    expect(
      await member.tryRequest('listEvents', { params: { id: gate.id } })
    ).toMatchObject({ status: 403, code: 'forbidden' });
  }
);

test(
  'an accepted link is refused for a third account',
  { tag: '@acceptance-12' },
  async ({ stack }) => {
    const owner = await stack.addPhone();
    const guest = await stack.addPhone();
    const thirdPhone = await stack.addPhone();
    const gate = await stack.addGate(owner);
    const { link } = await gate.shareWith(guest);

    await thirdPhone.openLink(link);

    await expect(
      getVisibleText(thirdPhone.page, 'This link is no longer valid')
    ).toBeVisible();
    await expect(thirdPhone.page.getByText(/Front gate|Olivia/)).toHaveCount(0);
    await tapButton(thirdPhone.page, 'Go to your gates');
    await expect(
      getVisibleText(thirdPhone.page, 'Add your first gate')
    ).toBeVisible();
    expect((await thirdPhone.sendRequest('listGates')).gates).toEqual([]);
  }
);
