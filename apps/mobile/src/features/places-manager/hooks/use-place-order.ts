import type { Place } from '@gatepost/api-schema';
import { showToast } from '@gatepost/ui';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useClient } from '../../../hooks/use-client.ts';
import {
  getApiErrorMessage,
  isOutcomeUnknown,
} from '../../../messages/api-error-message.ts';

export interface PlaceOrder {
  /** In the requested order while a move is being saved. */
  places: readonly Place[];
  movePlace: (fromIndex: number, toIndex: number) => void;
}

export function usePlaceOrder(): PlaceOrder {
  const { t } = useTranslation('placesManager');
  const client = useClient();
  const savedPlaces = useClientState((state) => state.places);
  const mutation = useMutation({
    mutationFn: (orderedPlaces: Place[]) =>
      client.sendRequest('reorderPlaces', {
        body: { placeIds: orderedPlaces.map(({ id }) => id) },
      }),
    // Mutations that share a scope run in series, so the last move is saved last.
    scope: { id: 'reorderPlaces' },
    onError: (error) =>
      showToast(
        'error',
        isOutcomeUnknown(error)
          ? getApiErrorMessage(error)
          : t('reorderFailed', { reason: getApiErrorMessage(error) })
      ),
  });
  const places = mutation.isPending ? mutation.variables : savedPlaces;

  return {
    places,
    movePlace(fromIndex, toIndex) {
      const orderedPlaces = [...places];
      orderedPlaces.splice(toIndex, 0, ...orderedPlaces.splice(fromIndex, 1));
      mutation.mutate(orderedPlaces);
    },
  };
}
