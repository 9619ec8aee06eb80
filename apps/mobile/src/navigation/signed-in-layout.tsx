import { Stack, useRouter } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { OpenOverlay } from '../features/open/components/open-overlay.tsx';
import { ForegroundRequestHandler } from '../features/voice-assistant/components/foreground-request-handler.tsx';
import { useClientState } from '../hooks/use-client-state.ts';

export function SignedInLayout(): ReactElement {
  const router = useRouter();
  const newestToken = useClientState((state) => state.heldShareTokens.at(-1));

  useEffect(() => {
    if (newestToken !== undefined) router.navigate('/accept-share');
  }, [newestToken, router]);

  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <OpenOverlay />
      <ForegroundRequestHandler />
    </>
  );
}
