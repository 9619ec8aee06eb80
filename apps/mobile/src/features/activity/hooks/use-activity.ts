import type {
  ActivityEvent,
  ActivityPerson,
  RouteOutput,
} from '@gatepost/api-schema';
import { DAY_MS } from '@gatepost/protocol';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useClient } from '../../../hooks/use-client.ts';

export interface ActivityFilter {
  userId?: string;
  /** A calendar day in the gate's time zone, in days since 1970. */
  dayIndex?: number;
}

type ActivityPages = InfiniteData<RouteOutput<'listEvents'>>;

export interface ActivityPagesResult {
  query: UseInfiniteQueryResult<ActivityPages>;
  /** Fetches the first page again, and drops the others. */
  refreshPages: () => Promise<unknown>;
}

const RECENT_EVENT_COUNT = 5;
/** A refetch requests every loaded page, so a longer list awaits `refreshPages`. */
const MAX_AUTO_REFETCH_PAGE_COUNT = 3;

export function isFilterActive({ userId, dayIndex }: ActivityFilter): boolean {
  return userId !== undefined || dayIndex !== undefined;
}

export function useActivityPages(
  gateId: string,
  { userId, dayIndex }: ActivityFilter
): ActivityPagesResult {
  const client = useClient();
  const queryClient = useQueryClient();
  const date =
    dayIndex === undefined
      ? undefined
      : new Date(dayIndex * DAY_MS).toISOString().slice(0, 10);

  const dropLaterPages = useCallback(() => {
    queryClient.setQueriesData<ActivityPages>(
      { queryKey: ['listEvents', gateId, 'pages'] },
      (data) =>
        data && {
          pages: data.pages.slice(0, 1),
          pageParams: data.pageParams.slice(0, 1),
        }
    );
  }, [queryClient, gateId]);
  // Only the first page outlives the screen or its filter.
  useEffect(() => dropLaterPages, [dropLaterPages, userId, date]);

  const query = useInfiniteQuery({
    queryKey: ['listEvents', gateId, 'pages', { userId, date }],
    queryFn: ({ pageParam }) =>
      client.sendRequest('listEvents', {
        params: { id: gateId },
        query: { cursor: pageParam, userId, date },
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: ({ state }) =>
      (state.data?.pages.length ?? 0) <= MAX_AUTO_REFETCH_PAGE_COUNT,
  });

  return {
    query,
    refreshPages() {
      dropLaterPages();
      return query.refetch();
    },
  };
}

export function useRecentEvents(
  gateId: string
): UseQueryResult<ActivityEvent[]> {
  const client = useClient();
  return useQuery({
    queryKey: ['listEvents', gateId, 'recent'],
    queryFn: () =>
      client.sendRequest('listEvents', {
        params: { id: gateId },
        query: { limit: RECENT_EVENT_COUNT },
      }),
    select: ({ events }) => events,
  });
}

export function useActivityPeople(
  gateId: string
): UseQueryResult<ActivityPerson[]> {
  const client = useClient();
  return useQuery({
    queryKey: ['listPeople', gateId],
    queryFn: () => client.sendRequest('listPeople', { params: { id: gateId } }),
    select: ({ people }) => people,
  });
}
