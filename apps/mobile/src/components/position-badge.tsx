import { getGatePosition } from '@gatepost/client';
import type { GatePosition } from '@gatepost/protocol';
import { Badge, type BadgeProps } from '@gatepost/ui';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimedClientState } from '../hooks/use-timed-client-state.ts';
import type { GateProps } from './gate-route.tsx';

const APPEARANCES: Record<GatePosition, Omit<BadgeProps, 'label'>> = {
  closed: { tone: 'neutral', icon: DoorClosed },
  not_closed: { tone: 'warning', icon: DoorOpen },
  unknown: { tone: 'neutral', icon: CircleQuestionMark },
};

/** Shows the sensor's live reading. `GateNotices` shows a stale one, with its time. */
export function PositionBadge({ gate }: GateProps): ReactElement | null {
  const { t } = useTranslation();
  const position = useTimedClientState((state, timeMs) => {
    const reading = getGatePosition(state, gate.id, timeMs);
    return reading?.isLive || reading?.position === 'unknown'
      ? reading.position
      : null;
  });
  return (
    position && (
      <Badge {...APPEARANCES[position]} label={t(`positions.${position}`)} />
    )
  );
}
