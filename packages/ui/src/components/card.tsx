import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../theme/use-theme.ts';
import { RADIUS, SPACING, type Tone } from '../tokens/index.ts';
import { IconTile } from './icon-tile.tsx';
import type { IconComponent } from './icon.tsx';
import { Text } from './text.tsx';

/** A raised surface. For a pressable area, put a `Touchable` inside it. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

export interface CardHeaderProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  /** Shares the title's row, and wraps below a long title. */
  badge?: ReactNode;
  description?: string;
  /** A control at the end of the header. */
  trailing?: ReactNode;
  /** Additional metadata, below the description. */
  children?: ReactNode;
}

export function CardHeader({
  icon,
  tone,
  title,
  badge,
  description,
  trailing,
  children,
}: CardHeaderProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.headerText}>
        <View style={styles.titleRow}>
          <Text variant="subheading">{title}</Text>
          {badge ? <View style={styles.badge}>{badge}</View> : null}
        </View>
        {description ? (
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </View>
  );
}

/** The last part of a card, below a divider. */
export function CardFooter({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().footer}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    gap: SPACING[3],
    padding: SPACING[4],
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.raised,
  },
  footer: {
    gap: SPACING[2],
    paddingTop: SPACING[3],
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  header: { flexDirection: 'row', gap: SPACING[3] },
  headerText: { flex: 1, justifyContent: 'center' },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING[2],
  },
  badge: { maxWidth: '100%', paddingVertical: SPACING[1] },
}));
