import './gate-scene.css';

import { clsx } from 'clsx';
import type { CSSProperties, ReactElement } from 'react';

import type { ControllerSnapshot } from '../../controls/control-types.ts';
import { DoorDrawing, GarageDrawing, GateDrawing } from './gate-drawings.tsx';
import { useGateMotion } from './use-gate-motion.ts';

const DRAWINGS = {
  gate: { label: 'Gate', Drawing: GateDrawing },
  garage: { label: 'Garage door', Drawing: GarageDrawing },
  door: { label: 'Door', Drawing: DoorDrawing },
};

interface GateSceneProps {
  controller: ControllerSnapshot;
  /** A hidden scene stays mounted, so that its motion starts at the pulse. */
  isVisible: boolean;
}

export function GateScene({
  controller,
  isVisible,
}: GateSceneProps): ReactElement {
  const { description, targetFraction, transition } = useGateMotion(controller);
  const { label, Drawing } = DRAWINGS[controller.gate?.type ?? 'gate'];

  return (
    <svg
      className={clsx(
        'gate-scene',
        targetFraction > 0 && 'is-open',
        !isVisible && 'is-hidden'
      )}
      style={
        { '--open': targetFraction, '--motion': transition } as CSSProperties
      }
      viewBox="0 -20 360 210"
      role="img"
      aria-label={`${label}, ${description}`}
    >
      <rect y="-20" width="360" height="210" fill="var(--sky)" />
      <circle cx="318" cy="14" r="12" fill="var(--sun)" />
      <path d="M0 104q60-40 130-14t120-6 110 8v98H0z" fill="var(--hill)" />
      <path d="M0 124q90-18 180-8t180-2v76H0z" fill="var(--grass)" />
      <Drawing />
    </svg>
  );
}
