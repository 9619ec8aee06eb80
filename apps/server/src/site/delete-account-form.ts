import {
  API_ERRORS,
  emailSchema,
  FIELD_MESSAGES,
  LONG_CODE_LENGTH,
  signInCodeSchema,
} from '@gatepost/api-schema';
import { MINUTE_MS } from '@gatepost/protocol';
import { eraseAccount } from '../account/delete-account.ts';
import { findUserByEmail } from '../auth/email-address.ts';
import {
  findCode,
  formatLongCode,
  generateLongCode,
  LONG_CODE_LIFETIME_MS,
} from '../auth/mailed-codes.ts';
import { sendCodeMail, type CodeMailContext } from '../auth/send-code-mail.ts';
import { HttpError } from '../core/errors.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import type { SigningDependencies } from '../policies/issue-policies.ts';
import {
  renderCodeStep,
  renderCompletion,
  renderEmailStep,
} from './deletion-pages.ts';

const MAIL_LIMIT = {
  key: 'code-deletion',
  maxCount: 1,
  windowMs: LONG_CODE_LIFETIME_MS,
};

type DeletionContext = CodeMailContext & SigningDependencies;

async function sendDeletionCode(
  context: DeletionContext,
  email: string,
  clientAddress: string
): Promise<string> {
  const code = generateLongCode();
  const mail = {
    limits: [MAIL_LIMIT],
    codes: [code],
    subject: 'Confirm the deletion of your Gatepost account',
    text: [
      `To delete your Gatepost account and its gates, paste this code into the deletion page within ${LONG_CODE_LIFETIME_MS / MINUTE_MS} minutes:`,
      formatLongCode(code),
      "If you didn't ask for this, ignore this e-mail and nothing will change. Don't give the code to anyone.",
    ].join('\n\n'),
  };
  try {
    await sendCodeMail(context, {
      scope: { purpose: 'delete_account', email },
      mailId: crypto.randomUUID(),
      clientAddress,
      candidates: [mail],
    });
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    if (error.body.code !== 'code_already_sent')
      return renderEmailStep(email, error.message);
  }
  return renderCodeStep(email);
}

/** A repeat succeeds, and never deletes an account that is newer than the code. */
function confirmDeletion(
  context: DeletionContext,
  email: string,
  code: string
): Promise<string> {
  return context.database.transaction(async (transaction) => {
    const codeRow = await findCode(
      context,
      transaction,
      { purpose: 'delete_account', email },
      code
    );
    if (typeof codeRow === 'string')
      return renderCodeStep(email, API_ERRORS[codeRow].message);

    const user = await findUserByEmail(transaction, email);
    const issuedAtMs = codeRow.expiresAt.getTime() - LONG_CODE_LIFETIME_MS;
    if (user && user.createdAt.getTime() > issuedAtMs)
      return renderCodeStep(email, API_ERRORS.code_expired.message);
    if (user) await eraseAccount(context, transaction, user.id);
    return renderCompletion(email);
  });
}

export async function submitDeletionForm(
  context: DeletionContext,
  { body, clientAddress }: HandlerRequest<'submitDeletionForm'>
): HandlerResult<'submitDeletionForm'> {
  const email = emailSchema.safeParse(body.email).data;
  if (email === undefined)
    return renderEmailStep(body.email, FIELD_MESSAGES.emailInvalid);
  if (body.code === undefined)
    return sendDeletionCode(context, email, clientAddress);

  const code = signInCodeSchema.safeParse(body.code).data;
  return code?.length === LONG_CODE_LENGTH
    ? confirmDeletion(context, email, code)
    : renderCodeStep(email, FIELD_MESSAGES.longCodeInvalid);
}
