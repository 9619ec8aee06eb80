import type { ReactElement } from 'react';
import { GateRoute } from '../../../../../../components/gate-route.tsx';
import { ShareDetailScreen } from '../../../../../../features/shares/screens/share-detail-screen.tsx';

export default function ShareDetailRoute(): ReactElement {
  return <GateRoute screen={ShareDetailScreen} isOwnerOnly />;
}
