import type { User } from '@gatepost/api-schema';
import { getOnlyRow, users, type UserRow } from '@gatepost/db';
import { eq } from 'drizzle-orm';
import { runAccountTransaction } from '../core/sessions.ts';
import { createApiError } from '../core/errors.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import { publishPushMessages } from '../push/publish-push-message.ts';
import type { ServerContext } from '../core/server-context.ts';

export function serializeUser(user: UserRow): User {
  // The account was deleted after this request was authenticated.
  if (user.email === null) throw createApiError('session_ended');
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    needsDisplayName: user.needsDisplayName,
    wantsExpiryReminder: user.wantsExpiryReminder,
    createdAt: user.createdAt.toISOString(),
  };
}

export async function getAccount(
  { database }: Pick<ServerContext, 'database'>,
  { session }: HandlerRequest<'getAccount'>
): HandlerResult<'getAccount'> {
  const user = await database
    .select()
    .from(users)
    .where(eq(users.id, session.userId))
    .then(getOnlyRow);
  return { user: serializeUser(user) };
}

export function updateAccount(
  context: Pick<ServerContext, 'database'>,
  { session, body }: HandlerRequest<'updateAccount'>
): HandlerResult<'updateAccount'> {
  return runAccountTransaction(context, session, async (transaction) => {
    const user = await transaction
      .update(users)
      .set({ ...body, ...(body.displayName && { needsDisplayName: false }) })
      .where(eq(users.id, session.userId))
      .returning()
      .then(getOnlyRow);
    await publishPushMessages(transaction, [
      { userId: user.id, message: { type: 'account_changed' } },
    ]);
    return { user: serializeUser(user) };
  });
}
