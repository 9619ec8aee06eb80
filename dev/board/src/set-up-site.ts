import { afterAll, afterEach, beforeAll, beforeEach } from '@jest/globals';
import { takePulseDurationsMs } from './board.ts';
import { startSite, type Site } from './site.ts';

/** Registers Jest's hooks. The result is filled before the file's first test. */
export function setUpSite(): Site {
  const site = {} as Site;
  beforeAll(async () => void Object.assign(site, await startSite()));
  beforeEach(async () => void (await takePulseDurationsMs()));
  afterEach(() => site.removePhones());
  afterAll(() => site.server.stopServer());
  return site;
}
