import type { CachedShare } from '@gatepost/client';
import { EmptyState } from '@gatepost/ui';
import { useLocalSearchParams } from 'expo-router';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GateProps } from '../../../components/gate-route.tsx';
import { QueryPlaceholder } from '../../../components/query-status.tsx';
import { StackScreen } from '../../../components/stack-screen.tsx';
import { useShareList } from '../../../hooks/use-share-list.ts';

export interface ShareProps extends GateProps {
  share: CachedShare;
}

export interface ShareRouteProps extends GateProps {
  screen: ComponentType<ShareProps>;
}

/** Renders `screen` for the share of the route's `shareId`. */
export function ShareRoute({
  gate,
  screen: ShareScreen,
}: ShareRouteProps): ReactElement {
  const { t } = useTranslation('shares');
  const { shareId } = useLocalSearchParams<{ shareId: string }>();
  const query = useShareList(gate.id);
  const share = query.data?.find(({ id }) => id === shareId);

  if (share) return <ShareScreen key={share.id} gate={gate} share={share} />;
  return (
    <StackScreen title={t('title')} subtitle={gate.name}>
      {query.data ? (
        <EmptyState
          icon={UserRoundX}
          tone="neutral"
          title={t('missing.title')}
          message={t('missing.message')}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </StackScreen>
  );
}
