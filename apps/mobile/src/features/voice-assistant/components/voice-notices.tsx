import { isBiometricRequiredForRole } from '@gatepost/protocol';
import { Banner } from '@gatepost/ui';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../../../components/connection-banner.tsx';
import type { GateProps } from '../../../components/gate-route.tsx';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { findPhraseRestriction } from '../phrase-restriction.ts';

export interface VoiceNoticesProps extends GateProps {
  isAdded: boolean;
}

export function VoiceNotices({
  gate,
  isAdded,
}: VoiceNoticesProps): ReactElement {
  const { t } = useTranslation('voice');
  const hasPeripheralId = useClientState(
    (state) => gate.id in state.peripheralIds
  );
  const restriction = findPhraseRestriction(gate);
  return (
    <>
      <ConnectionBanner gate={gate} />
      {isAdded && restriction && (
        <Banner
          tone="info"
          icon={Bluetooth}
          title={t('overview.nearbyTitle')}
          message={t(`overview.nearby.${restriction}`)}
        />
      )}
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
