import { afterAll, beforeAll } from '@jest/globals';
import {
  createAdjustableClock,
  type AdjustableClock,
} from './adjustable-clock.ts';
import type { DevServerOptions } from './start-dev-server.ts';
import { startTestServer, type TestServer } from './start-test-server.ts';

/**
 * Runs one server, on an adjustable clock, for the current Jest file or
 * `describe` block. The result is filled in before the first test. Its jobs are
 * stopped, since their timers are real: a test calls the job that it needs.
 */
export function setUpTestServer(
  options: Pick<DevServerOptions, 'logger' | 'variables'> = {}
): TestServer & { clock: AdjustableClock } {
  const clock = createAdjustableClock(Date.UTC(2030, 0, 7, 12));
  const server = { clock } as TestServer & { clock: AdjustableClock };
  beforeAll(async () => {
    Object.assign(server, await startTestServer({ ...options, clock }));
    await server.stopJobs();
  });
  afterAll(() => server.stopServer?.());
  return server;
}
