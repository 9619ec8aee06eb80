import { TextField, type TextFieldProps } from '@gatepost/ui';
import type { ReactElement } from 'react';
import {
  Controller,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { getFieldErrorMessage } from '../messages/field-error-message.ts';

export interface FormTextFieldProps<
  Values extends FieldValues,
  Output,
> extends Omit<TextFieldProps, 'ref' | 'value' | 'onBlur'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to a form. Its validation error precedes `error`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  onChangeText,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...fieldProps}
          ref={field.ref}
          value={field.value}
          error={getFieldErrorMessage(fieldState.error) ?? error}
          onBlur={field.onBlur}
          onChangeText={(text) => {
            field.onChange(text);
            onChangeText?.(text);
          }}
        />
      )}
    />
  );
}
