import { expect, test } from './support/fixtures.ts';
import { expectTapOpens } from './support/open-overlay.ts';
import {
  getButton,
  getVisibleText,
  openGateScreen,
  tapButton,
} from './support/screen-actions.ts';

async function getCenter(locator) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * The page times the second touch, so that its order relative to the app's
 * timers does not depend on the machine's load.
 */
function doubleTapPoint(page, point, intervalMs) {
  return page.evaluate(
    async ([{ x, y }, delayMs]) => {
      function tapPoint(clientX, clientY) {
        const target = document.elementFromPoint(clientX, clientY);
        for (const type of ['mousedown', 'mouseup', 'click']) {
          target.dispatchEvent(
            new MouseEvent(type, { bubbles: true, clientX, clientY })
          );
        }
      }
      const delay = new Promise((resolve) => setTimeout(resolve, delayMs));
      tapPoint(x, y);
      await delay;
      tapPoint(x + 6, y - 6);
    },
    [point, intervalMs]
  );
}

async function doubleTapButton(page, name, intervalMs = 300) {
  const point = await getCenter(getButton(page, name));
  await doubleTapPoint(page, point, intervalMs);
}

async function expectOnlyNextTapOpens(owner, gate) {
  expect((await owner.getClientState()).openAttempts).toEqual({});
  expect(gate.getPulseCount()).toBe(0);
  await expectTapOpens(owner, 'Open Front gate');
  expect(gate.getPulseCount()).toBe(1);
}

test('a double tap on the drawer above an Open button only closes the drawer', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner);
  const { page } = owner;
  await owner.setRssi(null);
  await owner.launchApp();
  const { x, y } = await getCenter(getButton(page, 'Open Front gate'));
  const rowPoint = { x: x - 20, y };
  const scrimPoint = { x: x + 28, y };

  for (const point of [rowPoint, scrimPoint]) {
    for (const intervalMs of [120, 450]) {
      await tapButton(page, 'Menu');
      await getCenter(getButton(page, 'All gates'));
      await doubleTapPoint(page, point, intervalMs);
      await expect(page.getByRole('navigation')).toBeHidden();
    }
  }

  await expectOnlyNextTapOpens(owner, gate);
});

test('a double tap neither dismisses the failure nor reaches Open from its Close', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner);
  const { page } = owner;
  await owner.updateSettings({ isAirplaneMode: true, isBluetoothOn: false });
  await openGateScreen(owner, gate);
  const { x, y } = await getCenter(getButton(page, 'Open Front gate'));
  const lowerPoint = { x, y: y + 64 };

  await doubleTapPoint(page, lowerPoint, 450);
  await expect(page.getByRole('dialog')).toContainText('Bluetooth is off');
  await owner.updateSettings({ isAirplaneMode: false });
  await doubleTapButton(page, 'Close');

  await expectOnlyNextTapOpens(owner, gate);
});

test('a double tap on Accept or Add to voice assistant keeps the next screen', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const member = await stack.addPhone();
  const gate = await stack.addGate(owner);
  await member.openLink((await gate.createShare()).link);

  await doubleTapButton(member.page, 'Accept', 450);
  await expect(getButton(member.page, 'Done')).toBeVisible();

  await openGateScreen(owner, gate, 'Add to voice assistant');
  await expect(getButton(owner.page, 'Open Front gate')).toHaveCount(0);
  await doubleTapButton(owner.page, 'Add to voice assistant');
  await doubleTapButton(owner.page, 'Done');
  await expectOnlyNextTapOpens(owner, gate);
});

test('a stepper takes both touches of a double tap', async ({ stack }) => {
  const owner = await stack.addPhone();
  await openGateScreen(owner, await stack.addGate(owner), 'Settings');

  await doubleTapButton(owner.page, 'Longer', 120);

  await expect(getVisibleText(owner.page, '3 seconds')).toBeVisible();
});
