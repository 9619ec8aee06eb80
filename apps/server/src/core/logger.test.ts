import { createPendingShare } from '@gatepost/dev-server/fixtures';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import { createSharedGate } from '@gatepost/dev-server/shared-gate';
import { expect, test } from '@jest/globals';
import { sql } from 'drizzle-orm';
import { createLogger } from './logger.ts';

const lines = [];
const logger = createLogger('debug', { write: (line) => lines.push(line) });
const server = setUpTestServer({ logger });

test('logs hold no token, code, key or address, even for a failed statement', async () => {
  const { owner, member, gate } = await createSharedGate(server);
  const { token } = await createPendingShare(owner, gate.id);
  await member.sendRequest('acceptShare', { body: { token } });
  await fetch(`${server.url}/s/${token}?email=${owner.user.email}`);
  const email = 'ada@example.com';
  await owner.sendRequest('requestSignInCode', { body: { email } });
  const code = await server.inbox.waitForCode(email);
  await server.context.database.execute(
    sql`alter table users add constraint refuse_all check (false) not valid`
  );

  const outcome = await owner.tryRequest('verifySignInCode', {
    body: {
      email,
      code,
      devicePublicKey: owner.device.publicKey,
      deviceName: 'Phone',
    },
  });
  logger.error(
    { err: new Error(`550 <${email}>: unknown user`) },
    'mail failed'
  );

  expect(outcome).toMatchObject({ status: 500, code: 'internal_error' });
  expect(lines.map((line) => JSON.parse(line))).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        method: 'POST',
        route: '/gates/:id/shares',
        status: 201,
      }),
      expect.objectContaining({
        err: expect.objectContaining({
          message: expect.stringContaining('refuse_all'),
        }),
      }),
    ])
  );
  const log = lines.join('');
  const secrets = [
    token,
    email,
    owner.user.email,
    owner.sessionToken,
    owner.device.publicKey,
    server.signingKey,
  ];
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
});
