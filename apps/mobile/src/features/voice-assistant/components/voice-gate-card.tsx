import { Card, CardHeader, Text, Touchable } from '@gatepost/ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GateProps } from '../../../components/gate-route.tsx';
import { GATE_TYPE_ICONS } from '../../../components/gate-type-icons.ts';
import { useAdapters } from '../../../hooks/use-adapters.ts';
import { StatusBadge } from './status-badge.tsx';

export interface VoiceGateCardProps extends GateProps {
  /** Undefined until the gate is added. */
  spokenName: string | undefined;
}

export function VoiceGateCard({
  gate,
  spokenName,
}: VoiceGateCardProps): ReactElement {
  const { t } = useTranslation(['voice', 'common']);
  const { platform } = useAdapters();
  const isAdded = spokenName !== undefined;
  return (
    <Touchable onPress={() => router.push(`/gates/${gate.id}/voice`)}>
      <Card>
        <CardHeader
          icon={GATE_TYPE_ICONS[gate.type]}
          tone={isAdded ? 'accent' : 'neutral'}
          title={gate.name}
          badge={<StatusBadge isAdded={isAdded} />}
          description={
            gate.placeName ??
            t('common:sharedBy', { ownerName: gate.ownerName })
          }
        />
        {isAdded && (
          <Text variant="smallStrong">
            {t(`${platform}.phrase`, { spokenName })}
          </Text>
        )}
      </Card>
    </Touchable>
  );
}
