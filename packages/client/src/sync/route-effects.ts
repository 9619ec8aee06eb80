import type {
  Gate,
  Place,
  RouteInput,
  RouteName,
  RouteOutput,
} from '@gatepost/api-schema';
import type { SendRequest } from '../ports/api-client.ts';
import type { SessionContext } from '../session/session-context.ts';
import { saveUser } from './account-cache.ts';
import { saveGates } from './gate-cache.ts';
import type { Synchronizer } from './synchronizer.ts';

type RouteEffects = {
  [Name in RouteName]?: (
    output: RouteOutput<Name>,
    input: RouteInput<Name>
  ) => Promise<unknown>;
};

function upsertById<Item extends { id: string }>(
  items: readonly Item[],
  newItem: Item
): Item[] {
  return items.some(({ id }) => id === newItem.id)
    ? items.map((item) => (item.id === newItem.id ? newItem : item))
    : [...items, newItem];
}

/**
 * Applies each successful change to the cache from its own response, so that it
 * shows even if the network fails straight afterwards.
 */
export function createCachingRequestSender(
  context: SessionContext,
  synchronizer: Synchronizer
): SendRequest {
  const { getState, saveState } = context;

  // The synchronisation fetches what a response lacks: grants and gate counts.
  async function saveGate({ gate }: { gate: Gate }): Promise<void> {
    await saveGates(context, { gates: upsertById(getState().gates, gate) });
    await synchronizer.synchronizeGates();
  }

  async function deleteGate(gateId: string): Promise<void> {
    const gates = getState().gates.filter(({ id }) => id !== gateId);
    await saveGates(context, { gates });
    await synchronizer.synchronizeGates();
  }

  function savePlace({ place }: { place: Place }): Promise<void> {
    return saveState({ places: upsertById(getState().places, place) });
  }

  const effects: RouteEffects = {
    completeClaim: saveGate,
    updateGate: saveGate,
    async acceptShare(output, { body }) {
      await saveGate(output);
      if (getState().heldShareToken === body.token) {
        await saveState({ heldShareToken: null });
      }
    },
    leaveGate: (_output, { params }) => deleteGate(params.id),
    async removeGate({ removedGate }) {
      await saveState({
        removedGates: [...getState().removedGates, removedGate],
      });
      await deleteGate(removedGate.gateId);
    },
    // The owner's phone carries the new policy to a controller without Wi-Fi.
    revokeShare: synchronizer.synchronizeGates,
    revokeDevice: synchronizer.synchronizeGates,
    createPlace: savePlace,
    renamePlace: savePlace,
    reorderPlaces: ({ places }) => saveState({ places }),
    deletePlace: (_output, { params }) =>
      saveState({
        places: getState().places.filter(({ id }) => id !== params.id),
      }),
    updateAccount: ({ user }) => saveUser(context, user),
  };

  return async (name, input, options) => {
    const output = await context.sendRequest(name, input, options);
    await effects[name]?.(output, input);
    return output;
  };
}
