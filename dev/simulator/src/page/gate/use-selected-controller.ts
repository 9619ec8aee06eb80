import { useEffect, useState } from 'react';

import { useSimulatorStore } from '../simulator-store.ts';

/** The selection also moves by itself, to whichever controller is in use. */
export function useSelectedController(): [
  selectedId: string | null,
  setSelectedId: (controllerId: string) => void,
] {
  const [selectedId, setSelectedId] = useState<string | null>(null);

  useEffect(
    () =>
      useSimulatorStore.subscribe((current, previous) => {
        const activity = current.snapshot?.activity;
        const previousNumber = previous.snapshot?.activity?.sequenceNumber;
        if (activity && activity.sequenceNumber !== previousNumber) {
          setSelectedId(activity.controllerId);
        }
      }),
    []
  );

  return [selectedId, setSelectedId];
}
