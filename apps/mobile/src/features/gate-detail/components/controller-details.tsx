import { getLinkStatus } from '@gatepost/client';
import { ListGroup, ListRow, Section } from '@gatepost/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GateProps } from '../../../components/gate-route.tsx';
import { useTimedClientState } from '../../../hooks/use-timed-client-state.ts';
import { formatRelativeGateTime } from '../../../time/gate-time.ts';

export function ControllerDetails({ gate }: GateProps): ReactElement {
  const { t } = useTranslation('gateDetail');
  const lastSeen = useTimedClientState((state, timeMs) => {
    if (getLinkStatus(state, gate.id) !== 'unreachable') return t('now');
    return (
      gate.lastSeenAt &&
      formatRelativeGateTime(Date.parse(gate.lastSeenAt), gate.timeZone, timeMs)
    );
  });
  return (
    <Section title={t('controller')}>
      <ListGroup>
        <ListRow title={t('lastSeen')} value={lastSeen ?? t('unknown')} />
        <ListRow title={t('firmware')} value={gate.firmware ?? t('unknown')} />
      </ListGroup>
    </Section>
  );
}
