import { MAX_NAME_LENGTH } from '@gatepost/api-schema';
import { devices, getOnlyRow, users } from '@gatepost/db';
import { decodeBase64Url, isAcceptablePublicKey } from '@gatepost/protocol';
import { serializeUser } from '../account/account.ts';
import { serializeDevice } from '../account/devices.ts';
import { createApiError, createFieldError } from '../core/errors.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import { publishPushMessages } from '../push/publish-push-message.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import { consumeSignInCode } from './sign-in-codes.ts';
import { createToken, hashToken } from '../core/tokens.ts';

/** The default until the user has chosen a display name. */
export function deriveDisplayName(email: string): string {
  const localPart = email.slice(0, email.indexOf('@'));
  return [...localPart].slice(0, MAX_NAME_LENGTH).join('');
}

export async function verifySignInCode(
  context: ServerContext,
  { body }: HandlerRequest<'verifySignInCode'>
): HandlerResult<'verifySignInCode'> {
  const { email } = body;
  const publicKey = decodeBase64Url(body.devicePublicKey);
  if (!isAcceptablePublicKey(publicKey)) {
    throw createFieldError(
      'devicePublicKey',
      'must be a canonical Ed25519 key that does not have small order'
    );
  }

  const result = await context.database.transaction(async (transaction) => {
    const errorCode = await consumeSignInCode(context, transaction, body);
    if (errorCode !== null) return errorCode;

    const createdAt = getCurrentDate(context);
    const sessionToken = createToken();
    // The update changes nothing; it makes the statement return an existing row.
    const user = await transaction
      .insert(users)
      .values({ email, displayName: deriveDisplayName(email), createdAt })
      .onConflictDoUpdate({ target: users.email, set: { deletedAt: null } })
      .returning()
      .then(getOnlyRow);
    const device = await transaction
      .insert(devices)
      .values({
        userId: user.id,
        publicKey,
        name: body.deviceName,
        sessionTokenHash: hashToken(sessionToken),
        createdAt,
      })
      .returning()
      .then(getOnlyRow);
    await publishPushMessages(transaction, [
      { userId: user.id, message: { type: 'account_changed' } },
    ]);
    return {
      sessionToken,
      user: serializeUser(user),
      device: serializeDevice(device),
    };
  });
  if (typeof result === 'string') throw createApiError(result);
  return result;
}
