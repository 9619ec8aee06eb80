import { NONCE, TEXT, TIME_MS } from '../encoding/codec.ts';
import { defineDocument } from './signed-document.ts';

/**
 * Signed by the server. The controller adds the monotonic time since it issued
 * `nonce`, so a delayed token can only put its clock ahead, by at most
 * `NONCE_LIFETIME_MS`.
 */
export interface TimeToken {
  controllerId: string;
  nonce: Uint8Array;
  timeMs: number;
}

export const TIME_TOKEN_FORMAT = defineDocument<TimeToken>('time_token', {
  controllerId: TEXT,
  nonce: NONCE,
  timeMs: TIME_MS,
});
