import { ListGroup, ListRow } from '@gatepost/ui';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GateProps } from '../../../components/gate-route.tsx';
import { useAdapters } from '../../../hooks/use-adapters.ts';
import { findPhraseRestriction } from '../phrase-restriction.ts';

/** What the user should know before adding a gate. */
export function VoiceOverview({ gate }: GateProps): ReactElement {
  const { t } = useTranslation('voice');
  const { platform } = useAdapters();
  const restriction = findPhraseRestriction(gate);
  return (
    <ListGroup>
      <ListRow
        icon={Shield}
        title={t(`${platform}.privacyTitle`)}
        description={t('overview.privacyDescription')}
      />
      <ListRow
        icon={AudioLines}
        title={t('overview.appClosedTitle')}
        description={t('overview.appClosedDescription')}
      />
      <ListRow
        icon={Bluetooth}
        title={t(
          restriction ? 'overview.nearbyTitle' : 'overview.offlineTitle'
        )}
        description={t(
          restriction
            ? `overview.nearby.${restriction}`
            : 'overview.offlineDescription'
        )}
      />
    </ListGroup>
  );
}
