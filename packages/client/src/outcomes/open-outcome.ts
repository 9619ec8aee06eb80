import type { RequestedAction, WeeklySchedule } from '@gatepost/protocol';
import type { BiometricFailure } from '../ports/client-dependencies.ts';

export type Transport = 'bluetooth' | 'internet';

/** `stop` and `close` apply to a toggle motor, and use Bluetooth only. */
export type OpenAction = 'open' | RequestedAction;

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

/** Why a request may not use the internet, even from an online phone. */
export type BluetoothRestriction =
  | 'no_wifi' // The controller has not connected to the server since its claim.
  | 'share' // Every usable share has `isBluetoothOnly`.
  | 'unknown_direction' // A phrase, whose pulse could close the door.
  | 'action'; // `stop` or `close`.

/** Neither transport is available. The reason names what Bluetooth lacks. */
export interface NoTransport {
  reason:
    | 'out_of_range'
    | 'out_of_range_and_offline'
    | 'bluetooth_off'
    | 'bluetooth_denied';
  /** Absent if the phone's lack of a network alone rules out the internet. */
  restriction?: BluetoothRestriction;
}

export type PlainFailureReason =
  // Access
  | 'gate_removed'
  | 'grant_expired' // Offline access has ended; going online renews it.
  | 'grant_missing' // The gate is listed, but no grant has arrived.
  | 'grant_outdated' // The share was changed after the grant was issued.
  | 'grant_withheld' // Too many phones of the account have a grant.
  | 'grant_rejected' // The controller does not trust the grant.
  | 'controller_reset' // It is unclaimed, or claimed for another gate.
  | 'controller_clock_unset'
  | 'controller_clock_wrong' // It refused by time what the phone's clock allows.
  | `biometric_${BiometricFailure}`
  | 'request_expired' // The face prompt was not passed within 60 s.
  // Transport
  | 'bluetooth_failed' // In range, but every connection failed.
  | 'controller_not_responding'
  | 'server_unreachable'
  | 'deadline_exceeded' // `OpenOptions.deadlineMs` passed.
  // Controller
  | 'controller_error'
  | 'controller_outdated' // It lacks the capability for this action.
  | 'outcome_unknown' // It lost power during this request's pulse.
  | 'did_not_move' // The sensor still reads closed after the pulse.
  // Phone
  | 'phone_locked'
  | 'signed_out'
  | 'device_revoked' // Another phone of the account signed this one out.
  | 'unknown_gate'
  | 'internal_error';

export type OpenFailureCause =
  | AccessDenial
  | NoTransport
  /** `retryAfterMs` is zero if the controller stated no delay. */
  | { reason: 'storage_failure'; retryAfterMs: number }
  | { reason: PlainFailureReason };
export type OpenFailureReason = OpenFailureCause['reason'];

export type OpenFailure = OpenFailureCause & {
  status: 'failed';
  /** True if a request may have reached the controller without an answer. */
  mayHaveOpened: boolean;
  /** Present with `mayHaveOpened` if that pulse may have had another effect. */
  isToggleMotor?: true;
};

/** The relay fired for this request. */
export interface OpenSuccess {
  status: 'opened';
  transport: Transport;
  /** Absent if the pulse opened the gate. `toggled`: its direction is unknown. */
  effect?: 'toggled' | 'stopped' | 'closing';
  /** Time since the pulse. Present only if the user may need another one. */
  ageMs?: number;
}

/** The request was allowed, and the door's state made a pulse unnecessary. */
export interface OpenUnchanged {
  status: 'unchanged';
  reason: 'already_open' | 'already_moving' | 'already_closed' | 'not_moving';
}

/** Only for a tap. Nothing moves until it is repeated with `isConfirmed`. */
export interface ConfirmationRequest {
  status: 'requires_confirmation';
  reason: 'not_nearby' | 'unknown_direction';
}

export type OpenOutcome =
  | OpenSuccess
  | OpenUnchanged
  | OpenFailure
  | ConfirmationRequest
  /** The user opened this gate less than 3 s ago: give only a haptic tick. */
  | { status: 'rate_limited' }
  /** Face confirmation is needed and `canPrompt` is false. */
  | { status: 'requires_foreground' };

/** What the user asked for. The overlay passes it to `openGate` again. */
export interface OpenIntent {
  /** Default: `open`. */
  action?: OpenAction;
  /** Records the event with method `voice`. Default: false. */
  isVoice?: boolean;
  /** Asks for a pulse even if an unanswered request caused one. Default: false. */
  isNewRequest?: boolean;
}

export interface OpenOptions extends OpenIntent {
  /** The user has accepted a `ConfirmationRequest`. Default: false. */
  isConfirmed?: boolean;
  /** Excludes guest shares, which need an unlocked phone. Default: false. */
  isPhoneLocked?: boolean;
  /** Wall-clock time on the phone after which the relay must not fire. */
  deadlineMs?: number;
  /** Default: whether the app is in the foreground. */
  canPrompt?: boolean;
}

export type OpenProgressStage =
  'checking' | 'biometric' | 'connecting' | 'sent';

export type OpenStage =
  | { stage: OpenProgressStage; transport: Transport | null }
  | { stage: 'opened'; outcome: OpenSuccess }
  | { stage: 'unchanged'; outcome: OpenUnchanged }
  | { stage: 'requires_confirmation'; outcome: ConfirmationRequest }
  | {
      stage: 'failed';
      outcome: OpenFailure;
      /** False if another attempt could add a pulse to one that has occurred. */
      isRetrySafe: boolean;
    };

/** What the app shows of one gate's latest attempt. */
export type OpenAttempt = OpenStage & {
  gateId: string;
  gateName: string;
  intent: OpenIntent;
  /** True: its card shows it. At most one attempt is in the overlay. */
  isMinimized: boolean;
};

export function createOpenFailure(
  cause: OpenFailureCause | PlainFailureReason
): OpenFailure {
  return {
    ...(typeof cause === 'string' ? { reason: cause } : cause),
    status: 'failed',
    mayHaveOpened: false,
  };
}
