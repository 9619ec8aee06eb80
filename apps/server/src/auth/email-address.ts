import { domainToASCII, domainToUnicode } from 'node:url';
import { FIELD_MESSAGES } from '@gatepost/api-schema';
import { users, type Executor, type UserRow } from '@gatepost/db';
import { desc, eq, inArray } from 'drizzle-orm';
import { createFieldError } from '../core/errors.ts';

function convertDomain(
  email: string,
  convertName: (domain: string) => string
): string {
  const domainIndex = email.indexOf('@') + 1;
  const domain = convertName(email.slice(domainIndex));
  if (domain === '')
    throw createFieldError('email', FIELD_MESSAGES.emailInvalid);
  return email.slice(0, domainIndex) + domain;
}

/** Gives the Unicode and the Punycode spelling of a domain the same result. */
export function canonicalizeEmail(email: string): string {
  return convertDomain(email, domainToUnicode);
}

/**
 * A stored address can have either spelling, and one mailbox can have an
 * account under each. The exact spelling is preferred, so both stay reachable.
 * It takes the account's lock.
 */
export async function findUserByEmail(
  executor: Executor,
  email: string
): Promise<UserRow | undefined> {
  const spellings = [
    email,
    canonicalizeEmail(email),
    convertDomain(email, domainToASCII),
  ];
  const [user] = await executor
    .select()
    .from(users)
    .where(inArray(users.email, spellings))
    .orderBy(desc(eq(users.email, email)), users.createdAt)
    .limit(1)
    .for('no key update');
  return user;
}
