import {
  Card,
  IconLabel,
  IconTile,
  RADIUS,
  SPACING,
  Text,
  Touchable,
  useWrappingStyle,
} from '@gatepost/ui';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GateNotices } from '../../../components/gate-notices.tsx';
import type { GateProps } from '../../../components/gate-route.tsx';
import { GATE_TYPE_ICONS } from '../../../components/gate-type-icons.ts';
import { LinkBadge } from '../../../components/link-badge.tsx';
import { PositionBadge } from '../../../components/position-badge.tsx';
import { useLinkStatus } from '../../../hooks/use-link-status.ts';
import { GateOpenButton } from '../../open/components/gate-open-button.tsx';
import { MinimizedAttempt } from '../../open/components/minimized-attempt.tsx';

/** With less width than this at the default text size, Open wraps below. */
const MIN_SUMMARY_WIDTH = 160;

export const GateCard = memo(function GateCard({
  gate,
}: GateProps): ReactElement {
  const { t } = useTranslation(['common', 'gateDetail']);
  const linkStatus = useLinkStatus(gate);
  const [firstFault] = gate.faults;
  const wrappingStyle = useWrappingStyle(MIN_SUMMARY_WIDTH);

  return (
    <Card role="group" aria-label={gate.name}>
      <View style={styles.row}>
        <Touchable
          role="link"
          hitSlop={{ top: SPACING[4], bottom: SPACING[4] }}
          onPress={() => router.navigate(`/gates/${gate.id}`)}
          style={[styles.summary, wrappingStyle]}
        >
          <IconTile icon={GATE_TYPE_ICONS[gate.type]} tone="neutral" />
          <View style={styles.text}>
            <Text variant="subheading">{gate.name}</Text>
            {gate.role !== 'owner' && (
              <Text variant="small" color="textSecondary">
                {t('sharedBy', { ownerName: gate.ownerName })}
              </Text>
            )}
            <View style={styles.badges}>
              <LinkBadge status={linkStatus} />
              <PositionBadge gate={gate} />
            </View>
          </View>
        </Touchable>
        <GateOpenButton gate={gate} />
      </View>
      <MinimizedAttempt gateId={gate.id} />
      <GateNotices gate={gate}>
        {firstFault && (
          <IconLabel
            icon={TriangleAlert}
            color="warning"
            label={t(`gateDetail:faults.${firstFault}.title`)}
          />
        )}
      </GateNotices>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING[3],
  },
  summary: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING[3],
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING[1],
    marginTop: SPACING[1],
  },
});
