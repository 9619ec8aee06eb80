import { MINUTE_MS } from '@gatepost/protocol';
import { Button, Sheet, showToast, useTheme } from '@gatepost/ui';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type {
  DateTimeDialogOptions,
  DateTimePicker,
} from '../ports/app-adapters.ts';
import { useAdapters } from './use-adapters.ts';

/** Every time in a request is a wall-clock value (see time/wall-clock.ts). */
export interface PickerRequest {
  mode: 'date' | 'time' | 'datetime';
  title: string;
  valueMs: number;
  minimumMs?: number;
  maximumMs?: number;
  onSelect: (wallClockMs: number) => void;
}

export interface DateTimePickerControls {
  openPicker: (request: PickerRequest) => void;
  /** The caller renders this; it hosts the inline picker of iOS. */
  pickerSheet: ReactElement | null;
}

function getPickerOptions({
  valueMs,
  minimumMs,
  maximumMs,
}: PickerRequest): Omit<DateTimeDialogOptions, 'mode'> {
  return {
    value: new Date(valueMs),
    minimumDate: minimumMs === undefined ? undefined : new Date(minimumMs),
    maximumDate: maximumMs === undefined ? undefined : new Date(maximumMs),
    timeZoneName: 'UTC',
  };
}

function submitSelection(
  { onSelect }: PickerRequest,
  wallClockMs: number
): void {
  onSelect(wallClockMs - (wallClockMs % MINUTE_MS));
}

/** Android has no combined dialog, so `datetime` shows the date, then the time. */
async function runDialogs(
  picker: Extract<DateTimePicker, { presentation: 'dialog' }>,
  request: PickerRequest
): Promise<void> {
  const modes =
    request.mode === 'datetime' ? (['date', 'time'] as const) : [request.mode];
  let { valueMs } = request;
  for (const mode of modes) {
    const date = await picker.openDialog({
      ...getPickerOptions({ ...request, valueMs }),
      mode,
      is24Hour: true,
    });
    if (!date) return;
    valueMs = date.getTime();
  }
  submitSelection(request, valueMs);
}

/** Gives one interface to the date and time pickers of both platforms. */
export function useDateTimePicker(): DateTimePickerControls {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { dateTimePicker } = useAdapters();
  const [request, setRequest] = useState<PickerRequest | null>(null);

  if (dateTimePicker.presentation === 'dialog') {
    return {
      openPicker(dialogRequest) {
        runDialogs(dateTimePicker, dialogRequest).catch(() =>
          showToast('error', t('errors.unexpected'))
        );
      },
      pickerSheet: null,
    };
  }
  return {
    openPicker: setRequest,
    pickerSheet: request && (
      <Sheet
        isOpen
        isContentDraggable={false}
        title={request.title}
        closeLabel={t('cancel')}
        onClose={() => setRequest(null)}
      >
        <dateTimePicker.PickerView
          {...getPickerOptions(request)}
          mode={request.mode}
          display={request.mode === 'time' ? 'spinner' : 'inline'}
          accentColor={colors.accentText}
          themeVariant={scheme}
          style={styles.picker}
          onValueChange={(_event, date) =>
            setRequest({ ...request, valueMs: date.getTime() })
          }
        />
        <Button
          label={t('done')}
          onPress={() => {
            setRequest(null);
            submitSelection(request, request.valueMs);
          }}
        />
      </Sheet>
    ),
  };
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
