import { signInCodes } from '@gatepost/db';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@gatepost/protocol';
import { and, eq, gt } from 'drizzle-orm';
import { createApiError } from '../core/errors.ts';
import { isRecipientRejection, type Mail } from '../core/mailer.ts';
import type { ServerContext } from '../core/server-context.ts';
import {
  consumeRateLimits,
  refundRateLimits,
  type RateLimit,
} from '../limits/rate-limits.ts';
import { canonicalizeEmail } from './email-address.ts';
import {
  hashInScope,
  LONG_CODE_LIFETIME_MS,
  storeCodes,
  type CodeScope,
} from './mailed-codes.ts';

/** Below the app's request timeout of 15 s. */
const RESPONSE_DEADLINE_MS = 8 * SECOND_MS;
/** A repeat after this time gets new codes, since the first are about to expire. */
const REPEAT_WINDOW_MS = 5 * MINUTE_MS;

export type CodeMailContext = Pick<
  ServerContext,
  'clock' | 'configuration' | 'database' | 'logger' | 'mailer'
>;

export interface CodeMail extends Pick<Mail, 'subject' | 'text'> {
  codes: string[];
  /** Counted per scope. */
  limits: RateLimit[];
}

interface CodeMailRequest {
  scope: CodeScope;
  /** Secret and unpredictable; a repeated request has the same one. */
  mailId: string;
  clientAddress: string;
  /** The first one within its limits is sent. */
  candidates: CodeMail[];
}

function formatDelay(delayMs: number): string {
  return new Intl.RelativeTimeFormat('en').format(
    Math.ceil(delayMs / MINUTE_MS),
    'minute'
  );
}

async function isRepeatedRequest(
  { clock, configuration, database }: CodeMailContext,
  { scope, mailId }: CodeMailRequest
): Promise<boolean> {
  const minExpiresAt = new Date(
    clock.getTimeMs() + LONG_CODE_LIFETIME_MS - REPEAT_WINDOW_MS
  );
  const codeCount = await database.$count(
    signInCodes,
    and(
      eq(signInCodes.emailHash, hashInScope(configuration, scope)),
      eq(signInCodes.mailId, mailId),
      gt(signInCodes.expiresAt, minExpiresAt)
    )
  );
  return codeCount > 0;
}

/** Returns the candidate that was counted, with every limit that counted it. */
async function selectMail(
  context: CodeMailContext,
  { scope, clientAddress, candidates }: CodeMailRequest
): Promise<CodeMail> {
  const { configuration, database } = context;
  const scopeHash = hashInScope(configuration, scope).toString('hex');
  const clientLimit = {
    key: `code-client:${clientAddress}`,
    maxCount: configuration.signInCodesPerClientPerHour,
    windowMs: HOUR_MS,
  };
  const clientDelayMs = await consumeRateLimits(context, [clientLimit]);
  if (clientDelayMs > 0) {
    throw createApiError('too_many_requests', {
      message: `Too many codes were requested from this network. Try again ${formatDelay(clientDelayMs)}.`,
      retryAfterMs: clientDelayMs,
    });
  }

  let retryAfterMs = Infinity;
  for (const candidate of candidates) {
    const limits = candidate.limits.map((limit) => ({
      ...limit,
      key: `${limit.key}:${scopeHash}`,
    }));
    const delayMs = await consumeRateLimits(context, limits);
    if (delayMs === 0)
      return { ...candidate, limits: [...limits, clientLimit] };
    retryAfterMs = Math.min(retryAfterMs, delayMs);
  }
  await refundRateLimits(database, [clientLimit]);
  throw createApiError('code_already_sent', {
    message: `We've already sent a code to this address. Use the long code in the newest e-mail, or ask again ${formatDelay(retryAfterMs)}.`,
    retryAfterMs,
  });
}

/** A delivery that outlasts the deadline continues, and counts as successful. */
async function deliverMail(
  { clock, logger, mailer }: CodeMailContext,
  mail: Mail
): Promise<void> {
  const delivery = mailer.sendMail(mail);
  delivery.catch((err: unknown) =>
    logger.error({ err }, 'sign-in code could not be sent')
  );
  const deadline = Promise.withResolvers<void>();
  const cancelTimer = clock.setTimer(deadline.resolve, RESPONSE_DEADLINE_MS);
  await Promise.race([delivery, deadline.promise]).finally(cancelTimer);
}

/** Never reads the users table, so it cannot reveal whether an account exists. */
export async function sendCodeMail(
  context: CodeMailContext,
  request: CodeMailRequest
): Promise<void> {
  if (await isRepeatedRequest(context, request)) return;
  const { scope, mailId } = request;
  const { subject, text, codes, limits } = await selectMail(context, request);
  try {
    await deliverMail(context, {
      address: canonicalizeEmail(scope.email),
      subject,
      text,
    });
  } catch (error) {
    if (isRecipientRejection(error))
      throw createApiError('email_undeliverable');
    // Retries during an outage must not lock the user out afterwards.
    await refundRateLimits(context.database, limits);
    throw createApiError('mail_unavailable');
  }
  // Stored last, so that an unsent code gives no guesses that no limit counted.
  await storeCodes(context, scope, { mailId, codes });
}
