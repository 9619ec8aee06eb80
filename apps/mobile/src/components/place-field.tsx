import { PickerSheet, SelectField } from '@gatepost/ui';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClientState } from '../hooks/use-client-state.ts';

export interface PlaceFieldProps {
  /** A place id, or `newPlaceValue`. */
  value: string;
  onChange: (value: string) => void;
  /** Adds a "New place" option with this value. */
  newPlaceValue?: string;
}

export function PlaceField({
  value,
  onChange,
  newPlaceValue,
}: PlaceFieldProps): ReactElement {
  const { t } = useTranslation(['setup', 'common']);
  const places = useClientState((state) => state.places);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const options = places.map(({ id, name }) => ({
    value: id,
    label: name,
    icon: MapPin,
  }));
  if (newPlaceValue !== undefined) {
    options.push({
      value: newPlaceValue,
      label: t('place.newPlace'),
      icon: Plus,
    });
  }

  return (
    <>
      <SelectField
        label={t('place.label')}
        placeholder={t('place.placeholder')}
        icon={MapPin}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsPickerOpen(true)}
      />
      <PickerSheet
        isOpen={isPickerOpen}
        title={t('place.placeholder')}
        closeLabel={t('common:cancel')}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
