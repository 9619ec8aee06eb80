import { MAX_GATES_PER_REFRESH } from '@gatepost/api-schema';
import { encodeBase64Url } from '@gatepost/protocol';
import { decodeCredentials } from '../access/decode-credentials.ts';
import type { RequestOptions } from '../ports/api-client.ts';
import type { SessionContext } from '../session/session-context.ts';
import { filterByGateId } from '../state/by-gate-id.ts';
import type { GateCredentials } from '../state/client-state.ts';
import type { StoredState } from '../state/stored-state.ts';

const MAX_LIST_FETCH_COUNT = 3;

/** Saves `changes`, and drops what was stored for gates that are now absent. */
export function saveGates(
  context: SessionContext,
  changes: Pick<StoredState, 'gates'> & Partial<StoredState>
): Promise<void> {
  const state = { ...context.getState(), ...changes };
  const gateIds = new Set(state.gates.map(({ id }) => id));
  const isListed = (gateId: string): boolean => gateIds.has(gateId);
  return context.saveState({
    ...changes,
    credentials: filterByGateId(state.credentials, isListed),
    peripheralIds: filterByGateId(state.peripheralIds, isListed),
    voiceSettings: filterByGateId(state.voiceSettings, isListed),
    unresolvedRequests: filterByGateId(state.unresolvedRequests, isListed),
    eventAcknowledgements: filterByGateId(
      state.eventAcknowledgements,
      isListed
    ),
  });
}

export async function fetchGateList(context: SessionContext): Promise<void> {
  for (let fetchCount = 1; ; fetchCount += 1) {
    const previousState = context.getState();
    const { gates, places } = await context.sendRequest('listGates', {});
    const state = context.getState();
    // The response may predate a change that was applied during the request.
    const isSuperseded =
      state.gates !== previousState.gates ||
      state.places !== previousState.places;
    if (!isSuperseded || fetchCount === MAX_LIST_FETCH_COUNT) {
      return saveGates(context, { gates, places, hasGateList: true });
    }
  }
}

/** Also fetches `removedGates`. A failure leaves every cached grant in place. */
export async function refreshGrants(
  context: SessionContext,
  allGateIds: readonly string[],
  options?: RequestOptions
): Promise<void> {
  const gateIds = allGateIds.slice(0, MAX_GATES_PER_REFRESH);
  const response = await context.sendRequest(
    'refreshGrants',
    { body: { gateIds } },
    options
  );
  const state = context.getState();
  const credentials = { ...state.credentials };
  const deniedGateIds = new Set(gateIds);

  for (const { isLimitReached, ...issued } of response.gates) {
    deniedGateIds.delete(issued.gateId);
    const refreshed = {
      ...issued,
      refreshedAtMs: Date.parse(response.serverTime),
    };
    credentials[issued.gateId] = isLimitReached
      ? retainWithheldGrants(refreshed, credentials[issued.gateId])
      : refreshed;
  }
  await saveGates(context, {
    gates: state.gates.filter(({ id }) => !deniedGateIds.has(id)),
    credentials,
    removedGates: response.removedGates,
  });

  if (allGateIds.length > gateIds.length) {
    await refreshGrants(context, allGateIds.slice(gateIds.length), options);
  }
}

/** Keeps each previous grant that the server did not replace, and its age. */
function retainWithheldGrants(
  refreshed: GateCredentials,
  previous: GateCredentials | undefined
): GateCredentials {
  if (!previous) return refreshed;
  const shareIds = decodeCredentials(refreshed).grants.map(
    ({ shareId }) => shareId
  );
  const retainedGrants = decodeCredentials(previous)
    .grants.filter(({ shareId }) => !shareIds.includes(shareId))
    .map(({ document }) => encodeBase64Url(document));
  return {
    ...refreshed,
    grants: [...refreshed.grants, ...retainedGrants],
    refreshedAtMs: previous.refreshedAtMs,
  };
}
