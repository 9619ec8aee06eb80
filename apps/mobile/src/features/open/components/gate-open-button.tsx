import { OpenButton, type OpenButtonProps } from '@gatepost/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GateProps } from '../../../components/gate-route.tsx';
import { useOpenGate } from '../hooks/use-open-gate.ts';

export type GateOpenButtonProps = GateProps & Pick<OpenButtonProps, 'size'>;

/** Never disabled: the badge can be stale, and a refusal explains itself. */
export function GateOpenButton({
  gate,
  size,
}: GateOpenButtonProps): ReactElement {
  const { t } = useTranslation('open');
  const openGate = useOpenGate();
  return (
    <OpenButton
      label={t('open')}
      accessibilityLabel={t('openGate', { gateName: gate.name })}
      size={size}
      onPress={() => openGate(gate.id)}
    />
  );
}
