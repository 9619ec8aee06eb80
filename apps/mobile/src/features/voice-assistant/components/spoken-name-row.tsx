import { ListGroup, ListRow } from '@gatepost/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listNames, type VoiceGate } from '../../../voice/voice-gates.ts';

export interface SpokenNameRowProps {
  voiceGate: VoiceGate;
  onPress: () => void;
}

export function SpokenNameRow({
  voiceGate,
  onPress,
}: SpokenNameRowProps): ReactElement {
  const { t } = useTranslation('voice', { keyPrefix: 'spokenName' });
  const names = listNames(voiceGate)
    .filter((name) => name !== voiceGate.spokenName)
    .map((name) => t('quoted', { name }))
    .join(', ');
  return (
    <ListGroup>
      <ListRow
        icon={Pencil}
        title={t('title')}
        value={voiceGate.spokenName}
        description={names && t('otherNames', { names })}
        onPress={onPress}
      />
    </ListGroup>
  );
}
