import type { Gate } from '@gatepost/api-schema';
import type { ClaimRequest, ClaimResult, SetupFailure } from '@gatepost/client';
import type { WifiCredentials } from '@gatepost/protocol';
import { Banner, Button } from '@gatepost/ui';
import { useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { StepHeading } from '../../../components/step-heading.tsx';
import { WifiFields } from '../../../components/wifi-fields.tsx';
import { useClient } from '../../../hooks/use-client.ts';
import { useExclusiveMutation } from '../../../hooks/use-exclusive-mutation.ts';
import { getWifiStatusMessage } from '../../../messages/setup-message.ts';
import { SetupFailureBanner } from './setup-failure-banner.tsx';
import { WizardStep } from './wizard-step.tsx';

export interface WifiStepProps {
  form: UseFormReturn<WifiCredentials>;
  claim: Omit<ClaimRequest, 'wifi'>;
  onFinished: (gate: Gate) => void;
  /** The controller has replaced its setup code, as it does at a restart. */
  onCodeRejected: (failure: SetupFailure) => void;
  onBack: () => void;
}

export function WifiStep({
  form,
  claim,
  onFinished,
  onCodeRejected,
  onBack,
}: WifiStepProps): ReactElement {
  const { t } = useTranslation('addGate');
  const client = useClient();
  // Set if the claim succeeded but Wi-Fi failed: only Wi-Fi is then repeated.
  const [claimedGate, setClaimedGate] = useState<Gate | null>(null);

  async function applySetup(
    wifi: WifiCredentials | null
  ): Promise<ClaimResult> {
    if (!claimedGate) return client.claimGate({ ...claim, wifi });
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
      if (result.reason === 'wrong_code' || result.reason === 'code_locked')
        onCodeRejected(result);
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
  const isSkipping = setup.isPending && setup.variables === null;
  const isJoining = setup.isPending && !isSkipping;
  const wifiStatus =
    setup.data?.status === 'claimed' ? setup.data.wifiStatus : null;

  function startSetup(wifi: WifiCredentials | null): void {
    Keyboard.dismiss();
    setup.mutate(wifi);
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
        <Button
          label={t('wifi.submit')}
          isBusy={isJoining}
          isDisabled={isSkipping}
          onPress={submitForm}
        />
      }
    >
      <StepHeading title={t('wifi.title')} message={t('wifi.message')} />
      {setup.isPending && <Banner tone="info" message={t('wifi.progress')} />}
      <SetupFailureBanner mutation={setup} />
      {wifiStatus !== null && (
        <Banner
          tone={wifiStatus === 'unconfirmed' ? 'warning' : 'danger'}
          title={t('wifi.gateAdded')}
          message={getWifiStatusMessage(wifiStatus)}
        />
      )}
      <WifiFields form={form} onSubmit={submitForm} />
      <Button
        label={t('wifi.skip')}
        variant="ghost"
        isBusy={isSkipping}
        isDisabled={isJoining}
        onPress={() => startSetup(null)}
      />
    </WizardStep>
  );
}
