import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { groupGates, type GateGroup } from '../gate-list-rows.ts';

export function useGateGroups(): GateGroup[] {
  const { t } = useTranslation();
  const state = useClientState(({ gates, places, endedAccess }) => ({
    gates,
    places,
    endedAccess,
  }));
  return useMemo(() => groupGates(state, t('sharedWithMe')), [state, t]);
}
