import type { Gate, NewGate } from '@gatepost/api-schema';
import type { ClaimTarget } from '@gatepost/client';
import { DEFAULT_TRAVEL_TIME_MS, MIN_RELAY_MS } from '@gatepost/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { NEW_PLACE_ID } from '../../../components/place-field.tsx';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { usePhoneZone } from '../../../hooks/use-phone-zone.ts';
import {
  createGateDetailsSchema,
  type GateDetails,
} from '../gate-details-schema.ts';

export type GateDetailsForm = UseFormReturn<GateDetails, unknown, NewGate>;

function getSavedDetails(gate: Gate): GateDetails {
  const { name, timeZone, type, motorInput, travelTimeMs, relayMs } = gate;
  return {
    name,
    placeId: gate.placeId ?? NEW_PLACE_ID,
    placeName: gate.placeName ?? '',
    timeZone,
    type,
    motorInput,
    travelTimeMs,
    relayMs,
    shouldKeepShares: true,
  };
}

/**
 * Starts from the saved settings of a gate that is added again. For a new gate
 * it preselects the place that the user was viewing, or else the first one.
 */
export function useGateDetailsForm(
  target: ClaimTarget | null
): GateDetailsForm {
  const { placeId } = useLocalSearchParams<{ placeId?: string }>();
  const account = useClientState(({ gates, places }) => ({ gates, places }));
  const place =
    account.places.find(({ id }) => id === placeId) ?? account.places[0];
  const [newGateDetails] = useState<GateDetails>({
    name: '',
    placeId: place?.id ?? NEW_PLACE_ID,
    placeName: place?.name ?? '',
    timeZone: usePhoneZone() ?? '',
    type: 'gate',
    motorInput: 'open_only',
    travelTimeMs: DEFAULT_TRAVEL_TIME_MS,
    relayMs: MIN_RELAY_MS,
    shouldKeepShares: true,
  });
  return useForm({
    resolver: zodResolver(
      createGateDetailsSchema(account, target?.controllerId ?? '')
    ),
    values: target?.existingGate
      ? getSavedDetails(target.existingGate)
      : newGateDetails,
  });
}
