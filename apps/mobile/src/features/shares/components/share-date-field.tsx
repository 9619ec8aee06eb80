import { DAY_MS, HOUR_MS } from '@gatepost/protocol';
import { IconButton, SelectField } from '@gatepost/ui';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../../hooks/use-client.ts';
import { useDateTimePicker } from '../../../hooks/use-date-time-picker.tsx';
import { useFormatGateTime } from '../../../hooks/use-format-gate-time.ts';
import { getFieldErrorMessage } from '../../../messages/field-error-message.ts';
import {
  convertFromWallClock,
  convertToWallClock,
} from '../../../time/wall-clock.ts';
import type { ShareFieldProps } from '../hooks/use-share-form.ts';

export interface ShareDateFieldProps extends ShareFieldProps {
  name: 'startsAt' | 'endsAt';
  timeZone: string;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function ShareDateField({
  control,
  name,
  timeZone,
}: ShareDateFieldProps): ReactElement {
  const { t } = useTranslation('shares', { keyPrefix: 'form' });
  const client = useClient();
  const formatTime = useFormatGateTime(timeZone);
  const { openPicker, pickerSheet } = useDateTimePicker();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { deps: 'endsAt' },
  });
  const startsAt = useWatch({ control, name: 'startsAt' });

  function selectDate(): void {
    const currentTimeMs = client.getServerTimeMs();
    const currentWallClockMs = convertToWallClock(currentTimeMs, timeZone);
    const startMs = startsAt
      ? convertToWallClock(Date.parse(startsAt), timeZone)
      : Math.ceil(currentWallClockMs / HOUR_MS) * HOUR_MS;
    const defaultMs = name === 'startsAt' ? startMs : startMs + DAY_MS;
    openPicker({
      mode: 'datetime',
      title: t(`${name}.label`),
      valueMs: field.value
        ? convertToWallClock(Date.parse(field.value), timeZone)
        : defaultMs,
      minimumMs: currentWallClockMs - (currentWallClockMs % DAY_MS),
      onSelect: (wallClockMs) =>
        field.onChange(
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
        value={
          field.value ? capitalizeText(formatTime(field.value)) : undefined
        }
        error={getFieldErrorMessage(fieldState.error)}
        onPress={selectDate}
        trailing={
          field.value ? (
            <IconButton
              icon={X}
              color="textSecondary"
              label={t(`${name}.clear`)}
              onPress={() => field.onChange(null)}
            />
          ) : null
        }
      />
      {pickerSheet}
    </>
  );
}
