import { expect, test } from './support/fixtures.ts';
import { expectTapOpens } from './support/open-overlay.ts';
import {
  checkScreen,
  getButton,
  getCard,
  getVisibleText,
  tapButton,
  tapDialogButton,
} from './support/screen-actions.ts';

async function requestCode({ page, email }, stack, typedEmail = email) {
  await page.getByLabel('E-mail').fill(typedEmail);
  await tapButton(page, 'Send code');
  return stack.server.inbox.waitForCode(email);
}

async function enterName(page, name) {
  await page.getByLabel('Your name').fill(name);
  await tapButton(page, 'Continue');
}

test(
  'a new account is asked to add its first gate',
  { tag: '@acceptance-01' },
  async ({ stack }) => {
    const phone = await stack.addPhone({ isSignedIn: false });
    const { page } = phone;
    await phone.launchApp();

    await page
      .getByLabel('Code', { exact: true })
      .fill(await requestCode(phone, stack));
    await enterName(page, 'Olivia');

    await expect(page.getByText('Add your first gate')).toBeVisible();
    await expect(getButton(page, 'Add gate')).toBeVisible();
    expect((await phone.sendRequest('getAccount')).user.displayName).toBe(
      'Olivia'
    );
  }
);

test('an address and a code work as people type them, and across a restart', async ({
  stack,
}) => {
  const phone = await stack.addPhone({ isSignedIn: false });
  const { page } = phone;
  await phone.launchApp();

  await page.getByLabel('E-mail').fill('olivia');
  await tapButton(page, 'Send code');
  await expect(page.getByLabel('E-mail')).toHaveAccessibleDescription(
    /Enter an e-mail address/
  );
  expect(phone.countRequests('requestSignInCode')).toBe(0);

  const code = await requestCode(
    phone,
    stack,
    ` ${phone.email.toUpperCase()} `
  );
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await phone.restartApp();
  const arabicCode = code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
  await page
    .getByLabel('Code', { exact: true })
    .fill(`${arabicCode.slice(0, 3)} ${arabicCode.slice(3)}`);
  await expect(page.getByLabel('Your name')).toBeVisible();

  await phone.restartApp();
  await expect(page.getByLabel('Your name')).toBeVisible();
});

test('a phone that loses its signal before its first grants says so', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  await stack.addGate(owner, { hasWifi: false });
  const phone = await stack.addPhone({ email: owner.email, isSignedIn: false });
  const { page } = phone;
  await page.route('**/grants/refresh', (route) => route.abort());
  await phone.launchApp();
  const code = await requestCode(phone, stack);
  await page.getByLabel('Code', { exact: true }).fill(code);
  await expect(getButton(page, 'Open Front gate')).toBeVisible();
  await phone.updateSettings({ isAirplaneMode: true });

  await checkScreen(page, 'card-grant-missing', "Offline access isn't ready");
  await tapButton(page, 'Open Front gate');
  await checkScreen(page, 'open-grant-missing', "hasn't downloaded it yet");

  await tapDialogButton(page, 'Close');
  await page.unrouteAll();
  await phone.updateSettings({ isAirplaneMode: false });
  await expect(getCard(page, 'Front gate')).not.toContainText('Offline access');
});

test('a wrong or expired code is explained, and a new code works', async ({
  stack,
}) => {
  const phone = await stack.addPhone({ isSignedIn: false });
  const codeField = phone.page.getByLabel('Code', { exact: true });
  await phone.launchApp();
  const code = await requestCode(phone, stack);

  await codeField.fill(code === '000000' ? '000001' : '000000');
  await expect(codeField).toHaveAccessibleDescription(/isn't right/);
  expect(phone.countRequests('verifySignInCode')).toBe(1);
  await checkScreen(phone.page, 'sign-in-wrong-code', /isn't right/);
  await codeField.click({ position: { x: 20, y: 20 } });
  await phone.page.keyboard.type('42');
  await expect(phone.page.getByTestId('code-cell')).toHaveText([
    '4',
    '2',
    '',
    '',
    '',
    '',
  ]);
  await expect(codeField).toHaveAccessibleDescription('');

  await stack.advanceClock(11 * 60_000);
  await codeField.fill(code);
  await expect(codeField).toHaveAccessibleDescription(/has expired/);

  await tapButton(phone.page, 'Send a new code');
  await expect(codeField).toHaveValue('');
  await codeField.fill(await stack.server.inbox.waitForCode(phone.email));
  await expect(phone.page.getByLabel('Your name')).toBeVisible();
});

test('a long code works when pasted into either field', async ({ stack }) => {
  const phone = await stack.addPhone({ isSignedIn: false });
  const { page } = phone;
  await phone.launchApp();
  await requestCode(phone, stack);
  const { longCode } = stack.server.inbox.listMessages().at(-1);

  await page
    .getByLabel('Code', { exact: true })
    .fill('ABCDE-12345-ABCDE-12345');
  await expect(
    page.getByRole('textbox', { name: 'Long code' })
  ).toHaveAccessibleDescription(/isn't right/);
  await checkScreen(page, 'sign-in-long-code', /isn't right/);
  await phone.updateSettings({ clipboardText: ` ${longCode.toLowerCase()}\n` });
  await tapButton(page, 'Paste');

  await expect(page.getByLabel('Your name')).toBeVisible();
});

test('a share link is held through a restart and sign-in', async ({
  stack,
}) => {
  const gate = await stack.addGate(await stack.addPhone());
  const guest = await stack.addPhone({ isSignedIn: false });
  const { page } = guest;

  await guest.openLink((await gate.createShare()).link);
  await expect(page.getByText('Someone shared a gate with you')).toBeVisible();
  await guest.restartApp();
  await page
    .getByLabel('Code', { exact: true })
    .fill(await requestCode(guest, stack));
  await enterName(page, 'Gabriel');

  await tapButton(page, 'Accept');
  await expect(
    getVisibleText(page, 'Front gate is under Shared with me')
  ).toBeVisible();
});

test('after a restore from a backup, a new sign-in restores the gates', async ({
  stack,
}) => {
  const owner = await stack.addPhone({ platform: 'android' });
  const gate = await stack.addGate(owner);
  await owner.restoreFromBackup();
  await owner.launchApp();

  await expect(
    owner.page.getByText('Sign in again to get your gates back')
  ).toBeVisible();
  await owner.page
    .getByLabel('Code', { exact: true })
    .fill(await requestCode(owner, stack));

  await expectTapOpens(owner, 'Open Front gate');
  expect(gate.getPulseCount()).toBe(1);
});
