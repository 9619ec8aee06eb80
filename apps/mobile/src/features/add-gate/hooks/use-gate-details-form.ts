import { MIN_RELAY_MS } from '@gatepost/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useClientState } from '../../../hooks/use-client-state.ts';
import {
  gateDetailsSchema,
  NEW_PLACE_ID,
  type GateDetails,
  type GateDetailsInput,
} from '../gate-details-schema.ts';

export type GateDetailsForm = UseFormReturn<
  GateDetailsInput,
  unknown,
  GateDetails
>;

/** Preselects the place that the user was viewing, or else the first one. */
export function useGateDetailsForm(): GateDetailsForm {
  const { placeId } = useLocalSearchParams<{ placeId?: string }>();
  const place = useClientState(
    ({ places }) => places.find(({ id }) => id === placeId) ?? places[0]
  );
  return useForm({
    resolver: zodResolver(gateDetailsSchema),
    defaultValues: {
      name: '',
      type: 'gate',
      relayMs: MIN_RELAY_MS,
      placeId: place?.id ?? NEW_PLACE_ID,
      placeName: '',
    },
  });
}
