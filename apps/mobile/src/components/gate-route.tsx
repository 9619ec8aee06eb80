import type { Gate } from '@gatepost/api-schema';
import { EmptyState } from '@gatepost/ui';
import { router, useLocalSearchParams } from 'expo-router';
import Fence from 'lucide-react-native/icons/fence';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClientState } from '../hooks/use-client-state.ts';
import { useGate } from '../hooks/use-gate.ts';
import { useTimedClientState } from '../hooks/use-timed-client-state.ts';
import { getEndedAccessText } from '../messages/ended-access-message.ts';
import { InitialLoadState } from './initial-load-state.tsx';
import { StackScreen } from './stack-screen.tsx';

export interface GateProps {
  gate: Gate;
}

export interface GateRouteProps {
  screen: ComponentType<GateProps>;
  isOwnerOnly?: boolean;
}

/** Renders `screen` for the gate of the route's `id`, while the user has access. */
export function GateRoute({
  screen: GateScreen,
  isOwnerOnly = false,
}: GateRouteProps): ReactElement {
  const { t } = useTranslation();
  const gateId = useLocalSearchParams<{ id: string }>().id;
  const gate = useGate(gateId);
  const endedAccessText = useTimedClientState(({ endedAccess }, timeMs) => {
    const record = endedAccess[gateId];
    return record && record.gate.role !== 'owner'
      ? getEndedAccessText(record, timeMs)
      : null;
  });
  const hasGateList = useClientState((state) => state.hasGateList);

  if (gate && (!isOwnerOnly || gate.role === 'owner')) {
    return <GateScreen key={gate.id} gate={gate} />;
  }
  return (
    <StackScreen>
      {hasGateList ? (
        <EmptyState
          icon={Fence}
          tone="neutral"
          title={t('gateUnavailable.title')}
          message={t('gateUnavailable.message')}
          {...endedAccessText}
          action={{
            label: t('goToGates'),
            onPress: () => router.dismissTo('/'),
          }}
        />
      ) : (
        <InitialLoadState />
      )}
    </StackScreen>
  );
}
