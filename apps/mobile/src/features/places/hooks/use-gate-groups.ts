import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { groupGates, type GateGroup } from '../gate-list-rows.ts';

export function useGateGroups(): GateGroup[] {
  const { t } = useTranslation();
  const gates = useClientState((state) => state.gates);
  const places = useClientState((state) => state.places);
  return useMemo(
    () => groupGates(gates, places, t('sharedWithMe')),
    [gates, places, t]
  );
}
