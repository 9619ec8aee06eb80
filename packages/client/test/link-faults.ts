import type {
  LinkFault,
  LinkOperation,
} from '@gatepost/dev-stand-ins/environment/radio/simulated-link';
import type { TestPhone } from '@gatepost/dev-stand-ins/phone/client/create-test-phone';

/** Fails the phone's next `faultCount` operations of one kind, until the returned function is called. */
export function injectFaults(
  phone: TestPhone,
  faultyOperation: LinkOperation,
  fault: LinkFault,
  faultCount = 1
): () => void {
  let remainingCount = faultCount;
  phone.central.conditions.injectFault = (operation) =>
    operation === faultyOperation && remainingCount-- > 0 ? fault : null;
  return () => void (remainingCount = 0);
}
