import { listUndeliveredChanges } from '@gatepost/client';
import { Banner } from '@gatepost/ui';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GateProps } from '../../../components/gate-route.tsx';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { formatList } from '../../../messages/format-list.ts';
import { useOwnedGates } from '../hooks/use-owned-gates.ts';

/** A revocation or an edit can cover several gates, of which a share shows one. */
export function OtherGatesNotice({ gate }: GateProps): ReactElement | null {
  const { t } = useTranslation('shares');
  const otherGates = useOwnedGates().filter(({ id }) => id !== gate.id);
  const gateNames = useClientState((state) =>
    otherGates
      .filter(({ id }) =>
        listUndeliveredChanges(state, id).some(
          (kind) => kind === 'revocation' || kind === 'narrowing'
        )
      )
      .map(({ name }) => name)
  );
  if (gateNames.length === 0) return null;
  return (
    <Banner
      icon={Hourglass}
      message={t('delivery.otherGates', {
        count: gateNames.length,
        gateNames: formatList(gateNames),
      })}
    />
  );
}
