import { IconButton, ScreenList, Section } from '@gatepost/ui';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnectionBanners } from '../../../components/connection-banners.tsx';
import { DrawerScreen } from '../../../components/drawer-screen.tsx';
import { useClient } from '../../../hooks/use-client.ts';
import { GateCard } from '../components/gate-card.tsx';
import { GateListPlaceholder } from '../components/gate-list-placeholder.tsx';
import {
  createGateRows,
  createGroupedRows,
  type GateListRow,
} from '../gate-list-rows.ts';
import { useGateGroups } from '../hooks/use-gate-groups.ts';

function renderRow({ item }: { item: GateListRow }): ReactElement {
  return item.type === 'heading' ? (
    <Section title={item.name} />
  ) : (
    <GateCard gate={item.gate} />
  );
}

export function PlacesScreen(): ReactElement {
  const { t } = useTranslation('places');
  const client = useClient();
  const params = useLocalSearchParams<{ group?: string }>();
  const banners = useConnectionBanners();
  const groups = useGateGroups();
  // A deleted place matches no group, so the screen returns to all gates.
  const group = groups.find(({ id }) => id === params.group);
  const rows = group ? createGateRows(group) : createGroupedRows(groups);
  const hasRows = rows.length > 0;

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
      footer={hasRows && banners.length > 0 && banners}
      headerActions={
        hasRows && (
          <IconButton icon={Plus} label={t('addGate')} onPress={openAddGate} />
        )
      }
    >
      <ScreenList
        key={group?.id}
        data={rows}
        renderItem={renderRow}
        onRefresh={client.synchronizeState}
        ListEmptyComponent={
          <GateListPlaceholder groupId={group?.id} onAddGate={openAddGate} />
        }
      />
    </DrawerScreen>
  );
}
