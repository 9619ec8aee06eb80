import { expect, setTextScale, test } from './support/fixtures.ts';

function fetchHealthStatus(page) {
  return page.evaluate(() =>
    fetch('/api/health').then(
      ({ status }) => status,
      () => 'failed'
    )
  );
}

test('airplane mode fails requests and closes an open push socket', async ({
  stack,
}) => {
  const { page, launchApp, updateSettings } = await stack.addPhone();
  const pushSocketOpened = page.waitForEvent('websocket', (socket) =>
    socket.url().endsWith('/push')
  );
  const pushSocketReady = pushSocketOpened.then(async (socket) => {
    await socket.waitForEvent('framereceived');
    return socket;
  });
  await launchApp();
  const pushSocket = await pushSocketReady;
  expect(await fetchHealthStatus(page)).toBe(204);

  await updateSettings({ isAirplaneMode: true });
  expect(await fetchHealthStatus(page)).toBe('failed');
  await expect.poll(() => pushSocket.isClosed()).toBe(true);

  await updateSettings({ isAirplaneMode: false });
  expect(await fetchHealthStatus(page)).toBe(204);
});

test('an uncaught error and a foreign request are reported as problems', async ({
  openPage,
  pageProblems,
}) => {
  const page = await openPage();
  // The route answers inside the browser, so the request reaches no socket.
  await page.route('http://tracker.invalid/', (route) =>
    route.fulfill({ body: '' })
  );
  await page.goto('http://tracker.invalid/');
  await page.evaluate(() => void Promise.reject(new Error('unhandled')));

  await expect
    .poll(() => pageProblems)
    .toEqual([
      'request to a foreign host: http://tracker.invalid/',
      expect.stringMatching(/^uncaught error: .*unhandled/),
    ]);
  pageProblems.length = 0;
});

test('setTextScale enlarges text and inputs, and restores them', async ({
  stack,
}) => {
  const { page, launchApp } = await stack.addPhone({ isSignedIn: false });
  await launchApp();
  const locators = [page.getByText('Send code'), page.getByRole('textbox')];
  await expect(locators[0]).toBeVisible();

  for (const [scale, expectedSize] of [
    [2, '32px'],
    [1, '16px'],
  ]) {
    await setTextScale(page, scale);
    for (const locator of locators)
      await expect(locator).toHaveCSS('font-size', expectedSize);
  }
});

test('the app follows each scheme change while it renders', async ({
  stack,
}) => {
  const { page, launchApp } = await stack.addPhone({ isSignedIn: false });
  await launchApp();
  const title = page.getByText('Sign in to Gatepost');
  const lightColor = await title.evaluate(
    (element) => getComputedStyle(element).color
  );
  await page.getByLabel('E-mail').evaluate((input) => {
    setInterval(() => {
      // The prototype's setter bypasses React's record of the current value.
      Reflect.set(HTMLInputElement.prototype, 'value', Date.now(), input);
      input.dispatchEvent(new Event('input', { bubbles: true }));
    });
  });

  for (let index = 0; index < 10; index += 1) {
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(title).not.toHaveCSS('color', lightColor);
    await page.emulateMedia({ colorScheme: 'light' });
    await expect(title).toHaveCSS('color', lightColor);
  }
});
