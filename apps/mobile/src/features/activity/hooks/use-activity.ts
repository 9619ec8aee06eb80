import type {
  ActivityEvent,
  ActivityFilter,
  ActivityPage,
  ActivityPerson,
} from '@gatepost/api-schema';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useClient } from '../../../hooks/use-client.ts';
import { useFirstActivityPage } from '../../../hooks/use-first-activity-page.ts';
import type { OfflineQueryResult } from '../../../hooks/use-offline-query.ts';
import { isContinuation, joinActivityPages } from '../activity-list-items.ts';

export interface ActivityPagesResult {
  firstPageQuery: OfflineQueryResult<ActivityPage>;
  events: ActivityEvent[];
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  nextPageError: Error | null;
  fetchNextPage: () => void;
  /** Fetches the first page again, and drops the others. */
  refreshPages: () => Promise<unknown>;
}

/**
 * Only the first page is fetched again after a change. The pages below it are a
 * snapshot, which starts with the first page as it was when paging began.
 */
export function useActivityPages(
  gateId: string,
  query: ActivityFilter
): ActivityPagesResult {
  const client = useClient();
  const queryClient = useQueryClient();

  function fetchPage(cursor?: string): Promise<ActivityPage> {
    return client.sendRequest('listEvents', {
      params: { id: gateId },
      query: { ...query, cursor },
    });
  }

  const isFiltered = Object.values(query).some((value) => value !== undefined);
  const storedQuery = useFirstActivityPage(gateId);
  const filteredQuery = useQuery({
    queryKey: ['listEvents', gateId, query],
    queryFn: () => fetchPage(),
    enabled: isFiltered,
  });
  const firstPageQuery = isFiltered ? filteredQuery : storedQuery;
  const firstPage = firstPageQuery.data;

  // The key names no route, so that no change invalidates the snapshot.
  const snapshotKey = ['activitySnapshot', gateId, query];
  const snapshot = useInfiniteQuery({
    queryKey: snapshotKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: false,
    gcTime: 0,
  });
  const pages =
    firstPage && isContinuation(firstPage, snapshot.data?.pages)
      ? snapshot.data?.pages
      : undefined;
  const events = useMemo(
    () => (firstPage ? joinActivityPages(firstPage, pages) : []),
    [firstPage, pages]
  );

  return {
    firstPageQuery,
    events,
    hasNextPage: Boolean((pages?.at(-1) ?? firstPage)?.nextCursor),
    isFetchingNextPage: snapshot.isFetching,
    nextPageError: snapshot.error,
    fetchNextPage() {
      if (!pages)
        queryClient.setQueryData(snapshotKey, {
          pages: [firstPage],
          pageParams: [undefined],
        });
      void snapshot.fetchNextPage({ cancelRefetch: false });
    },
    async refreshPages() {
      await queryClient.resetQueries({ queryKey: snapshotKey });
      return firstPageQuery.refetch();
    },
  };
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
