import { timingSafeEqual } from 'node:crypto';
import type { ApiErrorCode } from '@gatepost/api-schema';
import { signInCodes, type Transaction } from '@gatepost/db';
import { MINUTE_MS } from '@gatepost/protocol';
import { eq } from 'drizzle-orm';
import type { Configuration } from '../core/configuration.ts';
import type { ServerContext } from '../core/server-context.ts';
import { hashWithServerKey } from '../core/tokens.ts';

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;

interface SignInCode {
  email: string;
  code: string;
}

function hashSignInCode(
  configuration: Configuration,
  { email, code }: SignInCode
): { emailHash: Buffer; codeHash: Buffer } {
  return {
    emailHash: hashWithServerKey(configuration, email),
    codeHash: hashWithServerKey(configuration, `${email} ${code}`),
  };
}

/** Replaces any earlier code of the same address. */
export async function storeSignInCode(
  { clock, configuration, database }: ServerContext,
  signInCode: SignInCode
): Promise<void> {
  const row = {
    ...hashSignInCode(configuration, signInCode),
    attemptCount: 0,
    expiresAt: new Date(clock.getTimeMs() + CODE_LIFETIME_MS),
  };
  await database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: row });
}

/**
 * Deletes the code and returns null if it matches. A refusal is returned, not
 * thrown, because the caller must commit the counted attempt.
 */
export async function consumeSignInCode(
  { clock, configuration }: ServerContext,
  transaction: Transaction,
  signInCode: SignInCode
): Promise<ApiErrorCode | null> {
  const { emailHash, codeHash } = hashSignInCode(configuration, signInCode);
  const isForEmail = eq(signInCodes.emailHash, emailHash);
  // The row lock makes concurrent attempts count one after another.
  const [row] = await transaction
    .select()
    .from(signInCodes)
    .where(isForEmail)
    .for('update');
  if (!row || row.expiresAt.getTime() <= clock.getTimeMs()) {
    return 'code_expired';
  }
  if (row.attemptCount >= MAX_ATTEMPT_COUNT) return 'code_attempts_exceeded';

  if (timingSafeEqual(codeHash, row.codeHash)) {
    await transaction.delete(signInCodes).where(isForEmail);
    return null;
  }
  await transaction
    .update(signInCodes)
    .set({ attemptCount: row.attemptCount + 1 })
    .where(isForEmail);
  return 'code_incorrect';
}
