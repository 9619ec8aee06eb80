import { MINUTE_MS } from '@gatepost/protocol';

import { expect, test } from './support/fixtures.ts';
import { expectTapOpens } from './support/open-overlay.ts';
import {
  closeDialog,
  openGateScreen,
  tapButton,
} from './support/screen-actions.ts';

/** A gate without Wi-Fi, out of the owner's range, restarted after `changeRtc`. */
async function addRemoteGate(stack, changeRtc) {
  const owner = await stack.addPhone();
  const guest = await stack.addPhone();
  const gate = await stack.addGate(owner, { hasWifi: false });
  await gate.shareWith(guest);
  await owner.setRssi(null);
  await gate.controller.setPower(false);
  await stack.setClock('2030-01-16T15:00:00Z');
  changeRtc(gate.controller.board.rtc);
  await gate.controller.setPower(true);
  return { owner, guest, gate, rows: owner.page.getByRole('article') };
}

test("an online guest's opening has the true time although the RTC is 10 minutes slow", async ({
  stack,
}) => {
  const { owner, guest, gate, rows } = await addRemoteGate(stack, (rtc) =>
    rtc.setSkew(-10 * MINUTE_MS)
  );

  await guest.launchApp();
  await expectTapOpens(guest, 'Open Front gate');
  await expect
    .poll(() => stack.getTimeMs() - gate.controller.board.rtc.readTimeMs())
    .toBeLessThan(MINUTE_MS);
  await owner.setRssi(-60);
  await openGateScreen(owner, gate, 'Activity');

  await expect(rows).toHaveText([/^Gabriel15:0\dOpened · Bluetooth$/]);
});

test('three refusals by a gate that lost its clock count as three, and are dated by the phone', async ({
  stack,
}) => {
  const { owner, guest, gate, rows } = await addRemoteGate(stack, (rtc) =>
    rtc.loseTime()
  );
  await guest.updateSettings({ isAirplaneMode: true });
  await guest.launchApp();
  for (let index = 0; index < 3; index += 1) {
    await tapButton(guest.page, 'Open Front gate');
    await expect(guest.page.getByRole('dialog')).toContainText('clock');
    await closeDialog(guest.page, 'Close');
    await stack.advanceClock(10_000);
  }
  await guest.setRssi(null);
  // After a restart, the controller itself can no longer correct the entry's time.
  await gate.controller.setPower(false);
  await gate.controller.setPower(true);
  await owner.setRssi(-60);
  await openGateScreen(owner, gate, 'Activity');
  await expect(rows).toHaveText([/Denied 3 times.*Time uncertain/]);

  await guest.updateSettings({ isAirplaneMode: false });

  await expect(rows).toHaveText([/^Gabriel15:0\dDenied 3 times.*wasn't set$/]);
});
