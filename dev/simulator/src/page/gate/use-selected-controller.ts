import { useEffect, useState } from 'react';

import type { ControllerSnapshot } from '../../controls/control-types.ts';
import { useSimulatorStore } from '../simulator-store.ts';

function hasNewOutput(
  current: ControllerSnapshot,
  previous: ControllerSnapshot | undefined
): boolean {
  if (!previous) return false;
  const hasNewCode =
    current.displayText !== '' && current.displayText !== previous.displayText;
  return hasNewCode || current.pulseCount > previous.pulseCount;
}

/** The selection follows whichever controller pulses or shows a new code. */
export function useSelectedController(): [
  selectedId: string | null,
  setSelectedId: (controllerId: string) => void,
] {
  const [selectedId, setSelectedId] = useState<string | null>(null);

  useEffect(
    () =>
      useSimulatorStore.subscribe((current, previous) => {
        const activeController = current.snapshot?.controllers.find(
          (controller, index) =>
            hasNewOutput(controller, previous.snapshot?.controllers[index])
        );
        if (activeController) setSelectedId(activeController.id);
      }),
    []
  );

  return [selectedId, setSelectedId];
}
