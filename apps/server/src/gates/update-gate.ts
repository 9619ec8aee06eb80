import {
  gates,
  pendingClaims,
  shares,
  type GateRow,
  type Transaction,
} from '@gatepost/db';
import { and, eq } from 'drizzle-orm';
import { runAccountTransaction } from '../core/sessions.ts';
import { issuePolicies } from '../policies/issue-policies.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import { getOwnedPlace } from '../places/place-queries.ts';
import { publishPushMessages } from '../push/publish-push-message.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import { isShareActiveAt } from '../share-state/share-status.ts';
import { lockOwnedGate } from '../access/gate-access.ts';
import { issueGateResponse } from '../grants/issue-access.ts';
import { checkTimeZone } from './time-zone.ts';

/** What Add gate asks for. */
const CLAIM_SETTINGS = [
  'name',
  'placeId',
  'type',
  'timeZone',
  'relayMs',
  'motorInput',
  'travelTimeMs',
] as const;
// `timeZone` is not in the policy, but a higher seq makes phones replace the
// grants that contain the old zone's offsets.
const SIGNED_SETTINGS = [
  'guestBiometric',
  'type',
  'timeZone',
  'relayMs',
  'motorInput',
  'travelTimeMs',
] as const;

/** Tells the owner's and the members' phones to fetch their gates again. */
export async function publishGateChange(
  transaction: Transaction,
  gate: Pick<GateRow, 'id' | 'ownerId'>,
  now: Date
): Promise<void> {
  const members = await transaction
    .selectDistinct({ userId: shares.recipientId })
    .from(shares)
    .where(and(eq(shares.gateId, gate.id), isShareActiveAt(now)));
  const memberIds = members.flatMap(({ userId }) => userId ?? []);
  await publishPushMessages(
    transaction,
    [gate.ownerId, ...memberIds].map((userId) => ({
      userId,
      message: { type: 'gates_changed' },
    }))
  );
}

export function updateGate(
  context: Pick<ServerContext, 'clock' | 'database' | 'signer'>,
  { session, params, body }: HandlerRequest<'updateGate'>
): HandlerResult<'updateGate'> {
  const { userId } = session;
  return runAccountTransaction(context, session, async (transaction) => {
    const gate = await lockOwnedGate(transaction, userId, params.id);
    if (body.timeZone) checkTimeZone(body.timeZone);
    if (body.placeId) await getOwnedPlace(transaction, userId, body.placeId);

    const hasChanged = (key: keyof typeof body): boolean =>
      body[key] !== undefined && body[key] !== gate[key];
    if (Object.keys(body).length > 0) {
      await transaction.update(gates).set(body).where(eq(gates.id, gate.id));
      await publishGateChange(transaction, gate, getCurrentDate(context));
    }
    if (CLAIM_SETTINGS.some((key) => key in body)) {
      // The receipt of an interrupted claim must not overwrite these settings.
      await transaction
        .delete(pendingClaims)
        .where(eq(pendingClaims.gateId, gate.id));
    }
    if (SIGNED_SETTINGS.some(hasChanged)) {
      await issuePolicies(context, transaction, [gate.id]);
    }
    return issueGateResponse(context, transaction, session, gate.id);
  });
}
