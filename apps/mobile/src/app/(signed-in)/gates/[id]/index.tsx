import type { ReactElement } from 'react';
import { GateRoute } from '../../../../components/gate-route.tsx';
import { GateDetailScreen } from '../../../../features/gate-detail/screens/gate-detail-screen.tsx';

export default function GateDetailRoute(): ReactElement {
  return <GateRoute screen={GateDetailScreen} />;
}
