import { EmptyState, ScreenList, SPACING, Text } from '@gatepost/ui';
import { router } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DrawerScreen } from '../../../components/drawer-screen.tsx';
import { InitialLoadState } from '../../../components/initial-load-state.tsx';
import { useAdapters } from '../../../hooks/use-adapters.ts';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useClient } from '../../../hooks/use-client.ts';
import { useGateGroups } from '../../places/hooks/use-gate-groups.ts';
import { VoiceGateCard } from '../components/voice-gate-card.tsx';
import { useVoiceGates } from '../hooks/use-voice-settings.ts';

function EmptyGateList(): ReactElement {
  const { t } = useTranslation(['voice', 'common']);
  const hasGateList = useClientState((state) => state.hasGateList);
  if (!hasGateList) return <InitialLoadState />;
  return (
    <EmptyState
      icon={Mic}
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{
        label: t('common:goToGates'),
        onPress: () => router.navigate('/'),
      }}
    />
  );
}

export function VoiceAssistantScreen(): ReactElement {
  const { t } = useTranslation('voice');
  const { platform } = useAdapters();
  const client = useClient();
  const gates = useGateGroups().flatMap((group) => group.gates);
  const voiceGates = useVoiceGates();
  const introduction = (
    <View style={styles.introduction}>
      <Text color="textSecondary">{t(`${platform}.introduction`)}</Text>
    </View>
  );

  return (
    <DrawerScreen title={t('title')} isScrollable={false}>
      <ScreenList
        data={gates}
        renderItem={({ item: gate }) => (
          <VoiceGateCard
            gate={gate}
            spokenName={
              voiceGates.find((entry) => entry.gate.id === gate.id)?.spokenName
            }
          />
        )}
        ListHeaderComponent={gates.length > 0 ? introduction : undefined}
        ListEmptyComponent={EmptyGateList}
        onRefresh={client.synchronizeState}
      />
    </DrawerScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: SPACING[4] },
});
