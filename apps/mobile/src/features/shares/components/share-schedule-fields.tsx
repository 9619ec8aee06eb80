import { DAY_MS, MINUTE_MS } from '@gatepost/protocol';
import {
  Chip,
  ChipGroup,
  FormField,
  IconLabel,
  ListGroup,
  SelectField,
  SPACING,
  SwitchRow,
} from '@gatepost/ui';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateTimePicker } from '../../../hooks/use-date-time-picker.tsx';
import { getFieldErrorMessage } from '../../../messages/field-error-message.ts';
import {
  formatMinuteOfDay,
  WEEKDAY_KEYS,
} from '../../../time/format-schedule.ts';
import { LIMIT_RULES, type ShareFieldProps } from '../hooks/use-share-form.ts';

const MONDAY_TO_FRIDAY = 0b001_1111;
const WEEKEND_DAY_COUNT = 2;
const DEFAULT_DAY_START = 8 * 60;
const DEFAULT_DAY_END = 18 * 60;
/** A time picker needs a date; only the time of its result is used. */
const PICKER_DATE_MS = Date.UTC(2001, 0);

export function ShareWeekdaysField({ control }: ShareFieldProps): ReactElement {
  const { t } = useTranslation(['shares', 'common']);
  const { field, fieldState } = useController({
    control,
    name: 'weekdays',
    rules: LIMIT_RULES,
  });
  const weekdays = field.value;
  const dayChips =
    weekdays !== null &&
    WEEKDAY_KEYS.map((key, bitIndex) => (
      <Chip
        key={key}
        isCompact
        label={t(`common:time.weekdays.${key}`)}
        isSelected={(weekdays & (1 << bitIndex)) !== 0}
        onPress={() => field.onChange(weekdays ^ (1 << bitIndex))}
      />
    ));
  return (
    <ListGroup>
      <SwitchRow
        title={t('form.limitDays')}
        value={weekdays !== null}
        onChange={(isLimited) =>
          field.onChange(isLimited ? MONDAY_TO_FRIDAY : null)
        }
      />
      {dayChips && (
        <View style={styles.fields}>
          <FormField
            label={t('form.days')}
            error={getFieldErrorMessage(fieldState.error)}
          >
            <ChipGroup label={t('form.days')} isCompact>
              {dayChips.slice(0, -WEEKEND_DAY_COUNT)}
              <View style={styles.weekend}>
                {dayChips.slice(-WEEKEND_DAY_COUNT)}
              </View>
            </ChipGroup>
          </FormField>
        </View>
      )}
    </ListGroup>
  );
}

interface TimeFieldProps {
  label: string;
  minuteOfDay: number;
  error?: string;
  onChange: (minuteOfDay: number) => void;
}

function TimeField({
  label,
  minuteOfDay,
  error,
  onChange,
}: TimeFieldProps): ReactElement {
  const { openPicker, pickerSheet } = useDateTimePicker();
  return (
    <View style={styles.timeField}>
      <SelectField
        label={label}
        value={formatMinuteOfDay(minuteOfDay)}
        error={error}
        onPress={() =>
          openPicker({
            mode: 'time',
            title: label,
            valueMs: PICKER_DATE_MS + minuteOfDay * MINUTE_MS,
            onSelect: (wallClockMs) =>
              onChange((wallClockMs % DAY_MS) / MINUTE_MS),
          })
        }
      />
      {pickerSheet}
    </View>
  );
}

export function ShareHoursField({ control }: ShareFieldProps): ReactElement {
  const { t } = useTranslation('shares', { keyPrefix: 'form' });
  const start = useController({
    control,
    name: 'dayStart',
    rules: LIMIT_RULES,
  });
  const end = useController({ control, name: 'dayEnd', rules: LIMIT_RULES });
  // The API also accepts only one of the two.
  const hasHours = (start.field.value ?? end.field.value) !== null;
  const dayStart = start.field.value ?? 0;
  const dayEnd = end.field.value ?? DAY_MS / MINUTE_MS;

  function setHoursLimited(isLimited: boolean): void {
    start.field.onChange(isLimited ? DEFAULT_DAY_START : null);
    end.field.onChange(isLimited ? DEFAULT_DAY_END : null);
  }

  return (
    <ListGroup>
      <SwitchRow
        title={t('limitHours')}
        value={hasHours}
        onChange={setHoursLimited}
      />
      {hasHours && (
        <View style={styles.fields}>
          <View style={styles.timeFields}>
            <TimeField
              label={t('dayStart')}
              minuteOfDay={dayStart}
              onChange={start.field.onChange}
            />
            <TimeField
              label={t('dayEnd')}
              minuteOfDay={dayEnd}
              error={getFieldErrorMessage(end.fieldState.error)}
              onChange={end.field.onChange}
            />
          </View>
          {dayEnd > 0 && dayEnd < dayStart && (
            <IconLabel
              icon={Moon}
              label={t('overnight', { time: formatMinuteOfDay(dayEnd) })}
            />
          )}
        </View>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING[3], padding: SPACING[4] },
  // On a narrow screen, Saturday and Sunday wrap together.
  weekend: { flexDirection: 'row', gap: 2 },
  timeFields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING[3] },
  timeField: { flexGrow: 1, flexShrink: 1 },
});
