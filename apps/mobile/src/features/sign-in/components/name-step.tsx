import { displayNameSchema } from '@gatepost/api-schema';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '../../../components/form-text-field.tsx';
import { useApiMutation } from '../../../hooks/use-api-mutation.ts';
import { useResetOnEdit } from '../../../hooks/use-reset-on-edit.ts';
import { getRefusalMessage, SignInStep } from './sign-in-step.tsx';

export function NameStep(): ReactElement {
  const { t } = useTranslation(['signIn', 'common']);
  const form = useForm({
    resolver: zodResolver(z.object({ displayName: displayNameSchema })),
    defaultValues: { displayName: '' },
  });
  const update = useApiMutation('updateAccount');
  useResetOnEdit(form, update);

  function submitForm(): void {
    void form.handleSubmit((body) => update.mutate({ body }))();
  }

  return (
    <SignInStep
      title={t('name.title')}
      message={t('name.message')}
      error={update.error}
      submitAction={{
        label: t('common:continue'),
        isBusy: update.isPending,
        onPress: submitForm,
      }}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('name.label')}
        error={getRefusalMessage(update.error)}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        readOnly={update.isPending}
        onSubmitEditing={submitForm}
      />
    </SignInStep>
  );
}
