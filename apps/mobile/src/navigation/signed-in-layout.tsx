import { Stack, useRouter } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { OpenOverlay } from '../features/open/components/open-overlay.tsx';
import { ForegroundRequestHandler } from '../features/voice-assistant/components/foreground-request-handler.tsx';
import { useClientState } from '../hooks/use-client-state.ts';

export function SignedInLayout(): ReactElement {
  const router = useRouter();
  const heldShareToken = useClientState((state) => state.heldShareToken);

  useEffect(() => {
    if (heldShareToken !== null) router.navigate('/accept-share');
  }, [heldShareToken, router]);

  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <OpenOverlay />
      <ForegroundRequestHandler />
    </>
  );
}
