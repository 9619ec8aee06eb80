import type { SetupFailure } from '@gatepost/client';
import { Banner } from '@gatepost/ui';
import type { ReactElement } from 'react';
import { ApiErrorBanner } from '../../../components/api-error-banner.tsx';
import { getSetupFailureMessage } from '../../../messages/setup-message.ts';

export interface SetupFailureBannerProps {
  mutation: {
    data?: SetupFailure | { status: 'identified' | 'verified' | 'claimed' };
    error: Error | null;
  };
}

export function SetupFailureBanner({
  mutation: { data, error },
}: SetupFailureBannerProps): ReactElement {
  return data?.status === 'failed' ? (
    <Banner tone="danger" message={getSetupFailureMessage(data)} />
  ) : (
    <ApiErrorBanner error={error} />
  );
}
