import type { Place } from '@gatepost/api-schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NameSheet } from '../../../components/name-sheet.tsx';
import { useApiMutation } from '../../../hooks/use-api-mutation.ts';
import { unreservedPlaceNameSchema } from '../../../messages/name-conflicts.ts';

export interface NewPlaceSheetProps {
  onCreated?: (place: Place) => void;
  onClose: () => void;
}

export function NewPlaceSheet({
  onCreated,
  onClose,
}: NewPlaceSheetProps): ReactElement {
  const { t } = useTranslation('placesManager');
  const mutation = useApiMutation('createPlace', {
    onSuccess({ place }) {
      onCreated?.(place);
      onClose();
    },
  });
  return (
    <NameSheet
      title={t('newPlace')}
      label={t('nameLabel')}
      schema={unreservedPlaceNameSchema}
      mutation={mutation}
      onSave={(name) => mutation.mutate({ body: { name } })}
      onClose={onClose}
    />
  );
}
