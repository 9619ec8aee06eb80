import { NEARBY_WINDOW_MS } from '@gatepost/protocol';
import type { ServiceContext } from '../maintenance/service-context.ts';
import type { Attempt } from './attempt.ts';

interface PeripheralCandidate {
  peripheralId: string;
  /** False for a cached id, which may be out of range or no longer valid. */
  isAdvertising: boolean;
}

/** Time that the shared scan has already run counts toward the 3 s search. */
export async function findPeripheral(
  context: ServiceContext,
  { gate, deadline }: Attempt,
  failedIds: readonly string[]
): Promise<PeripheralCandidate | null> {
  const { bluetooth, nearby } = context;
  const sightings = nearby.listPeripherals(gate.controllerId);
  const sighting =
    sightings.find(({ peripheralId }) => !failedIds.includes(peripheralId)) ??
    sightings[0];
  if (sighting) {
    return { peripheralId: sighting.peripheralId, isAdvertising: true };
  }

  const { bluetoothState, peripheralIds } = context.getState();
  if (bluetoothState !== 'on' && (await bluetooth.getState()) !== 'on') {
    return null;
  }

  // No scan runs in the background, or while Android refuses to start one.
  const scanDurationMs = bluetooth.getScanDurationMs();
  const cachedId = scanDurationMs === null ? peripheralIds[gate.id] : undefined;
  const cached = cachedId
    ? { peripheralId: cachedId, isAdvertising: false }
    : null;
  if (cached && failedIds.length === 0) return cached;

  const peripheralId = await nearby.waitForPeripheralId(
    gate.controllerId,
    Math.min(
      NEARBY_WINDOW_MS - (scanDurationMs ?? 0),
      deadline.getRemainingMs()
    )
  );
  return peripheralId ? { peripheralId, isAdvertising: true } : cached;
}
