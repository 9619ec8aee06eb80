import './phone-panel.css';

import type {
  DeviceSettings,
  PermissionStatus,
} from '@gatepost/dev-stand-ins/phone/devices/fake-device';
import { Link, Smartphone } from 'lucide-react';
import type { ReactElement } from 'react';

import type { PhoneSnapshot } from '../../controls/control-types.ts';
import { Button } from '../components/button.tsx';
import { InlineForm } from '../components/inline-form.tsx';
import { Panel } from '../components/panel.tsx';
import { SelectField } from '../components/select-field.tsx';
import { Toggle } from '../components/toggle.tsx';
import { DistanceSlider } from './distance-slider.tsx';
import { AdvancedControls } from './advanced-controls.tsx';
import { findLink, openLinkInText, runPhoneControl } from './phone-actions.ts';
import { VoiceControls } from './voice-controls.tsx';

const PERMISSION_LABELS = {
  undetermined: 'Not asked yet',
  granted: 'Allowed',
  denied: 'Denied',
};

const BIOMETRIC_LABELS = {
  ask: 'Ask me',
  pass: 'Recognised',
  cancel: 'Cancelled',
  not_recognized: 'Not recognised',
  lockout: 'Locked out',
  not_enrolled: 'Nothing enrolled',
  no_screen_lock: 'No screen lock',
  no_hardware: 'No sensor',
  permission_denied: 'Not allowed',
  interrupted: 'Interrupted',
  unknown_error: 'Unknown error',
};

interface PhonePanelProps {
  phone: PhoneSnapshot;
}

export function PhonePanel({ phone }: PhonePanelProps): ReactElement {
  const { settings } = phone;

  function updateSettings(changes: Partial<DeviceSettings>): void {
    runPhoneControl(phone, (controls) => controls.updateSettings(changes));
  }

  // Android sends no event for a permission change: the app reads it when the
  // user returns from Settings.
  function changePermission(bluetoothPermission: PermissionStatus): void {
    const { isAppInForeground } = settings;
    runPhoneControl(phone, async (controls) => {
      await controls.updateSettings({
        bluetoothPermission,
        isAppInForeground: false,
      });
      await controls.updateSettings({ isAppInForeground });
    });
  }

  return (
    <Panel
      title={phone.deviceName}
      icon={Smartphone}
      className="phone-panel"
      accessory={
        <Button
          variant="text"
          disabled={phone.appStatus === 'closed'}
          onClick={() => runPhoneControl(phone, ({ closeApp }) => closeApp())}
        >
          Close app
        </Button>
      }
    >
      <div className="row is-spread">
        <Toggle
          label="Airplane"
          isOn={settings.isAirplaneMode}
          onChange={(isAirplaneMode) => updateSettings({ isAirplaneMode })}
        />
        <Toggle
          label="Bluetooth"
          isOn={settings.isBluetoothOn}
          onChange={(isBluetoothOn) => updateSettings({ isBluetoothOn })}
        />
        <Toggle
          label="Locked"
          isOn={settings.isLocked}
          onChange={(isLocked) => updateSettings({ isLocked })}
        />
      </div>
      <DistanceSlider phone={phone} />
      <div className="row">
        <SelectField
          label="Bluetooth permission"
          value={settings.bluetoothPermission}
          optionLabels={PERMISSION_LABELS}
          onChange={changePermission}
        />
        <SelectField
          label="Face recognition"
          value={settings.biometricResult}
          optionLabels={BIOMETRIC_LABELS}
          onChange={(biometricResult) => updateSettings({ biometricResult })}
        />
      </div>
      <InlineForm
        label="Link"
        placeholder="Paste a share link"
        submitLabel="Open"
        submitIcon={Link}
        validateValue={(text) => (findLink(text) ? '' : 'This is not a link.')}
        onSubmit={(text) => openLinkInText(phone, text)}
      />
      <VoiceControls phone={phone} />
      <AdvancedControls phone={phone} />
    </Panel>
  );
}
