import {
  Banner,
  CardFooter,
  IconLabel,
  type IconLabelProps,
} from '@gatepost/ui';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import History from 'lucide-react-native/icons/history';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ScanFace from 'lucide-react-native/icons/scan-face';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useBiometricNotice } from '../hooks/use-biometric-notice.ts';
import { useTimedClientState } from '../hooks/use-timed-client-state.ts';
import {
  getGateNoticeMessages,
  type GateNoticeName,
} from '../messages/gate-notice-messages.ts';
import type { GateProps } from './gate-route.tsx';

const APPEARANCES: Record<GateNoticeName, Omit<IconLabelProps, 'label'>> = {
  position: { icon: History },
  access: { icon: Clock },
  lastDay: { icon: CalendarClock, color: 'warning' },
  nearbyOnly: { icon: Bluetooth },
  face: { icon: ScanFace },
  offlineAccess: { icon: TriangleAlert, color: 'warning' },
  undelivered: { icon: Hourglass, color: 'warning' },
  needsUpdate: { icon: TriangleAlert, color: 'warning' },
};

export interface GateNoticesProps extends GateProps {
  /** Additional notices. */
  children?: ReactNode;
}

/** The last part of a gate's card. */
export function GateNotices({
  gate,
  children,
}: GateNoticesProps): ReactElement | null {
  const messages = useTimedClientState((state, timeMs) =>
    getGateNoticeMessages(state, gate, timeMs)
  );
  const notices = Object.entries(messages).flatMap(([name, label]) => {
    const Notice = name === 'face' ? FaceNotice : IconLabel;
    return label === null ? (
      []
    ) : (
      <Notice
        key={name}
        {...APPEARANCES[name as GateNoticeName]}
        label={label}
      />
    );
  });
  if (notices.length === 0 && !children) return null;
  return (
    <CardFooter>
      {notices}
      {children}
    </CardFooter>
  );
}

function FaceNotice(labelProps: IconLabelProps): ReactElement {
  const notice = useBiometricNotice();
  return notice ? <Banner {...notice} /> : <IconLabel {...labelProps} />;
}
