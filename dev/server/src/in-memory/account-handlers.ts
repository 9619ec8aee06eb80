import { randomInt, randomUUID } from 'node:crypto';
import { userSchema } from '@gatepost/api-schema';
import { createApiError } from '@gatepost/server/core/errors';
import {
  formatCurrentTime,
  type MemoryHandlers,
  type MemoryStore,
} from './memory-store.ts';

export function createMemoryCode(store: MemoryStore, email: string): string {
  const code = String(randomInt(100_000, 1_000_000));
  store.codeByEmail.set(email, code);
  return code;
}

export const accountHandlers: MemoryHandlers = {
  checkHealth: () => undefined,

  requestSignInCode(store, { body }) {
    createMemoryCode(store, body.email);
  },

  verifySignInCode(store, { body: { email, code, ...body } }) {
    if (!store.codeByEmail.has(email)) throw createApiError('code_expired');
    if (store.codeByEmail.get(email) !== code) {
      throw createApiError('code_incorrect');
    }
    store.codeByEmail.delete(email);

    const createdAt = formatCurrentTime(store);
    const user =
      store.userByEmail.get(email) ??
      userSchema.parse({
        id: randomUUID(),
        email,
        displayName: email.split('@')[0],
        needsDisplayName: true,
        createdAt,
      });
    const device = {
      id: randomUUID(),
      userId: user.id,
      publicKey: body.devicePublicKey,
      name: body.deviceName,
      createdAt,
    };
    const sessionToken = randomUUID();
    store.userByEmail.set(email, user);
    store.callerByToken.set(sessionToken, { user, device });
    return { sessionToken, user, device };
  },

  getAccount: (_store, { user }) => ({ user }),

  updateAccount: (_store, { user, body }) => ({
    user: Object.assign(user, body, { needsDisplayName: false }),
  }),
};
