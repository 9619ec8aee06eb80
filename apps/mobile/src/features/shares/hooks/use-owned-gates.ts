import type { Gate } from '@gatepost/api-schema';
import { useTranslation } from 'react-i18next';
import { useClientState } from '../../../hooks/use-client-state.ts';

/** Returns the user's own gates. A name that several have is followed by the place. */
export function useOwnedGates(): Gate[] {
  const { t } = useTranslation('shares');
  const gates = useClientState((state) => state.gates).filter(
    ({ role }) => role === 'owner'
  );
  return gates.map((gate) =>
    gates.some(({ id, name }) => id !== gate.id && name === gate.name)
      ? {
          ...gate,
          name: t('gateAtPlace', {
            gateName: gate.name,
            placeName: gate.placeName ?? '',
          }),
        }
      : gate
  );
}

/** Returns the gates of `shares`, each once. */
export function useGatesOfShares(
  shares: readonly { gateId: string }[]
): Gate[] {
  return useOwnedGates().filter(({ id }) =>
    shares.some(({ gateId }) => gateId === id)
  );
}
