import { useQuery } from '@tanstack/react-query';
import {
  getOfflineQueryOptions,
  type OfflineRouteName,
} from '../query/offline-queries.ts';
import { useClient } from './use-client.ts';

export interface OfflineQueryResult<Data> {
  /** Undefined until it has been fetched once on this phone. */
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Keeps `data`, which comes from the client's store, current. */
export function useOfflineQuery<Data>(
  routeName: OfflineRouteName,
  gateId: string,
  data: Data | undefined
): OfflineQueryResult<Data> {
  const { error, refetch } = useQuery(
    getOfflineQueryOptions(useClient(), routeName, gateId)
  );
  return { data, error, refetch };
}
