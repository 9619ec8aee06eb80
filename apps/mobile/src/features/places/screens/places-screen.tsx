import { IconButton } from '@gatepost/ui';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnectionBanner } from '../../../components/connection-banner.tsx';
import { DrawerScreen } from '../../../components/drawer-screen.tsx';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useClient } from '../../../hooks/use-client.ts';
import { GateListPlaceholder } from '../components/gate-list-placeholder.tsx';
import { GateList } from '../components/gate-list.tsx';
import { createGroupedRows, groupUnfinishedGates } from '../gate-list-rows.ts';
import { useGateGroups } from '../hooks/use-gate-groups.ts';

export function PlacesScreen(): ReactElement {
  const { t } = useTranslation('places');
  const client = useClient();
  const params = useLocalSearchParams<{ group?: string }>();
  const groups = useGateGroups();
  const unfinishedGroup = groupUnfinishedGates(
    useClientState(({ pendingClaims, removedGates }) => ({
      pendingClaims,
      removedGates,
    })),
    t('unfinished.title')
  );
  // A deleted place matches no group, so the screen returns to all gates.
  const group = groups.find(({ id }) => id === params.group);
  const rows = group?.rows ?? createGroupedRows([...groups, unfinishedGroup]);
  const gates =
    group?.gates ?? groups.flatMap((listedGroup) => listedGroup.gates);
  const hasGates = gates.length > 0;
  const banner = useConnectionBanner(gates);

  function openAddGate(): void {
    router.navigate({
      pathname: '/add-gate',
      params: group && { placeId: group.id },
    });
  }

  return (
    <DrawerScreen
      title={group?.name ?? t('allGates')}
      isScrollable={false}
      // Above the list, a new banner would move another gate's Open under a tap.
      footer={hasGates && banner}
      headerActions={
        hasGates && (
          <IconButton icon={Plus} label={t('addGate')} onPress={openAddGate} />
        )
      }
    >
      <GateList
        key={group?.id}
        rows={rows}
        onRefresh={client.synchronizeState}
        placeholder={
          hasGates ? undefined : (
            <GateListPlaceholder
              groupId={group?.id}
              isCompact={rows.some(
                ({ type }) => type === 'ended' || type === 'claim'
              )}
              onAddGate={openAddGate}
            />
          )
        }
      />
    </DrawerScreen>
  );
}
