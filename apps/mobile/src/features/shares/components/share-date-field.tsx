import { DAY_MS, HOUR_MS } from '@gatepost/protocol';
import { IconButton, SelectField } from '@gatepost/ui';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../../hooks/use-client.ts';
import { useDateTimePicker } from '../../../hooks/use-date-time-picker.tsx';
import { useFormatGateTime } from '../../../hooks/use-format-gate-time.ts';
import {
  convertFromWallClock,
  convertToWallClock,
} from '../../../time/wall-clock.ts';

export interface ShareDateFieldProps {
  name: 'startsAt' | 'endsAt';
  timeZone: string;
  value: string | null;
  /** Where the picker starts while `value` is null. Defaults to the next hour. */
  suggestedValue?: string | null;
  error?: string;
  onChange: (timestamp: string | null) => void;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function ShareDateField({
  name,
  timeZone,
  value,
  suggestedValue,
  error,
  onChange,
}: ShareDateFieldProps): ReactElement {
  const { t } = useTranslation('shares', { keyPrefix: 'form' });
  const client = useClient();
  const formatTime = useFormatGateTime(timeZone);
  const { openPicker, pickerSheet } = useDateTimePicker();

  function selectDate(): void {
    const currentWallClockMs = convertToWallClock(
      client.getServerTimeMs(),
      timeZone
    );
    const minimumMs = currentWallClockMs - (currentWallClockMs % DAY_MS);
    const initialValue = value ?? suggestedValue;
    const valueMs = initialValue
      ? convertToWallClock(Date.parse(initialValue), timeZone)
      : Math.ceil(currentWallClockMs / HOUR_MS) * HOUR_MS;
    openPicker({
      mode: 'datetime',
      title: t(`${name}.label`),
      // A past date, as in an ended share, moves to today and keeps its time.
      valueMs: Math.max(valueMs, minimumMs + (valueMs % DAY_MS)),
      minimumMs,
      onSelect: (wallClockMs) =>
        onChange(
          new Date(convertFromWallClock(wallClockMs, timeZone)).toISOString()
        ),
    });
  }

  return (
    <>
      <SelectField
        label={t(`${name}.label`)}
        placeholder={t(`${name}.placeholder`)}
        icon={Calendar}
        value={value ? capitalizeText(formatTime(value)) : undefined}
        error={error}
        onPress={selectDate}
        trailing={
          value ? (
            <IconButton
              icon={X}
              color="textSecondary"
              label={t(`${name}.clear`)}
              onPress={() => onChange(null)}
            />
          ) : null
        }
      />
      {pickerSheet}
    </>
  );
}
