import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const NARROW_VIEWPORT = { width: 320, height: 568 };

interface ScreenVariant {
  colorScheme: 'light' | 'dark';
  viewport: typeof PHONE_VIEWPORT;
  textScale: number;
}

const DEFAULT_VARIANT: ScreenVariant = {
  colorScheme: 'light',
  viewport: PHONE_VIEWPORT,
  textScale: 1,
};

const SCREEN_VARIANTS: Record<string, ScreenVariant> = {
  light: DEFAULT_VARIANT,
  dark: { ...DEFAULT_VARIANT, colorScheme: 'dark' },
  narrow: { ...DEFAULT_VARIANT, viewport: NARROW_VIEWPORT },
  'large-text': { ...DEFAULT_VARIANT, textScale: 2 },
};

/** Waits for fonts, finite CSS animations and React's pending renders. */
export async function waitForPaint(page: Page): Promise<void> {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 4; frameIndex++) {
      await new Promise(requestAnimationFrame);
    }
    await document.fonts.ready;
    await Promise.allSettled(
      document
        .getAnimations()
        .filter(({ effect }) => effect?.getTiming().iterations !== Infinity)
        .map((animation) => animation.finished)
    );
  });
}

/**
 * Scales the text now on screen as the system's text size setting does.
 * react-native-web has no such setting: its font sizes are fixed pixels.
 */
export async function setTextScale(page: Page, scale: number): Promise<void> {
  await page.evaluate((textScale) => {
    document.adoptedStyleSheets = [];
    if (textScale === 1) return;

    const sheet = new CSSStyleSheet();
    const elements = document.querySelectorAll<HTMLElement>(
      '[dir="auto"], [dir="auto"] span'
    );
    elements.forEach((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.textIndex = String(index);
      sheet.insertRule(`[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${textScale}) !important;
        line-height: calc(${lineHeight} * ${textScale}) !important;
      }`);
    });
    document.adoptedStyleSheets = [sheet];
  }, scale);
}

async function applyVariant(page: Page, variant: ScreenVariant): Promise<void> {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(variant.viewport);
  await setTextScale(page, variant.textScale);
  await waitForPaint(page);
}

/**
 * If SCREENSHOT_DIRECTORY is set, saves `<name>-<variant>.png` there for review:
 * light, dark, 320 px wide, and with 200% text.
 */
export async function saveScreenshots(page: Page, name: string): Promise<void> {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (!outputDirectory) return;
  for (const [variantName, variant] of Object.entries(SCREEN_VARIANTS)) {
    await applyVariant(page, variant);
    await page.screenshot({
      path: path.join(outputDirectory, `${name}-${variantName}.png`),
    });
  }
  await applyVariant(page, DEFAULT_VARIANT);
}

async function findViolations(page: Page): Promise<string[]> {
  // Legacy mode analyses in place instead of opening a second page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`)
    );
}

/** Fails on a serious or critical axe violation in either colour scheme. */
export async function expectAccessible(page: Page): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    // Polling outlasts a fade, during which contrast is too low.
    await expect
      .poll(() => findViolations(page), `axe, ${colorScheme} scheme`)
      .toEqual([]);
  }
}
