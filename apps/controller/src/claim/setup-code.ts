import {
  areBytesEqual,
  createRefusal,
  HOUR_MS,
  SECOND_MS,
  SETUP_CODE_LENGTH,
  type RefusedResponse,
} from '@gatepost/protocol';
import type { ControllerAdapters } from '../ports/controller-adapters.ts';
import { getRandomFraction } from '../context/random-fraction.ts';

const MAX_WRONG_CODE_COUNT = 5;
const FIRST_LOCKOUT_MS = 30 * SECOND_MS;
const MAX_LOCKOUT_MS = HOUR_MS;

/** Returns null for the code on the display. */
export type CheckSetupCode = (setupCode: string) => RefusedResponse | null;

/**
 * Shows a new code. The lockout is not stored: a restart needs physical access,
 * which is all that the code proves.
 */
export function showSetupCode({
  clock,
  display,
  getRandomBytes,
}: Pick<
  ControllerAdapters,
  'clock' | 'display' | 'getRandomBytes'
>): CheckSetupCode {
  let expectedCode = displayNewCode();
  let wrongCodeCount = 0;
  let lockoutMs = FIRST_LOCKOUT_MS;
  let lockedUntilMs = -Infinity;

  function displayNewCode(): string {
    const value = getRandomFraction(getRandomBytes) * 10 ** SETUP_CODE_LENGTH;
    const code = String(Math.floor(value)).padStart(SETUP_CODE_LENGTH, '0');
    display.showText(code);
    return code;
  }

  function startLockout(): RefusedResponse {
    const refusal = createRefusal('setup_locked', lockoutMs);
    lockedUntilMs = clock.getMonotonicMs() + lockoutMs;
    lockoutMs = Math.min(2 * lockoutMs, MAX_LOCKOUT_MS);
    wrongCodeCount = 0;
    expectedCode = displayNewCode();
    return refusal;
  }

  return (setupCode) => {
    const remainingMs = Math.ceil(lockedUntilMs - clock.getMonotonicMs());
    if (remainingMs > 0) return createRefusal('setup_locked', remainingMs);
    if (areBytesEqual(Buffer.from(setupCode), Buffer.from(expectedCode))) {
      return null;
    }
    wrongCodeCount += 1;
    return wrongCodeCount < MAX_WRONG_CODE_COUNT
      ? createRefusal('wrong_setup_code')
      : startLockout();
  };
}
