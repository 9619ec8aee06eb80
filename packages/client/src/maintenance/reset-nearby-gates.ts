import { LinkError } from '../bluetooth/controller-link.ts';
import type { LinkPool } from '../bluetooth/link-pool.ts';
import type { NearbyTracker } from '../bluetooth/nearby-tracker.ts';
import type { SendRequest } from '../ports/api-client.ts';
import {
  deliverRemoval,
  type DeliveryDependencies,
} from './policy-delivery.ts';

const MAX_CONNECTION_COUNT = 3;

interface ResetDependencies extends DeliveryDependencies {
  links: LinkPool;
  nearby: Pick<NearbyTracker, 'listPeripherals'>;
  sendRequest: SendRequest;
}

async function deliverRemovals(context: ResetDependencies): Promise<void> {
  for (const removedGate of context.getState().removedGates) {
    const [peripheral] = context.nearby.listPeripherals(
      removedGate.controllerId
    );
    if (!peripheral?.isClaimed) continue;
    const lease = context.links.acquireLease(peripheral.peripheralId, 'setup');
    try {
      await deliverRemoval(context, lease, removedGate);
    } catch (error) {
      if (!(error instanceof LinkError)) throw error;
    } finally {
      lease.releaseLease();
    }
  }
}

/**
 * Removes the user's gates that are Nearby, and resets their controllers. Once
 * the account is deleted, no phone can reset a controller without Wi-Fi.
 */
export async function resetNearbyGates(
  context: ResetDependencies
): Promise<void> {
  const { gates, nearbyGateIds } = context.getState();
  for (const { id, role } of gates) {
    if (role === 'owner' && nearbyGateIds.includes(id)) {
      await context.sendRequest('removeGate', { params: { id } });
    }
  }
  // A delivered removal leaves `removedGates`, so only failures are repeated.
  for (let count = 0; count < MAX_CONNECTION_COUNT; count += 1) {
    await deliverRemovals(context);
  }
}
