import type { ClaimTarget, SetupFailure } from '@gatepost/client';
import { Button } from '@gatepost/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiErrorBanner } from '../../../components/api-error-banner.tsx';
import { CodeField, useCodeForm } from '../../../components/code-field.tsx';
import { StepHeading } from '../../../components/step-heading.tsx';
import { useClient } from '../../../hooks/use-client.ts';
import { useExclusiveMutation } from '../../../hooks/use-exclusive-mutation.ts';
import { getSetupFailureMessage } from '../../../messages/setup-message.ts';
import { WizardStep } from './wizard-step.tsx';

export interface SetupCodeStepProps {
  target: ClaimTarget;
  /** Why a later step returned to this one. */
  initialFailure?: SetupFailure;
  onVerified: (setupCode: string) => void;
  onBack: () => void;
}

export function SetupCodeStep({
  target,
  initialFailure,
  onVerified,
  onBack,
}: SetupCodeStepProps): ReactElement {
  const { t } = useTranslation(['addGate', 'common']);
  const client = useClient();
  const form = useCodeForm();
  const verification = useExclusiveMutation({
    mutationFn: (setupCode: string) =>
      client.verifySetupCode(target, setupCode),
  });
  const result = verification.isIdle ? initialFailure : verification.data;

  function submitForm(): void {
    void form.handleSubmit(({ code }) =>
      verification.mutate(code, {
        onSuccess: ({ status }) => {
          if (status === 'verified') onVerified(code);
        },
      })
    )();
  }

  return (
    <WizardStep
      name="code"
      onBack={onBack}
      footer={
        <Button
          label={t('common:continue')}
          isBusy={verification.isPending}
          onPress={submitForm}
        />
      }
    >
      <StepHeading title={t('code.title')} message={t('code.message')} />
      <CodeField
        form={form}
        label={t('code.label')}
        error={
          result?.status === 'failed'
            ? getSetupFailureMessage(result)
            : undefined
        }
        autoComplete="off"
        onSubmit={submitForm}
      />
      <ApiErrorBanner error={verification.error} />
    </WizardStep>
  );
}
