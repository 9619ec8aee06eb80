import {
  chooseController,
  enterGateDetails,
  submitWifi,
} from './support/add-gate-actions.ts';
import {
  expect,
  saveScreenshots,
  test,
  WIFI_NETWORK,
} from './support/fixtures.ts';
import { expectTapOpens } from './support/open-overlay.ts';
import {
  closeDialog,
  getButton,
  getCard,
  getVisibleText,
  openMenuItem,
  tapButton,
} from './support/screen-actions.ts';

async function startAddGate(stack, phoneOptions, hardware) {
  const owner = await stack.addPhone(phoneOptions);
  const controller = await stack.addController(hardware);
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

test('a wrong setup code is refused at its own step, and a lockout counts down', async ({
  stack,
}) => {
  const { controller, page } = await startAddGate(stack);
  const codeField = page.getByLabel('Setup code');
  await tapButton(page, /^New controller/);
  const code = await controller.waitForSetupCode();

  const wrongCode = code === '000000' ? '000001' : '000000';
  for (let tryIndex = 0; tryIndex < 4; tryIndex += 1) {
    await codeField.fill(wrongCode);
    await expect(codeField).toHaveAccessibleDescription(/isn't the code/);
    await codeField.fill('0');
    await expect(page.getByRole('alert')).toHaveCount(0);
  }
  await codeField.fill(wrongCode);
  await expect(page.getByText(/Wait (30|2\d) seconds/)).toBeVisible();
  await saveScreenshots(page, 'add-gate-lockout');
  await expect(page.getByText(/Wait (2[0-7]|1\d) seconds/)).toBeVisible();

  await controller.setPower(false);
  await controller.setPower(true);
  const newCode = await controller.waitForSetupCode();
  await codeField.fill(`${newCode.slice(0, 3)} ${newCode.slice(3)}`);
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

test('a controller is chosen by its serial, and its label code needs a button press', async ({
  stack,
}) => {
  const otherController = await stack.addController();
  const { owner, controller, page } = await startAddGate(
    stack,
    {},
    { hasDisplay: false }
  );
  await expect(
    page.getByText(`Serial ends ${otherController.id.slice(-4)}`)
  ).toBeVisible();
  await saveScreenshots(page, 'add-gate-serials');
  await page.getByText(`Serial ends ${controller.id.slice(-4)}`).click();
  await expect(page.getByText('on the label')).toBeVisible();

  await page.getByLabel('Setup code').fill(controller.board.labelCode);
  await expect(page.getByRole('alert')).toContainText('within 10 minutes');
  controller.board.tapButton();
  await tapButton(page, 'Continue');
  await enterGateDetails(page);
  await tapButton(page, new RegExp(`^${WIFI_NETWORK.ssid}`));
  await page.keyboard.type(WIFI_NETWORK.password);
  await saveScreenshots(page, 'add-gate-networks');
  await tapButton(page, 'Finish');

  await expectGateOpens(owner, controller);
});

test('a claim that the server has not received finishes once the phone is online', async ({
  stack,
}) => {
  const { owner, page } = await reachWifiStep(stack);
  await owner.setResponseFault({
    routeName: 'createClaimTicket',
    isDelivered: true,
    nextFault: 'server_unreachable',
  });

  await tapButton(page, 'Finish without Wi-Fi');
  await expect(
    getVisibleText(page, 'Setup will finish by itself')
  ).toBeVisible();
  await saveScreenshots(page, 'add-gate-pending');
  await tapButton(page, 'Back');
  await expect(page.getByRole('group')).toContainText(
    'Setup will finish by itself'
  );
  await saveScreenshots(page, 'cards-pending-claim');

  await owner.setNetworkFault('none');
  await owner.restartApp();
  await expect(page.getByRole('group')).toHaveText([/^Front gateNearby/]);
});

test('a gate opens although the network ends with the response to Finish', async ({
  stack,
}) => {
  const { owner, controller, page } = await reachWifiStep(stack);
  await owner.setResponseFault({
    routeName: 'completeClaim',
    isDelivered: true,
    nextFault: 'server_unreachable',
  });

  await tapButton(page, 'Finish without Wi-Fi');

  await expectGateOpens(owner, controller);
});

test("a deleted place stays in the form, and another account's claim ends the setup at once", async ({
  stack,
}) => {
  const owner = await stack.addPhone();
  const otherOwner = await stack.addPhone();
  const controller = await stack.addController();
  const { page } = owner;
  const { place } = await owner.sendRequest('createPlace', {
    body: { name: 'Farm' },
  });
  await owner.synchronizeState();
  for (const phone of [owner, otherOwner]) {
    await phone.launchApp();
    await tapButton(phone.page, 'Add gate');
    await chooseController(phone.page, controller);
  }

  await owner.sendRequest('deletePlace', { params: { id: place.id } });
  await expect(page.getByLabel('Place', { exact: true })).toHaveValue('Farm');
  await enterGateDetails(otherOwner.page);
  await tapButton(otherOwner.page, 'Finish without Wi-Fi');

  await expect(page.getByRole('alert')).toContainText(
    'belongs to another account'
  );
  await expect(page.getByLabel('Step 1 of 4')).toBeVisible();
});

for (const [phoneZone, expectedZone] of [
  ['GMT+05:30', '+05:30'],
  ['Etc/Unknown', 'Asia/Kolkata'],
]) {
  test(`a phone in ${phoneZone} adds a gate in ${expectedZone}`, async ({
    stack,
  }) => {
    const owner = await stack.addPhone();
    const controller = await stack.addController();
    const { page } = owner;
    await owner.launchApp();
    await page.evaluate((timeZone) => {
      Intl.DateTimeFormat.prototype.resolvedOptions = () => ({ timeZone });
    }, phoneZone);
    await tapButton(page, 'Add gate');
    await chooseController(page, controller);
    await enterGateDetails(page);

    if (phoneZone === 'Etc/Unknown') {
      await expect(page.getByRole('alert')).toContainText('Choose a time zone');
      await saveScreenshots(page, 'add-gate-zone');
      await tapButton(page, /^Time zone/);
      await page.getByLabel('Search').fill('Delhi');
      await page.getByRole('radio', { name: 'Kolkata' }).click();
      await expect(page.getByRole('alert')).toHaveCount(0);
      await tapButton(page, 'Continue');
    }
    await tapButton(page, 'Finish without Wi-Fi');

    await expectGateOpens(owner, controller);
    expect((await owner.sendRequest('listGates')).gates).toMatchObject([
      { timeZone: expectedZone },
    ]);
  });
}
