import type {
  LinkFault,
  LinkOperation,
} from '../../environment/radio/simulated-link.ts';
import type { SeededRandom } from '../../environment/seeded-random.ts';
import { SECOND_MS } from '@gatepost/protocol';
import type { VirtualGate, VirtualUser } from '../create-virtual-gate.ts';

const FAULTY_OPERATIONS: LinkOperation[] = [
  'connect',
  'discover',
  'read_challenge',
  'write_request',
  'read_response',
];
const LINK_FAULTS: LinkFault[] = ['lose_request', 'lose_response', 'stall'];

/** Makes each of the phone's connections fail with `probability`, at a random stage. */
export function setConnectionFailureRate(
  { phone }: VirtualUser,
  random: SeededRandom,
  probability: number
): void {
  let faultyOperation: LinkOperation | null = null;
  phone.central.conditions.injectFault = (operation) => {
    if (operation === 'connect') {
      faultyOperation = random.getBoolean(probability)
        ? random.pickItem(FAULTY_OPERATIONS)
        : null;
    }
    return operation === faultyOperation ? random.pickItem(LINK_FAULTS) : null;
  };
}

/** Puts the user at the gate with the app open, and removes the faults of both. */
export function startVisit(
  { controller }: VirtualGate,
  { phone }: VirtualUser,
  { isOnline }: { isOnline: boolean }
): void {
  controller.injectStorageFault = null;
  controller.restorePower();
  Object.assign(phone.central.conditions, {
    maxMtu: 517,
    connectionDelayMs: 0,
    injectFault: undefined,
    transformValue: undefined,
  });
  phone.network.interceptRequest = undefined;
  phone.central.setRssi(-60);
  phone.changeSettings({ isAirplaneMode: !isOnline, isAppInForeground: true });
}

export function endVisit({ phone }: VirtualUser): void {
  phone.changeSettings({ isAirplaneMode: true, isAppInForeground: false });
}

/** A visit without a tap, in which the phone delivers and collects what it can. */
export async function runIdleVisit(
  gate: VirtualGate,
  user: VirtualUser,
  options: { isOnline: boolean }
): Promise<void> {
  startVisit(gate, user, options);
  // Long enough for Android to allow another scan.
  await gate.clock.advanceTime(60 * SECOND_MS);
  endVisit(user);
}
