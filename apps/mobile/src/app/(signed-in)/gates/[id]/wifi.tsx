import type { ReactElement } from 'react';
import { GateRoute } from '../../../../components/gate-route.tsx';
import { WifiScreen } from '../../../../features/gate-settings/screens/wifi-screen.tsx';

export default function WifiRoute(): ReactElement {
  return <GateRoute screen={WifiScreen} isOwnerOnly />;
}
