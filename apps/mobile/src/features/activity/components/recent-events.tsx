import { ListGroup, ListRow } from '@gatepost/ui';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GateProps } from '../../../components/gate-route.tsx';
import { QueryPlaceholder } from '../../../components/query-status.tsx';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useFirstActivityPage } from '../../../hooks/use-first-activity-page.ts';
import { useFormatGateTime } from '../../../hooks/use-format-gate-time.ts';
import { isConnectionError } from '../../../messages/api-error-message.ts';
import { getEventKey } from '../activity-list-items.ts';
import { EventRow } from './event-row.tsx';

const RECENT_EVENT_COUNT = 5;

/** The last events of a gate that the user owns. The screen reports connection errors. */
export function RecentEvents({ gate }: GateProps): ReactElement {
  const { t } = useTranslation('activity');
  const formatTime = useFormatGateTime(gate.timeZone);
  const query = useFirstActivityPage(gate.id);
  const emptyKey = useClientState((state) =>
    state.isOnline ? 'empty.title' : 'nothingStored'
  );
  if (!query.data && !isConnectionError(query.error))
    return <QueryPlaceholder query={query} isCompact />;
  const events = query.data?.events.slice(0, RECENT_EVENT_COUNT) ?? [];
  return (
    <ListGroup>
      {events.length === 0 && (
        <ListRow
          icon={History}
          title={t(query.data ? emptyKey : 'notLoaded')}
        />
      )}
      {events.map((event) => (
        <EventRow
          key={getEventKey(event)}
          event={event}
          time={formatTime(event.occurredAt)}
        />
      ))}
    </ListGroup>
  );
}
