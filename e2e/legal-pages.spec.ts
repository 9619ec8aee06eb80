import { expect, test } from './support/fixtures.ts';
import {
  checkScreen,
  getVisibleText,
  tapButton,
} from './support/screen-actions.ts';
import { PHONE_VIEWPORT } from './support/screen-checks.ts';

test('an account is deleted from the web, and its phone says so @accessibility', async ({
  stack,
  openPage,
}) => {
  const phone = await stack.addPhone();
  await phone.launchApp();
  const page = await openPage({ viewport: PHONE_VIEWPORT, bypassCSP: true });

  await page.goto(`${stack.server.url}/privacy`);
  await checkScreen(page, 'privacy', 'Privacy policy');
  await page.getByRole('link', { name: 'on this site' }).click();
  await checkScreen(page, 'delete-account-page', 'Delete your account');
  await page.getByLabel('E-mail address').fill(phone.email);
  await tapButton(page, 'Send code');
  await page.getByLabel('Code').fill('123');
  await tapButton(page, 'Delete my account');
  await checkScreen(page, 'delete-account-code', 'Enter all 20 characters');
  await page
    .getByLabel('Code')
    .fill(stack.server.inbox.listMessages().at(-1).longCode);
  await tapButton(page, 'Delete my account');

  await expect(page.getByRole('heading')).toHaveText('Account deleted');
  await expect(
    getVisibleText(phone.page, /account (was|has been) deleted/i)
  ).toBeVisible();
});
