import { useEffect, useRef, useState } from 'react';

/** Longer than it takes to complete a tap that has already been aimed. */
const SHIFT_DURATION_MS = 500;

export interface ShiftedRows {
  /** The rows from this index have just moved; Infinity if none has. */
  firstShiftedIndex: number;
  reportRowHeight: (rowId: string, height: number) => void;
}

/** Tracks which rows have moved because a row above was added, removed or resized. */
export function useShiftedRows(rowIds: readonly string[]): ShiftedRows {
  const heightsByRowId = useRef(new Map<string, number>());
  const [previousRowIds, setPreviousRowIds] = useState(rowIds);
  const [shift, setShift] = useState<{ index: number } | null>(null);

  function recordShift(index: number): void {
    setShift((previous) => ({
      index: Math.min(index, previous?.index ?? Infinity),
    }));
  }

  if (rowIds.join() !== previousRowIds.join()) {
    setPreviousRowIds(rowIds);
    const changedIndex = previousRowIds.findIndex(
      (id, index) => id !== rowIds[index]
    );
    if (changedIndex !== -1) recordShift(changedIndex);
  }

  useEffect(() => {
    if (!shift) return undefined;
    const timer = setTimeout(() => setShift(null), SHIFT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [shift]);

  return {
    firstShiftedIndex: shift?.index ?? Infinity,
    reportRowHeight(rowId, height) {
      // The rows of a screen that is hidden below another have no height.
      if (height === 0) return;
      const previousHeight = heightsByRowId.current.get(rowId) ?? height;
      heightsByRowId.current.set(rowId, height);
      if (Math.abs(height - previousHeight) > 1)
        recordShift(rowIds.indexOf(rowId) + 1);
    },
  };
}
