import './simulator-page.css';

import type { ReactElement } from 'react';

import { ControllerPanel } from './gate/controller-panel.tsx';
import { Guide } from './guide.tsx';
import { PhoneFrame } from './phone/phone-frame.tsx';
import { PhonePanel } from './phone/phone-panel.tsx';
import { ClockPanel } from './shared-controls/clock-panel.tsx';
import { InboxPanel } from './shared-controls/inbox-panel.tsx';
import { useSimulatorStore } from './simulator-store.ts';

export function SimulatorPage(): ReactElement | null {
  const { snapshot, isDisconnected, errorMessage } = useSimulatorStore();

  if (isDisconnected) {
    return (
      <main className="stopped-notice">
        <img src="/logo.svg" alt="" width={64} height={64} />
        <h1>The simulator has stopped</h1>
        <p>
          Run <code>npm run dev</code> and this page reconnects.
        </p>
      </main>
    );
  }
  if (!snapshot) return null;

  return (
    <div className="simulator">
      <header className="masthead">
        <img src="/logo.svg" alt="" width={40} height={40} />
        <div>
          <h1>Gatepost simulator</h1>
          <p>The real app, server and controller, without the hardware</p>
        </div>
      </header>
      <Guide snapshot={snapshot} />
      <aside className="column" aria-label="Gate, inbox and clock">
        <ControllerPanel controllers={snapshot.controllers} />
        <InboxPanel mail={snapshot.mail} />
        <ClockPanel clockOffsetMs={snapshot.clockOffsetMs} />
      </aside>
      <main className="phones">
        {snapshot.phones.map((phone) => (
          <PhoneFrame
            key={phone.id}
            phone={phone}
            clockOffsetMs={snapshot.clockOffsetMs}
          />
        ))}
      </main>
      <aside className="column phone-panels" aria-label="Phone controls">
        {snapshot.phones.map((phone) => (
          <PhonePanel key={phone.id} phone={phone} />
        ))}
      </aside>
      {errorMessage && (
        <p className="error-toast" role="alert">
          {errorMessage}
        </p>
      )}
    </div>
  );
}
