import type { Place } from '@gatepost/api-schema';
import { Button, showToast, Text } from '@gatepost/ui';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiErrorBanner } from '../../../components/api-error-banner.tsx';
import { NameSheet } from '../../../components/name-sheet.tsx';
import { useApiMutation } from '../../../hooks/use-api-mutation.ts';
import { unreservedPlaceNameSchema } from '../../../messages/name-conflicts.ts';

export interface EditPlaceSheetProps {
  place: Place;
  onClose: () => void;
}

export function EditPlaceSheet({
  place,
  onClose,
}: EditPlaceSheetProps): ReactElement {
  const { t } = useTranslation('placesManager');
  const params = { id: place.id };
  const hasGates = place.gateCount > 0;
  const renameMutation = useApiMutation('renamePlace', { onSuccess: onClose });
  const deleteMutation = useApiMutation('deletePlace', {
    onSuccess() {
      onClose();
      showToast('success', t('deleted'));
    },
  });

  return (
    <NameSheet
      title={t('editPlace')}
      label={t('nameLabel')}
      initialName={place.name}
      schema={unreservedPlaceNameSchema}
      mutation={renameMutation}
      onSave={(name) => renameMutation.mutate({ params, body: { name } })}
      onClose={onClose}
    >
      <ApiErrorBanner error={deleteMutation.error} />
      <Button
        label={t('delete')}
        icon={Trash2}
        variant="destructiveGhost"
        isDisabled={hasGates}
        isBusy={deleteMutation.isPending}
        onPress={() => deleteMutation.mutate({ params })}
      />
      {hasGates && (
        <Text variant="small" color="textSecondary" isCentered>
          {t('notEmpty')}
        </Text>
      )}
    </NameSheet>
  );
}
