import {
  FIELD_MESSAGES,
  LONG_CODE_LENGTH,
  signInCodeSchema,
} from '@gatepost/api-schema';
import { IconButton } from '@gatepost/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '../../../components/form-text-field.tsx';
import { useAdapters } from '../../../hooks/use-adapters.ts';

export function isLongCode(text: string): boolean {
  return signInCodeSchema.safeParse(text).data?.length === LONG_CODE_LENGTH;
}

const longCodeFormSchema = z.object({
  code: z.string().refine(isLongCode, FIELD_MESSAGES.longCodeInvalid),
});

type LongCodeForm = UseFormReturn<z.infer<typeof longCodeFormSchema>>;

export function useLongCodeForm(): LongCodeForm {
  return useForm({
    resolver: zodResolver(longCodeFormSchema),
    defaultValues: { code: '' },
  });
}

export interface LongCodeFieldProps {
  form: LongCodeForm;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function LongCodeField({
  form,
  error,
  onChangeText,
  onSubmit,
}: LongCodeFieldProps): ReactElement {
  const { t } = useTranslation('signIn', { keyPrefix: 'longCode' });
  const { clipboard, reportError } = useAdapters();

  async function pasteCode(): Promise<void> {
    const text = (await clipboard.getText()).trim();
    form.setValue('code', text, { shouldValidate: true });
    onChangeText(text);
  }

  return (
    <FormTextField
      control={form.control}
      name="code"
      label={t('label')}
      hint={t('hint')}
      error={error}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      onChangeText={onChangeText}
      onSubmitEditing={onSubmit}
      trailing={
        <IconButton
          icon={ClipboardPaste}
          label={t('paste')}
          onPress={() => void pasteCode().catch(reportError)}
        />
      }
    />
  );
}
