import { signInAccount } from '@gatepost/dev-server/fixtures';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import { expect, jest, test } from '@jest/globals';
import { authenticateSession } from './sessions.ts';
import { createToken } from './tokens.ts';

const server = setUpTestServer();

test('concurrent tokens share one statement, and each gets its own session', async () => {
  const first = await signInAccount(server);
  const second = await signInAccount(server);
  const querySpy = jest.spyOn(server.context.database.$client, 'query');

  const sessions = await Promise.all(
    [
      second.sessionToken,
      createToken(),
      first.sessionToken,
      second.sessionToken,
    ].map((token) => authenticateSession(server.context, token))
  );

  expect(sessions.map((session) => session?.deviceId)).toEqual([
    second.device.id,
    undefined,
    first.device.id,
    second.device.id,
  ]);
  expect(
    querySpy.mock.calls.filter(([{ name }]) => name === 'select_sessions')
  ).toHaveLength(1);
});
