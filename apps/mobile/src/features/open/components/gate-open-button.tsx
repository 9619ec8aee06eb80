import { getGateControl, type GateControl } from '@gatepost/client';
import { OpenButton, type OpenButtonProps } from '@gatepost/ui';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GateProps } from '../../../components/gate-route.tsx';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useIsOpenAllowed } from '../../../hooks/use-is-open-allowed.ts';
import { useTimedClientState } from '../../../hooks/use-timed-client-state.ts';
import { useOpenGate } from '../hooks/use-open-gate.ts';

const APPEARANCES: Record<
  GateControl,
  Pick<OpenButtonProps, 'icon' | 'variant'>
> = {
  open: {},
  toggle: { icon: ArrowUpDown },
  close: { icon: LockKeyhole, variant: 'secondary' },
  stop: { icon: Square, variant: 'secondary' },
};

export type GateOpenButtonProps = GateProps & Pick<OpenButtonProps, 'size'>;

/** Never disabled: the cached state can be stale, and a refusal gives its reason. */
export function GateOpenButton({
  gate,
  size,
}: GateOpenButtonProps): ReactElement {
  const { t } = useTranslation();
  const openGate = useOpenGate();
  const control = useTimedClientState((state, timeMs) =>
    getGateControl(state, gate, timeMs)
  );
  const isAllowed = useIsOpenAllowed(gate);
  const isInProgress = useClientState(({ openAttempts }) => {
    const attempt = openAttempts[gate.id];
    return attempt?.isMinimized === true && !('outcome' in attempt);
  });
  const { icon, variant } = APPEARANCES[control];
  const label = t(`controls.${control}`);
  return (
    <OpenButton
      label={label}
      accessibilityLabel={t('controlName', { label, gateName: gate.name })}
      icon={icon}
      size={size}
      variant={isAllowed ? variant : 'muted'}
      isInProgress={isInProgress}
      onPress={() =>
        openGate(gate.id, { action: control === 'toggle' ? 'open' : control })
      }
    />
  );
}
