import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { createApiCaller } from '@gatepost/dev-server/api-caller';
import { createGate, signInAccount } from '@gatepost/dev-server/fixtures';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import {
  generateSigningKey,
  startDevServer,
} from '@gatepost/dev-server/start-dev-server';
import { startDatabaseProxy } from '@gatepost/dev-server/tcp-proxy';
import { describe, expect, test } from '@jest/globals';

const server = setUpTestServer();

function startProgram(path, args = [], variables = {}) {
  const env = {
    ...process.env,
    DATABASE_URL: server.databaseUrl,
    SMTP_URL: server.inbox.url,
    MAIL_FROM: 'sign-in@gatepost.test',
    PUBLIC_URL: server.url,
    SIGNING_KEY: server.signingKey,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    ...variables,
  };
  return spawn(
    process.execPath,
    [fileURLToPath(new URL(path, import.meta.url)), ...args],
    { env }
  );
}

async function runProgram(...args) {
  const child = startProgram(...args);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout: stdout.trim(), stderr: stderr.trim(), exitCode };
}

describe('the server', () => {
  test('serves from its environment, and exits cleanly on SIGTERM', async () => {
    const { sessionToken, user } = await signInAccount(server);
    const child = startProgram('main.ts');
    const exit = once(child, 'exit');
    try {
      const [line] = await once(createInterface(child.stdout), 'line');
      const caller = createApiCaller(
        `http://127.0.0.1:${JSON.parse(line).port}`,
        sessionToken
      );
      expect(await caller.tryRequest('checkReadiness')).toEqual({
        status: 204,
      });
      expect(await caller.sendRequest('getAccount')).toEqual({ user });
    } finally {
      child.kill('SIGTERM');
    }
    expect(await exit).toEqual([0, null]);
  });

  test('exits on SIGTERM while the database is unresponsive', async () => {
    const proxy = await startDatabaseProxy(server.databaseUrl);
    const child = startProgram('main.ts', [], { DATABASE_URL: proxy.url });
    try {
      await once(createInterface(child.stdout), 'line');
      proxy.setMode('freeze');
      child.kill('SIGTERM');
      expect(await once(child, 'exit')).toEqual([expect.any(Number), null]);
    } finally {
      child.kill('SIGKILL');
      await proxy.stopProxy();
    }
  });

  test.each([
    ['SIGNING_KEY is missing', () => ({ SIGNING_KEY: '' })],
    [
      'The database at DATABASE_URL',
      () => ({
        DATABASE_URL: server.databaseUrl.replace('gatepost_test', 'missing'),
      }),
    ],
    ['HOST and PORT', () => ({ PORT: String(server.port) })],
  ])(
    'exits with one line that starts with %j',
    async (expectedText, getVariables) => {
      expect(await runProgram('main.ts', [], getVariables())).toMatchObject({
        exitCode: 1,
        stderr: expect.stringMatching(`^${expectedText}.*$`),
      });
    }
  );
});

describe('the operator command', () => {
  test('generates a signing key without any configuration', async () => {
    const { stdout } = await runProgram(
      'operator/main.ts',
      ['generate-signing-key'],
      { DATABASE_URL: '', SIGNING_KEY: '' }
    );
    expect(stdout).toMatch(/^[\w-]{43}$/);
  });

  test('registers a controller, also with a key that starts with "-"', async () => {
    const key = `-${'A'.repeat(42)}`;
    const account = await signInAccount(server);

    expect(
      await runProgram('operator/main.ts', [
        'register-controller',
        'gp-0001',
        key,
        key,
      ])
    ).toMatchObject({ exitCode: 0 });
    expect(
      await account.sendRequest('getController', { params: { id: 'GP-0001' } })
    ).toMatchObject({ controller: { publicKey: key } });
  });

  test('refuses a small-order key', async () => {
    const key = 'A'.repeat(43);
    expect(
      await runProgram('operator/main.ts', [
        'register-controller',
        'GP-0002',
        key,
        key,
      ])
    ).toMatchObject({
      exitCode: 1,
      stderr: 'publicKey: is not a valid Ed25519 key',
    });
  });
});

describe('a changed SIGNING_KEY', () => {
  const originalServer = setUpTestServer();

  test('prevents start-up until the operator adopts it', async () => {
    await createGate(originalServer, await signInAccount(originalServer));
    const { databaseUrl } = originalServer;
    const signingKey = generateSigningKey();
    async function startAndStopServer() {
      await (await startDevServer({ databaseUrl, signingKey })).stopServer();
    }

    await expect(startAndStopServer()).rejects.toThrow('another SIGNING_KEY');
    expect(
      await runProgram('operator/main.ts', ['adopt-signing-key'], {
        DATABASE_URL: databaseUrl,
        SIGNING_KEY: signingKey,
      })
    ).toMatchObject({ exitCode: 0 });
    await expect(startAndStopServer()).resolves.toBeUndefined();
  });
});
