import { ChipGroup, IconButton } from '@gatepost/ui';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GateProps } from '../../../components/gate-route.tsx';
import { EMPTY_FILTER, isFilterActive } from '../activity-filter.ts';
import { DateFilter, type DateFilterProps } from './date-filter.tsx';
import { PersonFilter } from './person-filter.tsx';

export type ActivityFiltersProps = GateProps & DateFilterProps;

export function ActivityFilters({
  gate,
  ...filterProps
}: ActivityFiltersProps): ReactElement {
  const { t } = useTranslation('activity', { keyPrefix: 'filters' });
  const { filter, onChange } = filterProps;
  return (
    <ChipGroup label={t('label')}>
      <PersonFilter
        gate={gate}
        userId={filter.userId}
        onChange={(userId) => onChange({ ...filter, userId })}
      />
      <DateFilter {...filterProps} />
      {isFilterActive(filter) && (
        <IconButton
          icon={X}
          color="textSecondary"
          label={t('clear')}
          onPress={() => onChange(EMPTY_FILTER)}
        />
      )}
    </ChipGroup>
  );
}
