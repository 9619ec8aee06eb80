import {
  addPagePhones,
  seedSimulator,
} from '@gatepost/dev-simulator/populate-simulator';
import type { FrameLocator, Locator, Page } from '@playwright/test';

import { test as baseTest, expect } from './fixtures.ts';
import { recordTexts } from './record-texts.ts';
import { tapButton } from './screen-actions.ts';

interface PagePhone {
  app: FrameLocator;
  screen: Locator;
  panel: Locator;
}

interface SimulatorPageFixtures {
  expectFirstPulse: (drawingName: string) => Promise<void>;
}

/** Its `page` shows the simulator page with the seed data. */
export const test = baseTest.extend<SimulatorPageFixtures>({
  async page({ simulator, openPage }, provide) {
    await seedSimulator(simulator);
    await addPagePhones(simulator);
    const page = await openPage({ viewport: { width: 1440, height: 790 } });
    await page.goto(simulator.url);
    await provide(page);
  },

  async expectFirstPulse({ page }, provide) {
    const listLabels = await recordTexts(page, '.gate-scene:not(.is-hidden)');
    await provide(async (drawingName) => {
      await expect.poll(listLabels).toContain(`${drawingName}, open`);
      await expect(page.getByLabel('Pulse count')).toHaveText('1');
    });
  },
});

export function getPhone(page: Page, deviceName: string): PagePhone {
  return {
    app: page.getByTitle(`Gatepost on the ${deviceName}`).contentFrame(),
    screen: page.getByRole('figure', { name: deviceName }),
    panel: page.getByRole('region', { name: deviceName }),
  };
}

export async function signInPhone(
  page: Page,
  deviceName: string,
  { email }: { email: string }
): Promise<PagePhone> {
  const phone = getPhone(page, deviceName);
  await phone.app.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await tapButton(phone.app, 'Send code');
  const code = await page
    .getByRole('region', { name: 'Inbox' })
    .getByRole('listitem')
    .filter({ hasText: email })
    .getByRole('button')
    .innerText();
  await phone.app.getByRole('textbox', { name: 'Code' }).fill(code);
  return phone;
}
