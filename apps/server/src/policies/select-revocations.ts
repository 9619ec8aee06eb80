import type { RevocationRow } from '@gatepost/db';
import { MAX_MESSAGE_BYTES } from '@gatepost/protocol';

/** The rest of a message holds the policy's other fields, and a ticket or grants. */
export const MAX_POLICY_LIST_BYTES = MAX_MESSAGE_BYTES - 4096;
export const SETTLEMENT_BYTES = 32;
const REVOCATION_BYTES = 22;
const MAX_NARROWING_BYTES = 50;

/** A lower value is listed first. */
function getPriority(
  { seq, isVoluntary }: RevocationRow,
  acknowledgedSeq: number
): number {
  if (seq === null || seq > acknowledgedSeq) return isVoluntary ? 1 : 0;
  // The controller holds one from the owner's phone until a policy lists it.
  if (seq === 0) return 2;
  // An acknowledged entry is listed so that a restored server can recover it.
  return isVoluntary ? 4 : 3;
}

/**
 * Returns the rows that fit in `byteLimit`, in their original order. A
 * controller retains the entries that a later policy omits, so any number of
 * them can be delivered: each acknowledgement makes room for the next ones.
 */
export function selectRevocations(
  rows: RevocationRow[],
  acknowledgedSeq: number,
  byteLimit: number
): RevocationRow[] {
  const selectedRows = new Set<RevocationRow>();
  let byteCount = 0;
  for (const row of rows.toSorted(
    (a, b) => getPriority(a, acknowledgedSeq) - getPriority(b, acknowledgedSeq)
  )) {
    byteCount +=
      row.kind === 'narrowing' ? MAX_NARROWING_BYTES : REVOCATION_BYTES;
    if (byteCount > byteLimit) break;
    selectedRows.add(row);
  }
  return rows.filter((row) => selectedRows.has(row));
}
