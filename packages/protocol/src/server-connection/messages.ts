// One message per binary WebSocket frame. Heartbeats are ping and pong frames.
// Each `Uint8Array` other than a nonce is a signed document.
import { OPEN_RESPONSE, type OpenResponse } from '../bluetooth/commands.ts';
import {
  BYTES,
  decodeOrNull,
  defineUnion,
  defineVersioned,
  NONCE,
  UINT32,
} from '../encoding/codec.ts';

export type ServerMessage =
  // The first message of a connection.
  | { type: 'challenge'; serverNonce: Uint8Array }
  // Answers `authenticate` with a `ServerProof`.
  | { type: 'authenticated'; proof: Uint8Array }
  // `commandId` pairs the result with the command within one connection.
  | { type: 'open'; commandId: number; command: Uint8Array }
  | { type: 'policy'; policy: Uint8Array }
  | { type: 'time'; timeToken: Uint8Array }
  | { type: 'events_acknowledged'; acknowledgement: Uint8Array };

export type ControllerMessage =
  // The receipt completes a claim that the owner's phone did not report.
  | {
      type: 'authenticate';
      proof: Uint8Array;
      receipt: Uint8Array;
      acknowledgement: Uint8Array;
    }
  | { type: 'open_result'; commandId: number; response: OpenResponse }
  // Answers every `policy`, and follows a policy delivered over Bluetooth.
  | { type: 'policy_acknowledged'; acknowledgement: Uint8Array }
  // Sent periodically, and after a handshake too slow for an accurate time.
  | { type: 'time_request'; nonce: Uint8Array }
  | { type: 'events'; batch: Uint8Array };

const SERVER_MESSAGE = defineVersioned(
  defineUnion<ServerMessage>({
    challenge: [1, { serverNonce: NONCE }],
    authenticated: [2, { proof: BYTES }],
    open: [3, { commandId: UINT32, command: BYTES }],
    policy: [4, { policy: BYTES }],
    time: [5, { timeToken: BYTES }],
    events_acknowledged: [6, { acknowledgement: BYTES }],
  })
);

const CONTROLLER_MESSAGE = defineVersioned(
  defineUnion<ControllerMessage>({
    authenticate: [1, { proof: BYTES, receipt: BYTES, acknowledgement: BYTES }],
    open_result: [2, { commandId: UINT32, response: OPEN_RESPONSE }],
    policy_acknowledged: [3, { acknowledgement: BYTES }],
    time_request: [4, { nonce: NONCE }],
    events: [5, { batch: BYTES }],
  })
);

export function encodeServerMessage(message: ServerMessage): Uint8Array {
  return SERVER_MESSAGE.encode(message);
}

export function decodeServerMessage(frame: Uint8Array): ServerMessage | null {
  return decodeOrNull(SERVER_MESSAGE, frame);
}

export function encodeControllerMessage(
  message: ControllerMessage
): Uint8Array {
  return CONTROLLER_MESSAGE.encode(message);
}

export function decodeControllerMessage(
  frame: Uint8Array
): ControllerMessage | null {
  return decodeOrNull(CONTROLLER_MESSAGE, frame);
}
