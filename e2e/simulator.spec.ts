import {
  EMPTY_ACCOUNT,
  OWNER_ACCOUNT,
} from '@gatepost/dev-simulator/seed-data';

import {
  chooseController,
  enterGateDetails,
  submitWifi,
} from './support/add-gate-actions.ts';
import { expect, expectAccessible, WIFI_NETWORK } from './support/fixtures.ts';
import { readStoredDocument } from './support/phone-driver.ts';
import { getCard, tapButton } from './support/screen-actions.ts';
import { getPhone, signInPhone, test } from './support/simulator-page.ts';

test('a newcomer follows the guide', async ({ page, expectFirstPulse }) => {
  const owner = await signInPhone(page, 'iPhone', OWNER_ACCOUNT);
  await expect(page.getByRole('img', { name: 'Gate, closed' })).toBeVisible();
  await tapButton(owner.app, 'Open Garage');
  await expectFirstPulse('Garage door');

  const { app } = await signInPhone(page, 'Android phone', EMPTY_ACCOUNT);
  await tapButton(app, 'Add gate');
  const display = page.getByLabel('Controller display');
  await chooseController(app, {
    waitForSetupCode: () => display.filter({ hasText: /\d{6}/ }).innerText(),
  });
  await enterGateDetails(app);
  await submitWifi(app, WIFI_NETWORK);
  await tapButton(app, 'Open Front gate');
  await expectFirstPulse('Gate');

  await expect(page.getByRole('img', { name: 'Done' })).toHaveCount(3);
});

test('a phrase opens the gate with the app closed, unless the phone is locked', async ({
  page,
  simulator,
  expectFirstPulse,
}) => {
  const { app, screen, panel } = await signInPhone(
    page,
    'iPhone',
    OWNER_ACCOUNT
  );
  await expect(getCard(app, 'Barn door')).toContainText('Nearby');
  await app.getByRole('link', { name: 'Barn door' }).click();
  await tapButton(app, 'Add to voice assistant');
  await expect(app.getByText('Once it is added, say')).toBeVisible();
  await tapButton(app, 'Add to voice assistant');
  const phraseButton = panel.getByRole('button', {
    name: 'Open Barn door with Gatepost',
  });
  await expect(phraseButton).toBeVisible();
  // The grants arrive after the gate list.
  await expect
    .poll(() =>
      JSON.stringify(
        readStoredDocument(simulator.phones[0], 'credentials') ?? {}
      )
    )
    .toContain('"grants"');
  await tapButton(panel, 'Close app');
  await expect(screen).toContainText('The app is closed');

  await panel.getByRole('switch', { name: 'Airplane' }).click();
  await panel.getByRole('switch', { name: 'Locked' }).click();
  await phraseButton.click();
  await expect(screen.getByRole('status')).toContainText(/unlock/i);
  await expect(page.getByLabel('Pulse count')).toHaveText('0');

  await panel.getByRole('switch', { name: 'Locked' }).click();
  await panel
    .getByLabel('Voice phrase')
    .fill('open the barn door with gatepost');
  await tapButton(panel, 'Say');
  await expectFirstPulse('Door');
  await expect(screen.getByRole('status')).toContainText('Barn door');

  await tapButton(screen, 'Close');
  await tapButton(screen, 'Gatepost');
  await expect(getCard(app, 'Front gate')).toBeVisible();
});

test('a share goes from one phone to the other, whose face prompt is answered', async ({
  page,
  expectFirstPulse,
}) => {
  const owner = await signInPhone(page, 'iPhone', OWNER_ACCOUNT);
  await owner.app.getByRole('link', { name: 'Front gate' }).click();
  await tapButton(owner.app, 'Share');
  await owner.app.getByRole('switch', { name: /^Guests confirm/ }).click();
  await tapButton(owner.app, 'New share');
  await owner.app.getByLabel('Label').fill('Sam');
  await tapButton(owner.app, 'Create link');
  await tapButton(owner.app, 'Copy link');
  const linkInput = getPhone(page, 'Android phone').panel.getByLabel('Link');
  await expect(async () => {
    await linkInput.press('ControlOrMeta+V');
    expect(await linkInput.inputValue()).toContain('/s#');
  }).toPass({ timeout: 20_000 });
  await tapButton(owner.app, 'Send link');
  await tapButton(owner.screen, 'Send to the Android phone');

  const guest = await signInPhone(page, 'Android phone', EMPTY_ACCOUNT);
  await tapButton(guest.app, 'Accept');
  await tapButton(guest.app, 'Done');
  await tapButton(guest.app, 'Open Front gate');
  await expect(guest.screen.getByRole('dialog')).toContainText('Front gate');
  await tapButton(guest.screen, 'Go to the home screen');
  await expect(guest.screen.getByRole('dialog')).toHaveCount(0);
  await tapButton(guest.screen, 'Gatepost');
  await tapButton(guest.app, 'Retry');
  await expect(guest.screen.getByRole('dialog')).toContainText('Front gate');
  await guest.panel.getByLabel('Voice phrase').fill('Open the shed');
  await tapButton(guest.panel, 'Say');
  await expect(page.getByLabel('Pulse count')).toHaveText('0');
  await tapButton(guest.screen, 'Show the right face');
  await expectFirstPulse('Gate');
});

test('Back on one phone leaves the other on its screen', async ({ page }) => {
  const first = await signInPhone(page, 'Android phone', EMPTY_ACCOUNT);
  await tapButton(first.app, 'Add gate');
  const second = await signInPhone(page, 'iPhone', OWNER_ACCOUNT);
  await second.app.getByRole('link', { name: 'Front gate' }).click();
  await expect(second.app.getByText('Firmware')).toBeVisible();

  await tapButton(first.app, 'Back');

  await expect(first.app.getByText('Add your first gate')).toBeVisible();
  await tapButton(second.app, 'Share');
  await expect(second.app.getByText('Not shared with anyone')).toBeVisible();
});

test('a reload keeps the session, and a second tab takes the phones over', async ({
  page,
}) => {
  const { app } = await signInPhone(page, 'iPhone', OWNER_ACCOUNT);
  await expect(getCard(app, 'Garage')).toBeVisible();
  await page.reload();
  await expect(getCard(app, 'Garage')).toContainText('Nearby');

  const secondPage = await page.context().newPage();
  await secondPage.goto(page.url());
  await expect(
    getCard(getPhone(secondPage, 'iPhone').app, 'Garage')
  ).toContainText('Nearby');
  await expect(
    app.getByText('This phone is open in another tab')
  ).toBeVisible();
});

test(
  'the page fits a laptop window and is accessible',
  { tag: '@accessibility' },
  async ({ page }) => {
    await expect(page.getByRole('region')).toHaveCount(6);
    for (const element of await page
      .getByRole('region')
      .or(page.getByRole('figure'))
      .all()) {
      await expect(element).toBeInViewport({ ratio: 0.99 });
    }
    await expectAccessible(page);
  }
);
