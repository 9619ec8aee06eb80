import type { CachedShare } from '@gatepost/client';
import { Banner, IconLabel } from '@gatepost/ui';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatGateTime } from '../../../hooks/use-format-gate-time.ts';
import { useGate } from '../../../hooks/use-gate.ts';
import { useTimedClientState } from '../../../hooks/use-timed-client-state.ts';
import { getDeliveryState } from '../delivery-state.ts';
import { getWithdrawal } from '../share-state.ts';

export interface DeliveryStatusProps {
  share: CachedShare;
  timeZone: string;
}

/** Says where a revocation or a narrowing has and has not taken effect. */
export function DeliveryStatus({
  share,
  timeZone,
}: DeliveryStatusProps): ReactElement | null {
  const { t } = useTranslation('shares', { keyPrefix: 'delivery' });
  const formatTime = useFormatGateTime(timeZone);
  const capabilities = useGate(share.gateId)?.capabilities ?? [];
  const state = useTimedClientState((_state, timeMs) =>
    getDeliveryState(share, capabilities, timeMs)
  );
  if (state === null) return null;
  if (
    state === 'no_grant' ||
    state === 'revocation_received' ||
    state === 'narrowing_received'
  ) {
    return <IconLabel icon={ShieldCheck} color="success" label={t(state)} />;
  }

  const grantsExpireAt = getWithdrawal(share)?.grantsExpireAt;
  const isEffective = state === 'gate_only';
  return (
    <Banner
      icon={isEffective ? ShieldCheck : Hourglass}
      tone={isEffective ? 'success' : 'warning'}
      title={t(`${state}.title`)}
      message={t(`${state}.message`, {
        time: grantsExpireAt ? formatTime(grantsExpireAt) : '',
      })}
    />
  );
}
