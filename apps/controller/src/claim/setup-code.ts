import {
  areBytesEqual,
  createRefusal,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  SETUP_CODE_LENGTH,
  type RandomSource,
  type RefusedResponse,
} from '@gatepost/protocol';
import { getRandomFraction } from '../context/random-fraction.ts';
import type { ControllerAdapters } from '../ports/controller-adapters.ts';
import type { Identity } from '../storage/identity.ts';

const MAX_WRONG_CODE_COUNT = 5;
const FIRST_LOCKOUT_MS = 30 * SECOND_MS;
const MAX_LOCKOUT_MS = HOUR_MS;
/** A former owner knows a fixed code, so only a recent press proves access. */
export const BUTTON_PRESS_VALIDITY_MS = 10 * MINUTE_MS;

/** Returns null for the correct code. */
export type CheckSetupCode = (setupCode: string) => RefusedResponse | null;

export type SetupCodeDependencies = Pick<
  ControllerAdapters,
  'clock' | 'display' | 'resetButton' | 'getRandomBytes'
> & { identity: Identity };

function generateCode(getBytes: RandomSource): string {
  const value = getRandomFraction(getBytes) * 10 ** SETUP_CODE_LENGTH;
  return String(Math.floor(value)).padStart(SETUP_CODE_LENGTH, '0');
}

/** Returns the code for the label of a board without a display. */
export function getFixedSetupCode({ setupCodeSeed }: Identity): string {
  return generateCode((byteCount) => setupCodeSeed.subarray(0, byteCount));
}

/**
 * Shows a new code if the board has a display. The lockout is not stored: a
 * restart needs physical access, which is all that the code proves.
 */
export function showSetupCode({
  clock,
  display,
  resetButton,
  identity,
  getRandomBytes,
}: SetupCodeDependencies): CheckSetupCode {
  let expectedCode = selectCode();
  let wrongCodeCount = 0;
  let lockoutMs = FIRST_LOCKOUT_MS;
  let lockedUntilMs = -Infinity;

  function selectCode(): string {
    if (display === null) return getFixedSetupCode(identity);
    const code = generateCode(getRandomBytes);
    display.showText(code);
    return code;
  }

  function isButtonPressRecent(): boolean {
    const pressedAtMs = resetButton.getLastPressedAtMs() ?? -Infinity;
    return clock.getMonotonicMs() - pressedAtMs < BUTTON_PRESS_VALIDITY_MS;
  }

  function startLockout(): RefusedResponse {
    const refusal = createRefusal('setup_locked', lockoutMs);
    lockedUntilMs = clock.getMonotonicMs() + lockoutMs;
    lockoutMs = Math.min(2 * lockoutMs, MAX_LOCKOUT_MS);
    wrongCodeCount = 0;
    expectedCode = selectCode();
    return refusal;
  }

  return (setupCode) => {
    const remainingMs = Math.ceil(lockedUntilMs - clock.getMonotonicMs());
    if (remainingMs > 0) return createRefusal('setup_locked', remainingMs);
    if (display === null && !isButtonPressRecent()) {
      return createRefusal('button_press_required');
    }
    if (areBytesEqual(Buffer.from(setupCode), Buffer.from(expectedCode))) {
      return null;
    }
    wrongCodeCount += 1;
    return wrongCodeCount < MAX_WRONG_CODE_COUNT
      ? createRefusal('wrong_setup_code')
      : startLockout();
  };
}
