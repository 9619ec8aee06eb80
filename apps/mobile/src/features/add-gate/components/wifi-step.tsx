import type { Gate } from '@gatepost/api-schema';
import type {
  ClaimRequest,
  ClaimResult,
  ClaimTarget,
  SetupFailure,
} from '@gatepost/client';
import type { WifiCredentials } from '@gatepost/protocol';
import { Banner, Button, Fieldset } from '@gatepost/ui';
import { useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { StepHeading } from '../../../components/step-heading.tsx';
import { WifiFields } from '../../../components/wifi-fields.tsx';
import { useClient } from '../../../hooks/use-client.ts';
import { useExclusiveMutation } from '../../../hooks/use-exclusive-mutation.ts';
import { useResetOnEdit } from '../../../hooks/use-reset-on-edit.ts';
import { getWifiStatusMessage } from '../../../messages/setup-message.ts';
import type { GateDetailsForm } from '../hooks/use-gate-details-form.ts';
import { SetupFailureBanner } from './setup-failure-banner.tsx';
import { WizardStep } from './wizard-step.tsx';

export interface WifiStepProps {
  form: UseFormReturn<WifiCredentials>;
  detailsForm: GateDetailsForm;
  target: ClaimTarget;
  setupCode: string;
  onFinished: (gate: Gate) => void;
  /** The step shows `failure` unless this callback selects another step. */
  onFailed: (failure: SetupFailure) => void;
  onBack: () => void;
}

type SetupInput = Pick<ClaimRequest, 'gate' | 'wifi'>;

export function WifiStep({
  form,
  detailsForm,
  target,
  setupCode,
  onFinished,
  onFailed,
  onBack,
}: WifiStepProps): ReactElement {
  const { t } = useTranslation('addGate');
  const client = useClient();
  // Set if the claim succeeded but Wi-Fi failed: only Wi-Fi is then repeated.
  const [claimedGate, setClaimedGate] = useState<Gate | null>(null);
  const scanSource = claimedGate
    ? { gateId: claimedGate.id }
    : { target, setupCode };
  // A resumed claim has neither a setup code nor a grant to authorise a scan.
  const canScan =
    target.capabilities.includes('wifi_scan') &&
    (target.needsSetupCode || claimedGate !== null);

  async function applySetup({ gate, wifi }: SetupInput): Promise<ClaimResult> {
    if (!claimedGate)
      return client.claimGate({ target, setupCode, gate, wifi });
    const result = wifi && (await client.updateWifi(claimedGate.id, wifi));
    if (result?.status === 'failed') return result;
    return {
      status: 'claimed',
      gate: claimedGate,
      wifiStatus: result?.wifiStatus ?? null,
    };
  }

  function handleResult(result: ClaimResult): void {
    if (result.status === 'failed') {
      onFailed(result);
    } else if (
      result.wifiStatus === null ||
      result.wifiStatus === 'connected'
    ) {
      onFinished(result.gate);
    } else {
      setClaimedGate(result.gate);
    }
  }

  const setup = useExclusiveMutation({
    mutationFn: applySetup,
    onSuccess: handleResult,
  });
  useResetOnEdit(form, setup);
  const isSkipping = setup.isPending && setup.variables.wifi === null;
  const isJoining = setup.isPending && !isSkipping;
  const wifiStatus =
    setup.data?.status === 'claimed' ? setup.data.wifiStatus : null;

  function startSetup(wifi: WifiCredentials | null): void {
    Keyboard.dismiss();
    // The places and gates can have changed since the details were validated.
    void detailsForm.handleSubmit(
      (gate) => setup.mutate({ gate, wifi }),
      leaveStep
    )();
  }

  function submitForm(): void {
    void form.handleSubmit(startSetup)();
  }

  function leaveStep(): void {
    if (setup.isPending) return;
    if (claimedGate) onFinished(claimedGate);
    else onBack();
  }

  return (
    <WizardStep
      name="wifi"
      onBack={leaveStep}
      footer={
        <>
          {setup.isPending && (
            <Banner tone="info" message={t('wifi.progress')} />
          )}
          <SetupFailureBanner mutation={setup} />
          {wifiStatus !== null && (
            <Banner
              tone={wifiStatus === 'unconfirmed' ? 'warning' : 'danger'}
              title={t(
                wifiStatus === 'unconfirmed'
                  ? 'wifi.unconfirmed'
                  : 'wifi.gateAdded'
              )}
              message={getWifiStatusMessage(wifiStatus)}
            />
          )}
          <Button
            label={t(
              wifiStatus === 'unconfirmed' ? 'wifi.goToGate' : 'wifi.skip'
            )}
            variant="ghost"
            isBusy={isSkipping}
            isDisabled={isJoining}
            onPress={() => startSetup(null)}
          />
          <Button
            label={t('wifi.submit')}
            isBusy={isJoining}
            isDisabled={isSkipping}
            onPress={submitForm}
          />
        </>
      }
    >
      <StepHeading title={t('wifi.title')} message={t('wifi.message')} />
      <Fieldset isReadOnly={setup.isPending}>
        <WifiFields
          form={form}
          scanSource={canScan ? scanSource : null}
          onSubmit={submitForm}
        />
      </Fieldset>
    </WizardStep>
  );
}
