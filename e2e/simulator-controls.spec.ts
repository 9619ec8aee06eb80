import { OWNER_ACCOUNT } from '@gatepost/dev-simulator/seed-data';

import { expect } from './support/fixtures.ts';
import { getButton, getCard, tapButton } from './support/screen-actions.ts';
import { signInPhone, test } from './support/simulator-page.ts';

test('the distance, controller and clock controls take effect', async ({
  page,
  expectFirstPulse,
  simulator,
}) => {
  const { app, panel } = await signInPhone(page, 'iPhone', OWNER_ACCOUNT);
  const card = getCard(app, 'Front gate');
  await expect(card).toContainText('Nearby');
  await panel.getByRole('slider').press('End');
  await expect(card).toContainText('Online');

  const flipSwitch = (name) => page.getByRole('switch', { name }).click();
  await flipSwitch('Wi-Fi');
  await expect(card).toContainText('Unreachable');
  await flipSwitch('Wi-Fi');
  await expect(card).toContainText('Online');
  await flipSwitch('Power');
  await expect(page.getByText('Unplugged')).toBeVisible();
  await expect(card).toContainText('Online');
  await flipSwitch('Power');
  await expect(page.locator('.controller-status')).toHaveText('Online');

  await page.getByLabel('Date and time').fill('2030-01-10T19:00');
  await tapButton(page, 'Set');
  await tapButton(page, '+1 day');
  await expect(page.getByRole('region', { name: 'Clock' })).toContainText(
    'Fri 11 Jan, 19:0'
  );
  expect(new Date(simulator.clock.getTimeMs()).toISOString()).toContain(
    '2030-01-11T19:0'
  );
  await tapButton(app, 'Open Front gate');
  await expectFirstPulse('Gate');

  await tapButton(page, 'Press reset button');
  await tapButton(page, 'Add a new one');
  await expect(page.getByRole('button', { name: /^New/ })).toHaveCount(3);
});

test('the clock, Bluetooth and connection controls reach a running Android app', async ({
  page,
}) => {
  const { app, screen, panel } = await signInPhone(
    page,
    'Android phone',
    OWNER_ACCOUNT
  );
  const card = getCard(app, 'Front gate');
  await expect(card).toContainText('Nearby');

  await tapButton(page, '+1 hour');
  await panel.getByRole('slider').press('End');
  await expect(card).toContainText('Online');
  await panel.getByRole('slider').press('Home');
  await expect(card).toContainText('Nearby');

  await panel.getByLabel('Bluetooth permission').selectOption('Denied');
  await expect(app.getByText("Bluetooth isn't allowed")).toBeVisible();
  await panel.getByLabel('Bluetooth permission').selectOption('Allowed');
  await expect(card).toContainText('Nearby');
  await panel.getByRole('switch', { name: 'Bluetooth' }).click();
  await expect(app.getByText('Bluetooth is off')).toBeVisible();

  await panel.getByText('More controls').click();
  await panel.getByLabel('Connection').selectOption('Server unreachable');
  await tapButton(panel, 'Background sync');
  await expect(card).toContainText('Unreachable');
  await tapButton(panel, 'Reinstall app');
  await tapButton(screen, 'Gatepost');
  await expect(app.getByText('Sign in to Gatepost')).toBeVisible();
});

for (const buttonName of ['Garage shortcut', 'Quick Settings tile']) {
  test(`the ${buttonName} opens the gate with no screen`, async ({
    page,
    expectFirstPulse,
  }) => {
    const { app, screen, panel } = await signInPhone(
      page,
      'Android phone',
      OWNER_ACCOUNT
    );
    await app.getByRole('link', { name: 'Garage' }).click();
    await tapButton(app, 'Add to voice assistant');
    await expect(app.getByText('Once it is added, say')).toBeVisible();
    await tapButton(app, 'Add to voice assistant');
    await tapButton(app, /^Add Quick Settings tile/);
    await expect(getButton(panel, buttonName)).toBeVisible();
    await tapButton(panel, 'Close app');

    await tapButton(panel, buttonName);

    await expectFirstPulse('Garage door');
    await expect(screen).toContainText('Running with no screen');
  });
}

test(
  "the garage's drawing opens, stops and closes at the wall button",
  { tag: '@garage' },
  async ({ page }) => {
    await tapButton(page, /^Garage/);
    const getDrawing = (state) =>
      page.getByRole('img', { name: `Garage door, ${state}`, exact: true });

    for (const state of ['opening', 'stopped']) {
      await tapButton(page, 'Press wall button');
      await expect(getDrawing(state)).toBeVisible();
    }
    await tapButton(page, 'Press wall button');
    await expect(getDrawing('closed')).toBeVisible();
  }
);
