import type {
  LinkFault,
  LinkOperation,
} from '@gatepost/dev-environment/radio/simulated-link';
import type { TestPhone } from '../create-test-phone.ts';

/** Fails the phone's next `faultCount` operations of one kind. */
export function injectFaults(
  phone: TestPhone,
  faultyOperation: LinkOperation,
  fault: LinkFault,
  faultCount = 1
): void {
  let remainingCount = faultCount;
  phone.central.conditions.injectFault = (operation) =>
    operation === faultyOperation && remainingCount-- > 0 ? fault : null;
}
