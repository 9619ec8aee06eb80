import { MAX_NAME_LENGTH } from '@gatepost/api-schema';
import {
  devices,
  getOnlyRow,
  signInCodes,
  users,
  type DeviceRow,
  type Transaction,
  type UserRow,
} from '@gatepost/db';
import { decodeBase64Url, isAcceptablePublicKey } from '@gatepost/protocol';
import { and, eq, isNull } from 'drizzle-orm';
import { serializeUser } from '../account/account.ts';
import { serializeDevice } from '../account/devices.ts';
import { createApiError, createFieldError } from '../core/errors.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import { hashToken, hashWithServerKey } from '../core/tokens.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import { publishPushMessages } from '../push/publish-push-message.ts';
import { canonicalizeEmail, findUserByEmail } from './email-address.ts';
import { findCode } from './mailed-codes.ts';

interface SignIn {
  user: UserRow;
  device: DeviceRow;
}

/** The default until the user has chosen a display name. */
export function deriveDisplayName(email: string): string {
  const localPart = email.slice(0, email.indexOf('@'));
  return [...localPart].slice(0, MAX_NAME_LENGTH).join('');
}

function createUser(
  transaction: Transaction,
  email: string,
  createdAt: Date
): Promise<UserRow> {
  // The update changes nothing; it returns the row of a concurrent sign-in.
  return transaction
    .insert(users)
    .values({
      email: canonicalizeEmail(email),
      displayName: deriveDisplayName(email),
      createdAt,
    })
    .onConflictDoUpdate({ target: users.email, set: { deletedAt: null } })
    .returning()
    .then(getOnlyRow);
}

/** A phone that lost the response and asked for a new code keeps its device. */
async function registerDevice(
  transaction: Transaction,
  email: string,
  values: Omit<typeof devices.$inferInsert, 'userId'>
): Promise<SignIn> {
  const user =
    (await findUserByEmail(transaction, email)) ??
    (await createUser(transaction, email, values.createdAt));
  const [existingDevice] = await transaction
    .select({ id: devices.id })
    .from(devices)
    .where(
      and(
        eq(devices.userId, user.id),
        eq(devices.publicKey, values.publicKey),
        isNull(devices.revokedAt)
      )
    );
  const device = await transaction
    .insert(devices)
    .values({ ...values, ...existingDevice, userId: user.id })
    .onConflictDoUpdate({ target: devices.id, set: values })
    .returning()
    .then(getOnlyRow);
  await publishPushMessages(transaction, [
    { userId: user.id, message: { type: 'account_changed' } },
  ]);
  return { user, device };
}

async function findSignIn(
  transaction: Transaction,
  sessionTokenHash: Uint8Array
): Promise<SignIn | undefined> {
  const [signIn] = await transaction
    .select({ user: users, device: devices })
    .from(devices)
    .innerJoin(users, eq(users.id, devices.userId))
    .where(eq(devices.sessionTokenHash, sessionTokenHash));
  return signIn;
}

/** A repeat with the same code and device key returns the same session. */
export async function verifySignInCode(
  context: Pick<ServerContext, 'clock' | 'configuration' | 'database'>,
  { body }: HandlerRequest<'verifySignInCode'>
): HandlerResult<'verifySignInCode'> {
  const { email, devicePublicKey } = body;
  const publicKey = decodeBase64Url(devicePublicKey);
  if (!isAcceptablePublicKey(publicKey)) {
    throw createFieldError(
      'devicePublicKey',
      'must be a canonical Ed25519 key that does not have small order'
    );
  }

  const result = await context.database.transaction(async (transaction) => {
    const codeRow = await findCode(
      context,
      transaction,
      { purpose: 'sign_in', email },
      body.code
    );
    if (typeof codeRow === 'string') return codeRow;

    // `mailId` is secret, and is deleted with the code.
    const sessionToken = hashWithServerKey(
      context.configuration,
      `session ${codeRow.mailId} ${devicePublicKey}`
    ).toString('base64url');
    const sessionTokenHash = hashToken(sessionToken);
    let signIn = await findSignIn(transaction, sessionTokenHash);
    if (!signIn && codeRow.deviceId !== null) return 'code_expired';

    signIn ??= await registerDevice(transaction, email, {
      publicKey,
      name: body.deviceName,
      sessionTokenHash,
      createdAt: getCurrentDate(context),
    });
    await transaction
      .update(signInCodes)
      .set({ deviceId: signIn.device.id })
      .where(
        and(
          eq(signInCodes.emailHash, codeRow.emailHash),
          eq(signInCodes.mailId, codeRow.mailId)
        )
      );
    return {
      sessionToken,
      user: serializeUser(signIn.user),
      device: serializeDevice(signIn.device),
    };
  });
  if (typeof result === 'string') throw createApiError(result);
  return result;
}
