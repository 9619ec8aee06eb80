import type { Gate } from '@gatepost/api-schema';
import {
  wifiCredentialsSchema,
  type ClaimTarget,
  type SetupFailure,
} from '@gatepost/client';
import { showToast } from '@gatepost/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../../components/discard-guard.tsx';
import { useRuntime } from '../../../runtime/runtime-context.ts';
import { AddedGateRedirect } from '../components/added-gate-redirect.tsx';
import { ControllerStep } from '../components/controller-step.tsx';
import { DetailsStep } from '../components/details-step.tsx';
import { PendingStep } from '../components/pending-step.tsx';
import { SetupCodeStep } from '../components/setup-code-step.tsx';
import { WifiStep } from '../components/wifi-step.tsx';
import { useClaimMonitor } from '../hooks/use-claim-monitor.ts';
import { useGateDetailsForm } from '../hooks/use-gate-details-form.ts';

type StepName = 'controller' | 'code' | 'details' | 'wifi' | 'pending';

type Step =
  { name: StepName; failure?: SetupFailure } | { name: 'finished'; gate: Gate };

/** The step that resolves a failure, where it is not the one that failed. */
const RECOVERY_STEPS: Partial<Record<SetupFailure['reason'], StepName>> = {
  already_claimed: 'controller',
  controller_reset: 'controller',
  // A controller replaces its code at a restart.
  wrong_code: 'code',
  code_locked: 'code',
  button_press_required: 'code',
  completion_pending: 'pending',
};

export function AddGateScreen(): ReactElement {
  const { t } = useTranslation('addGate');
  const { adapters, client } = useRuntime();
  const [step, setStep] = useState<Step>({ name: 'controller' });
  const [target, setTarget] = useState<ClaimTarget | null>(null);
  const [setupCode, setSetupCode] = useState('');
  const [isClaimUnconfirmed, setIsClaimUnconfirmed] = useState(false);
  // The forms outlive their steps, so going back loses no input.
  const detailsForm = useGateDetailsForm(target);
  const wifiForm = useForm({
    resolver: zodResolver(wifiCredentialsSchema),
    defaultValues: { ssid: '', password: '' },
  });
  const isClaimed = step.name === 'pending' || step.name === 'finished';
  useEffect(() => client.startDiscovery(), [client]);
  useClaimMonitor(
    isClaimed || step.name === 'controller' ? null : target,
    recoverFromFailure
  );

  function recoverFromFailure(failure: SetupFailure): void {
    if (failure.reason === 'claim_unconfirmed') setIsClaimUnconfirmed(true);
    const name = RECOVERY_STEPS[failure.reason];
    if (name) setStep({ name, failure });
  }

  function finishSetup(gate: Gate): void {
    adapters.haptics.playSuccess();
    showToast('success', t('added', { gateName: gate.name }));
    setStep({ name: 'finished', gate });
  }

  function renderStep(): ReactElement {
    if (step.name === 'finished') return <AddedGateRedirect gate={step.gate} />;
    if (step.name === 'controller' || !target) {
      return (
        <ControllerStep
          initialFailure={step.failure}
          onIdentified={(identifiedTarget) => {
            setTarget(identifiedTarget);
            setStep({
              name: identifiedTarget.needsSetupCode ? 'code' : 'details',
            });
          }}
          onFinished={finishSetup}
        />
      );
    }
    switch (step.name) {
      case 'code':
        return (
          <SetupCodeStep
            target={target}
            initialFailure={step.failure}
            onVerified={(verifiedCode) => {
              setSetupCode(verifiedCode);
              setStep({ name: 'details' });
            }}
            onBack={() => setStep({ name: 'controller' })}
          />
        );
      case 'details':
        return (
          <DetailsStep
            form={detailsForm}
            target={target}
            onSubmit={() => setStep({ name: 'wifi' })}
            onBack={() =>
              setStep({ name: target.needsSetupCode ? 'code' : 'controller' })
            }
          />
        );
      case 'wifi':
        return (
          <WifiStep
            form={wifiForm}
            detailsForm={detailsForm}
            target={target}
            setupCode={setupCode}
            onFinished={finishSetup}
            onFailed={recoverFromFailure}
            onBack={() => setStep({ name: 'details' })}
          />
        );
      case 'pending':
        return (
          <PendingStep
            target={target}
            onSettled={(gate) =>
              gate
                ? finishSetup(gate)
                : recoverFromFailure({
                    status: 'failed',
                    reason: 'controller_reset',
                  })
            }
          />
        );
    }
  }

  return (
    <>
      <DiscardGuard
        isDirty={detailsForm.formState.isDirty && !isClaimed}
        message={isClaimUnconfirmed ? t('discardUnconfirmed') : undefined}
      />
      {renderStep()}
    </>
  );
}
