import {
  defineEnum,
  defineList,
  defineNullable,
  defineUnion,
  TEXT,
  TIME_MS,
  UINT32,
  UUID,
} from '../encoding/codec.ts';
import {
  OPEN_RESULTS,
  REFUSAL_REASONS,
  type OpenResult,
  type RefusalReason,
} from '../enums.ts';
import { OPEN_PARAMETER_FIELDS, type OpenParameters } from './open-request.ts';
import { defineDocument } from './signed-document.ts';

interface LogEntryHeader {
  /**
   * The log sequence number, from 1. It is never reused, also after a reset. An
   * entry that changes takes a new one, so an older acknowledgement keeps it.
   */
  sequence: number;
  occurredAtMs: number;
  /** Repeated denials, or the overwritten opens of a gap. It only grows. */
  count: number;
}

export interface AttemptLogEntry extends LogEntryHeader, OpenParameters {
  type: 'attempt';
  userId: string;
  shareId: string | null;
  result: OpenResult;
  reason: RefusalReason | null;
}

/** Stands for opens that a full log overwrote. */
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
      result: defineEnum(OPEN_RESULTS),
      reason: defineNullable(defineEnum(REFUSAL_REASONS)),
    },
  ],
  gap: [2, { ...HEADER_FIELDS, gapId: UUID }],
});

export const EVENT_BATCH_FORMAT = defineDocument<EventBatch>('event_batch', {
  ...RANGE_FIELDS,
  issuedAtMs: TIME_MS,
  entries: defineList(LOG_ENTRY),
});

export const EVENT_ACKNOWLEDGEMENT_FORMAT =
  defineDocument<EventAcknowledgement>('event_acknowledgement', RANGE_FIELDS);
