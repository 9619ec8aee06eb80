import { useEffect } from 'react';
import { useAdapters } from '../../../hooks/use-adapters.ts';
import { subscribeToForegroundRequests } from '../../../voice/foreground-requests.ts';
import { useOpenGate } from '../../open/hooks/use-open-gate.ts';

/** Finishes a voice request that came to the foreground for face confirmation. */
export function ForegroundRequestHandler(): null {
  const adapters = useAdapters();
  const openGate = useOpenGate();
  useEffect(
    () => subscribeToForegroundRequests(adapters, openGate),
    [adapters, openGate]
  );
  return null;
}
