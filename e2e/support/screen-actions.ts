import {
  expect,
  type FrameLocator,
  type Locator,
  type Page,
} from '@playwright/test';

import type { PhoneDriver } from './phone-driver.ts';
import { expectAccessible, saveScreenshots } from './screen-checks.ts';

type Scope = Page | FrameLocator | Locator;

export function getButton(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Ignores the screens that the navigator keeps mounted below the current one. */
export function getVisibleText(scope: Scope, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true });
}

/** A gate, share or place card. */
export function getCard(page: Page, name: string): Locator {
  return page.getByRole('group', { name, exact: true });
}

export function tapButton(scope: Scope, name: string | RegExp): Promise<void> {
  return getButton(scope, name).click();
}

/** Taps a button of the open sheet or overlay. */
export function tapDialogButton(page: Page, name: string): Promise<void> {
  return tapButton(page.getByRole('dialog'), name);
}

/** Taps a button of the open sheet or overlay, and waits until it has closed. */
export async function closeDialog(
  page: Page,
  buttonName: string
): Promise<void> {
  await tapDialogButton(page, buttonName);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function openMenuItem(
  { page, launchApp }: PhoneDriver,
  name: string
): Promise<void> {
  await launchApp();
  await tapButton(page, 'Menu');
  await tapButton(page.getByRole('navigation'), name);
  await expect(page.getByRole('navigation')).toBeHidden();
}

/** Goes from Places to Gate detail, then taps each of `buttonNames`. */
export async function openGateScreen(
  { page, launchApp }: PhoneDriver,
  gate: { name: string },
  ...buttonNames: (string | RegExp)[]
): Promise<void> {
  await launchApp();
  await getCard(page, gate.name).getByRole('link').click();
  for (const buttonName of buttonNames) await tapButton(page, buttonName);
}

/** Answers the open picker with a date, a time, or both joined by "T". */
export async function pickDateTime(
  page: Page,
  platform: 'ios' | 'android',
  value: string
): Promise<void> {
  if (platform === 'ios') {
    await page.getByLabel(/picker$/).fill(value);
    return closeDialog(page, 'Done');
  }
  for (const part of value.split('T')) {
    await page
      .getByLabel(part.includes(':') ? 'Time picker' : 'Date picker')
      .fill(part);
    await tapButton(page, 'OK');
  }
}

/** Scrolls the list that contains `rows` until `target` has been mounted. */
export async function scrollUntilMounted(
  rows: Locator,
  target: Locator
): Promise<void> {
  await expect(async () => {
    await rows.first().evaluate((row) => {
      for (
        let element = row.parentElement;
        element;
        element = element.parentElement
      ) {
        if (getComputedStyle(element).overflowY === 'auto')
          element.scrollTop = element.scrollHeight;
      }
    });
    expect(await target.count()).toBe(1);
  }).toPass({ intervals: [50] });
}

/** Waits for `expectedText`, then saves screenshots and runs axe. */
export async function checkScreen(
  page: Page,
  screenshotName: string,
  expectedText: string | RegExp
): Promise<void> {
  await expect(getVisibleText(page, expectedText).first()).toBeInViewport();
  await saveScreenshots(page, screenshotName);
  await expectAccessible(page);
}
