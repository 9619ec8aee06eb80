import {
  defineEnum,
  defineList,
  defineNullable,
  defineSet,
  defineStruct,
  SHA256,
  TEXT,
  TIME_MS,
  UINT32,
  UUID,
} from '../encoding/codec.ts';
import {
  CAPABILITIES,
  CONTROLLER_FAULTS,
  WIFI_STATES,
  type Capability,
  type ControllerFault,
  type WifiState,
} from '../enums.ts';
import {
  OWNER_REVOCATION_KEY_FIELDS,
  type OwnerRevocationKey,
} from './policy.ts';
import { defineDocument } from './signed-document.ts';

/** A share that the controller refuses on the command of an owner's phone. */
export interface OwnerRevocation extends OwnerRevocationKey {
  /** The controller's time when the command arrived. */
  receivedAtMs: number;
}

export interface WifiNetworkStatus {
  ssid: string;
  state: WifiState;
}

export interface WifiReport {
  /** The stored network; null if there is none. */
  network: WifiNetworkStatus | null;
  /** The latest update, while it is connecting or after it has failed. */
  update: WifiNetworkStatus | null;
}

/** Signed by the controller: the policy that it has stored, and its condition. */
export interface PolicyAcknowledgement {
  controllerId: string;
  gateId: string;
  claimEpoch: number;
  seq: number;
  policyHash: Uint8Array;
  firmware: string;
  /** The controller's time, so that a replay cannot advance `lastSeenAt`. */
  issuedAtMs: number;
  capabilities?: Capability[];
  faults?: ControllerFault[];
  /** Those that no policy has covered yet. */
  ownerRevocations?: OwnerRevocation[];
  /** Present only for the server and in the owner's `status`. */
  wifi?: WifiReport;
}

export const CAPABILITY_SET = defineSet(CAPABILITIES);
export const WIFI_STATE = defineEnum(WIFI_STATES, 'failed');

const OWNER_REVOCATION = defineStruct<OwnerRevocation>({
  ...OWNER_REVOCATION_KEY_FIELDS,
  receivedAtMs: TIME_MS,
});
const OPTIONAL_NETWORK = defineNullable(
  defineStruct<WifiNetworkStatus>({ ssid: TEXT, state: WIFI_STATE })
);
const WIFI_REPORT = defineStruct<WifiReport>({
  network: OPTIONAL_NETWORK,
  update: OPTIONAL_NETWORK,
});

export const POLICY_ACKNOWLEDGEMENT_FORMAT =
  defineDocument<PolicyAcknowledgement>(
    'policy_acknowledgement',
    {
      controllerId: TEXT,
      gateId: UUID,
      claimEpoch: UINT32,
      seq: UINT32,
      policyHash: SHA256,
      firmware: TEXT,
      issuedAtMs: TIME_MS,
    },
    {
      capabilities: [0x01, CAPABILITY_SET],
      faults: [0x02, defineSet(CONTROLLER_FAULTS)],
      ownerRevocations: [0x03, defineList(OWNER_REVOCATION)],
      wifi: [0x04, WIFI_REPORT],
    }
  );
