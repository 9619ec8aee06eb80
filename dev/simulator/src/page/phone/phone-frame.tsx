import './phone-frame.css';

import { clsx } from 'clsx';
import { BatteryFull, Bluetooth, Lock, Plane, Wifi } from 'lucide-react';
import type { ReactElement } from 'react';

import type { PhoneSnapshot } from '../../controls/control-types.ts';
import { useSimulatedTime } from '../use-simulated-time.ts';
import { runPhoneControl } from './phone-actions.ts';
import { SystemDialogView } from './system-dialog-view.tsx';

const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short' });

const APP_STATUS_LABELS = {
  closed: 'The app is closed',
  headless: 'Running with no screen',
  mounted: 'Running in the background',
};

interface PhoneFrameProps {
  phone: PhoneSnapshot;
  clockOffsetMs: number;
}

/** The hardware and the operating system's own screens, around the real app. */
export function PhoneFrame({
  phone,
  clockOffsetMs,
}: PhoneFrameProps): ReactElement {
  const { settings, appStatus } = phone;
  const timeText = TIME_FORMAT.format(useSimulatedTime(clockOffsetMs));
  const isAppVisible =
    !settings.isLocked && (phone.isAppLaunching || settings.isAppInForeground);

  function showHomeScreen(): void {
    runPhoneControl(phone, ({ updateSettings }) =>
      updateSettings({ isAppInForeground: false })
    );
  }

  return (
    <figure className={clsx('phone', `is-${phone.platform}`)}>
      <div className={clsx('phone-screen', !isAppVisible && 'has-wallpaper')}>
        <div className="status-bar" aria-hidden>
          <span>{timeText}</span>
          {settings.isBluetoothOn && <Bluetooth />}
          {settings.isAirplaneMode ? <Plane /> : <Wifi />}
          <BatteryFull />
        </div>
        <div className="phone-viewport">
          <iframe
            title={`Gatepost on the ${phone.deviceName}`}
            src={phone.url}
            inert={!isAppVisible}
          />
          {isAppVisible && phone.isAppLaunching && (
            <img className="splash" src="/logo.svg" alt="Starting Gatepost" />
          )}
          {settings.isLocked && (
            <div className="system-screen">
              <Lock role="img" aria-label="Locked" />
              <time>{timeText}</time>
            </div>
          )}
          {!settings.isLocked && !isAppVisible && (
            <div className="system-screen">
              <button
                type="button"
                className="app-icon"
                onClick={() =>
                  runPhoneControl(phone, ({ launchApp }) => launchApp())
                }
              >
                <img src="/logo.svg" alt="" width={60} height={60} />
                Gatepost
              </button>
              <p className="hint">{APP_STATUS_LABELS[appStatus]}</p>
            </div>
          )}
        </div>
        <button
          type="button"
          className="home-indicator"
          aria-label="Go to the home screen"
          onClick={showHomeScreen}
        />
        {phone.dialog && (
          <SystemDialogView phone={phone} dialog={phone.dialog} />
        )}
      </div>
      <figcaption className="hint">{phone.deviceName}</figcaption>
    </figure>
  );
}
