import { createThemedStyles, IconLabel, SPACING } from '@gatepost/ui';
import Clock from 'lucide-react-native/icons/clock';
import ScanFace from 'lucide-react-native/icons/scan-face';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTimedClientState } from '../hooks/use-timed-client-state.ts';
import { getGateNoticeMessages } from '../messages/gate-notice-messages.ts';
import type { GateProps } from './gate-route.tsx';

/** The last part of a gate's card, below a divider. */
export function GateNotices({ gate }: GateProps): ReactElement | null {
  const styles = useStyles();
  const { access, face, offlineAccess } = useTimedClientState((state, timeMs) =>
    getGateNoticeMessages(state, gate, timeMs)
  );
  if (!access && !face && !offlineAccess) return null;

  return (
    <View style={styles.notices}>
      {access !== null && <IconLabel icon={Clock} label={access} />}
      {face !== null && <IconLabel icon={ScanFace} label={face} />}
      {offlineAccess !== null && (
        <IconLabel icon={TriangleAlert} color="warning" label={offlineAccess} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notices: {
    gap: SPACING[2],
    paddingTop: SPACING[3],
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
