import { z } from 'zod';
import { positionStatusSchema } from './gate.ts';
import { uuidSchema } from './wire-fields.ts';

export const PUSH_PATH = '/push';
export const PUSH_HEARTBEAT_INTERVAL_MS = 25_000;
/** The WebSocket close code for a session that is unknown or has ended. */
export const PUSH_CLOSE_SESSION_ENDED = 4401;

/** Most are hints to fetch again. No message contains an Activity event. */
const pushMessageSchema = z.discriminatedUnion('type', [
  /** The user's gates, their settings or the user's places changed. */
  z.object({ type: z.literal('gates_changed') }),
  /** A share of the user was revoked, or its gate was removed. */
  z.object({ type: z.literal('access_revoked'), gateId: uuidSchema }),
  /**
   * To the owner, and to members while the controller is offline. A phone that
   * holds a lower `seq` fetches the policy, to deliver it over Bluetooth.
   */
  z.object({
    type: z.literal('policy_changed'),
    gateId: uuidSchema,
    seq: z.int(),
  }),
  z.object({
    type: z.literal('gate_presence'),
    gateId: uuidSchema,
    online: z.boolean(),
  }),
  /** To the owner, and to members whose share allows an open now. */
  z.object({
    type: z.literal('gate_position'),
    gateId: uuidSchema,
    position: positionStatusSchema,
  }),
  /** To the user whose pulse left the sensor reading closed. */
  z.object({
    type: z.literal('gate_not_moved'),
    gateId: uuidSchema,
    requestId: uuidSchema,
  }),
  /** To the owner only: a share, or the controller's acknowledgement, changed. */
  z.object({ type: z.literal('shares_changed'), gateId: uuidSchema }),
  /** To the owner only: Activity, and with it a share's last use, changed. */
  z.object({ type: z.literal('events_changed'), gateId: uuidSchema }),
  /** The user's display name or signed-in devices changed. */
  z.object({ type: z.literal('account_changed') }),
]);
export type PushMessage = z.infer<typeof pushMessageSchema>;

/** The first and only frame that a phone sends. */
export const pushClientFrameSchema = z.object({
  type: z.literal('authenticate'),
  sessionToken: z.string().max(256),
});
export type PushClientFrame = z.infer<typeof pushClientFrameSchema>;

/** `heartbeat` exists because the WebSocket API of phones exposes no pings. */
export const pushServerFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('heartbeat') }),
  ...pushMessageSchema.options,
]);
export type PushServerFrame = z.infer<typeof pushServerFrameSchema>;
