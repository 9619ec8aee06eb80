import type { DiscoveredController } from '@gatepost/client';
import { createThemedStyles, ListRow, RADIUS, Spinner } from '@gatepost/ui';
import Cpu from 'lucide-react-native/icons/cpu';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Indexed by `signalLevel` minus 1. */
const SIGNAL_NAMES = ['weak', 'fair', 'good', 'strong'] as const;
const BAR_HEIGHT_STEP = 5;

export interface ControllerRowProps {
  controller: DiscoveredController;
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ControllerRow({
  controller: { isClaimed, signalLevel },
  isBusy,
  ...rowProps
}: ControllerRowProps): ReactElement {
  const { t } = useTranslation('addGate');
  const styles = useStyles();
  const signalBars = (
    <View aria-hidden style={styles.bars}>
      {SIGNAL_NAMES.map((signalName, barIndex) => (
        <View
          key={signalName}
          style={[
            styles.bar,
            barIndex < signalLevel && styles.activeBar,
            { height: (barIndex + 1) * BAR_HEIGHT_STEP },
          ]}
        />
      ))}
    </View>
  );

  return (
    <ListRow
      {...rowProps}
      icon={Cpu}
      tone={isClaimed ? 'neutral' : 'accent'}
      title={t(isClaimed ? 'controller.claimed' : 'controller.unclaimed')}
      description={t(
        `controller.signal.${SIGNAL_NAMES[signalLevel - 1] ?? 'weak'}`
      )}
      trailing={isBusy ? <Spinner /> : signalBars}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: RADIUS.full, backgroundColor: colors.border },
  activeBar: { backgroundColor: colors.textPrimary },
}));
