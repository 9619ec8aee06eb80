import { sixDigitCodeSchema } from '@gatepost/api-schema';
import type { TextFieldProps } from '@gatepost/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField } from './form-text-field.tsx';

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
  'label' | 'error' | 'autoComplete'
> {
  form: CodeForm;
  /** Also called as soon as the field holds six digits. */
  onSubmit: () => void;
}

// There is no `maxLength`, which would truncate a pasted "123 456".
export function CodeField({
  form,
  onSubmit,
  ...fieldProps
}: CodeFieldProps): ReactElement {
  return (
    <FormTextField
      {...fieldProps}
      control={form.control}
      name="code"
      variant="code"
      inputMode="numeric"
      autoFocus
      selectTextOnFocus
      onSubmitEditing={onSubmit}
      onChangeText={(text) => {
        form.clearErrors();
        if (sixDigitCodeSchema.safeParse(text).success) onSubmit();
      }}
    />
  );
}
