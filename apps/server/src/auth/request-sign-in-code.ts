import { DAY_MS, HOUR_MS, MINUTE_MS } from '@gatepost/protocol';
import { createApiError } from '../core/errors.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import {
  consumeRateLimits,
  refundRateLimits,
  type RateLimit,
} from '../limits/rate-limits.ts';
import type { ServerContext } from '../core/server-context.ts';
import { isRecipientRejection, type Mail } from '../core/mailer.ts';
import { CODE_LIFETIME_MS, storeSignInCode } from './sign-in-codes.ts';
import { generateCode, hashWithServerKey } from '../core/tokens.ts';

function getRateLimits(
  { configuration }: ServerContext,
  email: string,
  clientAddress: string
): RateLimit[] {
  const emailHash = hashWithServerKey(configuration, email).toString('hex');
  return [
    { key: `code:${emailHash}`, maxCount: 5, windowMs: 10 * MINUTE_MS },
    // With 5 tries per code, this bounds guessing at 1 in 10,000 a day.
    { key: `code-day:${emailHash}`, maxCount: 20, windowMs: DAY_MS },
    {
      key: `code-client:${clientAddress}`,
      maxCount: configuration.signInCodesPerClientPerHour,
      windowMs: HOUR_MS,
    },
  ];
}

function formatDelay(delayMs: number): string {
  const format = new Intl.RelativeTimeFormat('en');
  return delayMs > HOUR_MS
    ? format.format(Math.ceil(delayMs / HOUR_MS), 'hour')
    : format.format(Math.ceil(delayMs / MINUTE_MS), 'minute');
}

function createCodeMail(address: string, code: string): Mail {
  return {
    address,
    subject: `${code} is your Gatepost sign-in code`,
    text: [
      `Your Gatepost sign-in code is ${code}.`,
      `Enter it in the app within ${CODE_LIFETIME_MS / MINUTE_MS} minutes. Don't give it to anyone: it lets them open your gates.`,
      "If you didn't ask for it, you can ignore this e-mail.",
    ].join('\n\n'),
  };
}

/** Never reads the users table, so it cannot reveal whether an account exists. */
export async function requestSignInCode(
  context: ServerContext,
  { body: { email }, clientAddress }: HandlerRequest<'requestSignInCode'>
): HandlerResult<'requestSignInCode'> {
  const limits = getRateLimits(context, email, clientAddress);
  const retryAfterMs = await consumeRateLimits(context, limits);
  if (retryAfterMs > 0) {
    throw createApiError('too_many_requests', {
      message: `Too many codes were requested. Try again ${formatDelay(retryAfterMs)}.`,
      retryAfterMs,
    });
  }

  const code = generateCode();
  try {
    await context.mailer.sendMail(createCodeMail(email, code));
  } catch (err) {
    context.logger.error({ err }, 'sign-in code could not be sent');
    if (isRecipientRejection(err)) throw createApiError('email_undeliverable');
    // Retries during an outage must not lock the user out afterwards.
    await refundRateLimits(context.database, limits);
    throw createApiError('mail_unavailable');
  }
  // Stored last, so an unsent code neither replaces a delivered one nor gives
  // guesses that no limit has counted.
  await storeSignInCode(context, { email, code });
}
