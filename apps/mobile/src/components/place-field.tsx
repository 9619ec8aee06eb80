import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClientState } from '../hooks/use-client-state.ts';
import { PickerField } from './picker-field.tsx';

/** The value of the "New place" option. */
export const NEW_PLACE_ID = 'new';

export interface PlaceFieldProps {
  /** A place id, or `NEW_PLACE_ID`. */
  value: string;
  error?: string;
  onChange: (value: string) => void;
}

export function PlaceField(fieldProps: PlaceFieldProps): ReactElement {
  const { t } = useTranslation('setup');
  const places = useClientState((state) => state.places);
  return (
    <PickerField
      {...fieldProps}
      label={t('place.label')}
      placeholder={t('place.placeholder')}
      icon={MapPin}
      options={[
        ...places.map(({ id, name }) => ({
          value: id,
          label: name,
          icon: MapPin,
        })),
        { value: NEW_PLACE_ID, label: t('place.newPlace'), icon: Plus },
      ]}
    />
  );
}
