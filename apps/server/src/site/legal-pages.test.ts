import { createApiCaller } from '@gatepost/dev-server/api-caller';
import {
  createRandomEmail,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import { createSharedGate } from '@gatepost/dev-server/shared-gate';
import { expect, test } from '@jest/globals';

const server = setUpTestServer({
  variables: {
    OPERATOR_NAME: 'Gates <& Sons>',
    OPERATOR_CONTACT: 'privacy@example.com',
  },
});

const submitForm = (body) =>
  createApiCaller(server.url).sendRequest('submitDeletionForm', { body });
const getLongCode = () => server.inbox.listMessages().at(-1).longCode;

test('the privacy page names the operator and the contact, as text', async () => {
  const page = await createApiCaller(server.url).sendRequest('getPrivacyPage');
  expect(page).toContain('Gates &lt;&amp; Sons&gt;');
  expect(page).toContain('privacy@example.com');
});

test('the mailed code deletes the account once, and no later account', async () => {
  const { owner, member } = await createSharedGate(server);
  const { email } = owner.user;
  await submitForm({ email: ` ${email.toUpperCase()} ` });
  const code = getLongCode();
  expect(await submitForm({ email, code: '0'.repeat(20) })).toContain(
    'That code isn'
  );
  expect(await owner.tryRequest('getAccount')).toEqual({ status: 200 });

  expect(await submitForm({ email, code: code.toLowerCase() })).toContain(
    'Account deleted'
  );
  expect(await submitForm({ email, code })).toContain('Account deleted');
  expect(await owner.tryRequest('getAccount')).toMatchObject({
    status: 401,
    code: 'account_deleted',
  });
  expect((await member.sendRequest('listGates')).gates).toEqual([]);

  server.clock.shiftTime(1);
  const newAccount = await signInAccount(server, { email });
  expect(await submitForm({ email, code })).toContain('That code has expired');
  expect(await newAccount.tryRequest('getAccount')).toEqual({ status: 200 });
});

test('sign-in codes and deletion codes are not interchangeable', async () => {
  const account = await signInAccount(server);
  const { email } = account.user;
  await account.sendRequest('requestSignInCode', { body: { email } });
  const signInCode = getLongCode();
  await submitForm({ email });

  expect(await submitForm({ email, code: signInCode })).toContain(
    'That code isn'
  );
  expect(
    await account.tryRequest('verifySignInCode', {
      body: {
        email,
        code: getLongCode(),
        devicePublicKey: account.device.publicKey,
        deviceName: 'Phone',
      },
    })
  ).toMatchObject({ code: 'code_incorrect' });
});

test('the form sends one mail, and does not reveal whether an account exists', async () => {
  const emails = [
    (await signInAccount(server)).user.email,
    createRandomEmail(),
  ];
  const mailCount = server.inbox.listMessages().length;
  const pages = await Array.fromAsync([...emails, ...emails], async (email) =>
    (await submitForm({ email })).replaceAll(email, '')
  );
  expect(new Set(pages).size).toBe(1);
  expect(server.inbox.listMessages()).toHaveLength(mailCount + 2);
});

test('an invalid address stays in its field, as text', async () => {
  const page = await submitForm({ email: '"><script>' });
  expect(page).toContain('value="&quot;&gt;&lt;script&gt;"');
  expect(page).toContain('Enter an e-mail address');
});
