import { Banner } from '@gatepost/ui';
import type { ReactElement } from 'react';
import { useBiometricNotice } from '../../../hooks/use-biometric-notice.ts';

export function BiometricWarning(): ReactElement | null {
  const notice = useBiometricNotice();
  return notice && <Banner {...notice} />;
}
