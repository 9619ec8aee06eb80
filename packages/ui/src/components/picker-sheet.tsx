import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/use-theme.ts';
import { RADIUS, SIZES, SPACING } from '../tokens/index.ts';
import { Icon, type IconComponent } from './icon.tsx';
import { Sheet, type SheetControlProps } from './sheet.tsx';
import { Text } from './text.tsx';
import { Touchable } from './touchable.tsx';

export interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
}

export interface PickerSheetProps<Value> extends SheetControlProps {
  options: readonly PickerOption<Value>[];
  value: Value | undefined;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  /** Virtualises the options, in a full-height sheet. */
  isFullHeight?: boolean;
  /** Content above the options, such as a search field. */
  header?: ReactNode;
  footer?: ReactElement;
}

export function PickerSheet<Value extends string | number>({
  options,
  value,
  onSelect,
  header,
  footer,
  ...sheetProps
}: PickerSheetProps<Value>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  function renderOption(option: PickerOption<Value>): ReactElement {
    const isSelected = option.value === value;
    const tone = isSelected ? 'accent' : undefined;
    return (
      <Touchable
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
          sheetProps.onClose();
          onSelect(option.value);
        }}
        style={[styles.option, isSelected && styles.selectedOption]}
      >
        {option.icon && <Icon icon={option.icon} tone={tone} />}
        <View style={styles.optionText}>
          <Text variant="bodyStrong" tone={tone}>
            {option.label}
          </Text>
          {option.description ? (
            <Text variant="small" color="textSecondary" tone={tone}>
              {option.description}
            </Text>
          ) : null}
        </View>
        {isSelected && <Icon icon={Check} tone={tone} />}
      </Touchable>
    );
  }

  return (
    <Sheet {...sheetProps}>
      {header}
      {sheetProps.isFullHeight ? (
        <BottomSheetFlatList
          role="radiogroup"
          data={options}
          keyExtractor={(option: PickerOption<Value>) => String(option.value)}
          renderItem={({ item }: { item: PickerOption<Value> }) =>
            renderOption(item)
          }
          ListFooterComponent={footer}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: insets.bottom + SPACING[5] }}
        />
      ) : (
        <>
          <View role="radiogroup">{options.map(renderOption)}</View>
          {footer}
        </>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING[3],
    minHeight: SIZES.control,
    paddingHorizontal: SPACING[3],
    paddingVertical: SPACING[2],
    borderRadius: RADIUS.control,
  },
  selectedOption: { backgroundColor: tones.accent.background },
  optionText: { flex: 1 },
}));
