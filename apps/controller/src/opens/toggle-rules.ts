import {
  createRefusal,
  type GatePosition,
  type PulseAction,
  type RefusedResponse,
  type RequestedAction,
} from '@gatepost/protocol';

export interface MotorRequest {
  userId: string;
  requestId: string;
  /** Absent for an open. */
  action?: RequestedAction;
  /** The sender is at the gate, or has confirmed a pulse of unknown direction. */
  allowsToggle?: boolean;
}

export interface MotorState {
  position: GatePosition;
  /** Zero at rest. */
  travelRemainingMs: number;
  /** Null if the wall button started the travel, or a restart interrupted it. */
  travelUserId: string | null;
  /** After a stopped close, most motors reverse at the next pulse. */
  wasCloseStopped: boolean;
}

export interface PlannedPulse {
  type: 'pulse';
  /** Absent when the pulse opens. */
  action?: PulseAction;
}

/** Decides what an authorised request does to a motor that opens, stops and closes in turn. */
export function planTogglePulse(
  { userId, action, allowsToggle }: MotorRequest,
  { position, travelRemainingMs, travelUserId, wasCloseStopped }: MotorState
): PlannedPulse | RefusedResponse {
  const isMoving = travelRemainingMs > 0;
  if (action === 'stop') {
    return isMoving && travelUserId === userId
      ? { type: 'pulse', action }
      : createRefusal('not_moving');
  }
  const isAlreadyOpen = action === undefined && position === 'not_closed';
  // Without a user the travel is only inferred, so the sensor's reading is reported.
  if (isMoving && !(isAlreadyOpen && travelUserId === null)) {
    return createRefusal('already_moving', travelRemainingMs);
  }
  if (isAlreadyOpen) return createRefusal('already_open');

  switch (position) {
    case 'unknown':
      return allowsToggle
        ? { type: 'pulse', action: 'toggle' }
        : createRefusal('confirmation_required');
    case 'closed':
      return action ? createRefusal('already_closed') : { type: 'pulse' };
    case 'not_closed':
      return { type: 'pulse', action: wasCloseStopped ? 'toggle' : action };
  }
}
