import { CAPABILITY_SET, WIFI_STATE } from '../documents/acknowledgement.ts';
import {
  OPEN_RESPONSE_VARIANTS,
  type OpenResponse,
} from '../documents/open-response.ts';
import {
  RENEWAL_RESPONSE_VARIANTS,
  type RenewedResponse,
} from '../documents/renewal.ts';
import {
  BOOLEAN,
  BYTES,
  defineEnum,
  defineList,
  defineNullable,
  defineStruct,
  TEXT,
  TIME_MS,
  UINT16,
  UINT8,
  UUID,
} from '../encoding/codec.ts';
import { defineUnion } from '../encoding/union.ts';
import {
  GATE_POSITIONS,
  type Capability,
  type GatePosition,
  type WifiState,
} from '../enums.ts';

/** A network that the controller's radio receives. */
export interface WifiNetwork {
  ssid: string;
  signalPercent: number;
  isSecured: boolean;
}

export interface GateStateResponse {
  type: 'gate_state';
  controllerTimeMs: number;
  /** `unknown` without a sensor, and from a pulse that moved nothing until the reading changes. */
  position: GatePosition;
  /** The rest of a toggle motor's travel time; zero at rest. */
  travelRemainingMs: number;
  /** Whether the sender started that travel. */
  canStop: boolean;
  /** The sender's request, if the latest pulse was theirs and moved nothing. */
  unmovedRequestId: string | null;
}

/** Each `Uint8Array` is a signed document. */
export type BluetoothResponse =
  | OpenResponse
  | RenewedResponse
  | GateStateResponse
  | { type: 'accepted' }
  | { type: 'claimed'; receipt: Uint8Array }
  | { type: 'policy_acknowledged'; acknowledgement: Uint8Array }
  // `wifiState` is that of the latest update.
  | { type: 'status'; acknowledgement: Uint8Array; wifiState: WifiState }
  | { type: 'events'; batch: Uint8Array; hasMore: boolean }
  // The command, or one of its critical extensions, is unknown.
  | { type: 'unsupported' }
  | { type: 'capabilities'; capabilities: Capability[] }
  | { type: 'policy'; policy: Uint8Array }
  // Strongest first.
  | { type: 'wifi_networks'; networks: WifiNetwork[] };

export const GATE_POSITION = defineEnum(GATE_POSITIONS, 'unknown');

const WIFI_NETWORK = defineStruct<WifiNetwork>({
  ssid: TEXT,
  signalPercent: UINT8,
  isSecured: BOOLEAN,
});

export const BLUETOOTH_RESPONSE = defineUnion<BluetoothResponse>({
  ...OPEN_RESPONSE_VARIANTS,
  accepted: [3, {}],
  claimed: [4, { receipt: BYTES }],
  policy_acknowledged: [5, { acknowledgement: BYTES }],
  status: [6, { acknowledgement: BYTES, wifiState: WIFI_STATE }],
  events: [7, { batch: BYTES, hasMore: BOOLEAN }],
  unsupported: [8, {}],
  capabilities: [9, { capabilities: CAPABILITY_SET }],
  renewed: RENEWAL_RESPONSE_VARIANTS.renewed,
  gate_state: [
    11,
    {
      controllerTimeMs: TIME_MS,
      position: GATE_POSITION,
      travelRemainingMs: UINT16,
      canStop: BOOLEAN,
      unmovedRequestId: defineNullable(UUID),
    },
  ],
  policy: [12, { policy: BYTES }],
  wifi_networks: [13, { networks: defineList(WIFI_NETWORK) }],
});
