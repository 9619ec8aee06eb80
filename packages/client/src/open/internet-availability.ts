import { getGatePosition } from '../cache/gate-position.ts';
import type { BluetoothRestriction } from '../outcomes/open-outcome.ts';
import type { AttemptMachine } from './attempt-machine.ts';
import { checkAccess } from './check-access.ts';
import { isDirectionUnknown } from './gate-control.ts';
import type { OpenDependencies } from './open-dependencies.ts';

type AvailabilityDependencies = Pick<
  OpenDependencies,
  'clock' | 'getState' | 'serverClock'
>;

export function mayCloseDoor(
  { getState, serverClock }: AvailabilityDependencies,
  attempt: AttemptMachine
): boolean {
  const timeMs = serverClock.estimateTimeMs();
  return isDirectionUnknown(getState(), attempt.getGate(), timeMs);
}

/**
 * A background launch has no live position. A controller with a sensor then
 * decides: it refuses the phrase if it does not know the direction either.
 */
function mayPhraseCloseDoor(
  dependencies: AvailabilityDependencies,
  attempt: AttemptMachine
): boolean {
  const { id, hasSensor } = attempt.getGate();
  const timeMs = dependencies.serverClock.estimateTimeMs();
  const isLive = getGatePosition(dependencies.getState(), id, timeMs)?.isLive;
  return mayCloseDoor(dependencies, attempt) && (!hasSensor || isLive === true);
}

export function findBluetoothRestriction(
  dependencies: AvailabilityDependencies,
  attempt: AttemptMachine
): BluetoothRestriction | undefined {
  const { action, isVoice } = attempt.options;
  if (action !== 'open') return 'action';
  if (!attempt.getGate().hasConnected) return 'no_wifi';
  if (checkAccess(dependencies, attempt).isBluetoothOnly) return 'share';
  return isVoice && mayPhraseCloseDoor(dependencies, attempt)
    ? 'unknown_direction'
    : undefined;
}

export function isInternetAvailable(
  dependencies: AvailabilityDependencies,
  attempt: AttemptMachine
): boolean {
  return (
    dependencies.getState().isOnline &&
    !findBluetoothRestriction(dependencies, attempt)
  );
}
