import { KEY, TEXT, UINT32, UUID } from '../encoding/codec.ts';
import type { Capability } from '../enums.ts';
import { CAPABILITY_SET } from './acknowledgement.ts';
import { defineDocument } from './signed-document.ts';

/** A hardware serial. It is short because every grant contains it. */
export const CONTROLLER_ID_PATTERN = /^[A-Z0-9][A-Z0-9-]{3,19}$/;

interface Claim {
  controllerId: string;
  gateId: string;
  ownerId: string;
  serverPublicKey: Uint8Array;
}

/**
 * Signed by its own `serverPublicKey`. The setup code, not the signature, is
 * what makes an unclaimed controller trust that key.
 */
export interface ClaimTicket extends Claim {
  /** The server's public HTTP(S) address; see `getSocketUrl`. */
  serverUrl: string;
}

/** Signed by the controller once it has stored the ticket. */
export interface ClaimReceipt extends Claim {
  /** Incremented by every reset. */
  claimEpoch: number;
  firmware: string;
  capabilities?: Capability[];
}

const CLAIM_FIELDS = {
  controllerId: TEXT,
  gateId: UUID,
  ownerId: UUID,
  serverPublicKey: KEY,
};

export const CLAIM_TICKET_FORMAT = defineDocument<ClaimTicket>('claim_ticket', {
  ...CLAIM_FIELDS,
  serverUrl: TEXT,
});

export const CLAIM_RECEIPT_FORMAT = defineDocument<ClaimReceipt>(
  'claim_receipt',
  { ...CLAIM_FIELDS, claimEpoch: UINT32, firmware: TEXT },
  { capabilities: [0x01, CAPABILITY_SET] }
);
