import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, use, type ReactElement, type ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { createThemedStyles } from '../theme/use-theme.ts';
import { SIZES, SPACING, type Tone } from '../tokens/index.ts';
import { Card } from './card.tsx';
import { IsReadOnlyContext } from './fieldset.tsx';
import { IconTile } from './icon-tile.tsx';
import { Icon, type IconComponent } from './icon.tsx';
import { Text } from './text.tsx';

export interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-label' | 'accessibilityHint'
> {
  title: string;
  description?: string;
  /** Secondary text at the end of the title's row. */
  value?: string;
  icon?: IconComponent;
  /** The tone of the icon. `danger` also colours the title. */
  tone?: Tone;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  description,
  value,
  icon,
  tone = 'neutral',
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} />,
  isDisabled = false,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isReadOnly = use(IsReadOnlyContext);
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text
            variant="bodyStrong"
            color={tone === 'danger' ? 'danger' : 'textPrimary'}
          >
            {title}
          </Text>
          {value ? <Text color="textSecondary">{value}</Text> : null}
        </View>
        {description ? (
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      {...accessibilityProps}
      disabled={isDisabled || isReadOnly}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
    >
      {content}
    </Pressable>
  );
}

export interface ListGroupProps {
  children: ReactNode;
}

/** A card that draws a divider between its rows. */
export function ListGroup({ children }: ListGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, rowIndex) => (
        <View style={rowIndex > 0 && styles.divider}>{row}</View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: 0, padding: 0, overflow: 'hidden' },
  divider: { borderTopWidth: 1, borderColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING[3],
    minHeight: SIZES.control,
    paddingHorizontal: SPACING[4],
    paddingVertical: SPACING[3],
  },
  pressedRow: { backgroundColor: colors.surfacePressed },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING[3],
  },
}));
