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
import { SetupCodeStep } from '../components/setup-code-step.tsx';
import { WifiStep } from '../components/wifi-step.tsx';
import type { GateDetails } from '../gate-details-schema.ts';
import { useGateDetailsForm } from '../hooks/use-gate-details-form.ts';

/** Each step holds the results of the steps before it. */
type Step =
  | { name: 'controller' }
  | { name: 'code'; target: ClaimTarget; failure?: SetupFailure }
  | { name: 'details'; target: ClaimTarget; setupCode: string }
  | {
      name: 'wifi';
      target: ClaimTarget;
      setupCode: string;
      details: GateDetails;
    }
  | { name: 'finished'; gate: Gate };

export function AddGateScreen(): ReactElement {
  const { t } = useTranslation('addGate');
  const { adapters, client } = useRuntime();
  const [step, setStep] = useState<Step>({ name: 'controller' });
  // The forms outlive their steps, so going back loses no input.
  const detailsForm = useGateDetailsForm();
  const wifiForm = useForm({
    resolver: zodResolver(wifiCredentialsSchema),
    defaultValues: { ssid: '', password: '' },
  });
  useEffect(() => client.startDiscovery(), [client]);

  function finishSetup(gate: Gate): void {
    adapters.haptics.playSuccess();
    showToast('success', t('added', { gateName: gate.name }));
    setStep({ name: 'finished', gate });
  }

  function renderStep(): ReactElement {
    switch (step.name) {
      case 'controller':
        return (
          <ControllerStep
            onIdentified={(target) =>
              setStep(
                target.needsSetupCode
                  ? { name: 'code', target }
                  : { name: 'details', target, setupCode: '' }
              )
            }
            onFinished={finishSetup}
          />
        );
      case 'code':
        return (
          <SetupCodeStep
            target={step.target}
            initialFailure={step.failure}
            onVerified={(setupCode) =>
              setStep({ name: 'details', target: step.target, setupCode })
            }
            onBack={() => setStep({ name: 'controller' })}
          />
        );
      case 'details':
        return (
          <DetailsStep
            form={detailsForm}
            onSubmit={(details) => setStep({ ...step, name: 'wifi', details })}
            onBack={() =>
              setStep(
                step.target.needsSetupCode
                  ? { name: 'code', target: step.target }
                  : { name: 'controller' }
              )
            }
          />
        );
      case 'wifi':
        return (
          <WifiStep
            form={wifiForm}
            claim={{
              target: step.target,
              setupCode: step.setupCode,
              gate: {
                ...step.details,
                timeZone: adapters.deviceInfo.getTimeZone(),
              },
            }}
            onFinished={finishSetup}
            onCodeRejected={(failure) =>
              setStep({ ...step, name: 'code', failure })
            }
            onBack={() => setStep({ ...step, name: 'details' })}
          />
        );
      case 'finished':
        return <AddedGateRedirect gate={step.gate} />;
    }
  }

  return (
    <>
      <DiscardGuard
        isDirty={detailsForm.formState.isDirty && step.name !== 'finished'}
      />
      {renderStep()}
    </>
  );
}
