import { queuedMails, users, type Executor } from '@gatepost/db';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@gatepost/protocol';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { isRecipientRejection, type Mail } from '../core/mailer.ts';
import { startPeriodicTask, type PeriodicTask } from '../core/periodic-task.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';

const POLL_INTERVAL_MS = 5 * SECOND_MS;
/** Longer than any delivery, so it is also the sending instance's lease. */
const FIRST_RETRY_DELAY_MS = 2 * MINUTE_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;
const MAIL_LIFETIME_MS = 3 * DAY_MS;

type MailContext = Pick<
  ServerContext,
  'clock' | 'configuration' | 'database' | 'logger' | 'mailer'
>;

export interface UserMail extends Pick<Mail, 'subject' | 'text'> {
  userId: string;
}

interface LeasedMail extends Pick<Mail, 'subject' | 'text'> {
  id: string;
  /** Null once the account is deleted. */
  address: string | null;
}

/** Each mail is sent after `executor` commits, by whichever instance is running. */
export async function enqueueMails(
  executor: Executor,
  mails: UserMail[],
  now: Date
): Promise<void> {
  if (mails.length === 0) return;
  const expiresAt = new Date(now.getTime() + MAIL_LIFETIME_MS);
  // One parameter for all rows, since a statement has at most 65,535.
  await executor.execute(sql`
    insert into ${queuedMails} (user_id, subject, text, next_attempt_at, expires_at)
    select "userId", subject, text, ${now}, ${expiresAt}
    from json_to_recordset(${JSON.stringify(mails)})
      as ("userId" uuid, subject text, text text)`);
}

/** Schedules the retry first, so that a crash during delivery loses no mail. */
async function leaseDueMail(
  context: MailContext
): Promise<LeasedMail | undefined> {
  const { database } = context;
  const { id, userId, subject, text, attemptCount, nextAttemptAt, expiresAt } =
    queuedMails;
  const now = getCurrentDate(context);
  const dueId = database
    .select({ id })
    .from(queuedMails)
    .where(and(lte(nextAttemptAt, now), gt(expiresAt, now)))
    .orderBy(nextAttemptAt)
    .limit(1)
    .for('update', { skipLocked: true });
  const retryDelayMs = sql`least(${FIRST_RETRY_DELAY_MS} * 2 ^ ${attemptCount}, ${MAX_RETRY_DELAY_MS})`;
  const [mail] = await database
    .update(queuedMails)
    .set({
      attemptCount: sql`${attemptCount} + 1`,
      nextAttemptAt: sql`${now}::timestamptz + ${retryDelayMs} * interval '1 millisecond'`,
    })
    .from(users)
    .where(and(eq(id, dueId), eq(users.id, userId)))
    .returning({ id, subject, text, address: users.email });
  return mail;
}

/** Sends until no mail is due. Rejects at the first failure that a retry can fix. */
export async function sendQueuedMails(
  context: MailContext,
  signal?: AbortSignal
): Promise<void> {
  const { configuration, database, logger, mailer } = context;
  const { hostname } = new URL(configuration.publicUrl);
  while (!signal?.aborted) {
    const mail = await leaseDueMail(context);
    if (!mail) return;
    const { id, address, ...content } = mail;
    try {
      if (address !== null)
        await mailer.sendMail({
          ...content,
          address,
          messageId: `<${id}@${hostname}>`,
        });
    } catch (err) {
      if (!isRecipientRejection(err)) throw err;
      logger.warn({ err }, 'queued mail was refused permanently');
    }
    await database.delete(queuedMails).where(eq(queuedMails.id, id));
  }
}

export function startMailSender(context: MailContext): PeriodicTask {
  return startPeriodicTask(context, {
    name: 'mail queue',
    intervalMs: POLL_INTERVAL_MS,
    runTask: (signal) => sendQueuedMails(context, signal),
  });
}
