import './controller-panel.css';

import { clsx } from 'clsx';
import { Cpu, Plus } from 'lucide-react';
import type { ReactElement } from 'react';

import type { ControllerSnapshot } from '../../controls/control-types.ts';
import { WIFI_NETWORK } from '../../seed-data.ts';
import { Button } from '../components/button.tsx';
import { CopyButton } from '../components/copy-button.tsx';
import { Panel } from '../components/panel.tsx';
import { runControl } from '../simulator-store.ts';
import { GateScene } from './gate-scene.tsx';
import { HardwareControls } from './hardware-controls.tsx';
import { useSelectedController } from './use-selected-controller.ts';

function describeStatus(controller: ControllerSnapshot): string {
  if (!controller.isPowered) return 'Unplugged';
  if (!controller.gate) return 'Ready to set up';
  return controller.isServerConnected ? 'Online' : 'Bluetooth only';
}

interface ControllerPanelProps {
  controllers: ControllerSnapshot[];
}

export function ControllerPanel({
  controllers,
}: ControllerPanelProps): ReactElement | null {
  const [selectedId, setSelectedId] = useSelectedController();
  const controller =
    controllers.find(({ id }) => id === selectedId) ?? controllers[0];
  if (!controller) return null;

  return (
    <Panel
      title="Controllers"
      icon={Cpu}
      accessory={
        <Button
          variant="text"
          icon={Plus}
          onClick={() =>
            runControl(({ shared }) =>
              shared.addController().then(setSelectedId)
            )
          }
        >
          Add a new one
        </Button>
      }
    >
      <div className="row">
        {controllers.map(({ id, gate }) => (
          <Button
            key={id}
            variant="chip"
            title={id}
            aria-pressed={id === controller.id}
            onClick={() => setSelectedId(id)}
          >
            {gate ? (gate.name ?? id) : 'New'}
          </Button>
        ))}
      </div>
      <div className="controller-view">
        {controllers.map((candidate) => (
          <GateScene
            key={candidate.id}
            controller={candidate}
            isVisible={candidate === controller}
          />
        ))}
        <span className="controller-status">{describeStatus(controller)}</span>
        <div className="controller-board">
          <output
            className="controller-display"
            aria-label="Controller display"
          >
            {controller.displayText}
          </output>
          <span
            className={clsx(
              'relay-light',
              controller.isRelayEnergized && 'is-on'
            )}
          >
            Relay
          </span>
          <span>
            Pulses{' '}
            <output aria-label="Pulse count">{controller.pulseCount}</output>
          </span>
        </div>
      </div>
      <HardwareControls controller={controller} />
      <p className="hint">
        Wi-Fi network <CopyButton text={WIFI_NETWORK.ssid} /> with password{' '}
        <CopyButton text={WIFI_NETWORK.password} />
      </p>
    </Panel>
  );
}
