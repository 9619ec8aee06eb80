import { POWER_CUT_OUTCOMES } from '../../controller/hardware/simulated-storage.ts';
import { createConnectionError } from '../../phone/client/simulated-network.ts';
import { HOUR_MS, SECOND_MS } from '@gatepost/protocol';
import type { VirtualGate, VirtualUser } from '../create-virtual-gate.ts';
import { MAX_CLOCK_SKEW_MS } from './outcome-checks.ts';
import type { SiteProfile } from './site-profile.ts';
import { setConnectionFailureRate } from './visits.ts';

export const MAX_POWER_CUT_DELAY_MS = 2 * SECOND_MS;

/** Sometimes the phone loses its signal while an open request is still in transit. */
function injectSignalLoss(
  { clock, random }: VirtualGate,
  { phone }: VirtualUser
): void {
  phone.network.interceptRequest = (name, forwardRequest) => {
    if (name !== 'openGate' || !random.getBoolean(0.1)) return forwardRequest();
    clock.setTimer(
      () => void Promise.allSettled([forwardRequest()]),
      random.getInteger(0, 15 * SECOND_MS)
    );
    phone.changeSettings({ isAirplaneMode: true });
    return Promise.reject(createConnectionError(name));
  };
}

function injectClockSkew(
  { random }: VirtualGate,
  { account, phoneClock }: VirtualUser
): void {
  if (account.role === 'staff' && random.getBoolean(0.2)) {
    // Only the controller can enforce the window against this clock.
    phoneClock.skewMs = 12 * HOUR_MS;
  } else if (phoneClock.skewMs > MAX_CLOCK_SKEW_MS || random.getBoolean(0.02)) {
    phoneClock.skewMs = random.getInteger(
      -MAX_CLOCK_SKEW_MS,
      MAX_CLOCK_SKEW_MS
    );
  }
}

function injectMotorFaults({
  controller: { motor },
  random,
}: VirtualGate): void {
  const { isSensorStuck, isJammed } = motor.getSnapshot();
  if (random.getBoolean(isSensorStuck ? 0.2 : 0.01)) {
    motor.setSensorStuck(!isSensorStuck);
  }
  if (random.getBoolean(isJammed ? 0.5 : 0.01)) motor.setJammed(!isJammed);
  if (random.getBoolean(0.1)) motor.pressWallButton();
}

export function injectControllerFaults(
  gate: VirtualGate,
  site: SiteProfile
): void {
  const { clock, controller, random } = gate;
  injectMotorFaults(gate);
  controller.injectStorageFault = null;
  controller.restorePower();
  if (random.getBoolean(0.1))
    controller.network.setAvailable(
      random.getBoolean(site.controllerOnlineRate)
    );
  if (random.getBoolean(0.02))
    controller.rtc.setSkew(
      random.getInteger(-MAX_CLOCK_SKEW_MS, MAX_CLOCK_SKEW_MS)
    );
  controller.injectStorageFault = () =>
    random.getBoolean(0.03)
      ? random.pickItem([...POWER_CUT_OUTCOMES, 'io_error'] as const)
      : null;
  if (!random.getBoolean(0.05)) return;

  clock.setTimer(
    () => {
      controller.injectStorageFault = null;
      controller.cutPowerSilently(random.pickItem(POWER_CUT_OUTCOMES));
      if (random.getBoolean(0.2)) controller.rtc.loseTime();
      if (random.getBoolean(0.8)) controller.restorePower();
    },
    random.getInteger(0, MAX_POWER_CUT_DELAY_MS)
  );
}

export async function injectPhoneFaults(
  gate: VirtualGate,
  user: VirtualUser,
  site: SiteProfile
): Promise<void> {
  const { clock, random } = gate;
  const { account, phone } = user;
  injectClockSkew(gate, user);
  injectSignalLoss(gate, user);
  if (random.getBoolean(0.05)) await clock.runUntilSettled(phone.restartApp());
  setConnectionFailureRate(user, random, 0.2);
  phone.central.conditions.maxMtu = random.getBoolean(0.1)
    ? random.getInteger(23, 517)
    : 185;
  phone.central.conditions.transformValue = (_operation, value) => {
    if (!random.getBoolean(0.005)) return value;
    const corruptIndex = random.getInteger(0, value.length);
    return value.map((byte, index) => (index === corruptIndex ? ~byte : byte));
  };
  // A slow connection starts the internet request while Bluetooth continues.
  phone.central.conditions.connectionDelayMs = random.getBoolean(0.15)
    ? random.getInteger(0, 2 * SECOND_MS)
    : 0;
  phone.central.setRssi(random.getBoolean(site.inRangeRate) ? -60 : null);
  phone.changeSettings({
    // A revoked user mostly stays offline in order to keep the grant.
    isAirplaneMode: !random.getBoolean(
      site.phoneOnlineRate * (account.revokedAtMs === null ? 1 : 0.3)
    ),
  });
}
