import { ScanLine } from 'lucide-react';
import type { ReactElement } from 'react';

import type { PhoneSnapshot } from '../../controls/control-types.ts';
import { Button } from '../components/button.tsx';
import { InlineForm } from '../components/inline-form.tsx';
import { SelectField } from '../components/select-field.tsx';
import { Toggle } from '../components/toggle.tsx';
import { runPhoneControl } from './phone-actions.ts';

const NETWORK_FAULT_LABELS = {
  none: 'Working',
  server_unreachable: 'Server unreachable',
  push_unreachable: 'Push unreachable',
  connection_hangs: 'Connection hangs',
};

const CONNECTION_DELAY_LABELS: Record<string, string> = {
  0: 'None',
  500: '0.5 seconds',
  2000: '2 seconds',
};

const SYSTEM_ACTIONS = [
  { label: 'Background sync', controlName: 'runBackgroundTask' },
  { label: 'Reinstall app', controlName: 'reinstallApp' },
  { label: 'Restore from backup', controlName: 'restoreFromBackup' },
] as const;

interface AdvancedControlsProps {
  phone: PhoneSnapshot;
}

export function AdvancedControls({
  phone,
}: AdvancedControlsProps): ReactElement {
  return (
    <details className="advanced-controls">
      <summary className="hint">More controls</summary>
      <SelectField
        label="Connection"
        value={phone.networkFault}
        optionLabels={NETWORK_FAULT_LABELS}
        onChange={(fault) =>
          runPhoneControl(phone, ({ setNetworkFault }) =>
            setNetworkFault(fault)
          )
        }
      />
      <SelectField
        label="Bluetooth delay"
        value={String(phone.connectionDelayMs)}
        optionLabels={CONNECTION_DELAY_LABELS}
        onChange={(delayMs) =>
          runPhoneControl(phone, ({ setConnectionDelay }) =>
            setConnectionDelay(Number(delayMs))
          )
        }
      />
      <Toggle
        label="Lose the next response"
        isOn={phone.hasResponseFault}
        onChange={(isOn) =>
          runPhoneControl(phone, ({ setResponseFault }) =>
            setResponseFault(isOn ? {} : null)
          )
        }
      />
      {phone.platform === 'ios' && (
        <InlineForm
          label="QR code content"
          placeholder="Link for the app's camera"
          submitLabel="Scan"
          submitIcon={ScanLine}
          onSubmit={(text) =>
            runPhoneControl(phone, ({ showQrCode }) => showQrCode(text))
          }
        />
      )}
      <div className="row">
        {SYSTEM_ACTIONS.map(({ label, controlName }) => (
          <Button
            key={controlName}
            variant="chip"
            onClick={() =>
              runPhoneControl(phone, (controls) => controls[controlName]())
            }
          >
            {label}
          </Button>
        ))}
      </div>
    </details>
  );
}
