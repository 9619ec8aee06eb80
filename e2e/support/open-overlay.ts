import { expect, type Page } from '@playwright/test';

import type { PhoneDriver } from './phone-driver.ts';
import { tapButton } from './screen-actions.ts';

/**
 * Returns a function that lists every title that the overlay has shown since.
 * Polling would miss a stage, or a success that has dismissed itself.
 */
export async function recordOverlayTitles(
  page: Page
): Promise<() => Promise<string[]>> {
  const titlesHandle = await page.evaluateHandle(() => {
    const titles: string[] = [];
    new MutationObserver(() => {
      const title = document.querySelector(
        '[aria-modal] [role="heading"]'
      )?.textContent;
      if (title && title !== titles.at(-1)) titles.push(title);
    }).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return titles;
  });
  return () => titlesHandle.jsonValue();
}

/** Taps a button, then waits for "Opened" and for the overlay to dismiss itself. */
export async function expectTapOpens(
  { page }: PhoneDriver,
  buttonName: string
): Promise<void> {
  const listTitles = await recordOverlayTitles(page);
  await tapButton(page, buttonName);
  await expect.poll(listTitles).toContain('Opened');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function expectOverlayTitle(
  { page }: PhoneDriver,
  title: string
): Promise<void> {
  await expect(page.getByRole('dialog').getByRole('heading')).toHaveText(title);
}
