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

/** The user stands at the gate with the app open and online, without faults or a tap. */
export async function runOnlineVisit(
  { clock, controller }: VirtualGate,
  { phone }: VirtualUser
): Promise<void> {
  controller.injectStorageFault = null;
  controller.restorePower();
  Object.assign(phone.central.conditions, {
    maxMtu: 517,
    injectFault: undefined,
    transformValue: undefined,
  });
  phone.central.setRssi(-60);
  phone.changeSettings({ isAirplaneMode: false, isAppInForeground: true });
  // Long enough for Android to allow another scan.
  await clock.advanceTime(60 * SECOND_MS);
  phone.changeSettings({ isAirplaneMode: true, isAppInForeground: false });
}
