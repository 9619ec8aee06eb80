import type { ReactElement } from 'react';
import { GateRoute } from '../../../../components/gate-route.tsx';
import { GateSettingsScreen } from '../../../../features/gate-settings/screens/gate-settings-screen.tsx';

export default function GateSettingsRoute(): ReactElement {
  return <GateRoute screen={GateSettingsScreen} isOwnerOnly />;
}
