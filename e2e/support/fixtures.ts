import { startTestServer } from '@gatepost/dev-server/start-test-server';
import { createSharedClock } from '@gatepost/dev-simulator/shared-clock';
import {
  startSimulator,
  type Simulator,
} from '@gatepost/dev-simulator/start-simulator';
import {
  test as baseTest,
  expect,
  type BrowserContext,
} from '@playwright/test';

import {
  createTestStack,
  type OpenPage,
  type TestStack,
} from './test-stack.ts';
import { watchContext } from './watch-context.ts';

export { WIFI_NETWORK } from '@gatepost/dev-simulator/seed-data';
export { expect } from '@playwright/test';
export {
  expectAccessible,
  saveScreenshots,
  setTextScale,
} from './screen-checks.ts';

interface Fixtures {
  /** Where the running clock starts. Override it with `test.use`. */
  startTime: string;
  simulator: Simulator;
  /** The test fails unless this is empty at its end. */
  pageProblems: string[];
  /** Opens a page in a browser context of its own. */
  openPage: OpenPage;
  stack: TestStack;
}

export const test = baseTest.extend<Fixtures>({
  // A Wednesday, on which London time equals UTC.
  startTime: ['2030-01-16T10:00:00Z', { option: true }],

  async simulator({ startTime }, provide) {
    const clock = createSharedClock(Date.parse(startTime) - Date.now());
    const server = await startTestServer({ clock });
    const simulator = await startSimulator({
      server,
      clock,
      getBundleDirectory: () => process.env.E2E_BUNDLE_DIRECTORY ?? '',
    });
    await provide(simulator);
    await simulator.stopSimulator().finally(server.stopServer);
  },

  async pageProblems({}, provide) {
    const problems: string[] = [];
    await provide(problems);
    expect(problems, 'page errors and foreign requests').toEqual([]);
  },

  async context({ context, pageProblems }, provide) {
    watchContext(context, pageProblems);
    await provide(context);
  },

  // It depends on `simulator` so that the pages close before their servers.
  async openPage({ browser, pageProblems, simulator: _simulator }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watchContext(context, pageProblems);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  async stack({ simulator, openPage }, provide) {
    await provide(await createTestStack(simulator, openPage));
  },
});
