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

/** What a controller supports beyond the base protocol, or has fitted. */
export const CAPABILITIES = [
  /** `requestAgeMs` in an open, and the extensions of its response. */
  'open_details',
  /** The `renew_grant` command. */
  'renewal',
  /** The `revoke_shares` command, and `settledRevocations` in a policy. */
  'owner_revocation',
  /** `narrowings` in a policy. */
  'narrowing',
  /** `toggleMotor` in a policy; `action` and `allowsToggle` in an open. */
  'toggle_motor',
  /** A position sensor is fitted. */
  'position_sensor',
  /** The `scan_wifi` command. */
  'wifi_scan',
  /** The `get_policy` command and the `policy_request` message. */
  'policy_return',
  /** There is no display, so the setup code is on a label. */
  'setup_label',
] as const;
export type Capability = (typeof CAPABILITIES)[number];

export const CONTROLLER_FAULTS = [
  'storage',
  /** The clock is unset. */
  'clock',
  /** A network is stored, and joining it fails. */
  'wifi',
  /** The latest Wi-Fi update failed, so the previous network is still in use. */
  'wifi_update',
] as const;
export type ControllerFault = (typeof CONTROLLER_FAULTS)[number];

export const MOTOR_INPUTS = ['open_only', 'toggle'] as const;
export type MotorInput = (typeof MOTOR_INPUTS)[number];

export const GATE_POSITIONS = ['unknown', 'closed', 'not_closed'] as const;
export type GatePosition = (typeof GATE_POSITIONS)[number];

/** What a tap over Bluetooth can ask of a toggle motor, besides an open. */
export const REQUESTED_ACTIONS = ['stop', 'close'] as const;
export type RequestedAction = (typeof REQUESTED_ACTIONS)[number];

/** What a pulse did, if it did not open. `toggle` has an unknown direction. */
export const PULSE_ACTIONS = [...REQUESTED_ACTIONS, 'toggle'] as const;
export type PulseAction = (typeof PULSE_ACTIONS)[number];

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
  /** The change could not be stored. For an open, the relay was not energized. */
  'storage_failure',
  /** Decoded in place of a reason that this version does not define. */
  'unrecognized',
  /** The share was narrowed after the grant was issued; a renewal replaces it. */
  'superseded',
  /** The label's code is accepted only after a press of the board's button. */
  'button_press_required',
  /** The controller could not relay a renewal. */
  'server_unreachable',
  /** The phone, rather than its share, is revoked. */
  'signed_out',
  /** The limit of grants, or `MAX_OWNER_REVOCATION_COUNT`. */
  'limit_reached',
  // The remaining reasons apply to toggle motors, and none causes a pulse.
  'already_open',
  'already_closed',
  'already_moving',
  /** A stop needs a travel that the same user started. */
  'not_moving',
  /** The pulse could close the door, and the open lacks `allowsToggle`. */
  'confirmation_required',
  /** A stop or close needs a toggle motor and a tap over Bluetooth. */
  'action_not_allowed',
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];
