import { queuedMails } from '@gatepost/db';
import { signInAccount } from '@gatepost/dev-server/fixtures';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import { DAY_MS, MINUTE_MS } from '@gatepost/protocol';
import { expect, test } from '@jest/globals';
import { createLogger } from '../core/logger.ts';
import { enqueueMails, sendQueuedMails } from './mail-queue.ts';

const server = setUpTestServer({ logger: createLogger('silent') });

function createSender(offsetMs = 0, overrides = {}) {
  const clock = {
    ...server.clock,
    getTimeMs: () => server.clock.getTimeMs() + offsetMs,
  };
  return { ...server.context, clock, ...overrides };
}

async function enqueueMail(email, subject = 'Subject') {
  const account = await signInAccount(server, { email });
  const { database, clock } = server.context;
  await enqueueMails(
    database,
    [{ userId: account.user.id, subject, text: 'Text' }],
    new Date(clock.getTimeMs())
  );
  return account;
}

const listRecipients = () => server.inbox.listMessages().map(({ to }) => to);

test('a mail outlasts an SMTP outage, and concurrent senders deliver it once', async () => {
  await enqueueMail('ada@example.com', 'Gate\r\nBcc: eve@example.com');
  const mailer = { sendMail: () => Promise.reject(new Error('ECONNREFUSED')) };
  await expect(sendQueuedMails(createSender(0, { mailer }))).rejects.toThrow(
    'ECONNREFUSED'
  );
  await sendQueuedMails(createSender(MINUTE_MS));
  expect(listRecipients()).toEqual([]);

  await Promise.all(
    [1, 2, 3].map(() => sendQueuedMails(createSender(2 * MINUTE_MS)))
  );
  await sendQueuedMails(createSender(DAY_MS));
  expect(listRecipients()).toEqual(['ada@example.com']);
});

test('a refused address or a deleted account blocks no other mail', async () => {
  const recipientCount = listRecipients().length;
  await enqueueMail('bob@example.invalid');
  await (await enqueueMail('cleo@example.com')).sendRequest('deleteAccount');
  await enqueueMail('dan@example.com');

  await sendQueuedMails(createSender());

  expect(listRecipients().slice(recipientCount)).toEqual(['dan@example.com']);
  expect(await server.context.database.$count(queuedMails)).toBe(0);
});
