import { createHash } from 'node:crypto';
import { createApiCaller } from '@gatepost/dev-server/api-caller';
import {
  createRandomEmail,
  createRandomSigner,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import { dumpTables } from '@gatepost/dev-server/inspect-database';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import { encodeBase64Url, MINUTE_MS } from '@gatepost/protocol';
import { expect, test } from '@jest/globals';
import { createLogger } from '../core/logger.ts';

const server = setUpTestServer({ logger: createLogger('silent') });

function requestCode(email) {
  return createApiCaller(server.url).tryRequest('requestSignInCode', {
    body: { email },
  });
}

function verifyCode(email, code, publicKey = createRandomSigner().publicKey) {
  return createApiCaller(server.url).tryRequest('verifySignInCode', {
    body: {
      email,
      code,
      devicePublicKey: encodeBase64Url(publicKey),
      deviceName: 'Phone',
    },
  });
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

async function countOutcomes(requestCount, sendRequest) {
  const counts = {};
  for (const { code, status } of await Promise.all(
    Array.from({ length: requestCount }, sendRequest)
  )) {
    counts[code ?? status] = (counts[code ?? status] ?? 0) + 1;
  }
  return counts;
}

test('an address and a code work as people type them', async () => {
  const account = await signInAccount(server, { email: 'ada@example.com' });
  await requestCode(' Ada@Example.COM ');
  const code = await server.inbox.waitForCode('ada@example.com');
  const typedCode = [...code].map((digit) => '٠١٢٣٤٥٦٧٨٩'[digit]).join(' ');

  expect(await verifyCode('ADA @example.com', typedCode)).toEqual({
    status: 200,
  });
  expect((await account.sendRequest('listDevices')).devices).toHaveLength(2);
});

test('a code expires after 10 minutes', async () => {
  const emails = [createRandomEmail(), createRandomEmail()];
  const codes = await Promise.all(emails.map(server.createSignInCode));
  server.clock.shiftTime(10 * MINUTE_MS - 1);
  expect(await verifyCode(emails[0], codes[0])).toEqual({ status: 200 });
  server.clock.shiftTime(1);
  expect(await verifyCode(emails[1], codes[1])).toMatchObject({
    code: 'code_expired',
  });
});

test('the fifth try can still succeed', async () => {
  const email = createRandomEmail();
  const code = await server.createSignInCode(email);
  await countOutcomes(4, () => verifyCode(email, getWrongCode(code)));
  expect(await verifyCode(email, code)).toEqual({ status: 200 });
});

test('30 concurrent guesses get 5 tries', async () => {
  const email = createRandomEmail();
  const code = await server.createSignInCode(email);
  expect(
    await countOutcomes(30, () => verifyCode(email, getWrongCode(code)))
  ).toEqual({ code_incorrect: 5, code_attempts_exceeded: 25 });
  expect(await verifyCode(email, code)).toMatchObject({
    code: 'code_attempts_exceeded',
  });
});

test('concurrent uses of one code create one session', async () => {
  const email = createRandomEmail();
  const code = await server.createSignInCode(email);
  expect(await countOutcomes(10, () => verifyCode(email, code))).toEqual({
    200: 1,
    code_expired: 9,
  });
});

test('no response reveals whether an account exists', async () => {
  async function collectOutcomes(email) {
    const outcomes = [
      await verifyCode(email, '123456'),
      await requestCode(email),
    ];
    const code = await server.inbox.waitForCode(email);
    return [...outcomes, await verifyCode(email, getWrongCode(code))];
  }
  const { user } = await signInAccount(server);
  expect(await collectOutcomes(user.email)).toEqual(
    await collectOutcomes(createRandomEmail())
  );
});

test('an address gets 5 codes in 10 minutes and 20 in a day, refusals aside', async () => {
  const email = createRandomEmail();
  for (let windowIndex = 0; windowIndex < 4; windowIndex += 1) {
    expect(await countOutcomes(12, () => requestCode(email))).toEqual({
      204: 5,
      too_many_requests: 7,
    });
    server.clock.shiftTime(10 * MINUTE_MS);
  }
  expect(await requestCode(email.toUpperCase())).toMatchObject({
    status: 429,
    message: 'Too many codes were requested. Try again in 24 hours.',
  });
  expect(
    server.inbox.listMessages().filter(({ to }) => to === email)
  ).toHaveLength(20);
  expect(await requestCode(createRandomEmail())).toEqual({ status: 204 });
});

test.each([
  'a@example.com,b@example.com',
  'a@example.com\r\nBcc: b@example.com',
  'A <a@example.com>',
])('the address %j sends no mail', async (email) => {
  const messages = server.inbox.listMessages();
  expect(await requestCode(email)).toMatchObject({
    status: 400,
    message: expect.stringMatching(/^email: /),
  });
  expect(server.inbox.listMessages()).toEqual(messages);
});

test('an address that the SMTP server refuses is reported as such', async () => {
  expect(await requestCode('ada@example.invalid')).toMatchObject({
    status: 400,
    code: 'email_undeliverable',
  });
});

test('a small-order device key is refused without using up the code', async () => {
  const email = createRandomEmail();
  const code = await server.createSignInCode(email);
  expect(await verifyCode(email, code, new Uint8Array(32))).toMatchObject({
    status: 400,
    message: expect.stringMatching(/^devicePublicKey: /),
  });
  expect(await verifyCode(email, code)).toEqual({ status: 200 });
});

test('the database holds no code, session token or unverified address', async () => {
  const { sessionToken } = await signInAccount(server);
  const email = createRandomEmail();
  await requestCode(email);
  const code = await server.inbox.waitForCode(email);

  const dump = await dumpTables(server.context.database);

  for (const secret of [sessionToken, email, code]) {
    expect(dump).not.toContain(`${secret}"`);
    expect(dump).not.toContain(Buffer.from(secret).toString('hex'));
  }
  expect(dump).not.toContain(createHash('sha256').update(code).digest('hex'));
  expect(dump).toContain(
    createHash('sha256').update(sessionToken).digest('hex')
  );
});
