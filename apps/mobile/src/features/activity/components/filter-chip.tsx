import { Chip, type ChipProps } from '@gatepost/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export interface FilterChipProps extends Pick<
  ChipProps,
  'icon' | 'label' | 'isSelected' | 'onPress'
> {
  filterName: string;
}

export function FilterChip({
  filterName,
  ...chipProps
}: FilterChipProps): ReactElement {
  const { t } = useTranslation('activity');
  return (
    <Chip
      {...chipProps}
      role="button"
      accessibilityLabel={t('filters.selection', {
        filterName,
        value: chipProps.label,
      })}
    />
  );
}
