import {
  activityPageSchema,
  ROUTES,
  type ActivityPage,
  type Share,
  type ShareDelivery,
  type UndeliveredChange,
} from '@gatepost/api-schema';
import type { z } from 'zod';
import type { ClientState, OfflineRevocation } from '../state/client-state.ts';
import { findGate } from '../state/selectors.ts';

/** A share, updated with what this phone knows and the server does not yet. */
export interface CachedShare extends Share {
  /** Revoked on this phone only, so it still opens over the internet. */
  isAwaitingServer: boolean;
}

export type ShareListState = Pick<
  ClientState,
  'gates' | 'observations' | 'offlineRevocations' | 'shareLists'
>;

/** A stored response that is outside `schema` reads as absent. */
function createMemoizedParser<Value>(
  schema: z.ZodType<Value>
): (stored: object | undefined) => Value | undefined {
  const valueByStored = new WeakMap<object, Value | undefined>();
  return (stored) => {
    if (!stored) return undefined;
    if (!valueByStored.has(stored)) {
      valueByStored.set(stored, schema.safeParse(stored).data);
    }
    return valueByStored.get(stored);
  };
}

const parseShareList = createMemoizedParser(ROUTES.listShares.response);
const parseActivityPage = createMemoizedParser(activityPageSchema);

/** Puts each of `shares` in its gate's list, if that list is cached. */
export function upsertShares(
  state: Pick<ClientState, 'shareLists'>,
  changedShares: readonly Share[]
): ClientState['shareLists'] {
  const shareLists = { ...state.shareLists };
  for (const changed of changedShares) {
    const shares = parseShareList(shareLists[changed.gateId])?.shares;
    if (!shares) continue;
    shareLists[changed.gateId] = {
      shares: shares.some(({ id }) => id === changed.id)
        ? shares.map((share) => (share.id === changed.id ? changed : share))
        : [changed, ...shares],
    };
  }
  return shareLists;
}

function applyOfflineRevocation(
  share: Share,
  offline: OfflineRevocation | undefined
): CachedShare {
  if (!offline) return { ...share, isAwaitingServer: false };
  const revocation = share.revocation ?? {
    revokedAt: new Date(offline.revokedAtMs).toISOString(),
    cause: 'revoked' as const,
    seq: null,
    isDelivered: false,
    // Until the server has the revocation, it can issue further grants.
    grantsExpireAt: null,
  };
  return {
    ...share,
    status: 'revoked',
    canReplaceLink: false,
    revocation: {
      ...revocation,
      isDelivered: revocation.isDelivered || offline.isReceivedByGate,
    },
    isAwaitingServer: share.revocation === null && !offline.isReceivedByServer,
  };
}

/** Undefined until the gate's shares have been fetched once. */
export function listCachedShares(
  state: ShareListState,
  gateId: string
): CachedShare[] | undefined {
  const gate = findGate(state, gateId);
  const acknowledgedSeq = Math.max(
    gate?.isPolicyDelivered ? gate.seq : 0,
    state.observations[gateId]?.acknowledgement?.seq ?? 0
  );
  function applyAcknowledgement<Delivery extends ShareDelivery>(
    delivery: Delivery | null
  ): Delivery | null {
    return delivery && (delivery.seq ?? Infinity) <= acknowledgedSeq
      ? { ...delivery, isDelivered: true }
      : delivery;
  }

  return parseShareList(state.shareLists[gateId])?.shares.map((share) =>
    applyOfflineRevocation(
      {
        ...share,
        revocation: applyAcknowledgement(share.revocation),
        narrowing: applyAcknowledgement(share.narrowing),
      },
      state.offlineRevocations.find(({ shareId }) => shareId === share.id)
    )
  );
}

/** The unfiltered first page. Undefined until it has been fetched once. */
export function getCachedActivityPage(
  state: Pick<ClientState, 'activityPages' | 'observations'>,
  gateId: string
): ActivityPage | undefined {
  const page = parseActivityPage(state.activityPages[gateId]);
  const collectedAtMs = state.observations[gateId]?.collectedAtMs ?? 0;
  return page && collectedAtMs > new Date(page.collectedAt ?? 0).getTime()
    ? { ...page, collectedAt: new Date(collectedAtMs).toISOString() }
    : page;
}

/** What the controller of an owned gate has not acknowledged. */
export function listUndeliveredChanges(
  state: ShareListState,
  gateId: string
): UndeliveredChange['kind'][] {
  const kinds = new Set(
    findGate(state, gateId)?.undeliveredChanges.map(({ kind }) => kind)
  );
  const offlineRevocations = state.offlineRevocations.filter(
    (revocation) => revocation.gateId === gateId
  );
  if (offlineRevocations.some(({ isReceivedByGate }) => !isReceivedByGate)) {
    kinds.add('revocation');
  } else if (
    offlineRevocations.length > 0 &&
    listCachedShares(state, gateId)?.every(
      ({ revocation }) =>
        revocation?.cause !== 'revoked' || revocation.isDelivered
    )
  ) {
    // The gate lacks only the policy that repeats what it already enforces.
    kinds.delete('revocation');
  }
  return [...kinds];
}
