import { applyTimeout } from '@gatepost/protocol';
import type { SessionContext } from '../session/session-context.ts';
import {
  LinkError,
  openControllerLink,
  type ControllerIdentity,
  type ControllerLink,
  type LinkDependencies,
} from './controller-link.ts';

/** Longer than a short exchange, and shorter than a new connection. */
const HANDOVER_TIMEOUT_MS = 300;

const PRIORITIES = { maintenance: 0, setup: 1, open: 2 };
export type LinkPurpose = keyof typeof PRIORITIES;

/** The exclusive use of one peripheral, until released or preempted. */
export interface LinkLease {
  peripheralId: string;
  /** Briefly awaits a preempted lease's request, so that its link is reusable. */
  waitUntilIdle: () => Promise<void>;
  /** Connects or reconnects as needed. @throws `LinkError` once the lease ends. */
  getLink: () => ControllerLink;
  /** @throws `LinkError` if the lease was released or preempted. */
  assertHeld: () => void;
  releaseLease: () => void;
}

export interface Preconnection {
  peripheralId: string;
  controller: ControllerIdentity;
}

/**
 * Keeps one link per peripheral, and none without a lease or pre-connection.
 * Nothing waits for a lease: a higher purpose takes over the link, or replaces
 * it if a request stays in progress, and stops maintenance on every peripheral.
 */
export interface LinkPool {
  acquireLease: (peripheralId: string, purpose: LinkPurpose) => LinkLease;
  /** Keeps a link and a challenge ready until replaced, or until the next open. */
  setPreconnection: (preconnection: Preconnection | null) => void;
}

interface LeaseRecord {
  peripheralId: string;
  purpose: LinkPurpose;
}

function areInConflict(first: LeaseRecord, second: LeaseRecord): boolean {
  return (
    first.peripheralId === second.peripheralId ||
    (first.purpose === 'maintenance') !== (second.purpose === 'maintenance')
  );
}

export function createLinkPool(
  context: LinkDependencies & Pick<SessionContext, 'addCleanup' | 'isActive'>
): LinkPool {
  const links = new Map<string, ControllerLink>();
  const leases = new Set<LeaseRecord>();
  let preconnection: Preconnection | null = null;

  function getLink(peripheralId: string): ControllerLink {
    const previousLink = links.get(peripheralId);
    if (previousLink?.isReusable()) return previousLink;
    const closure = previousLink?.closeLink() ?? Promise.resolve();
    const link = openControllerLink(context, peripheralId, closure);
    links.set(peripheralId, link);
    return link;
  }

  async function waitUntilIdle(peripheralId: string): Promise<void> {
    const link = links.get(peripheralId);
    if (!link || link.isReusable()) return;
    await Promise.allSettled([
      applyTimeout(
        context.clock,
        link.waitUntilIdle(),
        HANDOVER_TIMEOUT_MS,
        'waitUntilIdle'
      ),
    ]);
  }

  function updateIdleLink(peripheralId: string): void {
    if ([...leases].some((lease) => lease.peripheralId === peripheralId)) {
      return;
    }
    if (preconnection?.peripheralId !== peripheralId || !context.isActive()) {
      void links.get(peripheralId)?.closeLink();
      return;
    }
    const link = getLink(peripheralId);
    link.prepareRequest(preconnection.controller);
    // After a failed pre-connection, the tap makes its own connection.
    void Promise.allSettled([link.getChallenge()]);
  }

  /** Deferred, so that a lease acquired straight afterwards inherits the link. */
  function scheduleIdleUpdate(peripheralId: string): void {
    queueMicrotask(() => updateIdleLink(peripheralId));
  }

  function releaseLease(lease: LeaseRecord): void {
    if (leases.delete(lease)) scheduleIdleUpdate(lease.peripheralId);
  }

  function setPreconnection(nextPreconnection: Preconnection | null): void {
    if (preconnection) scheduleIdleUpdate(preconnection.peripheralId);
    preconnection = nextPreconnection;
    if (preconnection) scheduleIdleUpdate(preconnection.peripheralId);
  }

  function acquireLease(peripheralId: string, purpose: LinkPurpose): LinkLease {
    const lease = { peripheralId, purpose };
    const conflicts = [...leases].filter((other) =>
      areInConflict(lease, other)
    );
    const isGranted =
      context.isActive() &&
      conflicts.every(
        (other) => PRIORITIES[other.purpose] <= PRIORITIES[purpose]
      );
    if (isGranted) {
      conflicts.forEach(releaseLease);
      leases.add(lease);
      if (purpose === 'open') setPreconnection(null);
    }

    function assertHeld(): void {
      if (leases.has(lease)) return;
      throw new LinkError(
        `${purpose} lease of peripheral ${peripheralId} is not held`
      );
    }

    return {
      peripheralId,
      waitUntilIdle: () => waitUntilIdle(peripheralId),
      getLink() {
        assertHeld();
        return getLink(peripheralId);
      },
      assertHeld,
      releaseLease: () => releaseLease(lease),
    };
  }

  context.addCleanup(() => {
    leases.clear();
    for (const link of links.values()) void link.closeLink();
  });

  return { acquireLease, setPreconnection };
}
