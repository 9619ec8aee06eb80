import { Button, Fieldset, Sheet } from '@gatepost/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  useResetOnEdit,
  type ResettableMutation,
} from '../hooks/use-reset-on-edit.ts';
import { ApiErrorBanner } from './api-error-banner.tsx';
import type { MutationStatus } from './confirm-mutation-sheet.tsx';
import { FormTextField } from './form-text-field.tsx';

export interface NameSheetProps {
  title: string;
  label: string;
  hint?: string;
  initialName?: string;
  schema: z.ZodString;
  mutation: MutationStatus & ResettableMutation;
  onSave: (name: string) => void;
  onClose: () => void;
  /** Additional actions, below Save. */
  children?: ReactNode;
}

/** A sheet that edits one name. It is open while mounted. */
export function NameSheet({
  title,
  label,
  hint,
  initialName = '',
  schema,
  mutation,
  onSave,
  onClose,
  children,
}: NameSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(z.object({ name: schema })),
    defaultValues: { name: initialName },
  });
  useResetOnEdit(form, mutation);

  function submitForm(): void {
    void form.handleSubmit(({ name }) => onSave(name))();
  }

  return (
    <Sheet
      isOpen
      title={title}
      closeLabel={t('cancel')}
      isBusy={mutation.isPending}
      isDismissible={!form.formState.isDirty}
      onOpened={() => initialName === '' && form.setFocus('name')}
      onClose={onClose}
    >
      <Fieldset isReadOnly={mutation.isPending}>
        {' '}
        <FormTextField
          control={form.control}
          name="name"
          label={label}
          hint={hint}
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      </Fieldset>{' '}
      <ApiErrorBanner error={mutation.error} />
      <Button
        label={t('save')}
        isBusy={mutation.isPending}
        onPress={submitForm}
      />
      {children}
    </Sheet>
  );
}
