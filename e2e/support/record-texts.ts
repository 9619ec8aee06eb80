import { expect, type Page } from '@playwright/test';

import { tapButton } from './screen-actions.ts';

export type ListTexts = () => Promise<string[]>;

/**
 * Records the label or text of each element that matches `selector` from now
 * on. Polling would miss content that a timer removes.
 */
export async function recordTexts(
  page: Page,
  selector: string
): Promise<ListTexts> {
  const textsHandle = await page.evaluateHandle((elementSelector) => {
    const texts: string[] = [];
    new MutationObserver(() => {
      document.querySelectorAll(elementSelector).forEach((element) => {
        const text = element.ariaLabel ?? element.textContent;
        if (text && text !== texts.at(-1)) texts.push(text);
      });
    }).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
      attributeFilter: ['aria-label'],
    });
    return texts;
  }, selector);
  return () => textsHandle.jsonValue();
}

export async function expectTapShowsToast(
  page: Page,
  buttonName: string | RegExp,
  expectedText: string
): Promise<void> {
  const listAlerts = await recordTexts(page, '[role="alert"]');
  await tapButton(page, buttonName);
  await expect
    .poll(listAlerts)
    .toContainEqual(expect.stringContaining(expectedText));
}
