import { DAY_MS, MINUTE_MS } from '@gatepost/protocol';
import { deriveUuid } from '../core/derive-uuid.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import {
  formatLongCode,
  generateLongCode,
  generateShortCode,
  LONG_CODE_LIFETIME_MS,
  SHORT_CODE_LIFETIME_MS,
} from './mailed-codes.ts';
import {
  sendCodeMail,
  type CodeMail,
  type CodeMailContext,
} from './send-code-mail.ts';

const BURST_LIMIT = { key: 'code', maxCount: 5, windowMs: 10 * MINUTE_MS };
/** With 5 tries per 6-digit code, this bounds guessing at 1 in 10,000 a day. */
const SHORT_CODE_LIMIT = { key: 'code-day', maxCount: 20, windowMs: DAY_MS };
/**
 * The window equals the code's lifetime. So whenever a request is refused, the
 * mailbox holds a valid long code, whoever asked for it.
 */
const LONG_CODE_LIMIT = {
  key: 'code-long',
  maxCount: 1,
  windowMs: LONG_CODE_LIFETIME_MS,
};

const WARNING_TEXT =
  "Don't give a code to anyone: it lets them open your gates. If you didn't ask for it, you can ignore this e-mail.";

function createCandidateMails(): CodeMail[] {
  const shortCode = generateShortCode();
  const longCode = generateLongCode();
  const longCodeText = `paste this long code into the app within ${LONG_CODE_LIFETIME_MS / MINUTE_MS} minutes:\n\n${formatLongCode(longCode)}`;
  return [
    {
      limits: [BURST_LIMIT, SHORT_CODE_LIMIT],
      codes: [shortCode, longCode],
      subject: `${shortCode} is your Gatepost sign-in code`,
      text: [
        `Your Gatepost sign-in code is ${shortCode}.`,
        `Enter it in the app within ${SHORT_CODE_LIFETIME_MS / MINUTE_MS} minutes. If it is refused, ${longCodeText}`,
        WARNING_TEXT,
      ].join('\n\n'),
    },
    {
      limits: [BURST_LIMIT, LONG_CODE_LIMIT],
      codes: [longCode],
      subject: 'Your Gatepost sign-in code',
      text: [
        `Many codes were requested for this address today, so 6-digit codes are paused. To sign in, ${longCodeText}`,
        WARNING_TEXT,
      ].join('\n\n'),
    },
  ];
}

export async function requestSignInCode(
  context: CodeMailContext,
  {
    body: { email },
    clientAddress,
    idempotencyKey,
  }: HandlerRequest<'requestSignInCode'>
): HandlerResult<'requestSignInCode'> {
  await sendCodeMail(context, {
    scope: { purpose: 'sign_in', email },
    mailId: deriveUuid(email, idempotencyKey),
    clientAddress,
    candidates: createCandidateMails(),
  });
}
