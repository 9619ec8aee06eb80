import type { ReactElement } from 'react';
import { GateRoute } from '../../../../components/gate-route.tsx';
import { GateVoiceScreen } from '../../../../features/voice-assistant/screens/gate-voice-screen.tsx';

export default function GateVoiceRoute(): ReactElement {
  return <GateRoute screen={GateVoiceScreen} />;
}
