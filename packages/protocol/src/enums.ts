// An item's index is its wire value: append, and never reorder.

export const SHARE_ROLES = ['family', 'staff', 'guest'] as const;
export type ShareRole = (typeof SHARE_ROLES)[number];

export const ROLES = ['owner', ...SHARE_ROLES] as const;
export type Role = (typeof ROLES)[number];

export const GATE_TYPES = ['gate', 'garage', 'door'] as const;
export type GateType = (typeof GATE_TYPES)[number];

export const OPEN_METHODS = ['ble', 'internet', 'voice'] as const;
export type OpenMethod = (typeof OPEN_METHODS)[number];

export const OPEN_RESULTS = ['opened', 'denied', 'timeout', 'error'] as const;
export type OpenResult = (typeof OPEN_RESULTS)[number];

export const WIFI_STATES = [
  'unconfigured',
  'connecting',
  'connected',
  'wrong_password',
  'network_not_found',
  'failed',
] as const;
export type WifiState = (typeof WIFI_STATES)[number];

/** Why a controller refuses a command. */
export const REFUSAL_REASONS = [
  'gate_removed',
  'revoked',
  'clock_unset',
  'not_started',
  'expired',
  'outside_window',
  'biometric_required',
  'rate_limited',
  'deadline_exceeded',
  'nonce_expired',
  /** The grant is missing or is not signed by the claimed server key. */
  'invalid_grant',
  /** The grant or document names another gate or controller. */
  'wrong_gate',
  /** The request is not signed by the grant's device key. */
  'invalid_signature',
  'role_not_allowed',
  'not_claimed',
  'already_claimed',
  'wrong_setup_code',
  'setup_locked',
  /** A ticket, policy, time token, time or acknowledgement failed its checks. */
  'invalid_document',
  /** The `requestId` was stored, but its pulse was never confirmed. */
  'outcome_unknown',
  /** The `requestId` could not be stored, so the relay was not energised. */
  'storage_failure',
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];
