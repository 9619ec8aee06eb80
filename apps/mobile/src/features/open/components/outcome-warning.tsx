import {
  createThemedStyles,
  Icon,
  RADIUS,
  SIZES,
  SPACING,
  Text,
  useAnnouncement,
} from '@gatepost/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export interface OutcomeWarningProps {
  message: string;
}

export function OutcomeWarning({ message }: OutcomeWarningProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.warning}>
      <Icon icon={TriangleAlert} color="onStatusFill" size={SIZES.iconLarge} />
      <Text variant="bodyStrong" color="onStatusFill">
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  warning: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: SPACING[3],
    padding: SPACING[4],
    borderRadius: RADIUS.card,
    backgroundColor: colors.onStatusButton,
  },
}));
