import { normalizeDigits, sixDigitCodeSchema } from '@gatepost/api-schema';
import {
  FormField,
  SPACING,
  Text,
  useInputStyles,
  type TextFieldProps,
} from '@gatepost/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useId, useState, type ReactElement } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { z } from 'zod';
import { getFieldErrorMessage } from '../messages/field-error-message.ts';

const CODE_LENGTH = 6;
/** A larger digit would not fit its cell on a 320-point screen. */
const MAX_FONT_SCALE = 1.5;

const codeFormSchema = z.object({ code: sixDigitCodeSchema });

type CodeForm = UseFormReturn<z.infer<typeof codeFormSchema>>;

export function useCodeForm(): CodeForm {
  return useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
    // The default would show an error while a second code is being typed.
    reValidateMode: 'onSubmit',
  });
}

export interface CodeFieldProps extends Pick<
  TextFieldProps,
  'label' | 'autoComplete'
> {
  form: CodeForm;
  /** The failure of the last submission. It is hidden once the code is edited. */
  error?: string;
  /** Also called as soon as the field holds six digits. */
  onSubmit: () => void;
  /** Receives typed or pasted text first, and returns whether it took it. */
  onInterceptText?: (text: string) => boolean;
}

function extractDigits(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '');
}

/**
 * One invisible input covers the six cells, so that paste, autofill and screen
 * readers use an ordinary field. It has no `maxLength`, which would truncate
 * a pasted "123 456".
 */
export function CodeField({
  form,
  label,
  error: submissionError,
  autoComplete,
  onSubmit,
  onInterceptText,
}: CodeFieldProps): ReactElement {
  const inputStyles = useInputStyles();
  const messageId = useId();
  const {
    field: { ref: inputRef, value: code, onChange: setCode },
    fieldState,
    formState: { submitCount },
  } = useController({ control: form.control, name: 'code' });
  const [isFocused, setIsFocused] = useState(false);
  const [selection, setSelection] = useState({ start: 0, end: 0 });
  const [submitCountAtEdit, setSubmitCountAtEdit] = useState(-1);
  const error =
    getFieldErrorMessage(fieldState.error) ??
    (submitCountAtEdit === submitCount ? undefined : submissionError);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : -1;

  function changeText(text: string): void {
    const insertedText = text.startsWith(code) ? text.slice(code.length) : text;
    if (onInterceptText?.(text) || onInterceptText?.(insertedText)) return;
    // Digits that do not fit start a new code.
    const isOverflow = extractDigits(text).length > CODE_LENGTH;
    const digits = extractDigits(isOverflow ? insertedText : text);
    form.clearErrors();
    setSubmitCountAtEdit(submitCount);
    setCode(digits.length > CODE_LENGTH ? '' : digits);
    if (digits.length >= CODE_LENGTH && digits !== code) onSubmit();
  }

  return (
    <FormField label={label} error={error} messageId={messageId}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_item, index) => (
            <View
              key={index}
              testID="code-cell"
              style={[
                inputStyles.outline,
                styles.cell,
                index === activeIndex && inputStyles.focused,
                error !== undefined && inputStyles.invalid,
                error !== undefined &&
                  index === activeIndex &&
                  inputStyles.focusedInvalid,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={inputRef}
          value={code}
          aria-label={label}
          aria-invalid={error !== undefined}
          aria-describedby={error && messageId}
          accessibilityHint={error}
          autoComplete={autoComplete}
          inputMode="numeric"
          autoFocus
          caretHidden
          // A tap must not move the invisible caret before a digit.
          selection={
            selection.start === selection.end
              ? { start: code.length, end: code.length }
              : undefined
          }
          onSelectionChange={({ nativeEvent }) =>
            setSelection(nativeEvent.selection)
          }
          onChangeText={changeText}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  // A code reads from left to right in every language.
  cells: { flexDirection: 'row', direction: 'ltr', gap: SPACING[2] },
  cell: { flex: 1, justifyContent: 'center', minHeight: SPACING[16] },
  // iOS sends no touch to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
