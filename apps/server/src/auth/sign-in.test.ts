import { createHash, randomUUID } from 'node:crypto';
import { users } from '@gatepost/db';
import { createApiCaller } from '@gatepost/dev-server/api-caller';
import {
  createRandomEmail,
  createRandomSigner,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import { dumpTables } from '@gatepost/dev-server/inspect-database';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import { encodeBase64Url, HOUR_MS, MINUTE_MS } from '@gatepost/protocol';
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

function listMessages(email) {
  return server.inbox.listMessages().filter(({ to }) => to === email);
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

test("a third party's requests and guesses never lock the mailbox's reader out", async () => {
  const email = createRandomEmail();
  for (let windowIndex = 0; windowIndex < 24 * 6; windowIndex += 1) {
    let outcome;
    do outcome = await requestCode(email);
    while (outcome.status === 204);
    expect(outcome).toMatchObject({ status: 429, code: 'code_already_sent' });

    if (windowIndex % 5 === 0) {
      await countOutcomes(5, () => verifyCode(email, '000000'));
      const { longCode } = listMessages(email).at(-1);
      expect(await verifyCode(email, longCode)).toEqual({ status: 200 });
    }
    server.clock.shiftTime(10 * MINUTE_MS);
  }

  expect(listMessages(email).filter(({ code }) => code)).toHaveLength(20);
  expect(listMessages(email)).toHaveLength(67);
});

test('a guess counts against every outstanding 6-digit code', async () => {
  const email = createRandomEmail();
  await countOutcomes(3, () => requestCode(email));
  await countOutcomes(5, () => verifyCode(email, '000000'));
  for (const { code } of listMessages(email)) {
    expect(await verifyCode(email, code)).toMatchObject({
      code: 'code_attempts_exceeded',
    });
  }
});

test('a second request leaves the first code valid', async () => {
  const email = createRandomEmail();
  await requestCode(email);
  await requestCode(email);
  expect(await verifyCode(email, listMessages(email)[0].code)).toEqual({
    status: 200,
  });
});

test('a long code works as pasted, once, and for 30 minutes', async () => {
  const email = createRandomEmail();
  await requestCode(email);
  await requestCode(email);
  const [firstMail, secondMail] = listMessages(email);
  const pastedCode = ` ${firstMail.longCode.toLowerCase().replaceAll('-', ' – ').replaceAll('0', 'o')}.\n`;

  expect(await verifyCode(email, pastedCode)).toEqual({ status: 200 });
  for (const usedCode of [firstMail.longCode, firstMail.code]) {
    expect(await verifyCode(email, usedCode)).toMatchObject({
      code: 'code_expired',
    });
  }
  server.clock.shiftTime(HOUR_MS / 2);
  expect(await verifyCode(email, secondMail.longCode)).toMatchObject({
    code: 'code_expired',
  });
});

test('repeated requests give one mail, one device and one session', async () => {
  const email = createRandomEmail();
  const { sendRequest } = createApiCaller(server.url);
  const request = {
    body: { email },
    headers: { 'Idempotency-Key': randomUUID() },
  };
  await sendRequest('requestSignInCode', request);
  await sendRequest('requestSignInCode', request);
  expect(listMessages(email)).toHaveLength(1);

  const body = {
    email,
    code: listMessages(email)[0].code,
    devicePublicKey: encodeBase64Url(createRandomSigner().publicKey),
    deviceName: 'Phone',
  };
  const [response, ...repeatedResponses] = await Promise.all(
    Array.from({ length: 3 }, () => sendRequest('verifySignInCode', { body }))
  );
  expect(repeatedResponses).toEqual([response, response]);

  const phone = createApiCaller(server.url, response.sessionToken);
  expect((await phone.sendRequest('listDevices')).devices).toHaveLength(1);
  await phone.sendRequest('endSession');
  expect(await phone.tryRequest('verifySignInCode', { body })).toMatchObject({
    code: 'code_expired',
  });
});

test('a second code with the same device key lists no second phone', async () => {
  const { user, deviceSigner, device } = await signInAccount(server);
  const otherPhone = await signInAccount(server, { email: user.email });
  const code = await server.createSignInCode(user.email);

  expect(await verifyCode(user.email, code, deviceSigner.publicKey)).toEqual({
    status: 200,
  });

  const { devices } = await otherPhone.sendRequest('listDevices');
  expect(new Set(devices.map(({ id }) => id))).toEqual(
    new Set([device.id, otherPhone.device.id])
  );
});

test.each([
  ['ann@bücher.example', 'ann@xn--bcher-kva.example'],
  ['bob@XN--BCHER-KVA.example', 'bob@BÜCHER.example'],
  ["ann.o'neil@example.com", 'ann.o’neil@example.com'],
])('%s and %s are one account', async (email, otherSpelling) => {
  const account = await signInAccount(server, { email: email.toLowerCase() });
  await requestCode(otherSpelling);
  const { code } = server.inbox.listMessages().at(-1);
  expect(await verifyCode(otherSpelling, code)).toEqual({ status: 200 });
  expect((await account.sendRequest('listDevices')).devices).toHaveLength(2);
});

test('accounts that are stored under either spelling stay reachable', async () => {
  const emails = [
    'eve@bücher.example',
    'eve@xn--bcher-kva.example',
    'max@xn--bcher-kva.example',
  ];
  const rows = await server.context.database
    .insert(users)
    .values(
      emails.map((email) => ({
        email,
        displayName: 'Eve',
        createdAt: new Date(0),
      }))
    )
    .returning();
  const getUserId = async (email) =>
    (await signInAccount(server, { email })).user.id;

  for (const { id, email } of rows) expect(await getUserId(email)).toBe(id);
  expect(await getUserId('max@bücher.example')).toBe(rows[2].id);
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
