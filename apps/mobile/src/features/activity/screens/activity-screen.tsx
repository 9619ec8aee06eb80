import { MINUTE_MS } from '@gatepost/protocol';
import {
  Banner,
  Button,
  EmptyState,
  IconLabel,
  ScreenList,
  SPACING,
} from '@gatepost/ui';
import Globe from 'lucide-react-native/icons/globe';
import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { GateProps } from '../../../components/gate-route.tsx';
import {
  QueryPlaceholder,
  StaleDataBanner,
} from '../../../components/query-status.tsx';
import { StackScreen } from '../../../components/stack-screen.tsx';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useClient } from '../../../hooks/use-client.ts';
import { useFirstActivityPage } from '../../../hooks/use-first-activity-page.ts';
import {
  useCurrentDayIndex,
  useFormatGateTime,
} from '../../../hooks/use-format-gate-time.ts';
import { useTimedClientState } from '../../../hooks/use-timed-client-state.ts';
import { getLoadErrorMessage } from '../../../messages/api-error-message.ts';
import { formatZoneName, isOffsetDifferent } from '../../../time/gate-time.ts';
import {
  createActivityQuery,
  EMPTY_FILTER,
  isFilterActive,
} from '../activity-filter.ts';
import {
  createActivityListItems,
  getEventKey,
} from '../activity-list-items.ts';
import { ActivityFilters } from '../components/activity-filters.tsx';
import { ActivityListRow } from '../components/activity-list-row.tsx';
import { ExportButton } from '../components/export-button.tsx';
import { useActivityPages } from '../hooks/use-activity.ts';

const MAX_CURRENT_COLLECTION_AGE_MS = 15 * MINUTE_MS;

export function ActivityScreen({ gate }: GateProps): ReactElement {
  const { t } = useTranslation('activity');
  const { timeZone } = gate;
  const formatTime = useFormatGateTime(timeZone);
  const currentTimeMs = useClient().getServerTimeMs();
  const currentDayIndex = useCurrentDayIndex(timeZone);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const activityQuery = createActivityQuery(filter, currentDayIndex);
  const {
    firstPageQuery: query,
    events,
    ...paging
  } = useActivityPages(gate.id, activityQuery);
  const collectedAt = useFirstActivityPage(gate.id).data?.collectedAt;
  const isCollectionCurrent = useTimedClientState(
    (_state, timeMs) =>
      !!collectedAt &&
      timeMs - Date.parse(collectedAt) < MAX_CURRENT_COLLECTION_AGE_MS
  );
  const isServerReachable = useClientState(
    (state) => state.isOnline && state.isServerReachable
  );
  const currentMessageKey = isServerReachable ? 'current' : 'awaitingUpload';
  const items = useMemo(
    () => createActivityListItems(events, timeZone),
    [events, timeZone]
  );

  const header = (
    <>
      <ActivityFilters
        gate={gate}
        currentDayIndex={currentDayIndex}
        filter={filter}
        onChange={setFilter}
      />
      <StaleDataBanner query={query} />
      {collectedAt !== undefined && !gate.online && (
        <Banner
          tone="neutral"
          title={
            collectedAt
              ? t('collection.collectedAt', { time: formatTime(collectedAt) })
              : t('collection.never')
          }
          message={t(
            `collection.${isCollectionCurrent ? currentMessageKey : 'outdated'}`
          )}
        />
      )}
      {isOffsetDifferent(timeZone, currentTimeMs) && (
        <IconLabel
          icon={Globe}
          label={t('zoneNote', { zoneName: formatZoneName(timeZone) })}
        />
      )}
    </>
  );
  const emptyState = isFilterActive(filter) ? (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('noMatches.title')}
      message={t('noMatches.message')}
    />
  ) : (
    <EmptyState
      icon={History}
      title={t(
        collectedAt && !isServerReachable ? 'nothingStored' : 'empty.title'
      )}
      message={t('empty.message')}
    />
  );
  const footer = (
    <>
      {paging.nextPageError && (
        <Banner
          tone="danger"
          message={getLoadErrorMessage(paging.nextPageError)}
        />
      )}
      {paging.hasNextPage && (
        <Button
          label={t('loadMore')}
          variant="ghost"
          isBusy={paging.isFetchingNextPage}
          onPress={paging.fetchNextPage}
        />
      )}
    </>
  );

  return (
    <StackScreen
      title={t('title')}
      subtitle={gate.name}
      isScrollable={false}
      headerActions={<ExportButton gate={gate} query={activityQuery} />}
    >
      <ScreenList
        data={items}
        keyExtractor={({ event }) => getEventKey(event)}
        renderItem={({ item }) => (
          <ActivityListRow
            {...item}
            timeZone={timeZone}
            currentDayIndex={currentDayIndex}
          />
        )}
        onRefresh={paging.refreshPages}
        onEndReached={() => {
          if (paging.hasNextPage && !paging.nextPageError)
            paging.fetchNextPage();
        }}
        ItemSeparatorComponent={undefined}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          query.data ? emptyState : <QueryPlaceholder query={query} />
        }
        ListFooterComponent={footer}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING[3], paddingBottom: SPACING[3] },
});
