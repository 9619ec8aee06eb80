import { createGate } from '@gatepost/dev-server/fixtures';
import {
  REFUSAL_MESSAGE,
  startInMemoryApiServer,
} from '@gatepost/dev-server/in-memory/start-in-memory-server';

import { test as baseTest, expect } from './support/fixtures.ts';
import { expectOverlayTitle, expectTapOpens } from './support/open-overlay.ts';
import { getButton, getCard, tapButton } from './support/screen-actions.ts';

const test = baseTest.extend({
  async server({ simulator }, provide) {
    const server = await startInMemoryApiServer({ clock: simulator.clock });
    await provide(server);
    await server.stopServer();
  },
  async owner({ stack, server }, provide) {
    const owner = await stack.addPhone({ server });
    await createGate(server, owner);
    await owner.synchronizeState();
    await provide(owner);
  },
});

test('each sign-in step and the first load recover with Retry', async ({
  stack,
  server,
}) => {
  const { page, email, launchApp } = await stack.addPhone({
    server,
    isSignedIn: false,
  });
  const alert = page.getByRole('alert');
  await launchApp();

  server.setMode('refusing');
  await page.getByLabel('E-mail').fill(email);
  await tapButton(page, 'Send code');
  await expect(alert).toHaveText(REFUSAL_MESSAGE);
  server.setMode('down');
  await tapButton(page, 'Send code');
  await expect(alert).toContainText("Can't reach the server");

  server.setMode('down', ['verifySignInCode']);
  await tapButton(page, 'Retry');
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await page
    .getByLabel('Code', { exact: true })
    .fill(server.getSignInCode(email));
  await expect(alert).toContainText("Can't reach the server");

  server.setMode('refusing', ['listGates']);
  await tapButton(page, 'Retry');
  await page.getByLabel('Your name').fill('Olivia');
  await tapButton(page, 'Continue');
  await expect(alert).toContainText("Couldn't load your gates");
  await expect(page.getByText('Add your first gate')).toHaveCount(0);

  server.setMode('slow');
  await tapButton(page, 'Retry');
  await expect(
    page.getByRole('progressbar', { name: 'Loading' })
  ).toBeVisible();
  server.setMode('normal');
  await expect(page.getByText('Add your first gate')).toBeVisible();
});

test('a cold start reaches Open while the server answers nothing', async ({
  server,
  owner,
}) => {
  server.setMode('slow');
  await owner.launchApp();

  await tapButton(owner.page, 'Open Front gate');

  await expect(
    getButton(owner.page.getByRole('dialog'), 'Retry')
  ).toBeVisible();
  server.setMode('normal');
  await expectTapOpens(owner, 'Retry');
});

test('an unanswered open says that the gate may have opened', async ({
  server,
  owner,
}) => {
  server.setMode('slow', ['openGate']);
  await owner.launchApp();

  await tapButton(owner.page, 'Open Front gate');

  await expectOverlayTitle(owner, "Can't reach the server");
  await expect(owner.page.getByText('The gate may have opened')).toBeVisible();
});

test('a server that is down keeps the cached gates and the session', async ({
  server,
  owner,
}) => {
  const card = getCard(owner.page, 'Front gate');
  server.setMode('down');
  await owner.launchApp();
  await expect(owner.page.getByText("Can't reach the server")).toBeVisible();
  await expect(card).toContainText('Unreachable');

  await tapButton(owner.page, 'Open Front gate');
  await expectOverlayTitle(owner, "Can't reach the server");

  server.setMode('normal');
  await owner.restartApp();
  await expect(card).toContainText('Online');
});

test('a 403 shows its reason', async ({ server, owner }) => {
  server.setMode('refusing', ['openGate']);
  await owner.launchApp();

  await tapButton(owner.page, 'Open Front gate');

  await expectOverlayTitle(owner, 'Your access was removed');
  await expect(owner.page.getByText('The gate may have opened')).toHaveCount(0);
});
