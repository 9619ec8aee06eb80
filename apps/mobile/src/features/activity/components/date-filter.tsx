import { DAY_MS } from '@gatepost/protocol';
import { Chip, PickerSheet } from '@gatepost/ui';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateTimePicker } from '../../../hooks/use-date-time-picker.tsx';
import {
  getDayRange,
  PERIODS,
  setRangeEnd,
  type ActivityFilter,
  type DayRange,
} from '../activity-filter.ts';
import { formatDay } from '../format-day.ts';
import { FilterChip } from './filter-chip.tsx';

export interface DateFilterProps {
  currentDayIndex: number;
  filter: ActivityFilter;
  onChange: (filter: ActivityFilter) => void;
}

const RANGE_ENDS = ['firstDayIndex', 'lastDayIndex'] as const;

export function DateFilter({
  currentDayIndex,
  filter,
  onChange,
}: DateFilterProps): ReactElement {
  const { t } = useTranslation(['activity', 'common']);
  const { openPicker, pickerSheet } = useDateTimePicker();
  const [isOpen, setIsOpen] = useState(false);
  const range = getDayRange(filter, currentDayIndex);

  function selectDay(currentRange: DayRange, end: keyof DayRange): void {
    openPicker({
      mode: 'date',
      title: t(`filters.${end}.title`),
      // Noon stays on the same date if a picker applies the phone's offset.
      valueMs: (currentRange[end] + 0.5) * DAY_MS,
      maximumMs: (currentDayIndex + 1) * DAY_MS - 1,
      onSelect: (wallClockMs) =>
        onChange({
          ...filter,
          customRange: setRangeEnd(
            currentRange,
            end,
            Math.floor(wallClockMs / DAY_MS)
          ),
        }),
    });
  }

  return (
    <>
      <FilterChip
        icon={Calendar}
        filterName={t('filters.date')}
        label={t(`filters.periods.${filter.period}`)}
        isSelected={range !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {filter.period === 'custom' &&
        range &&
        RANGE_ENDS.map((end) => (
          <Chip
            key={end}
            role="button"
            label={t(`filters.${end}.label`, {
              day: formatDay(range[end], currentDayIndex),
            })}
            isSelected
            onPress={() => selectDay(range, end)}
          />
        ))}
      <PickerSheet
        isOpen={isOpen}
        title={t('filters.date')}
        closeLabel={t('common:cancel')}
        options={PERIODS.map((value) => ({
          value,
          label: t(`filters.periods.${value}`),
        }))}
        value={filter.period}
        onSelect={(period) =>
          onChange({ ...filter, period, customRange: range })
        }
        onClose={() => setIsOpen(false)}
      />
      {pickerSheet}
    </>
  );
}
