import type { ReactElement } from 'react';
import { GateRoute } from '../../../../components/gate-route.tsx';
import { ActivityScreen } from '../../../../features/activity/screens/activity-screen.tsx';

export default function ActivityRoute(): ReactElement {
  return <GateRoute screen={ActivityScreen} isOwnerOnly />;
}
