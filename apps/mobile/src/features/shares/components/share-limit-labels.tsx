import type { ShareLimits } from '@gatepost/api-schema';
import { IconLabel } from '@gatepost/ui';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../../hooks/use-client.ts';
import { useFormatGateTime } from '../../../hooks/use-format-gate-time.ts';
import { formatSchedule } from '../../../time/format-schedule.ts';
import { appendZoneName } from '../../../time/gate-time.ts';

export interface ShareLimitLabelsProps {
  limits: ShareLimits;
  timeZone: string;
}

/** A share's dates and weekly schedule, in the gate's time zone. */
export function ShareLimitLabels({
  limits,
  timeZone,
}: ShareLimitLabelsProps): ReactElement {
  const { t } = useTranslation('shares', { keyPrefix: 'limits' });
  const client = useClient();
  const formatTime = useFormatGateTime(timeZone);
  const { startsAt, endsAt } = limits;
  const schedule = formatSchedule(limits);
  return (
    <>
      {startsAt !== null && (
        <IconLabel
          icon={CalendarCheck}
          label={t('startsAt', { time: formatTime(startsAt) })}
        />
      )}
      <IconLabel
        icon={CalendarRange}
        label={
          endsAt ? t('endsAt', { time: formatTime(endsAt) }) : t('noEndDate')
        }
      />
      <IconLabel
        icon={Clock}
        label={
          schedule
            ? appendZoneName(schedule, timeZone, client.getServerTimeMs())
            : t('anyTime')
        }
      />
      {limits.isBluetoothOnly && (
        <IconLabel icon={Bluetooth} label={t('bluetoothOnly')} />
      )}
    </>
  );
}
