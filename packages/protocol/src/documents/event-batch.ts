import {
  defineEnum,
  defineList,
  defineNullable,
  TEXT,
  TIME_MS,
  UINT32,
  UUID,
} from '../encoding/codec.ts';
import { FLAG, type ExtensionCodecs } from '../encoding/extensions.ts';
import { defineListItem, defineUnion } from '../encoding/union.ts';
import {
  OPEN_RESULTS,
  type OpenResult,
  type PulseAction,
  type RefusalReason,
} from '../enums.ts';
import { OPEN_PARAMETER_FIELDS, type OpenParameters } from './open-request.ts';
import { PULSE_ACTION, REFUSAL_REASON } from './open-response.ts';
import { defineDocument } from './signed-document.ts';

interface LogEntryHeader {
  /**
   * The log sequence number, from 1. Unless storage fails it is never reused,
   * also after a reset. An entry that changes takes a new one, so an older
   * acknowledgement keeps it.
   */
  sequence: number;
  /** The controller's time at the event. It never changes. */
  occurredAtMs: number;
  /**
   * Repeated denials, or the opens of a gap. It only grows, and is zero for a
   * gap of unknown size.
   */
  count: number;
  /** The clock was unset, so `occurredAtMs` is only a lower bound. */
  isTimeUncertain?: boolean;
  /** The true time of the event, computed when the clock was later corrected. */
  correctedAtMs?: number;
}

export interface AttemptLogEntry extends LogEntryHeader, OpenParameters {
  type: 'attempt';
  userId: string;
  shareId: string | null;
  result: OpenResult;
  reason: RefusalReason | null;
  /** What the pulse did, or what a refused request asked for. Absent: an open. */
  action?: PulseAction;
  /** The sensor still read closed `MOVEMENT_TIMEOUT_MS` after the pulse. */
  didNotMove?: boolean;
}

/** Stands for opens that a full log overwrote, or that storage lost. */
export interface GapLogEntry extends LogEntryHeader {
  type: 'gap';
  gapId: string;
}

export type LogEntry = AttemptLogEntry | GapLogEntry;

/** The entries of one gate with `afterSequence` < `sequence` <= `lastSequence`. */
export interface LogRange {
  controllerId: string;
  gateId: string;
  afterSequence: number;
  lastSequence: number;
}

/** Signed by the controller. It holds every entry of its range; it may be empty. */
export interface EventBatch extends LogRange {
  issuedAtMs: number;
  entries: LogEntry[];
}

/**
 * Signed by the server: the range of a batch that it has stored. The controller
 * deletes that range only, so batches may arrive out of order or get lost.
 */
export type EventAcknowledgement = LogRange;

const HEADER_FIELDS = {
  sequence: UINT32,
  occurredAtMs: TIME_MS,
  count: UINT32,
};
const HEADER_EXTENSIONS: ExtensionCodecs<LogEntryHeader> = {
  isTimeUncertain: [0x01, FLAG],
  correctedAtMs: [0x02, TIME_MS],
};
const RANGE_FIELDS = {
  controllerId: TEXT,
  gateId: UUID,
  afterSequence: UINT32,
  lastSequence: UINT32,
};

const LOG_ENTRY = defineUnion<LogEntry>({
  attempt: [
    1,
    {
      ...HEADER_FIELDS,
      ...OPEN_PARAMETER_FIELDS,
      userId: UUID,
      shareId: defineNullable(UUID),
      result: defineEnum(OPEN_RESULTS, 'error'),
      reason: defineNullable(REFUSAL_REASON),
    },
    {
      ...HEADER_EXTENSIONS,
      action: [0x03, PULSE_ACTION],
      didNotMove: [0x04, FLAG],
    },
  ],
  gap: [2, { ...HEADER_FIELDS, gapId: UUID }, HEADER_EXTENSIONS],
});

export const EVENT_BATCH_FORMAT = defineDocument<EventBatch>('event_batch', {
  ...RANGE_FIELDS,
  issuedAtMs: TIME_MS,
  entries: defineList(defineListItem(LOG_ENTRY)),
});

export const EVENT_ACKNOWLEDGEMENT_FORMAT =
  defineDocument<EventAcknowledgement>('event_acknowledgement', RANGE_FIELDS);
