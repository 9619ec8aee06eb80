import {
  BYTES,
  defineList,
  defineNullable,
  NONCE,
  TEXT,
  UINT32,
  UUID,
} from '../encoding/codec.ts';
import type { VariantCodecs } from '../encoding/union.ts';
import {
  OPEN_RESPONSE_VARIANTS,
  type RefusedResponse,
} from './open-response.ts';
import { defineDocument } from './signed-document.ts';

/** Signed by a phone, and relayed to the server by the controller that it names. */
export interface RenewalRequest {
  controllerId: string;
  gateId: string;
  deviceId: string;
  /** The nonce of the Bluetooth challenge that the request answers. */
  nonce: Uint8Array;
  /** The `seq` of the policy that the phone holds; zero if it holds none. */
  policySeq: number;
}

export interface RenewedResponse {
  type: 'renewed';
  /** The phone's signed grants for this gate. */
  grants: Uint8Array[];
  /** Null when the request's `policySeq` is current. */
  policy: Uint8Array | null;
}

export type RenewalResponse = RenewedResponse | RefusedResponse;

export const RENEWAL_REQUEST_FORMAT = defineDocument<RenewalRequest>(
  'renewal_request',
  {
    controllerId: TEXT,
    gateId: UUID,
    deviceId: UUID,
    nonce: NONCE,
    policySeq: UINT32,
  }
);

export const RENEWAL_RESPONSE_VARIANTS: VariantCodecs<RenewalResponse> = {
  refused: OPEN_RESPONSE_VARIANTS.refused,
  renewed: [10, { grants: defineList(BYTES), policy: defineNullable(BYTES) }],
};
