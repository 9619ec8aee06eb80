import { createUuid, SECOND_MS } from '@gatepost/protocol';
import type { ControllerAdapters } from '../ports/controller-adapters.ts';
import { UNKNOWN_GAP_COUNT, type StoredGap } from './entry-table.ts';

const SEQUENCE_EPOCH_MS = Date.UTC(2020, 0);
/** Half of the u32 range, so that a wrong RTC cannot exhaust the sequences. */
const MAX_TIME_BASED_SEQUENCE = 2 ** 31;

/**
 * Returns the entry that stands for lost ones. A log averages far less than one
 * entry a second, so a count of seconds exceeds every lost sequence.
 */
export function createLossGap(
  { rtc, getRandomBytes }: Pick<ControllerAdapters, 'rtc' | 'getRandomBytes'>,
  gateId: string,
  counters: { lastSequence: number; timeBoundMs: number }
): StoredGap {
  const rtcTimeMs = Math.floor(rtc.readTimeMs() ?? 0);
  const timeMs = Math.max(rtcTimeMs, counters.timeBoundMs, SEQUENCE_EPOCH_MS);
  const timeBasedSequence = Math.min(
    Math.floor((timeMs - SEQUENCE_EPOCH_MS) / SECOND_MS),
    MAX_TIME_BASED_SEQUENCE
  );
  return {
    type: 'gap',
    gateId,
    gapId: createUuid(getRandomBytes),
    sequence: Math.max(counters.lastSequence, timeBasedSequence) + 1,
    occurredAtMs: timeMs,
    count: UNKNOWN_GAP_COUNT,
    isUnreported: true,
    ...(timeMs !== rtcTimeMs && { isTimeUncertain: true }),
  };
}
