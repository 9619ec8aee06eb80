import type { Gate } from '@gatepost/api-schema';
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
import { formatList } from '../../../messages/format-list.ts';
import { SHARED_GROUP_ID } from '../../places/gate-list-rows.ts';
import { BiometricWarning } from '../components/biometric-warning.tsx';
import type { LinkPreview } from '../hooks/use-share-preview.ts';

export interface ShareAcceptedScreenProps extends LinkPreview {
  gate: Gate;
}

function showSharedGates(): void {
  router.dismissTo({ pathname: '/', params: { group: SHARED_GROUP_ID } });
}

export function ShareAcceptedScreen({
  gate,
  preview: { startsAt },
  previews,
}: ShareAcceptedScreenProps): ReactElement {
  const { t } = useTranslation(['acceptShare', 'common']);
  const currentTimeMs = useClient().getServerTimeMs();
  const formatTime = useFormatGateTime(gate.timeZone);
  const notice = useBluetoothNotice();
  const permissionAction =
    notice?.condition === 'undetermined' ? notice.action : undefined;
  const names = {
    count: previews.length,
    gateNames: formatList(previews.map(({ gateName }) => gateName)),
  };
  const isInFuture =
    startsAt !== null &&
    Date.parse(startsAt) > currentTimeMs &&
    previews.every((offer) => offer.startsAt === startsAt);
  const sentences = [
    t('accepted.location', names),
    isInFuture && t('accepted.start', { time: formatTime(startsAt) }),
    !isInFuture && notice === null && t('accepted.offline', names),
  ];
  useAnnouncement(t('accepted.title'));

  return (
    <StackScreen
      onBack={showSharedGates}
      footer={
        <>
          {permissionAction ? (
            <Button {...permissionAction} icon={notice?.icon} />
          ) : (
            <Button
              label={t('accepted.addToVoiceAssistant')}
              icon={Mic}
              variant="secondary"
              onPress={() => {
                showSharedGates();
                router.navigate(
                  previews.length > 1
                    ? '/voice-assistant'
                    : `/gates/${gate.id}/voice`
                );
              }}
            />
          )}
          <Button
            label={t('common:done')}
            variant={permissionAction ? 'ghost' : 'primary'}
            onPress={showSharedGates}
          />
        </>
      }
    >
      <EmptyState
        icon={Check}
        tone="success"
        title={t('accepted.title')}
        message={sentences.filter(Boolean).join(' ')}
      />
      {previews.some(({ requireBiometric }) => requireBiometric) && (
        <BiometricWarning />
      )}
      {notice && (
        <Banner
          {...notice}
          action={permissionAction ? undefined : notice.action}
        />
      )}
    </StackScreen>
  );
}
