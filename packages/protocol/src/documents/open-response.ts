import {
  defineEnum,
  defineNullable,
  TIME_MS,
  UINT32,
} from '../encoding/codec.ts';
import type { VariantCodecs } from '../encoding/union.ts';
import {
  PULSE_ACTIONS,
  REFUSAL_REASONS,
  type PulseAction,
  type RefusalReason,
} from '../enums.ts';

/** The relay was pulsed for this request, or a running pulse covered it. */
export interface OpenedResponse {
  type: 'opened';
  /** The log entry's time; a repeated `requestId` returns the first one. */
  occurredAtMs: number;
  /** The controller's time when it answered; only over Bluetooth. */
  controllerTimeMs?: number;
  /** For a repeated `requestId`: the time since its pulse, or null if unknown. */
  ageMs?: number | null;
  /** Absent when the pulse opens. */
  action?: PulseAction;
}

export interface RefusedResponse {
  type: 'refused';
  reason: RefusalReason;
  /** The time after which the same command may succeed; zero if unknown. */
  retryAfterMs: number;
  /** The controller's time when it refused an open over Bluetooth. */
  controllerTimeMs?: number;
}

/** A controller's answer to an open on either transport. */
export type OpenResponse = OpenedResponse | RefusedResponse;

export const PULSE_ACTION = defineEnum(PULSE_ACTIONS, 'toggle');
export const REFUSAL_REASON = defineEnum(REFUSAL_REASONS, 'unrecognized');

export const OPEN_RESPONSE_VARIANTS: VariantCodecs<OpenResponse> = {
  opened: [
    1,
    { occurredAtMs: TIME_MS },
    {
      controllerTimeMs: [0x01, TIME_MS],
      ageMs: [0x02, defineNullable(TIME_MS)],
      action: [0x81, PULSE_ACTION],
    },
  ],
  refused: [
    2,
    { reason: REFUSAL_REASON, retryAfterMs: UINT32 },
    { controllerTimeMs: [0x01, TIME_MS] },
  ],
};

export function createRefusal(
  reason: RefusalReason,
  retryAfterMs = 0
): RefusedResponse {
  return { type: 'refused', reason, retryAfterMs };
}
