import type { Gate } from '@gatepost/api-schema';
import type { Challenge, RefusalReason } from '@gatepost/protocol';
import type { Peer } from '../bluetooth/exchange.ts';
import type { Deadline } from './attempt-deadline.ts';
import type {
  OpenOptions,
  OpenProgressStage,
  PlainFailureReason,
  Transport,
} from '../outcomes/open-outcome.ts';
import type { RequestTracker } from './request-tracker.ts';

/** The mutable state of one open, from the tap to its outcome. */
export interface Attempt {
  readonly options: OpenOptions;
  readonly requests: RequestTracker;
  readonly showStage: (stage: OpenProgressStage, transport?: Transport) => void;
  /** The last known state of the gate. */
  gate: Gate;
  deadline: Deadline;
  userVerified: boolean;
  /** The peripheral in use. Its lease is held until the attempt ends. */
  peer: Peer | null;
  /** The challenge of the last request that the controller answered. */
  answeredChallenge: Challenge | null;
  lastResult: TransportResult | null;
}

export interface Refusal {
  type: 'refused';
  transport: Transport;
  reason: RefusalReason;
}

export type TransportResult =
  | { type: 'opened'; transport: Transport }
  | Refusal
  | { type: 'undelivered'; reason: PlainFailureReason };
