import type { WifiReport } from '@gatepost/protocol';
import { ListGroup, ListRow, Section, type ListRowProps } from '@gatepost/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from '../../../i18n/i18n.ts';
import type { WifiReportState } from '../hooks/use-wifi-report.ts';

function describeNetwork({ network }: WifiReport): ListRowProps {
  if (!network)
    return { icon: WifiOff, title: i18n.t('gateSettings:wifi.noNetwork') };
  const { ssid, state } = network;
  return {
    icon: state === 'connected' || state === 'connecting' ? Wifi : WifiOff,
    tone: state === 'connected' ? 'success' : 'warning',
    title: ssid || i18n.t('gateSettings:wifi.unnamedNetwork'),
    description: i18n.t(`gateSettings:wifi.states.${state}`),
  };
}

export function CurrentNetwork({
  report,
  isNearby,
  failure,
}: WifiReportState): ReactElement {
  const { t } = useTranslation('gateSettings', { keyPrefix: 'wifi' });
  const update = report?.update;
  return (
    <Section title={t('currentNetwork')}>
      <ListGroup>
        {report ? (
          <ListRow {...describeNetwork(report)} />
        ) : (
          <ListRow
            icon={Wifi}
            title={t('unknownNetwork')}
            description={t(isNearby && !failure ? 'reading' : 'unreadable')}
          />
        )}
        {update &&
          (update.state === 'connecting' ? (
            <ListRow
              icon={Wifi}
              tone="info"
              title={t('joiningNetwork', { ssid: update.ssid })}
            />
          ) : (
            <ListRow
              icon={TriangleAlert}
              tone="warning"
              title={t('failedNetwork', { ssid: update.ssid })}
              description={t(`states.${update.state}`)}
            />
          ))}
      </ListGroup>
    </Section>
  );
}
