import { Banner } from '@gatepost/ui';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useClient } from '../../../hooks/use-client.ts';
import { getOpenAttemptText } from '../../../messages/open-outcome-message.ts';

export interface MinimizedAttemptProps {
  gateId: string;
}

/** Shows the progress or the result of an attempt that is not in the overlay. */
export function MinimizedAttempt({
  gateId,
}: MinimizedAttemptProps): ReactElement | null {
  const client = useClient();
  const attempt = useClientState(({ openAttempts }) =>
    openAttempts[gateId]?.isMinimized ? openAttempts[gateId] : null
  );
  if (!attempt) return null;

  const { title, warning } = getOpenAttemptText(
    attempt,
    client.getServerTimeMs()
  );
  if (attempt.stage === 'failed') {
    const text = warning ? { title, message: warning } : { message: title };
    return <Banner tone="danger" {...text} />;
  }
  return (
    <Banner
      tone={attempt.stage === 'opened' ? 'success' : 'info'}
      icon={'outcome' in attempt ? undefined : Hourglass}
      message={title}
    />
  );
}
