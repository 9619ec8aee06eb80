import type { OpenAttempt } from '@gatepost/client';
import { ResultOverlay } from '@gatepost/ui';
import type { ReactElement } from 'react';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useClient } from '../../../hooks/use-client.ts';
import { getOpenAttemptText } from '../../../messages/open-outcome-message.ts';
import { useOverlayControls } from '../hooks/use-overlay-controls.tsx';

/** Shows the open attempt that is not minimized, over every screen. */
export function OpenOverlay(): ReactElement | null {
  const attempt = useClientState(({ openAttempts }) =>
    Object.values(openAttempts).find(({ isMinimized }) => !isMinimized)
  );
  return attempt ? (
    <AttemptOverlay key={attempt.gateId} attempt={attempt} />
  ) : null;
}

function AttemptOverlay({ attempt }: { attempt: OpenAttempt }): ReactElement {
  const client = useClient();
  return (
    <ResultOverlay
      subject={attempt.gateName}
      onDismiss={() => client.dismissOpenAttempt(attempt.gateId)}
      {...getOpenAttemptText(attempt, client.getServerTimeMs())}
      {...useOverlayControls(attempt)}
    />
  );
}
