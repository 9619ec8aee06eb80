import { createApiCaller } from '@gatepost/dev-server/api-caller';
import { createRandomSigner } from '@gatepost/dev-server/fixtures';
import { startSmtpInbox } from '@gatepost/dev-server/smtp-inbox';
import { startTestServer } from '@gatepost/dev-server/start-test-server';
import { encodeBase64Url } from '@gatepost/protocol';
import { expect, test } from '@jest/globals';

function delayReply(delayMs) {
  return (...parameters) => setTimeout(parameters.at(-1), delayMs);
}

test('with 4 to 6 s per SMTP reply, the response precedes the mail and its code works', async () => {
  const inbox = await startSmtpInbox(0, {
    onConnect: delayReply(4000),
    onMailFrom: delayReply(4000),
    onRcptTo: delayReply(6000),
  });
  const server = await startTestServer({ variables: { SMTP_URL: inbox.url } });
  try {
    const email = 'ada@example.com';
    const { sendRequest } = createApiCaller(server.url);
    await sendRequest('requestSignInCode', { body: { email } });
    expect(inbox.listMessages()).toEqual([]);

    const { user } = await sendRequest('verifySignInCode', {
      body: {
        email,
        code: await inbox.waitForCode(email),
        devicePublicKey: encodeBase64Url(createRandomSigner().publicKey),
        deviceName: 'Phone',
      },
    });
    expect(user.email).toBe(email);
  } finally {
    await server.stopServer();
    await inbox.stopInbox();
  }
});
