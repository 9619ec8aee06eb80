import type { ReactElement } from 'react';
import { GateRoute } from '../../../../../../components/gate-route.tsx';
import { EditShareScreen } from '../../../../../../features/shares/screens/edit-share-screen.tsx';

export default function EditShareRoute(): ReactElement {
  return <GateRoute screen={EditShareScreen} isOwnerOnly />;
}
