import type { WifiScanSource } from '@gatepost/client';
import { SECOND_MS, type WifiNetwork } from '@gatepost/protocol';
import { ListGroup, ListRow, Section, SignalBars, Spinner } from '@gatepost/ui';
import { useQuery } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../hooks/use-client.ts';
import { getSignalLabel } from '../messages/setup-message.ts';

const PERCENT_PER_SIGNAL_LEVEL = 25;
/** The controller answers with its previous scan, which can be empty. */
const EMPTY_SCAN_RETRY_MS = 5 * SECOND_MS;

export interface WifiNetworkListProps {
  source: WifiScanSource;
  selectedSsid: string;
  onSelect: (network: WifiNetwork) => void;
}

/** Lists the networks that the controller receives. It scans when it mounts. */
export function WifiNetworkList({
  source,
  selectedSsid,
  onSelect,
}: WifiNetworkListProps): ReactElement {
  const { t } = useTranslation('setup', { keyPrefix: 'networks' });
  const client = useClient();
  const {
    data: result,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: [
      'wifiNetworks',
      'gateId' in source ? source.gateId : source.target.controllerId,
    ],
    queryFn: () => client.scanWifiNetworks(source),
    refetchInterval: ({ state: { data } }) =>
      data?.status === 'scanned' &&
      data.networks.length === 0 &&
      EMPTY_SCAN_RETRY_MS,
    // Any other automatic scan could reorder the rows during a tap.
    staleTime: 'static',
    gcTime: 0,
  });
  const networks = result?.status === 'scanned' ? result.networks : [];
  const emptyKey = result?.status === 'scanned' ? 'empty' : 'failed';

  return (
    <Section title={t('title')} footnote={t('hidden')}>
      <ListGroup>
        {networks.map((network) => {
          const level = Math.ceil(
            network.signalPercent / PERCENT_PER_SIGNAL_LEVEL
          );
          return (
            <ListRow
              key={network.ssid}
              icon={network.isSecured ? Lock : Wifi}
              tone={network.ssid === selectedSsid ? 'accent' : 'neutral'}
              title={network.ssid}
              description={
                network.isSecured
                  ? getSignalLabel(level)
                  : t('open', { signal: getSignalLabel(level) })
              }
              trailing={<SignalBars level={level} />}
              onPress={() => onSelect(network)}
            />
          );
        })}
        <ListRow
          icon={RefreshCw}
          title={t(isFetching ? 'scanning' : 'scan')}
          description={
            isFetching || networks.length > 0 ? undefined : t(emptyKey)
          }
          trailing={isFetching ? <Spinner /> : null}
          isDisabled={isFetching}
          onPress={() => void refetch()}
        />
      </ListGroup>
    </Section>
  );
}
