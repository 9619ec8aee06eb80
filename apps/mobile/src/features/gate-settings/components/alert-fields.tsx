import { HOUR_MS, MINUTE_MS } from '@gatepost/protocol';
import {
  ListGroup,
  ListRow,
  PickerSheet,
  Section,
  SwitchRow,
} from '@gatepost/ui';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { GateProps } from '../../../components/gate-route.tsx';
import { useClientState } from '../../../hooks/use-client-state.ts';
import type { GateSettings } from '../hooks/use-gate-settings-form.ts';

/** The picker's value for a `leftOpenAlertMs` of null. */
const ALERT_OFF = 0;
const ALERT_DELAYS_MS = [5, 10, 15, 30, 60, 120, 240].map(
  (minutes) => minutes * MINUTE_MS
);

export function AlertFields({ gate }: GateProps): ReactElement {
  const { t } = useTranslation(['gateSettings', 'common', 'setup']);
  const { control } = useFormContext<GateSettings>();
  const leftOpenAlertMs = useController({
    control,
    name: 'leftOpenAlertMs',
  }).field;
  const hasOfflineAlert = useController({
    control,
    name: 'hasOfflineAlert',
  }).field;
  const email = useClientState(({ session }) =>
    session.status === 'signed_in' ? session.user.email : ''
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedDelayMs = leftOpenAlertMs.value ?? ALERT_OFF;

  function formatDelay(delayMs: number): string {
    if (delayMs === ALERT_OFF) return t('alerts.off');
    return delayMs % HOUR_MS === 0
      ? t('setup:hours', { count: delayMs / HOUR_MS })
      : t('setup:minutes', { count: Math.round(delayMs / MINUTE_MS) });
  }

  return (
    <Section
      title={t('alerts.title')}
      footnote={
        gate.hasConnected
          ? t('alerts.recipient', { email })
          : t('alerts.needsWifi')
      }
    >
      <ListGroup>
        {gate.hasSensor ? (
          <ListRow
            icon={BellRing}
            title={t('alerts.leftOpen')}
            value={formatDelay(selectedDelayMs)}
            onPress={() => setIsPickerOpen(true)}
          />
        ) : (
          <ListRow
            icon={BellRing}
            title={t('alerts.leftOpen')}
            description={t('alerts.needsSensor')}
          />
        )}
        <SwitchRow
          icon={CloudOff}
          title={t('alerts.offline')}
          description={t('alerts.offlineDelay')}
          value={hasOfflineAlert.value}
          onChange={hasOfflineAlert.onChange}
        />
      </ListGroup>
      <PickerSheet
        isOpen={isPickerOpen}
        title={t('alerts.leftOpenPicker')}
        closeLabel={t('common:cancel')}
        options={[ALERT_OFF, ...ALERT_DELAYS_MS].map((value) => ({
          value,
          label: formatDelay(value),
        }))}
        value={selectedDelayMs}
        onSelect={(delayMs) =>
          leftOpenAlertMs.onChange(delayMs === ALERT_OFF ? null : delayMs)
        }
        onClose={() => setIsPickerOpen(false)}
      />
    </Section>
  );
}
