import { PULSE_COALESCING_MS } from '@gatepost/protocol';
import type { VirtualGate } from '../create-virtual-gate.ts';
import {
  classifyTime,
  coalescesPulses,
  TIME_TOLERANCE_MS,
} from './outcome-checks.ts';
import type { Check, Tap } from './tap.ts';

export interface PulseHistory {
  /** The previous pulse since the controller's start, unless it was a stop. */
  previousPulseAtMs: number;
  /** Whether the motor was jammed or the sensor stuck at any time since that pulse. */
  hadMotorFault: boolean;
  /** Whether the controller has had the chance to learn that the share is revoked. */
  isRevocationEnforced: boolean;
}

/** Runs just before the relay is written, so the motor has not yet reacted. */
export function listPulseChecks(
  { clock, controller, model: { settings } }: VirtualGate,
  { user: { account }, options, ...tap }: Tap,
  { previousPulseAtMs, hadMotorFault, isRevocationEnforced }: PulseHistory
): Check[] {
  const timeMs = clock.getTimeMs();
  const elapsedMs = timeMs - previousPulseAtMs;
  const { action = 'open', deadlineMs = Infinity } = options;
  const motor = controller.motor.getSnapshot();
  const isToggle = motor.input === 'toggle';
  const isClosed = motor.openFraction === 0 && motor.direction === null;
  const needsFace =
    account.role === 'guest' &&
    settings.guestBiometric &&
    controller.getSnapshot().claim?.guestBiometric === true;

  return [
    [tap.pulseCount === 0, '1: a tap caused a second pulse'],
    [!tap.isRetryOfPulse, '1: a retry caused a second pulse'],
    [
      !coalescesPulses(settings) || elapsedMs >= PULSE_COALESCING_MS,
      '1: a pulse followed another within the coalescing period',
    ],
    [
      !isToggle ||
        action === 'stop' ||
        elapsedMs >= motor.travelTimeMs ||
        (motor.hasSensor && (isClosed || hadMotorFault)),
      '1: a pulse followed another within the travel time',
    ],
    [
      timeMs + tap.phoneSkewMs <= deadlineMs,
      "2: a pulse followed its phrase's deadline",
    ],
    [
      !isRevocationEnforced &&
        (account.revokedAtMs === null ||
          tap.startedAtMs <= account.revokedAtMs ||
          timeMs < account.grantsExpireAtMs + TIME_TOLERANCE_MS),
      '4: a revoked share caused a pulse',
    ],
    [
      classifyTime(account, timeMs) !== 'outside',
      '6: a pulse occurred outside its window',
    ],
    [
      !needsFace || tap.isFaceConfirmed,
      '6: a guest caused a pulse without face confirmation',
    ],
    [
      !isToggle ||
        !motor.hasSensor ||
        motor.isSensorStuck ||
        action !== 'open' ||
        isClosed,
      '7: an open pulsed a door that was not closed',
    ],
  ];
}
