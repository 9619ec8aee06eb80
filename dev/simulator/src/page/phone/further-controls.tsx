import { ScanLine } from 'lucide-react';
import type { ReactElement } from 'react';

import type { PhoneSnapshot } from '../../controls/control-types.ts';
import { Button } from '../components/button.tsx';
import { InlineForm } from '../components/inline-form.tsx';
import { SelectField } from '../components/select-field.tsx';
import { runPhoneControl } from './phone-actions.ts';

const NETWORK_FAULT_LABELS = {
  none: 'Working',
  server_unreachable: 'Server unreachable',
  push_unreachable: 'Push unreachable',
};

const SYSTEM_ACTIONS = [
  { label: 'Background sync', controlName: 'runBackgroundTask' },
  { label: 'Reinstall app', controlName: 'reinstallApp' },
  { label: 'Restore from backup', controlName: 'restoreFromBackup' },
] as const;

interface FurtherControlsProps {
  phone: PhoneSnapshot;
}

export function FurtherControls({ phone }: FurtherControlsProps): ReactElement {
  return (
    <details className="further-controls">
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
