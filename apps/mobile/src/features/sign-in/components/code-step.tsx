import { Button, showToast } from '@gatepost/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeField, useCodeForm } from '../../../components/code-field.tsx';
import { useApiMutation } from '../../../hooks/use-api-mutation.ts';
import { useClient } from '../../../hooks/use-client.ts';
import { useExclusiveMutation } from '../../../hooks/use-exclusive-mutation.ts';
import { getRefusalMessage, SignInStep } from './sign-in-step.tsx';

export interface CodeStepProps {
  email: string;
  onBack: () => void;
}

export function CodeStep({ email, onBack }: CodeStepProps): ReactElement {
  const { t } = useTranslation('signIn');
  const client = useClient();
  const form = useCodeForm();
  const verification = useExclusiveMutation({ mutationFn: client.signIn });
  const codeRequest = useApiMutation('requestSignInCode', {
    onSuccess: () => {
      form.reset();
      showToast('success', t('code.resent'));
    },
  });
  const error = verification.error ?? codeRequest.error;

  function submitForm(): void {
    codeRequest.reset();
    void form.handleSubmit(({ code }) =>
      verification.mutate({ email, code })
    )();
  }

  function resendCode(): void {
    verification.reset();
    codeRequest.mutate({ body: { email } });
  }

  return (
    <SignInStep
      title={t('code.title')}
      message={t('code.message', { email })}
      error={error}
      submitAction={{
        label: t('code.submit'),
        isBusy: verification.isPending,
        onPress: submitForm,
      }}
      onRetry={codeRequest.isError ? resendCode : submitForm}
      onBack={onBack}
    >
      <CodeField
        form={form}
        label={t('code.label')}
        error={getRefusalMessage(error)}
        autoComplete="one-time-code"
        onSubmit={submitForm}
      />
      <Button
        label={t('code.resend')}
        variant="ghost"
        isBusy={codeRequest.isPending}
        onPress={resendCode}
      />
    </SignInStep>
  );
}
