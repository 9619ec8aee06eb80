import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useRuntime } from '../../../runtime/runtime-context.ts';

/**
 * Returns the most recently held share token, also after the client releases
 * it. Leaving the screen releases it, and shows the next held link.
 */
export function useShareToken(): string | null {
  const { adapters, client } = useRuntime();
  const heldTokens = useClientState((state) => state.heldShareTokens);
  const [shown, setShown] = useState({ heldTokens, token: heldTokens.at(-1) });
  if (heldTokens !== shown.heldTokens) {
    const isRelease = heldTokens.length < shown.heldTokens.length;
    setShown({
      heldTokens,
      token: isRelease ? shown.token : heldTokens.at(-1),
    });
  }

  const releaseToken = useEffectEvent(async (): Promise<void> => {
    // If the session has ended, the link stays held for the next sign-in.
    if (!shown.token || client.store.getState().session.status !== 'signed_in')
      return;
    await client.releaseShareLink(shown.token);
    if (client.store.getState().heldShareTokens.length > 0)
      router.navigate('/accept-share');
  });
  useEffect(
    () => () => void releaseToken().catch(adapters.reportError),
    [adapters]
  );
  return shown.token ?? null;
}
