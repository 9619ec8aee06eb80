import type { WeeklySchedule } from '@gatepost/protocol';
import type { BiometricFailure } from '../ports/client-dependencies.ts';

export type Transport = 'bluetooth' | 'internet';

/** A refusal that follows from the user's shares. */
export type AccessDenial =
  | {
      reason: 'outside_window';
      /** One per current share; never empty. */
      schedules: WeeklySchedule[];
      timeZone: string;
      /** The gate's offset now, east positive; null if no grant states it. */
      utcOffsetMinutes: number | null;
    }
  | { reason: 'not_started'; startsAtMs: number; timeZone: string }
  | { reason: 'share_ended' | 'access_revoked' };

export type PlainFailureReason =
  // Access
  | 'grant_expired' // Offline access has ended; going online renews it.
  | 'grant_rejected' // The controller does not trust the grant.
  | 'controller_reset' // It is unclaimed, or claimed for another gate.
  | 'controller_clock_unset'
  | 'controller_clock_wrong' // It refused by time what the phone's clock allows.
  | `biometric_${BiometricFailure}`
  // Transport. The `bluetooth_` reasons imply that the phone is offline.
  | 'out_of_range_and_offline'
  | 'bluetooth_off'
  | 'bluetooth_denied'
  | 'bluetooth_failed' // In range, but every connection attempt failed.
  | 'controller_not_responding'
  | 'controller_error' // It could not store the request.
  | 'server_unreachable'
  | 'deadline_exceeded' // `OpenOptions.deadlineMs` passed.
  | 'outcome_unknown' // The controller lost power during this request's pulse.
  // Phone
  | 'phone_locked'
  | 'signed_out'
  | 'unknown_gate'
  | 'internal_error';

export type OpenFailureCause = AccessDenial | { reason: PlainFailureReason };
export type OpenFailureReason = OpenFailureCause['reason'];

export type OpenFailure = OpenFailureCause & {
  status: 'failed';
  /** True if a request may have reached the controller without an answer. */
  mayHaveOpened: boolean;
};

export interface OpenSuccess {
  status: 'opened';
  transport: Transport;
}

export type OpenOutcome =
  | OpenSuccess
  | OpenFailure
  /** The user opened this gate less than 3 s ago: give only a haptic tick. */
  | { status: 'rate_limited' }
  /** Face confirmation is needed and `canPrompt` is false. */
  | { status: 'requires_foreground' };

export interface OpenOptions {
  /** Records the event with method `voice`. Default: false. */
  isVoice?: boolean;
  /** Wall-clock time on the phone after which the relay must not fire. */
  deadlineMs?: number;
  /** Default: whether the app is in the foreground. */
  canPrompt?: boolean;
}

export type OpenProgressStage =
  'checking' | 'biometric' | 'connecting' | 'sent';

/** What the Open overlay shows for one gate. */
export type OpenAttempt = { gateId: string; gateName: string } & (
  | { stage: OpenProgressStage; transport: Transport | null }
  | { stage: 'opened'; outcome: OpenSuccess }
  | { stage: 'failed'; outcome: OpenFailure }
);

export function createOpenFailure(
  cause: OpenFailureCause | PlainFailureReason
): OpenFailure {
  return {
    ...(typeof cause === 'string' ? { reason: cause } : cause),
    status: 'failed',
    mayHaveOpened: false,
  };
}
