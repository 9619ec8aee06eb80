import {
  Card,
  CardHeader,
  createThemedStyles,
  Icon,
  SPACING,
  Text,
  Touchable,
} from '@gatepost/ui';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
  const styles = useStyles();
  const { platform } = useAdapters();
  const isAdded = spokenName !== undefined;
  return (
    <Touchable
      role="link"
      onPress={() => router.push(`/gates/${gate.id}/voice`)}
    >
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
        <View style={styles.footer}>
          <Text
            variant="smallStrong"
            color={isAdded ? 'textPrimary' : 'accentText'}
          >
            {isAdded
              ? t(`${platform}.phrase`, { spokenName })
              : t('list.setUp')}
          </Text>
          <Icon icon={ChevronRight} />
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING[3],
    paddingTop: SPACING[3],
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
