import {
  OPEN_PARAMETER_FIELDS,
  type OpenParameters,
} from '../documents/open-request.ts';
import {
  BOOLEAN,
  BYTES,
  defineEnum,
  defineList,
  defineNullable,
  defineStruct,
  defineUnion,
  TEXT,
  TIME_MS,
  UINT16,
  UINT32,
} from '../encoding/codec.ts';
import {
  REFUSAL_REASONS,
  WIFI_STATES,
  type RefusalReason,
  type WifiState,
} from '../enums.ts';

/** Sent as UTF-8, byte for byte. An empty password means an open network. */
export interface WifiCredentials {
  ssid: string;
  password: string;
}

export interface BluetoothOpenCommand extends OpenParameters {
  type: 'open';
  /** Integer milliseconds after the nonce's issue, up to 65,535. */
  deadlineOffsetMs: number;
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
    };

export interface OpenedResponse {
  type: 'opened';
  /** The log entry's time; a repeated `requestId` returns the first one. */
  occurredAtMs: number;
}

export interface RefusedResponse {
  type: 'refused';
  reason: RefusalReason;
  /** The remaining delay for `setup_locked`; otherwise zero. */
  retryAfterMs: number;
}

/** A controller's answer to an open on either transport. */
export type OpenResponse = OpenedResponse | RefusedResponse;

export type BluetoothResponse =
  | OpenResponse
  | { type: 'accepted' }
  | { type: 'claimed'; receipt: Uint8Array }
  | { type: 'policy_acknowledged'; acknowledgement: Uint8Array }
  | { type: 'status'; acknowledgement: Uint8Array; wifiState: WifiState }
  | { type: 'events'; batch: Uint8Array; hasMore: boolean };

const OPTIONAL_WIFI = defineNullable(
  defineStruct<WifiCredentials>({ ssid: TEXT, password: TEXT })
);
const OPENED_FIELDS = { occurredAtMs: TIME_MS };
const REFUSED_FIELDS = {
  reason: defineEnum(REFUSAL_REASONS),
  retryAfterMs: UINT32,
};

export const BLUETOOTH_COMMAND = defineUnion<BluetoothCommand>({
  open: [1, { ...OPEN_PARAMETER_FIELDS, deadlineOffsetMs: UINT16 }],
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
});

export const OPEN_RESPONSE = defineUnion<OpenResponse>({
  opened: [1, OPENED_FIELDS],
  refused: [2, REFUSED_FIELDS],
});

export const BLUETOOTH_RESPONSE = defineUnion<BluetoothResponse>({
  opened: [1, OPENED_FIELDS],
  refused: [2, REFUSED_FIELDS],
  accepted: [3, {}],
  claimed: [4, { receipt: BYTES }],
  policy_acknowledged: [5, { acknowledgement: BYTES }],
  status: [6, { acknowledgement: BYTES, wifiState: defineEnum(WIFI_STATES) }],
  events: [7, { batch: BYTES, hasMore: BOOLEAN }],
});

export function createRefusal(
  reason: RefusalReason,
  retryAfterMs = 0
): RefusedResponse {
  return { type: 'refused', reason, retryAfterMs };
}
