import { DAY_MS } from '@gatepost/protocol';
import { Chip, ChipGroup, IconButton, PickerSheet } from '@gatepost/ui';
import Calendar from 'lucide-react-native/icons/calendar';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryPlaceholder } from '../../../components/query-status.tsx';
import { useDateTimePicker } from '../../../hooks/use-date-time-picker.tsx';
import { formatDay } from '../format-day.ts';
import {
  isFilterActive,
  useActivityPeople,
  type ActivityFilter,
} from '../hooks/use-activity.ts';

export interface ActivityFiltersProps {
  gateId: string;
  currentDayIndex: number;
  filter: ActivityFilter;
  onChange: (filter: ActivityFilter) => void;
}

const EVERYONE = 'everyone';
const MAX_UNVIRTUALIZED_OPTION_COUNT = 12;

export function ActivityFilters({
  gateId,
  currentDayIndex,
  filter,
  onChange,
}: ActivityFiltersProps): ReactElement {
  const { t } = useTranslation(['activity', 'common']);
  const peopleQuery = useActivityPeople(gateId);
  const { openPicker, pickerSheet } = useDateTimePicker();
  const [isPersonPickerOpen, setIsPersonPickerOpen] = useState(false);
  const { userId, dayIndex } = filter;
  const people = peopleQuery.data ?? [];
  const personLabel =
    people.find((person) => person.userId === userId)?.label ??
    t('filters.everyone');
  const dateLabel =
    dayIndex === undefined
      ? t('filters.anyDate')
      : formatDay(dayIndex, currentDayIndex);

  function selectDay(): void {
    openPicker({
      mode: 'date',
      title: t('filters.date'),
      // Noon stays on the same date if a picker applies the phone's offset.
      valueMs: ((dayIndex ?? currentDayIndex) + 0.5) * DAY_MS,
      maximumMs: (currentDayIndex + 1) * DAY_MS - 1,
      onSelect: (wallClockMs) =>
        onChange({ userId, dayIndex: Math.floor(wallClockMs / DAY_MS) }),
    });
  }

  return (
    <>
      <ChipGroup label={t('filters.label')}>
        <Chip
          role="button"
          icon={UserRound}
          label={personLabel}
          accessibilityLabel={t('filters.selection', {
            filter: t('filters.person'),
            value: personLabel,
          })}
          isSelected={userId !== undefined}
          onPress={() => setIsPersonPickerOpen(true)}
        />
        <Chip
          role="button"
          icon={Calendar}
          label={dateLabel}
          accessibilityLabel={t('filters.selection', {
            filter: t('filters.date'),
            value: dateLabel,
          })}
          isSelected={dayIndex !== undefined}
          onPress={selectDay}
        />
        {isFilterActive(filter) && (
          <IconButton
            icon={X}
            color="textSecondary"
            label={t('filters.clear')}
            onPress={() => onChange({})}
          />
        )}
      </ChipGroup>
      <PickerSheet
        isOpen={isPersonPickerOpen}
        isFullHeight={people.length > MAX_UNVIRTUALIZED_OPTION_COUNT}
        title={t('filters.person')}
        closeLabel={t('common:cancel')}
        options={[
          { value: EVERYONE, label: t('filters.everyone') },
          ...people.map((person) => ({
            value: person.userId,
            label: person.label,
            description: person.isOwner ? t('filters.owner') : undefined,
          })),
        ]}
        value={userId ?? EVERYONE}
        footer={
          peopleQuery.data ? undefined : (
            <QueryPlaceholder query={peopleQuery} isCompact />
          )
        }
        onSelect={(value) =>
          onChange({ dayIndex, userId: value === EVERYONE ? undefined : value })
        }
        onClose={() => setIsPersonPickerOpen(false)}
      />
      {pickerSheet}
    </>
  );
}
