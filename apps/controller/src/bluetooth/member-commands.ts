// The commands that any role may send with a grant.
import {
  createRefusal,
  NONCE_LIFETIME_MS,
  type BluetoothOpenCommand,
  type BluetoothResponse,
  type Grant,
  type OpenResponse,
  type RefusalReason,
} from '@gatepost/protocol';
import {
  getNonceAgeMs,
  type IssuedNonce,
  type TimeContext,
} from '../context/time-token.ts';
import { checkAccess, getEffectivePolicy } from '../opens/check-access.ts';
import type { Motor } from '../opens/motor.ts';
import type { HandleOpen } from '../opens/open-handler.ts';
import type { Claim } from '../storage/claim-store.ts';

export interface MemberContext extends TimeContext {
  handleOpen: HandleOpen;
  motor: Motor;
}

interface AuthenticatedExchange {
  claim: Claim;
  grant: Grant;
  issuedNonce: IssuedNonce;
}

/** The nearest reasons that a phone without extensions can decode. */
const BASE_REASONS: Partial<Record<RefusalReason, RefusalReason>> = {
  superseded: 'expired',
  already_open: 'rate_limited',
  already_moving: 'rate_limited',
};

function omitExtensions(response: OpenResponse): OpenResponse {
  return response.type === 'opened'
    ? { type: 'opened', occurredAtMs: response.occurredAtMs }
    : createRefusal(BASE_REASONS[response.reason] ?? response.reason);
}

export function runOpenCommand(
  context: MemberContext,
  command: BluetoothOpenCommand,
  { claim, grant, issuedNonce }: AuthenticatedExchange
): OpenResponse {
  if (getNonceAgeMs(context, issuedNonce) >= NONCE_LIFETIME_MS) {
    return createRefusal('nonce_expired');
  }
  const response = context.handleOpen(claim, {
    ...command,
    credential: grant,
    allowsToggle: true,
    earliestSentAtMs: issuedNonce.issuedAtMs,
    deadlineMs: issuedNonce.issuedAtMs + command.deadlineOffsetMs,
  });
  if (command.requestAgeMs === undefined && command.action === undefined) {
    return omitExtensions(response);
  }

  const controllerTimeMs = context.wallClock.readTime().timeMs;
  const isSignedOut =
    response.type === 'refused' &&
    response.reason === 'revoked' &&
    getEffectivePolicy(claim, controllerTimeMs).revocations.every(
      ({ id }) => id !== grant.shareId
    );
  return {
    ...(isSignedOut ? createRefusal('signed_out') : response),
    controllerTimeMs,
  };
}

/** Answers only a sender whom, face confirmation aside, an open would admit. */
export function runQueryCommand(
  { wallClock, motor }: MemberContext,
  commandType: 'get_gate_state' | 'get_policy',
  { claim, grant }: AuthenticatedExchange
): BluetoothResponse {
  const time = wallClock.readTime();
  const request = { credential: grant, userVerified: true };
  const decision = checkAccess(claim, request, time);
  if (!decision.isAllowed) return createRefusal(decision.reason);
  if (commandType === 'get_policy') {
    return { type: 'policy', policy: claim.signedPolicy };
  }

  const { position, travelRemainingMs, travelUserId } = motor.getState();
  const attempt = motor.getUnmovedAttempt();
  return {
    type: 'gate_state',
    controllerTimeMs: time.timeMs,
    position,
    travelRemainingMs,
    canStop: travelUserId === grant.userId,
    unmovedRequestId:
      attempt?.userId === grant.userId ? attempt.requestId : null,
  };
}
