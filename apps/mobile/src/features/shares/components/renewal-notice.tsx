import { Banner } from '@gatepost/ui';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatList } from '../../../messages/format-list.ts';

export interface RenewalNoticeProps {
  /** The gates without Wi-Fi at which the stay outlasts one grant. */
  gateNames: string[];
  audience: 'owner' | 'member';
}

export function RenewalNotice({
  gateNames,
  audience,
}: RenewalNoticeProps): ReactElement | null {
  const { t } = useTranslation('shares', { keyPrefix: 'renewal' });
  if (gateNames.length === 0) return null;
  return (
    <Banner
      tone="info"
      icon={WifiOff}
      title={t('title', {
        count: gateNames.length,
        gateNames: formatList(gateNames),
      })}
      message={t(audience)}
    />
  );
}
