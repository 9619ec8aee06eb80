import { DAY_MS, MINUTE_MS, SECOND_MS } from './time/clock.ts';

export const PROTOCOL_VERSION = 1;

export const GRANT_MAX_VALIDITY_MS = 7 * DAY_MS;
export const GRANT_REFRESH_AGE_MS = DAY_MS;
/** Tolerance for a controller clock that runs behind the server's. */
export const GRANT_BACKDATE_MS = 15 * MINUTE_MS;

/** One open per gate per user in this interval. */
export const OPEN_RATE_LIMIT_MS = 3 * SECOND_MS;
/** A gate or garage gets no second pulse this soon after a pulse starts. */
export const PULSE_COALESCING_MS = 3 * SECOND_MS;
export const INTERNET_OPEN_TIMEOUT_MS = 8 * SECOND_MS;
/** The phone reuses the `requestId` of an unknown outcome for this long. */
export const REQUEST_ID_REUSE_MS = 10 * MINUTE_MS;
/** A controller waits this long for the server's answer to a renewal. */
export const RENEWAL_TIMEOUT_MS = 2500;
/** A controller's clock needs correction beyond this difference. */
export const MAX_CLOCK_DRIFT_MS = 30 * SECOND_MS;

export const MIN_RELAY_MS = SECOND_MS;
export const MAX_RELAY_MS = 30 * SECOND_MS;

export const MIN_TRAVEL_TIME_MS = 5 * SECOND_MS;
export const MAX_TRAVEL_TIME_MS = 60 * SECOND_MS;
export const DEFAULT_TRAVEL_TIME_MS = 20 * SECOND_MS;
/** A gate or garage that still reads closed this long after a pulse did not move. */
export const MOVEMENT_TIMEOUT_MS = 5 * SECOND_MS;

/** A gate is Nearby when its RSSI is strictly above this value. */
export const MIN_RSSI_DBM = -90;
export const NEARBY_WINDOW_MS = 3 * SECOND_MS;

export const NONCE_BYTES = 16;
/** Lifetime of a nonce that an open or a time token uses. */
export const NONCE_LIFETIME_MS = 10 * SECOND_MS;
export const BLUETOOTH_IDLE_TIMEOUT_MS = 10 * SECOND_MS;

export const SETUP_CODE_LENGTH = 6;

/** Owner revocations that a controller holds before a policy covers them. */
export const MAX_OWNER_REVOCATION_COUNT = 200;
export const MAX_EVENTS_PER_BATCH = 200;
/** Limit of a Bluetooth message and of a server-connection frame. */
export const MAX_MESSAGE_BYTES = 32 * 1024;
