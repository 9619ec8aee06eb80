import { POWER_CUT_OUTCOMES } from '../../controller/hardware/simulated-storage.ts';
import { createConnectionError } from '../../phone/client/simulated-network.ts';
import { HOUR_MS, SECOND_MS } from '@gatepost/protocol';
import type { VirtualGate, VirtualUser } from '../create-virtual-gate.ts';
import { MAX_CLOCK_SKEW_MS } from './invariant-monitor.ts';
import { setConnectionFailureRate } from './visits.ts';

/** The probabilities that decide which transport an episode exercises most. */
export interface SiteProfile {
  controllerOnlineRate: number;
  phoneOnlineRate: number;
  inRangeRate: number;
}

export function selectSiteProfile(seed: number): SiteProfile {
  return seed % 3 === 0
    ? { controllerOnlineRate: 0.9, phoneOnlineRate: 0.9, inRangeRate: 0.5 }
    : { controllerOnlineRate: 0.4, phoneOnlineRate: 0.3, inRangeRate: 0.9 };
}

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

export function injectControllerFaults(
  { clock, controller, random }: VirtualGate,
  site: SiteProfile
): void {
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
      controller.cutPower(random.pickItem(POWER_CUT_OUTCOMES));
      if (random.getBoolean(0.2)) controller.rtc.loseTime();
      controller.restorePower();
    },
    random.getInteger(0, 2 * SECOND_MS)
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
    const corruptIndex = random.getBoolean(0.005)
      ? random.getInteger(0, value.length)
      : -1;
    return value.map((byte, index) => (index === corruptIndex ? ~byte : byte));
  };
  phone.central.setRssi(random.getBoolean(site.inRangeRate) ? -60 : null);
  phone.changeSettings({
    // A revoked user stays offline in order to keep the grant.
    isAirplaneMode:
      account.isRevoked || !random.getBoolean(site.phoneOnlineRate),
    // An open in the background is a voice open.
    isAppInForeground: random.getBoolean(0.8),
  });
}
