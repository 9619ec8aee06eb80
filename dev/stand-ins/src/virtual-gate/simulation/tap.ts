import type { OpenOptions, OpenOutcome } from '@gatepost/client';
import type { VirtualUser } from '../create-virtual-gate.ts';

/** One call of `openGate`, by a tap or a phrase. */
export interface Tap {
  user: VirtualUser;
  options: OpenOptions;
  /** True time. */
  startedAtMs: number;
  phoneSkewMs: number;
  /** Set once the client has stored the id that it sends. */
  requestId?: string;
  pulseCount: number;
  isFaceConfirmed: boolean;
  /** It repeats a tap whose pulse was not reported. */
  isRetryOfPulse: boolean;
}

export interface FinishedTap extends Tap {
  outcome: OpenOutcome;
  endedAtMs: number;
}

/** Pairs whether a condition holds with the violation that it rules out. */
export type Check = [holds: boolean, violation: string];
