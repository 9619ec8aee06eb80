import type { MotorSnapshot } from '@gatepost/dev-stand-ins/controller/hardware/simulated-motor';
import { useEffect, useState } from 'react';

import type { ControllerSnapshot } from '../../controls/control-types.ts';

/** An open-only motor is drawn as closing by itself this long after the last pulse. */
const AUTO_CLOSE_DELAY_MS = 6000;

export interface GateMotion {
  description: string;
  /** Where the drawing moves to, from 0 (closed) to 1 (open). */
  targetFraction: number;
  /** A CSS duration and timing function. */
  transition: string;
}

function getToggleMotion({
  direction,
  openFraction,
  travelTimeMs,
}: MotorSnapshot): GateMotion {
  const targetFraction =
    direction === null ? openFraction : Number(direction === 'opening');
  const remainingMs = Math.abs(targetFraction - openFraction) * travelTimeMs;
  return {
    description: direction ?? ['closed', 'open'][openFraction] ?? 'stopped',
    targetFraction,
    transition: `${Math.round(remainingMs)}ms linear`,
  };
}

export function useGateMotion({
  motor,
  pulseCount,
  isRelayEnergized,
}: ControllerSnapshot): GateMotion {
  const [closedPulseCount, setClosedPulseCount] = useState(pulseCount);

  useEffect(() => {
    const timer = setTimeout(
      () => setClosedPulseCount(pulseCount),
      AUTO_CLOSE_DELAY_MS
    );
    return () => clearTimeout(timer);
  }, [pulseCount]);

  if (motor.input === 'toggle') return getToggleMotion(motor);
  const isOpen = pulseCount > closedPulseCount || isRelayEnergized;
  return {
    description: isOpen ? 'open' : 'closed',
    targetFraction: Number(isOpen),
    transition: '1600ms var(--easing)',
  };
}
