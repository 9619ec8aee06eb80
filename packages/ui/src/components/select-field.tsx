import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../tokens/index.ts';
import { FormField, type FieldText } from './form-field.tsx';
import { Icon, type IconComponent } from './icon.tsx';
import { useInputStyles } from './input-styles.ts';
import { Text } from './text.tsx';
import { Touchable } from './touchable.tsx';

export interface SelectFieldProps extends FieldText {
  /** The text of the current selection. */
  value: string | undefined;
  placeholder?: string;
  icon?: IconComponent;
  /** A control that replaces the chevron, such as a clear button. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** A field that opens a picker instead of the keyboard. */
export function SelectField({
  value,
  placeholder = '',
  icon,
  trailing,
  onPress,
  ...fieldText
}: SelectFieldProps): ReactElement {
  const inputStyles = useInputStyles();
  const text = value ?? placeholder;
  return (
    <FormField {...fieldText}>
      <View
        style={[
          inputStyles.outline,
          Boolean(fieldText.error) && inputStyles.invalid,
        ]}
      >
        <Touchable
          aria-label={`${fieldText.label}: ${text}`}
          accessibilityHint={fieldText.error ?? fieldText.hint}
          onPress={onPress}
          style={styles.button}
        >
          {icon && <Icon icon={icon} />}
          <Text
            color={value === undefined ? 'textSecondary' : 'textPrimary'}
            style={styles.value}
          >
            {text}
          </Text>
          {!trailing && <Icon icon={ChevronDown} />}
        </Touchable>
        {trailing}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: SPACING[2],
    paddingStart: SPACING[4],
    paddingEnd: SPACING[3],
    paddingVertical: SPACING[2],
    borderRadius: RADIUS.control,
  },
  value: { flex: 1 },
});
