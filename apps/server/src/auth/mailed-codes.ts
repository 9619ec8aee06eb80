import { randomInt, timingSafeEqual } from 'node:crypto';
import {
  LONG_CODE_ALPHABET,
  LONG_CODE_LENGTH,
  type ApiErrorCode,
} from '@gatepost/api-schema';
import { signInCodes, type Transaction } from '@gatepost/db';
import { MINUTE_MS } from '@gatepost/protocol';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Configuration } from '../core/configuration.ts';
import type { ServerContext } from '../core/server-context.ts';
import { hashWithServerKey } from '../core/tokens.ts';
import { canonicalizeEmail } from './email-address.ts';

export const SHORT_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const LONG_CODE_LIFETIME_MS = 30 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;

type CodeRow = typeof signInCodes.$inferSelect;
type CodeRefusal = Extract<
  ApiErrorCode,
  'code_incorrect' | 'code_expired' | 'code_attempts_exceeded'
>;

/** A code proves access to a mailbox for one purpose only. */
export interface CodeScope {
  purpose: 'sign_in' | 'delete_account';
  email: string;
}

export function generateShortCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

export function generateLongCode(): string {
  return Array.from({ length: LONG_CODE_LENGTH }, () =>
    LONG_CODE_ALPHABET.charAt(randomInt(LONG_CODE_ALPHABET.length))
  ).join('');
}

export function formatLongCode(code: string): string {
  return code.replace(/.{5}(?=.)/g, '$&-');
}

function isLongCode(code: string): boolean {
  return code.length === LONG_CODE_LENGTH;
}

/** Without `code`, the hash identifies the scope. */
export function hashInScope(
  configuration: Configuration,
  { purpose, email }: CodeScope,
  code?: string
): Buffer {
  const parts = [
    purpose === 'delete_account' && purpose,
    canonicalizeEmail(email),
    code,
  ];
  return hashWithServerKey(configuration, parts.filter(Boolean).join(' '));
}

/** The codes of earlier mails stay valid. */
export async function storeCodes(
  {
    clock,
    configuration,
    database,
  }: Pick<ServerContext, 'clock' | 'configuration' | 'database'>,
  scope: CodeScope,
  { mailId, codes }: { mailId: string; codes: string[] }
): Promise<void> {
  await database
    .insert(signInCodes)
    .values(
      codes.map((code) => ({
        emailHash: hashInScope(configuration, scope),
        codeHash: hashInScope(configuration, scope, code),
        mailId,
        attemptCount: isLongCode(code) ? null : 0,
        expiresAt: new Date(
          clock.getTimeMs() +
            (isLongCode(code) ? LONG_CODE_LIFETIME_MS : SHORT_CODE_LIFETIME_MS)
        ),
      }))
    )
    .onConflictDoNothing();
}

/**
 * Returns the row of `code`, locked. A refusal is returned, not thrown, because
 * the caller must commit the counted attempt. A wrong 6-digit code counts
 * against every 6-digit code of the address, since it was a guess at each.
 */
export async function findCode(
  { clock, configuration }: Pick<ServerContext, 'clock' | 'configuration'>,
  transaction: Transaction,
  scope: CodeScope,
  code: string
): Promise<CodeRow | CodeRefusal> {
  const isInScope = eq(
    signInCodes.emailHash,
    hashInScope(configuration, scope)
  );
  // The row locks make concurrent attempts count one after another.
  const rows = await transaction
    .select()
    .from(signInCodes)
    .where(isInScope)
    .orderBy(signInCodes.codeHash)
    .for('update');
  const currentRows = rows.filter(
    ({ attemptCount, expiresAt }) =>
      (attemptCount === null) === isLongCode(code) &&
      expiresAt.getTime() > clock.getTimeMs()
  );
  const usableRows = currentRows.filter(
    ({ attemptCount }) => (attemptCount ?? 0) < MAX_ATTEMPT_COUNT
  );
  const codeHash = hashInScope(configuration, scope, code);
  const matchingRow = usableRows.find((row) =>
    timingSafeEqual(codeHash, row.codeHash)
  );
  if (matchingRow) return matchingRow;

  if (!isLongCode(code)) {
    await transaction
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
      .where(and(isInScope, lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT)));
  }
  const isUnused = ({ deviceId }: CodeRow): boolean => deviceId === null;
  if (usableRows.some(isUnused)) return 'code_incorrect';
  return currentRows.some(isUnused) ? 'code_attempts_exceeded' : 'code_expired';
}
