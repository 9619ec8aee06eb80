import type { DiscoveredController } from '@gatepost/client';
import { SECOND_MS } from '@gatepost/protocol';
import { ListRow, SignalBars, Spinner } from '@gatepost/ui';
import { useQuery } from '@tanstack/react-query';
import Cpu from 'lucide-react-native/icons/cpu';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../../hooks/use-client.ts';
import { getSignalLabel } from '../../../messages/setup-message.ts';

const SERIAL_SUFFIX_LENGTH = 4;
const SERIAL_RETRY_INTERVAL_MS = 3 * SECOND_MS;

export interface ControllerRowProps {
  controller: DiscoveredController;
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ControllerRow({
  controller: { peripheralId, isClaimed, signalLevel },
  isBusy,
  ...rowProps
}: ControllerRowProps): ReactElement {
  const { t } = useTranslation('addGate');
  const client = useClient();
  const { data: controllerId } = useQuery({
    queryKey: ['controllerId', peripheralId],
    queryFn: () => client.readControllerId(peripheralId),
    // A neighbour's gate in use needs its connections for its own phones.
    enabled: !isClaimed,
    staleTime: 'static',
    refetchInterval: ({ state }) => !state.data && SERIAL_RETRY_INTERVAL_MS,
  });
  const signal = getSignalLabel(signalLevel);

  return (
    <ListRow
      {...rowProps}
      icon={Cpu}
      tone={isClaimed ? 'neutral' : 'accent'}
      title={t(isClaimed ? 'controller.claimed' : 'controller.unclaimed')}
      description={
        controllerId
          ? t('controller.description', {
              suffix: controllerId.slice(-SERIAL_SUFFIX_LENGTH),
              signal,
            })
          : signal
      }
      trailing={isBusy ? <Spinner /> : <SignalBars level={signalLevel} />}
    />
  );
}
