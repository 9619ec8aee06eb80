import { wifiCredentialsSchema } from '@gatepost/client';
import { Banner, Button, EmptyState, Fieldset } from '@gatepost/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ApiErrorBanner } from '../../../components/api-error-banner.tsx';
import { DiscardGuard } from '../../../components/discard-guard.tsx';
import type { GateProps } from '../../../components/gate-route.tsx';
import {
  navigateBack,
  StackScreen,
} from '../../../components/stack-screen.tsx';
import { WifiFields } from '../../../components/wifi-fields.tsx';
import { useBluetoothNotice } from '../../../hooks/use-bluetooth-notice.ts';
import { useResetOnEdit } from '../../../hooks/use-reset-on-edit.ts';
import {
  getSetupFailureMessage,
  getWifiStatusMessage,
} from '../../../messages/setup-message.ts';
import { CurrentNetwork } from '../components/current-network.tsx';
import { useWifiReport } from '../hooks/use-wifi-report.ts';
import { useWifiUpdate } from '../hooks/use-wifi-update.ts';

function navigateToAddGate(): void {
  router.dismissTo('/');
  router.navigate('/add-gate');
}

export function WifiScreen({ gate }: GateProps): ReactElement {
  const { t } = useTranslation(['gateSettings', 'common']);
  const bluetoothNotice = useBluetoothNotice();
  const form = useForm({
    resolver: zodResolver(wifiCredentialsSchema),
    defaultValues: { ssid: '', password: '' },
  });
  const reportState = useWifiReport(gate);
  const { mutation, wifiStatus, failure } = useWifiUpdate(gate, reportState);
  useResetOnEdit(form, mutation);
  const headerProps = { title: t('wifi.title'), subtitle: gate.name };
  const isFirmwareCurrent = gate.capabilities.includes('wifi_scan');

  function submitForm(): void {
    void form.handleSubmit((credentials) => {
      Keyboard.dismiss();
      mutation.mutate(credentials);
    })();
  }

  if ((failure ?? reportState.failure)?.reason === 'controller_reset') {
    return (
      <StackScreen
        {...headerProps}
        footer={
          <Button label={t('wifi.reset.action')} onPress={navigateToAddGate} />
        }
      >
        <EmptyState
          icon={RotateCcw}
          tone="warning"
          title={t('wifi.reset.title')}
          message={t('wifi.reset.message')}
        />
      </StackScreen>
    );
  }
  if (wifiStatus === 'connected' || wifiStatus === 'unconfirmed') {
    return (
      <StackScreen
        {...headerProps}
        footer={<Button label={t('common:done')} onPress={navigateBack} />}
      >
        <EmptyState
          icon={Wifi}
          tone={wifiStatus === 'connected' ? 'success' : 'warning'}
          title={t(`wifi.results.${wifiStatus}`)}
          message={getWifiStatusMessage(wifiStatus)}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      {...headerProps}
      footer={
        <>
          {!mutation.isPending && !failure && !reportState.isNearby && (
            <Banner message={t('wifi.notNearby')} {...bluetoothNotice} />
          )}
          {mutation.isPending && (
            <Banner tone="info" icon={Wifi} message={t('wifi.joining')} />
          )}
          {failure && (
            <Banner tone="danger" message={getSetupFailureMessage(failure)} />
          )}
          {wifiStatus && (
            <Banner tone="danger" message={getWifiStatusMessage(wifiStatus)} />
          )}
          <ApiErrorBanner error={mutation.error} />
          <Button
            label={t('wifi.submit')}
            isBusy={mutation.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <CurrentNetwork {...reportState} />
      {!isFirmwareCurrent && (
        <Banner
          title={t('common:notices.needsUpdate')}
          message={t('wifi.outdatedFirmware')}
        />
      )}
      <Fieldset isReadOnly={mutation.isPending}>
        <WifiFields
          form={form}
          scanSource={
            isFirmwareCurrent && reportState.isNearby
              ? { gateId: gate.id }
              : null
          }
          onSubmit={submitForm}
        />
      </Fieldset>
      <DiscardGuard isDirty={form.formState.isDirty && !mutation.isPending} />
    </StackScreen>
  );
}
