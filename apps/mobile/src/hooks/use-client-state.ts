import type { ClientState } from '@gatepost/client';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useClient } from './use-client.ts';

/** Re-renders only when the selected value differs in a shallow comparison. */
export function useClientState<Value>(
  selectValue: (state: ClientState) => Value
): Value {
  return useStore(useClient().store, useShallow(selectValue));
}
