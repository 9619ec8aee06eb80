import type { Remote } from '@gatepost/dev-mobile/rpc/socket-rpc';
import { CircleDot, RotateCcw } from 'lucide-react';
import type { ReactElement } from 'react';

import type {
  ControllerControls,
  ControllerSnapshot,
} from '../../controls/control-types.ts';
import { Button } from '../components/button.tsx';
import { Toggle } from '../components/toggle.tsx';
import { runControl } from '../simulator-store.ts';

interface HardwareControlsProps {
  controller: ControllerSnapshot;
}

export function HardwareControls({
  controller,
}: HardwareControlsProps): ReactElement {
  function runControllerControl(
    action: (controls: Remote<ControllerControls>) => Promise<void>
  ): void {
    runControl((client) => action(client.getController(controller.id)));
  }

  return (
    <>
      <div className="row is-spread">
        <Toggle
          label="Power"
          isOn={controller.isPowered}
          onChange={(isOn) =>
            runControllerControl(({ setPower, cutPowerSilently }) =>
              isOn ? setPower(true) : cutPowerSilently()
            )
          }
        />
        <Toggle
          label="Wi-Fi"
          isOn={controller.isWifiAvailable}
          onChange={(isOn) =>
            runControllerControl(({ setWifiAvailable }) =>
              setWifiAvailable(isOn)
            )
          }
        />
        <Button
          icon={RotateCcw}
          disabled={!controller.isPowered}
          onClick={() =>
            runControllerControl(({ pressResetButton }) => pressResetButton())
          }
        >
          Press reset button
        </Button>
      </div>
      {controller.motor.input === 'toggle' && (
        <div className="row is-spread">
          <Toggle
            label="Sensor stuck"
            isOn={controller.motor.isSensorStuck}
            onChange={(isOn) =>
              runControllerControl(({ setSensorStuck }) => setSensorStuck(isOn))
            }
          />
          <Button
            icon={CircleDot}
            onClick={() =>
              runControllerControl(({ pressWallButton }) => pressWallButton())
            }
          >
            Press wall button
          </Button>
        </div>
      )}
      <div className="row is-spread">
        <Toggle
          label="Slow join"
          isOn={controller.isWifiJoinSlow}
          onChange={(isOn) =>
            runControllerControl(({ setWifiJoinSlow }) => setWifiJoinSlow(isOn))
          }
        />
        <Toggle
          label="SD card failing"
          isOn={controller.isStorageFailing}
          onChange={(isOn) =>
            runControllerControl(({ setStorageFailing }) =>
              setStorageFailing(isOn)
            )
          }
        />
      </div>
    </>
  );
}
