import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/use-announcement.ts';
import { useTheme } from '../theme/use-theme.ts';
import { RADIUS, SIZES, SPACING, type Tone } from '../tokens/index.ts';
import type { Action } from './button.tsx';
import { Icon, type IconComponent } from './icon.tsx';
import { Text } from './text.tsx';
import { Touchable } from './touchable.tsx';

export interface BannerProps {
  message: string;
  title?: string;
  /** A `danger` banner is announced when it appears. */
  tone?: Tone;
  icon?: IconComponent;
  action?: Pick<Action, 'label' | 'onPress'>;
}

const DEFAULT_ICONS: Record<Tone, IconComponent> = {
  accent: Info,
  success: CircleCheck,
  info: Info,
  warning: TriangleAlert,
  danger: CircleAlert,
  neutral: Info,
};

export function Banner({
  message,
  title,
  tone = 'warning',
  icon = DEFAULT_ICONS[tone],
  action,
}: BannerProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].background;
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View
      role={isAlert ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon icon={icon} tone={tone} />
      <View style={styles.content}>
        <View style={styles.text}>
          {title ? (
            <Text variant="smallBold" tone={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="small" tone={tone}>
            {message}
          </Text>
        </View>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="smallStrong" tone={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING[3],
    padding: SPACING[3],
    borderRadius: RADIUS.control,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING[3],
    rowGap: SPACING[2],
  },
  text: { flexShrink: 1 },
  action: {
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    marginVertical: -SPACING[3],
    paddingVertical: SPACING[3],
  },
  actionLabel: { textDecorationLine: 'underline' },
});
