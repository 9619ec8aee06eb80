import { Section } from '@gatepost/ui';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ConnectionBanner } from '../../../components/connection-banner.tsx';
import type { GateProps } from '../../../components/gate-route.tsx';
import { StackScreen } from '../../../components/stack-screen.tsx';
import { useClient } from '../../../hooks/use-client.ts';
import { RecentEvents } from '../../activity/components/recent-events.tsx';
import { GateOpenButton } from '../../open/components/gate-open-button.tsx';
import { ControllerDetails } from '../components/controller-details.tsx';
import { FaultBanners } from '../components/fault-banners.tsx';
import { LeaveButton } from '../components/leave-button.tsx';
import { MemberAccess } from '../components/member-access.tsx';
import { OwnerLinks } from '../components/owner-links.tsx';
import { StatusCard } from '../components/status-card.tsx';

/** In a shorter window, the large button would leave too little room to scroll. */
const MIN_HEIGHT_FOR_LARGE_BUTTON = 660;

export function GateDetailScreen({ gate }: GateProps): ReactElement {
  const { t } = useTranslation(['common', 'gateDetail']);
  const client = useClient();
  const queryClient = useQueryClient();
  const isWindowTall =
    useWindowDimensions().height >= MIN_HEIGHT_FOR_LARGE_BUTTON;

  async function refreshGate(): Promise<void> {
    await client.synchronizeState();
    await queryClient.invalidateQueries({ queryKey: ['listEvents', gate.id] });
  }

  return (
    <StackScreen
      title={gate.name}
      subtitle={gate.placeName ?? t('sharedBy', { ownerName: gate.ownerName })}
      onRefresh={refreshGate}
      footer={
        <View style={styles.footer}>
          <GateOpenButton
            gate={gate}
            size={isWindowTall ? 'large' : 'regular'}
          />
        </View>
      }
    >
      <StatusCard gate={gate} />
      <ConnectionBanner gate={gate} />
      <FaultBanners gate={gate} />
      {gate.role === 'owner' ? (
        <>
          <OwnerLinks gate={gate} />
          <Section title={t('gateDetail:recentActivity')}>
            <RecentEvents gate={gate} />
          </Section>
          <ControllerDetails gate={gate} />
        </>
      ) : (
        <>
          <MemberAccess gate={gate} />
          <LeaveButton gate={gate} />
        </>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ footer: { alignItems: 'center' } });
