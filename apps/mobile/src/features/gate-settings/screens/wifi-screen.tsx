import {
  getLinkStatus,
  wifiCredentialsSchema,
  type WifiUpdateResult,
} from '@gatepost/client';
import type { WifiCredentials } from '@gatepost/protocol';
import { Banner, Button, EmptyState, Text } from '@gatepost/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiErrorBanner } from '../../../components/api-error-banner.tsx';
import { DiscardGuard } from '../../../components/discard-guard.tsx';
import type { GateProps } from '../../../components/gate-route.tsx';
import {
  navigateBack,
  StackScreen,
} from '../../../components/stack-screen.tsx';
import { WifiFields } from '../../../components/wifi-fields.tsx';
import { useBluetoothNotice } from '../../../hooks/use-bluetooth-notice.ts';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useClient } from '../../../hooks/use-client.ts';
import { useExclusiveMutation } from '../../../hooks/use-exclusive-mutation.ts';
import {
  getSetupFailureMessage,
  getWifiStatusMessage,
} from '../../../messages/setup-message.ts';

function describeResult(result: WifiUpdateResult): {
  isSaved: boolean;
  message: string;
} {
  if (result.status === 'failed')
    return { isSaved: false, message: getSetupFailureMessage(result) };
  const { wifiStatus } = result;
  return {
    isSaved: wifiStatus === 'connected' || wifiStatus === 'unconfirmed',
    message: getWifiStatusMessage(wifiStatus),
  };
}

export function WifiScreen({ gate }: GateProps): ReactElement {
  const { t } = useTranslation(['gateSettings', 'common']);
  const client = useClient();
  const bluetoothNotice = useBluetoothNotice();
  const isNearby = useClientState(
    (state) => getLinkStatus(state, gate.id) === 'nearby'
  );
  const form = useForm({
    resolver: zodResolver(wifiCredentialsSchema),
    defaultValues: { ssid: '', password: '' },
  });
  const mutation = useExclusiveMutation({
    mutationFn: (credentials: WifiCredentials) =>
      client.updateWifi(gate.id, credentials).then(describeResult),
  });
  const headerProps = { title: t('wifi.title'), subtitle: gate.name };

  function submitForm(): void {
    void form.handleSubmit((credentials) => mutation.mutate(credentials))();
  }

  if (mutation.data?.isSaved) {
    return (
      <StackScreen
        {...headerProps}
        footer={<Button label={t('common:done')} onPress={navigateBack} />}
      >
        <EmptyState
          icon={Wifi}
          tone="success"
          title={t('wifi.updated')}
          message={mutation.data.message}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      {...headerProps}
      footer={
        <>
          {mutation.isPending && (
            <Banner tone="info" icon={Wifi} message={t('wifi.joining')} />
          )}
          {mutation.data && (
            <Banner tone="danger" message={mutation.data.message} />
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
      <Text color="textSecondary">{t('wifi.introduction')}</Text>
      <WifiFields form={form} onSubmit={submitForm} />
      {!isNearby && (
        <Banner message={t('wifi.notNearby')} {...bluetoothNotice} />
      )}
      <DiscardGuard isDirty={form.formState.isDirty} />
    </StackScreen>
  );
}
