import type { EndedAccess } from '@gatepost/api-schema';
import { devices, gates, shares, type GateRow } from '@gatepost/db';
import {
  createRefusal,
  decodeBase64Url,
  decodeDocument,
  encodeBase64Url,
  GRANT_MAX_VALIDITY_MS,
  MINUTE_MS,
  RENEWAL_REQUEST_FORMAT,
  verifyDocument,
  type RefusalReason,
  type RefusedResponse,
  type RenewalRequest,
  type RenewalResponse,
} from '@gatepost/protocol';
import { eq } from 'drizzle-orm';
import { findEndedAccess } from '../access/ended-access.ts';
import { findGateAccess } from '../access/gate-access.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import { runAccountTransaction, type Session } from '../core/sessions.ts';
import { consumeRateLimits } from '../limits/rate-limits.ts';
import { issueAccess } from './issue-access.ts';

/** Per phone and gate, so that no phone can exhaust another's renewals. */
export const MAX_RENEWALS_PER_WINDOW = 10;
export const RENEWAL_WINDOW_MS = MINUTE_MS;
/** With the largest policy, these still fit in one message. */
const MAX_RENEWED_GRANT_COUNT = 8;

const REFUSAL_BY_END_REASON: Record<EndedAccess['reason'], RefusalReason> = {
  ended: 'expired',
  revoked: 'revoked',
  left: 'revoked',
  gate_removed: 'gate_removed',
};

type RenewalDependencies = Pick<
  ServerContext,
  'clock' | 'database' | 'primitives' | 'signer'
>;

async function authenticateRenewal(
  { database, primitives }: RenewalDependencies,
  { deviceId }: RenewalRequest,
  document: Uint8Array
): Promise<Session | RefusalReason> {
  const [device] = await database
    .select()
    .from(devices)
    .where(eq(devices.id, deviceId));
  // A deleted account's device has no key left to verify the signature with.
  if (device?.revokedAt !== null) return 'signed_out';
  const { userId, publicKey: devicePublicKey } = device;
  const verifier = primitives.createVerifier(devicePublicKey);
  return verifyDocument(RENEWAL_REQUEST_FORMAT, document, verifier)
    ? { userId, deviceId, devicePublicKey }
    : 'invalid_signature';
}

async function findAccessRefusal(
  context: RenewalDependencies,
  gate: GateRow,
  userId: string
): Promise<RefusedResponse | null> {
  if (gate.removedAt !== null) return createRefusal('gate_removed');
  const { database } = context;
  const now = getCurrentDate(context);
  const [access] = await findGateAccess(database, userId, now, [gate.id]);
  if (access) return null;
  const isThisGate = eq(shares.gateId, gate.id);
  const [ended] = await findEndedAccess(database, userId, now, isThisGate);
  return createRefusal(REFUSAL_BY_END_REASON[ended?.reason ?? 'revoked']);
}

/** Counts the request, and refuses one that is over the limit or repeats a nonce. */
async function consumeRenewal(
  context: RenewalDependencies,
  { gateId, deviceId, nonce }: RenewalRequest
): Promise<RefusedResponse | null> {
  const key = `renewal:${gateId}:${deviceId}`;
  const retryAfterMs = await consumeRateLimits(context, [
    { key, maxCount: MAX_RENEWALS_PER_WINDOW, windowMs: RENEWAL_WINDOW_MS },
    {
      key: `${key}:${encodeBase64Url(nonce)}`,
      maxCount: 1,
      windowMs: GRANT_MAX_VALIDITY_MS,
    },
  ]);
  // A retry has a new nonce, so only the first limit can delay it.
  return retryAfterMs > 0
    ? createRefusal('rate_limited', Math.min(retryAfterMs, RENEWAL_WINDOW_MS))
    : null;
}

/**
 * Answers a renewal request that `controllerId` relayed for a phone, by the
 * rules of `POST /grants/refresh`. A request without access causes no write.
 */
export async function renewGrants(
  context: RenewalDependencies,
  controllerId: string,
  document: Uint8Array
): Promise<RenewalResponse> {
  const request = decodeDocument(RENEWAL_REQUEST_FORMAT, document);
  if (request === null) return createRefusal('invalid_document');
  if (request.controllerId !== controllerId) return createRefusal('wrong_gate');
  const session = await authenticateRenewal(context, request, document);
  if (typeof session === 'string') return createRefusal(session);
  const [gate] = await context.database
    .select()
    .from(gates)
    .where(eq(gates.id, request.gateId));
  if (gate?.controllerId !== controllerId) return createRefusal('wrong_gate');

  const refusal =
    (await findAccessRefusal(context, gate, session.userId)) ??
    (await consumeRenewal(context, request));
  if (refusal) return refusal;

  const access = await runAccountTransaction(context, session, (transaction) =>
    issueAccess(context, transaction, session, [gate.id])
  );
  const [issued] = access.gates;
  if (issued === undefined) return createRefusal('revoked');
  if (issued.isLimitReached) return createRefusal('limit_reached');
  return {
    type: 'renewed',
    grants: issued.grants
      .slice(0, MAX_RENEWED_GRANT_COUNT)
      .map((grant) => decodeBase64Url(grant)),
    policy:
      request.policySeq < issued.seq ? decodeBase64Url(issued.policy) : null,
  };
}
