import type { ReactElement } from 'react';
import { GateRoute } from '../../../../components/gate-route.tsx';
import { NewShareScreen } from '../../../../features/shares/screens/new-share-screen.tsx';

export default function NewShareRoute(): ReactElement {
  return <GateRoute screen={NewShareScreen} isOwnerOnly />;
}
