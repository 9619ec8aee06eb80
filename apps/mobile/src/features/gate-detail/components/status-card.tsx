import { Card, CardHeader } from '@gatepost/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GateNotices } from '../../../components/gate-notices.tsx';
import type { GateProps } from '../../../components/gate-route.tsx';
import { LINK_APPEARANCES } from '../../../components/link-badge.tsx';
import { PositionBadge } from '../../../components/position-badge.tsx';
import { useBluetoothNotice } from '../../../hooks/use-bluetooth-notice.ts';
import { useLinkStatus } from '../../../hooks/use-link-status.ts';
import { MinimizedAttempt } from '../../open/components/minimized-attempt.tsx';

export function StatusCard({ gate }: GateProps): ReactElement {
  const { t } = useTranslation(['gateDetail', 'common']);
  const linkStatus = useLinkStatus(gate);
  const canScan = useBluetoothNotice() === null;
  const descriptionKey =
    linkStatus === 'unreachable' && !canScan ? 'withoutBluetooth' : linkStatus;
  return (
    <Card>
      <CardHeader
        {...LINK_APPEARANCES[linkStatus]}
        title={t(`common:linkStatus.${linkStatus}`)}
        badge={gate.hasSensor && <PositionBadge gate={gate} />}
        description={t(`linkStatus.${descriptionKey}`)}
      />
      <MinimizedAttempt gateId={gate.id} />
      <GateNotices gate={gate} />
    </Card>
  );
}
