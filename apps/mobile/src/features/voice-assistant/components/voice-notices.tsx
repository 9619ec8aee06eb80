import { isBiometricRequiredForRole } from '@gatepost/protocol';
import { Banner } from '@gatepost/ui';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanners } from '../../../components/connection-banners.tsx';
import type { GateProps } from '../../../components/gate-route.tsx';
import { useClientState } from '../../../hooks/use-client-state.ts';

export function VoiceNotices({ gate }: GateProps): ReactElement {
  const { t } = useTranslation('voice');
  const hasPeripheralId = useClientState(
    (state) => gate.id in state.peripheralIds
  );
  return (
    <>
      <ConnectionBanners />
      {!hasPeripheralId && (
        <Banner
          icon={BluetoothSearching}
          title={t('notices.notSeenTitle')}
          message={t('notices.notSeen')}
        />
      )}
      {isBiometricRequiredForRole(gate.role, gate.guestBiometric) && (
        <Banner
          tone="info"
          icon={ScanFace}
          message={t('notices.faceConfirmation')}
        />
      )}
    </>
  );
}
