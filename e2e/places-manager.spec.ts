import { expect, test } from './support/fixtures.ts';
import { expectTapShowsToast } from './support/record-texts.ts';
import {
  closeDialog,
  getButton,
  getCard,
  getVisibleText,
  openMenuItem,
  tapButton,
} from './support/screen-actions.ts';

async function listPlaceNames(phone) {
  return (await phone.sendRequest('listPlaces')).places.map(({ name }) => name);
}

test('places are created, renamed and reordered', async ({ stack }) => {
  const owner = await stack.addPhone();
  const { page } = owner;
  const cards = page.getByRole('group');
  await openMenuItem(owner, 'Manage places');
  await expect(getVisibleText(page, 'No places yet')).toBeVisible();

  for (const name of ['Home', 'Office', 'Farm']) {
    await tapButton(page, 'New place');
    await expect(page.getByLabel('Place name')).toBeFocused();
    await page.keyboard.type(name);
    await closeDialog(page, 'Save');
  }
  await tapButton(page, 'Edit Office');
  await page.getByLabel('Place name').fill('Workshop');
  await closeDialog(page, 'Save');
  await tapButton(page, 'Move Farm up');
  await expect(cards).toHaveText([/^Home/, /^Farm/, /^Workshop/]);
  await tapButton(page, 'Move Home down');

  await expect
    .poll(() => listPlaceNames(owner))
    .toEqual(['Farm', 'Home', 'Workshop']);
  await expect(getButton(page, 'Move Farm up')).toBeDisabled();
  await tapButton(page, 'Menu');
  await expect(page.getByRole('navigation')).toContainText('FarmHomeWorkshop');
});

test('a place can be deleted only when it is empty', async ({ stack }) => {
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner);
  const { page } = owner;
  const { place } = await owner.sendRequest('createPlace', {
    body: { name: 'Farm' },
  });
  await openMenuItem(owner, 'Manage places');
  await tapButton(page, 'Edit Home');
  await expect(getButton(page, 'Delete place')).toBeDisabled();

  await gate.updateSettings({ placeId: place.id });
  await closeDialog(page, 'Delete place');

  await expect(page.getByRole('group')).toHaveText(['Farm1 gate']);
  expect(await listPlaceNames(owner)).toEqual(['Farm']);
});

test('a refused name stays in its sheet, and a failed move is undone', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const { page } = owner;
  const nameField = page.getByLabel('Place name');
  for (const name of ['Home', 'Farm'])
    await owner.sendRequest('createPlace', { body: { name } });
  await openMenuItem(owner, 'Manage places');
  await expect(getCard(page, 'Farm')).toBeVisible();
  await tapButton(page, 'New place');

  for (const [name, expectedMessage] of [
    ['   ', 'Enter a name'],
    ['x'.repeat(31), 'Use at most 30 characters'],
    ['all gates', 'The menu already uses this name. Choose another'],
    ['HOME', 'You already have a place with this name.'],
  ]) {
    await nameField.fill(name);
    await nameField.press('Enter');
    await expect(page.getByRole('alert')).toHaveText(expectedMessage);
  }
  await page.mouse.click(200, 20);
  await page.keyboard.press('Escape');
  await expect(nameField).toHaveValue('HOME');
  await nameField.fill('Homestead');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await closeDialog(page, 'Cancel');

  await owner.updateSettings({ isAirplaneMode: true });
  await expectTapShowsToast(page, 'Move Farm up', "The order wasn't saved");
  await expect(page.getByRole('group')).toHaveText([/^Home/, /^Farm/]);
});
