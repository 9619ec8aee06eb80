import {
  OPEN_PARAMETER_FIELDS,
  REQUEST_AGE_EXTENSION,
  type OpenParameters,
  type RequestAge,
} from '../documents/open-request.ts';
import {
  BYTES,
  defineEnum,
  defineList,
  defineNullable,
  defineStruct,
  TEXT,
  TIME_MS,
  UINT16,
  UINT32,
  UUID,
} from '../encoding/codec.ts';
import { defineUnion } from '../encoding/union.ts';
import { REQUESTED_ACTIONS, type RequestedAction } from '../enums.ts';

/** Sent as UTF-8, byte for byte. An empty password means an open network. */
export interface WifiCredentials {
  ssid: string;
  password: string;
}

export interface BluetoothOpenCommand extends OpenParameters, RequestAge {
  type: 'open';
  /** Integer milliseconds after the nonce's issue, up to 65,535. */
  deadlineOffsetMs: number;
  /** Absent for an open. */
  action?: RequestedAction;
}

/** Each `Uint8Array` is a signed document. Comments name the success response. */
export type BluetoothCommand =
  // opened
  | BluetoothOpenCommand
  // accepted. A wrong code counts toward the same limit as in `claim`.
  | { type: 'check_setup_code'; setupCode: string }
  // claimed. Repeating the stored claim's gate and owner needs no valid code.
  | {
      type: 'claim';
      setupCode: string;
      ticket: Uint8Array;
      policy: Uint8Array;
      wifi: WifiCredentials | null;
    }
  // policy_acknowledged, for the newest policy that the controller then holds
  | { type: 'deliver_policy'; policy: Uint8Array }
  // accepted. The token is bound to this request's nonce.
  | { type: 'deliver_time'; timeToken: Uint8Array }
  // accepted. It applies only while the clock is unset.
  | { type: 'set_owner_time'; timeMs: number }
  // accepted at once; `get_status` reports the result of joining
  | { type: 'update_wifi'; wifi: WifiCredentials | null }
  // status
  | { type: 'get_status' }
  // events. The acknowledgements are applied before the batch is built.
  | {
      type: 'collect_events';
      acknowledgements: Uint8Array[];
      afterSequence: number;
    }
  // capabilities. It needs no grant and no claim.
  | { type: 'get_capabilities' }
  // renewed. `request` is a `RenewalRequest`.
  | { type: 'renew_grant'; request: Uint8Array }
  // policy_acknowledged, once the controller durably refuses every share
  | { type: 'revoke_shares'; shareIds: string[] }
  // gate_state. It needs a grant that allows an open now.
  | { type: 'get_gate_state' }
  // policy
  | { type: 'get_policy' }
  // wifi_networks. It needs `setupCode` before the claim, and the owner after it.
  | { type: 'scan_wifi'; setupCode: string | null };

const OPTIONAL_WIFI = defineNullable(
  defineStruct<WifiCredentials>({ ssid: TEXT, password: TEXT })
);

export const BLUETOOTH_COMMAND = defineUnion<BluetoothCommand>({
  open: [
    1,
    { ...OPEN_PARAMETER_FIELDS, deadlineOffsetMs: UINT16 },
    { ...REQUEST_AGE_EXTENSION, action: [0x81, defineEnum(REQUESTED_ACTIONS)] },
  ],
  check_setup_code: [2, { setupCode: TEXT }],
  claim: [
    3,
    { setupCode: TEXT, ticket: BYTES, policy: BYTES, wifi: OPTIONAL_WIFI },
  ],
  deliver_policy: [4, { policy: BYTES }],
  deliver_time: [5, { timeToken: BYTES }],
  set_owner_time: [6, { timeMs: TIME_MS }],
  update_wifi: [7, { wifi: OPTIONAL_WIFI }],
  get_status: [8, {}],
  collect_events: [
    9,
    { acknowledgements: defineList(BYTES), afterSequence: UINT32 },
  ],
  get_capabilities: [10, {}],
  renew_grant: [11, { request: BYTES }],
  revoke_shares: [12, { shareIds: defineList(UUID) }],
  get_gate_state: [13, {}],
  get_policy: [14, {}],
  scan_wifi: [15, { setupCode: defineNullable(TEXT) }],
});
