import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useRuntime } from '../runtime/runtime-context.ts';
import { parseIncomingLink } from './incoming-link.ts';

export function useIncomingLinks(): void {
  const { adapters, client } = useRuntime();
  const router = useRouter();

  useEffect(
    () =>
      adapters.linking.subscribeToUrls((url) => {
        const link = parseIncomingLink(url);
        if (link === null) return;
        // An earlier open's result must not cover the link's screen.
        client.dismissOpenAttempt();
        if (link.type === 'share') {
          client.holdShareLink(url).catch(adapters.reportError);
        } else if (link.type === 'incomplete_share') {
          router.navigate('/not-found');
        } else if (client.store.getState().session.status === 'signed_in') {
          router.navigate(link.path);
        }
      }),
    [adapters, client, router]
  );
}
