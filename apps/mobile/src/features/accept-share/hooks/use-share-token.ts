import { useEffect, useState } from 'react';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useClient } from '../../../hooks/use-client.ts';

/**
 * Returns the most recently held share token, also after the client releases
 * it. Leaving the screen releases it.
 */
export function useShareToken(): string | null {
  const client = useClient();
  const heldToken = useClientState((state) => state.heldShareToken);
  const [token, setToken] = useState(heldToken);
  if (heldToken !== null && heldToken !== token) setToken(heldToken);

  useEffect(
    () => () => {
      // If the session has ended, the link stays held for the next sign-in.
      if (client.store.getState().session.status === 'signed_in') {
        void client.releaseShareLink();
      }
    },
    [client]
  );
  return token;
}
