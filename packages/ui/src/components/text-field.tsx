import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  use,
  useId,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, useTheme } from '../theme/use-theme.ts';
import { SPACING, TEXT_VARIANTS } from '../tokens/index.ts';
import { TapArea } from './double-tap-boundary.tsx';
import { IsReadOnlyContext } from './fieldset.tsx';
import { FormField, type FieldText } from './form-field.tsx';
import { useInputStyles } from './input-styles.ts';
import { IsInSheetContext } from './sheet.tsx';

export interface TextFieldProps
  extends FieldText, Omit<TextInputProps, 'style'> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  /** A control inside the outline, after the text. */
  trailing?: ReactNode;
}

// BottomSheetTextInput moves its sheet above the keyboard. On the web it throws
// on blur, and no keyboard covers the sheet.
const SheetTextInput =
  Platform.OS === 'web'
    ? TextInput
    : (BottomSheetTextInput as unknown as typeof TextInput);

export function TextField({
  label,
  hint,
  error,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { colors, scheme } = useTheme();
  const messageId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = Boolean(error);
  const isReadOnly = use(IsReadOnlyContext);
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;

  return (
    <FormField label={label} hint={hint} error={error} messageId={messageId}>
      <TapArea
        // A double tap selects a word, once the keyboard has moved the layout.
        isRepeatable={isFocused}
        style={[
          inputStyles.outline,
          isFocused && inputStyles.focused,
          isInvalid && inputStyles.invalid,
          isFocused && isInvalid && inputStyles.focusedInvalid,
        ]}
      >
        <Input
          aria-label={label}
          aria-invalid={isInvalid}
          aria-describedby={(error ?? hint) ? messageId : undefined}
          accessibilityHint={error ?? hint}
          readOnly={isReadOnly}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textSecondary}
          // Android takes a translucent selection colour from its theme.
          selectionColor={Platform.select({ ios: colors.accentText })}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
        />
        {trailing}
      </TapArea>
    </FormField>
  );
}

// A line height displaces the text of an iOS input, so neither variant sets one.
const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: SPACING[4],
    paddingVertical: SPACING[2],
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
}));
