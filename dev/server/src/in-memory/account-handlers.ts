import { randomUUID } from 'node:crypto';
import { decodeBase64Url } from '@gatepost/protocol';
import { serializeUser } from '@gatepost/server/account/account';
import { serializeDevice } from '@gatepost/server/account/devices';
import { generateShortCode } from '@gatepost/server/auth/mailed-codes';
import { createToken } from '@gatepost/server/core/tokens';
import { deriveDisplayName } from '@gatepost/server/auth/verify-sign-in-code';
import { createApiError } from '@gatepost/server/core/errors';
import { getCurrentDate } from '@gatepost/server/core/server-context';
import type { MemoryHandlers, MemoryStore } from './memory-store.ts';

export function createMemoryCode(store: MemoryStore, email: string): string {
  const code = generateShortCode();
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

    const createdAt = getCurrentDate(store);
    const user = store.users.find((row) => row.email === email) ?? {
      id: randomUUID(),
      email,
      displayName: deriveDisplayName(email),
      needsDisplayName: true,
      wantsExpiryReminder: true,
      createdAt,
      deletedAt: null,
    };
    if (!store.users.includes(user)) store.users.push(user);
    const sessionToken = createToken();
    const device = {
      id: randomUUID(),
      userId: user.id,
      publicKey: decodeBase64Url(body.devicePublicKey),
      name: body.deviceName,
      sessionTokenHash: null,
      createdAt,
      revokedAt: null,
    };
    store.deviceByToken.set(sessionToken, device);
    return {
      sessionToken,
      user: serializeUser(user),
      device: serializeDevice(device),
    };
  },

  endSession(store, { session: { deviceId } }) {
    for (const device of store.deviceByToken.values()) {
      if (device.id === deviceId) device.revokedAt = getCurrentDate(store);
    }
    for (const { grantExpiries, policy } of store.gateById.values()) {
      if (grantExpiries.has(deviceId)) policy.seq += 1;
    }
  },

  getAccount: (_store, { user }) => ({ user: serializeUser(user) }),

  updateAccount: (_store, { user, body }) => ({
    user: serializeUser(Object.assign(user, body, { needsDisplayName: false })),
  }),

  listDevices: (store, { user }) => ({
    devices: [...store.deviceByToken.values()]
      .filter(({ userId, revokedAt }) => userId === user.id && !revokedAt)
      .map(serializeDevice)
      .reverse(),
  }),
};
