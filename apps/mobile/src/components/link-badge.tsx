import type { LinkStatus } from '@gatepost/client';
import { Badge, type BadgeProps } from '@gatepost/ui';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export const LINK_APPEARANCES: Record<
  LinkStatus,
  Required<Pick<BadgeProps, 'tone' | 'icon'>>
> = {
  nearby: { tone: 'success', icon: Bluetooth },
  online: { tone: 'info', icon: Globe },
  unreachable: { tone: 'neutral', icon: CloudOff },
};

export interface LinkBadgeProps {
  status: LinkStatus;
}

export function LinkBadge({ status }: LinkBadgeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge {...LINK_APPEARANCES[status]} label={t(`linkStatus.${status}`)} />
  );
}
