import {
  addPagePhones,
  seedSimulator,
} from '@gatepost/dev-simulator/populate-simulator';
import {
  EMPTY_ACCOUNT,
  OWNER_ACCOUNT,
} from '@gatepost/dev-simulator/seed-data';

import {
  chooseController,
  enterGateDetails,
  submitWifi,
} from './support/add-gate-actions.ts';
import {
  test as baseTest,
  expect,
  expectAccessible,
  WIFI_NETWORK,
} from './support/fixtures.ts';
import { getCard, tapButton } from './support/screen-actions.ts';

const test = baseTest.extend({
  async page({ simulator, openPage }, provide) {
    await seedSimulator(simulator);
    await addPagePhones(simulator);
    const page = await openPage({ viewport: { width: 1440, height: 790 } });
    await page.goto(simulator.url);
    await provide(page);
  },
});

function getPhone(page, deviceName) {
  return {
    app: page.getByTitle(`Gatepost on the ${deviceName}`).contentFrame(),
    screen: page.getByRole('figure', { name: deviceName }),
    panel: page.getByRole('region', { name: deviceName }),
  };
}

async function signInPhone(page, deviceName, { email }) {
  const phone = getPhone(page, deviceName);
  await phone.app.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await tapButton(phone.app, 'Send code');
  const code = await page
    .getByRole('region', { name: 'Inbox' })
    .getByRole('listitem')
    .filter({ hasText: email })
    .getByRole('button')
    .innerText();
  await phone.app.getByRole('textbox', { name: 'Code' }).fill(code);
  return phone;
}

async function expectFirstPulse(page, drawingName) {
  await expect(
    page.getByRole('img', { name: `${drawingName}, open` })
  ).toBeVisible();
  await expect(page.getByLabel('Pulse count')).toHaveText('1');
}

test('a newcomer follows the guide', async ({ page }) => {
  const owner = await signInPhone(page, 'iPhone', OWNER_ACCOUNT);
  await expect(page.getByRole('img', { name: 'Gate, closed' })).toBeVisible();
  await tapButton(owner.app, 'Open Garage');
  await expectFirstPulse(page, 'Garage door');

  const { app } = await signInPhone(page, 'Android phone', EMPTY_ACCOUNT);
  await tapButton(app, 'Add gate');
  const display = page.getByLabel('Controller display');
  await chooseController(app, {
    waitForSetupCode: () => display.filter({ hasText: /\d{6}/ }).innerText(),
  });
  await enterGateDetails(app);
  await submitWifi(app, WIFI_NETWORK);
  await tapButton(app, 'Open Front gate');
  await expectFirstPulse(page, 'Gate');

  await expect(page.getByRole('img', { name: 'Done' })).toHaveCount(3);
});

test('a phrase opens the gate with the app closed, unless the phone is locked', async ({
  page,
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
  await expectFirstPulse(page, 'Door');
  await expect(screen.getByRole('status')).toContainText('Barn door');

  await tapButton(screen, 'Close');
  await tapButton(screen, 'Gatepost');
  await expect(getCard(app, 'Front gate')).toBeVisible();
});

test('a share goes from one phone to the other, whose face prompt is answered', async ({
  page,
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
  await expect(page.getByLabel('Pulse count')).toHaveText('0');
  await tapButton(guest.screen, 'Show the right face');
  await expectFirstPulse(page, 'Gate');
});

test('the distance, controller and clock controls take effect', async ({
  page,
  simulator,
}) => {
  const { app, panel } = await signInPhone(page, 'iPhone', OWNER_ACCOUNT);
  const card = getCard(app, 'Front gate');
  await expect(card).toContainText('Nearby');
  await panel.getByRole('slider').press('End');
  await expect(card).toContainText('Online');

  for (const name of ['Wi-Fi', 'Power']) {
    await page.getByRole('switch', { name }).click();
    await expect(card).toContainText('Unreachable');
    await page.getByRole('switch', { name }).click();
    await expect(card).toContainText('Online');
  }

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
  await expectFirstPulse(page, 'Gate');

  await tapButton(page, 'Press reset button');
  await tapButton(page, 'Add a new one');
  await expect(page.getByRole('button', { name: /^New/ })).toHaveCount(3);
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
