import { ListGroup, ListRow } from '@gatepost/ui';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../hooks/use-adapters.ts';

/** What the user should know before adding a gate. */
export function VoiceOverview(): ReactElement {
  const { t } = useTranslation('voice');
  const { platform } = useAdapters();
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
        title={t('overview.offlineTitle')}
        description={t('overview.offlineDescription')}
      />
    </ListGroup>
  );
}
