import {
  chooseController,
  enterGateDetails,
  submitWifi,
} from './support/add-gate-actions.ts';
import { expect, test, WIFI_NETWORK } from './support/fixtures.ts';
import { expectTapOpens } from './support/open-overlay.ts';
import {
  closeDialog,
  getButton,
  getCard,
  getVisibleText,
  openMenuItem,
  tapButton,
} from './support/screen-actions.ts';

async function startAddGate(stack, phoneOptions) {
  const owner = await stack.addPhone(phoneOptions);
  const controller = await stack.addController();
  await owner.launchApp();
  await tapButton(owner.page, 'Add gate');
  return { owner, controller, page: owner.page };
}

async function reachWifiStep(stack) {
  const setup = await startAddGate(stack);
  await chooseController(setup.page, setup.controller);
  await enterGateDetails(setup.page);
  return setup;
}

async function expectGateOpens(owner, controller) {
  await expect(getVisibleText(owner.page, 'Firmware')).toBeVisible();
  await expectTapOpens(owner, 'Open Front gate');
  expect(controller.getPulseCount()).toBe(1);
  expect((await owner.sendRequest('listGates')).gates).toHaveLength(1);
}

for (const platform of ['ios', 'android']) {
  test(
    `a new gate appears under its place as Nearby on ${platform}`,
    { tag: '@acceptance-02' },
    async ({ stack }) => {
      const settings = { bluetoothPermission: 'undetermined' };
      const { owner, controller, page } = await startAddGate(stack, {
        platform,
        settings,
      });

      await tapButton(page, 'Allow Bluetooth');
      await expect(getButton(page, /^New controller/)).toContainText('signal');
      await chooseController(page, controller);
      await expect(page.getByText('open-only input')).toBeVisible();
      await enterGateDetails(page);
      await submitWifi(page, WIFI_NETWORK);

      await expectGateOpens(owner, controller);
      await tapButton(page, 'Back');
      await openMenuItem(owner, 'Home');
      await expect(page.getByRole('heading')).toHaveText('Home');
      await expect(getCard(page, 'Front gate')).toContainText('Nearby');
      await expect
        .poll(async () => (await owner.sendRequest('listGates')).gates)
        .toMatchObject([
          {
            placeName: 'Home',
            type: 'gate',
            relayMs: 1000,
            timeZone: 'Europe/London',
            online: true,
          },
        ]);
    }
  );
}

test('the type, the relay duration and a new place are saved', async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  await stack.addGate(owner);
  const controller = await stack.addController();
  const { page } = owner;
  const name = '<b>باب</b> & 🚜';
  await owner.launchApp();
  await tapButton(page, 'Add gate');
  await chooseController(page, controller);

  await tapButton(page, 'Place: Home');
  await page.getByRole('radio', { name: 'New place' }).click();
  await tapButton(page, 'Continue');
  await expect(page.getByText('Enter a name')).toHaveCount(2);
  await page.getByLabel('Gate name').fill(name);
  await page.getByLabel('New place name').fill('Farm');
  await page.getByRole('radio', { name: 'Door' }).click();
  await tapButton(page, 'Longer');
  await tapButton(page, 'Continue');
  await tapButton(page, 'Finish without Wi-Fi');

  await expect(page.getByRole('heading', { name })).toBeVisible();
  expect((await owner.sendRequest('listGates')).gates).toContainEqual(
    expect.objectContaining({
      name,
      placeName: 'Farm',
      type: 'door',
      relayMs: 2000,
      online: false,
    })
  );
});

test("another account's controller is refused", async ({ stack }) => {
  await stack.addGate(await stack.addPhone());
  const { page, launchApp } = await stack.addPhone();
  await launchApp();

  await tapButton(page, 'Add gate');
  await tapButton(page, /^Already set up/);

  await expect(
    page.getByText(
      'This controller belongs to another account; reset it with the button on the board.'
    )
  ).toBeVisible();
});

test('a wrong setup code is refused at its own step', async ({ stack }) => {
  const { controller, page } = await startAddGate(stack);
  const codeField = page.getByLabel('Setup code');
  await tapButton(page, /^New controller/);
  const code = await controller.waitForSetupCode();

  await codeField.fill(code === '000000' ? '000001' : '000000');
  await expect(codeField).toHaveAccessibleDescription(/isn't the code/);
  await codeField.fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByLabel('Gate name')).toBeVisible();
});

