import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import type { GateProps } from '../../../components/gate-route.tsx';
import { ALL_GROUPS_ID } from '../../places/gate-list-rows.ts';

/** Replaces Add gate with Gate detail, above a list that includes `gate`. */
export function AddedGateRedirect({ gate }: GateProps): null {
  const { placeId } = useLocalSearchParams<{ placeId?: string }>();
  const isListed = placeId === undefined || placeId === gate.placeId;
  const path = `/gates/${gate.id}`;

  useFocusEffect(
    useCallback(() => {
      if (isListed) {
        router.replace(path);
      } else {
        router.dismissTo({ pathname: '/', params: { group: ALL_GROUPS_ID } });
        router.navigate(path);
      }
    }, [isListed, path])
  );
  return null;
}
