import { getLinkStatus } from '@gatepost/client';
import {
  Card,
  CardHeader,
  createThemedStyles,
  SPACING,
  Text,
} from '@gatepost/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GateNotices } from '../../../components/gate-notices.tsx';
import type { GateProps } from '../../../components/gate-route.tsx';
import { GATE_TYPE_ICONS } from '../../../components/gate-type-icons.ts';
import { LinkBadge } from '../../../components/link-badge.tsx';
import { useBluetoothNotice } from '../../../hooks/use-bluetooth-notice.ts';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useTimedClientState } from '../../../hooks/use-timed-client-state.ts';
import { formatRelativeTime } from '../../../time/format-relative-time.ts';

export function StatusCard({ gate }: GateProps): ReactElement {
  const { t } = useTranslation(['gateDetail', 'common']);
  const linkStatus = useClientState((state) => getLinkStatus(state, gate.id));
  const canScan = useBluetoothNotice() === null;
  const descriptionKey =
    linkStatus === 'unreachable' && !canScan ? 'withoutBluetooth' : linkStatus;
  return (
    <Card>
      <CardHeader
        icon={GATE_TYPE_ICONS[gate.type]}
        tone="neutral"
        title={t(`common:gateTypes.${gate.type}`)}
        badge={<LinkBadge status={linkStatus} />}
        description={t(`linkStatus.${descriptionKey}`)}
      />
      {gate.role === 'owner' && <ControllerFacts gate={gate} />}
      <GateNotices gate={gate} />
    </Card>
  );
}

function ControllerFacts({ gate }: GateProps): ReactElement {
  const { t } = useTranslation('gateDetail');
  const styles = useStyles();
  const lastSeen = useTimedClientState((state, timeMs) => {
    if (getLinkStatus(state, gate.id) !== 'unreachable') return t('now');
    return (
      gate.lastSeenAt && formatRelativeTime(Date.parse(gate.lastSeenAt), timeMs)
    );
  });
  const facts = [
    { label: t('lastSeen'), value: lastSeen, style: styles.relativeTime },
    { label: t('firmware'), value: gate.firmware },
  ];

  return (
    <View style={styles.facts}>
      {facts.map(({ label, value, style }) => (
        <View key={label} accessible style={styles.fact}>
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
          <Text variant="bodyStrong" style={style}>
            {value ?? t('unknown')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING[3],
    paddingTop: SPACING[3],
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  relativeTime: { textTransform: 'capitalize' },
  fact: { flexGrow: 1, flexShrink: 1 },
}));
