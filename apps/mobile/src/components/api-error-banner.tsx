import { Banner } from '@gatepost/ui';
import type { ReactElement } from 'react';
import { getApiErrorMessage } from '../messages/api-error-message.ts';

export interface ApiErrorBannerProps {
  error: Error | null;
}

export function ApiErrorBanner({
  error,
}: ApiErrorBannerProps): ReactElement | null {
  return error && <Banner tone="danger" message={getApiErrorMessage(error)} />;
}
