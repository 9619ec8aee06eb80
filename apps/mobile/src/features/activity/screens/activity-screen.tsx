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
import { ApiErrorBanner } from '../../../components/api-error-banner.tsx';
import type { GateProps } from '../../../components/gate-route.tsx';
import {
  QueryPlaceholder,
  StaleDataBanner,
} from '../../../components/query-status.tsx';
import { StackScreen } from '../../../components/stack-screen.tsx';
import { useClient } from '../../../hooks/use-client.ts';
import { useFormatGateTime } from '../../../hooks/use-format-gate-time.ts';
import { useTimedClientState } from '../../../hooks/use-timed-client-state.ts';
import { formatZoneName, isOffsetDifferent } from '../../../time/gate-time.ts';
import {
  createActivityListItems,
  getDayIndex,
  getEventKey,
} from '../activity-list-items.ts';
import { ActivityFilters } from '../components/activity-filters.tsx';
import { ActivityListRow } from '../components/activity-list-row.tsx';
import {
  isFilterActive,
  useActivityPages,
  type ActivityFilter,
} from '../hooks/use-activity.ts';

export function ActivityScreen({ gate }: GateProps): ReactElement {
  const { t } = useTranslation('activity');
  const { timeZone } = gate;
  const formatTime = useFormatGateTime(timeZone);
  const currentTimeMs = useClient().getServerTimeMs();
  const currentDayIndex = useTimedClientState((_state, timeMs) =>
    getDayIndex(timeMs, timeZone)
  );
  const [filter, setFilter] = useState<ActivityFilter>({});
  const { query, refreshPages } = useActivityPages(gate.id, filter);
  const pages = query.data?.pages;
  const collectedAt = pages?.[0]?.collectedAt;
  const items = useMemo(
    () =>
      createActivityListItems(
        pages?.flatMap(({ events }) => events) ?? [],
        timeZone
      ),
    [pages, timeZone]
  );

  const header = (
    <>
      <ActivityFilters
        gateId={gate.id}
        currentDayIndex={currentDayIndex}
        filter={filter}
        onChange={setFilter}
      />
      {!query.isFetchNextPageError && <StaleDataBanner query={query} />}
      {pages && !gate.online && (
        <Banner
          tone="neutral"
          title={
            collectedAt
              ? t('collection.collectedAt', { time: formatTime(collectedAt) })
              : t('collection.never')
          }
          message={t('collection.message')}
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
      title={t('empty.title')}
      message={t('empty.message')}
    />
  );
  const footer = (
    <>
      {query.isFetchNextPageError && <ApiErrorBanner error={query.error} />}
      {query.hasNextPage && (
        <Button
          label={t('loadMore')}
          variant="ghost"
          isBusy={query.isFetching}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );

  return (
    <StackScreen title={t('title')} subtitle={gate.name} isScrollable={false}>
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
        onRefresh={refreshPages}
        onStartReachedThreshold={1}
        onStartReached={() => {
          if (!query.isEnabled) void refreshPages();
        }}
        onEndReached={() => {
          if (query.hasNextPage && !query.isFetching && !query.isError)
            void query.fetchNextPage();
        }}
        ItemSeparatorComponent={undefined}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          pages ? emptyState : <QueryPlaceholder query={query} />
        }
        ListFooterComponent={footer}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING[3], paddingBottom: SPACING[3] },
});