test('denied Bluetooth and airplane mode are explained', async ({ stack }) => {
  const { owner, page } = await startAddGate(stack, {
    settings: { bluetoothPermission: 'denied' },
  });
  await tapButton(page, 'Allow in Settings');
  await expect
    .poll(() => owner.listDeviceEvents('settings_opened'))
    .toHaveLength(1);

  await owner.updateSettings({
    bluetoothPermission: 'granted',
    isAirplaneMode: true,
  });
  await expect(
    page.getByText('Set the controller up where there is signal')
  ).toBeVisible();
  await expect(getButton(page, /^New controller/)).toBeDisabled();
});

test('each Wi-Fi failure has its own message and can be corrected', async ({
  stack,
}) => {
  const { owner, controller, page } = await reachWifiStep(stack);

  await submitWifi(page, { ...WIFI_NETWORK, password: 'incorrect' });
  await expect(page.getByText("The Wi-Fi password isn't right")).toBeVisible();
  await submitWifi(page, { ...WIFI_NETWORK, ssid: 'Jo’s' });
  await expect(page.getByText('This has a curly quote')).toBeVisible();
  await expect(page.getByText("can't see that network")).toBeVisible();
  await submitWifi(page, WIFI_NETWORK);

  await expectGateOpens(owner, controller);
});

test('setup can finish without Wi-Fi after Wi-Fi has failed', async ({
  stack,
}) => {
  const { owner, controller, page } = await reachWifiStep(stack);
  await submitWifi(page, { ...WIFI_NETWORK, password: 'incorrect' });
  await expect(page.getByText("The Wi-Fi password isn't right")).toBeVisible();

  await tapButton(page, 'Finish without Wi-Fi');
  await expectGateOpens(owner, controller);
});

test('a claim continues after the server or the controller was unreachable', async ({
  stack,
}) => {
  const { owner, controller, page } = await reachWifiStep(stack);

  await owner.setNetworkFault('server_unreachable');
  await tapButton(page, 'Finish without Wi-Fi');
  await expect(getVisibleText(page, "Can't reach the server")).toBeVisible();
  await owner.setNetworkFault('none');
  await owner.setRssi(null);
  await tapButton(page, 'Finish without Wi-Fi');
  await expect(page.getByText('Move closer and try again')).toBeVisible();
  await owner.setRssi(-60);
  await tapButton(page, 'Finish without Wi-Fi');

  await expectGateOpens(owner, controller);
});

test('a claim that only the controller stored resumes without a reset', async ({
  stack,
}) => {
  const { owner, controller, page } = await reachWifiStep(stack);
  owner.central.conditions.injectFault = () =>
    controller.board.getSnapshot().claim ? 'lose_request' : null;
  await tapButton(page, 'Finish without Wi-Fi');
  await expect(page.getByText('Move closer and try again')).toBeVisible();

  owner.central.conditions.injectFault = undefined;
  await owner.restartApp();
  await tapButton(page, 'Add gate');
  await tapButton(page, /^Already set up/);
  await enterGateDetails(page);
  await tapButton(page, 'Finish without Wi-Fi');

  await expectGateOpens(owner, controller);
});

test('a restarted controller asks for its new code and no input is lost', async ({
  stack,
}) => {
  const { owner, controller, page } = await reachWifiStep(stack);
  await controller.setPower(false);
  await controller.setPower(true);

  await submitWifi(page, WIFI_NETWORK);
  await expect(page.getByLabel('Setup code')).toBeVisible();
  await page.getByLabel('Setup code').fill(await controller.waitForSetupCode());
  await expect(page.getByLabel('Gate name')).toHaveValue('Front gate');
  await tapButton(page, 'Continue');
  await tapButton(page, 'Finish');

  await expectGateOpens(owner, controller);
});

test('leaving with a typed name asks first', async ({ stack }) => {
  const { page } = await reachWifiStep(stack);

  for (const stepNumber of [4, 3, 2, 1]) {
    await expect(page.getByLabel(`Step ${stepNumber} of 4`)).toBeVisible();
    await tapButton(page, 'Back');
  }
  await closeDialog(page, 'Discard');

  await expect(page.getByText('Add your first gate')).toBeVisible();
});
