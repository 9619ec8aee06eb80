import { expect, type Page } from '@playwright/test';

import type { PhoneDriver } from './phone-driver.ts';
import { recordTexts, type ListTexts } from './record-texts.ts';
import { tapButton } from './screen-actions.ts';

export function recordOverlayTitles(page: Page): Promise<ListTexts> {
  return recordTexts(page, '[aria-modal] [role="heading"]');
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
  title: string | RegExp
): Promise<void> {
  await expect(page.getByRole('dialog').getByRole('heading')).toHaveText(title);
}
