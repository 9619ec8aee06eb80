import type { User } from '@gatepost/api-schema';
import type { SessionContext } from '../session/session-context.ts';

export async function saveUser(
  context: SessionContext,
  user: User
): Promise<void> {
  const { session } = context.getState();
  if (session.status !== 'signed_in') return;
  await context.saveState({ session: { ...session, user } });
}

export async function fetchUser(context: SessionContext): Promise<void> {
  const previousSession = context.getState().session;
  const { user } = await context.sendRequest('getAccount', {});
  // A display name that was saved during the request is newer than `user`.
  if (context.getState().session === previousSession) {
    await saveUser(context, user);
  }
}
