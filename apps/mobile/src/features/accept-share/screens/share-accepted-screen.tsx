import type { Gate, SharePreview } from '@gatepost/api-schema';
import { Banner, Button, EmptyState, useAnnouncement } from '@gatepost/ui';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../../components/stack-screen.tsx';
import { useBluetoothNotice } from '../../../hooks/use-bluetooth-notice.ts';
import { useClient } from '../../../hooks/use-client.ts';
import { useFormatGateTime } from '../../../hooks/use-format-gate-time.ts';
import { SHARED_GROUP_ID } from '../../places/gate-list-rows.ts';
import { BiometricWarning } from '../components/biometric-warning.tsx';

export interface ShareAcceptedScreenProps {
  gate: Gate;
  preview: SharePreview;
}

function showSharedGates(): void {
  router.dismissTo({ pathname: '/', params: { group: SHARED_GROUP_ID } });
}

export function ShareAcceptedScreen({
  gate,
  preview,
}: ShareAcceptedScreenProps): ReactElement {
  const { t } = useTranslation(['acceptShare', 'common']);
  const currentTimeMs = useClient().getServerTimeMs();
  const formatTime = useFormatGateTime(gate.timeZone);
  const bluetoothNotice = useBluetoothNotice();
  const { gateName, startsAt } = preview;
  const isInFuture = startsAt !== null && Date.parse(startsAt) > currentTimeMs;
  useAnnouncement(t('accepted.title'));

  return (
    <StackScreen
      onBack={showSharedGates}
      footer={
        <>
          <Button
            label={t('accepted.addToVoiceAssistant')}
            icon={Mic}
            variant="secondary"
            onPress={() => {
              showSharedGates();
              router.navigate(`/gates/${gate.id}/voice`);
            }}
          />
          <Button label={t('common:done')} onPress={showSharedGates} />
        </>
      }
    >
      <EmptyState
        icon={Check}
        tone="success"
        title={t('accepted.title')}
        message={
          isInFuture
            ? t('accepted.futureMessage', {
                gateName,
                time: formatTime(startsAt),
              })
            : t('accepted.message', { gateName })
        }
      />
      {preview.requireBiometric && <BiometricWarning />}
      {bluetoothNotice && <Banner {...bluetoothNotice} />}
    </StackScreen>
  );
}
