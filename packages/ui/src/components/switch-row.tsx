import type { ReactElement } from 'react';
import { I18nManager, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { TIMINGS } from '../theme/motion.ts';
import { createThemedStyles } from '../theme/use-theme.ts';
import { OPACITY, RADIUS } from '../tokens/index.ts';
import { ListRow, type ListRowProps } from './list-row.tsx';

export interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'description' | 'icon' | 'tone' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_OFFSET =
  (TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING) * (I18nManager.isRTL ? -1 : 1);

/**
 * The whole row is one switch. The indicator is drawn here because a platform
 * `Switch` inside the row would be a second, nested control.
 */
export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_OFFSET : 0, TIMINGS.short) },
    ],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.checkedTrack,
            rowProps.isDisabled && styles.disabledTrack,
          ]}
        >
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.full,
    backgroundColor: colors.borderInput,
  },
  checkedTrack: { backgroundColor: colors.accent },
  disabledTrack: { opacity: OPACITY.disabled },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.switchThumb,
  },
}));
