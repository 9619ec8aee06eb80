import type { Challenge } from '@gatepost/protocol';
import type { Peer } from '../bluetooth/exchange.ts';
import { canRenewGrants, renewGrants } from '../maintenance/grant-renewal.ts';
import { deliverPolicy } from '../maintenance/policy-delivery.ts';
import { relayTimeToken } from '../maintenance/time-delivery.ts';
import { createOpenFailure } from '../outcomes/open-outcome.ts';
import type { AttemptMachine } from './attempt-machine.ts';
import type { OpenDependencies } from './open-dependencies.ts';
import type { Refusal } from './route-result.ts';
import { refreshAccess } from './state-refresh.ts';

type RecoveryStep = 'policy' | 'time' | 'refresh' | 'renewal';

/** What can resolve or explain each refusal, in the order of use. */
const RECOVERY_STEPS_BY_REFUSAL: Partial<
  Record<Refusal['reason'], RecoveryStep[]>
> = {
  clock_unset: ['time'],
  not_started: ['time', 'refresh', 'renewal'],
  expired: ['time', 'refresh', 'renewal'],
  outside_window: ['time', 'refresh', 'renewal'],
  superseded: ['refresh', 'renewal'],
  invalid_grant: ['refresh', 'renewal'],
  wrong_gate: ['refresh'],
  not_claimed: ['refresh'],
};

/**
 * Updates the phone's grants, or the controller's policy or clock, during one
 * attempt. Each step completes at most once. Each method resolves with
 * whether it changed anything, and rejects with `LinkError`.
 */
export interface Recovery {
  renewGrant: (peer: Peer) => Promise<boolean>;
  /** Delivers what `challenge` shows to be missing, if it affects this open. */
  prepareController: (peer: Peer, challenge: Challenge) => Promise<boolean>;
  recoverFromRefusal: (peer: Peer, refusal: Refusal) => Promise<boolean>;
}

export function createRecovery(
  dependencies: OpenDependencies,
  attempt: AttemptMachine
): Recovery {
  const { state } = attempt;
  const gateId = attempt.getGate().id;
  const completedSteps = new Set<RecoveryStep>();

  const operations: Record<RecoveryStep, (peer: Peer) => Promise<boolean>> = {
    async policy(peer) {
      const credentials = dependencies.getState().credentials[gateId];
      if (!credentials) return false;
      // The policy is signed, and omitting the grant saves two packets.
      await deliverPolicy(dependencies, { ...peer, grant: null }, credentials);
      return true;
    },
    time: (peer) => relayTimeToken(dependencies, peer),
    refresh: () => refreshAccess(dependencies, attempt),
    async renewal(peer) {
      const gate = attempt.getGate();
      if (state.refreshStatus === 'succeeded' || !canRenewGrants(gate)) {
        return false;
      }
      const result = await renewGrants(dependencies, peer, gate);
      if (result === 'signed_out') {
        attempt.stopAttempt(createOpenFailure('device_revoked'));
      } else if (result === 'limit_reached') {
        attempt.stopAttempt(createOpenFailure('grant_withheld'));
      }
      return result !== 'unavailable';
    },
  };

  async function runStep(step: RecoveryStep, peer: Peer): Promise<boolean> {
    if (completedSteps.has(step) || !attempt.isRunning()) return false;
    const isChanged = await operations[step](peer);
    completedSteps.add(step);
    return isChanged;
  }

  return {
    renewGrant: (peer) => runStep('renewal', peer),
    async prepareController(peer, { policySeq, isClaimed, isClockSet }) {
      if (!isClaimed) return false;
      const { openSettingsSeq, role } = attempt.getGate();
      const heldSeq = dependencies.getState().credentials[gateId]?.seq ?? 0;
      const needsPolicy = policySeq < Math.min(openSettingsSeq, heldSeq);
      // An unset clock refuses only members.
      const needsTime = !isClockSet && role !== 'owner';
      return (
        (needsPolicy && (await runStep('policy', peer))) ||
        (needsTime && (await runStep('time', peer)))
      );
    },
    async recoverFromRefusal(peer, { reason }) {
      if (reason === 'biometric_required' && state.verification !== 'passed') {
        attempt.updateState({ verification: 'demanded' });
        return true;
      }
      if (reason === 'revoked') {
        // The refusal is final for one share, and the user may hold another.
        const shareId = peer.grant?.shareId ?? null;
        const revokedShareIds = [...state.revokedShareIds, shareId];
        const hasOtherShare = attempt
          .getGate()
          .shares.some(({ id }) => !revokedShareIds.includes(id));
        if (hasOtherShare) attempt.updateState({ revokedShareIds });
        return hasOtherShare;
      }
      for (const step of RECOVERY_STEPS_BY_REFUSAL[reason] ?? []) {
        if (await runStep(step, peer)) return true;
      }
      return false;
    },
  };
}
