// One message per binary WebSocket frame. Heartbeats are ping and pong frames.
// Each `Uint8Array` other than a nonce is a signed document.
import { GATE_POSITION } from '../bluetooth/responses.ts';
import {
  OPEN_RESPONSE_VARIANTS,
  type OpenResponse,
} from '../documents/open-response.ts';
import {
  RENEWAL_RESPONSE_VARIANTS,
  type RenewalResponse,
} from '../documents/renewal.ts';
import {
  BYTES,
  defineNullable,
  defineVersioned,
  NONCE,
  TIME_MS,
  UINT32,
  UINT8,
  UUID,
  type Codec,
} from '../encoding/codec.ts';
import { decodeIfSupported } from '../encoding/extensions.ts';
import { defineUnion } from '../encoding/union.ts';
import type { GatePosition } from '../enums.ts';

/** Answers an `UnknownMessage`, and is never answered itself. */
export interface UnsupportedMessage {
  type: 'unsupported';
  messageTag: number;
}

/** A received frame whose tag, or one of whose critical extensions, is unknown. */
export interface UnknownMessage {
  type: 'unknown';
  messageTag: number;
}

export interface PositionReport {
  position: GatePosition;
  /** Null if the position has not changed since the controller started. */
  changedAtMs: number | null;
}

export type ServerMessage =
  // The first message of a connection.
  | { type: 'challenge'; serverNonce: Uint8Array }
  // Answers `authenticate` with a `ServerProof`.
  | { type: 'authenticated'; proof: Uint8Array }
  // `commandId` pairs the result with the command within one connection.
  | { type: 'open'; commandId: number; command: Uint8Array }
  | { type: 'policy'; policy: Uint8Array }
  | { type: 'time'; timeToken: Uint8Array }
  | { type: 'events_acknowledged'; acknowledgement: Uint8Array }
  | UnsupportedMessage
  | { type: 'renewal_result'; renewalId: number; response: RenewalResponse }
  // Answered by `held_policy`.
  | { type: 'policy_request' };

export type ControllerMessage =
  // The receipt completes a claim that the owner's phone did not report.
  | {
      type: 'authenticate';
      proof: Uint8Array;
      receipt: Uint8Array;
      acknowledgement: Uint8Array;
    }
  | { type: 'open_result'; commandId: number; response: OpenResponse }
  // Answers every `policy`, and follows any other change to its content.
  | { type: 'policy_acknowledged'; acknowledgement: Uint8Array }
  // Sent periodically, and after a handshake too slow for an accurate time.
  | { type: 'time_request'; nonce: Uint8Array }
  | { type: 'events'; batch: Uint8Array }
  | UnsupportedMessage
  // `renewalId` pairs the result with the request within one connection.
  | { type: 'renewal_request'; renewalId: number; request: Uint8Array }
  | { type: 'held_policy'; policy: Uint8Array }
  // With a sensor: after the handshake and on a change, at most once a second.
  | ({ type: 'position' } & PositionReport)
  // The log entry of this request follows with `didNotMove`.
  | { type: 'did_not_move'; userId: string; requestId: string };

const MESSAGE_TAG_INDEX = 1;

const SERVER_MESSAGE = defineVersioned(
  defineUnion<ServerMessage>({
    challenge: [1, { serverNonce: NONCE }],
    authenticated: [2, { proof: BYTES }],
    open: [3, { commandId: UINT32, command: BYTES }],
    policy: [4, { policy: BYTES }],
    time: [5, { timeToken: BYTES }],
    events_acknowledged: [6, { acknowledgement: BYTES }],
    unsupported: [7, { messageTag: UINT8 }],
    renewal_result: [
      8,
      {
        renewalId: UINT32,
        response: defineUnion<RenewalResponse>(RENEWAL_RESPONSE_VARIANTS),
      },
    ],
    policy_request: [9, {}],
  })
);

const CONTROLLER_MESSAGE = defineVersioned(
  defineUnion<ControllerMessage>({
    authenticate: [1, { proof: BYTES, receipt: BYTES, acknowledgement: BYTES }],
    open_result: [
      2,
      {
        commandId: UINT32,
        response: defineUnion<OpenResponse>(OPEN_RESPONSE_VARIANTS),
      },
    ],
    policy_acknowledged: [3, { acknowledgement: BYTES }],
    time_request: [4, { nonce: NONCE }],
    events: [5, { batch: BYTES }],
    unsupported: [6, { messageTag: UINT8 }],
    renewal_request: [7, { renewalId: UINT32, request: BYTES }],
    held_policy: [8, { policy: BYTES }],
    position: [
      9,
      { position: GATE_POSITION, changedAtMs: defineNullable(TIME_MS) },
    ],
    did_not_move: [10, { userId: UUID, requestId: UUID }],
  })
);

function decodeFrame<Message>(
  codec: Codec<Message>,
  frame: Uint8Array
): Message | UnknownMessage | null {
  const messageTag = frame[MESSAGE_TAG_INDEX];
  if (messageTag === undefined) return null;
  try {
    // The copy keeps the message from sharing memory with the socket's buffer.
    const message = decodeIfSupported(codec, new Uint8Array(frame));
    return message === 'unsupported'
      ? { type: 'unknown', messageTag }
      : message;
  } catch {
    return null;
  }
}

export function encodeServerMessage(message: ServerMessage): Uint8Array {
  return SERVER_MESSAGE.encode(message);
}

/** Returns null for a malformed frame. */
export function decodeServerMessage(
  frame: Uint8Array
): ServerMessage | UnknownMessage | null {
  return decodeFrame(SERVER_MESSAGE, frame);
}

export function encodeControllerMessage(
  message: ControllerMessage
): Uint8Array {
  return CONTROLLER_MESSAGE.encode(message);
}

/** Returns null for a malformed frame. */
export function decodeControllerMessage(
  frame: Uint8Array
): ControllerMessage | UnknownMessage | null {
  return decodeFrame(CONTROLLER_MESSAGE, frame);
}
