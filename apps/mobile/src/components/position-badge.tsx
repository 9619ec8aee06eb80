import { getGatePosition } from '@gatepost/client';
import type { GatePosition } from '@gatepost/protocol';
import { Badge, type BadgeProps } from '@gatepost/ui';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import DoorOpen from 'lucide-react-native/icons/door-open';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimedClientState } from '../hooks/use-timed-client-state.ts';
import { formatRelativeGateTime } from '../time/gate-time.ts';
import type { GateProps } from './gate-route.tsx';

const APPEARANCES: Record<GatePosition, Omit<BadgeProps, 'label'>> = {
  closed: { tone: 'neutral', icon: DoorClosed },
  not_closed: { tone: 'warning', icon: DoorOpen },
  unknown: { tone: 'neutral', icon: CircleQuestionMark },
};

/** Shows the sensor's reading, with its time unless it is live. */
export function PositionBadge({ gate }: GateProps): ReactElement | null {
  const { t } = useTranslation();
  const badgeProps = useTimedClientState((state, timeMs): BadgeProps | null => {
    const reading = getGatePosition(state, gate.id, timeMs);
    if (!reading) return null;
    const { position, isLive, observedAtMs } = reading;
    if (isLive || position === 'unknown') {
      return { ...APPEARANCES[position], label: t(`positions.${position}`) };
    }
    const time = formatRelativeGateTime(observedAtMs, gate.timeZone, timeMs);
    return { icon: History, label: t(`stalePositions.${position}`, { time }) };
  });
  return badgeProps && <Badge {...badgeProps} />;
}
