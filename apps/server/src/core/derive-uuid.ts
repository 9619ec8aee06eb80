import { hash } from 'node:crypto';
import { formatUuid, UUID_BYTES } from '@gatepost/protocol';

/** The same arguments give the same id, and no caller can choose the result. */
export function deriveUuid(parentId: string, key: string): string {
  const digest = hash('sha256', `${parentId} ${key}`, 'buffer');
  return formatUuid(digest.subarray(0, UUID_BYTES));
}
