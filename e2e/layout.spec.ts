import { chooseController } from './support/add-gate-actions.ts';
import { expect, test } from './support/fixtures.ts';
import {
  getButton,
  openGateScreen,
  tapButton,
} from './support/screen-actions.ts';

const VIEWPORT = { width: 360, height: 740 };
const SMALL_PHONE = { contextOptions: { viewport: VIEWPORT } };

test('a new controller is listed above claimed ones', async ({ stack }) => {
  await stack.addGate(await stack.addPhone());
  const controller = await stack.addController();
  const { page, launchApp, setRssi } = await stack.addPhone();
  await setRssi(-80, controller.id);
  await launchApp();

  await tapButton(page, 'Add gate');

  await expect(getButton(page, /signal$/)).toHaveText([
    /^New controller/,
    /^Already set up/,
  ]);
});

test('a toast wraps a 40-character word', async ({ stack }) => {
  const controller = await stack.addController();
  const { page, launchApp } = await stack.addPhone(SMALL_PHONE);
  await launchApp();
  await tapButton(page, 'Add gate');
  await chooseController(page, controller);
  await page.getByLabel('Gate name').fill('W'.repeat(40));
  await page.getByLabel('Place', { exact: true }).fill('Home');
  await tapButton(page, 'Continue');

  const [toastWidth] = await Promise.all([
    page.waitForFunction(
      () => document.querySelector('[role="alert"]')?.scrollWidth
    ),
    tapButton(page, 'Finish without Wi-Fi'),
  ]);

  expect(await toastWidth.jsonValue()).toBeLessThan(VIEWPORT.width);
});

test('Sunday shares its row with Saturday', async ({ stack }) => {
  const owner = await stack.addPhone(SMALL_PHONE);
  const { page } = owner;
  await openGateScreen(owner, await stack.addGate(owner), 'Share', 'New share');

  await page.getByRole('switch', { name: 'Only on certain days' }).click();

  const weekdays = page.getByRole('checkbox');
  await expect(weekdays).toHaveCount(7);
  const topEdges = await weekdays.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect().top)
  );
  expect(topEdges[6]).toBe(topEdges[5]);
});
