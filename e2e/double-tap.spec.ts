import { expect, test } from './support/fixtures.ts';
import { expectOverlayTitle, expectTapOpens } from './support/open-overlay.ts';
import {
  getButton,
  getVisibleText,
  openGateScreen,
  tapButton,
} from './support/screen-actions.ts';
import { createOwnerScenario } from './support/voice-flows.ts';

/** The second tap lands on the same point as soon as the button has gone. */
async function doubleTapButton(page, name) {
  const button = getButton(page, name);
  await button.click({ trial: true });
  await button.evaluate(
    (element) =>
      new Promise((resolve) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        const observer = new MutationObserver(() => {
          if (element.checkVisibility()) return;
          observer.disconnect();
          document
            .elementFromPoint(x + width / 2, y + height / 2)
            .dispatchEvent(new MouseEvent('click', { bubbles: true }));
          resolve();
        });
        observer.observe(document.body, {
          subtree: true,
          childList: true,
          attributes: true,
        });
        element.click();
      })
  );
}

async function expectOnlyNextTapOpens(owner, gate) {
  expect((await owner.getClientState()).openAttempts).toEqual({});
  expect(gate.getPulseCount()).toBe(0);
  await expectTapOpens(owner, 'Open Front gate');
  expect(gate.getPulseCount()).toBe(1);
}

test("a double tap on the overlay's Close does not reach Open", async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner);
  await owner.updateSettings({ isAirplaneMode: true, isBluetoothOn: false });
  await openGateScreen(owner, gate);
  await expect(
    getVisibleText(owner.page, "Can't be reached without Bluetooth")
  ).toBeVisible();
  await tapButton(owner.page, 'Open Front gate');
  await expectOverlayTitle(owner, 'Bluetooth is off');
  await owner.updateSettings({ isBluetoothOn: true });

  await doubleTapButton(owner.page, 'Close');

  await expectOnlyNextTapOpens(owner, gate);
});

test("a double tap on a screen's Done does not reach Open", async ({
  stack,
}) => {
  const { owner, gate } = await createOwnerScenario(stack);
  await openGateScreen(owner, gate, /^Voice assistant/);

  await doubleTapButton(owner.page, 'Done');

  await expectOnlyNextTapOpens(owner, gate);
});
