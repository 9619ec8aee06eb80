import { ListGroup, ListRow } from '@gatepost/ui';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GateProps } from '../../../components/gate-route.tsx';
import {
  QueryPlaceholder,
  StaleDataBanner,
} from '../../../components/query-status.tsx';
import { useFormatGateTime } from '../../../hooks/use-format-gate-time.ts';
import { getEventKey } from '../activity-list-items.ts';
import { useRecentEvents } from '../hooks/use-activity.ts';
import { EventRow } from './event-row.tsx';

/** The last five events of a gate that the user owns. */
export function RecentEvents({ gate }: GateProps): ReactElement {
  const { t } = useTranslation('activity');
  const formatTime = useFormatGateTime(gate.timeZone);
  const query = useRecentEvents(gate.id);
  if (!query.data) return <QueryPlaceholder query={query} isCompact />;
  return (
    <>
      <StaleDataBanner query={query} />
      <ListGroup>
        {query.data.length === 0 && (
          <ListRow icon={History} title={t('empty.title')} />
        )}
        {query.data.map((event) => (
          <EventRow
            key={getEventKey(event)}
            event={event}
            time={formatTime(event.occurredAt)}
          />
        ))}
      </ListGroup>
    </>
  );
}
