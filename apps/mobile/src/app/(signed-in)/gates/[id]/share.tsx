import type { ReactElement } from 'react';
import { GateRoute } from '../../../../components/gate-route.tsx';
import { ShareScreen } from '../../../../features/shares/screens/share-screen.tsx';

export default function ShareRoute(): ReactElement {
  return <GateRoute screen={ShareScreen} isOwnerOnly />;
}
