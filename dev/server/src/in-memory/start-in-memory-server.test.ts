import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { createAdjustableClock } from '../adjustable-clock.ts';
import { createGate, signInAccount } from '../fixtures.ts';
import { signOpenRequest } from '../realtime/gate-fixtures.ts';
import {
  REFUSAL_MESSAGE,
  startInMemoryApiServer,
} from './start-in-memory-server.ts';

let clock;
let server;
let account;

beforeEach(async () => {
  clock = createAdjustableClock();
  server = await startInMemoryApiServer({ clock });
  account = await signInAccount(server, { displayName: 'Ada' });
});
afterEach(() => server.stopServer());

test('mode slow holds the chosen routes until the mode changes', async () => {
  server.setMode('slow', ['updateAccount']);
  const update = account.sendRequest('updateAccount', {
    body: { displayName: 'Grace' },
  });
  while (server.listRequests().lastIndexOf('updateAccount') < 2) {
    await account.sendRequest('checkHealth');
  }
  expect((await account.sendRequest('getAccount')).user.displayName).toBe(
    'Ada'
  );

  server.setMode('normal');
  expect((await update).user.displayName).toBe('Grace');
});

test('mode down gives no response', async () => {
  server.setMode('down');
  await expect(account.tryRequest('checkHealth')).rejects.toThrow(
    'fetch failed'
  );
  server.setMode('normal');
  expect(await account.tryRequest('checkHealth')).toEqual({ status: 204 });
});

test('mode refusing answers 403 and stays reachable', async () => {
  server.setMode('refusing');
  expect(await account.tryRequest('listGates')).toMatchObject({
    status: 403,
    message: REFUSAL_MESSAGE,
  });
  expect(await account.tryRequest('checkHealth')).toEqual({ status: 204 });
});

test('an open is idempotent, rate-limited and logged', async () => {
  const gate = await createGate(server, account);
  const input = signOpenRequest(account, gate.id, clock.getTimeMs());

  expect(await account.sendRequest('openGate', input)).toEqual({
    result: 'opened',
  });
  expect(await account.sendRequest('openGate', input)).toEqual({
    result: 'opened',
  });
  expect(
    await account.tryRequest(
      'openGate',
      signOpenRequest(account, gate.id, clock.getTimeMs())
    )
  ).toMatchObject({ status: 429 });
  expect(
    await account.sendRequest('listEvents', { params: input.params })
  ).toMatchObject({
    events: [{ id: input.body.requestId, method: 'internet' }],
  });
});

test('an open succeeds if the clock advances during the request', async () => {
  const gate = await createGate(server, account);
  let timeMs = clock.getTimeMs();
  const input = signOpenRequest(account, gate.id, timeMs);
  jest.spyOn(clock, 'getTimeMs').mockImplementation(() => (timeMs += 1));

  expect(await account.sendRequest('openGate', input)).toEqual({
    result: 'opened',
  });
});
