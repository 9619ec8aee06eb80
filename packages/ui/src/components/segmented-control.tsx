import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/use-theme.ts';
import { RADIUS, SIZES, SPACING } from '../tokens/index.ts';
import { FormField, type FieldText } from './form-field.tsx';
import { Icon, type IconComponent } from './icon.tsx';
import { Text } from './text.tsx';
import { Touchable } from './touchable.tsx';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconComponent;
}

export interface SegmentedControlProps<Value> extends FieldText {
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A labelled choice between a few options, which wrap when they do not fit. */
export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  ...fieldText
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <FormField {...fieldText}>
      <View role="radiogroup" aria-label={fieldText.label} style={styles.group}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const tone = isSelected ? 'accent' : undefined;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              {option.icon && <Icon icon={option.icon} tone={tone} />}
              <Text variant="bodyStrong" color="textSecondary" tone={tone}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FormField>
  );
}

const GROUP_PADDING = 2;

const useStyles = createThemedStyles(({ colors, tones }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: GROUP_PADDING,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING[2],
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING[2],
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: RADIUS.control - GROUP_PADDING,
  },
  selectedSegment: {
    borderColor: colors.accent,
    backgroundColor: tones.accent.background,
  },
}));
