import {
  expect,
  expectAccessible,
  saveScreenshots,
  test,
} from './support/fixtures.ts';
import {
  getCard,
  getVisibleText,
  tapButton,
} from './support/screen-actions.ts';

test(
  'two links tapped while signed out are both offered, and a truncated one gets a message',
  { tag: '@sharing' },
  async ({ stack }) => {
    const owner = await stack.addPhone();
    const guest = await stack.addPhone({ isSignedIn: false });
    const { page } = guest;
    const links = [];
    for (const name of ['Front gate', 'Garage'])
      links.push(
        (await (await stack.addGate(owner, { name })).createShare()).link
      );

    await guest.openLink(links[0].slice(0, -5));
    await expect(getVisibleText(page, 'It may be incomplete')).toBeVisible();
    await tapButton(page, 'Close');
    await guest.openLink(links[0]);
    await guest.openLink(links[1].replace('#', '%23'));
    await page.getByLabel('E-mail').fill(guest.email);
    await tapButton(page, 'Send code');
    await page
      .getByLabel('Code', { exact: true })
      .fill(await stack.server.inbox.waitForCode(guest.email));
    await page.getByLabel('Your name').fill('Gabriel');
    await tapButton(page, 'Continue');

    for (const name of ['Garage', 'Front gate']) {
      await expect(page.getByRole('heading', { name })).toBeVisible();
      await tapButton(page, 'Accept');
      await tapButton(page, 'Done');
    }
    for (const name of ['Garage', 'Front gate'])
      await expect(getCard(page, name)).toBeVisible();
  }
);

test(
  'the landing page of an encoded link copies the original link',
  { tag: '@sharing' },
  async ({ stack, openPage }) => {
    const owner = await stack.addPhone();
    const { link } = await (await stack.addGate(owner)).createShare();
    const page = await openPage({
      permissions: ['clipboard-read', 'clipboard-write'],
    });

    await page.goto(link.replace('#', '%23'));
    await tapButton(page, 'Copy link');

    await expect(page.getByRole('button')).toHaveText('Link copied');
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
      link
    );
    expect(
      await page.evaluate(async () =>
        [...(await document.fonts.ready)].map(
          ({ family, status }) => `${family} ${status}`
        )
      )
    ).toEqual(['Cairo loaded', 'Cairo loaded']);
    await expect(page.getByText('Add a shared gate')).toBeVisible();
    await expect(page.getByText('This link is incomplete')).toBeHidden();
    await saveScreenshots(page, 'landing-page');
    await expectAccessible(page);
  }
);
