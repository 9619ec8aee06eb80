import { Banner, Button, showToast } from '@gatepost/ui';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeField, useCodeForm } from '../../../components/code-field.tsx';
import { useClient } from '../../../hooks/use-client.ts';
import { useExclusiveMutation } from '../../../hooks/use-exclusive-mutation.ts';
import {
  isLongCode,
  LongCodeField,
  useLongCodeForm,
} from './long-code-field.tsx';
import {
  getRefusalMessage,
  SignInStep,
  type CodeRequest,
} from './sign-in-step.tsx';

export interface CodeStepProps {
  email: string;
  codeRequest: CodeRequest;
  onBack: () => void;
}

export function CodeStep({
  email,
  codeRequest,
  onBack,
}: CodeStepProps): ReactElement {
  const { t } = useTranslation('signIn');
  const client = useClient();
  const [usesLongCode, setUsesLongCode] = useState(false);
  const shortForm = useCodeForm();
  const longForm = useLongCodeForm();
  const form = usesLongCode ? longForm : shortForm;
  const verification = useExclusiveMutation({ mutationFn: client.signIn });
  const fieldError = getRefusalMessage(verification.error);
  const requestRefusal = getRefusalMessage(codeRequest.error);

  function verifyCode({ code }: { code: string }): void {
    codeRequest.reset();
    verification.mutate({ email, code });
  }

  function submitForm(): void {
    void form.handleSubmit(verifyCode)();
  }

  /** Either field submits a long code as soon as it is complete. */
  function submitLongCode(text: string): boolean {
    if (verification.isError) verification.reset();
    if (!isLongCode(text)) return false;
    setUsesLongCode(true);
    longForm.reset({ code: text.trim() }, { keepDefaultValues: true });
    verifyCode({ code: text });
    return true;
  }

  function switchField(): void {
    verification.reset();
    setUsesLongCode(!usesLongCode);
  }

  function resendCode(): void {
    verification.reset();
    codeRequest.mutate(email, {
      onSuccess() {
        form.resetField('code');
        showToast('success', t('code.resent'));
      },
    });
  }

  return (
    <SignInStep
      title={t('code.title')}
      message={t('code.message', { email })}
      error={verification.error ?? codeRequest.error}
      submitAction={{
        label: t('code.submit'),
        isBusy: verification.isPending,
        onPress: submitForm,
      }}
      onRetry={codeRequest.isError ? resendCode : submitForm}
      onBack={onBack}
    >
      {requestRefusal !== undefined && <Banner message={requestRefusal} />}
      {usesLongCode ? (
        <LongCodeField
          form={longForm}
          error={fieldError}
          onChangeText={submitLongCode}
          onSubmit={submitForm}
        />
      ) : (
        <CodeField
          form={shortForm}
          label={t('code.label')}
          error={fieldError}
          autoComplete="one-time-code"
          onInterceptText={submitLongCode}
          onSubmit={submitForm}
        />
      )}
      <View>
        <Button
          label={t('code.resend')}
          variant="ghost"
          isBusy={codeRequest.isPending}
          onPress={resendCode}
        />
        <Button
          label={t(usesLongCode ? 'code.use' : 'longCode.use')}
          variant="ghost"
          onPress={switchField}
        />
      </View>
    </SignInStep>
  );
}
