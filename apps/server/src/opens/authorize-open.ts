import {
  ACCESS_DENIAL_REASONS,
  evaluateAccess,
  type AccessDenialReason,
  type InternetRequest,
  type WeeklySchedule,
} from '@gatepost/protocol';
import type { UnboundCommand } from '../cluster/open-commands.ts';
import { createCredential } from '../grants/create-credential.ts';
import type { OpenState } from './open-state.ts';

/** The state of a gate that the user owns, or holds or held a share of. */
type KnownGateState = OpenState & { gate: object; controller: object };

interface AccessState extends Pick<
  KnownGateState,
  'device' | 'gate' | 'shares'
> {
  controller: { id: string; revocationSeq: number };
}

interface Authorization {
  command: UnboundCommand;
  /** Null if `command` may be sent. */
  denialReason: AccessDenialReason | null;
}

export function isGateKnownToUser(state: OpenState): state is KnownGateState {
  const { gate, controller, device, shares } = state;
  return (
    gate !== null &&
    controller !== null &&
    (gate.ownerId === device.userId || shares.length > 0)
  );
}

function hasWeeklySchedule(share: WeeklySchedule | null): boolean {
  return (
    share !== null &&
    (share.weekdays ?? share.dayStart ?? share.dayEnd) !== null
  );
}

/** `evaluateAccess` checks in this order, so a later reason is closer to access. */
function rankAuthorization({ denialReason }: Authorization): number {
  return denialReason ? ACCESS_DENIAL_REASONS.indexOf(denialReason) : Infinity;
}

/** Evaluates each of the user's shares, and returns the most permissive result. */
export function authorizeOpen(
  { device, gate, controller, shares }: AccessState,
  request: InternetRequest,
  timeMs: number
): Authorization {
  const { id: controllerId, revocationSeq: seq } = controller;
  const { id: deviceId, userId } = device;
  const policy = {
    seq,
    guestBiometric: gate.guestBiometric,
    isRemoved: gate.removedAt !== null,
    revocations: shares.filter(({ status }) => status === 'revoked'),
  };

  return (gate.ownerId === userId ? [null] : shares)
    .map((share): Authorization => {
      const credential = createCredential({
        // A time zone lookup is slow, and only a weekly schedule depends on it.
        gate: hasWeeklySchedule(share) ? gate : { ...gate, timeZone: 'UTC' },
        share,
        deviceId,
        seq,
        timeMs,
        // Only this instant is evaluated.
        maxLifetimeMs: 1,
      });
      const decision = evaluateAccess({
        credential,
        policy,
        timeMs,
        isClockSet: true,
        userVerified: request.userVerified,
      });
      const { accessWindow, ...identity } = credential;
      return {
        command: { ...request, ...identity, controllerId, userId },
        denialReason: decision.isAllowed ? null : decision.reason,
      };
    })
    .reduce((best, candidate) =>
      rankAuthorization(candidate) > rankAuthorization(best) ? candidate : best
    );
}
