import type { WifiCredentials } from '@gatepost/protocol';
import type { Page } from '@playwright/test';

import type { ControllerDriver } from './gate-driver.ts';
import { tapButton } from './screen-actions.ts';

export async function chooseController(
  page: Page,
  controller: ControllerDriver
): Promise<void> {
  await tapButton(page, /^New controller/);
  await page.getByLabel('Setup code').fill(await controller.waitForSetupCode());
}

/** For an account that has no place yet. */
export async function enterGateDetails(page: Page): Promise<void> {
  await page.getByLabel('Gate name').fill('Front gate');
  await page.getByLabel('Place', { exact: true }).fill('Home');
  await tapButton(page, 'Continue');
}

export async function submitWifi(
  page: Page,
  { ssid, password }: WifiCredentials
): Promise<void> {
  await page.getByLabel('Network name').fill(ssid);
  await page.getByLabel('Wi-Fi password').fill(password);
  await tapButton(page, 'Finish');
}
