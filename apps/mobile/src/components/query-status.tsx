import { Banner, ErrorState, SkeletonList } from '@gatepost/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClientState } from '../hooks/use-client-state.ts';
import { i18n } from '../i18n/i18n.ts';
import {
  getLoadErrorMessage,
  isConnectionError,
} from '../messages/api-error-message.ts';

export interface QueryStatusProps {
  query: Pick<UseQueryResult, 'data' | 'error'> & {
    refetch: () => Promise<unknown>;
  };
}

export interface QueryPlaceholderProps extends QueryStatusProps {
  /** Takes the space of one row, for a section of a screen. */
  isCompact?: boolean;
}

function describeLoadError(
  error: Error,
  isOnline: boolean
): { title: string; message: string } {
  if (!isOnline) {
    return {
      title: i18n.t('connection.offline'),
      message: i18n.t('connection.loadsWhenOnline'),
    };
  }
  const errorMessage = getLoadErrorMessage(error);
  return isConnectionError(error)
    ? { title: errorMessage, message: i18n.t('connection.checkConnection') }
    : { title: i18n.t('connection.loadFailed'), message: errorMessage };
}

/** Replaces the content of a query that has no data: a skeleton, or its error. */
export function QueryPlaceholder({
  query,
  isCompact = false,
}: QueryPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useClientState((state) => state.isOnline);
  if (!query.error)
    return <SkeletonList label={t('loading')} rowCount={isCompact ? 1 : 3} />;

  const ErrorView = isCompact ? Banner : ErrorState;
  return (
    <ErrorView
      {...describeLoadError(query.error, isOnline)}
      icon={isOnline ? undefined : WifiOff}
      action={{ label: t('retry'), onPress: () => void query.refetch() }}
    />
  );
}

/** Marks a query's cached data while it cannot be refreshed. */
export function StaleDataBanner({
  query,
}: QueryStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useClientState((state) => state.isOnline);
  if (query.data === undefined) return null;
  if (!isOnline)
    return <Banner icon={WifiOff} message={t('connection.offlineStale')} />;
  return (
    query.error && (
      <Banner
        message={t('connection.refreshFailed')}
        action={{ label: t('retry'), onPress: () => void query.refetch() }}
      />
    )
  );
}

/** Warns, while the phone is offline, that a screen cannot save changes. */
export function OfflineEditBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useClientState((state) => state.isOnline);
  return isOnline ? null : (
    <Banner icon={WifiOff} message={t('connection.offlineEdit')} />
  );
}
