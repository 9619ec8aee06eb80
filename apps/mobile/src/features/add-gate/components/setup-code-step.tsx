import type {
  ClaimTarget,
  SetupCodeResult,
  SetupFailure,
} from '@gatepost/client';
import { Banner, Button } from '@gatepost/ui';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiErrorBanner } from '../../../components/api-error-banner.tsx';
import { CodeField, useCodeForm } from '../../../components/code-field.tsx';
import { StepHeading } from '../../../components/step-heading.tsx';
import { useClient } from '../../../hooks/use-client.ts';
import { useExclusiveMutation } from '../../../hooks/use-exclusive-mutation.ts';
import { useResetOnEdit } from '../../../hooks/use-reset-on-edit.ts';
import { getSetupFailureMessage } from '../../../messages/setup-message.ts';
import { useCountdown } from '../hooks/use-countdown.ts';
import { WizardStep } from './wizard-step.tsx';

export interface SetupCodeStepProps {
  target: ClaimTarget;
  /** Why a later step returned to this one. */
  initialFailure?: SetupFailure;
  onVerified: (setupCode: string) => void;
  onBack: () => void;
}

function getLockoutMs(failure: SetupFailure | undefined): number {
  return failure?.reason === 'code_locked' ? failure.retryAfterMs : 0;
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
  const [failure, setFailure] = useState(initialFailure);
  const { remainingMs, startCountdown } = useCountdown(
    getLockoutMs(initialFailure)
  );

  function handleResult(result: SetupCodeResult, setupCode: string): void {
    if (result.status === 'verified') return onVerified(setupCode);
    setFailure(result);
    startCountdown(getLockoutMs(result));
  }

  const verification = useExclusiveMutation({
    mutationFn: (setupCode: string) =>
      client.verifySetupCode(target, setupCode),
    onMutate: () => setFailure(undefined),
    onSuccess: handleResult,
  });
  useResetOnEdit(form, {
    isPending: verification.isPending,
    reset: () => setFailure(undefined),
  });

  function submitForm(): void {
    void form.handleSubmit(({ code }) => verification.mutate(code))();
  }

  return (
    <WizardStep
      name="code"
      onBack={onBack}
      footer={
        <Button
          label={t('common:continue')}
          isBusy={verification.isPending}
          isDisabled={remainingMs > 0}
          onPress={submitForm}
        />
      }
    >
      <StepHeading
        title={t('code.title')}
        message={t(
          target.capabilities.includes('setup_label')
            ? 'code.labelMessage'
            : 'code.message'
        )}
      />
      <CodeField
        form={form}
        label={t('code.label')}
        error={
          failure && failure.reason !== 'code_locked'
            ? getSetupFailureMessage(failure)
            : undefined
        }
        autoComplete="off"
        onSubmit={submitForm}
      />
      {remainingMs > 0 && (
        <Banner
          icon={Timer}
          message={getSetupFailureMessage({
            status: 'failed',
            reason: 'code_locked',
            retryAfterMs: remainingMs,
          })}
        />
      )}
      <ApiErrorBanner error={verification.error} />
    </WizardStep>
  );
}
